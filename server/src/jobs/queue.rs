//! A job queue in PostgreSQL. A job is queued in the transaction that needs it, and stays locked
//! while it runs, so one instance runs it and a crash releases it.

use std::time::Duration;

use anyhow::Context;
use sea_orm::sea_query::{LockBehavior, LockType};

use crate::features::{access_requests, invites, weekly_digest};
use crate::infrastructure::mailer::MailError;
use crate::prelude::*;

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const MAX_RETRY_DELAY_SECONDS: i64 = 300;
/// About seven days at the longest delay.
const MAX_ATTEMPT_COUNT: i32 = 2000;

/// Payloads hold ids only, so that erasing a person leaves nothing of them here.
#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    SendInvite { invite_id: Uuid },
    SendAccessRequestDeclined { access_request_id: Uuid },
    SendWeeklyDigest { digest_id: Uuid },
    DeleteMediaFiles { storage_keys: Vec<Uuid> },
}

pub async fn enqueue_job(
    transaction: &DatabaseTransaction,
    job: Job,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let row = queued_job::ActiveModel {
        id: Set(Uuid::new_v4()),
        payload: Set(serde_json::to_value(job).context("cannot serialize the job")?),
        attempt_count: Set(0),
        run_at: Set(now),
    };
    row.insert(transaction).await?;
    Ok(())
}

pub async fn run_worker(state: AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_due_jobs(&state).await {
            tracing::error!(%error, "cannot read the job queue");
        }
        state.shutdown.run_until_cancelled(tokio::time::sleep(POLL_INTERVAL)).await;
    }
}

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    while !state.shutdown.is_cancelled() {
        let transaction = state.database.begin().await?;
        let due_job = queued_job::Entity::find()
            .filter(queued_job::Column::RunAt.lte(state.clock.now()))
            .order_by_asc(queued_job::Column::RunAt)
            .lock_with_behavior(LockType::Update, LockBehavior::SkipLocked)
            .one(&transaction)
            .await?;
        let Some(row) = due_job else {
            return Ok(transaction.commit().await?);
        };
        let result = run_job(state, &row).await;
        record_result(&transaction, row, result, state.clock.now()).await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn run_job(state: &AppState, row: &queued_job::Model) -> anyhow::Result<()> {
    match Job::deserialize(&row.payload)? {
        Job::SendInvite { invite_id } => invites::mail::send_invite_mail(state, invite_id).await,
        Job::SendAccessRequestDeclined { access_request_id } => {
            access_requests::review::send_declined_mail(state, access_request_id).await
        }
        Job::SendWeeklyDigest { digest_id } => {
            weekly_digest::send_digest_mail(state, digest_id).await
        }
        Job::DeleteMediaFiles { storage_keys } => {
            for storage_key in storage_keys {
                state.media_store.delete_files(storage_key).await?;
            }
            Ok(())
        }
    }
}

async fn record_result(
    transaction: &DatabaseTransaction,
    row: queued_job::Model,
    result: anyhow::Result<()>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let attempt_count = row.attempt_count + 1;
    if let Err(error) = result {
        let is_permanent = matches!(error.downcast_ref(), Some(MailError::Permanent(_)));
        let will_retry = !is_permanent && attempt_count < MAX_ATTEMPT_COUNT;
        tracing::warn!(%error, job = %row.payload, attempt_count, will_retry, "job failed");
        if will_retry {
            let delay_seconds =
                2_i64.saturating_pow(attempt_count.unsigned_abs()).min(MAX_RETRY_DELAY_SECONDS);
            let mut retry = row.into_active_model();
            retry.attempt_count = Set(attempt_count);
            retry.run_at = Set(now + TimeDelta::seconds(delay_seconds));
            retry.update(transaction).await?;
            return Ok(());
        }
    }
    row.delete(transaction).await?;
    Ok(())
}
