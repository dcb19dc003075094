use cagework_server::config::{Config, read_database_url};
use cagework_server::features::access_requests::review;
use cagework_server::features::progress::recompute_all_progress;
use cagework_server::infrastructure::clock::Clock;
use cagework_server::infrastructure::database::{connect_database, migrate_database};
use cagework_server::openapi::build_openapi_document;
use cagework_server::server::run_server;
use clap::{Parser, Subcommand};
use sea_orm::DatabaseConnection;
use std::process::ExitCode;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

// glibc's allocator never returns the memory of argon2 hashes to the system.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

const COMMAND_POOL_SIZE: u32 = 2;

/// Cagework's API server. Settings come from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve the API
    Serve,
    /// Migrate the database
    Migrate,
    /// Print the OpenAPI document
    PrintOpenapi,
    /// Review requests to start a team
    #[command(subcommand)]
    AccessRequests(AccessRequestCommand),
    /// Rebuild every player's progress from the sessions
    RecomputeProgress,
}

#[derive(Subcommand)]
enum AccessRequestCommand {
    /// List the requests that await a decision
    List,
    /// Create the team and mail the admin invite
    Approve { id: Uuid },
    /// Decline the request and mail the requester
    Decline { id: Uuid },
}

#[tokio::main]
async fn main() -> ExitCode {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info,sqlx=warn"));
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();

    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve => run_server(Config::from_environment()?).await?,
        Command::Migrate => migrate_database(&open_database().await?).await?,
        Command::PrintOpenapi => println!("{}", build_openapi_document().to_pretty_json()?),
        Command::AccessRequests(command) => run_access_request_command(command).await?,
        Command::RecomputeProgress => {
            let player_count =
                recompute_all_progress(&open_database().await?, Clock::System.now()).await?;
            println!("Recomputed the progress of {player_count} players.");
        }
    }
    Ok(())
}

async fn run_access_request_command(command: AccessRequestCommand) -> anyhow::Result<()> {
    let database = open_database().await?;
    let now = Clock::System.now();
    match command {
        AccessRequestCommand::List => {
            for request in review::list_submitted_requests(&database).await? {
                // The debug format escapes terminal control characters in the requester's text.
                println!(
                    "{}\t{}\t{:?}\t{}\t{:?}\t{:?}\t{} players",
                    request.id,
                    request.created_at.date_naive(),
                    request.name,
                    request.email,
                    request.team_name,
                    request.level,
                    request.roster_size,
                );
            }
        }
        AccessRequestCommand::Approve { id } => {
            let invite = review::approve_request(&database, id, now).await?;
            println!("Approved. The server mails invite code {} to {}.", invite.code, invite.email);
        }
        AccessRequestCommand::Decline { id } => {
            review::decline_request(&database, id, now).await?;
            println!("Declined. The server mails the requester.");
        }
    }
    Ok(())
}

async fn open_database() -> anyhow::Result<DatabaseConnection> {
    connect_database(&read_database_url()?, COMMAND_POOL_SIZE).await
}
