//! Invites: the only way onto a team.

mod acceptance;
pub mod issuing;
pub mod mail;
mod management;
mod preview;
pub mod queries;
pub mod received;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(management::list_invites, management::create_invite))
        .routes(routes!(management::resend_invite))
        .routes(routes!(management::revoke_invite))
        .routes(routes!(preview::preview_invite))
        .routes(routes!(preview::show_invite_page))
        .routes(routes!(acceptance::accept_invite))
}
