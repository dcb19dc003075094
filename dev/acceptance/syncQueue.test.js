import * as fc from 'fast-check';

import { storeMediaFiles } from '../../mobile/src/features/media/mediaFiles';
import {
  enqueueMediaDeletion,
  enqueueSessionDeletion,
  enqueueSessionEdit,
  enqueueSessions,
  enqueueUploads,
  retryUpload,
} from '../../mobile/src/sync/queueActions';
import { LIMITS, MEDIA_LIMITS } from '../../mobile/src/utils/limits';
import { createTestTeam, renderMedia } from './support';
import { startSyncDevice } from './support/syncDevice';

const PROPERTY_OPTIONS = { seed: 643, numRuns: 25, endOnFailure: true };
const TEST_TIMEOUT_MS = 180_000;
const PHOTO = renderMedia('photo');

/** A repeated type is more likely. Each step reads only the fields that it needs. */
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'createSession',
    'editSession',
    'deleteSession',
    'addPhoto',
    'deletePhoto',
    'replacePhoto',
    'restart',
    ...Array(6).fill('completeRequest'),
    'drainQueue',
  ),
  index: fc.nat(20),
  reps: fc.integer(LIMITS.reps),
  photoCount: fc.constantFrom(0, 1, MEDIA_LIMITS.itemCount),
  outcome: fc.constantFrom('answered', 'answered', 'responseLost', 'requestLost', 429, 500),
});

function storePhotos({ services }, count) {
  const uri = services.fileStore.createSourceFile(PHOTO);
  return storeMediaFiles(
    services,
    Array(count).fill({ uri, kind: 'photo', mimeType: 'image/jpeg' }),
  );
}

/** Each step changes the device, and makes the same change to the intended `sessions`. */
const STEPS = {
  async createSession({ device, sessions, drillId }, { reps, photoCount }) {
    const id = device.services.generateId();
    const files = await storePhotos(device, photoCount);
    const body = { id, drillId, reps, performedAt: new Date().toISOString() };
    sessions.unshift({ id, reps, mediaIds: files.map((file) => file.id) });
    await device.dispatch(enqueueSessions([{ body, labels: {}, files }]));
  },
  async editSession({ device, session }, { reps }) {
    session.reps = reps;
    await device.dispatch(enqueueSessionEdit(session.id, { body: { reps }, labels: {} }));
  },
  async deleteSession({ device, sessions, session }) {
    sessions.splice(sessions.indexOf(session), 1);
    await device.dispatch(enqueueSessionDeletion(session.id));
  },
  async addPhoto({ device, session }) {
    if (session.mediaIds.length === MEDIA_LIMITS.itemCount) return;
    const files = await storePhotos(device, 1);
    session.mediaIds.push(files[0].id);
    await device.dispatch(enqueueUploads(session.id, files));
  },
  async deletePhoto({ device, session }) {
    if (session.mediaIds.length === 0) return;
    await device.dispatch(enqueueMediaDeletion(session.id, session.mediaIds.shift()));
  },
  async replacePhoto(context) {
    await STEPS.deletePhoto(context);
    await STEPS.addPhoto(context);
  },
  restart: ({ device }) => device.restart(),
  async completeRequest({ device }, { index, outcome }) {
    if (device.countRequests() === 0) return;
    await device.completeRequest(index % device.countRequests(), outcome);
  },
  async drainQueue({ device }) {
    const findFailedUpload = () => device.listWrites().find(({ status }) => status === 'failed');
    while (device.countRequests() > 0 || findFailedUpload()) {
      if (findFailedUpload()) await device.dispatch(retryUpload(findFailedUpload()));
      else await device.completeRequest(device.countRequests() - 1, 'answered');
    }
  },
};

function summarizeSession({ id, reps }, mediaIds) {
  return { id, reps, mediaIds: [...mediaIds].sort() };
}

test(
  'after any writes, faults and restarts, the server has exactly the intended sessions and media',
  async () => {
    const team = await createTestTeam();
    const { id: drillId } = await team.admin.findDrill('Tee work');

    async function checkSteps(steps) {
      const player = await team.addPlayer();
      const device = await startSyncDevice(player);
      const sessions = [];

      for (const step of steps) {
        const session = sessions[step.index % sessions.length];
        await STEPS[session ? step.type : 'createSession'](
          { device, sessions, session, drillId },
          step,
        );
      }
      await STEPS.drainQueue({ device });
      device.stop();

      const { items } = await player.api.get(`/players/${player.id}/sessions?limit=50`);
      expect(device.listWrites()).toEqual([]);
      expect(device.services.fileStore.listPaths()).toEqual([]);
      expect(
        items.map((item) =>
          summarizeSession(
            item,
            item.media.map(({ id }) => id),
          ),
        ),
      ).toEqual(sessions.map((session) => summarizeSession(session, session.mediaIds)));
    }

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }), checkSteps),
      PROPERTY_OPTIONS,
    );
  },
  TEST_TIMEOUT_MS,
);
