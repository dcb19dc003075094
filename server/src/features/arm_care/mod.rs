//! Throwing load, arm-care flags and the pitching rest guide.

pub mod flags;
mod status;

use crate::features::roster::queries::{
    MemberOrder, find_player_with_stats, select_active_players,
};
use crate::prelude::*;
use flags::{ArmCareFlag, load_team_flags};
use status::{ArmStatus, RecentThrows};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(get_player_arm_care))
        .routes(routes!(list_team_arms))
        .routes(routes!(flags::acknowledge_flag))
}

#[derive(Serialize, ToSchema)]
struct ArmCare {
    #[serde(flatten)]
    status: ArmStatus,
    /// The latest first.
    flags: Vec<ArmCareFlag>,
}

/// Get a player's throwing load, flags and pitching rest
#[utoipa::path(get, path = "/players/{id}/arm-care", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The player's arm care", body = ArmCare)))]
async fn get_player_arm_care(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<ArmCare>> {
    let database = &state.database;
    let (player, stats) = find_player_with_stats(database, caller.team.id, player_id).await?;
    caller.require_private_access(player_id)?;
    let throws =
        RecentThrows::load_where(database, session::Column::PlayerId.eq(player_id), caller.now)
            .await?;
    let flags =
        load_team_flags(database, caller.team.id, arm_care_flag::Column::PlayerId.eq(player_id))
            .await?;
    Ok(Json(ArmCare { status: throws.compute_status(&player, &stats, caller.now), flags }))
}

/// List every active player's throwing load and pitching rest
#[utoipa::path(get, path = "/team/arms",
    responses((status = 200, description = "The players, by name", body = List<ArmStatus>)))]
async fn list_team_arms(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<ArmStatus>>> {
    caller.require_coach()?;
    let players = select_active_players(caller.team.id)
        .order_by_member_name()
        .find_also_related(player_stats::Entity)
        .all(&state.database)
        .await?;
    let throws = RecentThrows::load_where(
        &state.database,
        session::Column::TeamId.eq(caller.team.id),
        caller.now,
    )
    .await?;
    let statuses = players.into_iter().map(|(player, stats)| {
        throws.compute_status(&player, &stats.unwrap_or_default(), caller.now)
    });
    Ok(Json(statuses.collect()))
}
