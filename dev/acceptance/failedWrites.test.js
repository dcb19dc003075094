import { waitFor } from '@testing-library/react-native';

import {
  createTeamWithPlayer,
  expectStoredSessions,
  expectText,
  logSession,
  logSessionWithMedia,
  pressControls,
  renderApp,
} from './support';

async function logRejectedSession(code) {
  const { player } = await createTeamWithPlayer();
  const { services } = await renderApp({ member: player });
  const endFault = services.apiRoutes.failRoute('POST /sessions', { status: 422, code });
  await logSessionWithMedia(services, { kind: 'photo' });
  await expectText('This session wasn’t saved');
  endFault();
  return { player, services };
}

describe('a rejected session', () => {
  test('shows its reason, and does not hold up the next session', async () => {
    const { player } = await logRejectedSession('session_too_old');

    await logSession({ drillName: 'Short hops' });

    await expectStoredSessions(player, [{ drillName: 'Short hops' }]);
    await expectText('Sessions can only go back 30 days.');
  });

  test('is sent with its photo after Edit', async () => {
    const { player } = await logRejectedSession('session_too_old');

    await pressControls('Edit', '50 reps', 'Save changes');

    await expectStoredSessions(player, [{ reps: 50, media: [{ kind: 'photo' }] }]);
  });

  test('is sent again when it is saved unchanged', async () => {
    const { player } = await logRejectedSession('session_in_future');

    await pressControls('Edit', 'Save changes');

    await expectStoredSessions(player, [{ reps: 25 }]);
  });

  test('is removed with its file by Discard', async () => {
    const { services } = await logRejectedSession('session_too_old');

    await pressControls('Discard', 'Discard for good');

    await expectText('No sessions yet — log the first one.');
    await waitFor(() => expect(services.fileStore.listPaths()).toEqual([]));
  });
});

describe('an upload', () => {
  const UPLOAD_ROUTE = 'POST /sessions/*/media';

  test('fails after 5 attempts, and succeeds on Retry', async () => {
    const { player } = await createTeamWithPlayer();
    const { services, restartApp } = await renderApp({ member: player });
    const countAttempts = () => services.apiRoutes.listRequests(UPLOAD_ROUTE).length;
    const endFault = services.apiRoutes.failRoute(UPLOAD_ROUTE, { status: 500, code: 'internal' });
    await logSessionWithMedia(services, { kind: 'photo' });

    // A restart keeps the attempt count, and skips the backoff.
    for (const attemptCount of [1, 2, 3, 4]) {
      await waitFor(() => expect(countAttempts()).toBeGreaterThanOrEqual(attemptCount));
      await restartApp();
    }
    await expectText('Your photo didn’t upload');
    expect(countAttempts()).toBe(5);
    endFault();
    await pressControls('Retry');

    await expectStoredSessions(player, [{ media: [{ kind: 'photo' }] }]);
  });

  test('of an unsupported file shows the cause, and leaves the session whole', async () => {
    const { player } = await createTeamWithPlayer();
    const { services } = await renderApp({ member: player });

    await logSessionWithMedia(services, { kind: 'photo', content: 'plain text, and not an image' });

    await expectText(/^Use a JPEG, PNG or WebP photo/);
    await expectStoredSessions(player, [{ reps: 25, media: [] }]);
  });
});
