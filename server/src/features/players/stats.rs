use super::PlayerIdentity;
use super::achievements::{
    Milestone, PersonalBest, UpcomingMilestone, list_upcoming_milestones, load_milestones,
    load_personal_bests,
};
use crate::features::analytics::charts::{ActivityCharts, load_activity_charts};
use crate::features::roster::queries::find_player_with_stats;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlayerStats {
    #[serde(flatten)]
    player: PlayerIdentity,
    position: Option<String>,
    throws: Option<ThrowingHand>,
    current_streak: i32,
    best_streak: i32,
    total_reps: i64,
    session_count: i64,
    last_log_date: Option<NaiveDate>,
    /// The best of each drill and metric, the latest first.
    personal_bests: Vec<PersonalBest>,
    milestones: Vec<Milestone>,
    upcoming_milestones: Vec<UpcomingMilestone>,
    #[serde(flatten)]
    charts: ActivityCharts,
}

/// Get a player's streaks, totals, bests, milestones and charts
#[utoipa::path(get, path = "/players/{id}/stats", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The stats", body = PlayerStats)))]
pub async fn get_player_stats(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<PlayerStats>> {
    let database = &state.database;
    let (player, stats) = find_player_with_stats(database, caller.team.id, player_id).await?;
    caller.require_player_access(player_id)?;

    let today = player.get_local_date(caller.now);
    let (personal_bests, milestones, charts) = tokio::try_join!(
        load_personal_bests(database, player_id),
        load_milestones(database, player_id),
        load_activity_charts(database, session::Column::PlayerId.eq(player_id), today),
    )?;
    Ok(Json(PlayerStats {
        player: (&player).into(),
        position: player.position,
        throws: player.throws,
        current_streak: stats.get_current_streak(today),
        best_streak: stats.best_streak,
        total_reps: stats.total_reps,
        session_count: stats.session_count,
        last_log_date: stats.last_log_date,
        personal_bests,
        milestones,
        upcoming_milestones: list_upcoming_milestones(&stats, today),
        charts,
    }))
}
