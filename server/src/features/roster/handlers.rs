use super::links::replace_parent_links;
use super::queries::{
    build_membership, find_active_member, load_membership, load_memberships, select_active_members,
    select_members,
};
use super::roles::change_role;
use super::types::{Membership, MembershipChanges, NewPlayer, resolve_birth_month};
use crate::features::team::begin_roster_change;
use crate::http::fields::{discard_empty_text, set_if_present};
use crate::prelude::*;

/// List the team's active members
#[utoipa::path(get, path = "/roster",
    responses((status = 200, description = "The members, by name", body = List<Membership>)))]
pub async fn list_members(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Membership>>> {
    let items =
        load_memberships(&state.database, &caller, select_active_members(caller.team.id)).await?;
    Ok(Json(List { items }))
}

/// List the removed members who can be restored
#[utoipa::path(get, path = "/roster/removed",
    responses((status = 200, description = "The members, by name", body = List<Membership>)))]
pub async fn list_removed_members(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Membership>>> {
    caller.require_coach()?;
    let query = select_members(caller.team.id)
        .filter(membership::Column::Status.eq(MembershipStatus::Removed));
    Ok(Json(List { items: load_memberships(&state.database, &caller, query).await? }))
}

/// Add a player who has no email address
#[utoipa::path(post, path = "/roster", request_body = NewPlayer,
    responses((status = 201, description = "The player", body = Membership)))]
pub async fn add_player(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<NewPlayer>,
) -> ApiResult<(StatusCode, Json<Membership>)> {
    caller.require_coach()?;
    let player = membership::ActiveModel {
        jersey_number: Set(body.jersey_number),
        position: Set(discard_empty_text(body.position)),
        throws: Set(body.throws),
        birth_month: Set(resolve_birth_month(body.birth_month, caller.team_today())?),
        ..build_membership(&caller.team, Role::Player, body.display_name, caller.now)
    };
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let player = player.insert(&transaction).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(load_membership(&state.database, &caller, player.id).await?)))
}

/// Change a member's details, role or linked players
///
/// Members edit their own details. Coaches edit players and parents, and admins edit everyone.
#[utoipa::path(patch, path = "/roster/{id}", params(("id" = Uuid, Path)),
    request_body = MembershipChanges,
    responses((status = 200, description = "The member", body = Membership)))]
pub async fn update_member(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(changes): ValidJson<MembershipChanges>,
) -> ApiResult<Json<Membership>> {
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let mut member = find_active_member(&transaction, caller.team.id, id).await?;
    let new_role = changes.role.filter(|role| *role != member.role);
    if member.id != caller.id || new_role.is_some() || changes.linked_player_ids.is_some() {
        caller.require_manager_of(member.role)?;
    }

    if let Some(role) = new_role {
        caller.require_manager_of(role)?;
        member = change_role(&transaction, member, role).await?;
    }
    if changes.linked_player_ids.is_some() || new_role == Some(Role::Parent) {
        replace_parent_links(&transaction, &member, changes.linked_player_ids.unwrap_or_default())
            .await?;
    }
    let birth_month = changes
        .birth_month
        .map(|month| resolve_birth_month(month, caller.team_today()))
        .transpose()?;
    let details = membership::ActiveModel {
        id: Set(id),
        display_name: set_if_present(changes.display_name),
        jersey_number: set_if_present(changes.jersey_number),
        position: set_if_present(changes.position.map(discard_empty_text)),
        throws: set_if_present(changes.throws),
        birth_month: set_if_present(birth_month),
        ..Default::default()
    };
    details.update(&transaction).await?;
    transaction.commit().await?;
    Ok(Json(load_membership(&state.database, &caller, id).await?))
}
