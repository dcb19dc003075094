use std::ops::RangeInclusive;

use cagework_server::domain::pitching_rest::{
    PitchingRest, compute_age, compute_pitching_rest, count_rest_days, get_daily_maximum,
};

use crate::{get_day, parse_date};

/// Checks each threshold, and the count just below it, at every age of a row of the table.
fn assert_table_row(ages: RangeInclusive<i32>, daily_maximum: i64, thresholds: &[i64]) {
    for age in ages {
        assert_eq!(get_daily_maximum(age), daily_maximum, "age {age}");
        for (rest_days, &threshold) in (1..).zip(thresholds) {
            assert_eq!(count_rest_days(age, threshold - 1), rest_days - 1, "age {age}");
            assert_eq!(count_rest_days(age, threshold), rest_days, "age {age}");
        }
        assert_eq!(count_rest_days(age, 1000), thresholds.len() as i64, "age {age}");
    }
}

/// Takes day indexes with the pitch counts of a 12-year-old.
fn compute_rest(outings: &[(i64, i64)], today_index: i64) -> PitchingRest {
    let outings = outings.iter().map(|&(index, count)| (get_day(index), count)).collect();
    compute_pitching_rest(parse_date("2014-09-01"), &outings, get_day(today_index))
}

#[test]
fn limits_at_age_8_and_under() {
    assert_table_row(0..=8, 50, &[21, 36, 51, 66]);
}

#[test]
fn limits_at_ages_9_and_10() {
    assert_table_row(9..=10, 75, &[21, 36, 51, 66]);
}

#[test]
fn limits_at_ages_11_and_12() {
    assert_table_row(11..=12, 85, &[21, 36, 51, 66]);
}

#[test]
fn limits_at_ages_13_and_14() {
    assert_table_row(13..=14, 95, &[21, 36, 51, 66]);
}

#[test]
fn limits_at_ages_15_and_16() {
    assert_table_row(15..=16, 95, &[31, 46, 61, 76]);
}

#[test]
fn limits_at_ages_17_and_18() {
    assert_table_row(17..=18, 105, &[31, 46, 61, 81]);
}

#[test]
fn limits_at_age_19_and_over() {
    assert_table_row(19..=60, 120, &[31, 46, 61, 81, 106]);
}

#[test]
fn sixty_pitches_on_monday_make_friday_the_next_date() {
    assert_eq!(compute_rest(&[(0, 60)], 0).next_pitch_date, Some(get_day(4)));
}

#[test]
fn rest_days_are_the_whole_days_before_the_next_date() {
    let rest_days = [0, 1, 3, 4].map(|index| compute_rest(&[(0, 60)], index).is_rest_day);

    assert_eq!(rest_days, [false, true, true, false]);
}

#[test]
fn later_light_outing_does_not_shorten_the_rest() {
    assert_eq!(compute_rest(&[(0, 70), (2, 5)], 2).next_pitch_date, Some(get_day(5)));
}

#[test]
fn two_pitching_days_in_a_row_require_a_rest_day() {
    assert_eq!(compute_rest(&[(1, 10)], 1).next_pitch_date, Some(get_day(2)));
    assert_eq!(compute_rest(&[(0, 10), (1, 10)], 1).next_pitch_date, Some(get_day(3)));
}

#[test]
fn remaining_pitches_stop_at_zero() {
    assert_eq!(compute_rest(&[(0, 60)], 0).remaining_pitches, 25);
    assert_eq!(compute_rest(&[(0, 90)], 0).remaining_pitches, 0);
}

#[test]
fn birth_month_uses_the_younger_age() {
    let birth_month = parse_date("2012-03-01");

    assert_eq!(compute_age(birth_month, parse_date("2027-03-31")), 14);
    assert_eq!(compute_age(birth_month, parse_date("2027-04-01")), 15);
}
