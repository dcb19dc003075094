//! Who is calling, and what they may see and do.

mod current_membership;
mod current_user;
mod policy;

pub use current_membership::{CurrentMembership, authenticate_membership};
pub use current_user::{AccountOwner, CurrentUser};
