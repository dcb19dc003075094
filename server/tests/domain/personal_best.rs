use cagework_server::domain::personal_best::{Measurement, compute_best_records};
use cagework_server::entities::enums::Metric;
use proptest::prelude::*;
use uuid::Uuid;

use crate::create_seeded_config;

fn build_measurement(metric: Metric, value: f64) -> Measurement {
    Measurement { session_id: Uuid::nil(), drill_id: Uuid::nil(), metric, value }
}

/// Returns each record's value and previous value.
fn list_records(metric: Metric, values: &[f64]) -> Vec<(f64, Option<f64>)> {
    let records =
        compute_best_records(values.iter().map(|&value| build_measurement(metric, value)));
    records.iter().map(|record| (record.measurement.value, record.previous_value)).collect()
}

#[test]
fn first_value_is_a_baseline_and_an_equal_value_is_no_record() {
    assert_eq!(
        list_records(Metric::ExitVeloMph, &[80.0, 85.0, 85.0]),
        [(80.0, None), (85.0, Some(80.0))]
    );
}

#[test]
fn lower_rep_time_is_better() {
    assert_eq!(
        list_records(Metric::RepTimeSec, &[7.5, 7.6, 7.25]),
        [(7.5, None), (7.25, Some(7.5))]
    );
}

#[test]
fn each_drill_and_metric_has_its_own_baseline() {
    let other_drill =
        Measurement { drill_id: Uuid::max(), ..build_measurement(Metric::ExitVeloMph, 90.0) };

    let records = compute_best_records([
        build_measurement(Metric::ExitVeloMph, 80.0),
        build_measurement(Metric::DistanceFt, 200.0),
        other_drill,
    ]);

    assert_eq!(records.iter().filter(|record| record.previous_value.is_none()).count(), 3);
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn only_the_maximum_is_current(values in prop::collection::vec(60..90_u8, 1..40)) {
        let measurements =
            values.iter().map(|&value| build_measurement(Metric::ExitVeloMph, value.into()));

        let mut records = compute_best_records(measurements);

        records.retain(|record| record.is_current);
        prop_assert_eq!(records.len(), 1);
        prop_assert_eq!(records[0].measurement.value, f64::from(*values.iter().max().unwrap()));
    }
}
