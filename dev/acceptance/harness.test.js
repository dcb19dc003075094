import { screen } from '@testing-library/react-native';

import { backend, createTestTeam, renderApp } from './support';

test('a code read from the inbox signs its recipient in', async () => {
  const team = await createTestTeam();
  const { email } = await team.createInvite();
  await backend.api.post('/auth/code', { email });

  const code = await backend.inbox.readSignInCode(email);

  await expect(backend.api.post('/auth/verify', { email, code })).resolves.toHaveProperty('token');
});

test("a member's client rejects with the status and code of an error response", async () => {
  const team = await createTestTeam();
  const player = await team.addPlayer();
  const parent = await team.addParent([player.id]);

  await expect(parent.api.get('/invites')).rejects.toMatchObject({
    status: 403,
    code: 'access_denied',
  });
});

test('the app rendered as a coach shows a session that a player logged', async () => {
  const team = await createTestTeam();
  const coach = await team.addCoach();
  const player = await team.addPlayer();
  await player.logSession({ drillName: 'Short hops' });

  await renderApp({ member: coach });

  expect(await screen.findByText('Short hops')).toBeOnTheScreen();
});
