//! The team feed. Its items are derived from sessions on read; none is stored.

use crate::features::sessions::loading::{load_session, load_summaries};
use crate::features::sessions::queries::select_team_sessions;
use crate::features::sessions::{FeedMilestone, FeedPersonalBest, SessionSummary};
use crate::http::paging::{Page, PageQuery};
use crate::prelude::*;

/// Exceeds the items that one session can have: itself, 4 bests and 8 milestones.
const SORT_KEYS_PER_SESSION: i64 = 16;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(list_feed_items))
        .routes(routes!(list_session_feed_items))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum FeedItemKind {
    Session,
    #[serde(rename = "pb")]
    PersonalBest,
    Milestone,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FeedItem {
    /// Equals the session's id if `kind` is `session`.
    id: Uuid,
    kind: FeedItemKind,
    player_id: Uuid,
    player_name: String,
    session: SessionSummary,
    #[serde(skip_serializing_if = "Option::is_none")]
    personal_best: Option<FeedPersonalBest>,
    #[serde(skip_serializing_if = "Option::is_none")]
    milestone: Option<FeedMilestone>,
    #[serde(skip)]
    sort_key: i64,
}

/// List the feed
///
/// A best or a milestone is directly above the session that earned it.
#[utoipa::path(get, path = "/feed", params(PageQuery),
    responses((status = 200, description = "The last received first", body = Page<FeedItem>)))]
async fn list_feed_items(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<FeedItem>>> {
    let last_sequence = (page.cursor() - 1) / SORT_KEYS_PER_SESSION;
    let query = select_team_sessions(caller.team.id)
        .filter(session::Column::ReceiptSequence.lte(last_sequence))
        .order_by_desc(session::Column::ReceiptSequence)
        .limit(page.row_limit());
    let sessions = load_summaries(&state.database, &caller, query).await?;
    let items = sessions
        .into_iter()
        .flat_map(build_feed_items)
        .filter(|item| item.sort_key < page.cursor());
    Ok(Json(page.build_page(items.collect(), |item| item.sort_key)))
}

/// List the feed items of one session, to update a loaded feed after an event
#[utoipa::path(get, path = "/sessions/{id}/feed-items", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The items in feed order", body = List<FeedItem>)))]
async fn list_session_feed_items(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<List<FeedItem>>> {
    let session = load_session(&state.database, &caller, id).await?;
    Ok(Json(List { items: build_feed_items(session.summary) }))
}

fn build_feed_items(session: SessionSummary) -> Vec<FeedItem> {
    let build_item = |id, kind, index: usize| FeedItem {
        id,
        kind,
        player_id: session.player.player_id,
        player_name: session.player.player_name.clone(),
        session: session.clone(),
        personal_best: None,
        milestone: None,
        sort_key: session.receipt_sequence * SORT_KEYS_PER_SESSION + index as i64,
    };
    let derive_id = |name: &str| Uuid::new_v5(&session.id, name.as_bytes());

    let mut items = vec![build_item(session.id, FeedItemKind::Session, 0)];
    for best in &session.personal_bests {
        let item = build_item(
            derive_id(&format!("{:?}", best.metric)),
            FeedItemKind::PersonalBest,
            items.len(),
        );
        items.push(FeedItem { personal_best: Some(best.clone()), ..item });
    }
    for milestone in &session.milestones {
        let item = build_item(derive_id(&milestone.kind), FeedItemKind::Milestone, items.len());
        items.push(FeedItem { milestone: Some(milestone.clone()), ..item });
    }
    items.reverse();
    items
}
