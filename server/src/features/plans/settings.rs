use std::collections::{BTreeSet, HashMap};

use validator::ValidationError;

use crate::domain::arm_care::{THROW_CATEGORIES, WEEKLY_THROW_LIMIT};
use crate::features::drills::queries::select_catalog;
use crate::http::fields::{create_violation, validate_date};
use crate::prelude::*;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PlanSettings {
    #[schema(min_length = 1, max_length = 80)]
    #[validate(length(min = 1, max = 80))]
    pub name: String,
    #[validate(custom(function = validate_date))]
    pub start_date: NaiveDate,
    #[validate(custom(function = validate_date))]
    pub end_date: NaiveDate,
    /// Empty for the whole team, later joiners included.
    #[serde(default)]
    pub player_ids: Vec<Uuid>,
    #[schema(min_items = 1, max_items = 30)]
    #[validate(length(min = 1, max = 30), nested)]
    pub items: Vec<PlanItemSettings>,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PlanItemSettings {
    pub drill_id: Uuid,
    #[schema(minimum = 1, maximum = 1000)]
    #[validate(range(min = 1, max = 1000))]
    pub target_reps: i32,
    /// ISO weekday numbers: Monday is 1.
    #[validate(custom(function = validate_weekdays))]
    pub weekdays: BTreeSet<i32>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PlanDraft {
    #[validate(nested)]
    items: Vec<PlanItemSettings>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThrowLoad {
    weekly_throw_reps: i64,
    weekly_throw_limit: i64,
    exceeds_limit: bool,
}

/// Sum the throws that a draft plan assigns in a week
#[utoipa::path(post, path = "/plans/throw-load", request_body = PlanDraft,
    responses((status = 200, description = "The load", body = ThrowLoad)))]
pub async fn compute_throw_load(
    State(state): State<AppState>,
    caller: CurrentMembership,
    ValidJson(draft): ValidJson<PlanDraft>,
) -> ApiResult<Json<ThrowLoad>> {
    caller.require_coach()?;
    let drills = load_item_drills(&state.database, caller.team.id, &draft.items).await?;
    let weekly_throw_reps = draft
        .items
        .iter()
        .filter(|item| THROW_CATEGORIES.contains(&drills[&item.drill_id].category))
        .map(|item| i64::from(item.target_reps) * item.weekdays.len() as i64)
        .sum();
    Ok(Json(ThrowLoad {
        weekly_throw_reps,
        weekly_throw_limit: WEEKLY_THROW_LIMIT,
        exceeds_limit: weekly_throw_reps > WEEKLY_THROW_LIMIT,
    }))
}

/// Returns the drill of every item by id. Each must be one that the team's players can see.
pub async fn load_item_drills(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    items: &[PlanItemSettings],
) -> ApiResult<HashMap<Uuid, drill::Model>> {
    let ids = items.iter().map(|item| item.drill_id).unique().collect_vec();
    let drills =
        select_catalog(team_id).filter(drill::Column::Id.eq_any(ids.clone())).all(database).await?;
    if drills.len() != ids.len() {
        return Err(ApiError::not_found("drill"));
    }
    if let Some(drill) = drills.iter().find(|drill| !drill.shared) {
        return Err(ApiError::rejected_field(
            "drill_not_shared",
            "items",
            format!("items must use shared drills, got {}", drill.id),
        ));
    }
    Ok(drills.into_iter().map(|drill| (drill.id, drill)).collect())
}

fn validate_weekdays(weekdays: &BTreeSet<i32>) -> Result<(), ValidationError> {
    if !weekdays.is_empty() && weekdays.iter().all(|weekday| (1..=7).contains(weekday)) {
        return Ok(());
    }
    Err(create_violation("must hold one or more of the numbers 1 (Monday) to 7 (Sunday)"))
}
