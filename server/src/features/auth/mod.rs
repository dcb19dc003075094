//! Signing in by mailed code or password, and signing out.

mod password;
mod sign_in_codes;
pub mod tokens;

use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(sign_in_codes::send_sign_in_code))
        .routes(routes!(sign_in_codes::verify_sign_in_code))
        .routes(routes!(password::sign_in_with_password))
        .routes(routes!(password::set_password))
        .routes(routes!(tokens::revoke_current_token))
        .routes(routes!(tokens::revoke_all_tokens))
}

async fn find_user_by_email(
    database: &impl ConnectionTrait,
    email: &str,
) -> ApiResult<Option<user::Model>> {
    Ok(user::Entity::find().filter(user::Column::Email.eq(email)).one(database).await?)
}
