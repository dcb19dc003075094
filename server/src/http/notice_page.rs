use askama::Template;
use axum::response::Html;

use crate::error::ApiResult;

#[derive(Template)]
#[template(path = "pages/notice.html")]
struct NoticePage<'a> {
    title: &'a str,
    message: &'a str,
}

/// Renders the page that a link in a mail leads to when there is nothing more to do.
pub fn render_notice_page(title: &str, message: &str) -> ApiResult<Html<String>> {
    Ok(Html(NoticePage { title, message }.render()?))
}
