import { expect, test } from '../support/fixtures.js';

async function getWeeklyRanking({ members }) {
  const { items } = await members.coach.api.get('/leaderboard?period=week&metric=reps');
  return items;
}

test('the demo player has a 12-day streak', async ({ demo: { members } }) => {
  const stats = await members.player.api.get(`/players/${members.player.id}/stats`);

  expect(stats.currentStreak).toBe(12);
});

test('the feed starts with a personal best and a milestone', async ({ demo: { members } }) => {
  const { items } = await members.player.api.get('/feed');

  expect(items.slice(0, 4).map(({ kind }) => kind)).toEqual([
    'pb',
    'session',
    'session',
    'milestone',
  ]);
});

test('Jordan has one unacknowledged volume flag', async ({ demo: { members } }) => {
  const { flags } = await members.coach.api.get(`/players/${members.jordan.id}/arm-care`);

  expect(flags).toMatchObject([{ reason: 'volume', acknowledged: false }]);
});

test('Jordan is on a pitching rest day', async ({ demo: { members } }) => {
  const { pitchingRest } = await members.coach.api.get(`/players/${members.jordan.id}/arm-care`);

  expect(pitchingRest.isRestDay).toBe(true);
});

test('Sam and Owen share a rank this week', async ({ demo }) => {
  const ranking = await getWeeklyRanking(demo);

  const getRank = (player) => ranking.find(({ playerId }) => playerId === player.id).rank;
  expect(getRank(demo.members.sam)).toBe(getRank(demo.members.owen));
});

test('Theo is the only inactive player', async ({ demo }) => {
  const ranking = await getWeeklyRanking(demo);

  expect(ranking.filter(({ isInactive }) => isInactive)).toMatchObject([
    { playerId: demo.members.theo.id },
  ]);
});
