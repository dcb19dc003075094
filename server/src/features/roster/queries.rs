use std::collections::HashMap;

use sea_orm::sea_query::LockType;

use super::links::load_parent_links;
use super::types::{GuardianConsent, Membership};
use crate::domain::calendar::to_local_date;
use crate::entities::membership::Column;
use crate::prelude::*;

impl membership::Model {
    pub fn is_active_player(&self) -> bool {
        self.role == Role::Player && self.status == MembershipStatus::Active
    }

    pub fn get_local_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        to_local_date(instant, &self.time_zone)
    }
}

/// Applies to a query that selects or joins `memberships`.
pub trait MemberOrder: QueryOrder {
    /// The id gives members with the same name a stable order.
    fn order_by_member_name(self) -> Self {
        self.order_by_asc(Column::DisplayName).order_by_asc(Column::Id)
    }
}

impl<E: EntityTrait> MemberOrder for Select<E> {}

/// A new active membership in the team's time zone.
pub fn build_membership(
    team: &team::Model,
    role: Role,
    display_name: String,
    now: DateTime<Utc>,
) -> membership::ActiveModel {
    membership::ActiveModel {
        id: Set(Uuid::new_v4()),
        team_id: Set(team.id),
        role: Set(role),
        display_name: Set(display_name),
        time_zone: Set(team.time_zone.clone()),
        created_at: Set(now),
        ..Default::default()
    }
}

/// Active and removed members; erased ones are gone for every purpose but their rep counts.
pub fn select_members(team_id: Uuid) -> Select<membership::Entity> {
    membership::Entity::find().filter(Column::TeamId.eq(team_id)).filter(Column::IsErased.eq(false))
}

pub fn select_active_members(team_id: Uuid) -> Select<membership::Entity> {
    membership::Entity::find()
        .filter(Column::TeamId.eq(team_id))
        .filter(Column::Status.eq(MembershipStatus::Active))
}

pub fn select_active_players(team_id: Uuid) -> Select<membership::Entity> {
    select_active_members(team_id).filter(Column::Role.eq(Role::Player))
}

pub async fn find_member(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<membership::Model> {
    let member = select_members(team_id).filter(Column::Id.eq(id)).one(database).await?;
    member.ok_or_else(|| ApiError::not_found("member"))
}

pub async fn find_active_member(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<membership::Model> {
    let member = select_active_members(team_id).filter(Column::Id.eq(id)).one(database).await?;
    member.ok_or_else(|| ApiError::not_found("member"))
}

pub async fn find_active_player(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<membership::Model> {
    let player = select_active_players(team_id).filter(Column::Id.eq(id)).one(database).await?;
    player.ok_or_else(|| ApiError::not_found("player"))
}

pub async fn find_player_with_stats(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<(membership::Model, player_stats::Model)> {
    let query = select_active_players(team_id)
        .filter(Column::Id.eq(id))
        .find_also_related(player_stats::Entity);
    let (player, stats) =
        query.one(database).await?.ok_or_else(|| ApiError::not_found("player"))?;
    Ok((player, stats.unwrap_or_default()))
}

/// Returns `ids` without duplicates, or 404 unless each is an active player of the team.
pub async fn require_active_players(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    ids: Vec<Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let ids = ids.into_iter().unique().collect_vec();
    let player_count = select_active_players(team_id)
        .filter(Column::Id.eq_any(ids.clone()))
        .count(database)
        .await?;
    if player_count != ids.len() as u64 {
        return Err(ApiError::not_found("player"));
    }
    Ok(ids)
}

pub async fn find_coach_ids(
    database: &impl ConnectionTrait,
    team_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let coaches =
        select_active_members(team_id).filter(Column::Role.is_in([Role::Admin, Role::Coach]));
    Ok(coaches.select_only().column(Column::Id).into_tuple().all(database).await?)
}

/// Serializes writes to one player's sessions, media and progress. It finds former players too.
pub async fn lock_player(
    transaction: &DatabaseTransaction,
    team_id: Uuid,
    id: Uuid,
) -> ApiResult<membership::Model> {
    membership::Entity::find_by_id(id)
        .filter(Column::TeamId.eq(team_id))
        .lock(LockType::NoKeyUpdate)
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("player"))
}

/// Runs `query` and returns the memberships as `caller` may see them.
pub async fn load_memberships(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    query: Select<membership::Entity>,
) -> ApiResult<Vec<Membership>> {
    let rows = query.order_by_member_name().find_also_related(user::Entity).all(database).await?;
    let ids = rows.iter().map(|(member, _)| member.id).collect_vec();
    let links = load_parent_links(database, ids.clone()).await?;
    let consents: Vec<GuardianConsent> = guardian_consent::Entity::find()
        .filter(guardian_consent::Column::PlayerId.eq_any(ids))
        .into_partial_model()
        .all(database)
        .await?;
    let mut consents: HashMap<_, _> =
        consents.into_iter().map(|consent| (consent.player_id, consent)).collect();

    let memberships = rows.into_iter().map(|(member, user)| {
        let mut membership = Membership::new(member, user.map(|user| user.email), &links);
        membership.guardian_consent = consents.remove(&membership.id);
        membership.redact_for(caller)
    });
    Ok(memberships.collect())
}

pub async fn load_membership(
    database: &impl ConnectionTrait,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<Membership> {
    let mut memberships =
        load_memberships(database, caller, membership::Entity::find_by_id(id)).await?;
    memberships.pop().ok_or_else(|| ApiError::not_found("member"))
}
