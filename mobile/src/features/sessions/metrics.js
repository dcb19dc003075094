import { formatCount, formatNumber, joinDetails } from '../../utils/format';

export const METRICS = {
  exitVeloMph: { label: 'Exit velocity', shortLabel: 'Exit velo', unit: 'mph' },
  throwVeloMph: { label: 'Throwing velocity', shortLabel: 'Throw velo', unit: 'mph' },
  distanceFt: { label: 'Distance', shortLabel: 'Distance', unit: 'ft' },
  repTimeSec: { label: 'Rep time', shortLabel: 'Rep time', unit: 's' },
};

export const METRIC_NAMES = Object.keys(METRICS);

/** Returns an object with `getValue(metric)` for each metric. */
export function mapMetrics(getValue) {
  return Object.fromEntries(METRIC_NAMES.map((metric) => [metric, getValue(metric)]));
}

export function listRecordedMetrics(session) {
  return METRIC_NAMES.filter((metric) => session[metric]);
}

export function formatMetricValue(metric, value) {
  return metric === 'repTimeSec' ? value.toFixed(2) : formatNumber(value);
}

export function formatMetric(metric, value) {
  return `${formatMetricValue(metric, value)} ${METRICS[metric].unit}`;
}

export function isBetterThan(value, best) {
  return best.metric === 'repTimeSec' ? value < best.value : value > best.value;
}

export function describeImprovement({ metric, value, previousValue }) {
  const change = formatMetricValue(metric, Math.abs(value - previousValue));
  return metric === 'repTimeSec'
    ? `${change} s faster`
    : `+${change} ${METRICS[metric].shortLabel.toLowerCase()}`;
}

export function describeResults(session) {
  return joinDetails(
    formatCount(session.reps, 'rep'),
    ...listRecordedMetrics(session).map((metric) => formatMetric(metric, session[metric])),
  );
}

export function describeSession(session) {
  return `${session.drillName}, ${describeResults(session)}`;
}
