import { ApiError } from '../../harness/apiClient.js';
import { waitUntil } from '../../harness/waitUntil.js';
import { hashToFraction, pickItem } from '../../seed/random.js';
import { SEED } from './settings.js';

const DEVICES_PER_PLAYER = 2;
const DRILL_NAMES = ['Tee work', 'Long toss'];
const MAX_BACKDATING_MS = 20 * 24 * 60 * 60 * 1000;
const TIMEOUT_MS = 60_000;

/**
 * Starts devices that create, edit and delete sessions and upload photos, and that retry network
 * errors and 5xx as the app's sync queue does. `stop()` resolves with the acknowledged sessions.
 */
export async function startWriters({ scope, players, photo }) {
  const drills = await Promise.all(DRILL_NAMES.map(players[0].findDrill));
  const acknowledgedSessions = [];
  const retriedErrors = [];
  let writeCount = 0;
  let isStopping = false;

  async function sendWithRetries(sendWrite) {
    async function tryWrite() {
      try {
        await sendWrite();
        return true;
      } catch (error) {
        if (error instanceof ApiError && error.status < 500) throw error;
        retriedErrors.push(error);
        return false;
      }
    }
    await waitUntil(tryWrite, { description: 'a write to succeed', timeoutMs: TIMEOUT_MS });
    writeCount += 1;
  }

  async function writeSession({ api }, randomKey) {
    const getFraction = (name) => hashToFraction(randomKey, name);
    const session = {
      id: crypto.randomUUID(),
      drillId: pickItem(drills, randomKey, 'drill').id,
      reps: 1 + Math.floor(120 * getFraction('reps')),
      distanceFt: 100 + Math.floor(200 * getFraction('distance')),
      performedAt: new Date(Date.now() - MAX_BACKDATING_MS * getFraction('age')),
    };
    const path = `/sessions/${session.id}`;
    const mediaIds = getFraction('upload') < 0.5 ? [crypto.randomUUID()] : [];

    await sendWithRetries(() => api.post('/sessions', session));
    for (const mediaId of mediaIds) {
      await sendWithRetries(() => api.uploadMedia(`${path}/media`, photo, mediaId));
    }
    if (getFraction('edit') < 0.3) {
      session.reps += 10;
      await sendWithRetries(() => api.patch(path, { reps: session.reps }));
    }
    if (getFraction('delete') < 0.2) await sendWithRetries(() => api.delete(path));
    else acknowledgedSessions.push({ id: session.id, reps: session.reps, mediaIds });
  }

  async function runDevice(player, deviceIndex) {
    for (let sessionIndex = 0; !isStopping; sessionIndex += 1) {
      await writeSession(player, `${SEED}:${deviceIndex}:${sessionIndex}`);
    }
  }

  const devices = players.flatMap((player) => Array(DEVICES_PER_PLAYER).fill(player));
  const completion = Promise.all(devices.map(runDevice));

  function waitWhileWriting(isDone, description) {
    return Promise.race([completion, waitUntil(isDone, { description, timeoutMs: TIMEOUT_MS })]);
  }

  async function stop() {
    isStopping = true;
    await completion;
    return acknowledgedSessions;
  }
  scope.defer(stop);

  return {
    retriedErrors,
    stop,
    waitForWrites(count) {
      const expectedCount = writeCount + count;
      return waitWhileWriting(() => writeCount >= expectedCount, `${count} more writes`);
    },
    waitForError: (code) =>
      waitWhileWriting(() => retriedErrors.some((error) => error.code === code), code),
  };
}
