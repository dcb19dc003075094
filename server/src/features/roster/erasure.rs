//! Erasing personal data, with no restore.

use super::queries::find_member;
use super::removal::remove_membership;
use crate::features::account::delete_user;
use crate::features::invites::queries::select_open_invites;
use crate::features::media::delete_media_where;
use crate::features::pairing::revoke_pairings;
use crate::features::progress::recompute_player_progress;
use crate::features::team::begin_roster_change;
use crate::prelude::*;

/// Erase a player's personal data at their family's request
///
/// The player leaves the roster, and anonymous rep counts remain. An account that existed only for
/// this player is deleted.
#[utoipa::path(post, path = "/roster/{id}/erase", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Erased")))]
pub async fn erase_player(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = begin_roster_change(&state, caller.team.id).await?;
    let player = find_member(&transaction, caller.team.id, id).await?;
    caller.require_admin()?;
    if player.role != Role::Player {
        return Err(ApiError::not_found("player"));
    }
    let user = player.find_related(user::Entity).one(&transaction).await?;
    remove_membership(&transaction, &player).await?;
    erase_membership(&transaction, player, caller.now).await?;
    if let Some(user) = user {
        delete_user_if_unused(&transaction, user, caller.now).await?;
    }
    transaction.commit().await?;
    Ok(NoContent)
}

/// Leaves a player on the roster, with their history, after their user is deleted.
pub async fn detach_user(
    transaction: &DatabaseTransaction,
    player: membership::Model,
) -> ApiResult<()> {
    revoke_pairings(transaction, &player).await?;
    guardian_consent::Entity::delete_by_id(player.id).exec(transaction).await?;
    membership::ActiveModel { user_id: Set(None), ..player.into_active_model() }
        .update(transaction)
        .await?;
    Ok(())
}

/// `member` has been removed in this transaction, which locked its row.
pub async fn erase_membership(
    transaction: &DatabaseTransaction,
    member: membership::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    anonymize_sessions(transaction, member.id, now).await?;
    clear_goal_titles(transaction, member.id).await?;
    delete_personal_rows(transaction, member.id).await?;
    let erased_member = membership::ActiveModel {
        user_id: Set(None),
        is_erased: Set(true),
        display_name: Set(String::new()),
        jersey_number: Set(None),
        position: Set(None),
        throws: Set(None),
        birth_month: Set(None),
        import_key: Set(None),
        time_zone: Set("UTC".into()),
        ..member.into_active_model()
    };
    recompute_player_progress(transaction, &erased_member.update(transaction).await?, now).await?;
    Ok(())
}

async fn anonymize_sessions(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let is_own_session = session::Column::PlayerId.eq(player_id);
    let session_ids = session::Entity::find()
        .select_only()
        .column(session::Column::Id)
        .filter(is_own_session.clone())
        .into_query();
    delete_media_where(transaction, media::Column::SessionId.in_subquery(session_ids.clone()), now)
        .await?;
    feedback::Entity::delete_many()
        .filter(feedback::Column::SessionId.in_subquery(session_ids.clone()))
        .exec(transaction)
        .await?;
    report::Entity::delete_many()
        .filter(report::Column::SessionId.in_subquery(session_ids))
        .exec(transaction)
        .await?;
    let cleared_details = session::ActiveModel {
        notes: Set(None),
        exit_velo_mph: Set(None),
        throw_velo_mph: Set(None),
        distance_ft: Set(None),
        rep_time_sec: Set(None),
        time_zone: Set("UTC".into()),
        ..Default::default()
    };
    session::Entity::update_many()
        .set(cleared_details)
        .filter(is_own_session)
        .exec(transaction)
        .await?;
    Ok(())
}

/// The title of a player goal or a head-to-head commonly names its players.
async fn clear_goal_titles(transaction: &DatabaseTransaction, player_id: Uuid) -> ApiResult<()> {
    let goal_ids = goal_participant::Entity::find()
        .select_only()
        .column(goal_participant::Column::GoalId)
        .filter(goal_participant::Column::PlayerId.eq(player_id));
    goal::Entity::update_many()
        .set(goal::ActiveModel { title: Set(None), ..Default::default() })
        .filter(goal::Column::Id.in_subquery(goal_ids.into_query()))
        .exec(transaction)
        .await?;
    Ok(())
}

async fn delete_personal_rows(transaction: &DatabaseTransaction, id: Uuid) -> ApiResult<()> {
    delete_rows::<equipment::Entity>(transaction, equipment::Column::PlayerId, id).await?;
    delete_rows::<feedback::Entity>(transaction, feedback::Column::AuthorId, id).await?;
    delete_rows::<guardian_consent::Entity>(transaction, guardian_consent::Column::PlayerId, id)
        .await?;
    delete_rows::<high_five::Entity>(transaction, high_five::Column::MembershipId, id).await?;
    delete_rows::<invite::Entity>(transaction, invite::Column::PlayerId, id).await?;
    delete_rows::<invite_link::Entity>(transaction, invite_link::Column::PlayerId, id).await?;
    delete_rows::<notification::Entity>(transaction, notification::Column::ActorId, id).await?;
    delete_rows::<notification::Entity>(transaction, notification::Column::PlayerId, id).await?;
    delete_rows::<notification::Entity>(transaction, notification::Column::RecipientId, id).await?;
    delete_rows::<nudge::Entity>(transaction, nudge::Column::PlayerId, id).await?;
    delete_rows::<parent_link::Entity>(transaction, parent_link::Column::ParentId, id).await?;
    delete_rows::<parent_link::Entity>(transaction, parent_link::Column::PlayerId, id).await?;
    delete_rows::<report::Entity>(transaction, report::Column::ReporterId, id).await
}

async fn delete_rows<E: EntityTrait>(
    transaction: &DatabaseTransaction,
    column: E::Column,
    membership_id: Uuid,
) -> ApiResult<()> {
    E::delete_many().filter(column.eq(membership_id)).exec(transaction).await?;
    Ok(())
}

async fn delete_user_if_unused(
    transaction: &DatabaseTransaction,
    user: user::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let memberships = membership::Entity::find().filter(membership::Column::UserId.eq(user.id));
    if memberships.exists(transaction).await?
        || select_open_invites(&user.email, now).exists(transaction).await?
    {
        return Ok(());
    }
    delete_user(transaction, user).await
}
