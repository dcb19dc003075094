use sea_orm::sea_query::LockType;

use crate::features::roster::queries::lock_player;
use crate::prelude::*;

pub fn select_team_sessions(team_id: Uuid) -> Select<session::Entity> {
    session::Entity::find().filter(session::Column::TeamId.eq(team_id))
}

pub fn select_session(team_id: Uuid, id: Uuid) -> Select<session::Entity> {
    select_team_sessions(team_id).filter(session::Column::Id.eq(id))
}

pub async fn find_session(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<session::Model> {
    select_session(team_id, id).one(database).await?.ok_or_else(|| ApiError::not_found("session"))
}

/// Prevents the session's deletion until `transaction` ends, so that a new row can refer to it.
pub async fn find_session_for_reference(
    transaction: &DatabaseTransaction,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<session::Model> {
    let session = select_session(team_id, id).lock(LockType::KeyShare).one(transaction).await?;
    session.ok_or_else(|| ApiError::not_found("session"))
}

pub async fn find_editable_session(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<session::Model> {
    let session = find_session(database, caller.team.id, id).await?;
    caller.require_owner_or_coach(session.player_id)?;
    caller.require_player_or_coach()?;
    Ok(session)
}

/// Locks the session's player, and returns both as they are under that lock.
pub async fn lock_editable_session(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<(session::Model, membership::Model)> {
    let player_id = find_editable_session(transaction, caller, id).await?.player_id;
    let player = lock_player(transaction, caller.team.id, player_id).await?;
    Ok((find_session(transaction, caller.team.id, id).await?, player))
}
