import { addMinutes, startOfDay, subDays } from 'date-fns';

import { formatDate, HISTORY_DAY_COUNT } from './calendar.js';
import { findEquipmentId } from './equipment.js';
import { NO_EMAIL_PLAYER_KEY, PLAYERS } from './players.js';
import { hashToFraction } from './random.js';
import { listExercises } from './schedule.js';
import { generateMetrics, generateNotes } from './sessionDetails.js';

const EARLIEST_START_MINUTE = 15 * 60;
const START_WINDOW_MINUTES = 240;
const SESSION_INTERVAL_MINUTES = 18;
const HIGH_FIVE_RATE = 0.18;
const HIGH_FIVE_SENDER_KEYS = [
  'coach',
  'admin',
  'parent',
  'mateo',
  'jordan',
  'eli',
  'sam',
  'maya',
  'caleb',
];

function buildDaySessions(context, { player, daysAgo }) {
  const { members, drills, now } = context;
  const playerId = members[player.key].id;
  const midnight = startOfDay(subDays(now, daysAgo));
  const startMinute =
    EARLIEST_START_MINUTE + START_WINDOW_MINUTES * hashToFraction('start', player.key, daysAgo);

  return listExercises({ player, daysAgo, now }).map(([drillName, reps], index) => ({
    id: crypto.randomUUID(),
    playerId,
    loggedBy: player.key === NO_EMAIL_PLAYER_KEY ? members.coach.id : playerId,
    drillId: drills[drillName].id,
    reps,
    ...generateMetrics({ player, drillName, daysAgo }),
    equipmentId: findEquipmentId(context, { playerKey: player.key, drillName }),
    notes: generateNotes({ player, category: drills[drillName].category, daysAgo }),
    performedAt: addMinutes(midnight, startMinute + index * SESSION_INTERVAL_MINUTES),
    localDate: formatDate(midnight),
    highFiveSenderIds: HIGH_FIVE_SENDER_KEYS.filter((key) => key !== player.key)
      .filter((key) => hashToFraction(key, player.key, daysAgo, index) < HIGH_FIVE_RATE)
      .map((key) => members[key].id),
  }));
}

/** Inserts the sessions before today by SQL, because the API accepts none older than 30 days. */
export async function seedHistory(context) {
  const { backend, team } = context;
  const sessions = [];
  for (let daysAgo = 1; daysAgo < HISTORY_DAY_COUNT; daysAgo += 1) {
    sessions.push(...PLAYERS.flatMap((player) => buildDaySessions(context, { player, daysAgo })));
  }
  const sessionsJson = JSON.stringify(sessions);

  await backend.database.query(
    `INSERT INTO sessions (id, team_id, player_id, logged_by, drill_id, reps, exit_velo_mph,
       throw_velo_mph, distance_ft, rep_time_sec, equipment_id, notes, performed_at, time_zone,
       local_date, created_at)
     SELECT id, $2, "playerId", "loggedBy", "drillId", reps, "exitVeloMph", "throwVeloMph",
       "distanceFt", "repTimeSec", "equipmentId", notes, "performedAt", $3, "localDate",
       "performedAt"
     FROM json_to_recordset($1) AS session (id uuid, "playerId" uuid, "loggedBy" uuid,
       "drillId" uuid, reps integer, "exitVeloMph" float8, "throwVeloMph" float8,
       "distanceFt" float8, "repTimeSec" float8, "equipmentId" uuid, notes text,
       "performedAt" timestamptz, "localDate" date)
     ORDER BY "performedAt"`,
    [sessionsJson, team.id, team.timeZone],
  );
  await backend.database.query(
    `INSERT INTO high_fives (session_id, membership_id, created_at)
     SELECT id, sender_id, "performedAt" + sender_index * interval '5 minutes'
     FROM json_to_recordset($1)
         AS session (id uuid, "highFiveSenderIds" uuid[], "performedAt" timestamptz),
       unnest("highFiveSenderIds") WITH ORDINALITY AS sender (sender_id, sender_index)`,
    [sessionsJson],
  );
  await backend.runCommand('recompute-progress');
}
