use super::links::delete_parent_links;
use super::queries::{find_active_member, select_members};
use super::removal::{
    remove_membership, require_other_admin, revoke_player_access, set_membership_status,
};
use crate::features::invites::issuing::revoke_role_invites;
use crate::features::team::begin_roster_change;
use crate::prelude::*;

/// Make a coach the admin, and the caller a coach
#[utoipa::path(post, path = "/roster/{id}/transfer-admin", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Transferred")))]
pub async fn transfer_admin_role(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let successor = find_active_member(&transaction, caller.team.id, id).await?;
    caller.require_admin()?;
    if successor.role != Role::Coach {
        return Err(ApiError::conflict(
            "successor_not_coach",
            format!("member {id} must be a coach, got {:?}", successor.role),
        ));
    }
    change_role(&transaction, successor, Role::Admin).await?;
    demote_admin(&transaction, &caller).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// A user has one coach membership on a team, so an admin who already has one continues in it.
async fn demote_admin(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
) -> ApiResult<()> {
    let admin = find_active_member(transaction, caller.team.id, caller.id).await?;
    let existing_coach = select_members(caller.team.id)
        .filter(membership::Column::UserId.eq(caller.user_id))
        .filter(membership::Column::Role.eq(Role::Coach))
        .one(transaction)
        .await?;
    match existing_coach {
        Some(coach) => {
            set_membership_status(transaction, coach.id, MembershipStatus::Active).await?;
            remove_membership(transaction, &admin).await
        }
        None => change_role(transaction, admin, Role::Coach).await.map(drop),
    }
}

/// The caller holds the team's lock.
pub async fn change_role(
    transaction: &DatabaseTransaction,
    member: membership::Model,
    role: Role,
) -> ApiResult<membership::Model> {
    if member.user_id.is_none() {
        return Err(ApiError::rejected_field(
            "role_requires_user",
            "role",
            "role must be player for a member without a user",
        ));
    }
    require_other_admin(transaction, &member).await?;
    let changed_member =
        membership::ActiveModel { role: Set(role), ..member.clone().into_active_model() };
    let changed_member = changed_member.update(transaction).await.map_err(|error| {
        let message =
            format!("the user already has a membership with the role {role:?} on this team");
        ApiError::rejected_field("duplicate_role", "role", message).if_unique_violation(error)
    })?;

    revoke_role_invites(transaction, &member).await?;
    revoke_player_access(transaction, &member).await?;
    delete_parent_links(transaction, member.id).await?;
    // The old role's notifications can describe data that the new role may not see.
    if !role.is_coach() {
        notification::Entity::delete_many()
            .filter(notification::Column::RecipientId.eq(member.id))
            .exec(transaction)
            .await?;
    }
    Ok(changed_member)
}
