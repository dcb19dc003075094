import { generateEmail } from '../team.js';

const ROSTER_TEXT = 'Name,Number\nAda Cruz,7\n';

/** Examples for the roster and the team's settings. */
export function createRosterExamples({ team }) {
  const { admin } = team;
  const targetMember = ({ id }) => ({ caller: admin, params: { id } });

  async function targetRemovedPlayer() {
    const removedPlayer = await team.addPlayerWithoutEmail();
    await admin.api.delete(`/roster/${removedPlayer.id}`);
    return targetMember(removedPlayer);
  }

  return {
    list_members: () => ({ caller: admin }),
    list_removed_members: () => ({ caller: admin }),
    add_player: () => ({ caller: admin, body: { displayName: 'Robin Roster' } }),
    update_member: async () => ({
      ...targetMember(await team.addPlayerWithoutEmail()),
      body: { jerseyNumber: 7 },
    }),
    nudge_player: async () => targetMember(await team.addPlayer()),
    remove_member: async () => targetMember(await team.addPlayerWithoutEmail()),
    restore_member: targetRemovedPlayer,
    erase_player: targetRemovedPlayer,
    transfer_admin_role: async () => ({
      caller: await team.addCoach({ role: 'admin' }),
      params: { id: (await team.addCoach()).id },
    }),

    preview_roster_file: () => ({ caller: admin, body: { file: Buffer.from(ROSTER_TEXT) } }),
    preview_roster_text: () => ({ caller: admin, body: ROSTER_TEXT }),
    import_roster: () => ({
      caller: admin,
      body: {
        rows: [{ displayName: crypto.randomUUID(), parentEmails: [generateEmail('parent')] }],
      },
    }),

    async update_team() {
      const { memberships } = await admin.api.get('/me');
      const { name, level, seasonStart, seasonEnd, timeZone } = memberships[0].team;
      return { caller: admin, body: { name, level, seasonStart, seasonEnd, timeZone } };
    },
  };
}
