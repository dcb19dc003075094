//! Stats, bests, milestones and arm-care flags are functions of a player's sessions. Each write
//! recomputes them from nothing, and stores the difference.

mod bests;
mod flags;
mod history;
mod milestones;
mod stats;

use sea_orm::DatabaseConnection;
use sea_orm::sea_query::LockType;

use crate::domain::milestone::MilestoneKind;
use crate::prelude::*;

/// Returns the kinds of the milestones to celebrate. The caller holds the player's lock.
pub async fn recompute_player_progress(
    transaction: &DatabaseTransaction,
    player: &membership::Model,
    now: DateTime<Utc>,
) -> ApiResult<Vec<String>> {
    let history = history::load_history(transaction, player.id).await?;
    stats::store_stats(transaction, player.id, &history).await?;
    bests::store_bests(transaction, player.id, &history).await?;
    let new_milestones = milestones::store_milestones(transaction, player.id, &history).await?;
    let has_raised_flag = flags::store_flags(transaction, player, &history, now).await?;

    let is_celebrated =
        |kind: &MilestoneKind| !has_raised_flag || matches!(kind, MilestoneKind::Streak(_));
    Ok(new_milestones.into_iter().filter(is_celebrated).map(|kind| kind.to_string()).collect())
}

/// Recomputes each player in a transaction of their own, and returns how many there are.
pub async fn recompute_all_progress(
    database: &DatabaseConnection,
    now: DateTime<Utc>,
) -> ApiResult<usize> {
    let is_or_was_player = Condition::any()
        .add(membership::Column::Role.eq(Role::Player))
        .add(player_stats::Column::PlayerId.is_not_null());
    let player_ids: Vec<Uuid> = membership::Entity::find()
        .select_only()
        .column(membership::Column::Id)
        .left_join(player_stats::Entity)
        .filter(is_or_was_player)
        .into_tuple()
        .all(database)
        .await?;
    for &player_id in &player_ids {
        let transaction = database.begin().await?;
        let player = membership::Entity::find_by_id(player_id)
            .lock(LockType::NoKeyUpdate)
            .one(&transaction)
            .await?;
        if let Some(player) = player {
            recompute_player_progress(&transaction, &player, now).await?;
        }
        transaction.commit().await?;
    }
    Ok(player_ids.len())
}
