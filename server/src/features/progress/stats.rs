use sea_orm::Iterable;

use super::history::HistoryEntry;
use crate::domain::streak::{Streaks, compute_current_streak};
use crate::entities::player_stats::Column;
use crate::prelude::*;

impl player_stats::Model {
    /// `today` is the date in the player's time zone.
    pub fn get_current_streak(&self, today: NaiveDate) -> i32 {
        compute_current_streak(self.last_streak, self.last_log_date, today)
    }
}

pub async fn store_stats(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
    history: &[HistoryEntry],
) -> ApiResult<()> {
    let dates = history.iter().map(|entry| entry.local_date).collect_vec();
    let streaks: Streaks = dates.iter().copied().collect();
    let stats = player_stats::ActiveModel {
        player_id: Set(player_id),
        total_reps: Set(history.iter().map(|entry| i64::from(entry.reps)).sum()),
        session_count: Set(history.len() as i64),
        best_streak: Set(streaks.best_streak()),
        last_streak: Set(streaks.last_streak()),
        first_log_date: Set(dates.iter().min().copied()),
        last_log_date: Set(dates.iter().max().copied()),
    };
    let replace_row =
        OnConflict::column(Column::PlayerId).update_columns(Column::iter()).to_owned();
    player_stats::Entity::insert(stats)
        .on_conflict(replace_row)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
