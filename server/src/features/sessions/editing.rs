use chrono::SubsecRound;

use super::loading::load_session;
use super::queries::lock_editable_session;
use super::requests::{SessionChanges, resolve_performed_at};
use super::responses::SavedSession;
use super::tombstones::{is_deleted, record_tombstone};
use crate::domain::calendar::to_local_date;
use crate::domain::personal_best::round_metric;
use crate::features::drills::queries::find_visible_drill;
use crate::features::equipment::require_player_equipment;
use crate::features::media::delete_media_where;
use crate::features::progress::recompute_player_progress;
use crate::http::fields::{discard_empty_text, set_if_present};
use crate::prelude::*;

/// Change fields of a session
#[utoipa::path(patch, path = "/sessions/{id}", params(("id" = Uuid, Path)),
    request_body = SessionChanges,
    responses((status = 200, description = "The session", body = SavedSession)))]
pub async fn update_session(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(changes): ValidJson<SessionChanges>,
) -> ApiResult<Json<SavedSession>> {
    let transaction = state.database.begin().await?;
    let (stored, player) = lock_editable_session(&transaction, &caller, id).await?;
    if let Some(drill_id) = changes.drill_id
        && drill_id != stored.drill_id
    {
        find_visible_drill(&transaction, &caller, drill_id).await?;
    }
    require_player_equipment(&transaction, player.id, changes.equipment_id.flatten()).await?;

    build_update(&stored, changes, caller.now)?.update(&transaction).await?;
    let celebrated_milestones =
        recompute_player_progress(&transaction, &player, caller.now).await?;
    let event = Event::SessionChanged { session_id: id, player_id: player.id };
    publish_event(&transaction, caller.team.id, event).await?;
    let session = load_session(&transaction, &caller, id).await?;
    transaction.commit().await?;
    Ok(Json(SavedSession { session, celebrated_milestones }))
}

/// Delete a session and its media
#[utoipa::path(delete, path = "/sessions/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Deleted, now or earlier")))]
pub async fn delete_session(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    let (session, player) = match lock_editable_session(&transaction, &caller, id).await {
        Err(ApiError::Rejected { .. }) if is_deleted(&transaction, caller.team.id, id).await? => {
            return Ok(NoContent);
        }
        result => result?,
    };

    delete_media_where(&transaction, media::Column::SessionId.eq(id), caller.now).await?;
    session.delete(&transaction).await?;
    record_tombstone(&transaction, caller.team.id, id).await?;
    recompute_player_progress(&transaction, &player, caller.now).await?;
    let event = Event::SessionChanged { session_id: id, player_id: player.id };
    publish_event(&transaction, caller.team.id, event).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

fn build_update(
    stored: &session::Model,
    changes: SessionChanges,
    now: DateTime<Utc>,
) -> ApiResult<session::ActiveModel> {
    // JavaScript dates hold milliseconds, so a value that is sent back unchanged can be truncated.
    let performed_at = changes
        .performed_at
        .filter(|instant| instant.trunc_subsecs(3) != stored.performed_at.trunc_subsecs(3))
        .map(|instant| resolve_performed_at(instant, now))
        .transpose()?;
    let set_metric =
        |change: Option<Option<f64>>| set_if_present(change.map(|value| value.map(round_metric)));

    Ok(session::ActiveModel {
        id: Set(stored.id),
        drill_id: set_if_present(changes.drill_id),
        reps: set_if_present(changes.reps),
        exit_velo_mph: set_metric(changes.exit_velo_mph),
        throw_velo_mph: set_metric(changes.throw_velo_mph),
        distance_ft: set_metric(changes.distance_ft),
        rep_time_sec: set_metric(changes.rep_time_sec),
        equipment_id: set_if_present(changes.equipment_id),
        notes: set_if_present(changes.notes.map(discard_empty_text)),
        performed_at: set_if_present(performed_at),
        local_date: set_if_present(
            performed_at.map(|instant| to_local_date(instant, &stored.time_zone)),
        ),
        ..Default::default()
    })
}
