use super::links::{find_linked_player_ids, find_parent_ids, load_parent_links};
use super::queries::{find_member, load_membership, select_active_members};
use super::types::Membership;
use crate::entities::membership::Column;
use crate::features::invites::issuing::{revoke_player_invites, revoke_role_invites};
use crate::features::pairing::revoke_pairings;
use crate::features::team::begin_roster_change;
use crate::prelude::*;

/// Remove a member
///
/// Their sessions remain under "Former player". A parent left without a player is removed too.
#[utoipa::path(delete, path = "/roster/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Removed")))]
pub async fn remove_member(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let member = find_member(&transaction, caller.team.id, id).await?;
    caller.require_manager_of(member.role)?;
    require_other_admin(&transaction, &member).await?;
    remove_membership(&transaction, &member).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Restore a removed member
///
/// Parents who were removed with a player return with that player.
#[utoipa::path(post, path = "/roster/{id}/restore", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The member", body = Membership)))]
pub async fn restore_member(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Membership>> {
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let member = find_member(&transaction, caller.team.id, id).await?;
    caller.require_manager_of(member.role)?;
    if member.role == Role::Parent && find_linked_player_ids(&transaction, id).await?.is_empty() {
        return Err(ApiError::conflict(
            "parent_has_no_player",
            format!("parent {id} has no active linked player"),
        ));
    }
    set_membership_status(&transaction, id, MembershipStatus::Active).await?;
    let parent_ids = find_parent_ids(&transaction, id).await?;
    membership::Entity::update_many()
        .set(build_status_change(MembershipStatus::Active))
        .filter(Column::Id.eq_any(parent_ids))
        .filter(Column::IsRemovedWithPlayer.eq(true))
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(Json(load_membership(&state.database, &caller, id).await?))
}

/// Rejects taking the admin role from the last admin. The caller holds the team's lock.
pub async fn require_other_admin(
    transaction: &DatabaseTransaction,
    member: &membership::Model,
) -> ApiResult<()> {
    let other_admins = select_active_members(member.team_id)
        .filter(Column::Role.eq(Role::Admin))
        .filter(Column::Id.ne(member.id));
    if member.role == Role::Admin && !other_admins.exists(transaction).await? {
        let message = format!(
            "membership {} is the last admin; transfer the role or delete the team",
            member.id
        );
        return Err(ApiError::conflict("last_admin", message));
    }
    Ok(())
}

pub async fn remove_membership(
    transaction: &DatabaseTransaction,
    member: &membership::Model,
) -> ApiResult<()> {
    set_membership_status(transaction, member.id, MembershipStatus::Removed).await?;
    revoke_role_invites(transaction, member).await?;
    revoke_player_access(transaction, member).await
}

pub async fn set_membership_status(
    transaction: &DatabaseTransaction,
    id: Uuid,
    status: MembershipStatus,
) -> ApiResult<()> {
    membership::Entity::update_many()
        .set(build_status_change(status))
        .filter(Column::Id.eq(id))
        .exec(transaction)
        .await?;
    Ok(())
}

/// Ends the access that others had through `member`, who is no longer an active player.
pub async fn revoke_player_access(
    transaction: &DatabaseTransaction,
    member: &membership::Model,
) -> ApiResult<()> {
    revoke_player_invites(transaction, member.id).await?;
    revoke_pairings(transaction, member).await?;

    let mut parent_ids = find_parent_ids(transaction, member.id).await?;
    let remaining_links = load_parent_links(transaction, parent_ids.clone()).await?;
    parent_ids.retain(|parent_id| !remaining_links.contains_key(parent_id));
    let removal = membership::ActiveModel {
        is_removed_with_player: Set(true),
        ..build_status_change(MembershipStatus::Removed)
    };
    membership::Entity::update_many()
        .set(removal)
        .filter(Column::Id.eq_any(parent_ids))
        .filter(Column::Status.eq(MembershipStatus::Active))
        .exec(transaction)
        .await?;
    Ok(())
}

fn build_status_change(status: MembershipStatus) -> membership::ActiveModel {
    membership::ActiveModel {
        status: Set(status),
        is_removed_with_player: Set(false),
        ..Default::default()
    }
}
