import { getISODay, subDays } from 'date-fns';

import { formatDate } from './calendar.js';
import { buildPlans } from './plans.js';
import { PLAYERS, REMOVED_PLAYER_KEY } from './players.js';
import { hashToFraction, pickItem } from './random.js';

// An exercise is a pair of a drill name and reps.
const OPTIONAL_EXERCISES = [
  ['Front toss', 40],
  ['Soft toss', 35],
  ['Batting practice', 45],
  ['Hawks line-drive ladder', 30],
  ['Backhands', 25],
  ['Fly balls', 20],
  ['Four-cone footwork', 15],
  ['Steal starts', 12],
  ['Home to first, 90 ft', 8],
  ['60-yard dash', 4],
  ['Bodyweight squats', 30],
  ['Push-ups', 25],
];
const SATURDAY_THROWS_BY_POSITION = {
  Pitcher: ['Bullpen', 30],
  Catcher: ['Catcher throw-downs', 15],
};

/** By days ago. Today's 45 throws bring the 7-day total to 320. */
const JORDAN_RECENT_THROWS = {
  7: [],
  6: [['Long toss', 45]],
  5: [],
  4: [['Play catch', 50]],
  3: [['Long toss', 55]],
  2: [['Play catch', 28]],
  1: [
    ['Play catch', 25],
    ['Game pitches', 72],
  ],
};

/** In days ago. They leave a current streak of 12 and a best streak of 31. */
const MATEO_REST_DAYS = [12, 18, 50, 65, 78];

/** Throwing repeats weekly, so the only arm-care flags are Jordan's and an old one of Luis's. */
function listThrowingExercises({ key, profile }, { daysAgo, weekday }) {
  if (key === 'jordan' && daysAgo in JORDAN_RECENT_THROWS) return JORDAN_RECENT_THROWS[daysAgo];

  const exercises = [];
  if (weekday === 2) exercises.push(['Play catch', 40]);
  if (weekday === 4) exercises.push(['Long toss', pickItem([35, 40, 45], key, daysAgo)]);
  if (weekday === 6)
    exercises.push(SATURDAY_THROWS_BY_POSITION[profile.position] ?? ['Target throws', 25]);
  if (key === 'jordan' && [1, 3, 5].includes(weekday)) exercises.push(['Play catch', 35]);
  if (key === 'luis' && daysAgo === 24) exercises.push(['Game pitches', 64]);
  return exercises;
}

function isActiveDay(player, day) {
  const { key, trainingRate } = player;
  const { daysAgo } = day;
  if (key === 'mateo') return !MATEO_REST_DAYS.includes(daysAgo);
  // Runs of six days, so today's session earns the 7-day milestone.
  if (key === 'eli') return daysAgo % 7 !== 0;
  if (key === 'theo' && daysAgo <= 9) return daysAgo === 9;
  if (key === REMOVED_PLAYER_KEY && daysAgo < 35) return false;
  return (
    listThrowingExercises(player, day).length > 0 ||
    hashToFraction('active', key, daysAgo) < trainingRate
  );
}

function listAssignedExercises(now, { localDate, weekday }) {
  return buildPlans(now)
    .filter(({ startDate, endDate }) => startDate <= localDate && localDate <= endDate)
    .flatMap(({ items }) => items)
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ drillName, targetReps }) => [drillName, targetReps]);
}

/** Returns the `[drillName, reps]` pairs that `player` logged on a day before today. */
export function listExercises({ player, daysAgo, now }) {
  // Owen trains with Sam, which ties them on this week's leaderboard and in last week's goal.
  if (player.key === 'owen' && daysAgo < 14) {
    return listExercises({ player: PLAYERS.find(({ key }) => key === 'sam'), daysAgo, now });
  }

  const date = subDays(now, daysAgo);
  const day = { daysAgo, localDate: formatDate(date), weekday: getISODay(date) };
  if (!isActiveDay(player, day)) return [];

  const optionalExercise = pickItem(OPTIONAL_EXERCISES, 'optional', player.key, daysAgo);
  const completedExercises = [...listAssignedExercises(now, day), optionalExercise].filter(
    ([drillName]) => hashToFraction(drillName, player.key, daysAgo) < player.trainingRate,
  );
  const exercises = [...listThrowingExercises(player, day), ...completedExercises];
  return exercises.length > 0 ? exercises : [optionalExercise];
}
