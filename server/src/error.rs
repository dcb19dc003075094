//! The one error format. `code` is for programs; `message` is technical English for developers.

use std::collections::BTreeMap;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use sea_orm::{DbErr, SqlErr};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: String,
    pub message: String,
    /// Messages by camelCase field name. Present on a 422.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field_errors: Option<BTreeMap<String, String>>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{}", body.message)]
    Rejected { status: StatusCode, body: ErrorBody },
    #[error(transparent)]
    Database(#[from] DbErr),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn new(status: StatusCode, code: &str, message: impl Into<String>) -> Self {
        let body = ErrorBody { code: code.into(), message: message.into(), field_errors: None };
        Self::Rejected { status, body }
    }

    pub fn unauthorized() -> Self {
        Self::new(
            StatusCode::UNAUTHORIZED,
            "unauthorized",
            "the bearer token is missing, invalid, expired or revoked",
        )
    }

    pub fn access_denied(message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, "access_denied", message)
    }

    /// The code is `{resource}_not_found`.
    pub fn not_found(resource: &str) -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            &format!("{resource}_not_found"),
            format!("{resource} not found"),
        )
    }

    pub fn conflict(code: &str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn gone(code: &str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::GONE, code, message)
    }

    pub fn unavailable(code: &str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, message)
    }

    /// A 422 for a value that a client can check by itself.
    pub fn invalid_field(field: &str, message: impl Into<String>) -> Self {
        Self::rejected_field("validation_failed", field, message)
    }

    /// A 422 with a `code` of its own, for a rule that a client has to explain to its user.
    pub fn rejected_field(code: &str, field: &str, message: impl Into<String>) -> Self {
        Self::rejected_fields(code, BTreeMap::from([(field.into(), message.into())]))
    }

    /// A 422 for the `file` part of an upload.
    pub fn rejected_file(code: &str, message: impl Into<String>) -> Self {
        Self::rejected_field(code, "file", message)
    }

    pub fn rejected_fields(code: &str, field_errors: BTreeMap<String, String>) -> Self {
        let message = itertools::join(field_errors.values(), "; ");
        let body = ErrorBody { code: code.into(), message, field_errors: Some(field_errors) };
        Self::Rejected { status: StatusCode::UNPROCESSABLE_ENTITY, body }
    }

    /// Returns `self` if `error` is a unique violation, and `error` otherwise.
    pub fn if_unique_violation(self, error: DbErr) -> Self {
        match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => self,
            _ => error.into(),
        }
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<askama::Error> for ApiError {
    fn from(error: askama::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        match self {
            Self::Rejected { status, body } => (status, Json(body)).into_response(),
            Self::Database(error @ (DbErr::ConnectionAcquire(_) | DbErr::Conn(_))) => {
                tracing::error!(%error, "database connection failed");
                Self::unavailable("database_unavailable", "the database is unreachable")
                    .into_response()
            }
            error => {
                tracing::error!(%error, "request failed");
                let message = "internal error; the server log has the cause under this request id";
                Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", message)
                    .into_response()
            }
        }
    }
}
