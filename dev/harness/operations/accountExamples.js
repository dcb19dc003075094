import { signInWithCode } from '../signIn.js';
import { createTeam, generateEmail } from '../team.js';

const PASSWORD = 'a long test password';

/** Examples for signing in, accounts, pairing and invites. */
export function createAccountExamples({ backend, team, player }) {
  const { admin, timeZone } = team;
  const targetNewInvite = async () => ({
    caller: admin,
    params: { id: (await team.createInvite()).id },
  });

  async function signInInvitedUser() {
    const { email, code } = await team.createInvite({ role: 'coach' });
    return { inviteCode: code, token: await signInWithCode(backend, email) };
  }

  /** A player has one code at a time, so each code gets a new player. */
  async function createPairingCode() {
    const owner = await team.addPlayer();
    const { code } = await owner.api.post(`/players/${owner.id}/pairing-code`, {});
    return { owner, code };
  }

  return {
    check_health: () => ({}),
    create_access_request: () => ({
      body: {
        name: 'Alex Admin',
        email: generateEmail('admin'),
        teamName: 'Test Team',
        level: 'youth',
        rosterSize: 15,
        timeZone,
      },
    }),

    send_sign_in_code: async () => ({ body: { email: (await team.createInvite()).email } }),
    async verify_sign_in_code() {
      const { email } = await team.createInvite();
      await backend.api.post('/auth/code', { email });
      return { body: { email, code: await backend.inbox.readSignInCode(email) } };
    },
    async sign_in_with_password() {
      const { api, email } = await team.addCoach();
      await api.put('/me/password', { password: PASSWORD });
      return { body: { email, password: PASSWORD } };
    },
    set_password: async () => ({ caller: await signInInvitedUser(), body: { password: PASSWORD } }),
    revoke_current_token: async () => ({ caller: await signInInvitedUser() }),
    revoke_all_tokens: async () => ({ caller: await signInInvitedUser() }),
    get_account: () => ({ caller: player }),
    delete_account: async () => ({ caller: await team.addPlayer() }),
    delete_team: async () => ({ caller: (await createTeam(backend)).admin }),

    create_pairing_code: () => ({ caller: player, params: { id: player.id }, body: {} }),
    pair_device: async () => ({ body: { code: (await createPairingCode()).code } }),
    list_paired_devices: () => ({ caller: player, params: { id: player.id } }),
    async revoke_paired_device() {
      const { owner, code } = await createPairingCode();
      await backend.api.post('/auth/pair', { code });
      const { items } = await owner.api.get(`/players/${owner.id}/devices`);
      return { caller: owner, params: { id: owner.id, deviceId: items[0].id } };
    },

    list_invites: () => ({ caller: admin }),
    create_invite: () => ({
      caller: admin,
      body: { email: generateEmail('parent'), role: 'parent', linkedPlayerIds: [player.id] },
    }),
    resend_invite: targetNewInvite,
    revoke_invite: targetNewInvite,
    preview_invite: async () => ({ body: { code: (await team.createInvite()).code } }),
    show_invite_page: async () => ({ params: { code: (await team.createInvite()).code } }),
    async accept_invite() {
      const caller = await signInInvitedUser();
      return { caller, body: { code: caller.inviteCode, displayName: 'Casey Coach', timeZone } };
    },

    list_notifications: () => ({ caller: player }),
    mark_notifications_read: () => ({ caller: player, body: { throughSequence: 1_000_000_000 } }),
    get_preferences: () => ({ caller: player }),
    update_preferences: () => ({ caller: player, body: { nudges: true } }),
    show_unsubscribe_page: () => ({ params: { id: crypto.randomUUID() } }),
    unsubscribe_from_digest: () => ({ params: { id: crypto.randomUUID() } }),
  };
}
