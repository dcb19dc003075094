use super::require_own_player;
use crate::authorization::AccountOwner;
use crate::entities::pairing_code::Column;
use crate::features::auth::tokens::{IssuedToken, issue_token};
use crate::http::client_ip::SignedOutClient;
use crate::http::fields::discard_empty_text;
use crate::infrastructure::random_code::{generate_pairing_code, normalize_code};
use crate::infrastructure::rate_limiter::WRONG_CODES_PER_IP;
use crate::prelude::*;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const DIGEST_PURPOSE: &str = "pairing code";

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewPairingCode {
    /// The label in the list of paired devices.
    #[schema(max_length = 80)]
    #[validate(length(max = 80))]
    device_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PairingCode {
    code: String,
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PairingCredentials {
    code: String,
}

/// Create a pairing code for one of the user's own players
///
/// It works once, for 10 minutes, and replaces the player's previous code.
#[utoipa::path(post, path = "/players/{id}/pairing-code", params(("id" = Uuid, Path)),
    request_body = NewPairingCode,
    responses((status = 201, description = "The code", body = PairingCode)))]
pub async fn create_pairing_code(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    Path(player_id): Path<Uuid>,
    ValidJson(body): ValidJson<NewPairingCode>,
) -> ApiResult<(StatusCode, Json<PairingCode>)> {
    require_own_player(&state, &caller, player_id).await?;
    let (code, expires_at) = (generate_pairing_code(), state.clock.now() + CODE_LIFETIME);
    let row = pairing_code::ActiveModel {
        membership_id: Set(player_id),
        code_digest: Set(state.signer.compute_digest(DIGEST_PURPOSE, &code)?),
        device_name: Set(discard_empty_text(body.device_name)),
        expires_at: Set(expires_at),
    };
    let replace_previous = OnConflict::column(Column::MembershipId)
        .update_columns([Column::CodeDigest, Column::DeviceName, Column::ExpiresAt])
        .to_owned();
    pairing_code::Entity::insert(row).on_conflict(replace_previous).exec(&state.database).await?;
    Ok((StatusCode::CREATED, Json(PairingCode { code, expires_at })))
}

/// Exchange a pairing code for a token that is limited to one player
#[utoipa::path(post, path = "/auth/pair", security(()), request_body = PairingCredentials,
    responses((status = 200, description = "Signed in", body = IssuedToken)))]
pub async fn pair_device(
    State(state): State<AppState>,
    client: SignedOutClient,
    ValidJson(body): ValidJson<PairingCredentials>,
) -> ApiResult<Json<IssuedToken>> {
    let create_code_error = || {
        ApiError::rejected_field("pairing_code_invalid", "code", "code is unknown, used or expired")
    };
    WRONG_CODES_PER_IP.record_hit(&state, &client.ip_address).await?;
    let code_digest = state.signer.compute_digest(DIGEST_PURPOSE, &normalize_code(&body.code))?;
    let transaction = state.database.begin().await?;
    let code = pairing_code::Entity::delete_many()
        .filter(Column::CodeDigest.eq(code_digest))
        .filter(Column::ExpiresAt.gt(state.clock.now()))
        .exec_with_returning(&transaction)
        .await?
        .pop()
        .ok_or_else(create_code_error)?;
    let player = membership::Entity::find_by_id(code.membership_id).one(&transaction).await?;
    let grant = auth_token::ActiveModel {
        user_id: Set(player.and_then(|player| player.user_id).ok_or_else(create_code_error)?),
        sign_in_method: Set(SignInMethod::Pairing),
        paired_membership_id: Set(Some(code.membership_id)),
        device_name: Set(code.device_name),
        ..Default::default()
    };
    let token = issue_token(&transaction, &state, grant).await?;
    transaction.commit().await?;
    WRONG_CODES_PER_IP.refund_hit(&state, &client.ip_address).await?;
    Ok(Json(token))
}
