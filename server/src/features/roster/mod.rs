//! The memberships of a team.

pub mod erasure;
mod handlers;
pub mod links;
pub mod queries;
pub mod removal;
mod roles;
pub mod types;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(handlers::list_members, handlers::add_player))
        .routes(routes!(handlers::list_removed_members))
        .routes(routes!(handlers::update_member, removal::remove_member))
        .routes(routes!(removal::restore_member))
        .routes(routes!(erasure::erase_player))
        .routes(routes!(roles::transfer_admin_role))
}
