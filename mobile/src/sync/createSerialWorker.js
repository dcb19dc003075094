import { computeRetryDelayMs } from '../utils/backoff';

/**
 * Processes writes one at a time. When `processWrite` rejects, the worker waits with backoff, and
 * then asks `findNextWrite` again.
 */
export function createSerialWorker({ findNextWrite, processWrite }) {
  let isBusy = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimeoutId = null;

  async function processNextWrite() {
    const write = !isBusy && !isStopped && retryTimeoutId === null && findNextWrite();
    if (!write) return;

    isBusy = true;
    try {
      await processWrite(write);
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimeoutId = setTimeout(retryNow, computeRetryDelayMs(failureCount));
    }
    isBusy = false;
    processNextWrite();
  }

  function retryNow() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = null;
    processNextWrite();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { processNextWrite, retryNow, stop };
}
