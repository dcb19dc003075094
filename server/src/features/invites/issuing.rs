use crate::infrastructure::random_code::generate_invite_code;
use crate::infrastructure::rate_limiter::INVITES_PER_TEAM;
use crate::jobs::queue::{Job, enqueue_job};
use crate::prelude::*;

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(14);

pub struct InviteDraft {
    pub email: String,
    pub role: Role,
    pub player_id: Option<Uuid>,
    pub linked_player_ids: Vec<Uuid>,
}

pub async fn count_team_invite(
    transaction: &DatabaseTransaction,
    state: &AppState,
    team_id: Uuid,
) -> ApiResult<()> {
    INVITES_PER_TEAM.record_hit_on(transaction, state, &team_id.to_string()).await
}

/// Stores the invite and queues its mail.
pub async fn issue_invite(
    transaction: &DatabaseTransaction,
    team_id: Uuid,
    draft: InviteDraft,
    now: DateTime<Utc>,
) -> ApiResult<invite::Model> {
    if let Some(player_id) = draft.player_id {
        revoke_player_invites(transaction, player_id).await?;
    }
    let invite = invite::ActiveModel {
        team_id: Set(team_id),
        email: Set(draft.email),
        role: Set(draft.role),
        player_id: Set(draft.player_id),
        created_at: Set(now),
        ..prepare_delivery(transaction, Uuid::new_v4(), now).await?
    };
    let invite = invite.insert(transaction).await?;
    let links = draft.linked_player_ids.into_iter().map(|player_id| invite_link::ActiveModel {
        invite_id: Set(invite.id),
        player_id: Set(player_id),
    });
    invite_link::Entity::insert_many(links).exec(transaction).await?;
    Ok(invite)
}

/// Queues the invite's mail, and returns its new code and expiry for the caller to store.
pub async fn prepare_delivery(
    transaction: &DatabaseTransaction,
    invite_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<invite::ActiveModel> {
    enqueue_job(transaction, Job::SendInvite { invite_id }, now).await?;
    Ok(invite::ActiveModel {
        id: Set(invite_id),
        code: Set(generate_unused_code(transaction).await?),
        delivery_status: Set(DeliveryStatus::Queued),
        expires_at: Set(now + INVITE_LIFETIME),
        ..Default::default()
    })
}

/// Revokes the pending invites with which `member` could take their role back after losing it.
/// A player invite to the same address stays, because it can be a sibling's.
pub async fn revoke_role_invites(
    transaction: &DatabaseTransaction,
    member: &membership::Model,
) -> ApiResult<()> {
    let user = member.find_related(user::Entity).one(transaction).await?;
    let Some(user) = user.filter(|_| member.role != Role::Player) else { return Ok(()) };
    let grants_role = Condition::all()
        .add(invite::Column::TeamId.eq(member.team_id))
        .add(invite::Column::Email.eq(user.email))
        .add(invite::Column::Role.eq(member.role));
    revoke_invites_where(transaction, grants_role).await
}

pub async fn revoke_player_invites(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
) -> ApiResult<()> {
    revoke_invites_where(transaction, invite::Column::PlayerId.eq(player_id).into()).await
}

async fn revoke_invites_where(
    transaction: &DatabaseTransaction,
    invite_filter: Condition,
) -> ApiResult<()> {
    invite::Entity::update_many()
        .set(invite::ActiveModel { status: Set(InviteStatus::Revoked), ..Default::default() })
        .filter(invite_filter)
        .filter(invite::Column::Status.eq(InviteStatus::Pending))
        .exec(transaction)
        .await?;
    Ok(())
}

async fn generate_unused_code(transaction: &DatabaseTransaction) -> ApiResult<String> {
    loop {
        let code = generate_invite_code();
        if !invite::Entity::find()
            .filter(invite::Column::Code.eq(&code))
            .exists(transaction)
            .await?
        {
            return Ok(code);
        }
    }
}
