use super::loading::{load_session, load_summaries};
use super::responses::{Session, SessionSummary};
use crate::features::roster::queries::find_active_player;
use crate::http::paging::{Page, PageQuery};
use crate::prelude::*;

/// Get a session with its notes
#[utoipa::path(get, path = "/sessions/{id}", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The session", body = Session)))]
pub async fn get_session(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Session>> {
    let session = load_session(&state.database, &caller, id).await?;
    caller.require_player_access(session.summary.player.player_id)?;
    Ok(Json(session))
}

/// List a player's sessions
#[utoipa::path(get, path = "/players/{id}/sessions", params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, description = "The last received first",
        body = Page<SessionSummary>)))]
pub async fn list_player_sessions(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<SessionSummary>>> {
    find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_player_access(player_id)?;
    let query = session::Entity::find()
        .filter(session::Column::PlayerId.eq(player_id))
        .filter(session::Column::ReceiptSequence.lt(page.cursor()))
        .order_by_desc(session::Column::ReceiptSequence)
        .limit(page.row_limit());
    let sessions = load_summaries(&state.database, &caller, query).await?;
    Ok(Json(page.build_page(sessions, |session| session.receipt_sequence)))
}
