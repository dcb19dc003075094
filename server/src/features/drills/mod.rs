//! The catalog: built-in drills, and each team's own.

mod handlers;
pub mod queries;
mod types;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(handlers::list_drills, handlers::create_drill))
        .routes(routes!(handlers::update_drill))
}
