use crate::entities::session::Column;
use crate::features::roster::queries::find_active_player;
use crate::prelude::*;

const MAX_HISTORY_POINTS: u64 = 100;

/// A player's last session of one drill, which prefills the next.
#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "session::Entity")]
#[serde(rename_all = "camelCase")]
pub struct RecentDrill {
    #[serde(skip)]
    receipt_sequence: i64,
    drill_id: Uuid,
    reps: i32,
    equipment_id: Option<Uuid>,
    exit_velo_mph: Option<f64>,
    throw_velo_mph: Option<f64>,
    distance_ft: Option<f64>,
    rep_time_sec: Option<f64>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MetricHistoryQuery {
    drill_id: Uuid,
    metric: Metric,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MetricPoint {
    session_id: Uuid,
    local_date: NaiveDate,
    value: f64,
}

/// List a player's last session of each drill
#[utoipa::path(get, path = "/players/{id}/recent-drills", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The last logged first", body = List<RecentDrill>)))]
pub async fn list_recent_drills(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
) -> ApiResult<Json<List<RecentDrill>>> {
    find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_player_access(player_id)?;
    let drills: Vec<RecentDrill> = session::Entity::find()
        .distinct_on([Column::DrillId])
        .filter(Column::PlayerId.eq(player_id))
        .order_by_asc(Column::DrillId)
        .order_by_desc(Column::ReceiptSequence)
        .into_partial_model()
        .all(&state.database)
        .await?;
    Ok(Json(drills.into_iter().sorted_by_key(|drill| drill.receipt_sequence).rev().collect()))
}

/// List a player's last 100 values of one metric in one drill
#[utoipa::path(get, path = "/players/{id}/metric-history",
    params(("id" = Uuid, Path), MetricHistoryQuery),
    responses((status = 200, description = "The oldest first", body = List<MetricPoint>)))]
pub async fn list_metric_history(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(player_id): Path<Uuid>,
    ValidQuery(query): ValidQuery<MetricHistoryQuery>,
) -> ApiResult<Json<List<MetricPoint>>> {
    find_active_player(&state.database, caller.team.id, player_id).await?;
    caller.require_player_access(player_id)?;
    let metric_column = match query.metric {
        Metric::ExitVeloMph => Column::ExitVeloMph,
        Metric::ThrowVeloMph => Column::ThrowVeloMph,
        Metric::DistanceFt => Column::DistanceFt,
        Metric::RepTimeSec => Column::RepTimeSec,
    };
    let rows = session::Entity::find()
        .select_only()
        .columns([Column::Id, Column::LocalDate, metric_column])
        .filter(Column::PlayerId.eq(player_id))
        .filter(Column::DrillId.eq(query.drill_id))
        .filter(metric_column.is_not_null())
        .order_by_desc(Column::PerformedAt)
        .limit(MAX_HISTORY_POINTS)
        .into_tuple()
        .all(&state.database)
        .await?;
    Ok(Json(
        rows.into_iter()
            .rev()
            .map(|(session_id, local_date, value)| MetricPoint { session_id, local_date, value })
            .collect(),
    ))
}
