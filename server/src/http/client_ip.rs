use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;

use crate::infrastructure::rate_limiter::SIGNED_OUT_REQUESTS_PER_IP;
use crate::prelude::*;

/// The caller of a route that needs no token. Extracting it counts against the signed-out limit.
pub struct SignedOutClient {
    pub ip_address: String,
}

impl FromRequestParts<AppState> for SignedOutClient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ClientIp(ip_address) = ClientIp::from_request_parts(parts, state).await?;
        SIGNED_OUT_REQUESTS_PER_IP.record_hit(state, &ip_address).await?;
        Ok(Self { ip_address })
    }
}

/// The subject of per-address rate limits: an IPv4 address, or the /64 prefix of an IPv6 address.
pub struct ClientIp(pub String);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router was served without ConnectInfo")?;
        let address = read_forwarded_address(parts, state).unwrap_or(peer.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).to_string(),
        }))
    }
}

/// Takes the last entry, which the trusted proxy wrote; a client can forge the earlier ones.
fn read_forwarded_address(parts: &Parts, state: &AppState) -> Option<IpAddr> {
    let header =
        parts.headers.get_all(state.config.client_ip_header.as_ref()?).iter().next_back()?;
    header.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
}
