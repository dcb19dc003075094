//! The coaches' view of the whole team.

pub mod charts;

use crate::domain::calendar::{DateRange, add_days};
use crate::domain::goal::GoalStatus;
use crate::features::arm_care::flags::{ArmCareFlag, load_team_flags};
use crate::features::goals::{Goal, load_goals};
use crate::features::leaderboard::nudges::find_nudged_player_ids;
use crate::features::players::PlayerIdentity;
use crate::features::players::standings::load_standings;
use crate::prelude::*;
use charts::{ActivityCharts, load_activity_charts};

const GOAL_WARNING_DAYS: i64 = 3;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(get_team_analytics))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TeamAnalytics {
    player_count: usize,
    /// The players with a session this week.
    trained_player_count: usize,
    /// The personal bests set this week.
    new_best_count: u64,
    unacknowledged_flags: Vec<ArmCareFlag>,
    inactive_players: Vec<InactivePlayer>,
    /// Active goals that end within three days.
    ending_goals: Vec<Goal>,
    #[serde(flatten)]
    charts: ActivityCharts,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InactivePlayer {
    #[serde(flatten)]
    player: PlayerIdentity,
    last_log_date: Option<NaiveDate>,
    is_nudged_today: bool,
}

/// Get the team's charts, and what needs a coach's attention
#[utoipa::path(get, path = "/team/analytics",
    responses((status = 200, description = "The analytics", body = TeamAnalytics)))]
async fn get_team_analytics(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<TeamAnalytics>> {
    caller.require_coach()?;
    let (database, team_id, today) = (&state.database, caller.team.id, caller.team_today());
    let week = DateRange::week_of(today);
    let is_ending = goal::Column::EndDate.between(today, add_days(today, GOAL_WARNING_DAYS));
    let (standings, unacknowledged_flags, mut ending_goals, charts) = tokio::try_join!(
        load_standings(database, team_id, week, caller.now),
        load_team_flags(database, team_id, arm_care_flag::Column::Acknowledged.eq(false)),
        load_goals(database, team_id, today, is_ending),
        load_activity_charts(database, session::Column::TeamId.eq(team_id), today),
    )?;
    ending_goals.retain(|goal| goal.status == GoalStatus::Active);
    let new_best_count = select_new_bests(team_id, week).count(database).await?;
    let nudged_ids = find_nudged_player_ids(database, &standings, today).await?;

    let inactive_players =
        standings.iter().filter(|standing| standing.is_inactive).map(|standing| InactivePlayer {
            player: standing.player.clone(),
            last_log_date: standing.last_log_date,
            is_nudged_today: nudged_ids.contains(&standing.player.player_id),
        });
    Ok(Json(TeamAnalytics {
        player_count: standings.len(),
        trained_player_count: standings
            .iter()
            .filter(|standing| standing.session_count > 0)
            .count(),
        new_best_count,
        unacknowledged_flags,
        inactive_players: inactive_players.collect(),
        ending_goals,
        charts,
    }))
}

/// The personal bests that the team set in `dates`, without baselines.
pub fn select_new_bests(team_id: Uuid, dates: DateRange) -> Select<personal_best::Entity> {
    personal_best::Entity::find()
        .inner_join(session::Entity)
        .filter(session::Column::TeamId.eq(team_id))
        .filter(session::Column::LocalDate.between(dates.start, dates.end))
        .filter(personal_best::Column::PreviousValue.is_not_null())
}
