//! The settings of the caller's team.

use sea_orm::sea_query::LockType;

use crate::features::media::delete_media_where;
use crate::http::fields::{require_date_order, validate_date, validate_time_zone};
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(update_team, delete_team))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Team {
    id: Uuid,
    name: String,
    level: TeamLevel,
    season_start: NaiveDate,
    season_end: NaiveDate,
    /// False until an admin has saved the settings.
    is_season_confirmed: bool,
    time_zone: String,
}

impl From<team::Model> for Team {
    fn from(team: team::Model) -> Self {
        Self {
            id: team.id,
            name: team.name,
            level: team.level,
            season_start: team.season_start,
            season_end: team.season_end,
            is_season_confirmed: team.is_season_confirmed,
            time_zone: team.time_zone,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct TeamSettings {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    name: String,
    level: TeamLevel,
    #[validate(custom(function = validate_date))]
    season_start: NaiveDate,
    #[validate(custom(function = validate_date))]
    season_end: NaiveDate,
    #[validate(custom(function = validate_time_zone))]
    time_zone: String,
}

/// Replace the team's settings
#[utoipa::path(put, path = "/team", request_body = TeamSettings,
    responses((status = 200, description = "The team", body = Team)))]
async fn update_team(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<TeamSettings>,
) -> ApiResult<Json<Team>> {
    caller.require_admin()?;
    require_date_order("seasonEnd", body.season_start, body.season_end)?;
    let team = team::ActiveModel {
        name: Set(body.name),
        level: Set(body.level),
        season_start: Set(body.season_start),
        season_end: Set(body.season_end),
        is_season_confirmed: Set(true),
        time_zone: Set(body.time_zone),
        ..caller.team.into_active_model()
    };
    let team = team.update(&state.database).await?;
    publish_event(&state.database, team.id, Event::RosterChanged).await?;
    Ok(Json(team.into()))
}

/// Delete the team with all of its members, sessions and media
#[utoipa::path(delete, path = "/team", responses((status = 204, description = "Deleted")))]
async fn delete_team(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<NoContent> {
    caller.require_admin()?;
    let team_id = caller.team.id;
    let transaction = begin_roster_change(&state, team_id).await?;
    delete_media_where(&transaction, media::Column::TeamId.eq(team_id), caller.now).await?;
    session::Entity::delete_many()
        .filter(session::Column::TeamId.eq(team_id))
        .exec(&transaction)
        .await?;
    caller.team.delete(&transaction).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Serializes changes to a team's memberships and invites.
pub async fn lock_team(transaction: &DatabaseTransaction, team_id: Uuid) -> ApiResult<()> {
    let team =
        team::Entity::find_by_id(team_id).lock(LockType::NoKeyUpdate).one(transaction).await?;
    team.map(drop).ok_or_else(|| ApiError::not_found("team"))
}

/// Starts a transaction that holds the team's lock and publishes `RosterChanged` on commit.
pub async fn begin_roster_change(
    state: &AppState,
    team_id: Uuid,
) -> ApiResult<DatabaseTransaction> {
    let transaction = state.database.begin().await?;
    lock_team(&transaction, team_id).await?;
    publish_event(&transaction, team_id, Event::RosterChanged).await?;
    Ok(transaction)
}
