use cagework_server::domain::calendar::to_local_date;
use cagework_server::domain::streak::{Streaks, compute_current_streak, is_inactive};
use proptest::prelude::*;

use crate::{create_seeded_config, get_day};

fn collect_streaks(day_indexes: &[i64]) -> Streaks {
    day_indexes.iter().copied().map(get_day).collect()
}

fn compute_streak_in_zone(time_zone: &str, instants: &[&str]) -> i32 {
    let dates = instants.iter().map(|instant| to_local_date(instant.parse().unwrap(), time_zone));
    dates.collect::<Streaks>().last_streak()
}

#[test]
fn two_sessions_on_one_los_angeles_day_count_once() {
    let instants = ["2027-03-01T10:00:00-08:00", "2027-03-01T19:00:00-08:00"];

    assert_eq!(compute_streak_in_zone("America/Los_Angeles", &instants), 1);
}

#[test]
fn streak_continues_across_a_clock_change() {
    let instants =
        ["2027-03-13T12:00:00-05:00", "2027-03-14T12:00:00-04:00", "2027-03-15T12:00:00-04:00"];

    assert_eq!(compute_streak_in_zone("America/New_York", &instants), 3);
}

#[test]
fn monday_to_saturday_is_6_on_sunday_and_0_on_monday() {
    let streaks = collect_streaks(&[0, 1, 2, 3, 4, 5]);
    let read_on =
        |index| compute_current_streak(streaks.last_streak(), Some(get_day(5)), get_day(index));

    assert_eq!([read_on(6), read_on(7), streaks.best_streak()], [6, 0, 6]);
}

#[test]
fn backdated_day_joins_two_runs() {
    assert_eq!(collect_streaks(&[0, 1, 3]).last_streak(), 1);
    assert_eq!(collect_streaks(&[0, 1, 3, 2]).last_streak(), 4);
}

#[test]
fn player_is_inactive_from_the_seventh_day_after_a_session() {
    assert!(!is_inactive(Some(get_day(0)), get_day(6)));
    assert!(is_inactive(Some(get_day(0)), get_day(7)));
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn streaks_equal_a_day_by_day_count(days in prop::collection::vec(0..40_i64, 1..60)) {
        let count_run_ending_on =
            |end: &i64| (0..=*end).rev().take_while(|day| days.contains(day)).count() as i32;

        let streaks = collect_streaks(&days);

        prop_assert_eq!(Some(streaks.best_streak()), days.iter().map(count_run_ending_on).max());
        prop_assert_eq!(Some(streaks.last_streak()), days.iter().max().map(count_run_ending_on));
    }
}
