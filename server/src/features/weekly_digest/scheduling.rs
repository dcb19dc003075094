use super::select_subscribers;
use crate::domain::calendar::{DateRange, add_days, to_local_date, to_local_time};
use crate::entities::weekly_digest::Column;
use crate::jobs::queue::{Job, enqueue_job};
use crate::prelude::*;

/// The time after Monday's midnight, in the team's zone, from which last week's digest is due.
const SEND_TIME: TimeDelta = TimeDelta::hours(7);

/// Queues last week's digest for each subscriber who has not had it, on any day of this week.
pub async fn enqueue_due_digests(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    for team in team::Entity::find().all(&state.database).await? {
        let send_date = (to_local_time(now, &team.time_zone) - SEND_TIME).date();
        let week = DateRange::week_of(add_days(send_date, -7));
        let queued_ids = weekly_digest::Entity::find()
            .select_only()
            .column(Column::MembershipId)
            .filter(Column::WeekStart.eq(week.start));
        let subscribers = select_subscribers()
            .filter(membership::Column::TeamId.eq(team.id))
            .filter(membership::Column::Id.not_in_subquery(queued_ids.into_query()))
            .all(&state.database)
            .await?;
        for subscriber in subscribers {
            if to_local_date(subscriber.created_at, &team.time_zone) <= week.end {
                enqueue_digest(state, subscriber.id, week.start).await?;
            }
        }
    }
    Ok(())
}

/// The unique key of membership and week lets only one instance queue the mail.
async fn enqueue_digest(
    state: &AppState,
    membership_id: Uuid,
    week_start: NaiveDate,
) -> ApiResult<()> {
    let digest_id = Uuid::new_v4();
    let digest = weekly_digest::Model { id: digest_id, membership_id, week_start };
    let skip_duplicate =
        OnConflict::columns([Column::MembershipId, Column::WeekStart]).do_nothing().to_owned();
    let transaction = state.database.begin().await?;
    let row_count = weekly_digest::Entity::insert(digest.into_active_model())
        .on_conflict(skip_duplicate)
        .exec_without_returning(&transaction)
        .await?;
    if row_count > 0 {
        enqueue_job(&transaction, Job::SendWeeklyDigest { digest_id }, state.clock.now()).await?;
    }
    Ok(transaction.commit().await?)
}
