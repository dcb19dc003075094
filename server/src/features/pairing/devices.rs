use super::require_own_player;
use crate::authorization::AccountOwner;
use crate::features::auth::tokens::{is_token_unexpired, revoke_tokens};
use crate::prelude::*;

#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "auth_token::Entity")]
#[serde(rename_all = "camelCase")]
pub struct PairedDevice {
    id: Uuid,
    device_name: Option<String>,
    created_at: DateTime<Utc>,
    last_used_at: DateTime<Utc>,
}

/// List the paired devices of one of the user's own players
#[utoipa::path(get, path = "/players/{id}/devices", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The newest first", body = List<PairedDevice>)))]
pub async fn list_paired_devices(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<List<PairedDevice>>> {
    require_own_player(&state, &caller, player_id).await?;
    let items = auth_token::Entity::find()
        .filter(auth_token::Column::PairedMembershipId.eq(player_id))
        .filter(is_token_unexpired(state.clock.now()))
        .order_by_desc(auth_token::Column::CreatedAt)
        .into_partial_model()
        .all(&state.database)
        .await?;
    Ok(Json(List { items }))
}

/// Sign a paired device out
#[utoipa::path(delete, path = "/players/{id}/devices/{deviceId}",
    params(("id" = Uuid, Path), ("deviceId" = Uuid, Path)),
    responses((status = 204, description = "Revoked")))]
pub async fn revoke_paired_device(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    Path((player_id, device_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    require_own_player(&state, &caller, player_id).await?;
    let is_device = Condition::all()
        .add(auth_token::Column::Id.eq(device_id))
        .add(auth_token::Column::PairedMembershipId.eq(player_id));
    revoke_tokens(&state.database, caller.user.id, is_device).await?;
    Ok(NoContent)
}
