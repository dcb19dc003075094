use super::Media;
use super::processor::MediaContent;
use super::storage::{delete_media_where, find_repeated_upload, finish_upload, store_files};
use super::upload::{MediaUpload, discard_upload, receive_upload};
use crate::features::drills::queries::find_editable_drill;
use crate::features::sessions::tombstones::record_tombstone;
use crate::http::extract::Multipart;
use crate::prelude::*;

/// Set or replace a team drill's reference video
#[utoipa::path(post, path = "/drills/{id}/video", params(("id" = Uuid, Path)),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses(
        (status = 201, description = "Created", body = Media),
        (status = 200, description = "The id was already stored", body = Media),
    ))]
pub async fn upload_drill_video(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(drill_id): Path<Uuid>,
    multipart: Multipart,
) -> ApiResult<(StatusCode, Json<Media>)> {
    if let Err(error) = find_editable_drill(&state.database, &caller, drill_id).await {
        discard_upload(multipart).await;
        return Err(error);
    }
    let upload = receive_upload(multipart).await?;
    let processed = state.media_processor.process_file(upload.file).await?;
    if matches!(processed.content, MediaContent::Photo { .. }) {
        return Err(ApiError::rejected_file(
            "media_unsupported",
            "file must be a video, got a photo",
        ));
    }
    let item = store_files(&state, caller.team.id, upload.id, processed).await?;
    let storage_key = item.storage_key;
    finish_upload(&state, storage_key, attach_to_drill(&state, &caller, drill_id, item).await).await
}

/// Remove a team drill's reference video
#[utoipa::path(delete, path = "/drills/{id}/video", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Deleted, now or earlier")))]
pub async fn delete_drill_video(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(drill_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    find_editable_drill(&transaction, &caller, drill_id).await?;
    remove_current_video(&transaction, &caller, drill_id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

async fn attach_to_drill(
    state: &AppState,
    caller: &CurrentMembership,
    drill_id: Uuid,
    item: media::Model,
) -> ApiResult<media::Model> {
    let transaction = state.database.begin().await?;
    drill::Entity::find_by_id(drill_id).lock_exclusive().one(&transaction).await?;
    if let Some(stored) =
        find_repeated_upload(&transaction, caller.team.id, item.id, drill_id).await?
    {
        return Ok(stored);
    }
    remove_current_video(&transaction, caller, drill_id).await?;
    let item = media::Model { drill_id: Some(drill_id), ..item }
        .into_active_model()
        .insert(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(item)
}

async fn remove_current_video(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    drill_id: Uuid,
) -> ApiResult<()> {
    if let Some(video) =
        media::Entity::find().filter(media::Column::DrillId.eq(drill_id)).one(transaction).await?
    {
        delete_media_where(transaction, media::Column::Id.eq(video.id), caller.now).await?;
        record_tombstone(transaction, caller.team.id, video.id).await?;
    }
    publish_event(transaction, caller.team.id, Event::DrillsChanged).await
}
