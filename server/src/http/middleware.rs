use std::time::{Duration, Instant};

use axum::extract::{MatchedPath, Request};
use axum::http::header;
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tracing::Instrument;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);

/// Logs the route pattern and never the URL, which can hold an invite code or an unsubscribe key.
pub async fn log_request(request: Request, next: Next) -> impl IntoResponse {
    let request_id = Uuid::new_v4().to_string();
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);
    let started_at = Instant::now();

    let response = next.run(request).instrument(span.clone()).await;

    let duration_ms = started_at.elapsed().as_secs_f64() * 1000.0;
    span.in_scope(|| tracing::info!(status = response.status().as_u16(), duration_ms, "finished"));
    ([("x-request-id", request_id)], response)
}

pub async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    let content_type = request.headers().get(header::CONTENT_TYPE);
    let is_upload = content_type.is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let timeout = if is_upload { UPLOAD_TIMEOUT } else { REQUEST_TIMEOUT };

    tokio::time::timeout(timeout, next.run(request)).await.map_err(|_| {
        ApiError::unavailable(
            "request_timeout",
            format!("the request took longer than {timeout:?}"),
        )
    })
}
