//! Goals. Progress and status are summed from sessions on read.

mod completion;
mod handlers;
mod progress;
mod settings;

pub use completion::notify_completed_goals;
pub use progress::{Goal, load_goals};

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(handlers::list_goals, handlers::create_goal))
        .routes(routes!(handlers::get_goal, handlers::replace_goal, handlers::delete_goal))
        .routes(routes!(handlers::join_goal))
}
