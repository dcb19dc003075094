use std::ops::Range;

use axum::body::Body;
use axum::http::{HeaderMap, header};
use axum::response::{IntoResponse, Response};
use http_range_header::parse_range_header;

use crate::features::drills::queries::find_visible_drill;
use crate::infrastructure::media_store::Variant;
use crate::prelude::*;

/// iOS plays a video only from a URL that ends in `.mp4`.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
pub enum MediaFileName {
    #[serde(rename = "photo.jpg")]
    Photo,
    #[serde(rename = "video.mp4")]
    Video,
    #[serde(rename = "thumbnail.jpg")]
    Thumbnail,
}

/// Download a photo, a video or a thumbnail
#[utoipa::path(get, path = "/media/{id}/{fileName}",
    params(("id" = Uuid, Path), ("fileName" = MediaFileName, Path)),
    responses(
        (status = 200, description = "The file", content(("image/jpeg"), ("video/mp4"))),
        (status = 206, description = "The requested range", content(("image/jpeg"), ("video/mp4"))),
    ))]
pub async fn download_media(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path((id, file_name)): Path<(Uuid, MediaFileName)>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let item = find_visible_media(&state, &caller, id, file_name).await?;
    let (variant, content_type) = match (file_name, item.kind) {
        (MediaFileName::Thumbnail, _) => (Variant::Thumbnail, "image/jpeg"),
        (MediaFileName::Photo, MediaKind::Photo) => (Variant::Full, "image/jpeg"),
        (MediaFileName::Video, MediaKind::Video) => (Variant::Full, "video/mp4"),
        _ => return Err(ApiError::not_found("media")),
    };
    let byte_size = item.byte_size.unsigned_abs();
    let range_header = headers.get(header::RANGE).filter(|_| file_name != MediaFileName::Thumbnail);
    let range = range_header.and_then(|value| parse_first_range(value.to_str().ok()?, byte_size));
    if range_header.is_some() && range.is_none() {
        return Ok(build_range_error(byte_size));
    }

    let status = if range.is_some() { StatusCode::PARTIAL_CONTENT } else { StatusCode::OK };
    let content_range = range.as_ref().map(|range| {
        [(header::CONTENT_RANGE, format!("bytes {}-{}/{byte_size}", range.start, range.end - 1))]
    });
    let (stream, length) = state
        .media_store
        .get_stream(item.storage_key, variant, range)
        .await
        .map_err(map_store_error)?;
    let file_headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_LENGTH, &length.to_string()),
        (header::ACCEPT_RANGES, "bytes"),
    ];
    Ok((status, content_range, file_headers, Body::from_stream(stream)).into_response())
}

async fn find_visible_media(
    state: &AppState,
    caller: &CurrentMembership,
    id: Uuid,
    file_name: MediaFileName,
) -> ApiResult<media::Model> {
    let (item, session) = media::Entity::find_by_id(id)
        .filter(media::Column::TeamId.eq(caller.team.id))
        .find_also_related(session::Entity)
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("media"))?;
    if let Some(session) = session
        && file_name != MediaFileName::Thumbnail
    {
        caller.require_player_access(session.player_id)?;
    }
    if let Some(drill_id) = item.drill_id {
        find_visible_drill(&state.database, caller, drill_id).await?;
    }
    Ok(item)
}

/// Returns `None` if the header is malformed or starts past the end of the file.
fn parse_first_range(range_header: &str, byte_size: u64) -> Option<Range<u64>> {
    let ranges = parse_range_header(range_header).ok()?.validate(byte_size).ok()?;
    ranges.first().map(|range| *range.start()..range.end() + 1)
}

fn build_range_error(byte_size: u64) -> Response {
    let error = ApiError::new(
        StatusCode::RANGE_NOT_SATISFIABLE,
        "range_not_satisfiable",
        format!("Range must be within the file's {byte_size} bytes"),
    );
    ([(header::CONTENT_RANGE, format!("bytes */{byte_size}"))], error).into_response()
}

fn map_store_error(error: object_store::Error) -> ApiError {
    match error {
        object_store::Error::NotFound { .. } => ApiError::not_found("media"),
        error => ApiError::Internal(error.into()),
    }
}
