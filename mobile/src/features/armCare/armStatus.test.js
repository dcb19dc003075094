import { assessThrows } from './armStatus';

const TUESDAY = '2026-05-05';
const PITCHING_REST = { dailyMaximum: 85, remainingPitches: 85, isRestDay: false };

function assessOnTuesday({ status, ...options }) {
  return assessThrows({
    status: {
      playerId: 'player-1',
      today: TUESDAY,
      sevenDayThrowReps: 200,
      remainingThrowReps: 100,
      pitchingRest: null,
      ...status,
    },
    unsentSessions: [],
    category: 'throwing',
    reps: 10,
    today: TUESDAY,
    ...options,
  });
}

function buildUnsentSession(fields) {
  return {
    playerId: 'player-1',
    category: 'throwing',
    reps: 100,
    performedAt: `${TUESDAY}T12:00:00`,
    ...fields,
  };
}

test.each([
  [100, []],
  [101, ['That’s more than the 100 left in this week’s guide.']],
])('with 100 throws left, %i give the warnings %j', (reps, expectedWarnings) => {
  expect(assessOnTuesday({ reps }).warnings).toEqual(expectedWarnings);
});

test('unsent throws of the last 7 days count', () => {
  const unsentSessions = [buildUnsentSession({ performedAt: '2026-04-29T12:00:00' })];

  expect(assessOnTuesday({ unsentSessions })).toEqual({
    throwReps: 300,
    warnings: ['This week’s throwing guide is already used up.'],
  });
});

test.each([
  { playerId: 'player-2' },
  { category: 'hitting' },
  { performedAt: '2026-04-28T12:00:00' },
])('an unsent session with %j does not count', (fields) => {
  expect(assessOnTuesday({ unsentSessions: [buildUnsentSession(fields)] })).toEqual({
    throwReps: 200,
    warnings: [],
  });
});

test('unsent pitches count towards the daily maximum', () => {
  const { warnings } = assessOnTuesday({
    status: { pitchingRest: PITCHING_REST },
    unsentSessions: [buildUnsentSession({ category: 'pitching', reps: 80 })],
    category: 'pitching',
    reps: 6,
  });

  expect(warnings).toEqual(['That’s over the daily maximum of 85 pitches.']);
});

test('the day of an outing is not a rest day', () => {
  const pitchingRest = { ...PITCHING_REST, nextPitchDate: '2026-05-08' };

  expect(assessOnTuesday({ status: { pitchingRest } }).warnings).toEqual([]);
});

test("a status cached on the day of an outing gives the next day's rest warning", () => {
  const pitchingRest = { ...PITCHING_REST, nextPitchDate: '2026-05-08' };

  expect(assessOnTuesday({ status: { today: '2026-05-04', pitchingRest } }).warnings).toEqual([
    'Rest day: no pitching until Friday.',
  ]);
});
