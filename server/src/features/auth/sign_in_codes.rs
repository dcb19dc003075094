use askama::Template;
use sea_orm::ExprTrait;

use super::find_user_by_email;
use super::tokens::{IssuedToken, issue_token};
use crate::entities::sign_in_code::Column;
use crate::features::invites::queries::select_open_invites;
use crate::http::client_ip::SignedOutClient;
use crate::http::fields::EmailAddress;
use crate::infrastructure::mailer::Mail;
use crate::infrastructure::random_code::{generate_sign_in_code, normalize_code};
use crate::infrastructure::rate_limiter::{DAILY_SIGN_IN_CODES_PER_EMAIL, SIGN_IN_CODES_PER_EMAIL};
use crate::prelude::*;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Deserialize, ToSchema, Validate)]
pub struct SignInCodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CodeCredentials {
    email: EmailAddress,
    code: String,
}

#[derive(Template)]
enum CodeMail<'a> {
    #[template(path = "mail/sign_in_code.txt")]
    Text { code: &'a str },
    #[template(path = "mail/sign_in_code.html")]
    Html { code: &'a str },
}

/// Mail a sign-in code
///
/// Answers 404 `invite_not_found` for an email with neither an account nor a pending invite.
#[utoipa::path(post, path = "/auth/code", security(()), request_body = SignInCodeRequest,
    responses((status = 204, description = "The mail server accepted the code")))]
pub async fn send_sign_in_code(
    State(state): State<AppState>,
    _: SignedOutClient,
    ValidJson(body): ValidJson<SignInCodeRequest>,
) -> ApiResult<NoContent> {
    let email = body.email.as_str();
    let has_account = find_user_by_email(&state.database, email).await?.is_some();
    if !has_account
        && !select_open_invites(email, state.clock.now()).exists(&state.database).await?
    {
        return Err(ApiError::not_found("invite"));
    }
    SIGN_IN_CODES_PER_EMAIL.record_hit(&state, email).await?;
    DAILY_SIGN_IN_CODES_PER_EMAIL.record_hit(&state, email).await?;

    let code = generate_sign_in_code();
    let mail = build_code_mail(email, &code)?;
    let code_hash = state.secret_hasher.hash_secret(code).await?;
    if let Err(error) = state.mailer.send_mail(mail).await {
        tracing::error!(%error, "cannot mail a sign-in code");
        SIGN_IN_CODES_PER_EMAIL.refund_hit(&state, email).await?;
        DAILY_SIGN_IN_CODES_PER_EMAIL.refund_hit(&state, email).await?;
        return Err(ApiError::unavailable(
            "mail_unavailable",
            "the SMTP server did not accept the sign-in code",
        ));
    }
    store_code_hash(&state, email, code_hash).await?;
    Ok(NoContent)
}

/// Exchange a sign-in code for a token
#[utoipa::path(post, path = "/auth/verify", security(()), request_body = CodeCredentials,
    responses((status = 200, description = "Signed in", body = IssuedToken)))]
pub async fn verify_sign_in_code(
    State(state): State<AppState>,
    _: SignedOutClient,
    ValidJson(body): ValidJson<CodeCredentials>,
) -> ApiResult<Json<IssuedToken>> {
    let stored =
        record_attempt(&state, body.email.as_str()).await?.ok_or_else(create_expired_error)?;
    if !state.secret_hasher.verify_secret(normalize_code(&body.code), &stored.code_hash).await? {
        return Err(ApiError::rejected_field(
            "code_incorrect",
            "code",
            "code does not match the last code sent",
        ));
    }

    let transaction = state.database.begin().await?;
    let deletion = sign_in_code::Entity::delete_many()
        .filter(Column::Email.eq(&stored.email))
        .filter(Column::CodeHash.eq(stored.code_hash))
        .exec(&transaction)
        .await?;
    if deletion.rows_affected == 0 {
        return Err(create_expired_error());
    }
    let user = find_or_create_user(&transaction, stored.email, state.clock.now()).await?;
    let grant = auth_token::ActiveModel {
        user_id: Set(user.id),
        sign_in_method: Set(SignInMethod::Code),
        ..Default::default()
    };
    let token = issue_token(&transaction, &state, grant).await?;
    transaction.commit().await?;
    Ok(Json(token))
}

fn build_code_mail(email: &str, code: &str) -> ApiResult<Mail> {
    Ok(Mail {
        recipient: email.into(),
        subject: format!("{code} is your Cagework sign-in code"),
        text: CodeMail::Text { code }.render()?,
        html: CodeMail::Html { code }.render()?,
        unsubscribe_url: None,
    })
}

async fn store_code_hash(state: &AppState, email: &str, code_hash: String) -> ApiResult<()> {
    let code = sign_in_code::ActiveModel {
        email: Set(email.into()),
        code_hash: Set(code_hash),
        attempt_count: Set(0),
        expires_at: Set(state.clock.now() + CODE_LIFETIME),
    };
    let replace_previous = OnConflict::column(Column::Email)
        .update_columns([Column::CodeHash, Column::AttemptCount, Column::ExpiresAt])
        .to_owned();
    sign_in_code::Entity::insert(code).on_conflict(replace_previous).exec(&state.database).await?;
    Ok(())
}

/// Counts the attempt before the hash is verified, so that concurrent guesses share the limit.
async fn record_attempt(state: &AppState, email: &str) -> ApiResult<Option<sign_in_code::Model>> {
    let mut codes = sign_in_code::Entity::update_many()
        .col_expr(Column::AttemptCount, Column::AttemptCount.into_expr().add(1))
        .filter(Column::Email.eq(email))
        .filter(Column::AttemptCount.lt(MAX_ATTEMPT_COUNT))
        .filter(Column::ExpiresAt.gt(state.clock.now()))
        .exec_with_returning(&state.database)
        .await?;
    Ok(codes.pop())
}

async fn find_or_create_user(
    transaction: &DatabaseTransaction,
    email: String,
    now: DateTime<Utc>,
) -> ApiResult<user::Model> {
    if let Some(user) = find_user_by_email(transaction, &email).await? {
        return Ok(user);
    }
    let user = user::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email),
        password_hash: Set(None),
        created_at: Set(now),
    };
    Ok(user.insert(transaction).await?)
}

fn create_expired_error() -> ApiError {
    let message = format!("code has expired, was used, or had its {MAX_ATTEMPT_COUNT} attempts");
    ApiError::rejected_field("code_expired", "code", message)
}
