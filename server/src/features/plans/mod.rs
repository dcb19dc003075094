//! Weekly plans. An edit adds a revision that applies from today, so past days never change, and
//! completion is derived from ordinary sessions.

mod completion;
mod editing;
mod listing;
mod schedule;
mod settings;

pub use schedule::is_drill_assigned;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(listing::list_plans, editing::create_plan))
        .routes(routes!(editing::replace_plan, editing::delete_plan))
        .routes(routes!(settings::compute_throw_load))
        .routes(routes!(completion::get_plan_completion))
        .routes(routes!(completion::list_assigned_work))
}
