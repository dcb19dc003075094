use crate::domain::arm_care::THROW_CATEGORIES;
use crate::domain::personal_best::Measurement;
use crate::entities::session::Column;
use crate::prelude::*;

/// The part of a session that progress depends on.
pub struct HistoryEntry {
    pub session_id: Uuid,
    drill_id: Uuid,
    pub local_date: NaiveDate,
    pub reps: i32,
    metric_values: [(Metric, Option<f64>); 4],
    pub is_throwing: bool,
}

impl HistoryEntry {
    pub fn iter_measurements(&self) -> impl Iterator<Item = Measurement> {
        self.metric_values.into_iter().filter_map(|(metric, value)| {
            Some(Measurement {
                session_id: self.session_id,
                drill_id: self.drill_id,
                metric,
                value: value?,
            })
        })
    }
}

/// Returns the player's sessions in receipt order.
pub async fn load_history(
    transaction: &DatabaseTransaction,
    player_id: Uuid,
) -> ApiResult<Vec<HistoryEntry>> {
    // Tuples decode by column index, which is faster than by name over thousands of rows.
    let rows = session::Entity::find()
        .select_only()
        .columns([Column::Id, Column::DrillId, Column::LocalDate, Column::Reps])
        .columns([
            Column::ExitVeloMph,
            Column::ThrowVeloMph,
            Column::DistanceFt,
            Column::RepTimeSec,
        ])
        .expr(drill::Column::Category.is_in(THROW_CATEGORIES))
        .inner_join(drill::Entity)
        .filter(Column::PlayerId.eq(player_id))
        .order_by_asc(Column::ReceiptSequence)
        .into_tuple()
        .all(transaction)
        .await?;

    let entries = rows.into_iter().map(|row| {
        let (
            session_id,
            drill_id,
            local_date,
            reps,
            exit_velo,
            throw_velo,
            distance,
            rep_time,
            is_throwing,
        ) = row;
        let metric_values = [
            (Metric::ExitVeloMph, exit_velo),
            (Metric::ThrowVeloMph, throw_velo),
            (Metric::DistanceFt, distance),
            (Metric::RepTimeSec, rep_time),
        ];
        HistoryEntry { session_id, drill_id, local_date, reps, metric_values, is_throwing }
    });
    Ok(entries.collect())
}
