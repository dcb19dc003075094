use crate::domain::arm_care::WEEKLY_THROW_LIMIT;
use crate::entities::arm_care_flag::Column;
use crate::features::players::PlayerIdentity;
use crate::features::roster::queries::lock_player;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmCareFlag {
    id: Uuid,
    #[serde(flatten)]
    pub player: PlayerIdentity,
    week_start: NaiveDate,
    pub reason: FlagReason,
    /// The total of the 7 days that end on `windowEnd`.
    pub throw_reps: i64,
    window_end: NaiveDate,
    daily_throw_reps: Vec<i64>,
    /// The weekly average before the window. Null while the baseline was being built.
    pub baseline_reps: Option<f64>,
    weekly_throw_limit: i64,
    acknowledged: bool,
}

/// Returns the flags of the team's active players that match `flag_filter`, the latest first.
pub async fn load_team_flags(
    database: &impl ConnectionTrait,
    team_id: Uuid,
    flag_filter: Expr,
) -> ApiResult<Vec<ArmCareFlag>> {
    let rows = arm_care_flag::Entity::find()
        .filter(flag_filter)
        .filter(membership::Column::TeamId.eq(team_id))
        .order_by_desc(Column::WindowEnd)
        .find_both_related(membership::Entity)
        .all(database)
        .await?;
    let flags =
        rows.into_iter().filter(|(_, player)| player.is_active_player()).map(|(flag, player)| {
            ArmCareFlag {
                id: flag.id,
                player: (&player).into(),
                week_start: flag.week_start,
                reason: flag.reason,
                throw_reps: flag.throw_reps,
                window_end: flag.window_end,
                daily_throw_reps: flag.daily_throw_reps,
                baseline_reps: flag.baseline_reps,
                weekly_throw_limit: WEEKLY_THROW_LIMIT,
                acknowledged: flag.acknowledged,
            }
        });
    Ok(flags.collect())
}

/// Acknowledge a flag, until its total rises
#[utoipa::path(put, path = "/arm-care-flags/{id}/acknowledgement", params(("id" = Uuid, Path)),
    responses((status = 204, description = "Acknowledged")))]
pub async fn acknowledge_flag(
    State(state): State<AppState>,
    caller: CurrentMembership,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let transaction = state.database.begin().await?;
    let flag = load_team_flags(&transaction, caller.team.id, Column::Id.eq(id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("flag"))?;
    caller.require_coach()?;
    let player_id = lock_player(&transaction, caller.team.id, flag.player.player_id).await?.id;
    arm_care_flag::Entity::update_many()
        .col_expr(Column::Acknowledged, true.into())
        .filter(Column::Id.eq(id))
        .exec(&transaction)
        .await?;
    publish_event(&transaction, caller.team.id, Event::ArmCareChanged { player_id }).await?;
    transaction.commit().await?;
    Ok(NoContent)
}
