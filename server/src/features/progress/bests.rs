use std::collections::HashMap;

use sea_orm::Iterable;

use super::history::HistoryEntry;
use crate::domain::personal_best::{BestRecord, compute_best_records};
use crate::entities::personal_best::Column;
use crate::prelude::*;

pub async fn store_bests(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
    history: &[HistoryEntry],
) -> ApiResult<()> {
    let stored = personal_best::Entity::find()
        .filter(Column::PlayerId.eq(player_id))
        .all(transaction)
        .await?;
    let mut stored: HashMap<_, _> =
        stored.into_iter().map(|row| ((row.session_id, row.metric), row)).collect();

    let mut changed_rows = Vec::new();
    for record in compute_best_records(history.iter().flat_map(HistoryEntry::iter_measurements)) {
        let row = build_row(player_id, record);
        if stored.remove(&(row.session_id, row.metric)).as_ref() != Some(&row) {
            changed_rows.push(row.into_active_model());
        }
    }
    let replace_row = OnConflict::columns([Column::SessionId, Column::Metric])
        .update_columns(Column::iter())
        .to_owned();
    personal_best::Entity::insert_many(changed_rows)
        .on_conflict(replace_row)
        .exec(transaction)
        .await?;
    for obsolete_row in stored.into_values() {
        obsolete_row.delete(transaction).await?;
    }
    Ok(())
}

fn build_row(player_id: Uuid, record: BestRecord) -> personal_best::Model {
    let BestRecord { measurement, previous_value, is_current } = record;
    personal_best::Model {
        session_id: measurement.session_id,
        metric: measurement.metric,
        player_id,
        drill_id: measurement.drill_id,
        value: measurement.value,
        previous_value,
        is_current,
    }
}
