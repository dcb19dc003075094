use super::wording::NotificationRow;
use crate::entities::notification::{Column, Relation};
use crate::http::paging::PageQuery;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPage {
    items: Vec<Notification>,
    next_cursor: Option<String>,
    unread_count: u64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Notification {
    id: Uuid,
    sequence: i64,
    kind: NotificationKind,
    title: String,
    body: String,
    player_id: Option<Uuid>,
    session_id: Option<Uuid>,
    goal_id: Option<Uuid>,
    is_read: bool,
    created_at: DateTime<Utc>,
}

impl From<NotificationRow> for Notification {
    fn from(row: NotificationRow) -> Self {
        let notification::Model {
            id,
            sequence,
            kind,
            player_id,
            session_id,
            goal_id,
            is_read,
            created_at,
            ..
        } = row.notification;
        let (title, body) = row.into_title_and_body();
        Self {
            id,
            sequence,
            kind,
            title,
            body,
            player_id,
            session_id,
            goal_id,
            is_read,
            created_at,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ReadMarker {
    /// The `sequence` of the newest notification that the user has seen.
    through_sequence: i64,
}

/// List the membership's notifications
#[utoipa::path(get, path = "/notifications", params(PageQuery),
    responses((status = 200, description = "The newest first", body = NotificationPage)))]
pub async fn list_notifications(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<NotificationPage>> {
    let rows: Vec<NotificationRow> = select_visible_notifications(&caller)
        .join_as(JoinType::LeftJoin, Relation::Actor.def(), "actor")
        .join_as(JoinType::LeftJoin, Relation::Player.def(), "player")
        .join(JoinType::LeftJoin, Relation::Session.def())
        .join(JoinType::LeftJoin, session::Relation::Drill.def())
        .join(JoinType::LeftJoin, Relation::Goal.def())
        .filter(Column::Sequence.lt(page.cursor()))
        .order_by_desc(Column::Sequence)
        .limit(page.row_limit())
        .into_partial_model()
        .all(&state.database)
        .await?;
    let unread_count = select_visible_notifications(&caller)
        .filter(Column::IsRead.eq(false))
        .count(&state.database)
        .await?;
    let page =
        page.build_page(rows.into_iter().map(Notification::from).collect(), |item| item.sequence);
    Ok(Json(NotificationPage { items: page.items, next_cursor: page.next_cursor, unread_count }))
}

/// Mark notifications as read
#[utoipa::path(put, path = "/notifications/read", request_body = ReadMarker,
    responses((status = 204, description = "Marked")))]
pub async fn mark_notifications_read(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(marker): ValidJson<ReadMarker>,
) -> ApiResult<NoContent> {
    notification::Entity::update_many()
        .col_expr(Column::IsRead, true.into())
        .filter(Column::RecipientId.eq(caller.id))
        .filter(Column::IsRead.eq(false))
        .filter(Column::Sequence.lte(marker.through_sequence))
        .exec(&state.database)
        .await?;
    Ok(NoContent)
}

/// A parent stops seeing notifications about a player when the link ends.
fn select_visible_notifications(caller: &CurrentMembership) -> Select<notification::Entity> {
    let query = notification::Entity::find().filter(Column::RecipientId.eq(caller.id));
    if caller.role != Role::Parent {
        return query;
    }
    query.filter(
        Condition::any()
            .add(Column::PlayerId.is_null())
            .add(Column::PlayerId.eq_any(caller.linked_player_ids.clone())),
    )
}
