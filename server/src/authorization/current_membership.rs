use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sea_orm::ExprTrait;

use super::current_user::read_auth_token_id;
use crate::domain::calendar::to_local_date;
use crate::features::auth::tokens::{is_token_unexpired, record_token_use};
use crate::features::roster::links::find_linked_player_ids;
use crate::prelude::*;

/// The active membership that a request acts as. It is read from the database on every request.
#[derive(DerivePartialModel)]
#[sea_orm(entity = "membership::Entity")]
pub struct CurrentMembership {
    pub id: Uuid,
    pub role: Role,
    #[sea_orm(nested)]
    pub team: team::Model,
    #[sea_orm(from_expr = "auth_token::Column::UserId")]
    pub user_id: Uuid,
    #[sea_orm(from_expr = "auth_token::Column::LastUsedAt")]
    token_last_used_at: DateTime<Utc>,
    /// A parent's active players. Empty for other roles.
    #[sea_orm(skip)]
    pub linked_player_ids: Vec<Uuid>,
    /// The time of the request.
    #[sea_orm(skip)]
    pub now: DateTime<Utc>,
}

impl CurrentMembership {
    /// The current date in the team's time zone.
    pub fn team_today(&self) -> NaiveDate {
        to_local_date(self.now, &self.team.time_zone)
    }
}

impl FromRequestParts<AppState> for CurrentMembership {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let auth_token_id = read_auth_token_id(parts, state)?;
        let membership_id = parts
            .headers
            .get("x-membership-id")
            .map(|header| Uuid::try_parse_ascii(header.as_bytes()))
            .transpose()
            .map_err(|_| create_header_error("X-Membership-Id must be a UUID"))?;
        authenticate_membership(state, auth_token_id, membership_id).await
    }
}

pub async fn authenticate_membership(
    state: &AppState,
    auth_token_id: Uuid,
    membership_id: Option<Uuid>,
) -> ApiResult<CurrentMembership> {
    let now = state.clock.now();
    let mut candidates = select_usable_memberships(auth_token_id, now)
        .apply_if(membership_id, |query, id| query.filter(membership::Column::Id.eq(id)))
        .into_partial_model::<CurrentMembership>()
        .all(&state.database)
        .await?;
    let Some(mut caller) = candidates.pop() else {
        return Err(explain_missing_membership(state, auth_token_id).await?);
    };
    if !candidates.is_empty() {
        return Err(create_header_error(
            "X-Membership-Id is required for a user with several memberships",
        ));
    }

    record_token_use(state, auth_token_id, caller.token_last_used_at).await?;
    caller.now = now;
    if caller.role == Role::Parent {
        caller.linked_player_ids = find_linked_player_ids(&state.database, caller.id).await?;
    }
    Ok(caller)
}

fn select_usable_memberships(
    auth_token_id: Uuid,
    now: DateTime<Utc>,
) -> Select<membership::Entity> {
    let tokens_of_user = membership::Entity::belongs_to(auth_token::Entity)
        .from(membership::Column::UserId)
        .to(auth_token::Column::UserId);
    let paired_id = auth_token::Column::PairedMembershipId;
    membership::Entity::find()
        .inner_join(team::Entity)
        .join(JoinType::InnerJoin, tokens_of_user.into())
        .filter(auth_token::Column::Id.eq(auth_token_id))
        .filter(is_token_unexpired(now))
        .filter(
            paired_id.is_null().or(paired_id.into_expr().eq(membership::Column::Id.into_expr())),
        )
        .filter(membership::Column::Status.eq(MembershipStatus::Active))
}

async fn explain_missing_membership(state: &AppState, auth_token_id: Uuid) -> ApiResult<ApiError> {
    let is_token_valid = auth_token::Entity::find_by_id(auth_token_id)
        .filter(is_token_unexpired(state.clock.now()))
        .exists(&state.database)
        .await?;
    if !is_token_valid {
        return Ok(ApiError::unauthorized());
    }
    Ok(ApiError::new(
        StatusCode::FORBIDDEN,
        "membership_inactive",
        "the token has no such active membership",
    ))
}

fn create_header_error(message: &str) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, "membership_required", message)
}
