//! Logged sessions. Every write is repeatable, because devices resend what was not confirmed.

mod creation;
mod editing;
pub mod loading;
pub mod queries;
mod reading;
mod requests;
mod responses;
pub mod tombstones;

pub use responses::{FeedMilestone, FeedPersonalBest, Session, SessionSummary};

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(creation::create_session))
        .routes(routes!(reading::get_session, editing::update_session, editing::delete_session))
        .routes(routes!(reading::list_player_sessions))
}
