use std::path::Path;

use cagework_server::config::Config;

use crate::support::*;

fn read_config(name: &'static str, value: &str) -> anyhow::Result<Config> {
    let mut settings = build_settings("postgres://localhost/unused", Path::new("/unused"));
    settings.insert(name, value.into());
    Config::from_variables(&|name| settings.get(name).cloned())
}

fn read_config_error(name: &'static str, value: &str) -> String {
    read_config(name, value)
        .err()
        .unwrap_or_else(|| panic!("{name}={value} was accepted"))
        .to_string()
}

#[test]
fn defaults_bind_to_loopback_and_trust_no_origin_or_header() {
    let config = read_config("BIND_ADDRESS", "").unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:3000");
    assert_eq!((config.cors_origin, config.client_ip_header), (None, None));
}

#[test]
fn missing_setting_is_named() {
    for name in
        ["DATABASE_URL", "PUBLIC_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "MEDIA_STORE_URL"]
    {
        assert_eq!(read_config_error(name, ""), format!("{name} is not set"));
    }
}

#[test]
fn invalid_setting_is_named() {
    for (name, value) in [
        ("BIND_ADDRESS", "3000"),
        ("DATABASE_POOL_SIZE", "5"),
        ("MAIL_FROM", "nobody"),
        ("MEDIA_STORE_URL", "/var/media"),
        ("PUBLIC_URL", "ftp://example.org"),
    ] {
        assert!(read_config_error(name, value).starts_with(name));
    }
}

#[test]
fn short_secret_is_rejected_without_being_printed() {
    let error = read_config_error("JWT_SECRET", &"x".repeat(31));

    assert_eq!(error, "JWT_SECRET must be at least 32 bytes, got 31");
}
