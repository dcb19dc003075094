//! A player's profile: stats, bests and history by drill.

mod achievements;
mod drill_history;
mod identity;
pub mod standings;
mod stats;

pub use identity::{MemberName, PlayerIdentity};

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(stats::get_player_stats))
        .routes(routes!(drill_history::list_recent_drills))
        .routes(routes!(drill_history::list_metric_history))
}
