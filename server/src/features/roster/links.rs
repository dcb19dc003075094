//! The links between parents and players. A link outlives removal, so that restoring revives it.

use std::collections::HashMap;

use super::queries::{MemberOrder, require_active_players, select_active_players};
use crate::prelude::*;

/// Active player ids by parent id.
pub type ParentLinks = HashMap<Uuid, Vec<Uuid>>;

pub async fn load_parent_links(
    database: &impl ConnectionTrait,
    parent_ids: Vec<Uuid>,
) -> ApiResult<ParentLinks> {
    let links = parent_link::Entity::find()
        .inner_join(membership::Entity)
        .filter(parent_link::Column::ParentId.eq_any(parent_ids))
        .filter(membership::Column::Status.eq(MembershipStatus::Active))
        .filter(membership::Column::Role.eq(Role::Player))
        .order_by_member_name()
        .all(database)
        .await?;
    Ok(links.into_iter().map(|link| (link.parent_id, link.player_id)).into_group_map())
}

pub async fn find_linked_player_ids(
    database: &impl ConnectionTrait,
    parent_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    Ok(load_parent_links(database, vec![parent_id]).await?.remove(&parent_id).unwrap_or_default())
}

/// Includes removed parents.
pub async fn find_parent_ids(
    database: &impl ConnectionTrait,
    player_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let links = parent_link::Entity::find()
        .filter(parent_link::Column::PlayerId.eq(player_id))
        .all(database)
        .await?;
    Ok(links.into_iter().map(|link| link.parent_id).collect())
}

/// Who receives a player's notifications: the player, or the parents of one with no user.
pub async fn find_player_contact_ids(
    database: &impl ConnectionTrait,
    player: &membership::Model,
) -> ApiResult<Vec<Uuid>> {
    if player.user_id.is_some() {
        Ok(vec![player.id])
    } else {
        find_parent_ids(database, player.id).await
    }
}

/// Checks a request's `linkedPlayerIds` for a member with `role`, and removes duplicates.
pub async fn require_valid_links(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    role: Role,
    player_ids: Vec<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    if (role == Role::Parent) == player_ids.is_empty() {
        let message =
            "linkedPlayerIds must name at least one player for a parent, and none for other roles";
        return Err(ApiError::invalid_field("linkedPlayerIds", message));
    }
    require_active_players(database, team_id, player_ids).await
}

pub async fn add_parent_links(
    transaction: &DatabaseTransaction,
    parent_id: Uuid,
    player_ids: Vec<Uuid>,
) -> ApiResult<()> {
    let links = player_ids.into_iter().map(|player_id| parent_link::ActiveModel {
        parent_id: Set(parent_id),
        player_id: Set(player_id),
    });
    parent_link::Entity::insert_many(links).on_conflict_do_nothing().exec(transaction).await?;
    Ok(())
}

/// Replaces the links to active players, and keeps those to removed ones.
pub async fn replace_parent_links(
    transaction: &DatabaseTransaction,
    parent: &membership::Model,
    player_ids: Vec<Uuid>,
) -> ApiResult<()> {
    let player_ids =
        require_valid_links(transaction, parent.team_id, parent.role, player_ids).await?;
    let active_player_ids =
        select_active_players(parent.team_id).select_only().column(membership::Column::Id);
    parent_link::Entity::delete_many()
        .filter(parent_link::Column::ParentId.eq(parent.id))
        .filter(parent_link::Column::PlayerId.in_subquery(active_player_ids.into_query()))
        .exec(transaction)
        .await?;
    add_parent_links(transaction, parent.id, player_ids).await
}

pub async fn delete_parent_links(
    transaction: &DatabaseTransaction,
    parent_id: Uuid,
) -> ApiResult<()> {
    parent_link::Entity::delete_many()
        .filter(parent_link::Column::ParentId.eq(parent_id))
        .exec(transaction)
        .await?;
    Ok(())
}
