//! Databases for tests, each a copy of one migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};
use std::sync::{Arc, LazyLock, Mutex, PoisonError, Weak};

use cagework_server::infrastructure::database::{connect_database, migrate_database};
use itertools::Itertools;
use sea_orm::{ConnectionTrait, DatabaseConnection, DbBackend, Statement, TransactionTrait};
use tokio::runtime::Runtime;
use url::Url;
use uuid::Uuid;

const DEFAULT_URL: &str = "postgres://cagework:cagework@localhost/cagework";
const TEMPLATE_PREFIX: &str = "cagework_api_template_";
/// An autovacuum worker makes `DROP DATABASE` fail for a role that is no superuser.
const MAX_DROP_ATTEMPT_COUNT: usize = 100;

/// Outlives each test's runtime, so that `Drop` can use it.
static RUNTIME: LazyLock<Runtime> = LazyLock::new(|| Runtime::new().unwrap());
static MAINTENANCE: LazyLock<DatabaseConnection> =
    LazyLock::new(|| block_on(connect_database(&build_url("postgres"), 4)).unwrap());
static TEMPLATE_NAME: LazyLock<String> = LazyLock::new(|| block_on(prepare_template()));

/// Dropping this value drops the database, also during a panic.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub fn create_migrated() -> Self {
        Self::copy_template(&TEMPLATE_NAME)
    }

    pub fn create_empty() -> Self {
        Self::copy_template("template0")
    }

    /// One migrated database for all tests that hold it at the same time.
    pub fn acquire_shared() -> Arc<Self> {
        static SHARED: Mutex<Weak<TestDatabase>> = Mutex::new(Weak::new());
        let mut shared = SHARED.lock().unwrap_or_else(PoisonError::into_inner);
        let database = shared.upgrade().unwrap_or_else(|| Arc::new(Self::create_migrated()));
        *shared = Arc::downgrade(&database);
        database
    }

    pub fn url(&self) -> Url {
        build_url(&self.name)
    }

    fn copy_template(template_name: &str) -> Self {
        let name = format!("cagework_api_test_{}", Uuid::new_v4().simple());
        let sql = format!("CREATE DATABASE {name} TEMPLATE {template_name}");
        block_on(MAINTENANCE.execute_unprepared(&sql)).unwrap();
        Self { name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        let is_dropped = (0..MAX_DROP_ATTEMPT_COUNT)
            .any(|_| block_on(MAINTENANCE.execute_unprepared(&sql)).is_ok());
        assert!(is_dropped || std::thread::panicking(), "cannot drop database {}", self.name);
    }
}

/// `DATABASE_URL` gives the server and the role. The database that it names is never opened.
fn build_url(database_name: &str) -> Url {
    let mut url: Url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_URL.into()).parse().unwrap();
    url.set_path(database_name);
    url.query_pairs_mut().append_pair("options[synchronous_commit]", "off");
    url
}

/// Uses a new thread, because a thread that is inside a runtime cannot enter another.
fn block_on<T: Send>(future: impl Future<Output = T> + Send) -> T {
    std::thread::scope(|scope| scope.spawn(|| RUNTIME.block_on(future)).join().unwrap())
}

/// Returns the template's name. The template is kept between runs until a migration changes.
async fn prepare_template() -> String {
    let name = format!("{TEMPLATE_PREFIX}{:x}", hash_migrations());
    let lock = MAINTENANCE.begin().await.unwrap();
    lock.execute_unprepared("SELECT pg_advisory_xact_lock(hashtext('test template'))")
        .await
        .unwrap();

    let existing_names = list_template_names().await;
    if !existing_names.contains(&name) {
        for stale_name in existing_names {
            drop(TestDatabase { name: stale_name });
        }
        let draft = TestDatabase::create_empty();
        let connection = connect_database(&draft.url(), 2).await.unwrap();
        migrate_database(&connection).await.unwrap();
        connection.close().await.unwrap();
        let sql = format!("ALTER DATABASE {} RENAME TO {name}", draft.name);
        MAINTENANCE.execute_unprepared(&sql).await.unwrap();
    }
    lock.commit().await.unwrap();
    name
}

async fn list_template_names() -> Vec<String> {
    let sql = "SELECT datname::text FROM pg_database \
        WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user";
    let query = Statement::from_sql_and_values(DbBackend::Postgres, sql, [TEMPLATE_PREFIX.into()]);
    let rows = MAINTENANCE.query_all_raw(query).await.unwrap();
    rows.iter().map(|row| row.try_get_by_index(0).unwrap()).collect()
}

fn hash_migrations() -> u64 {
    let entries = std::fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/migration/src")).unwrap();
    let mut hasher = DefaultHasher::new();
    // Only its owner can copy a template, so each role has its own.
    build_url("postgres").username().hash(&mut hasher);
    for path in entries.map(|entry| entry.unwrap().path()).sorted() {
        std::fs::read(path).unwrap().hash(&mut hasher);
    }
    hasher.finish()
}
