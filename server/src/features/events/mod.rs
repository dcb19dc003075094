//! The WebSocket that carries live updates and notifications.

use std::time::Duration;

use anyhow::Context;
use axum::extract::WebSocketUpgrade;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use axum::response::Response;
use tokio::time::{Instant, interval_at, timeout};

use crate::authorization::authenticate_membership;
use crate::infrastructure::event_bus::INSTANCE_TOPIC;
use crate::prelude::*;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// Applies to the first message and to each send, so that a slow client is disconnected.
const MESSAGE_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_MESSAGE_BYTES: usize = 4096;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(open_event_socket))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Credentials {
    token: String,
    membership_id: Option<Uuid>,
}

/// Open the event WebSocket
///
/// The client's first message is `{ token, membershipId }`. The server answers `{ type: "ready" }`
/// and then sends `Event` messages. It closes with 4000 plus the HTTP status, such as 4401 or 4403,
/// when the token or the membership is refused.
#[utoipa::path(get, path = "/events", security(()),
    responses((status = 101, description = "Upgraded")))]
async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(rejection.status(), "websocket_required", rejection.body_text())
    })?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_message_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket)))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let (code, reason) = match stream_events(&state, &mut socket).await {
        Ok(()) => (close_code::AWAY, String::new()),
        Err(ApiError::Rejected { status, body }) => (4000 + status.as_u16(), body.code),
        Err(error) => {
            tracing::debug!(%error, "closing an event socket");
            (close_code::ERROR, String::new())
        }
    };
    // The send fails if the client has already gone.
    send_message(&mut socket, Message::Close(Some(CloseFrame { code, reason: reason.into() })))
        .await
        .ok();
}

async fn stream_events(state: &AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let credentials = receive_credentials(socket).await?;
    let auth_token_id =
        state.signer.verify_token(&credentials.token).ok_or_else(ApiError::unauthorized)?;
    let mut caller =
        authenticate_membership(state, auth_token_id, credentials.membership_id).await?;
    let mut instance_events = state.event_bus.subscribe(INSTANCE_TOPIC);
    let mut team_events = state.event_bus.subscribe(caller.team.id);
    let mut user_events = state.event_bus.subscribe(caller.user_id);
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut last_received_at = Instant::now();

    let mut next_event = Some(Event::Ready);
    loop {
        if let Some(event) = next_event.take() {
            // `Ready` checks again, because access can end between authenticating and subscribing.
            if matches!(
                event,
                Event::Ready | Event::Resync | Event::RosterChanged | Event::TokensChanged
            ) {
                caller = authenticate_membership(state, auth_token_id, Some(caller.id)).await?;
            }
            if caller.can_receive_event(event) {
                let text = serde_json::to_string(&event).context("cannot serialize the event")?;
                send_message(socket, Message::text(text)).await?;
            }
        }
        tokio::select! {
            // The topics that can end access come before the team's data.
            biased;
            event = instance_events.receive_event() => next_event = Some(event),
            event = user_events.receive_event() => next_event = Some(event),
            event = team_events.receive_event() => next_event = Some(event),
            _ = heartbeat.tick() => {
                if last_received_at.elapsed() > IDLE_TIMEOUT {
                    return Ok(());
                }
                send_message(socket, Message::Ping(Default::default())).await?;
                next_event = Some(Event::Heartbeat);
            }
            message = socket.recv() => match message {
                Some(Ok(_)) => last_received_at = Instant::now(),
                _ => return Ok(()),
            },
            () = state.shutdown.cancelled() => return Ok(()),
        }
    }
}

async fn receive_credentials(socket: &mut WebSocket) -> ApiResult<Credentials> {
    let message = timeout(MESSAGE_TIMEOUT, socket.recv()).await.context("no first message")?;
    match message {
        Some(Ok(Message::Text(text))) => {
            serde_json::from_str(&text).map_err(|_| ApiError::unauthorized())
        }
        _ => Err(ApiError::unauthorized()),
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> anyhow::Result<()> {
    Ok(timeout(MESSAGE_TIMEOUT, socket.send(message)).await??)
}
