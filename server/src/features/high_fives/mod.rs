use crate::features::notifications::{NotificationSubject, send_notifications};
use crate::features::sessions::queries::find_session_for_reference;
use crate::prelude::*;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(add_high_five, remove_high_five))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HighFiveState {
    high_five_count: u64,
    has_high_fived: bool,
}

/// Give a high-five
#[utoipa::path(put, path = "/sessions/{id}/high-five", params(("id" = Uuid, Path)),
    responses((status = 200, description = "Given, now or earlier", body = HighFiveState)))]
async fn add_high_five(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
) -> ApiResult<Json<HighFiveState>> {
    let transaction = state.database.begin().await?;
    let session = find_session_for_reference(&transaction, caller.team.id, session_id).await?;
    let high_five = high_five::ActiveModel {
        session_id: Set(session_id),
        membership_id: Set(caller.id),
        created_at: Set(caller.now),
    };
    high_five::Entity::insert(high_five).on_conflict_do_nothing().exec(&transaction).await?;
    if session.player_id != caller.id {
        let subject = NotificationSubject::HighFive { actor_id: caller.id, session_id };
        send_notifications(&transaction, vec![session.player_id], subject, caller.now).await?;
    }
    let high_five_count = commit_high_five_change(transaction, &session).await?;
    Ok(Json(HighFiveState { high_five_count, has_high_fived: true }))
}

/// Take a high-five back
#[utoipa::path(delete, path = "/sessions/{id}/high-five", params(("id" = Uuid, Path)),
    responses((status = 200, description = "Removed, now or earlier", body = HighFiveState)))]
async fn remove_high_five(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(session_id): Path<Uuid>,
) -> ApiResult<Json<HighFiveState>> {
    let transaction = state.database.begin().await?;
    let session = find_session_for_reference(&transaction, caller.team.id, session_id).await?;
    high_five::Entity::delete_by_id((session_id, caller.id)).exec(&transaction).await?;
    let high_five_count = commit_high_five_change(transaction, &session).await?;
    Ok(Json(HighFiveState { high_five_count, has_high_fived: false }))
}

/// Returns the session's high-five count.
async fn commit_high_five_change(
    transaction: DatabaseTransaction,
    session: &session::Model,
) -> ApiResult<u64> {
    let high_five_count = high_five::Entity::find()
        .filter(high_five::Column::SessionId.eq(session.id))
        .count(&transaction)
        .await?;
    publish_event(
        &transaction,
        session.team_id,
        Event::HighFivesChanged { session_id: session.id },
    )
    .await?;
    transaction.commit().await?;
    Ok(high_five_count)
}
