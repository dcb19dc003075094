//! Settings, read from the environment and validated at start-up.

use std::fmt::Display;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use axum::http::{HeaderName, HeaderValue};
use lettre::message::Mailbox;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
/// The event listener, the job worker and a scheduled job hold up to five connections between them.
const MIN_DATABASE_POOL_SIZE: u32 = 6;

/// Has no `Debug` implementation, because three of its fields hold secrets.
#[derive(Clone)]
pub struct Config {
    pub database_url: Url,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub jwt_secret: String,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub media_store_url: Url,
    pub ffmpeg_path: PathBuf,
    pub ffprobe_path: PathBuf,
    pub cors_origin: Option<HeaderValue>,
    pub client_ip_header: Option<HeaderName>,
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        Self::from_variables(&read_environment_variable)
    }

    pub fn from_variables(read: &VariableReader) -> anyhow::Result<Self> {
        let config = Self {
            database_url: parse_required(read, "DATABASE_URL")?,
            database_pool_size: parse_optional(read, "DATABASE_POOL_SIZE")?.unwrap_or(16),
            bind_address: parse_optional(read, "BIND_ADDRESS")?
                .unwrap_or(([127, 0, 0, 1], 3000).into()),
            public_url: parse_required(read, "PUBLIC_URL")?,
            jwt_secret: parse_required(read, "JWT_SECRET")?,
            smtp_url: parse_required(read, "SMTP_URL")?,
            mail_from: parse_required(read, "MAIL_FROM")?,
            media_store_url: parse_required(read, "MEDIA_STORE_URL")?,
            ffmpeg_path: parse_optional(read, "FFMPEG_PATH")?.unwrap_or("ffmpeg".into()),
            ffprobe_path: parse_optional(read, "FFPROBE_PATH")?.unwrap_or("ffprobe".into()),
            cors_origin: parse_optional(read, "CORS_ORIGIN")?,
            client_ip_header: parse_optional(read, "CLIENT_IP_HEADER")?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes, got {}",
            config.jwt_secret.len()
        );
        ensure!(
            config.database_pool_size >= MIN_DATABASE_POOL_SIZE,
            "DATABASE_POOL_SIZE must be at least {MIN_DATABASE_POOL_SIZE}, got {}",
            config.database_pool_size
        );
        ensure!(
            matches!(config.public_url.scheme(), "http" | "https"),
            "PUBLIC_URL must start with http:// or https://, got {}",
            config.public_url
        );
        Ok(config)
    }

    /// `path` starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

pub fn read_database_url() -> anyhow::Result<Url> {
    parse_required(&read_environment_variable, "DATABASE_URL")
}

type VariableReader<'a> = dyn Fn(&str) -> Option<String> + 'a;

fn read_environment_variable(name: &str) -> Option<String> {
    std::env::var(name).ok()
}

fn parse_optional<T: FromStr<Err: Display>>(
    read: &VariableReader,
    name: &str,
) -> anyhow::Result<Option<T>> {
    read(name)
        .filter(|value| !value.is_empty())
        .map(|value| value.parse().map_err(|error| anyhow!("{name} is invalid: {error}")))
        .transpose()
}

fn parse_required<T: FromStr<Err: Display>>(
    read: &VariableReader,
    name: &str,
) -> anyhow::Result<T> {
    parse_optional(read, name)?.with_context(|| format!("{name} is not set"))
}
