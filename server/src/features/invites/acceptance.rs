use super::queries::{find_invite_by_code, load_invite_players};
use crate::authorization::AccountOwner;
use crate::features::roster::links::{add_parent_links, delete_parent_links, load_parent_links};
use crate::features::roster::queries::{build_membership, find_active_player, select_members};
use crate::features::roster::removal::set_membership_status;
use crate::features::roster::types::Membership;
use crate::features::team::begin_roster_change;
use crate::http::client_ip::ClientIp;
use crate::http::fields::{discard_empty_text, validate_time_zone};
use crate::prelude::*;

/// The version of the notice that the app shows above the consent. It changes with that text.
const GUARDIAN_NOTICE_VERSION: i32 = 1;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct InviteAcceptance {
    code: String,
    #[validate(custom(function = validate_time_zone))]
    time_zone: String,
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    display_name: String,
    #[schema(minimum = 0, maximum = 999)]
    #[validate(range(min = 0, max = 999))]
    jersey_number: Option<i32>,
    #[schema(max_length = 80)]
    #[validate(length(max = 80))]
    position: Option<String>,
    throws: Option<ThrowingHand>,
    /// A parent's choice among the players that the invite names. The default is all of them.
    linked_player_ids: Option<Vec<Uuid>>,
    /// The guardian who consents. Required for a player on a youth team.
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    guardian_name: Option<String>,
}

/// Accept an invite that was sent to the user's email
#[utoipa::path(post, path = "/invites/accept", request_body = InviteAcceptance,
    responses((status = 200, description = "The membership", body = Membership)))]
pub async fn accept_invite(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    ClientIp(ip_address): ClientIp,
    ValidJson(body): ValidJson<InviteAcceptance>,
) -> ApiResult<Json<Membership>> {
    let now = state.clock.now();
    let create_code_error = || ApiError::not_found("invite_code");
    let (invite, team) = find_invite_by_code(&state, &ip_address, &body.code)
        .await?
        .ok_or_else(create_code_error)?;
    if invite.email != caller.user.email {
        return Err(ApiError::rejected_field(
            "invite_email_mismatch",
            "code",
            "code belongs to an invite for another email",
        ));
    }

    let transaction = begin_roster_change(&state, team.id).await?;
    let invite = invite::Entity::find()
        .filter(invite::Column::Code.eq(invite.code))
        .one(&transaction)
        .await?
        .ok_or_else(create_code_error)?;
    invite.require_pending(now)?;
    let member = match find_existing_membership(&transaction, &invite, caller.user.id).await? {
        Some(member) => {
            apply_profile(member.into_active_model(), caller.user.id, &body)
                .update(&transaction)
                .await?
        }
        None => {
            let member = build_membership(&team, invite.role, body.display_name.clone(), now);
            apply_profile(member, caller.user.id, &body).insert(&transaction).await?
        }
    };
    if invite.role == Role::Parent {
        link_chosen_players(&transaction, invite.id, member.id, body.linked_player_ids).await?;
    }
    if invite.requires_guardian_consent(&team) {
        record_guardian_consent(&transaction, member.id, body.guardian_name, now).await?;
    }
    mark_accepted(&transaction, invite, &member).await?;
    let links = load_parent_links(&transaction, vec![member.id]).await?;
    transaction.commit().await?;
    Ok(Json(Membership::new(member, Some(caller.user.email), &links)))
}

/// Only the player role repeats for one user on one team, so other roles reuse their membership.
/// A removed one is reactivated.
async fn find_existing_membership(
    transaction: &DatabaseTransaction,
    invite: &invite::Model,
    user_id: Uuid,
) -> ApiResult<Option<membership::Model>> {
    if let Some(player_id) = invite.player_id {
        return find_active_player(transaction, invite.team_id, player_id).await.map(Some);
    }
    if invite.role == Role::Player {
        return Ok(None);
    }
    let member = select_members(invite.team_id)
        .filter(membership::Column::UserId.eq(user_id))
        .filter(membership::Column::Role.eq(invite.role))
        .one(transaction)
        .await?;
    if let Some(member) = &member
        && member.status == MembershipStatus::Removed
    {
        // A parent who was removed regains only the players that this invite names.
        delete_parent_links(transaction, member.id).await?;
        set_membership_status(transaction, member.id, MembershipStatus::Active).await?;
    }
    Ok(member)
}

/// Details that the request omits keep the values that a coach entered.
fn apply_profile(
    mut member: membership::ActiveModel,
    user_id: Uuid,
    body: &InviteAcceptance,
) -> membership::ActiveModel {
    member.user_id = Set(Some(user_id));
    member.display_name = Set(body.display_name.clone());
    // A player's zone starts as the team's, and then follows their own logging.
    if *member.role.as_ref() != Role::Player {
        member.time_zone = Set(body.time_zone.clone());
    }
    if body.jersey_number.is_some() {
        member.jersey_number = Set(body.jersey_number);
    }
    if body.position.is_some() {
        member.position = Set(discard_empty_text(body.position.clone()));
    }
    if body.throws.is_some() {
        member.throws = Set(body.throws);
    }
    member
}

async fn link_chosen_players(
    transaction: &DatabaseTransaction,
    invite_id: Uuid,
    parent_id: Uuid,
    chosen_ids: Option<Vec<Uuid>>,
) -> ApiResult<()> {
    let named_players = load_invite_players(transaction, vec![invite_id]).await?;
    let named_ids = named_players.values().flatten().map(|player| player.id).collect_vec();
    let chosen_ids = chosen_ids.unwrap_or_else(|| named_ids.clone());
    if chosen_ids.is_empty() || chosen_ids.iter().any(|id| !named_ids.contains(id)) {
        let message =
            "linkedPlayerIds must be one or more of the active players that the invite names";
        return Err(ApiError::invalid_field("linkedPlayerIds", message));
    }
    add_parent_links(transaction, parent_id, chosen_ids).await
}

async fn record_guardian_consent(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
    guardian_name: Option<String>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let guardian_name = guardian_name.ok_or_else(|| {
        ApiError::invalid_field(
            "guardianName",
            "guardianName is required for a player on a youth team",
        )
    })?;
    let consent = guardian_consent::ActiveModel {
        player_id: Set(player_id),
        guardian_name: Set(guardian_name),
        notice_version: Set(GUARDIAN_NOTICE_VERSION),
        consented_at: Set(now),
    };
    consent.insert(transaction).await?;
    Ok(())
}

async fn mark_accepted(
    transaction: &DatabaseTransaction,
    invite: invite::Model,
    member: &membership::Model,
) -> ApiResult<()> {
    let mut invite = invite.into_active_model();
    invite.status = Set(InviteStatus::Accepted);
    // Erasing the player finds the invite, and its email, by this id.
    invite.player_id = Set((member.role == Role::Player).then_some(member.id));
    invite.update(transaction).await?;
    Ok(())
}
