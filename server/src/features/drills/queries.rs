use crate::prelude::*;

/// The built-in drills and the team's own, archived and unshared ones included.
pub fn is_in_catalog(team_id: Uuid) -> Condition {
    Condition::any().add(drill::Column::TeamId.is_null()).add(drill::Column::TeamId.eq(team_id))
}

pub fn select_catalog(team_id: Uuid) -> Select<drill::Entity> {
    drill::Entity::find().filter(is_in_catalog(team_id))
}

/// Finds archived drills too, because a session can wait offline while its drill is archived.
pub async fn find_visible_drill(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<drill::Model> {
    let drill = select_catalog(caller.team.id)
        .filter(drill::Column::Id.eq(id))
        .one(database)
        .await?
        .ok_or_else(|| ApiError::not_found("drill"))?;
    caller.require_drill_access(&drill)?;
    Ok(drill)
}

pub async fn find_editable_drill(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<drill::Model> {
    let drill = find_visible_drill(database, caller, id).await?;
    caller.require_coach()?;
    if drill.team_id.is_none() {
        return Err(ApiError::access_denied("a built-in drill cannot be changed"));
    }
    Ok(drill)
}
