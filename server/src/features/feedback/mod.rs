//! Coaches' comments on sessions. The player, linked parents and all coaches see each one, so no
//! adult can write to a child in private.

use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::players::MemberName;
use crate::features::roster::links::find_player_contact_ids;
use crate::features::roster::queries::find_active_player;
use crate::features::sessions::queries::{find_session, find_session_for_reference};
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(list_feedback, create_feedback))
        .routes(routes!(delete_feedback))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct NewFeedback {
    #[schema(min_length = 1, max_length = 2000)]
    #[validate(length(min = 1, max = 2000))]
    body: String,
    /// A video of the session. It goes together with `positionSec`.
    media_id: Option<Uuid>,
    #[schema(minimum = 0, maximum = 61)]
    #[validate(range(min = 0.0, max = 61.0))]
    position_sec: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Feedback {
    id: Uuid,
    author_id: Uuid,
    author_name: String,
    body: String,
    media_id: Option<Uuid>,
    position_sec: Option<f64>,
    created_at: DateTime<Utc>,
}

#[derive(DerivePartialModel)]
#[sea_orm(entity = "feedback::Entity")]
struct FeedbackRow {
    #[sea_orm(nested)]
    comment: feedback::Model,
    #[sea_orm(nested)]
    author: MemberName,
}

/// List the feedback on a session
#[utoipa::path(get, path = "/sessions/{id}/feedback", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The oldest first", body = List<Feedback>)))]
async fn list_feedback(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
) -> ApiResult<Json<List<Feedback>>> {
    let session = find_session(&state.database, caller.team.id, session_id).await?;
    caller.require_private_access(session.player_id)?;
    Ok(Json(List {
        items: load_feedback(&state.database, feedback::Column::SessionId.eq(session_id)).await?,
    }))
}

/// Comment on a session, optionally at a moment of its video
#[utoipa::path(post, path = "/sessions/{id}/feedback", params(("id" = Uuid, Path)),
    request_body = NewFeedback,
    responses((status = 201, description = "The comment", body = Feedback)))]
async fn create_feedback(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
    ValidJson(body): ValidJson<NewFeedback>,
) -> ApiResult<(StatusCode, Json<Feedback>)> {
    let transaction = state.database.begin().await?;
    let player_id =
        find_session_for_reference(&transaction, caller.team.id, session_id).await?.player_id;
    caller.require_coach()?;
    let player = find_active_player(&transaction, caller.team.id, player_id).await?;
    let position_sec = resolve_position(&transaction, session_id, &body).await?;

    let feedback_id = Uuid::new_v4();
    let comment = feedback::Model {
        id: feedback_id,
        session_id,
        author_id: caller.id,
        body: body.body,
        media_id: body.media_id,
        position_sec,
        created_at: caller.now,
    };
    comment.into_active_model().insert(&transaction).await?;
    let subject =
        NotificationSubject::Feedback { actor_id: caller.id, player_id, session_id, feedback_id };
    let recipient_ids = find_player_contact_ids(&transaction, &player).await?;
    send_notifications(&transaction, recipient_ids, subject, caller.now).await?;
    publish_event(&transaction, caller.team.id, Event::FeedbackChanged { session_id, player_id })
        .await?;
    let comment =
        load_feedback(&transaction, feedback::Column::Id.eq(feedback_id)).await?.remove(0);
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(comment)))
}

/// Delete a comment: a coach their own, an admin any
#[utoipa::path(delete, path = "/feedback/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Deleted")))]
async fn delete_feedback(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let (comment, session) = feedback::Entity::find_by_id(id)
        .filter(session::Column::TeamId.eq(caller.team.id))
        .find_both_related(session::Entity)
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("feedback"))?;
    caller.require_coach()?;
    if comment.author_id != caller.id {
        caller.require_admin()?;
    }
    comment.delete(&state.database).await?;
    publish_event(
        &state.database,
        caller.team.id,
        Event::FeedbackChanged { session_id: session.id, player_id: session.player_id },
    )
    .await?;
    Ok(NoContent)
}

/// Clamps the position, because a device's player can report slightly past the video's end.
async fn resolve_position(
    transaction: &DatabaseTransaction,
    session_id: Uuid,
    body: &NewFeedback,
) -> ApiResult<Option<f64>> {
    let (media_id, position_sec) = match (body.media_id, body.position_sec) {
        (None, None) => return Ok(None),
        (Some(media_id), Some(position_sec)) => (media_id, position_sec),
        _ => {
            return Err(ApiError::invalid_field(
                "positionSec",
                "positionSec and mediaId must be sent together",
            ));
        }
    };
    let video = media::Entity::find_by_id(media_id)
        .filter(media::Column::SessionId.eq(session_id))
        .one(transaction)
        .await?;
    let duration_sec =
        video.and_then(|video| video.duration_sec).ok_or_else(|| ApiError::not_found("media"))?;
    Ok(Some(position_sec.min(duration_sec)))
}

async fn load_feedback(
    database: &impl ConnectionTrait,
    feedback_filter: Expr,
) -> ApiResult<Vec<Feedback>> {
    let rows = feedback::Entity::find()
        .inner_join(membership::Entity)
        .filter(feedback_filter)
        .order_by_asc(feedback::Column::CreatedAt)
        .into_partial_model()
        .all(database)
        .await?;
    let comments = rows.into_iter().map(|FeedbackRow { comment, author }| Feedback {
        id: comment.id,
        author_id: comment.author_id,
        author_name: author.into_visible_name(),
        body: comment.body,
        media_id: comment.media_id,
        position_sec: comment.media_id.and(comment.position_sec),
        created_at: comment.created_at,
    });
    Ok(comments.collect())
}
