use std::collections::HashMap;

use crate::features::roster::queries::MemberOrder;
use crate::infrastructure::random_code::normalize_code;
use crate::infrastructure::rate_limiter::WRONG_CODES_PER_IP;
use crate::prelude::*;

impl invite::Model {
    pub fn get_status(&self, now: DateTime<Utc>) -> InviteStatus {
        match self.status {
            InviteStatus::Pending if self.expires_at <= now => InviteStatus::Expired,
            status => status,
        }
    }

    pub fn require_pending(&self, now: DateTime<Utc>) -> ApiResult<()> {
        let (code, message) = match self.get_status(now) {
            InviteStatus::Pending => return Ok(()),
            InviteStatus::Accepted => ("invite_used", "code belongs to an accepted invite"),
            InviteStatus::Revoked => ("invite_revoked", "code belongs to a revoked invite"),
            InviteStatus::Expired => ("invite_expired", "code belongs to an expired invite"),
        };
        Err(ApiError::rejected_field(code, "code", message))
    }

    pub fn requires_guardian_consent(&self, team: &team::Model) -> bool {
        self.role == Role::Player && team.level == TeamLevel::Youth
    }
}

/// The invites that `email` can accept now.
pub fn select_open_invites(email: &str, now: DateTime<Utc>) -> Select<invite::Entity> {
    invite::Entity::find()
        .filter(invite::Column::Email.eq(email))
        .filter(invite::Column::Status.eq(InviteStatus::Pending))
        .filter(invite::Column::ExpiresAt.gt(now))
}

/// The team's invites that are neither accepted nor revoked, expired ones included.
pub fn select_outstanding_invites(team_id: Uuid) -> Select<invite::Entity> {
    invite::Entity::find()
        .filter(invite::Column::TeamId.eq(team_id))
        .filter(invite::Column::Status.eq(InviteStatus::Pending))
}

/// An unknown code counts against the limit of `ip_address`.
pub async fn find_invite_by_code(
    state: &AppState,
    ip_address: &str,
    typed_code: &str,
) -> ApiResult<Option<(invite::Model, team::Model)>> {
    WRONG_CODES_PER_IP.record_hit(state, ip_address).await?;
    let invite_with_team = invite::Entity::find()
        .filter(invite::Column::Code.eq(normalize_code(typed_code)))
        .find_both_related(team::Entity)
        .one(&state.database)
        .await?;
    if invite_with_team.is_some() {
        WRONG_CODES_PER_IP.refund_hit(state, ip_address).await?;
    }
    Ok(invite_with_team)
}

/// The active players that each parent invite names, by invite id.
pub async fn load_invite_players(
    database: &impl ConnectionTrait,
    invite_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, Vec<membership::Model>>> {
    let links = invite_link::Entity::find()
        .filter(invite_link::Column::InviteId.eq_any(invite_ids))
        .order_by_member_name()
        .find_both_related(membership::Entity)
        .all(database)
        .await?;
    Ok(links
        .into_iter()
        .filter(|(_, player)| player.is_active_player())
        .map(|(link, player)| (link.invite_id, player))
        .into_group_map())
}
