//! Events cross instances by `LISTEN/NOTIFY`, and reach sockets by one bounded channel per topic.
//! A topic is the id of a team or of a user.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use anyhow::Context;
use sea_orm::sqlx::postgres::PgListener;
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::state::AppState;

const NOTIFY_CHANNEL: &str = "cagework_events";
/// Carries the events for every socket of this instance.
pub const INSTANCE_TOPIC: Uuid = Uuid::nil();
const TOPIC_CAPACITY: usize = 64;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

/// A message on the `/events` WebSocket. It carries ids only; the client refetches the data.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Event {
    Ready,
    Heartbeat,
    /// Events may have been lost: refetch everything.
    Resync,
    /// A token of this user was revoked.
    TokensChanged,
    /// Memberships or team settings changed.
    RosterChanged,
    InvitesChanged,
    DrillsChanged,
    GoalsChanged,
    PlansChanged,
    ReportsChanged,
    NudgesChanged,
    #[serde(rename_all = "camelCase")]
    SessionCreated {
        session_id: Uuid,
        player_id: Uuid,
    },
    /// The session was edited or deleted, which can move bests and milestones to other sessions.
    #[serde(rename_all = "camelCase")]
    SessionChanged {
        session_id: Uuid,
        player_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    MediaChanged {
        session_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    HighFivesChanged {
        session_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    FeedbackChanged {
        session_id: Uuid,
        player_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    ArmCareChanged {
        player_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    Notification {
        notification_id: Uuid,
        recipient_id: Uuid,
    },
}

/// Sends `event` to every instance. Inside a transaction, PostgreSQL delivers it on commit.
pub async fn publish_event(
    database: &impl ConnectionTrait,
    topic: Uuid,
    event: Event,
) -> ApiResult<()> {
    let payload = serde_json::to_string(&(topic, event)).context("cannot serialize the event")?;
    let values = [NOTIFY_CHANNEL.into(), payload.into()];
    database
        .execute_raw(Statement::from_sql_and_values(
            DbBackend::Postgres,
            "SELECT pg_notify($1, $2)",
            values,
        ))
        .await?;
    Ok(())
}

#[derive(Default)]
pub struct EventBus {
    topics: Mutex<HashMap<Uuid, broadcast::Sender<Event>>>,
}

impl EventBus {
    pub fn subscribe(&self, topic: Uuid) -> Subscription<'_> {
        let receiver = self
            .lock_topics()
            .entry(topic)
            .or_insert_with(|| broadcast::Sender::new(TOPIC_CAPACITY))
            .subscribe();
        Subscription { bus: self, topic, receiver }
    }

    fn dispatch_payload(&self, payload: &str) {
        let Ok((topic, event)) = serde_json::from_str::<(Uuid, Event)>(payload) else {
            return tracing::warn!(payload, "ignoring an unknown event");
        };
        self.dispatch_event(topic, event);
    }

    fn dispatch_event(&self, topic: Uuid, event: Event) {
        if let Some(sender) = self.lock_topics().get(&topic) {
            sender.send(event).ok();
        }
    }

    fn lock_topics(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Event>>> {
        self.topics.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription<'a> {
    bus: &'a EventBus,
    topic: Uuid,
    receiver: broadcast::Receiver<Event>,
}

impl Subscription<'_> {
    /// A subscriber that has fallen more than `TOPIC_CAPACITY` events behind gets `Resync`.
    pub async fn receive_event(&mut self) -> Event {
        self.receiver.recv().await.unwrap_or(Event::Resync)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut topics = self.bus.lock_topics();
        if topics.get(&self.topic).is_some_and(|sender| sender.receiver_count() == 1) {
            topics.remove(&self.topic);
        }
    }
}

/// Returns once PostgreSQL is listening, and forwards events in the background until shutdown.
pub async fn start_event_listener(state: AppState) -> anyhow::Result<()> {
    let listener = connect_listener(&state).await?;
    tokio::spawn(state.shutdown.clone().run_until_cancelled_owned(forward_events(state, listener)));
    Ok(())
}

async fn forward_events(state: AppState, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            state.event_bus.dispatch_payload(notification.payload());
        }
        drop(listener);
        listener = reconnect_listener(&state).await;
        state.event_bus.dispatch_event(INSTANCE_TOPIC, Event::Resync);
    }
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        match connect_listener(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "the event listener cannot reconnect"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn connect_listener(state: &AppState) -> anyhow::Result<PgListener> {
    let mut listener =
        PgListener::connect_with(state.database.get_postgres_connection_pool()).await?;
    listener.listen(NOTIFY_CHANNEL).await?;
    Ok(listener)
}
