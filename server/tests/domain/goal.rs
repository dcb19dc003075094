use cagework_server::domain::calendar::DateRange;
use cagework_server::domain::goal::{GoalPace, GoalProgress, GoalStatus};
use uuid::Uuid;

use crate::get_day;

const PLAYER_IDS: [Uuid; 2] = [Uuid::from_u128(1), Uuid::from_u128(2)];

/// A goal from day 0 to day 9.
fn build_progress(target_reps: Option<i64>, progress_reps: i64, today_index: i64) -> GoalProgress {
    let dates = DateRange { start: get_day(0), end: get_day(9) };
    GoalProgress { target_reps, progress_reps, dates, today: get_day(today_index) }
}

fn find_winners(reps: [i64; 2], today_index: i64) -> Vec<Uuid> {
    build_progress(None, 0, today_index).find_winner_ids(PLAYER_IDS.into_iter().zip(reps))
}

#[test]
fn goal_is_completed_from_its_target() {
    assert_eq!(build_progress(Some(500), 499, 5).compute_status(), GoalStatus::Active);
    assert_eq!(build_progress(Some(500), 500, 5).compute_status(), GoalStatus::Completed);
    assert_eq!(build_progress(Some(500), 510, 10).compute_status(), GoalStatus::Completed);
}

#[test]
fn unmet_goal_expires_after_its_end_date() {
    assert_eq!(build_progress(Some(500), 480, 9).compute_status(), GoalStatus::Active);
    assert_eq!(build_progress(Some(500), 480, 10).compute_status(), GoalStatus::Expired);
}

#[test]
fn head_to_head_is_completed_after_its_end_date() {
    assert_eq!(build_progress(None, 0, 9).compute_status(), GoalStatus::Active);
    assert_eq!(build_progress(None, 0, 10).compute_status(), GoalStatus::Completed);
}

#[test]
fn leader_wins_only_after_the_end_date() {
    assert!(find_winners([30, 20], 9).is_empty());
    assert_eq!(find_winners([30, 20], 10), [PLAYER_IDS[0]]);
}

#[test]
fn tie_stays_a_tie() {
    assert_eq!(find_winners([30, 30], 10), PLAYER_IDS);
}

#[test]
fn pace_compares_with_the_days_before_today_and_rounds_up() {
    let compute_pace = |reps| build_progress(Some(500), reps, 5).compute_pace().unwrap();

    assert_eq!(compute_pace(250), GoalPace { is_on_pace: true, required_daily_reps: 50 });
    assert_eq!(compute_pace(249), GoalPace { is_on_pace: false, required_daily_reps: 51 });
}

#[test]
fn days_left_include_today() {
    let days_left = [-3, 9, 10].map(|index| build_progress(None, 0, index).count_days_left());

    assert_eq!(days_left, [10, 1, 0]);
}
