use std::collections::HashMap;
use std::path::{Path, PathBuf};
use std::rc::Rc;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use axum_test::TestServer;
use cagework_server::config::Config;
use cagework_server::infrastructure::clock::Clock;
use cagework_server::jobs::{queue, scheduler};
use cagework_server::router::create_router;
use cagework_server::state::{AppState, create_state};
use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use tempfile::TempDir;
use tokio::sync::{OnceCell, Semaphore, SemaphorePermit, watch};

use super::smtp::SmtpSink;
use super::*;

/// Wednesday noon in America/Chicago, the zone of every test team.
pub const START_TIME: &str = "2027-03-17T17:00:00Z";

/// Keeps the pools within PostgreSQL's default of 100 connections on a machine with many cores.
static APP_PERMITS: Semaphore = Semaphore::const_new(8);

/// What the instances of one test share.
pub struct Environment {
    pub smtp: SmtpSink,
    pub database: Arc<TestDatabase>,
    pub media_directory: TempDir,
    clock: watch::Sender<DateTime<Utc>>,
    _permit: SemaphorePermit<'static>,
}

/// The real router on a loopback port. Its clock moves, and its jobs run, only when a test says so.
pub struct TestApp {
    pub anonymous: Client,
    pub state: AppState,
    pub(super) event_listener: OnceCell<()>,
    statement_count: Arc<AtomicUsize>,
    environment: Rc<Environment>,
}

impl std::ops::Deref for TestApp {
    type Target = Environment;

    fn deref(&self) -> &Environment {
        &self.environment
    }
}

/// The required settings. `SMTP_URL` has port 0, which reaches no server.
pub fn build_settings(database_url: &str, media_directory: &Path) -> HashMap<&'static str, String> {
    HashMap::from([
        ("DATABASE_URL", database_url.into()),
        ("PUBLIC_URL", "https://cagework.example.org".into()),
        ("JWT_SECRET", "a-test-secret-of-exactly-32-byte".into()),
        ("SMTP_URL", "smtp://127.0.0.1:0".into()),
        ("MAIL_FROM", "Cagework <team@example.org>".into()),
        ("MEDIA_STORE_URL", format!("file://{}", media_directory.display())),
    ])
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_settings(&[]).await
    }

    pub async fn spawn_with_settings(overrides: &[(&'static str, &str)]) -> Self {
        Self::spawn_on_database(Arc::new(TestDatabase::create_migrated()), overrides).await
    }

    /// Faster than `spawn`. For a test that stays within its own team and runs no job.
    pub async fn spawn_on_shared_database() -> Self {
        Self::spawn_on_database(TestDatabase::acquire_shared(), &[]).await
    }

    /// Another server with the same database, media store, SMTP server and clock.
    pub async fn spawn_second_instance(&self) -> Self {
        Self::spawn_instance(self.environment.clone(), &[]).await
    }

    async fn spawn_on_database(
        database: Arc<TestDatabase>,
        overrides: &[(&'static str, &str)],
    ) -> Self {
        let environment = Environment {
            _permit: APP_PERMITS.acquire().await.unwrap(),
            smtp: SmtpSink::start().await,
            database,
            media_directory: TempDir::new().unwrap(),
            clock: watch::Sender::new(START_TIME.parse().unwrap()),
        };
        Self::spawn_instance(Rc::new(environment), overrides).await
    }

    async fn spawn_instance(
        environment: Rc<Environment>,
        overrides: &[(&'static str, &str)],
    ) -> Self {
        let mut settings =
            build_settings(environment.database.url().as_str(), environment.media_directory.path());
        settings.insert("SMTP_URL", environment.smtp.url.clone());
        settings.insert("DATABASE_POOL_SIZE", "6".into());
        settings.extend(overrides.iter().map(|&(name, value)| (name, value.into())));
        let config = Config::from_variables(&|name| settings.get(name).cloned()).unwrap();
        let mut state =
            create_state(config, Clock::Manual(environment.clock.subscribe())).await.unwrap();

        let statement_count = Arc::new(AtomicUsize::new(0));
        let counter = statement_count.clone();
        Arc::get_mut(&mut state).unwrap().database.set_metric_callback(move |_| {
            counter.fetch_add(1, Ordering::Relaxed);
        });

        let listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
        let service = create_router(state.clone())
            .into_make_service_with_connect_info::<std::net::SocketAddr>();
        let server =
            TestServer::builder().http_transport_with_tcp_listener(listener).build(service);
        let anonymous = Client { server: Rc::new(server), token: None, membership_id: None };
        Self { anonymous, state, event_listener: OnceCell::new(), statement_count, environment }
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.state.clock.now()
    }

    pub fn set_time(&self, instant: &str) {
        self.clock.send_replace(instant.parse().unwrap());
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.clock.send_modify(|now| *now += duration);
    }

    pub async fn run_due_jobs(&self) {
        queue::run_due_jobs(&self.state).await.unwrap();
    }

    /// Runs `task`, and then the jobs that it queued.
    pub async fn run_scheduled_task(&self, task: ScheduledTask) {
        scheduler::run_scheduled_task(&self.state, task).await.unwrap();
        self.run_due_jobs().await;
    }

    pub async fn request_sign_in_code(&self, email: &str) -> String {
        self.anonymous.post("/auth/code", json!({ "email": email })).await.assert_status_success();
        self.smtp.get_last_mail(email).subject[..6].into()
    }

    pub async fn verify_sign_in_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous.post("/auth/verify", json!({ "email": email, "code": code })).await
    }

    /// Signs in with a mailed code.
    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.request_sign_in_code(email).await;
        self.create_client(self.verify_sign_in_code(email, &code).await)
    }

    pub fn create_client(&self, token_response: TestResponse) -> Client {
        self.anonymous.with_token(get_text(&token_response.into_json(), "token"))
    }

    /// Returns the number of SQL statements since the last call.
    pub fn take_statement_count(&self) -> usize {
        self.statement_count.swap(0, Ordering::Relaxed)
    }

    /// Returns the first column, which must be text, of each row.
    pub async fn query_column(&self, sql: &str) -> Vec<String> {
        let statement = Statement::from_string(DbBackend::Postgres, sql);
        let rows = self.state.database.query_all_raw(statement).await.unwrap();
        rows.iter().map(|row| row.try_get_by_index(0).unwrap()).collect()
    }

    /// Returns every row of every table as text.
    pub async fn dump_database(&self) -> String {
        let mut rows = Vec::new();
        let sql = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'";
        for table in self.query_column(sql).await {
            rows.extend(self.query_column(&format!("SELECT entry::text FROM {table} entry")).await);
        }
        rows.join("\n")
    }

    pub fn list_media_files(&self) -> Vec<PathBuf> {
        let list_entries =
            |path: PathBuf| path.read_dir().unwrap().map(|entry| entry.unwrap().path());
        list_entries(self.media_directory.path().into()).flat_map(list_entries).collect()
    }
}
