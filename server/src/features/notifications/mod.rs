//! The stored list behind the bell. New entries reach the app over the `/events` WebSocket.

mod inbox;
pub mod preferences;
mod sending;
mod wording;

pub use sending::{NotificationSubject, send_notifications};

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(inbox::list_notifications))
        .routes(routes!(inbox::mark_notifications_read))
        .routes(routes!(preferences::get_preferences, preferences::update_preferences))
}
