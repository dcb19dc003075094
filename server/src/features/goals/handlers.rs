use super::progress::{Goal, load_goals};
use super::settings::GoalSettings;
use crate::features::roster::queries::require_active_players;
use crate::prelude::*;

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct GoalListQuery {
    /// Selects the goals whose end date has passed, or has not. The default is all goals.
    is_finished: Option<bool>,
}

/// List the goals that the caller may see
#[utoipa::path(get, path = "/goals", params(GoalListQuery),
    responses((status = 200, description = "The goals, by end date", body = List<Goal>)))]
pub async fn list_goals(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidQuery(query): ValidQuery<GoalListQuery>,
) -> ApiResult<Json<List<Goal>>> {
    let today = caller.team_today();
    let end_date_filter = query.is_finished.map(|is_finished| {
        if is_finished { goal::Column::EndDate.lt(today) } else { goal::Column::EndDate.gte(today) }
    });
    let goals = load_goals(
        &state.database,
        caller.team.id,
        today,
        Condition::all().add_option(end_date_filter),
    )
    .await?;
    Ok(Json(goals.into_iter().filter(|goal| caller.can_view_goal(goal)).collect()))
}

/// Get a goal
#[utoipa::path(get, path = "/goals/{id}", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The goal", body = Goal)))]
pub async fn get_goal(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Goal>> {
    let goal = load_goal(&state, &caller, id).await?;
    if !caller.can_view_goal(&goal) {
        return Err(ApiError::access_denied("the goal has none of the parent's players"));
    }
    Ok(Json(goal))
}

/// Create a goal
#[utoipa::path(post, path = "/goals", request_body = GoalSettings,
    responses((status = 201, description = "The goal", body = Goal)))]
pub async fn create_goal(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(settings): ValidJson<GoalSettings>,
) -> ApiResult<(StatusCode, Json<Goal>)> {
    caller.require_coach()?;
    let id = Uuid::new_v4();
    let goal = goal::ActiveModel {
        id: Set(id),
        team_id: Set(caller.team.id),
        created_at: Set(caller.now),
        ..settings.to_columns()?
    };
    let participant_ids =
        require_active_players(&state.database, caller.team.id, settings.participant_ids).await?;

    let transaction = state.database.begin().await?;
    goal.insert(&transaction).await?;
    add_participants_and_commit(transaction, caller.team.id, id, participant_ids).await?;
    Ok((StatusCode::CREATED, Json(load_goal(&state, &caller, id).await?)))
}

/// Replace a goal's settings
#[utoipa::path(put, path = "/goals/{id}", params(("id" = Uuid, Path)), request_body = GoalSettings,
    responses((status = 200, description = "The goal", body = Goal)))]
pub async fn replace_goal(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(settings): ValidJson<GoalSettings>,
) -> ApiResult<Json<Goal>> {
    let stored = load_goal(&state, &caller, id).await?;
    caller.require_coach()?;
    let goal = goal::ActiveModel { id: Set(id), ..settings.to_columns()? };
    // A former player may stay a participant, and so keep their contribution.
    let added_ids = settings
        .participant_ids
        .iter()
        .copied()
        .filter(|id| !stored.participant_ids.contains(id))
        .collect();
    require_active_players(&state.database, caller.team.id, added_ids).await?;

    let transaction = state.database.begin().await?;
    goal.update(&transaction).await?;
    goal_participant::Entity::delete_many()
        .filter(goal_participant::Column::GoalId.eq(id))
        .exec(&transaction)
        .await?;
    add_participants_and_commit(transaction, caller.team.id, id, settings.participant_ids).await?;
    Ok(Json(load_goal(&state, &caller, id).await?))
}

/// Delete a goal
#[utoipa::path(delete, path = "/goals/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Deleted")))]
pub async fn delete_goal(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    load_goal(&state, &caller, id).await?;
    caller.require_coach()?;
    goal::Entity::delete_by_id(id).exec(&state.database).await?;
    publish_event(&state.database, caller.team.id, Event::GoalsChanged).await?;
    Ok(NoContent)
}

/// Join an open head-to-head
#[utoipa::path(put, path = "/goals/{id}/participation", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The goal", body = Goal)))]
pub async fn join_goal(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Goal>> {
    let goal = load_goal(&state, &caller, id).await?;
    caller.require_player()?;
    if !goal.is_open || goal.is_finished {
        return Err(ApiError::conflict(
            "goal_not_open",
            format!("goal {id} is closed or has ended"),
        ));
    }
    add_participants_and_commit(state.database.begin().await?, caller.team.id, id, vec![caller.id])
        .await?;
    Ok(Json(load_goal(&state, &caller, id).await?))
}

async fn load_goal(state: &AppState, caller: &CurrentMembership, id: Uuid) -> ApiResult<Goal> {
    let mut goals =
        load_goals(&state.database, caller.team.id, caller.team_today(), goal::Column::Id.eq(id))
            .await?;
    goals.pop().ok_or_else(|| ApiError::not_found("goal"))
}

async fn add_participants_and_commit(
    transaction: DatabaseTransaction,
    team_id: Uuid,
    goal_id: Uuid,
    player_ids: Vec<Uuid>,
) -> ApiResult<()> {
    let rows = player_ids.into_iter().map(|player_id| goal_participant::ActiveModel {
        goal_id: Set(goal_id),
        player_id: Set(player_id),
    });
    goal_participant::Entity::insert_many(rows).on_conflict_do_nothing().exec(&transaction).await?;
    publish_event(&transaction, team_id, Event::GoalsChanged).await?;
    Ok(transaction.commit().await?)
}
