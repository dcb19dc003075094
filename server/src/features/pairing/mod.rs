//! A child's own device, signed in to one player membership and nothing else of the account.

mod codes;
mod devices;

use crate::authorization::CurrentUser;
use crate::features::auth::tokens::revoke_tokens;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(codes::create_pairing_code))
        .routes(routes!(codes::pair_device))
        .routes(routes!(devices::list_paired_devices))
        .routes(routes!(devices::revoke_paired_device))
}

/// Revokes the member's paired devices and unused pairing code.
pub async fn revoke_pairings(
    transaction: &DatabaseTransaction,
    member: &membership::Model,
) -> ApiResult<()> {
    let Some(user_id) = member.user_id else { return Ok(()) };
    pairing_code::Entity::delete_by_id(member.id).exec(transaction).await?;
    revoke_tokens(transaction, user_id, auth_token::Column::PairedMembershipId.eq(member.id)).await
}

async fn require_own_player(
    state: &AppState,
    caller: &CurrentUser,
    player_id: Uuid,
) -> ApiResult<()> {
    match membership::Entity::find_by_id(player_id).one(&state.database).await? {
        Some(player) if player.is_active_player() && player.user_id == Some(caller.user.id) => {
            Ok(())
        }
        _ => Err(ApiError::not_found("player")),
    }
}
