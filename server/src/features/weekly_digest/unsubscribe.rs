use askama::Template;
use axum::response::Html;

use crate::features::notifications::preferences::store_preferences;
use crate::http::client_ip::SignedOutClient;
use crate::http::notice_page::render_notice_page;
use crate::prelude::*;

#[derive(Template)]
#[template(path = "pages/unsubscribe.html")]
struct UnsubscribePage;

/// Show the page that a digest's unsubscribe link leads to
///
/// It changes nothing, because mail scanners follow links.
#[utoipa::path(get, path = "/weekly-digests/{id}/unsubscribe", security(()),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "A form", body = String, content_type = "text/html")))]
pub async fn show_unsubscribe_page() -> ApiResult<Html<String>> {
    Ok(Html(UnsubscribePage.render()?))
}

/// Turn the weekly digest off for its recipient, as RFC 8058's one-click request does
#[utoipa::path(post, path = "/weekly-digests/{id}/unsubscribe", security(()),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "Unsubscribed",
        body = String, content_type = "text/html")))]
pub async fn unsubscribe_from_digest(
    State(state): State<AppState>,
    _: SignedOutClient,
    Path(id): Path<Uuid>,
) -> ApiResult<Html<String>> {
    let Some(digest) = weekly_digest::Entity::find_by_id(id).one(&state.database).await? else {
        return render_notice_page(
            "This link no longer works",
            "You can turn the weekly email off in Cagework, under Me, then Notifications.",
        );
    };
    let changes = notification_preference::ActiveModel {
        membership_id: Set(digest.membership_id),
        weekly_digest: Set(false),
        ..Default::default()
    };
    store_preferences(&state.database, changes).await?;
    render_notice_page(
        "You’re unsubscribed",
        "You can turn the weekly email back on in Cagework, under Me, then Notifications.",
    )
}
