import { randomBytes } from 'node:crypto';

import { createApiClient } from './apiClient.js';
import { createMember } from './member.js';
import { signInWithCode } from './signIn.js';

export function generateEmail(role) {
  return `${role}-${randomBytes(4).toString('hex')}@example.com`;
}

/** Signs `email` in, and accepts its pending invite with `inviteId`, or its first one. */
async function acceptInvite(backend, { email, inviteId, profile }) {
  const { apiBaseUrl } = backend;
  const token = await signInWithCode(backend, email);
  const api = createApiClient({ apiBaseUrl, token });
  const { pendingInvites } = await api.get('/me');
  const invite = pendingInvites.find(({ id }) => inviteId === undefined || id === inviteId);
  const membership = await api.post('/invites/accept', { code: invite.code, ...profile });
  return createMember({ apiBaseUrl, membership, email, token });
}

/** Creates a team as its users would: an approved access request, then invites and mailed codes. */
export async function createTeam(backend, options = {}) {
  const {
    name = 'Test Team',
    level = 'highSchool',
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    adminName = 'Alex Admin',
    adminEmail = generateEmail('admin'),
  } = options;

  const accessRequest = await backend.api.post('/access-requests', {
    name: adminName,
    email: adminEmail,
    teamName: name,
    level,
    rosterSize: 15,
    timeZone,
  });
  await backend.runCommand('access-requests', 'approve', accessRequest.id);
  const admin = await acceptInvite(backend, {
    email: adminEmail,
    profile: { displayName: adminName, timeZone },
  });
  return connectTeam(backend, { admin, name, timeZone });
}

/** Returns the functions that add members to the existing team of `admin`. */
export function connectTeam(backend, { admin, name, timeZone }) {
  function createInvite({ role = 'player', email = generateEmail(role), ...fields } = {}) {
    return admin.api.post('/invites', { role, email, ...fields });
  }

  async function addMember({ role, email, ...profile }) {
    const invite = await createInvite({ role, email, linkedPlayerIds: profile.linkedPlayerIds });
    return acceptInvite(backend, {
      email: invite.email,
      inviteId: invite.id,
      profile: { timeZone, ...profile },
    });
  }

  async function addPlayer({ birthMonth, ...fields } = {}) {
    const player = await addMember({
      role: 'player',
      displayName: 'Pat Player',
      guardianName: 'Gale Guardian',
      ...fields,
    });
    if (birthMonth) await admin.api.patch(`/roster/${player.id}`, { birthMonth });
    return { ...player, birthMonth };
  }

  return {
    id: admin.teamId,
    name,
    timeZone,
    admin,
    createInvite,
    addPlayer,
    addCoach: (fields) => addMember({ role: 'coach', displayName: 'Casey Coach', ...fields }),
    addParent: (linkedPlayerIds, fields) =>
      addMember({ role: 'parent', displayName: 'Perry Parent', linkedPlayerIds, ...fields }),
    addPlayerWithoutEmail: (fields) =>
      admin.api.post('/roster', { displayName: 'Robin Roster', ...fields }),
  };
}
