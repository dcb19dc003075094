use cagework_server::domain::milestone::MilestoneKind::{self, Reps, Streak};
use cagework_server::domain::milestone::{SessionVolume, compute_milestones};
use uuid::Uuid;

use crate::get_day;

/// Takes day indexes with reps, and returns each milestone with the index of its session.
fn list_milestones(sessions: impl IntoIterator<Item = (i64, i32)>) -> Vec<(MilestoneKind, u128)> {
    let volumes = (0..).zip(sessions).map(|(index, (day_index, reps))| SessionVolume {
        session_id: Uuid::from_u128(index),
        local_date: get_day(day_index),
        reps,
    });
    compute_milestones(volumes).into_iter().map(|(kind, id)| (kind, id.as_u128())).collect()
}

#[test]
fn rep_milestones_belong_to_the_sessions_that_reach_them() {
    let expected =
        [(Reps(100), 0), (Reps(500), 4), (Reps(1_000), 9), (Reps(5_000), 49), (Reps(10_000), 99)];

    assert_eq!(list_milestones([(0, 100); 120]), expected);
}

#[test]
fn one_session_can_earn_several_milestones() {
    assert_eq!(
        list_milestones([(0, 90), (0, 1000)]),
        [(Reps(100), 1), (Reps(500), 1), (Reps(1_000), 1)]
    );
}

#[test]
fn streak_milestones_are_at_7_30_and_100_days() {
    let milestones = list_milestones((0..100).map(|day_index| (day_index, 0)));

    assert_eq!(milestones, [(Streak(7), 6), (Streak(30), 29), (Streak(100), 99)]);
}

#[test]
fn backdated_session_that_completes_a_streak_earns_it() {
    let sessions = [0, 1, 2, 4, 5, 6, 3].map(|day_index| (day_index, 1));

    assert_eq!(list_milestones(sessions), [(Streak(7), 6)]);
}
