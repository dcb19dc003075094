use std::collections::HashMap;

use super::history::HistoryEntry;
use crate::domain::milestone::{MilestoneKind, SessionVolume, compute_milestones};
use crate::prelude::*;

/// Returns the milestones that the player has never held before.
pub async fn store_milestones(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
    history: &[HistoryEntry],
) -> ApiResult<Vec<MilestoneKind>> {
    let stored = milestone::Entity::find()
        .filter(milestone::Column::PlayerId.eq(player_id))
        .all(transaction)
        .await?;
    let mut stored: HashMap<_, _> = stored.into_iter().map(|row| (row.kind.clone(), row)).collect();
    let earned = compute_milestones(history.iter().map(|entry| SessionVolume {
        session_id: entry.session_id,
        local_date: entry.local_date,
        reps: entry.reps,
    }));

    let mut new_kinds = Vec::new();
    for (kind, session_id) in earned {
        if let Some(row) = stored.remove(&kind.to_string()) {
            set_earning_session(transaction, row, Some(session_id)).await?;
        } else {
            let row = milestone::Model {
                player_id,
                kind: kind.to_string(),
                session_id: Some(session_id),
            };
            row.into_active_model().insert(transaction).await?;
            new_kinds.push(kind);
        }
    }
    for unsupported_row in stored.into_values() {
        set_earning_session(transaction, unsupported_row, None).await?;
    }
    Ok(new_kinds)
}

async fn set_earning_session(
    transaction: &DatabaseTransaction,
    row: milestone::Model,
    session_id: Option<Uuid>,
) -> ApiResult<()> {
    if row.session_id != session_id {
        milestone::ActiveModel { session_id: Set(session_id), ..row.into_active_model() }
            .update(transaction)
            .await?;
    }
    Ok(())
}
