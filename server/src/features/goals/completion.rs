use super::progress::{Goal, load_goals};
use crate::domain::calendar::{add_days, to_local_date};
use crate::domain::goal::GoalStatus;
use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::roster::queries::find_coach_ids;
use crate::prelude::*;

/// A backdated session can complete a goal until 30 days after its end.
const LOOKBACK_DAYS: i64 = 32;

/// Notifies each completed goal's players, their parents and the coaches, once.
pub async fn notify_completed_goals(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let is_candidate = Condition::all()
        .add(goal::Column::IsCompletionNotified.eq(false))
        .add(goal::Column::EndDate.gte(add_days(now.date_naive(), -LOOKBACK_DAYS)));
    let teams = team::Entity::find()
        .join_rev(JoinType::InnerJoin, goal::Relation::Team.def())
        .filter(is_candidate.clone())
        .distinct()
        .all(&state.database)
        .await?;
    for team in teams {
        let today = to_local_date(now, &team.time_zone);
        for goal in load_goals(&state.database, team.id, today, is_candidate.clone()).await? {
            if goal.status == GoalStatus::Completed {
                notify_completion(state, team.id, goal).await?;
            }
        }
    }
    Ok(())
}

async fn notify_completion(state: &AppState, team_id: Uuid, goal: Goal) -> ApiResult<()> {
    let players = goal.contributions.iter().map(|contribution| &contribution.player);
    let mut recipient_ids = players
        .filter(|player| !player.is_former_player)
        .map(|player| player.player_id)
        .collect_vec();
    let transaction = state.database.begin().await?;
    let links = parent_link::Entity::find()
        .filter(parent_link::Column::PlayerId.eq_any(recipient_ids.clone()))
        .all(&transaction)
        .await?;
    recipient_ids.extend(links.into_iter().map(|link| link.parent_id));
    recipient_ids.extend(find_coach_ids(&transaction, team_id).await?);

    goal::ActiveModel { id: Set(goal.id), is_completion_notified: Set(true), ..Default::default() }
        .update(&transaction)
        .await?;
    let subject =
        NotificationSubject::GoalCompleted { goal_id: goal.id, target_reps: goal.target_reps };
    send_notifications(&transaction, recipient_ids, subject, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}
