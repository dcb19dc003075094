use std::collections::{BTreeMap, HashMap};

use super::history::HistoryEntry;
use crate::domain::arm_care::{ThrowHistory, WINDOW_DAYS};
use crate::domain::calendar::add_days;
use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::roster::links::find_parent_ids;
use crate::features::roster::queries::find_coach_ids;
use crate::prelude::*;

/// Returns whether a flag is new or has a higher total than before.
pub async fn store_flags(
    transaction: &DatabaseTransaction,
    player: &membership::Model,
    history: &[HistoryEntry],
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let stored = arm_care_flag::Entity::find()
        .filter(arm_care_flag::Column::PlayerId.eq(player.id))
        .all(transaction)
        .await?;
    let mut stored: HashMap<_, _> =
        stored.into_iter().map(|flag| (flag.week_start, flag)).collect();
    let computed =
        if player.is_erased { Vec::new() } else { compute_flag_rows(player.id, history) };

    let mut has_raised_flag = false;
    for mut flag in computed {
        let Some(previous) = stored.remove(&flag.week_start) else {
            has_raised_flag = true;
            flag.id = Uuid::new_v4();
            let flag = flag.into_active_model().insert(transaction).await?;
            notify_new_flag(transaction, player, &flag, now).await?;
            continue;
        };
        let is_raised = flag.throw_reps > previous.throw_reps;
        has_raised_flag |= is_raised;
        flag.id = previous.id;
        flag.acknowledged = previous.acknowledged && !is_raised;
        if flag != previous {
            flag.into_active_model().reset_all().update(transaction).await?;
        }
    }
    for obsolete_flag in stored.into_values() {
        obsolete_flag.delete(transaction).await?;
    }
    Ok(has_raised_flag)
}

/// The rows have no id yet, and are unacknowledged.
fn compute_flag_rows(player_id: Uuid, history: &[HistoryEntry]) -> Vec<arm_care_flag::Model> {
    let mut daily_reps = BTreeMap::new();
    for entry in history.iter().filter(|entry| entry.is_throwing) {
        *daily_reps.entry(entry.local_date).or_default() += i64::from(entry.reps);
    }
    let throws = ThrowHistory {
        daily_reps,
        first_log_date: history.iter().map(|entry| entry.local_date).min(),
    };

    let rows = throws.compute_flags().into_iter().map(|flag| arm_care_flag::Model {
        id: Uuid::nil(),
        player_id,
        week_start: flag.week_start,
        reason: flag.reason,
        throw_reps: flag.workload.throw_reps,
        window_end: flag.workload.window_end,
        daily_throw_reps: throws.list_window_reps(flag.workload.window_end),
        baseline_reps: flag.workload.baseline_reps(),
        acknowledged: false,
    });
    rows.collect()
}

/// A flag whose window ended more than a week ago calls for no action, and notifies nobody.
async fn notify_new_flag(
    transaction: &DatabaseTransaction,
    player: &membership::Model,
    flag: &arm_care_flag::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !player.is_active_player()
        || flag.window_end < add_days(player.get_local_date(now), -WINDOW_DAYS)
    {
        return Ok(());
    }
    let mut recipient_ids = find_coach_ids(transaction, player.team_id).await?;
    recipient_ids.extend(find_parent_ids(transaction, player.id).await?);
    let subject = NotificationSubject::ArmCareFlag { player_id: player.id, flag_id: flag.id };
    send_notifications(transaction, recipient_ids, subject, now).await
}
