use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};

use crate::features::auth::tokens::{is_token_unexpired, record_token_use};
use crate::prelude::*;

/// The holder of any valid token, a paired device included.
pub struct CurrentUser {
    pub user: user::Model,
    pub auth_token: auth_token::Model,
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let (auth_token, user) = auth_token::Entity::find_by_id(read_auth_token_id(parts, state)?)
            .filter(is_token_unexpired(state.clock.now()))
            .find_both_related(user::Entity)
            .one(&state.database)
            .await?
            .ok_or_else(ApiError::unauthorized)?;
        record_token_use(state, auth_token.id, auth_token.last_used_at).await?;
        Ok(Self { user, auth_token })
    }
}

/// A user who signed in with their own email. A paired device is denied.
pub struct AccountOwner(pub CurrentUser);

impl FromRequestParts<AppState> for AccountOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let caller = CurrentUser::from_request_parts(parts, state).await?;
        if caller.auth_token.paired_membership_id.is_some() {
            return Err(ApiError::access_denied("a paired device cannot act on the account"));
        }
        Ok(Self(caller))
    }
}

pub(super) fn read_auth_token_id(parts: &Parts, state: &AppState) -> ApiResult<Uuid> {
    let header = parts.headers.typed_get::<Authorization<Bearer>>();
    header
        .and_then(|header| state.signer.verify_token(header.token()))
        .ok_or_else(ApiError::unauthorized)
}
