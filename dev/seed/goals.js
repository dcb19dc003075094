import { startOfDay } from 'date-fns';

import { getDayRange, getWeekRange } from './calendar.js';

function buildGoals({ members, now }) {
  const listIds = (...keys) => keys.map((key) => members[key].id);

  return [
    {
      title: 'Road to the tournament',
      scope: 'team',
      type: 'reps',
      targetReps: 18_000,
      ...getDayRange(now, -18, 12),
    },
    {
      title: 'Middle-infield swing-off',
      scope: 'player',
      type: 'headToHead',
      category: 'hitting',
      participantIds: listIds('mateo', 'eli'),
      ...getWeekRange(now, -1, 0),
    },
    {
      title: 'Arm care focus',
      scope: 'player',
      type: 'category',
      category: 'arm-care',
      targetReps: 400,
      participantIds: listIds('jordan'),
      ...getDayRange(now, -14, 23),
    },
    {
      title: 'Mateo’s 3,000',
      scope: 'player',
      type: 'reps',
      targetReps: 3000,
      participantIds: listIds('mateo'),
      ...getDayRange(now, -20, 9),
    },
    {
      title: 'Fielding focus',
      scope: 'team',
      type: 'category',
      category: 'fielding',
      targetReps: 1500,
      ...getDayRange(now, -16, 4),
    },
    {
      title: 'Conditioning challenge',
      scope: 'team',
      type: 'headToHead',
      category: 'conditioning',
      isOpen: true,
      participantIds: listIds('maya', 'sam', 'caleb'),
      ...getDayRange(now, -10, 10),
    },
    {
      title: 'Outfield showdown',
      scope: 'player',
      type: 'headToHead',
      participantIds: listIds('sam', 'owen'),
      ...getWeekRange(now, -1, -1),
    },
    {
      title: 'Glove work week',
      scope: 'player',
      type: 'headToHead',
      category: 'fielding',
      participantIds: listIds('mateo', 'maya', 'isaiah'),
      ...getWeekRange(now, -4, -4),
    },
    {
      title: 'Speed month',
      scope: 'team',
      type: 'category',
      category: 'baserunning',
      targetReps: 500,
      ...getDayRange(now, -50, -21),
    },
    {
      title: 'First 12,000',
      scope: 'team',
      type: 'reps',
      targetReps: 12_000,
      ...getDayRange(now, -83, -56),
    },
  ];
}

/** Stores what the server's five-minute job would, so that the job changes nothing later. */
async function storeCompletionNotifications({ backend, now }, goal) {
  const { database } = backend;
  await database.query('UPDATE goals SET is_completion_notified = true WHERE id = $1', [goal.id]);
  await database.query(
    `INSERT INTO notifications (id, recipient_id, kind, deduplication_key, goal_id, is_read, created_at)
     SELECT gen_random_uuid(), id, 'goal_completed', $1, $2, true, least($3::date + 1, $4::timestamptz)
     FROM memberships
     WHERE role IN ('admin', 'coach') OR id = ANY ($5)
       OR id IN (SELECT parent_id FROM parent_links WHERE player_id = ANY ($5))`,
    [
      `${goal.id}:${goal.targetReps ?? 0}`,
      goal.id,
      goal.endDate,
      startOfDay(now),
      goal.contributions.map(({ playerId }) => playerId),
    ],
  );
}

export async function seedGoals(context) {
  const goals = buildGoals(context).sort((first, second) =>
    first.endDate.localeCompare(second.endDate),
  );
  for (const settings of goals) {
    const goal = await context.members.coach.api.post('/goals', settings);
    if (goal.status === 'completed') await storeCompletionNotifications(context, goal);
  }
}
