import { differenceInMinutes, startOfDay, subMinutes } from 'date-fns';

import { findEquipmentId } from './equipment.js';

const TIMELINE_MINUTES = 240;

/** Oldest first, which is the reverse of the feed. */
const SESSIONS = {
  mateoGroundBalls: {
    minutesAgo: 230,
    playerKey: 'mateo',
    drillName: 'Ground balls',
    reps: 75,
    highFiveSenderKeys: ['parent'],
  },
  calebBlocking: {
    minutesAgo: 205,
    playerKey: 'caleb',
    drillName: 'Catcher blocking',
    reps: 20,
    highFiveSenderKeys: ['jordan', 'coach'],
  },
  andrePushUps: {
    minutesAgo: 190,
    playerKey: 'andre',
    drillName: 'Push-ups',
    reps: 25,
    notes: 'More than Wyatt does in a month.',
    highFiveSenderKeys: [],
  },
  owenTee: {
    minutesAgo: 165,
    playerKey: 'owen',
    drillName: 'Tee work',
    reps: 50,
    highFiveSenderKeys: ['sam'],
  },
  samTee: {
    minutesAgo: 160,
    playerKey: 'sam',
    drillName: 'Tee work',
    reps: 50,
    exitVeloMph: 67,
    notes: 'Two buckets with Owen at the park.',
    highFiveSenderKeys: ['owen', 'mateo'],
  },
  jordanBands: {
    minutesAgo: 135,
    playerKey: 'jordan',
    drillName: 'Band external rotation',
    reps: 25,
    highFiveSenderKeys: ['coach'],
  },
  mayaShortHops: {
    minutesAgo: 125,
    playerKey: 'maya',
    drillName: 'Short hops',
    reps: 20,
    notes: 'Ran out of time. Finishing later.',
    highFiveSenderKeys: ['eli', 'admin'],
  },
  eliShortHops: {
    minutesAgo: 95,
    playerKey: 'eli',
    drillName: 'Short hops',
    reps: 60,
    notes: 'Seven days straight!',
    highFiveSenderKeys: ['coach', 'maya', 'sam', 'jordan', 'admin'],
  },
  jordanLongToss: {
    minutesAgo: 40,
    playerKey: 'jordan',
    drillName: 'Long toss',
    reps: 45,
    distanceFt: 195,
    notes: 'A little tired after yesterday’s game.',
    highFiveSenderKeys: ['luis', 'caleb', 'eli', 'mateo'],
  },
  mateoTee: {
    minutesAgo: 12,
    playerKey: 'mateo',
    drillName: 'Tee work',
    reps: 50,
    exitVeloMph: 76,
    notes: 'Kept my front shoulder closed and the ball jumped.',
    highFiveSenderKeys: ['luis', 'maya', 'owen', 'sam', 'jordan', 'coach', 'eli'],
  },
};

/** Logs today's sessions and their high-fives through the API. Resolves with the sessions by key. */
export async function seedToday(context) {
  const { members, now } = context;
  // Shortly after midnight the timeline is compressed, so that every session is dated today.
  const timeScale = Math.min(1, differenceInMinutes(now, startOfDay(now)) / TIMELINE_MINUTES);

  const sessions = {};
  for (const [key, settings] of Object.entries(SESSIONS)) {
    const { minutesAgo, playerKey, highFiveSenderKeys, ...fields } = settings;
    const session = await members[playerKey].logSession({
      ...fields,
      equipmentId: findEquipmentId(context, settings),
      performedAt: subMinutes(now, minutesAgo * timeScale),
    });
    for (const senderKey of highFiveSenderKeys) {
      await members[senderKey].api.put(`/sessions/${session.id}/high-five`);
    }
    sessions[key] = session;
  }
  return sessions;
}
