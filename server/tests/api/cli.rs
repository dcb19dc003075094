use std::process::Stdio;

use sea_orm::ConnectionTrait;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::Command;

use crate::authorization::DOCUMENT;
use crate::support::*;

fn build_command(arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_cagework-server"));
    command.args(arguments).env_clear().kill_on_drop(true);
    command
}

/// Returns the standard output on success, and the standard error on failure.
async fn run_command(database_url: impl AsRef<str>, arguments: &[&str]) -> Result<String, String> {
    let output =
        build_command(arguments).env("DATABASE_URL", database_url.as_ref()).output().await.unwrap();
    let decode = |bytes| String::from_utf8(bytes).unwrap();
    if output.status.success() { Ok(decode(output.stdout)) } else { Err(decode(output.stderr)) }
}

/// Submits an access request, decides it with `subcommand`, and returns the mail's subject.
async fn decide_listed_request(subcommand: &str) -> String {
    let app = TestApp::spawn().await;
    app.anonymous.create_resource("/access-requests", build_access_request(json!({}))).await;
    let listing = run_command(app.database.url(), &["access-requests", "list"]).await.unwrap();
    let (id, _) = listing.split_once('\t').unwrap();

    run_command(app.database.url(), &["access-requests", subcommand, id]).await.unwrap();

    // The command queues its job at the system's time.
    let sql = "SELECT to_json(run_at) #>> '{}' FROM queued_jobs";
    app.set_time(&app.query_column(sql).await[0]);
    app.run_due_jobs().await;
    app.smtp.get_last_mail(INVITED_EMAIL).subject
}

async fn request_health(address: &str) -> String {
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(b"GET /health HTTP/1.0\r\n\r\n").await.unwrap();
    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    response
}

#[tokio::test]
async fn print_openapi_needs_no_settings() {
    let output = run_command("", &["print-openapi"]).await.unwrap();

    assert!(output.parse::<Value>().unwrap() == *DOCUMENT);
}

#[tokio::test]
async fn migrate_prepares_an_empty_database() {
    let database = TestDatabase::create_empty();

    run_command(database.url(), &["migrate"]).await.unwrap();

    assert_eq!(run_command(database.url(), &["access-requests", "list"]).await.unwrap(), "");
}

#[tokio::test]
async fn approve_queues_the_admin_invite() {
    assert_eq!(decide_listed_request("approve").await, "Join Otters on Cagework");
}

#[tokio::test]
async fn decline_queues_the_declined_mail() {
    assert_eq!(decide_listed_request("decline").await, "About your Cagework request");
}

#[tokio::test]
async fn recompute_progress_rebuilds_deleted_stats() {
    let app = TestApp::spawn().await;
    let team = app.create_team().await;
    let player = team.add_player().await;
    player.log_reps(25).await;
    app.state.database.execute_unprepared("DELETE FROM player_stats").await.unwrap();

    run_command(app.database.url(), &["recompute-progress"]).await.unwrap();

    assert_eq!(player.get_stats().await["totalReps"], 25);
}

#[tokio::test]
async fn serve_fails_with_one_line_for_a_missing_setting() {
    assert_eq!(run_command("", &["serve"]).await.unwrap_err(), "error: DATABASE_URL is not set\n");
}

#[tokio::test]
async fn unusable_database_url_is_reported_without_its_password() {
    let error = run_command("other://user:hunter2@127.0.0.1:0/db", &["migrate"]).await.unwrap_err();

    assert!(error.contains("DATABASE_URL") && !error.contains("hunter2"), "{error}");
}

#[tokio::test]
async fn serve_starts_on_an_empty_database_without_ffmpeg_and_stops_on_sigterm() {
    let database = TestDatabase::create_empty();
    let media_directory = tempfile::tempdir().unwrap();
    let mut server = build_command(&["serve"])
        .envs(build_settings(database.url().as_str(), media_directory.path()))
        .envs([("BIND_ADDRESS", "127.0.0.1:0"), ("FFMPEG_PATH", "/nonexistent/ffmpeg")])
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    let mut log_lines = BufReader::new(server.stderr.take().unwrap()).lines();
    let mut entry = Value::Null;
    while entry["fields"]["message"] != "listening" {
        entry = log_lines.next_line().await.unwrap().unwrap().parse().unwrap();
    }

    assert!(request_health(get_text(&entry["fields"], "address")).await.contains("200 OK"));
    Command::new("kill").arg(server.id().unwrap().to_string()).status().await.unwrap();

    assert!(server.wait().await.unwrap().success());
}
