//! The pitch limits and rest days of Pitch Smart, published by MLB and USA Baseball.

use std::collections::BTreeMap;

use chrono::{Datelike, NaiveDate};
use serde::Serialize;
use utoipa::ToSchema;

use super::calendar::add_days;

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PitchingRest {
    pub age: i32,
    pub daily_maximum: i64,
    /// The pitch counts from which 1, 2, 3… rest days apply.
    pub rest_thresholds: Vec<i64>,
    /// The pitches left under today's maximum.
    pub remaining_pitches: i64,
    /// The latest date that any recent outing requires; null with no recent outing.
    pub next_pitch_date: Option<NaiveDate>,
    /// True if an outing before today requires rest today.
    pub is_rest_day: bool,
}

/// `outings` holds pitch counts by local date.
pub fn compute_pitching_rest(
    birth_month: NaiveDate,
    outings: &BTreeMap<NaiveDate, i64>,
    today: NaiveDate,
) -> PitchingRest {
    let compute_next_date = |(&date, &pitch_count): (&NaiveDate, &i64)| {
        let minimum_rest_days = i64::from(outings.contains_key(&add_days(date, -1)));
        let rest_days =
            count_rest_days(compute_age(birth_month, date), pitch_count).max(minimum_rest_days);
        add_days(date, rest_days + 1)
    };
    let age = compute_age(birth_month, today);
    let daily_maximum = get_daily_maximum(age);
    PitchingRest {
        age,
        daily_maximum,
        rest_thresholds: get_rest_thresholds(age).to_vec(),
        remaining_pitches: (daily_maximum - outings.get(&today).unwrap_or(&0)).max(0),
        next_pitch_date: outings.iter().map(compute_next_date).max(),
        is_rest_day: outings.range(..today).any(|outing| compute_next_date(outing) > today),
    }
}

/// Throughout the birth month, this is the younger of the two possible ages.
pub fn compute_age(birth_month: NaiveDate, date: NaiveDate) -> i32 {
    (date.year() - birth_month.year() - i32::from(date.month() <= birth_month.month())).max(0)
}

pub fn count_rest_days(age: i32, pitch_count: i64) -> i64 {
    get_rest_thresholds(age).iter().filter(|threshold| pitch_count >= **threshold).count() as i64
}

pub fn get_daily_maximum(age: i32) -> i64 {
    match age {
        ..=8 => 50,
        9..=10 => 75,
        11..=12 => 85,
        13..=16 => 95,
        17..=18 => 105,
        19.. => 120,
    }
}

/// Pitch Smart stops at 50 pitches for age 8 and under; beyond that, the next row applies.
fn get_rest_thresholds(age: i32) -> &'static [i64] {
    match age {
        ..=14 => &[21, 36, 51, 66],
        15..=16 => &[31, 46, 61, 76],
        17..=18 => &[31, 46, 61, 81],
        19.. => &[31, 46, 61, 81, 106],
    }
}
