use super::Media;
use super::storage::{delete_media_where, find_repeated_upload, finish_upload, store_files};
use super::upload::{MediaUpload, discard_upload, receive_upload};
use crate::features::sessions::queries::{find_editable_session, lock_editable_session};
use crate::features::sessions::tombstones::record_tombstone;
use crate::http::extract::Multipart;
use crate::prelude::*;

const MAX_ITEMS_PER_SESSION: u64 = 5;

/// Add a photo or a video to a session
///
/// A photo is JPEG, PNG or WebP, up to 20 MiB and 64 megapixels. A video is H.264 or HEVC in MP4
/// or MOV, up to 60 s and 250 MiB. A session holds 5 items. Location metadata is removed.
#[utoipa::path(post, path = "/sessions/{id}/media", params(("id" = Uuid, Path)),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses(
        (status = 201, description = "Created", body = Media),
        (status = 200, description = "The id was already stored", body = Media),
    ))]
pub async fn upload_session_media(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
    multipart: Multipart,
) -> ApiResult<(StatusCode, Json<Media>)> {
    if let Err(error) = find_editable_session(&state.database, &caller, session_id).await {
        discard_upload(multipart).await;
        return Err(error);
    }
    let upload = receive_upload(multipart).await?;
    if let Some(item) = check_upload(&state.database, caller.team.id, upload.id, session_id).await?
    {
        return Ok((StatusCode::OK, Json(item.into())));
    }
    let processed = state.media_processor.process_file(upload.file).await?;
    let item = store_files(&state, caller.team.id, upload.id, processed).await?;
    let storage_key = item.storage_key;
    finish_upload(&state, storage_key, attach_to_session(&state, &caller, session_id, item).await)
        .await
}

/// Remove a photo or a video from a session
///
/// An id that has not been uploaded yet is recorded as deleted, which cancels a running upload.
#[utoipa::path(delete, path = "/sessions/{id}/media/{mediaId}",
    params(("id" = Uuid, Path), ("mediaId" = Uuid, Path)),
    responses((status = 204, description = "Deleted, now or earlier")))]
pub async fn delete_session_media(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path((session_id, media_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    lock_editable_session(&transaction, &caller, session_id).await?;
    let item = media::Entity::find_by_id(media_id).one(&transaction).await?;
    if item.is_some_and(|item| item.session_id != Some(session_id)) {
        return Err(ApiError::not_found("media"));
    }
    delete_media_where(&transaction, media::Column::Id.eq(media_id), caller.now).await?;
    record_tombstone(&transaction, caller.team.id, media_id).await?;
    publish_event(&transaction, caller.team.id, Event::MediaChanged { session_id }).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Checks again under the player's lock, because other uploads ran while this one was processed.
async fn attach_to_session(
    state: &AppState,
    caller: &CurrentMembership,
    session_id: Uuid,
    item: media::Model,
) -> ApiResult<media::Model> {
    let transaction = state.database.begin().await?;
    let (_, player) = lock_editable_session(&transaction, caller, session_id).await?;
    if player.is_erased {
        return Err(ApiError::not_found("player"));
    }
    if let Some(stored) = check_upload(&transaction, caller.team.id, item.id, session_id).await? {
        return Ok(stored);
    }
    let item = media::Model { session_id: Some(session_id), ..item }
        .into_active_model()
        .insert(&transaction)
        .await?;
    publish_event(&transaction, caller.team.id, Event::MediaChanged { session_id }).await?;
    transaction.commit().await?;
    Ok(item)
}

/// Returns the stored item of a repeated upload, and rejects a new one if the session is full.
async fn check_upload(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
    session_id: Uuid,
) -> ApiResult<Option<media::Model>> {
    let stored = find_repeated_upload(database, team_id, id, session_id).await?;
    let item_count = media::Entity::find()
        .filter(media::Column::SessionId.eq(session_id))
        .filter(media::Column::Id.ne(id))
        .count(database)
        .await?;
    if item_count >= MAX_ITEMS_PER_SESSION {
        return Err(ApiError::rejected_file(
            "media_limit_reached",
            format!("a session holds at most {MAX_ITEMS_PER_SESSION} media items"),
        ));
    }
    Ok(stored)
}
