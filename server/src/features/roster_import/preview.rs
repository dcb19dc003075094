use axum::extract::rejection::BytesRejection;
use bytes::Bytes;

use super::MAX_FILE_BYTES;
use super::matching::{PlayerKey, find_matching_player, load_known_players};
use super::parsing::{RosterPreview, parse_roster};
use super::rows::{RowError, RowErrorCode};
use crate::http::extract::{Multipart, create_size_error, map_body_error, map_multipart_error};
use crate::prelude::*;

const SIZE_LIMIT_MESSAGE: &str = "a roster file must be at most 1 MiB";

#[derive(ToSchema)]
pub struct RosterUpload {
    /// UTF-8 text with commas, semicolons or tabs. At most 1 MiB and 500 rows.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

/// Read a roster file, without changing the team
#[utoipa::path(post, path = "/roster/import/preview",
    request_body(content = RosterUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "The players", body = RosterPreview)))]
pub async fn preview_roster_file(
    State(state): State<AppState>,
    caller: CurrentMembership,
    multipart: Multipart,
) -> ApiResult<Json<RosterPreview>> {
    caller.require_coach()?;
    build_preview(&state, caller.team.id, &receive_roster_upload(multipart).await?.file).await
}

/// Read rows that were pasted from a spreadsheet, without changing the team
#[utoipa::path(post, path = "/roster/import/preview-text",
    request_body(content = String, content_type = "text/plain"),
    responses((status = 200, description = "The players", body = RosterPreview)))]
pub async fn preview_roster_text(
    State(state): State<AppState>,
    caller: CurrentMembership,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<Json<RosterPreview>> {
    caller.require_coach()?;
    let text = body.map_err(|rejection| {
        map_body_error(rejection.status(), rejection.body_text(), SIZE_LIMIT_MESSAGE)
    })?;
    build_preview(&state, caller.team.id, &text).await
}

async fn receive_roster_upload(Multipart(mut multipart): Multipart) -> ApiResult<RosterUpload> {
    let map_read_error = |error| map_multipart_error(error, SIZE_LIMIT_MESSAGE);
    while let Some(field) = multipart.next_field().await.map_err(map_read_error)? {
        if field.name() == Some("file") {
            return Ok(RosterUpload { file: field.bytes().await.map_err(map_read_error)? });
        }
    }
    Err(ApiError::invalid_field("file", "file is required"))
}

async fn build_preview(
    state: &AppState,
    team_id: Uuid,
    bytes: &[u8],
) -> ApiResult<Json<RosterPreview>> {
    if bytes.len() > MAX_FILE_BYTES {
        return Err(create_size_error(SIZE_LIMIT_MESSAGE));
    }
    let mut preview = parse_roster(bytes)?;
    let players = load_known_players(&state.database, team_id).await?;
    let mut earlier_keys: Vec<PlayerKey> = Vec::new();
    for row in preview.rows.iter_mut().filter(|row| !row.display_name.is_empty()) {
        let key = PlayerKey::new(&row.display_name, row.jersey_number);
        let status = find_matching_player(&players, &key).map(|player| player.status);
        row.is_on_roster = status == Some(MembershipStatus::Active);
        let value = row.display_name.clone();
        if status == Some(MembershipStatus::Removed) {
            row.errors.push(RowError { code: RowErrorCode::PlayerRemoved, value });
        } else if earlier_keys.iter().any(|earlier_key| earlier_key.is_same_player(&key)) {
            row.errors.push(RowError { code: RowErrorCode::DuplicateRow, value });
        }
        earlier_keys.push(key);
    }
    Ok(Json(preview))
}
