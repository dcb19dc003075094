use sea_orm::NotSet;

use super::loading::load_session;
use super::requests::{NewSession, resolve_performed_at};
use super::responses::SavedSession;
use super::tombstones::is_deleted;
use crate::domain::calendar::to_local_date;
use crate::domain::personal_best::round_metric;
use crate::features::drills::queries::find_visible_drill;
use crate::features::equipment::require_player_equipment;
use crate::features::progress::recompute_player_progress;
use crate::features::roster::queries::lock_player;
use crate::http::fields::discard_empty_text;
use crate::prelude::*;

/// Log a session
///
/// Repeating the request returns the stored session, or 410 if it has been deleted.
#[utoipa::path(post, path = "/sessions", request_body = NewSession, responses(
    (status = 201, description = "Created", body = SavedSession),
    (status = 200, description = "The id was already stored", body = SavedSession),
))]
pub async fn create_session(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<NewSession>,
) -> ApiResult<(StatusCode, Json<SavedSession>)> {
    caller.require_player_or_coach()?;
    let (session_id, player_id) = (body.id, resolve_player_id(&caller, body.player_id)?);
    let transaction = state.database.begin().await?;
    let player = lock_player(&transaction, caller.team.id, player_id).await?;
    caller.require_owner_or_coach(player_id)?;

    let (status, celebrated_milestones) =
        if is_repeated_request(&transaction, &player, session_id).await? {
            (StatusCode::OK, Vec::new())
        } else {
            insert_session(&transaction, &caller, &player, body).await?;
            let celebrated_milestones =
                recompute_player_progress(&transaction, &player, caller.now).await?;
            publish_event(
                &transaction,
                caller.team.id,
                Event::SessionCreated { session_id, player_id },
            )
            .await?;
            (StatusCode::CREATED, celebrated_milestones)
        };
    let session = load_session(&transaction, &caller, session_id).await?;
    transaction.commit().await?;
    Ok((status, Json(SavedSession { session, celebrated_milestones })))
}

fn resolve_player_id(caller: &CurrentMembership, player_id: Option<Uuid>) -> ApiResult<Uuid> {
    match player_id {
        None if caller.is_coach() => Err(ApiError::invalid_field(
            "playerId",
            "playerId is required when a coach logs a session",
        )),
        _ => Ok(player_id.unwrap_or(caller.id)),
    }
}

async fn is_repeated_request(
    transaction: &DatabaseTransaction,
    player: &membership::Model,
    id: Uuid,
) -> ApiResult<bool> {
    match session::Entity::find_by_id(id).one(transaction).await? {
        Some(stored) if stored.player_id == player.id => Ok(true),
        Some(stored) if stored.team_id != player.team_id => Err(ApiError::not_found("session")),
        Some(_) => Err(create_id_conflict(id)),
        None if is_deleted(transaction, player.team_id, id).await? => {
            Err(ApiError::gone("session_deleted", format!("session {id} was deleted")))
        }
        None => Ok(false),
    }
}

async fn insert_session(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    player: &membership::Model,
    body: NewSession,
) -> ApiResult<()> {
    if !player.is_active_player() {
        return Err(ApiError::not_found("player"));
    }
    let performed_at = resolve_performed_at(body.performed_at, caller.now)?;
    find_visible_drill(transaction, caller, body.drill_id).await?;
    require_player_equipment(transaction, player.id, body.equipment_id).await?;

    let own_time_zone = body.time_zone.filter(|_| caller.id == player.id);
    let time_zone = own_time_zone.unwrap_or_else(|| player.time_zone.clone());
    if time_zone != player.time_zone {
        let relocated_player = membership::ActiveModel {
            id: Set(player.id),
            time_zone: Set(time_zone.clone()),
            ..Default::default()
        };
        relocated_player.update(transaction).await?;
    }

    let session = session::ActiveModel {
        id: Set(body.id),
        receipt_sequence: NotSet,
        team_id: Set(player.team_id),
        player_id: Set(player.id),
        logged_by: Set(caller.id),
        drill_id: Set(body.drill_id),
        reps: Set(body.reps),
        exit_velo_mph: Set(body.exit_velo_mph.map(round_metric)),
        throw_velo_mph: Set(body.throw_velo_mph.map(round_metric)),
        distance_ft: Set(body.distance_ft.map(round_metric)),
        rep_time_sec: Set(body.rep_time_sec.map(round_metric)),
        equipment_id: Set(body.equipment_id),
        notes: Set(discard_empty_text(body.notes)),
        performed_at: Set(performed_at),
        local_date: Set(to_local_date(performed_at, &time_zone)),
        time_zone: Set(time_zone),
        created_at: Set(caller.now),
    };
    session::Entity::insert(session)
        .exec_without_returning(transaction)
        .await
        .map_err(|error| create_id_conflict(body.id).if_unique_violation(error))?;
    Ok(())
}

fn create_id_conflict(id: Uuid) -> ApiError {
    ApiError::conflict("id_conflict", format!("id {id} belongs to another player's session"))
}
