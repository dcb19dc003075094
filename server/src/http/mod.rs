//! Request and response plumbing that all features share.

pub mod client_ip;
pub mod extract;
pub mod fields;
pub mod middleware;
pub mod notice_page;
pub mod paging;
mod validation;
