import { format, subDays, subMonths } from 'date-fns';

import { createTeam } from '../harness/team.js';
import { getDayRange, HISTORY_DAY_COUNT } from './calendar.js';
import { DEMO_USERS } from './demoUsers.js';
import { NO_EMAIL_PLAYER_KEY, PLAYERS } from './players.js';

const TEAM_SETTINGS = { name: 'Riverside Hawks 14U', level: 'youth' };

async function addPlayers(team, now) {
  const players = {};
  for (const { key, profile, ageMonths, guardianName } of PLAYERS) {
    const fields = { ...profile, birthMonth: format(subMonths(now, ageMonths), 'yyyy-MM') };
    players[key] =
      key === NO_EMAIL_PLAYER_KEY
        ? await team.addPlayerWithoutEmail(fields)
        : await team.addPlayer({ ...fields, guardianName, email: `${key}@example.com` });
  }
  return players;
}

async function backdateRoster(database) {
  const age = `interval '${HISTORY_DAY_COUNT} days'`;
  await database.query(`
    UPDATE teams SET created_at = created_at - ${age};
    UPDATE users SET created_at = created_at - ${age};
    UPDATE memberships SET created_at = created_at - ${age};
    UPDATE guardian_consents SET consented_at = consented_at - ${age}`);
}

/** Resolves with the team and its members: players by key, and adults by role. */
export async function seedRoster({ backend, now }) {
  const team = await createTeam(backend, {
    ...TEAM_SETTINGS,
    adminName: DEMO_USERS.admin.displayName,
    adminEmail: DEMO_USERS.admin.email,
  });
  const season = getDayRange(now, -HISTORY_DAY_COUNT, 150);
  await team.admin.api.put('/team', {
    ...TEAM_SETTINGS,
    timeZone: team.timeZone,
    seasonStart: season.startDate,
    seasonEnd: season.endDate,
  });

  const coach = await team.addCoach(DEMO_USERS.coach);
  const players = await addPlayers(team, now);
  const parent = await team.addParent([players.mateo.id, players.nico.id], DEMO_USERS.parent);
  const coachAsParent = await team.addParent([players.owen.id], DEMO_USERS.coach);
  const jordanParent = await team.addParent([players.jordan.id], {
    displayName: 'Renee Pike',
    email: 'renee@example.com',
  });
  await backdateRoster(backend.database);

  return {
    team,
    members: { ...players, admin: team.admin, coach, parent, coachAsParent, jordanParent },
  };
}

/** Resolves with the pending player invite. */
export async function seedInvites({ backend, team, members, now }) {
  const expiredInvite = await team.createInvite({ role: 'coach', email: 'ray@example.com' });
  await backend.database.query(
    `UPDATE invites SET created_at = $2, expires_at = $3, delivery_status = 'sent' WHERE id = $1`,
    [expiredInvite.id, subDays(now, 17), subDays(now, 3)],
  );
  await team.createInvite({
    role: 'parent',
    email: 'holly.marsh@mail.invalid',
    linkedPlayerIds: [members.theo.id],
  });
  await team.createInvite({
    role: 'parent',
    email: 'ken@example.com',
    linkedPlayerIds: [members.eli.id],
  });
  return team.createInvite({ role: 'player', email: 'riley@example.com' });
}
