//! Keeps media rows and stored files in step.

use super::processor::{MediaContent, ProcessedMedia};
use crate::features::sessions::tombstones::is_deleted;
use crate::infrastructure::media_store::Variant;
use crate::jobs::queue::{Job, enqueue_job};
use crate::prelude::*;

/// Returns the stored item if an upload with this id succeeded before, for the same session or
/// drill as `owner_id`.
pub async fn find_repeated_upload(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
    owner_id: Uuid,
) -> ApiResult<Option<media::Model>> {
    match media::Entity::find_by_id(id).one(database).await? {
        Some(item)
            if item.session_id.or(item.drill_id) == Some(owner_id) && item.team_id == team_id =>
        {
            Ok(Some(item))
        }
        Some(_) => {
            Err(ApiError::conflict("id_conflict", format!("id {id} belongs to another media item")))
        }
        None if is_deleted(database, team_id, id).await? => {
            Err(ApiError::gone("media_deleted", format!("media item {id} was deleted")))
        }
        None => Ok(None),
    }
}

/// Writes the files, and returns their row, which has no session or drill yet.
pub async fn store_files(
    state: &AppState,
    team_id: Uuid,
    id: Uuid,
    processed: ProcessedMedia,
) -> ApiResult<media::Model> {
    let (kind, byte_size, duration_sec) = match &processed.content {
        MediaContent::Photo { jpeg } => (MediaKind::Photo, jpeg.len() as i64, None),
        MediaContent::Video { mp4, duration_sec } => {
            (MediaKind::Video, tokio::fs::metadata(mp4).await?.len() as i64, Some(*duration_sec))
        }
    };
    let storage_key = Uuid::new_v4();
    if let Err(error) = write_files(state, storage_key, processed).await {
        tracing::error!(%error, "cannot write to the media store");
        discard_files(state, storage_key).await;
        return Err(ApiError::unavailable(
            "media_store_unavailable",
            "the media store is not writable",
        ));
    }
    Ok(media::Model {
        id,
        team_id,
        session_id: None,
        drill_id: None,
        kind,
        storage_key,
        byte_size,
        duration_sec,
        created_at: state.clock.now(),
    })
}

async fn write_files(
    state: &AppState,
    storage_key: Uuid,
    processed: ProcessedMedia,
) -> anyhow::Result<()> {
    let store = &state.media_store;
    store.put_bytes(storage_key, Variant::Thumbnail, processed.thumbnail_jpeg).await?;
    match processed.content {
        MediaContent::Photo { jpeg } => store.put_bytes(storage_key, Variant::Full, jpeg).await,
        MediaContent::Video { mp4, .. } => {
            store.put_file(storage_key, Variant::Full, tokio::fs::File::open(&mp4).await?).await
        }
    }
}

/// Turns the outcome of inserting an upload's row into the response, and deletes the files under
/// `storage_key` if no row refers to them. After a database error that is unknown, so they stay.
pub async fn finish_upload(
    state: &AppState,
    storage_key: Uuid,
    insertion: ApiResult<media::Model>,
) -> ApiResult<(StatusCode, Json<super::Media>)> {
    match insertion {
        Ok(item) if item.storage_key == storage_key => Ok((StatusCode::CREATED, Json(item.into()))),
        Err(error @ ApiError::Database(_)) => Err(error),
        repeated_or_rejected => {
            discard_files(state, storage_key).await;
            Ok((StatusCode::OK, Json(repeated_or_rejected?.into())))
        }
    }
}

/// Files that cannot be deleted now are left to the scheduled deletion of orphans.
async fn discard_files(state: &AppState, storage_key: Uuid) {
    if let Err(error) = state.media_store.delete_files(storage_key).await {
        tracing::warn!(%error, %storage_key, "cannot delete the files of a rejected upload");
    }
}

/// Deletes the matching rows, and queues the deletion of their files.
pub async fn delete_media_where(
    transaction: &DatabaseTransaction,
    media_filter: Expr,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let items =
        media::Entity::delete_many().filter(media_filter).exec_with_returning(transaction).await?;
    if items.is_empty() {
        return Ok(());
    }
    let storage_keys = items.into_iter().map(|item| item.storage_key).collect();
    enqueue_job(transaction, Job::DeleteMediaFiles { storage_keys }, now).await
}
