//! The bests and milestones on a player's profile.

use std::cmp::Reverse;

use crate::domain::milestone::{MILESTONE_KINDS, find_kind_index};
use crate::prelude::*;

#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "personal_best::Entity")]
#[serde(rename_all = "camelCase")]
pub struct PersonalBest {
    session_id: Uuid,
    drill_id: Uuid,
    #[sea_orm(from_expr = "drill::Column::Name")]
    drill_name: String,
    metric: Metric,
    value: f64,
    #[sea_orm(from_expr = "session::Column::PerformedAt")]
    achieved_at: DateTime<Utc>,
}

#[derive(DerivePartialModel, Serialize, ToSchema)]
#[sea_orm(entity = "milestone::Entity")]
#[serde(rename_all = "camelCase")]
pub struct Milestone {
    #[sea_orm(from_expr = "session::Column::ReceiptSequence")]
    #[serde(skip)]
    receipt_sequence: i64,
    kind: String,
    #[sea_orm(from_expr = "session::Column::PerformedAt")]
    achieved_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct UpcomingMilestone {
    kind: String,
    /// The total reps, or the current streak.
    progress: i64,
    target: i64,
}

pub async fn load_personal_bests(
    database: &impl ConnectionTrait,
    player_id: Uuid,
) -> ApiResult<Vec<PersonalBest>> {
    Ok(personal_best::Entity::find()
        .inner_join(session::Entity)
        .inner_join(drill::Entity)
        .filter(personal_best::Column::PlayerId.eq(player_id))
        .filter(personal_best::Column::IsCurrent.eq(true))
        .order_by_desc(session::Column::ReceiptSequence)
        .order_by_asc(personal_best::Column::Metric)
        .into_partial_model()
        .all(database)
        .await?)
}

pub async fn load_milestones(
    database: &impl ConnectionTrait,
    player_id: Uuid,
) -> ApiResult<Vec<Milestone>> {
    let mut milestones: Vec<Milestone> = milestone::Entity::find()
        .inner_join(session::Entity)
        .filter(milestone::Column::PlayerId.eq(player_id))
        .into_partial_model()
        .all(database)
        .await?;
    milestones
        .sort_by_cached_key(|row| Reverse((row.receipt_sequence, find_kind_index(&row.kind))));
    Ok(milestones)
}

/// The next rep milestone and the next streak milestone.
pub fn list_upcoming_milestones(
    stats: &player_stats::Model,
    today: NaiveDate,
) -> Vec<UpcomingMilestone> {
    MILESTONE_KINDS
        .into_iter()
        .filter(|kind| !kind.is_reached(stats.total_reps, stats.best_streak))
        .unique_by(std::mem::discriminant)
        .map(|kind| UpcomingMilestone {
            kind: kind.to_string(),
            progress: kind.select_progress(stats.total_reps, stats.get_current_streak(today)),
            target: kind.target(),
        })
        .collect()
}
