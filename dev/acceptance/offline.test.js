import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';

import {
  createTeamWithPlayer,
  createTestServices,
  createTestTeam,
  expectControl,
  expectResponse,
  expectStoredSessions,
  expectText,
  logSession,
  logSessionWithMedia,
  pressControls,
  renderApp,
  signInByEmail,
  startSession,
  waitUntilStored,
} from './support';

async function renderOfflineApp(member) {
  const app = await renderApp({ member });
  await waitUntilStored(app.services, '/drills', '/feed');
  app.services.network.setOnline(false);
  await expectText('Offline');
  return app;
}

/** Discards every later write, as if the process had ended at that moment. */
function freezeStorageOnceQueueIsEmpty({ keyValueStorage }) {
  const { setItem } = keyValueStorage;
  return new Promise((resolve) => {
    keyValueStorage.setItem = (key, value) => {
      if (key === 'persist:syncQueue' && JSON.parse(value).writes === '[]') {
        keyValueStorage.setItem = async () => {};
        resolve();
      }
      return setItem(key, value);
    };
  });
}

describe('starting offline', () => {
  test('the cached feed shows under the banner', async () => {
    const { player } = await createTeamWithPlayer();
    await player.logSession({ drillName: 'Short hops' });
    const { restartApp } = await renderOfflineApp(player);

    await restartApp();

    await expectText('Offline');
    await expectControl('Short hops, 25 reps');
  });

  test('a session shows if the app was killed as it left the sync queue', async () => {
    const { player } = await createTeamWithPlayer();
    const { services, restartApp } = await renderOfflineApp(player);
    await logSession({ drillName: 'Short hops' });
    const storageFrozen = freezeStorageOnceQueueIsEmpty(services);
    services.network.setOnline(true);
    await storageFrozen;
    services.network.setOnline(false);

    await restartApp();

    await expectControl('Short hops, 25 reps');
  });

  test('a player who never opened Log can log with their equipment', async () => {
    const { player } = await createTeamWithPlayer();
    await player.api.post(`/players/${player.id}/equipment`, { type: 'bat', label: 'Maple 32' });
    const { services, restartApp } = await renderApp({ member: player });
    await waitUntilStored(services, 'Tee work', 'Maple 32');
    services.network.setOnline(false);

    await restartApp();
    await startSession();
    await pressControls('Add details', 'Maple 32', 'Save with details');

    await expectText('Queued');
  });

  test('a screen with no cache says so, and loads after reconnecting', async () => {
    const { player } = await createTeamWithPlayer();
    const { services } = await renderOfflineApp(player);

    await pressControls('Goals');
    await expectText('You’re offline');
    services.network.setOnline(true);

    await expectText('No active goals');
  });
});

test('an edit that was started offline keeps its input through reconnecting', async () => {
  const { player } = await createTeamWithPlayer();
  const session = await player.logSession({ notes: 'Felt good' });
  const { services } = await renderOfflineApp(player);
  await pressControls('Tee work, 25 reps', 'Edit session', '50 reps');

  await player.logSession({ reps: 777 });
  services.network.setOnline(true);
  await waitUntilStored(services, '"reps":777');
  await pressControls('Save changes');

  await expectResponse(player, `/sessions/${session.id}`, { reps: 50, notes: 'Felt good' });
});

test('after requests time out on an open socket, a heartbeat reloads the screen', async () => {
  const { admin } = await createTestTeam();
  const socket = { close() {} };
  const services = { ...createTestServices(), createWebSocket: () => socket };
  const endFault = services.apiRoutes.interceptAllRequests(() =>
    Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT)),
  );
  await renderApp({ member: admin, services });
  await expectText('That didn’t load');

  endFault();
  socket.onmessage({ data: JSON.stringify({ type: 'heartbeat' }) });

  await expectText('No sessions yet — log the first one.');
});

test('returning to the foreground shows what a suspended socket missed', async () => {
  const { player } = await createTeamWithPlayer();
  const services = createTestServices();
  jest.spyOn(services, 'createWebSocket').mockReturnValueOnce({ close() {} });
  await renderApp({ member: player, services });
  await expectText('No sessions yet — log the first one.');
  await player.logSession({ drillName: 'Short hops' });

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

  await expectControl('Short hops, 25 reps');
});

describe('the sync queue', () => {
  test('says when the storage is full, and still sends the session', async () => {
    const { player } = await createTeamWithPlayer();
    const { services } = await renderOfflineApp(player);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
    // redux-persist logs each failed write.
    jest.spyOn(console, 'error').mockImplementation(() => {});

    await logSession();
    await expectText(/^This phone’s storage is full/);
    services.network.setOnline(true);

    await expectStoredSessions(player, [{ reps: 25 }]);
    services.keyValueStorage.setItem.mockRestore();
  });

  test('keeps a session and its video through a restart', async () => {
    const { player } = await createTeamWithPlayer();
    const { services, restartApp } = await renderOfflineApp(player);
    await logSessionWithMedia(services, { kind: 'video' });

    await restartApp();
    await expectText('Queued');
    services.network.setOnline(true);

    await expectStoredSessions(player, [{ reps: 25, media: [{ kind: 'video' }] }]);
    await waitFor(() => expect(services.fileStore.listPaths()).toEqual([]));
  });

  test('survives a 401, and is sent after the next sign-in', async () => {
    const { team, player } = await createTeamWithPlayer();
    const { services } = await renderOfflineApp(player);
    await logSession();

    await player.api.delete('/auth/tokens');
    services.network.setOnline(true);
    await expectText(/^You were signed out/);
    await signInByEmail(player.email);

    await expectResponse(team.admin, '/feed', { items: [{ playerId: player.id }] });
  });

  test('is neither shown to nor sent as the next user of the device', async () => {
    const { team, player } = await createTeamWithPlayer();
    const teammate = await team.addPlayer({ displayName: 'Toni Teammate' });
    const { services } = await renderOfflineApp(player);
    await logSession({ drillName: 'Short hops' });
    await pressControls('Me', 'Sign out', 'Sign out anyway');
    await expectControl('Email me a code');

    services.network.setOnline(true);
    await signInByEmail(teammate.email);
    await logSession({ drillName: 'Tee work' });

    await expectResponse(team.admin, '/feed', { items: [{ session: { drillName: 'Tee work' } }] });
    expect(screen.queryByText('Short hops')).toBeNull();
    expect(services.apiRoutes.listRequests('POST /sessions')).toHaveLength(1);
  });

  test('is sent as the membership that wrote it, after an offline profile switch', async () => {
    const { team, player } = await createTeamWithPlayer();
    await team.addPlayer({ displayName: 'Sam Sibling', email: player.email });
    const { services } = await renderOfflineApp(player);
    await logSession();

    await pressControls(/switch profile$/, /^Sam Sibling,/);
    await expectControl('Sam · Test Team, switch profile');
    expect(screen.queryByText('Queued')).toBeNull();
    services.network.setOnline(true);

    await expectStoredSessions(player, [{ loggedBy: player.id }]);
  });

  test('sends an Undo as the membership that logged, after a profile switch', async () => {
    const { team, player } = await createTeamWithPlayer();
    await team.addPlayer({ displayName: 'Sam Sibling', email: player.email });
    await renderApp({ member: player });
    await logSession();
    await expectStoredSessions(player, [{ reps: 25 }]);

    await pressControls(/switch profile$/, /^Sam Sibling,/, 'Undo');

    await expectStoredSessions(player, []);
  });

  test('makes signing out ask first', async () => {
    const { player } = await createTeamWithPlayer();
    const { services } = await renderOfflineApp(player);
    await logSession();

    await pressControls('Me', 'Sign out');
    await expectText(/^This phone has 1 unsent session/);
    await pressControls('Cancel');

    expect(await services.secureStorage.getToken()).toBe(player.token);
  });
});
