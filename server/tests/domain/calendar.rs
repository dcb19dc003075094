use cagework_server::domain::calendar::{DateRange, is_time_zone};

use crate::{get_day, parse_date};

#[test]
fn old_zone_name_is_accepted() {
    assert!(is_time_zone("America/Indianapolis"));
}

#[test]
fn unknown_zone_names_are_rejected() {
    for name in ["", "Etc/Unknown", "Mars/Olympus", "+02:00"] {
        assert!(!is_time_zone(name), "{name}");
    }
}

#[test]
fn sunday_ends_the_week_that_started_on_monday() {
    assert_eq!(DateRange::week_of(get_day(6)), DateRange { start: get_day(0), end: get_day(6) });
}

#[test]
fn february_of_a_leap_year_ends_on_the_29th() {
    let expected = DateRange { start: parse_date("2028-02-01"), end: parse_date("2028-02-29") };

    assert_eq!(DateRange::month_of(parse_date("2028-02-10")), expected);
}
