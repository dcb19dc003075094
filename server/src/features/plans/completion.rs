use std::collections::HashMap;

use super::listing::PlanItem;
use super::schedule::{Schedule, load_schedule, load_schedules};
use crate::domain::calendar::{DateRange, add_days, get_week_start};
use crate::features::players::PlayerIdentity;
use crate::features::roster::queries::{MemberOrder, find_active_player, select_active_players};
use crate::http::fields::validate_date;
use crate::prelude::*;

/// This week and the next two, so that a device still has today's work after days offline.
const ASSIGNED_WORK_DAYS: i64 = 21;

/// Reps by player id, local date and drill id.
type LoggedReps = HashMap<(Uuid, NaiveDate, Uuid), i64>;

#[derive(Serialize, ToSchema)]
pub struct WorkDay {
    date: NaiveDate,
    items: Vec<AssignedItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AssignedItem {
    #[serde(flatten)]
    item: PlanItem,
    logged_reps: i64,
    is_complete: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct CompletionQuery {
    /// A date in the week to show. The default is today, or the plan's date nearest to it.
    #[validate(custom(function = validate_date))]
    date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanCompletion {
    today: NaiveDate,
    week_start: NaiveDate,
    rows: Vec<CompletionRow>,
}

#[derive(Serialize, ToSchema)]
struct CompletionRow {
    #[serde(flatten)]
    player: PlayerIdentity,
    days: Vec<WorkDay>,
}

/// Get one week of a plan's players-by-days grid
///
/// Players and parents get only the rows of their own players.
#[utoipa::path(get, path = "/plans/{id}/completion", params(("id" = Uuid, Path), CompletionQuery),
    responses((status = 200, description = "The grid", body = PlanCompletion)))]
pub async fn get_plan_completion(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
    ValidQuery(query): ValidQuery<CompletionQuery>,
) -> ApiResult<Json<PlanCompletion>> {
    let schedules = [load_schedule(&state.database, caller.team.id, id).await?];
    let (plan, today) = (&schedules[0].plan, caller.team_today());
    let week =
        DateRange::week_of(query.date.unwrap_or(today.clamp(plan.start_date, plan.end_date)));
    let players =
        select_active_players(caller.team.id).order_by_member_name().all(&state.database).await?;
    let logged_reps =
        sum_logged_reps(&state.database, session::Column::TeamId.eq(caller.team.id), week).await?;

    let rows = players
        .iter()
        .filter(|player| caller.can_view_private_data(player.id))
        .map(|player| CompletionRow {
            player: player.into(),
            days: list_work_days(&schedules, player, week, &logged_reps),
        })
        .filter(|row| row.days.iter().any(|day| !day.items.is_empty()));
    Ok(Json(PlanCompletion { today, week_start: week.start, rows: rows.collect() }))
}

/// List a player's work from all plans, for the three weeks from this Monday
#[utoipa::path(get, path = "/players/{id}/assigned-work", params(("id" = Uuid, Path)),
    responses((status = 200, description = "One entry a day", body = List<WorkDay>)))]
pub async fn list_assigned_work(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<List<WorkDay>>> {
    let player = find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_private_access(player_id)?;
    let start = get_week_start(player.get_local_date(caller.now));
    let dates = DateRange { start, end: add_days(start, ASSIGNED_WORK_DAYS - 1) };
    let schedules =
        load_schedules(&state.database, caller.team.id, plan::Column::EndDate.gte(start)).await?;
    let logged_reps =
        sum_logged_reps(&state.database, session::Column::PlayerId.eq(player_id), dates).await?;
    Ok(Json(List { items: list_work_days(&schedules, &player, dates, &logged_reps) }))
}

fn list_work_days(
    schedules: &[Schedule],
    player: &membership::Model,
    dates: DateRange,
    logged_reps: &LoggedReps,
) -> Vec<WorkDay> {
    let build_day = |date| {
        let items = schedules.iter().flat_map(|schedule| schedule.list_items(player, date)).map(
            |entry @ (item, _)| {
                let logged_reps =
                    logged_reps.get(&(player.id, date, item.drill_id)).copied().unwrap_or(0);
                AssignedItem {
                    item: entry.into(),
                    logged_reps,
                    is_complete: logged_reps >= item.target_reps.into(),
                }
            },
        );
        WorkDay { date, items: items.collect() }
    };
    dates.iter_days().map(build_day).collect()
}

async fn sum_logged_reps(
    database: &impl ConnectionTrait,
    session_filter: Expr,
    dates: DateRange,
) -> ApiResult<LoggedReps> {
    let rows: Vec<(Uuid, NaiveDate, Uuid, i32)> = session::Entity::find()
        .select_only()
        .columns([
            session::Column::PlayerId,
            session::Column::LocalDate,
            session::Column::DrillId,
            session::Column::Reps,
        ])
        .filter(session_filter)
        .filter(session::Column::LocalDate.between(dates.start, dates.end))
        .into_tuple()
        .all(database)
        .await?;
    Ok(rows
        .into_iter()
        .map(|(player_id, date, drill_id, reps)| ((player_id, date, drill_id), i64::from(reps)))
        .into_grouping_map()
        .sum())
}
