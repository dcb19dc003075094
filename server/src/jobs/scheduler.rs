//! Scheduled tasks. Each is repeatable, and no API answer depends on one having run.

use tokio_cron_scheduler::{Job, JobScheduler};

use super::cleanup::{delete_expired_rows, delete_orphaned_files};
use crate::features::goals::notify_completed_goals;
use crate::features::progress::recompute_all_progress;
use crate::features::weekly_digest::enqueue_due_digests;
use crate::infrastructure::database::try_advisory_lock;
use crate::prelude::*;

#[derive(Clone, Copy, Debug)]
pub enum ScheduledTask {
    NotifyCompletedGoals,
    EnqueueWeeklyDigests,
    DeleteExpiredRows,
    DeleteOrphanedFiles,
    RecomputeProgress,
}

/// Cron expressions with seconds, in UTC.
const SCHEDULE: [(&str, ScheduledTask); 5] = [
    ("0 */5 * * * *", ScheduledTask::NotifyCompletedGoals),
    ("0 1,16,31,46 * * * *", ScheduledTask::EnqueueWeeklyDigests),
    ("0 7 * * * *", ScheduledTask::DeleteExpiredRows),
    ("0 22 8 * * *", ScheduledTask::DeleteOrphanedFiles),
    ("0 37 9 * * *", ScheduledTask::RecomputeProgress),
];

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for (cron_expression, task) in SCHEDULE {
        let state = state.clone();
        let job = Job::new_async(cron_expression, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                if let Err(error) = run_scheduled_task(&state, task).await {
                    tracing::error!(%error, ?task, "scheduled task failed");
                }
            })
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Does nothing while another instance is running the same task.
pub async fn run_scheduled_task(state: &AppState, task: ScheduledTask) -> ApiResult<()> {
    let lock_transaction = state.database.begin().await?;
    if try_advisory_lock(&lock_transaction, &format!("{task:?}")).await? {
        match task {
            ScheduledTask::NotifyCompletedGoals => notify_completed_goals(state).await?,
            ScheduledTask::EnqueueWeeklyDigests => enqueue_due_digests(state).await?,
            ScheduledTask::DeleteExpiredRows => delete_expired_rows(state).await?,
            ScheduledTask::DeleteOrphanedFiles => delete_orphaned_files(state).await?,
            ScheduledTask::RecomputeProgress => {
                recompute_all_progress(&state.database, state.clock.now()).await?;
            }
        }
    }
    Ok(lock_transaction.commit().await?)
}
