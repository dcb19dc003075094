pub mod nudges;

use crate::domain::calendar::DateRange;
use crate::domain::ranking::compute_rank;
use crate::features::players::PlayerIdentity;
use crate::features::players::standings::{PlayerStanding, load_standings};
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(get_leaderboard)).routes(routes!(nudges::nudge_player))
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Period {
    #[default]
    Week,
    Month,
    Season,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LeaderboardMetric {
    #[default]
    Reps,
    Sessions,
    Streak,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct LeaderboardQuery {
    #[serde(default)]
    period: Period,
    /// `streak` is the current streak in every period.
    #[serde(default)]
    metric: LeaderboardMetric,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Leaderboard {
    today: NaiveDate,
    start_date: NaiveDate,
    end_date: NaiveDate,
    items: Vec<LeaderboardEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LeaderboardEntry {
    #[serde(flatten)]
    player: PlayerIdentity,
    rank: usize,
    value: i64,
    /// Only for coaches.
    #[serde(skip_serializing_if = "Option::is_none")]
    last_log_date: Option<NaiveDate>,
    /// Only for coaches.
    #[serde(skip_serializing_if = "Option::is_none")]
    is_inactive: Option<bool>,
    /// Only for coaches.
    #[serde(skip_serializing_if = "Option::is_none")]
    is_nudged_today: Option<bool>,
}

/// Rank every active player
#[utoipa::path(get, path = "/leaderboard", params(LeaderboardQuery),
    responses((status = 200, description = "By rank, then by name", body = Leaderboard)))]
async fn get_leaderboard(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidQuery(query): ValidQuery<LeaderboardQuery>,
) -> ApiResult<Json<Leaderboard>> {
    let today = caller.team_today();
    let dates = match query.period {
        Period::Week => DateRange::week_of(today),
        Period::Month => DateRange::month_of(today),
        Period::Season => {
            DateRange { start: caller.team.season_start, end: caller.team.season_end }
        }
    };
    let is_coach = caller.is_coach();
    let standings = load_standings(&state.database, caller.team.id, dates, caller.now).await?;
    let nudged_ids = if is_coach {
        nudges::find_nudged_player_ids(&state.database, &standings, today).await?
    } else {
        Vec::new()
    };

    let values = standings.iter().map(|standing| get_value(standing, query.metric)).collect_vec();
    let entries = standings.into_iter().zip(&values).map(|(standing, &value)| LeaderboardEntry {
        rank: compute_rank(value, &values),
        value,
        last_log_date: standing.last_log_date.filter(|_| is_coach),
        is_inactive: is_coach.then_some(standing.is_inactive),
        is_nudged_today: is_coach.then(|| nudged_ids.contains(&standing.player.player_id)),
        player: standing.player,
    });
    let items = entries.sorted_by_key(|entry| entry.rank).collect();
    Ok(Json(Leaderboard { today, start_date: dates.start, end_date: dates.end, items }))
}

fn get_value(standing: &PlayerStanding, metric: LeaderboardMetric) -> i64 {
    match metric {
        LeaderboardMetric::Reps => standing.reps,
        LeaderboardMetric::Sessions => standing.session_count,
        LeaderboardMetric::Streak => standing.current_streak.into(),
    }
}
