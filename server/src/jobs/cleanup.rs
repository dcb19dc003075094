use anyhow::Context;
use futures_util::TryStreamExt;

use crate::features::auth::tokens::is_token_unexpired;
use crate::prelude::*;

/// A file is stored before its row, so a recent file without a row may be an upload in progress.
const MIN_ORPHAN_AGE: TimeDelta = TimeDelta::days(1);
const KEY_BATCH_SIZE: usize = 500;

pub async fn delete_expired_rows(state: &AppState) -> ApiResult<()> {
    let (database, now) = (&state.database, state.clock.now());
    sign_in_code::Entity::delete_many()
        .filter(sign_in_code::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    pairing_code::Entity::delete_many()
        .filter(pairing_code::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    rate_limit_window::Entity::delete_many()
        .filter(rate_limit_window::Column::ExpiresAt.lte(now))
        .exec(database)
        .await?;
    auth_token::Entity::delete_many()
        .filter(Condition::all().add(is_token_unexpired(now)).not())
        .exec(database)
        .await?;
    Ok(())
}

pub async fn delete_orphaned_files(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - MIN_ORPHAN_AGE;
    let mut batches = state.media_store.list_keys_written_before(cutoff).try_chunks(KEY_BATCH_SIZE);
    while let Some(stored_keys) = batches.try_next().await.context("cannot list the media store")? {
        let referenced_keys: Vec<Uuid> = media::Entity::find()
            .select_only()
            .column(media::Column::StorageKey)
            .filter(media::Column::StorageKey.eq_any(stored_keys.clone()))
            .into_tuple()
            .all(&state.database)
            .await?;
        for storage_key in stored_keys {
            if !referenced_keys.contains(&storage_key) {
                state.media_store.delete_files(storage_key).await?;
            }
        }
    }
    Ok(())
}
