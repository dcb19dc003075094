use chrono::NaiveDate;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::calendar::DateRange;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GoalStatus {
    Active,
    Completed,
    Expired,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GoalPace {
    /// True if progress covers the target's share of the days before today.
    pub is_on_pace: bool,
    /// The daily reps, from today, that reach the target on the end date.
    pub required_daily_reps: i64,
}

pub struct GoalProgress {
    /// `None` for a head-to-head.
    pub target_reps: Option<i64>,
    pub progress_reps: i64,
    pub dates: DateRange,
    pub today: NaiveDate,
}

impl GoalProgress {
    pub fn is_finished(&self) -> bool {
        self.today > self.dates.end
    }

    pub fn compute_status(&self) -> GoalStatus {
        match self.target_reps {
            Some(target) if self.progress_reps >= target => GoalStatus::Completed,
            Some(_) if self.is_finished() => GoalStatus::Expired,
            None if self.is_finished() => GoalStatus::Completed,
            _ => GoalStatus::Active,
        }
    }

    /// Includes today.
    pub fn count_days_left(&self) -> i64 {
        DateRange { start: self.today.max(self.dates.start), end: self.dates.end }.count_days()
    }

    /// `None` unless the goal has a target, has started and is active.
    pub fn compute_pace(&self) -> Option<GoalPace> {
        let target = self.target_reps?;
        if self.compute_status() != GoalStatus::Active || self.today < self.dates.start {
            return None;
        }
        let (day_count, days_left) = (self.dates.count_days(), self.count_days_left());
        Some(GoalPace {
            is_on_pace: self.progress_reps * day_count >= target * (day_count - days_left),
            required_daily_reps: (target - self.progress_reps + days_left - 1) / days_left,
        })
    }

    /// The leaders of a finished head-to-head; more than one is a tie.
    pub fn find_winner_ids(&self, reps_by_player: impl Iterator<Item = (Uuid, i64)>) -> Vec<Uuid> {
        if self.target_reps.is_some() || !self.is_finished() {
            return Vec::new();
        }
        reps_by_player.max_set_by_key(|(_, reps)| *reps).into_iter().map(|(id, _)| id).collect()
    }
}
