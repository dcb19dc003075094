//! The Monday mail: the team's week for coaches, and their players' week for parents.

mod content;
mod scheduling;
mod unsubscribe;

pub use content::send_digest_mail;
pub use scheduling::enqueue_due_digests;

use crate::features::notifications::preferences::select_recipients;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(unsubscribe::show_unsubscribe_page, unsubscribe::unsubscribe_from_digest))
}

fn select_subscribers() -> Select<membership::Entity> {
    select_recipients(Some(notification_preference::Column::WeeklyDigest))
        .filter(membership::Column::Role.ne(Role::Player))
}
