use axum::extract::DefaultBodyLimit;
use axum::http::{HeaderValue, StatusCode, header};
use axum::{Router, middleware};
use std::time::Duration;
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::features::*;
use crate::http::extract::MAX_JSON_BODY_BYTES;
use crate::http::middleware::{enforce_timeout, log_request};
use crate::state::AppState;

pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .merge(access_requests::create_router())
        .merge(account::create_router())
        .merge(analytics::create_router())
        .merge(arm_care::create_router())
        .merge(auth::create_router())
        .merge(drills::create_router())
        .merge(equipment::create_router())
        .merge(events::create_router())
        .merge(exports::create_router())
        .merge(feed::create_router())
        .merge(feedback::create_router())
        .merge(goals::create_router())
        .merge(health::create_router())
        .merge(high_fives::create_router())
        .merge(invites::create_router())
        .merge(leaderboard::create_router())
        .merge(media::create_router())
        .merge(notifications::create_router())
        .merge(pairing::create_router())
        .merge(plans::create_router())
        .merge(players::create_router())
        .merge(reports::create_router())
        .merge(roster::create_router())
        .merge(roster_import::create_router())
        .merge(sessions::create_router())
        .merge(team::create_router())
        .merge(weekly_digest::create_router())
}

pub fn create_router(state: AppState) -> Router {
    let mut router = Router::from(create_api_router())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                "the route does not support this method",
            )
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(middleware::from_fn(enforce_timeout))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(middleware::from_fn(log_request));
    if let Some(origin) = &state.config.cors_origin {
        router = router.layer(create_cors_layer(origin.clone()));
    }
    router.with_state(state)
}

fn create_cors_layer(origin: HeaderValue) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(origin)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .max_age(Duration::from_secs(3600))
}
