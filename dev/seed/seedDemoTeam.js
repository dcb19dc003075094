import { waitUntil } from '../harness/waitUntil.js';
import { acknowledgeFlags, seedFeedback, seedReport } from './coaching.js';
import { seedDrills } from './drills.js';
import { seedEquipment } from './equipment.js';
import { seedGoals } from './goals.js';
import { seedHistory } from './history.js';
import { seedMedia } from './media/uploads.js';
import { seedPlans } from './plans.js';
import { REMOVED_PLAYER_KEY } from './players.js';
import { seedInvites, seedRoster } from './roster.js';
import { seedToday } from './today.js';

function waitForQueuedJobs(database) {
  const isQueueEmpty = async () => (await database.query('SELECT FROM queued_jobs')).length === 0;
  return waitUntil(isQueueEmpty, { description: 'the job queue to be empty' });
}

/** Creates the demo team on a backend whose database is empty. */
export async function seedDemoTeam(scope, backend) {
  const now = new Date();
  const { team, members } = await seedRoster({ backend, now });
  const drills = await seedDrills(members);
  const equipment = await seedEquipment(members);
  const context = { backend, now, team, members, drills, equipment };

  const pendingInvite = await seedInvites(context);
  await seedPlans(context);
  await seedHistory(context);
  await seedGoals(context);
  await acknowledgeFlags({ coach: members.coach, player: members.luis });
  await members.admin.api.delete(`/roster/${members[REMOVED_PLAYER_KEY].id}`);

  const sessions = await seedToday(context);
  const { swingVideo } = await seedMedia(scope, { members, drills, sessions });
  await seedFeedback({ members, sessions, swingVideo });
  await seedReport({ members, sessions });
  // Nico has no account, so his nudge notifies the demo parent.
  await members.coach.api.post(`/players/${members.nico.id}/nudge`);

  await waitForQueuedJobs(backend.database);
  // The seed's own sign-ins must not count against the test logins.
  await backend.database.query('DELETE FROM rate_limit_windows');
  await backend.database.query('ANALYZE');
  return { members: { ...members, player: members.mateo }, sessions, pendingInvite };
}
