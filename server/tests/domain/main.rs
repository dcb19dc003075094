//! Tests of the pure rules in `domain`. They need no database.

mod arm_care;
mod calendar;
mod goal;
mod milestone;
mod personal_best;
mod pitching_rest;
mod ranking;
mod streak;

use cagework_server::domain::calendar::add_days;
use chrono::NaiveDate;
use proptest::test_runner::{Config, RngSeed};

/// Day 0 is Monday, March 1, 2027.
fn get_day(index: i64) -> NaiveDate {
    add_days(parse_date("2027-03-01"), index)
}

fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

fn create_seeded_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() }
}
