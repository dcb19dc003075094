//! Time zones, weeks and months. Only this module uses jiff, for its bundled zone database.

use chrono::{DateTime, Datelike, Months, NaiveDate, NaiveDateTime, TimeDelta, Utc, Weekday};
use jiff::Timestamp;
use jiff::tz::TimeZone;

/// Includes both ends.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DateRange {
    pub start: NaiveDate,
    pub end: NaiveDate,
}

impl DateRange {
    /// Monday to Sunday.
    pub fn week_of(date: NaiveDate) -> Self {
        let start = get_week_start(date);
        Self { start, end: add_days(start, 6) }
    }

    pub fn month_of(date: NaiveDate) -> Self {
        let start = add_days(date, -i64::from(date.day0()));
        Self { start, end: add_days(start + Months::new(1), -1) }
    }

    pub fn ending_on(end: NaiveDate, day_count: i64) -> Self {
        Self { start: add_days(end, 1 - day_count), end }
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        (self.start..=self.end).contains(&date)
    }

    pub fn count_days(self) -> i64 {
        ((self.end - self.start).num_days() + 1).max(0)
    }

    pub fn iter_days(self) -> impl Iterator<Item = NaiveDate> {
        self.start.iter_days().take_while(move |date| *date <= self.end)
    }
}

pub fn add_days(date: NaiveDate, day_count: i64) -> NaiveDate {
    date + TimeDelta::days(day_count)
}

pub fn get_week_start(date: NaiveDate) -> NaiveDate {
    date.week(Weekday::Mon).first_day()
}

pub fn is_time_zone(name: &str) -> bool {
    TimeZone::get(name).is_ok_and(|zone| !zone.is_unknown())
}

pub fn to_local_date(instant: DateTime<Utc>, time_zone: &str) -> NaiveDate {
    to_local_time(instant, time_zone).date()
}

/// # Panics
/// If `time_zone` fails `is_time_zone`. Requests are validated before a zone is stored.
pub fn to_local_time(instant: DateTime<Utc>, time_zone: &str) -> NaiveDateTime {
    let zone = TimeZone::get(time_zone).expect("time_zone was validated");
    let timestamp =
        Timestamp::from_second(instant.timestamp()).expect("instant is before year 9999");
    instant.naive_utc() + TimeDelta::seconds(zone.to_offset(timestamp).seconds().into())
}
