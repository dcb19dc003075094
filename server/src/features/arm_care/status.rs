use std::collections::{BTreeMap, HashMap};

use crate::domain::arm_care::{
    EVALUATION_DAYS, THROW_CATEGORIES, ThrowHistory, WEEKLY_THROW_LIMIT,
};
use crate::domain::calendar::add_days;
use crate::domain::pitching_rest::{PitchingRest, compute_pitching_rest};
use crate::features::players::PlayerIdentity;
use crate::prelude::*;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmStatus {
    #[serde(flatten)]
    player: PlayerIdentity,
    today: NaiveDate,
    /// The throwing and pitching reps of today and the 6 days before.
    seven_day_throw_reps: i64,
    /// Those 7 days, oldest first.
    daily_throw_reps: Vec<i64>,
    /// The reps that can be added today without raising a flag.
    remaining_throw_reps: i64,
    weekly_throw_limit: i64,
    /// The weekly average of the 4 weeks before. Null while the baseline is being built.
    baseline_reps: Option<f64>,
    /// The last day with pitching reps, within five weeks.
    last_outing: Option<Outing>,
    /// Null without a birth month.
    pitching_rest: Option<PitchingRest>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Outing {
    date: NaiveDate,
    pitch_count: i64,
}

/// Reps by player id and local date, for the days that today's status depends on.
#[derive(Default)]
pub struct RecentThrows {
    throws: HashMap<Uuid, BTreeMap<NaiveDate, i64>>,
    pitches: HashMap<Uuid, BTreeMap<NaiveDate, i64>>,
}

impl RecentThrows {
    pub async fn load_where(
        database: &impl ConnectionTrait,
        session_filter: Expr,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let rows: Vec<(Uuid, NaiveDate, i32, Category)> = session::Entity::find()
            .select_only()
            .columns([session::Column::PlayerId, session::Column::LocalDate, session::Column::Reps])
            .column(drill::Column::Category)
            .inner_join(drill::Entity)
            .filter(session_filter)
            .filter(drill::Column::Category.is_in(THROW_CATEGORIES))
            .filter(session::Column::LocalDate.gte(add_days(now.date_naive(), -EVALUATION_DAYS)))
            .into_tuple()
            .all(database)
            .await?;

        let mut recent = Self::default();
        for (player_id, date, reps, category) in rows {
            *recent.throws.entry(player_id).or_default().entry(date).or_default() +=
                i64::from(reps);
            if category == Category::Pitching {
                *recent.pitches.entry(player_id).or_default().entry(date).or_default() +=
                    i64::from(reps);
            }
        }
        Ok(recent)
    }

    pub fn compute_status(
        &self,
        player: &membership::Model,
        stats: &player_stats::Model,
        now: DateTime<Utc>,
    ) -> ArmStatus {
        let today = player.get_local_date(now);
        let outings = self.pitches.get(&player.id).cloned().unwrap_or_default();
        let history = ThrowHistory {
            daily_reps: self.throws.get(&player.id).cloned().unwrap_or_default(),
            first_log_date: stats.first_log_date,
        };
        let workload = history.compute_workload(today);
        ArmStatus {
            player: player.into(),
            today,
            seven_day_throw_reps: workload.throw_reps,
            daily_throw_reps: history.list_window_reps(today),
            remaining_throw_reps: workload.compute_remaining_reps(),
            weekly_throw_limit: WEEKLY_THROW_LIMIT,
            baseline_reps: workload.baseline_reps(),
            last_outing: outings
                .last_key_value()
                .map(|(&date, &pitch_count)| Outing { date, pitch_count }),
            pitching_rest: player
                .birth_month
                .map(|birth_month| compute_pitching_rest(birth_month, &outings, today)),
        }
    }
}
