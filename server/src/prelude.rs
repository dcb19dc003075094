//! The imports that nearly every feature module needs.

pub use axum::Json;
pub use axum::extract::State;
pub use axum::http::StatusCode;
pub use axum::response::NoContent;
pub use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
pub use itertools::Itertools;
pub use sea_orm::sea_query::{Expr, OnConflict};
pub use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction,
    DerivePartialModel, EntityTrait, IntoActiveModel, JoinType, ModelTrait, PaginatorTrait,
    QueryFilter, QueryOrder, QuerySelect, QueryTrait, RelationTrait, Select, SelectExt, Set,
    TransactionTrait,
};
pub use serde::{Deserialize, Serialize};
pub use utoipa::{IntoParams, ToSchema};
pub use utoipa_axum::router::OpenApiRouter;
pub use utoipa_axum::routes;
pub use uuid::Uuid;
pub use validator::Validate;

pub use crate::authorization::CurrentMembership;
pub use crate::entities::enums::*;
pub use crate::entities::*;
pub use crate::error::{ApiError, ApiResult};
pub use crate::http::extract::{Path, ValidJson, ValidQuery};
pub use crate::http::paging::List;
pub use crate::infrastructure::event_bus::{Event, publish_event};
pub use crate::state::AppState;
