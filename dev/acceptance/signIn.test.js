import { once } from 'node:events';
import { createServer } from 'node:http';

import { sendNodeRequest } from '../../mobile/tests/fakes/nodeTransports';
import {
  backend,
  createTeamWithPlayer,
  createTestTeam,
  enterText,
  expectControl,
  expectHeading,
  expectText,
  generateEmail,
  pressControls,
  readDeviceStorage,
  receiveSignInCode,
  renderApp,
  signInByEmail,
  submitEmail,
  waitUntilStored,
} from './support';

/** Sends a request to a server that never answers, with the timeout shortened to 1 ms. */
async function timeOutRequest(config) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  return sendNodeRequest({ ...config, baseURL, timeout: 1 }).finally(() => server.close());
}

test('a mailed code signs a member in, also for the next launch', async () => {
  const { player } = await createTeamWithPlayer();
  const { restartApp } = await renderApp();

  await signInByEmail(player.email);
  await expectHeading('Feed');
  await restartApp();

  await expectHeading('Feed');
});

test('the token is in secure storage only', async () => {
  const { player } = await createTeamWithPlayer();
  const { services } = await renderApp();

  await signInByEmail(player.email);
  await waitUntilStored(services, 'Tee work');

  const token = await services.secureStorage.getToken();
  expect(token).toEqual(expect.any(String));
  expect(await readDeviceStorage(services)).not.toContain(token);
});

test('a wrong code is refused', async () => {
  const { admin } = await createTestTeam();
  await renderApp();
  const code = await receiveSignInCode(admin.email);

  await enterText('Sign-in code', code === '000000' ? '111111' : '000000');

  await expectText(/^That code isn’t right/);
});

test('an expired code is refused, and a new one works', async () => {
  const { admin } = await createTestTeam();
  await renderApp();
  const expiredCode = await receiveSignInCode(admin.email);
  await expectHeading('Check your email');
  await backend.database.query("UPDATE sign_in_codes SET expires_at = now() - interval '1 minute'");

  await enterText('Sign-in code', expiredCode);
  await expectText(/^That code has expired/);
  const newCode = await receiveSignInCode(admin.email, () => pressControls('Send a new code'));
  await expectControl('Send a new code', { busy: false });
  await enterText('Sign-in code', newCode);

  await expectHeading('Feed');
});

test('the sign-in button is busy while the server is slow', async () => {
  const { services } = await renderApp();
  services.apiRoutes.stallAllRequests();

  await submitEmail('pat@example.com');

  await expectControl('Email me a code', { busy: true });
});

test('a request for a code times out after 15 seconds with a retry message', async () => {
  const { services } = await renderApp();
  services.apiRoutes.interceptRoute('POST /auth/code', timeOutRequest);

  await submitEmail('pat@example.com');

  await expectText('Cagework took too long to answer. Try again.');
  expect(services.apiRoutes.listRequests('POST /auth/code')).toMatchObject([{ timeout: 15_000 }]);
});

test('an unreachable server is reported, and nothing is kept', async () => {
  const { services } = await renderApp();
  services.network.setOnline(false);

  await submitEmail('pat@example.com');

  await expectText(/^Can’t reach Cagework/);
  expect(await readDeviceStorage(services)).not.toContain('pat@example.com');
});

test('a password that was set in Me signs the user in', async () => {
  const { admin } = await createTestTeam();
  await renderApp({ member: admin });
  await pressControls('Me', 'Set a password');
  await enterText('New password', 'six four three ');
  await pressControls('Save password');
  await expectControl('Change password');

  await pressControls('Sign out', 'Use a password instead');
  await enterText('Email', admin.email);
  await enterText('Password', 'six four three ');
  await pressControls('Sign in');

  await expectHeading('Feed');
});

test('a wrong password is refused', async () => {
  const { admin } = await createTestTeam();
  await admin.api.put('/me/password', { password: 'six four three' });
  await renderApp();

  await pressControls('Use a password instead');
  await enterText('Email', admin.email);
  await enterText('Password', 'four six three');
  await pressControls('Sign in');

  await expectText('That password doesn’t match this email.');
});

test('an access request reaches the staff, and is confirmed', async () => {
  await renderApp();

  await pressControls('Request access');
  await enterText('Your name', 'Lee Lead');
  await enterText('Email', generateEmail('lead'));
  await enterText('Team name', 'Harbor Gulls');
  await enterText('About how many players?', '14');
  await pressControls('Send request', 'Back to sign-in');

  await expectControl('Email me a code');
  expect(await backend.runCommand('access-requests', 'list')).toContain('Harbor Gulls');
});
