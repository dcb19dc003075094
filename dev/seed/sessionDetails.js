import { HISTORY_DAY_COUNT } from './calendar.js';
import { hashToFraction, pickItem } from './random.js';

const MEASUREMENT_RATE = 0.65;
const NOTE_RATE = 0.15;

/** Each range runs from the weakest player's first week to the strongest player's last. */
const METRIC_RANGES = {
  'Tee work': { metric: 'exitVeloMph', worst: 54, best: 74 },
  'Front toss': { metric: 'exitVeloMph', worst: 55, best: 75 },
  'Batting practice': { metric: 'distanceFt', worst: 170, best: 275 },
  'Long toss': { metric: 'distanceFt', worst: 130, best: 225 },
  'Target throws': { metric: 'throwVeloMph', worst: 52, best: 70 },
  Bullpen: { metric: 'throwVeloMph', worst: 55, best: 73 },
  'Catcher throw-downs': { metric: 'repTimeSec', worst: 2.65, best: 2.2 },
  'Home to first, 90 ft': { metric: 'repTimeSec', worst: 5.3, best: 4.5 },
  '60-yard dash': { metric: 'repTimeSec', worst: 8.9, best: 7.5 },
};

const NOTES_BY_CATEGORY = {
  hitting: [
    'Stayed inside the ball. Lots of line drives.',
    'Rolled over early, better by the last bucket.',
  ],
  throwing: ['Arm felt loose today.', 'Windy, so I kept it on a line.'],
  fielding: ['Getting lower on the backhand.', 'Only missed two.'],
  pitching: ['Changeup was down all day.', 'Missed arm side early, then found it.'],
  baserunning: ['First step is getting quicker.'],
  conditioning: ['Legs were heavy but I finished.'],
  'arm-care': ['Slow and controlled.'],
};

/** Returns a metric that improves over the weeks, or nothing for an unmeasured session. */
export function generateMetrics({ player, drillName, daysAgo }) {
  const range = METRIC_RANGES[drillName];
  const keys = [player.key, drillName, daysAgo];
  if (!range || hashToFraction('measured', ...keys) >= MEASUREMENT_RATE) return {};

  const progress = Math.sqrt(1 - daysAgo / HISTORY_DAY_COUNT);
  const score = 0.5 * player.ability + 0.3 * progress + 0.2 * hashToFraction('noise', ...keys);
  const value = range.worst + score * (range.best - range.worst);
  return { [range.metric]: Number(value.toFixed(range.metric === 'repTimeSec' ? 2 : 0)) };
}

export function generateNotes({ player, category, daysAgo }) {
  const keys = [player.key, category, daysAgo];
  return hashToFraction('note', ...keys) < NOTE_RATE
    ? pickItem(NOTES_BY_CATEGORY[category], ...keys)
    : null;
}
