use std::fmt;

use chrono::NaiveDate;
use uuid::Uuid;

use super::streak::Streaks;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum MilestoneKind {
    Reps(i64),
    Streak(i64),
}

pub const MILESTONE_KINDS: [MilestoneKind; 8] = [
    MilestoneKind::Reps(100),
    MilestoneKind::Reps(500),
    MilestoneKind::Reps(1_000),
    MilestoneKind::Reps(5_000),
    MilestoneKind::Reps(10_000),
    MilestoneKind::Streak(7),
    MilestoneKind::Streak(30),
    MilestoneKind::Streak(100),
];

impl MilestoneKind {
    pub fn target(self) -> i64 {
        match self {
            Self::Reps(target) | Self::Streak(target) => target,
        }
    }

    /// Returns the argument that this kind compares with its target.
    pub fn select_progress(self, total_reps: i64, streak: i32) -> i64 {
        match self {
            Self::Reps(_) => total_reps,
            Self::Streak(_) => streak.into(),
        }
    }

    pub fn is_reached(self, total_reps: i64, best_streak: i32) -> bool {
        self.select_progress(total_reps, best_streak) >= self.target()
    }
}

/// The stored and published name, such as `reps_1000`.
impl fmt::Display for MilestoneKind {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::Reps(target) => write!(formatter, "reps_{target}"),
            Self::Streak(target) => write!(formatter, "streak_{target}"),
        }
    }
}

/// Orders the milestones of one session by their stored names.
pub fn find_kind_index(name: &str) -> Option<usize> {
    MILESTONE_KINDS.iter().position(|kind| kind.to_string() == name)
}

pub struct SessionVolume {
    pub session_id: Uuid,
    pub local_date: NaiveDate,
    pub reps: i32,
}

/// Returns each reached milestone with the id of the session that earned it. `sessions` are in
/// receipt order.
pub fn compute_milestones(
    sessions: impl IntoIterator<Item = SessionVolume>,
) -> Vec<(MilestoneKind, Uuid)> {
    let mut earned = Vec::new();
    let mut remaining = MILESTONE_KINDS.to_vec();
    let mut total_reps = 0;
    let mut streaks = Streaks::default();
    for session in sessions {
        total_reps += i64::from(session.reps);
        streaks.add_active_date(session.local_date);
        let reached =
            remaining.extract_if(.., |kind| kind.is_reached(total_reps, streaks.best_streak()));
        earned.extend(reached.map(|kind| (kind, session.session_id)));
    }
    earned
}
