import { waitFor } from '@testing-library/react-native';

import { buildFeedItem } from '../../tests/builders';
import { createFakeServices } from '../../tests/fakes/createFakeServices';
import storedQueue from '../../tests/fixtures/syncQueueVersion1.json';
import { openStore } from '../../tests/openStore';
import { setAccount } from '../features/account/accountSlice';
import { setToken } from '../features/auth/authSlice';
import { setOnline } from '../store/connectivitySlice';
import { applyPendingWrites } from './applyPendingWrites';
import { createSyncSender } from './createSyncSender';
import { selectMembershipWrites } from './syncQueueSlice';

// Devices hold queues in this format. If a test fails, add a migration and keep the fixture.

async function openStoredQueue() {
  const services = createFakeServices();
  await services.keyValueStorage.setItem('persist:syncQueue', JSON.stringify(storedQueue));
  const store = await openStore(services);
  store.dispatch(setAccount({ user: { id: 'user-1' }, memberships: [{ id: 'player-1' }] }));
  return { store, fileStore: services.fileStore };
}

test('a queue stored in format version 1 shows in the feed', async () => {
  const { store } = await openStoredQueue();
  const feed = [buildFeedItem(2, { media: [{ id: 'media-1' }] }), buildFeedItem(1)];

  expect(applyPendingWrites(feed, selectMembershipWrites(store.getState()))).toMatchObject([
    { session: { drillName: 'Tee work', reps: 30, media: [{ path: 'uploads/media-2.jpg' }] } },
    { session: { id: 'session-2', highFiveCount: 1, media: [] } },
  ]);
});

test('a queue stored in format version 1 is sent', async () => {
  const { store, fileStore } = await openStoredQueue();
  const api = {
    post: jest.fn(),
    patch: jest.fn(),
    put: jest.fn(),
    delete: jest.fn(),
    uploadFile: jest.fn(),
  };
  store.dispatch(setToken({ token: 'token' }));
  store.dispatch(setOnline(true));

  const stopSender = createSyncSender({ store, fileStore, createClient: () => api }).start();
  await waitFor(() => expect(selectMembershipWrites(store.getState())).toEqual([]));
  stopSender();

  expect(api.post.mock.calls).toMatchObject([['/sessions', { id: 'session-3', reps: 25 }]]);
  expect(api.patch.mock.calls).toEqual([['/sessions/session-3', { reps: 30 }]]);
  expect(api.put.mock.calls).toEqual([['/sessions/session-2/high-five']]);
  expect(api.delete.mock.calls).toEqual([
    ['/sessions/session-2/media/media-1'],
    ['/sessions/session-1'],
  ]);
  expect(api.uploadFile.mock.calls).toMatchObject([
    [
      '/sessions/session-3/media',
      { fields: { id: 'media-2' }, file: { uri: fileStore.getUri('uploads/media-2.jpg') } },
    ],
  ]);
});
