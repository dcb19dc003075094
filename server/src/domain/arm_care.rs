use std::collections::BTreeMap;

use chrono::NaiveDate;

use super::calendar::{DateRange, add_days, get_week_start};
use crate::entities::enums::{Category, FlagReason};

pub const THROW_CATEGORIES: [Category; 2] = [Category::Throwing, Category::Pitching];
pub const WEEKLY_THROW_LIMIT: i64 = 300;
pub const WINDOW_DAYS: i64 = 7;
const BASELINE_WEEKS: i64 = 4;
/// The days that one evaluation reads: the window, and the baseline before it.
pub const EVALUATION_DAYS: i64 = WINDOW_DAYS * (1 + BASELINE_WEEKS);
const SPIKE_PERCENT: i64 = 140;

pub struct ThrowHistory {
    /// Throwing and pitching reps by local date.
    pub daily_reps: BTreeMap<NaiveDate, i64>,
    /// The date of the player's first session of any category.
    pub first_log_date: Option<NaiveDate>,
}

/// The throwing load of the 7 days that end on `window_end`.
#[derive(Debug, PartialEq)]
pub struct Workload {
    pub window_end: NaiveDate,
    pub throw_reps: i64,
    /// The total of the 28 days before the window; `None` while the baseline is being built.
    baseline_total: Option<i64>,
}

#[derive(Debug, PartialEq)]
pub struct WeeklyFlag {
    pub week_start: NaiveDate,
    pub reason: FlagReason,
    pub workload: Workload,
}

impl Workload {
    /// The weekly average before the window.
    pub fn baseline_reps(&self) -> Option<f64> {
        self.baseline_total.map(|total| total as f64 / BASELINE_WEEKS as f64)
    }

    /// The reps that can be added on `window_end` without raising a flag.
    pub fn compute_remaining_reps(&self) -> i64 {
        let limit = self
            .compute_spike_limit()
            .map_or(WEEKLY_THROW_LIMIT, |limit| limit.min(WEEKLY_THROW_LIMIT));
        (limit - self.throw_reps).max(0)
    }

    fn compute_spike_limit(&self) -> Option<i64> {
        self.baseline_total.map(|total| total * SPIKE_PERCENT / (100 * BASELINE_WEEKS))
    }

    fn find_flag_reason(&self) -> Option<FlagReason> {
        if self.throw_reps > WEEKLY_THROW_LIMIT {
            return Some(FlagReason::Volume);
        }
        (self.throw_reps > self.compute_spike_limit()?).then_some(FlagReason::Spike)
    }
}

impl ThrowHistory {
    pub fn compute_workload(&self, window_end: NaiveDate) -> Workload {
        let window = DateRange::ending_on(window_end, WINDOW_DAYS);
        let baseline =
            DateRange::ending_on(add_days(window.start, -1), WINDOW_DAYS * BASELINE_WEEKS);
        let has_baseline = self.first_log_date.is_some_and(|date| date <= baseline.start);
        Workload {
            window_end,
            throw_reps: self.sum_reps(window),
            baseline_total: has_baseline.then(|| self.sum_reps(baseline)),
        }
    }

    /// The reps of each day of the window, oldest first.
    pub fn list_window_reps(&self, window_end: NaiveDate) -> Vec<i64> {
        let window = DateRange::ending_on(window_end, WINDOW_DAYS);
        window.iter_days().map(|date| self.daily_reps.get(&date).copied().unwrap_or(0)).collect()
    }

    /// One flag a week, with its highest flagged total. A `volume` total always exceeds a `spike`
    /// total, so it outranks it.
    pub fn compute_flags(&self) -> Vec<WeeklyFlag> {
        let mut flags: BTreeMap<NaiveDate, WeeklyFlag> = BTreeMap::new();
        for &date in self.daily_reps.keys() {
            let workload = self.compute_workload(date);
            let Some(reason) = workload.find_flag_reason() else { continue };
            let week_start = get_week_start(date);
            if flags
                .get(&week_start)
                .is_none_or(|flag| workload.throw_reps > flag.workload.throw_reps)
            {
                flags.insert(week_start, WeeklyFlag { week_start, reason, workload });
            }
        }
        flags.into_values().collect()
    }

    fn sum_reps(&self, range: DateRange) -> i64 {
        self.daily_reps.range(range.start..=range.end).map(|(_, reps)| reps).sum()
    }
}
