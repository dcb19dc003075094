//! The `serve` command: start-up, background tasks and graceful shutdown.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::Config;
use crate::infrastructure::clock::Clock;
use crate::infrastructure::database::migrate_database;
use crate::infrastructure::event_bus::start_event_listener;
use crate::jobs::{abandoned_files, queue, scheduler};
use crate::router::create_router;
use crate::state::{AppState, create_state};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let state = create_state(config, Clock::System).await?;
    migrate_database(&state.database).await?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    if let Err(error) = state.media_processor.check_video_support().await {
        tracing::warn!(%error, "video uploads will answer 503");
    }

    let mut terminate_signal = signal(SignalKind::terminate())?;
    start_event_listener(state.clone()).await?;
    let mut job_scheduler = scheduler::start_scheduler(&state).await?;
    let worker = tokio::spawn(queue::run_worker(state.clone()));
    tokio::spawn(abandoned_files::run_hourly_deletion(state.config.media_store_url.clone()));
    tracing::info!(address = %listener.local_addr()?, "listening");
    let server = tokio::spawn(serve_requests(listener, state.clone()));

    tokio::select! {
        _ = tokio::signal::ctrl_c() => {}
        _ = terminate_signal.recv() => {}
    }
    tracing::info!("shutting down");
    state.shutdown.cancel();
    job_scheduler.shutdown().await?;
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, async { tokio::join!(server, worker) }).await.is_err()
    {
        tracing::warn!("requests were still running after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(())
}

/// Serves until `state.shutdown` is cancelled and the running requests have finished.
pub async fn serve_requests(listener: TcpListener, state: AppState) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let shutdown = state.shutdown.clone().cancelled_owned();
    let service = create_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service).with_graceful_shutdown(shutdown).await
}
