//! The ids of deleted sessions and media items.

use crate::prelude::*;

pub async fn record_tombstone(
    transaction: &DatabaseTransaction,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let tombstone = tombstone::ActiveModel { id: Set(id), team_id: Set(team_id) };
    tombstone::Entity::insert(tombstone).on_conflict_do_nothing().exec(transaction).await?;
    Ok(())
}

pub async fn is_deleted(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<bool> {
    Ok(tombstone::Entity::find_by_id((id, team_id)).exists(database).await?)
}
