use crate::authorization::{AccountOwner, CurrentUser};
use crate::prelude::*;

const TOKEN_IDLE_LIFETIME: TimeDelta = TimeDelta::days(90);
/// Bounds how often a read request writes `last_used_at`.
const LAST_USED_PRECISION: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, ToSchema)]
pub struct IssuedToken {
    pub token: String,
}

pub fn is_token_unexpired(now: DateTime<Utc>) -> Expr {
    auth_token::Column::LastUsedAt.gt(now - TOKEN_IDLE_LIFETIME)
}

/// `grant` sets the user, the sign-in method and any pairing.
pub async fn issue_token(
    database: &impl ConnectionTrait,
    state: &AppState,
    grant: auth_token::ActiveModel,
) -> ApiResult<IssuedToken> {
    let (id, now) = (Uuid::new_v4(), state.clock.now());
    auth_token::ActiveModel { id: Set(id), created_at: Set(now), last_used_at: Set(now), ..grant }
        .insert(database)
        .await?;
    Ok(IssuedToken { token: state.signer.sign_token(id)? })
}

pub async fn record_token_use(
    state: &AppState,
    auth_token_id: Uuid,
    last_used_at: DateTime<Utc>,
) -> ApiResult<()> {
    let now = state.clock.now();
    if now - last_used_at >= LAST_USED_PRECISION {
        auth_token::Entity::update_many()
            .col_expr(auth_token::Column::LastUsedAt, now.into())
            .filter(auth_token::Column::Id.eq(auth_token_id))
            .exec(&state.database)
            .await?;
    }
    Ok(())
}

/// Deletes the user's tokens that match `condition`, and closes their WebSockets.
pub async fn revoke_tokens(
    database: &impl ConnectionTrait,
    user_id: Uuid,
    condition: impl Into<Condition>,
) -> ApiResult<()> {
    auth_token::Entity::delete_many()
        .filter(auth_token::Column::UserId.eq(user_id))
        .filter(condition.into())
        .exec(database)
        .await?;
    publish_event(database, user_id, Event::TokensChanged).await
}

/// Sign out on this device
#[utoipa::path(delete, path = "/auth/token", responses((status = 204, description = "Revoked")))]
pub async fn revoke_current_token(
    State(state): State<AppState>,
    caller: CurrentUser,
) -> ApiResult<NoContent> {
    revoke_tokens(&state.database, caller.user.id, auth_token::Column::Id.eq(caller.auth_token.id))
        .await?;
    Ok(NoContent)
}

/// Sign out on every device, paired devices included
#[utoipa::path(delete, path = "/auth/tokens", responses((status = 204, description = "Revoked")))]
pub async fn revoke_all_tokens(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
) -> ApiResult<NoContent> {
    revoke_tokens(&state.database, caller.user.id, Condition::all()).await?;
    Ok(NoContent)
}
