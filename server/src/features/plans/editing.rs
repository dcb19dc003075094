use super::listing::Plan;
use super::schedule::load_schedule;
use super::settings::{PlanSettings, load_item_drills};
use crate::features::roster::queries::require_active_players;
use crate::http::fields::require_date_order;
use crate::prelude::*;

/// Create a plan
#[utoipa::path(post, path = "/plans", request_body = PlanSettings,
    responses((status = 201, description = "The plan", body = Plan)))]
pub async fn create_plan(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(settings): ValidJson<PlanSettings>,
) -> ApiResult<(StatusCode, Json<Plan>)> {
    caller.require_coach()?;
    let id = Uuid::new_v4();
    let plan = plan::ActiveModel {
        id: Set(id),
        team_id: Set(caller.team.id),
        created_at: Set(caller.now),
        ..build_columns(&settings)?
    };
    let transaction = state.database.begin().await?;
    plan.insert(&transaction).await?;
    let plan = store_revision(&transaction, &caller, id, settings.start_date, settings).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(plan)))
}

/// Replace a plan's settings from today on
#[utoipa::path(put, path = "/plans/{id}", params(("id" = Uuid, Path)), request_body = PlanSettings,
    responses((status = 200, description = "The plan", body = Plan)))]
pub async fn replace_plan(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidJson(settings): ValidJson<PlanSettings>,
) -> ApiResult<Json<Plan>> {
    let today = caller.team_today();
    let transaction = state.database.begin().await?;
    let stored = lock_editable_plan(&transaction, &caller, id).await?;
    require_unchanged_past(&stored, &settings, today)?;
    plan::ActiveModel { id: Set(id), ..build_columns(&settings)? }.update(&transaction).await?;
    plan_revision::Entity::delete_many()
        .filter(plan_revision::Column::PlanId.eq(id))
        .filter(plan_revision::Column::EffectiveDate.gte(today))
        .exec(&transaction)
        .await?;
    let plan = store_revision(&transaction, &caller, id, today, settings).await?;
    transaction.commit().await?;
    Ok(Json(plan))
}

/// Delete a plan; the sessions that were logged for it remain
#[utoipa::path(delete, path = "/plans/{id}", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Deleted")))]
pub async fn delete_plan(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    lock_editable_plan(&transaction, &caller, id).await?.delete(&transaction).await?;
    publish_event(&transaction, caller.team.id, Event::PlansChanged).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

async fn lock_editable_plan(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    id: Uuid,
) -> ApiResult<plan::Model> {
    let plan = plan::Entity::find_by_id(id)
        .filter(plan::Column::TeamId.eq(caller.team.id))
        .lock_exclusive()
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("plan"))?;
    caller.require_coach()?;
    Ok(plan)
}

fn build_columns(settings: &PlanSettings) -> ApiResult<plan::ActiveModel> {
    require_date_order("endDate", settings.start_date, settings.end_date)?;
    Ok(plan::ActiveModel {
        name: Set(settings.name.clone()),
        start_date: Set(settings.start_date),
        end_date: Set(settings.end_date),
        ..Default::default()
    })
}

fn require_unchanged_past(
    stored: &plan::Model,
    settings: &PlanSettings,
    today: NaiveDate,
) -> ApiResult<()> {
    for (field, old_date, new_date) in [
        ("startDate", stored.start_date, settings.start_date),
        ("endDate", stored.end_date, settings.end_date),
    ] {
        if old_date != new_date && old_date.min(new_date) < today {
            let message = format!(
                "{field} cannot move from {old_date} to {new_date}, which changes past days"
            );
            return Err(ApiError::rejected_field("plan_past_locked", field, message));
        }
    }
    Ok(())
}

async fn store_revision(
    transaction: &DatabaseTransaction,
    caller: &CurrentMembership,
    plan_id: Uuid,
    effective_date: NaiveDate,
    settings: PlanSettings,
) -> ApiResult<Plan> {
    load_item_drills(transaction, caller.team.id, &settings.items).await?;
    let player_ids =
        require_active_players(transaction, caller.team.id, settings.player_ids).await?;

    let revision_id = Uuid::new_v4();
    plan_revision::Model { id: revision_id, plan_id, effective_date }
        .into_active_model()
        .insert(transaction)
        .await?;
    let items = (0..).zip(settings.items).map(|(sort_index, item)| plan_item::ActiveModel {
        id: Set(Uuid::new_v4()),
        revision_id: Set(revision_id),
        sort_index: Set(sort_index),
        drill_id: Set(item.drill_id),
        target_reps: Set(item.target_reps),
        weekdays: Set(item.weekdays.into_iter().collect()),
    });
    plan_item::Entity::insert_many(items).exec(transaction).await?;
    let players = player_ids
        .into_iter()
        .map(|player_id| plan_player::Model { revision_id, player_id }.into_active_model());
    plan_player::Entity::insert_many(players).exec(transaction).await?;

    publish_event(transaction, caller.team.id, Event::PlansChanged).await?;
    Ok(Plan::new(&load_schedule(transaction, caller.team.id, plan_id).await?, caller))
}
