//! Extractors that validate, and that reject in the API's error format.

use axum::extract::multipart::MultipartError;
use axum::extract::rejection::JsonRejection;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::request::Parts;
use serde::de::DeserializeOwned;
use serde_json::Value;
use unicode_normalization::UnicodeNormalization;

use super::validation::deserialize_and_validate;
use crate::prelude::*;

pub const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

/// A JSON body whose strings are trimmed and in Unicode NFC, and whose fields passed validation.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest<AppState> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let Json(mut fields) = Json::<serde_json::Map<String, Value>>::from_request(request, state)
            .await
            .map_err(map_json_rejection)?;
        for (name, value) in &mut fields {
            normalize_strings(name, value)?;
        }
        deserialize_and_validate(Value::Object(fields)).map(Self)
    }
}

fn map_json_rejection(rejection: JsonRejection) -> ApiError {
    match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => {
            create_size_error("a JSON body must be at most 64 KiB, or 1 MiB for a roster import")
        }
        StatusCode::UNSUPPORTED_MEDIA_TYPE => {
            ApiError::new(rejection.status(), "invalid_body", rejection.body_text())
        }
        _ => ApiError::new(StatusCode::BAD_REQUEST, "invalid_body", rejection.body_text()),
    }
}

pub fn create_size_error(message: &str) -> ApiError {
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "body_too_large", message)
}

fn normalize_strings(field: &str, value: &mut Value) -> ApiResult<()> {
    match value {
        // PostgreSQL cannot store NUL in text.
        Value::String(text) if text.contains('\0') => {
            Err(ApiError::invalid_field(field, format!("{field} must not contain a NUL character")))
        }
        Value::String(text) => {
            *text = text.trim().nfc().collect();
            Ok(())
        }
        Value::Array(items) => items.iter_mut().try_for_each(|item| normalize_strings(field, item)),
        Value::Object(fields) => {
            fields.values_mut().try_for_each(|item| normalize_strings(field, item))
        }
        _ => Ok(()),
    }
}

pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequestParts<AppState> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        deserialize_and_validate(serde_urlencoded::Deserializer::new(pairs)).map(Self)
    }
}

/// Path parameters. A malformed id identifies nothing, so it answers 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send> FromRequestParts<AppState> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(path) => Ok(Self(path.0)),
            Err(rejection) => {
                Err(ApiError::new(StatusCode::NOT_FOUND, "route_not_found", rejection.body_text()))
            }
        }
    }
}

pub struct Multipart(pub axum::extract::Multipart);

impl FromRequest<AppState> for Multipart {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        axum::extract::Multipart::from_request(request, state).await.map(Self).map_err(
            |rejection| ApiError::new(rejection.status(), "invalid_body", rejection.body_text()),
        )
    }
}

/// `size_limit_message` names the route's body limit.
pub fn map_multipart_error(error: MultipartError, size_limit_message: &str) -> ApiError {
    map_body_error(error.status(), error.body_text(), size_limit_message)
}

pub fn map_body_error(status: StatusCode, cause: String, size_limit_message: &str) -> ApiError {
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => create_size_error(size_limit_message),
        _ => ApiError::new(StatusCode::BAD_REQUEST, "invalid_body", cause),
    }
}
