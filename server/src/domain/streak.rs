use std::collections::BTreeMap;

use chrono::NaiveDate;

use super::calendar::{DateRange, add_days};

const INACTIVITY_DAYS: i64 = 7;

/// A player's runs of consecutive active days. Dates may be added in any order.
#[derive(Default)]
pub struct Streaks {
    run_end_by_start: BTreeMap<NaiveDate, NaiveDate>,
    best_streak: i32,
}

impl Streaks {
    pub fn add_active_date(&mut self, date: NaiveDate) {
        let start = match self.run_end_by_start.range(..=date).next_back() {
            Some((_, &end)) if end >= date => return,
            Some((&start, &end)) if end == add_days(date, -1) => start,
            _ => date,
        };
        let end = self.run_end_by_start.remove(&add_days(date, 1)).unwrap_or(date);
        self.run_end_by_start.insert(start, end);
        self.best_streak = self.best_streak.max(count_run_days(start, end));
    }

    pub fn best_streak(&self) -> i32 {
        self.best_streak
    }

    /// The length of the run that ends on the last active date.
    pub fn last_streak(&self) -> i32 {
        self.run_end_by_start
            .last_key_value()
            .map_or(0, |(&start, &end)| count_run_days(start, end))
    }
}

impl FromIterator<NaiveDate> for Streaks {
    fn from_iter<I: IntoIterator<Item = NaiveDate>>(dates: I) -> Self {
        let mut streaks = Self::default();
        for date in dates {
            streaks.add_active_date(date);
        }
        streaks
    }
}

fn count_run_days(start: NaiveDate, end: NaiveDate) -> i32 {
    DateRange { start, end }.count_days() as i32
}

/// The last run counts until a whole day has passed without a session.
pub fn compute_current_streak(
    last_streak: i32,
    last_log_date: Option<NaiveDate>,
    today: NaiveDate,
) -> i32 {
    if last_log_date >= Some(add_days(today, -1)) { last_streak } else { 0 }
}

/// True with no session today or in the 6 days before.
pub fn is_inactive(last_log_date: Option<NaiveDate>, today: NaiveDate) -> bool {
    last_log_date.is_none_or(|date| (today - date).num_days() >= INACTIVITY_DAYS)
}
