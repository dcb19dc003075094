use cagework_server::domain::arm_care::ThrowHistory;
use cagework_server::entities::enums::FlagReason::{self, Spike, Volume};
use proptest::prelude::*;

use crate::{create_seeded_config, get_day};

/// Takes day indexes with throws. The player's first session is on day 0.
fn build_history(throws: &[(i64, i64)]) -> ThrowHistory {
    let daily_reps = throws.iter().map(|&(index, reps)| (get_day(index), reps)).collect();
    ThrowHistory { daily_reps, first_log_date: Some(get_day(0)) }
}

fn list_flags(throws: &[(i64, i64)]) -> Vec<(FlagReason, i64)> {
    let flags = build_history(throws).compute_flags();
    flags.into_iter().map(|flag| (flag.reason, flag.workload.throw_reps)).collect()
}

/// The four weeks before the window of day 34 average 90 throws.
fn list_flags_after_baseline(reps: i64) -> Vec<(FlagReason, i64)> {
    list_flags(&[(0, 90), (7, 90), (14, 90), (27, 90), (34, reps)])
}

#[test]
fn volume_flag_starts_above_300() {
    assert_eq!(list_flags(&[(0, 300)]), []);
    assert_eq!(list_flags(&[(0, 301)]), [(Volume, 301)]);
}

#[test]
fn window_is_a_day_and_the_6_before_it() {
    assert_eq!(list_flags(&[(0, 200), (6, 200)]), [(Volume, 400)]);
    assert_eq!(list_flags(&[(0, 200), (7, 200)]), []);
}

#[test]
fn spike_flag_starts_above_140_percent_of_the_baseline() {
    assert_eq!(list_flags_after_baseline(126), []);
    assert_eq!(list_flags_after_baseline(127), [(Spike, 127)]);
}

#[test]
fn spike_needs_34_days_of_history_and_a_zero_baseline_flags() {
    assert_eq!(list_flags(&[(33, 1)]), []);
    assert_eq!(list_flags(&[(34, 1)]), [(Spike, 1)]);
}

#[test]
fn volume_outranks_spike() {
    assert_eq!(list_flags(&[(35, 50), (36, 260)]), [(Volume, 310)]);
}

#[test]
fn each_week_has_one_flag_with_its_highest_total() {
    let throws = [(2, 310), (6, 10), (7, 100), (10, 200)];

    assert_eq!(list_flags(&throws), [(Volume, 320), (Volume, 420)]);
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn remaining_reps_are_the_most_that_raise_no_flag(
        earlier_throws in prop::collection::btree_map(0..35_i64, 1..120_i64, 0..20),
    ) {
        let monday = get_day(35);
        let throws = Vec::from_iter(earlier_throws);
        let raises_flag = |reps| {
            let mut history = build_history(&throws);
            history.daily_reps.insert(monday, reps);
            history.compute_flags().iter().any(|flag| flag.week_start == monday)
        };

        let remaining = build_history(&throws).compute_workload(monday).compute_remaining_reps();

        prop_assert!(remaining == 0 || !raises_flag(remaining));
        prop_assert!(raises_flag(remaining + 1));
    }
}
