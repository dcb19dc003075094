//! What an invite code reveals before its email is verified: the team's name and the role.

use askama::Template;
use axum::response::Html;

use super::mail::describe_role;
use super::queries::find_invite_by_code;
use crate::http::client_ip::SignedOutClient;
use crate::http::notice_page::render_notice_page;
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
pub struct InviteCode {
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvitePreview {
    team_name: String,
    role: Role,
}

#[derive(Template)]
#[template(path = "pages/invite.html")]
struct InvitePage<'a> {
    team_name: &'a str,
    role_phrase: &'a str,
    code: &'a str,
}

/// Look up an invite code
#[utoipa::path(post, path = "/invites/preview", security(()), request_body = InviteCode,
    responses((status = 200, description = "The invite is pending", body = InvitePreview)))]
pub async fn preview_invite(
    State(state): State<AppState>,
    client: SignedOutClient,
    ValidJson(body): ValidJson<InviteCode>,
) -> ApiResult<Json<InvitePreview>> {
    let (invite, team) = find_invite_by_code(&state, &client.ip_address, &body.code)
        .await?
        .ok_or_else(|| ApiError::not_found("invite_code"))?;
    invite.require_pending(state.clock.now())?;
    Ok(Json(InvitePreview { team_name: team.name, role: invite.role }))
}

/// Show the page that an invite's link leads to
#[utoipa::path(get, path = "/join/{code}", security(()), params(("code" = String, Path)),
    responses((status = 200, description = "The code, or why it does not work",
        body = String, content_type = "text/html")))]
pub async fn show_invite_page(
    State(state): State<AppState>,
    client: SignedOutClient,
    Path(code): Path<String>,
) -> ApiResult<Html<String>> {
    let Some((invite, team)) = find_invite_by_code(&state, &client.ip_address, &code).await? else {
        return render_notice_page(
            "We can’t find this invite",
            "Use the link in your newest invite email, or ask your coach to send another.",
        );
    };
    match invite.get_status(state.clock.now()) {
        InviteStatus::Pending => {
            let page = InvitePage {
                team_name: &team.name,
                role_phrase: describe_role(invite.role),
                code: &invite.code,
            };
            Ok(Html(page.render()?))
        }
        InviteStatus::Accepted => render_notice_page(
            "This invite was already used",
            "Open Cagework and sign in with your email.",
        ),
        InviteStatus::Revoked => {
            render_notice_page("This invite was canceled", "Ask your coach for a new one.")
        }
        InviteStatus::Expired => {
            render_notice_page("This invite has expired", "Ask your coach to send it again.")
        }
    }
}
