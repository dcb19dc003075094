use super::schedule::{Schedule, load_schedules};
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum PlanStatus {
    Upcoming,
    Active,
    Finished,
}

/// A plan as its latest revision defines it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    id: Uuid,
    name: String,
    start_date: NaiveDate,
    end_date: NaiveDate,
    status: PlanStatus,
    /// Empty for the whole team. Players and parents get only their own players.
    player_ids: Vec<Uuid>,
    items: Vec<PlanItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanItem {
    id: Uuid,
    drill_id: Uuid,
    drill_name: String,
    category: Category,
    target_reps: i32,
    weekdays: Vec<i32>,
}

impl From<&(plan_item::Model, drill::Model)> for PlanItem {
    fn from((item, drill): &(plan_item::Model, drill::Model)) -> Self {
        Self {
            id: item.id,
            drill_id: drill.id,
            drill_name: drill.name.clone(),
            category: drill.category,
            target_reps: item.target_reps,
            weekdays: item.weekdays.clone(),
        }
    }
}

impl Plan {
    pub fn new(schedule: &Schedule, caller: &CurrentMembership) -> Self {
        let (plan, revision) = (&schedule.plan, schedule.latest_revision());
        let status = match caller.team_today() {
            today if today < plan.start_date => PlanStatus::Upcoming,
            today if today > plan.end_date => PlanStatus::Finished,
            _ => PlanStatus::Active,
        };
        Self {
            id: plan.id,
            name: plan.name.clone(),
            start_date: plan.start_date,
            end_date: plan.end_date,
            status,
            player_ids: revision
                .player_ids
                .iter()
                .copied()
                .filter(|id| caller.can_view_private_data(*id))
                .collect(),
            items: revision.items.iter().map(Into::into).collect(),
        }
    }
}

/// List the plans: all for a coach, and otherwise those of the caller's own players
#[utoipa::path(get, path = "/plans",
    responses((status = 200, description = "The latest start first", body = List<Plan>)))]
pub async fn list_plans(
    State(state): State<AppState>,
    caller: CurrentMembership,
) -> ApiResult<Json<List<Plan>>> {
    let schedules = load_schedules(&state.database, caller.team.id, Condition::all()).await?;
    let is_visible = |schedule: &&Schedule| {
        let player_ids = &schedule.latest_revision().player_ids;
        player_ids.is_empty() || player_ids.iter().any(|id| caller.can_view_private_data(*id))
    };
    Ok(Json(
        schedules.iter().filter(is_visible).map(|schedule| Plan::new(schedule, &caller)).collect(),
    ))
}
