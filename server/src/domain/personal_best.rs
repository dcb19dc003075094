use std::collections::HashMap;

use uuid::Uuid;

use crate::entities::enums::Metric;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Measurement {
    pub session_id: Uuid,
    pub drill_id: Uuid,
    pub metric: Metric,
    pub value: f64,
}

/// A measurement that was the best of its drill and metric when it was received.
#[derive(Debug, PartialEq)]
pub struct BestRecord {
    pub measurement: Measurement,
    /// `None` for the baseline, which creates no feed item.
    pub previous_value: Option<f64>,
    pub is_current: bool,
}

/// `measurements` are in receipt order.
pub fn compute_best_records(
    measurements: impl IntoIterator<Item = Measurement>,
) -> Vec<BestRecord> {
    let mut records: Vec<BestRecord> = Vec::new();
    let mut current_indexes: HashMap<(Uuid, Metric), usize> = HashMap::new();
    for measurement in measurements {
        let key = (measurement.drill_id, measurement.metric);
        let mut previous_value = None;
        if let Some(&index) = current_indexes.get(&key) {
            let current = &mut records[index];
            if !is_improvement(measurement, current.measurement.value) {
                continue;
            }
            current.is_current = false;
            previous_value = Some(current.measurement.value);
        }
        current_indexes.insert(key, records.len());
        records.push(BestRecord { measurement, previous_value, is_current: true });
    }
    records
}

fn is_improvement(measurement: Measurement, best_value: f64) -> bool {
    match measurement.metric {
        Metric::RepTimeSec => measurement.value < best_value,
        _ => measurement.value > best_value,
    }
}

/// Metrics keep two decimals.
pub fn round_metric(value: f64) -> f64 {
    (value * 100.0).round() / 100.0
}
