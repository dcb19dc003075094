use super::queries::{load_invite_players, select_open_invites};
use crate::prelude::*;

/// A pending invite, as the verified owner of its email sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvite {
    id: Uuid,
    code: String,
    role: Role,
    team_name: String,
    expires_at: DateTime<Utc>,
    requires_guardian_consent: bool,
    /// The existing player that this invite is for.
    player: Option<InvitedPlayer>,
    /// The players that a parent may pick.
    linked_players: Vec<InvitedPlayer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvitedPlayer {
    id: Uuid,
    display_name: String,
    jersey_number: Option<i32>,
    position: Option<String>,
    throws: Option<ThrowingHand>,
}

impl From<&membership::Model> for InvitedPlayer {
    fn from(player: &membership::Model) -> Self {
        Self {
            id: player.id,
            display_name: player.display_name.clone(),
            jersey_number: player.jersey_number,
            position: player.position.clone(),
            throws: player.throws,
        }
    }
}

pub async fn list_received_invites(
    state: &AppState,
    email: &str,
) -> ApiResult<Vec<ReceivedInvite>> {
    let database = &state.database;
    let rows = select_open_invites(email, state.clock.now())
        .order_by_asc(invite::Column::CreatedAt)
        .find_both_related(team::Entity)
        .all(database)
        .await?;
    let linked_players =
        load_invite_players(database, rows.iter().map(|(invite, _)| invite.id).collect()).await?;
    let player_ids = rows.iter().filter_map(|(invite, _)| invite.player_id).collect_vec();
    let players = membership::Entity::find()
        .filter(membership::Column::Id.eq_any(player_ids))
        .all(database)
        .await?;

    let invites = rows.into_iter().map(|(invite, team)| ReceivedInvite {
        requires_guardian_consent: invite.requires_guardian_consent(&team),
        player: players.iter().find(|player| Some(player.id) == invite.player_id).map(Into::into),
        linked_players: linked_players
            .get(&invite.id)
            .into_iter()
            .flatten()
            .map(Into::into)
            .collect(),
        id: invite.id,
        code: invite.code,
        role: invite.role,
        team_name: team.name,
        expires_at: invite.expires_at,
    });
    Ok(invites.collect())
}
