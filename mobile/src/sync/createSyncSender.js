import { createEmitter } from '../services/emitter';
import { setRunningUpload } from '../store/connectivitySlice';
import { createSerialWorker } from './createSerialWorker';
import { discardWrites, recordAttempt, rejectWrite } from './queueActions';
import { sendWrite } from './sendWrite';
import { selectUserWrites, updateWrite } from './syncQueueSlice';
import { findNextDataWrite, findNextUpload } from './writeOrder';

const MAX_UPLOAD_ATTEMPT_COUNT = 5;

/** The write's target was deleted, so there is nothing left to change. */
const OBSOLETE_WRITE_CODES = ['session_deleted', 'session_not_found', 'media_deleted'];

/**
 * Sends the signed-in user's sync queue. Uploads have a worker of their own, so that they never
 * hold up other writes. Subscribers get `{ write, result }` just before a write leaves the queue;
 * `result` is undefined if the write was obsolete.
 */
export function createSyncSender({ store, fileStore, createClient }) {
  const { dispatch, getState } = store;
  const completions = createEmitter();
  let workers = [];
  let runningUpload = null;

  const isQueued = (write) => selectUserWrites(getState()).some(({ id }) => id === write.id);

  /** Rejects if the write is to be tried again. */
  async function processWrite(write, uploadOptions) {
    await dispatch(recordAttempt(write));
    if (!isQueued(write)) return;

    let result;
    try {
      result = await sendWrite(write, {
        api: createClient(write.membershipId),
        fileStore,
        ...uploadOptions,
      });
    } catch (error) {
      if (!error.isRejection) throw error;
      if (!OBSOLETE_WRITE_CODES.includes(error.code)) {
        await dispatch(rejectWrite(write, error.code));
        return;
      }
    }
    completions.emit({ write, result });
    await dispatch(discardWrites([write]));
  }

  async function processUpload(write) {
    const markFailed = () => dispatch(updateWrite({ id: write.id, status: 'failed' }));
    if (write.attemptCount >= MAX_UPLOAD_ATTEMPT_COUNT) {
      markFailed();
      return;
    }

    const onProgress = (fraction) =>
      dispatch(setRunningUpload({ mediaId: write.body.id, fraction }));
    runningUpload = { write, controller: new AbortController() };
    onProgress(0);
    try {
      await processWrite(write, { signal: runningUpload.controller.signal, onProgress });
    } catch (error) {
      if (write.attemptCount + 1 < MAX_UPLOAD_ATTEMPT_COUNT) throw error;
      markFailed();
    } finally {
      runningUpload = null;
      dispatch(setRunningUpload(null));
    }
  }

  function retryNow() {
    workers.forEach((worker) => worker.retryNow());
  }

  /** Returns the function that stops sending. */
  function start() {
    workers = [
      createSerialWorker({ findNextWrite: () => findNextDataWrite(getState()), processWrite }),
      createSerialWorker({
        findNextWrite: () => findNextUpload(getState()),
        processWrite: processUpload,
      }),
    ];
    const unsubscribe = store.subscribe(() => {
      if (runningUpload && !isQueued(runningUpload.write)) runningUpload.controller.abort();
      workers.forEach((worker) => worker.processNextWrite());
    });
    retryNow();

    return () => {
      unsubscribe();
      workers.forEach((worker) => worker.stop());
      runningUpload?.controller.abort();
    };
  }

  return { start, retryNow, subscribe: completions.subscribe };
}
