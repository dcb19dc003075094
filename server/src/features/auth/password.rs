use super::find_user_by_email;
use super::tokens::{IssuedToken, issue_token, revoke_tokens};
use crate::authorization::{AccountOwner, CurrentUser};
use crate::http::client_ip::SignedOutClient;
use crate::http::fields::EmailAddress;
use crate::infrastructure::rate_limiter::WRONG_PASSWORDS_PER_EMAIL;
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordCredentials {
    email: EmailAddress,
    password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewPassword {
    #[schema(min_length = 8, max_length = 128)]
    #[validate(length(min = 8, max = 128))]
    password: String,
    /// Required if this device signed in with a password, and not with a code.
    current_password: Option<String>,
}

impl CurrentUser {
    pub fn requires_current_password(&self) -> bool {
        self.auth_token.sign_in_method == SignInMethod::Password
    }
}

/// Exchange a password for a token
#[utoipa::path(post, path = "/auth/password", security(()), request_body = PasswordCredentials,
    responses((status = 200, description = "Signed in", body = IssuedToken)))]
pub async fn sign_in_with_password(
    State(state): State<AppState>,
    _: SignedOutClient,
    ValidJson(body): ValidJson<PasswordCredentials>,
) -> ApiResult<Json<IssuedToken>> {
    let user_id = verify_password(&state, body.email.as_str(), body.password, "password").await?;
    let grant = auth_token::ActiveModel {
        user_id: Set(user_id),
        sign_in_method: Set(SignInMethod::Password),
        ..Default::default()
    };
    Ok(Json(issue_token(&state.database, &state, grant).await?))
}

/// Set or replace the password
///
/// Other devices that signed in with the old password are signed out.
#[utoipa::path(put, path = "/me/password", request_body = NewPassword,
    responses((status = 204, description = "Stored")))]
pub async fn set_password(
    State(state): State<AppState>,
    AccountOwner(caller): AccountOwner,
    ValidJson(body): ValidJson<NewPassword>,
) -> ApiResult<NoContent> {
    if caller.requires_current_password() {
        let current_password = body.current_password.unwrap_or_default();
        verify_password(&state, &caller.user.email, current_password, "currentPassword").await?;
    }
    let mut user = caller.user.into_active_model();
    user.password_hash = Set(Some(state.secret_hasher.hash_secret(body.password).await?));
    let other_password_tokens = Condition::all()
        .add(auth_token::Column::SignInMethod.eq(SignInMethod::Password))
        .add(auth_token::Column::Id.ne(caller.auth_token.id));

    let transaction = state.database.begin().await?;
    let user = user.update(&transaction).await?;
    revoke_tokens(&transaction, user.id, other_password_tokens).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Returns the user's id, or a 422 on `field`.
async fn verify_password(
    state: &AppState,
    email: &str,
    password: String,
    field: &str,
) -> ApiResult<Uuid> {
    WRONG_PASSWORDS_PER_EMAIL.record_hit(state, email).await?;
    if let Some(user) = find_user_by_email(&state.database, email).await?
        && let Some(hash) = &user.password_hash
        && state.secret_hasher.verify_secret(password, hash).await?
    {
        WRONG_PASSWORDS_PER_EMAIL.refund_hit(state, email).await?;
        return Ok(user.id);
    }
    Err(ApiError::rejected_field(
        "password_incorrect",
        field,
        format!("{field} does not match this email"),
    ))
}
