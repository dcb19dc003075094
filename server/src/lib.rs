//! Cagework's API server. `main.rs` holds the command line; the tests use this library directly.

pub mod authorization;
pub mod config;
pub mod domain;
pub mod entities;
pub mod error;
pub mod features;
pub mod http;
pub mod infrastructure;
pub mod jobs;
pub mod openapi;
mod prelude;
pub mod router;
pub mod server;
pub mod state;
