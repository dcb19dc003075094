//! The test application, its clients, and the imports that every test module needs.

mod app;
mod bodies;
mod client;
mod database;
mod files;
mod smtp;
mod socket;
mod team;

pub use app::{START_TIME, TestApp, build_settings};
pub use axum::http::Method;
pub use axum_test::TestResponse;
pub use bodies::*;
pub use cagework_server::entities::enums::Role;
pub use cagework_server::jobs::scheduler::ScheduledTask;
pub use chrono::TimeDelta;
pub use client::{Client, ResponseExt, collect_field, count_status, get_id, get_text, merge_json};
pub use database::TestDatabase;
pub use files::{create_photo, create_video, encode_image, probe_video};
pub use futures_util::future::join_all;
pub use serde_json::{Value, json};
pub use team::{Member, TestTeam};
pub use uuid::Uuid;
