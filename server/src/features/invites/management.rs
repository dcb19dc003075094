//! The coaches' side of invites.

use super::issuing::{InviteDraft, count_team_invite, issue_invite, prepare_delivery};
use super::mail::build_invite_url;
use super::queries::{load_invite_players, select_outstanding_invites};
use crate::features::roster::links::require_valid_links;
use crate::features::roster::queries::{find_active_player, select_active_members};
use crate::features::team::lock_team;
use crate::http::fields::EmailAddress;
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewInvite {
    email: EmailAddress,
    role: Role,
    /// The players that a parent may follow.
    linked_player_ids: Option<Vec<Uuid>>,
    /// An existing player without a user, who keeps their history on accepting.
    player_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    team_id: Uuid,
    email: String,
    role: Role,
    player_id: Option<Uuid>,
    linked_player_ids: Vec<Uuid>,
    code: String,
    url: String,
    status: InviteStatus,
    delivery_status: DeliveryStatus,
    expires_at: DateTime<Utc>,
}

/// List the pending and expired invites
#[utoipa::path(get, path = "/invites",
    responses((status = 200, description = "The invites, newest first", body = List<Invite>)))]
pub async fn list_invites(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Invite>>> {
    caller.require_coach()?;
    let query = select_outstanding_invites(caller.team.id)
        .order_by_desc(invite::Column::CreatedAt)
        .order_by_asc(invite::Column::Email);
    Ok(Json(List { items: describe_invites(&state, query.all(&state.database).await?).await? }))
}

/// Invite someone by email
#[utoipa::path(post, path = "/invites", request_body = NewInvite,
    responses((status = 201, description = "The invite; its mail is queued", body = Invite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(body): ValidJson<NewInvite>,
) -> ApiResult<(StatusCode, Json<Invite>)> {
    caller.require_manager_of(body.role)?;
    let transaction = begin_invite_change(&state, caller.team.id).await?;
    let draft = validate_invite(&transaction, caller.team.id, body).await?;
    count_team_invite(&transaction, &state, caller.team.id).await?;
    let invite = issue_invite(&transaction, caller.team.id, draft, caller.now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(describe_invites(&state, vec![invite]).await?.remove(0))))
}

/// Mail an invite again, with a new code and expiry
#[utoipa::path(post, path = "/invites/{id}/resend", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The invite; its mail is queued", body = Invite)))]
pub async fn resend_invite(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    let transaction = begin_invite_change(&state, caller.team.id).await?;
    find_managed_invite(&transaction, &caller, id).await?;
    count_team_invite(&transaction, &state, caller.team.id).await?;
    let invite = prepare_delivery(&transaction, id, caller.now).await?.update(&transaction).await?;
    transaction.commit().await?;
    Ok(Json(describe_invites(&state, vec![invite]).await?.remove(0)))
}

/// Revoke an invite
#[utoipa::path(delete, path = "/invites/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Revoked")))]
pub async fn revoke_invite(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = begin_invite_change(&state, caller.team.id).await?;
    let mut invite = find_managed_invite(&transaction, &caller, id).await?.into_active_model();
    invite.status = Set(InviteStatus::Revoked);
    invite.update(&transaction).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

async fn begin_invite_change(state: &AppState, team_id: Uuid) -> ApiResult<DatabaseTransaction> {
    let transaction = state.database.begin().await?;
    lock_team(&transaction, team_id).await?;
    publish_event(&transaction, team_id, Event::InvitesChanged).await?;
    Ok(transaction)
}

async fn find_managed_invite(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<invite::Model> {
    let invite = select_outstanding_invites(caller.team.id)
        .filter(invite::Column::Id.eq(id))
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("pending_invite"))?;
    caller.require_manager_of(invite.role)?;
    Ok(invite)
}

async fn validate_invite(
    transaction: &DatabaseTransaction,
    team_id: Uuid,
    body: NewInvite,
) -> ApiResult<InviteDraft> {
    let linked_player_ids = require_valid_links(
        transaction,
        team_id,
        body.role,
        body.linked_player_ids.unwrap_or_default(),
    )
    .await?;
    if let Some(player_id) = body.player_id {
        if body.role != Role::Player {
            return Err(ApiError::invalid_field("playerId", "playerId requires the role player"));
        }
        if find_active_player(transaction, team_id, player_id).await?.user_id.is_some() {
            return Err(ApiError::rejected_field(
                "player_has_user",
                "playerId",
                "playerId already has a user",
            ));
        }
    }
    let same_membership = select_active_members(team_id)
        .inner_join(user::Entity)
        .filter(user::Column::Email.eq(body.email.as_str()))
        .filter(membership::Column::Role.eq(body.role));
    if body.role.is_coach() && same_membership.exists(transaction).await? {
        return Err(ApiError::rejected_field(
            "already_member",
            "email",
            "email already has this role on the team",
        ));
    }
    Ok(InviteDraft {
        email: body.email.into(),
        role: body.role,
        player_id: body.player_id,
        linked_player_ids,
    })
}

async fn describe_invites(state: &AppState, invites: Vec<invite::Model>) -> ApiResult<Vec<Invite>> {
    let players =
        load_invite_players(&state.database, invites.iter().map(|invite| invite.id).collect())
            .await?;
    let descriptions = invites.into_iter().map(|invite| Invite {
        status: invite.get_status(state.clock.now()),
        url: build_invite_url(&state.config, &invite.code),
        linked_player_ids: players
            .get(&invite.id)
            .into_iter()
            .flatten()
            .map(|player| player.id)
            .collect(),
        id: invite.id,
        team_id: invite.team_id,
        email: invite.email,
        role: invite.role,
        player_id: invite.player_id,
        code: invite.code,
        delivery_status: invite.delivery_status,
        expires_at: invite.expires_at,
    });
    Ok(descriptions.collect())
}
