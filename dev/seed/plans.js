import { getISODay } from 'date-fns';

import { getWeekRange } from './calendar.js';

/** Every item of the running plan includes the current weekday, so today always has work. */
export function buildPlans(now) {
  const includeToday = (weekdays) => [...new Set([...weekdays, getISODay(now)])];

  return [
    {
      name: 'Back to basics',
      ...getWeekRange(now, -9, -2),
      items: [
        { drillName: 'Tee work', targetReps: 40, weekdays: [1, 3, 5] },
        { drillName: 'Ground balls', targetReps: 30, weekdays: [2, 4, 6] },
        { drillName: 'Band pull-aparts', targetReps: 20, weekdays: [2, 4, 6, 7] },
      ],
    },
    {
      name: 'Tournament prep',
      ...getWeekRange(now, -1, 3),
      items: [
        { drillName: 'Tee work', targetReps: 50, weekdays: includeToday([1, 3, 5]) },
        { drillName: 'Short hops', targetReps: 30, weekdays: includeToday([2, 4]) },
        { drillName: 'Band external rotation', targetReps: 25, weekdays: includeToday([2, 4, 6]) },
      ],
    },
  ];
}

export async function seedPlans({ members, drills, now }) {
  for (const plan of buildPlans(now)) {
    const items = plan.items.map(({ drillName, ...item }) => ({
      ...item,
      drillId: drills[drillName].id,
    }));
    await members.coach.api.post('/plans', { ...plan, items });
  }
}
