//! Every active player's totals over a date range, for the leaderboard, analytics and digests.

use std::collections::HashMap;

use sea_orm::DatabaseConnection;

use super::PlayerIdentity;
use crate::domain::calendar::DateRange;
use crate::domain::streak::is_inactive;
use crate::features::roster::queries::{MemberOrder, select_active_players};
use crate::features::sessions::queries::select_team_sessions;
use crate::prelude::*;

pub struct PlayerStanding {
    pub player: PlayerIdentity,
    pub reps: i64,
    pub session_count: i64,
    pub current_streak: i32,
    pub last_log_date: Option<NaiveDate>,
    pub is_inactive: bool,
}

/// Returns the standings by player name.
pub async fn load_standings(
    database: &DatabaseConnection,
    team_id: Uuid,
    dates: DateRange,
    now: DateTime<Utc>,
) -> ApiResult<Vec<PlayerStanding>> {
    let players = select_active_players(team_id)
        .order_by_member_name()
        .find_also_related(player_stats::Entity);
    let totals = select_team_sessions(team_id)
        .select_only()
        .column(session::Column::PlayerId)
        .exprs([session::Column::Reps.sum(), session::Column::Reps.count()])
        .filter(session::Column::LocalDate.between(dates.start, dates.end))
        .group_by(session::Column::PlayerId)
        .into_tuple::<(Uuid, i64, i64)>();
    let (players, totals) = tokio::try_join!(players.all(database), totals.all(database))?;
    let totals: HashMap<_, _> = totals
        .into_iter()
        .map(|(player_id, reps, session_count)| (player_id, (reps, session_count)))
        .collect();

    let standings = players.into_iter().map(|(player, stats)| {
        let (stats, today) = (stats.unwrap_or_default(), player.get_local_date(now));
        let (reps, session_count) = totals.get(&player.id).copied().unwrap_or_default();
        PlayerStanding {
            player: (&player).into(),
            reps,
            session_count,
            current_streak: stats.get_current_streak(today),
            last_log_date: stats.last_log_date,
            is_inactive: is_inactive(stats.last_log_date, today),
        }
    });
    Ok(standings.collect())
}
