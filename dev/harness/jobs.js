import { waitUntil } from './waitUntil.js';

export function waitForQueuedJobs({ database }) {
  const isQueueEmpty = async () => (await database.query('SELECT FROM queued_jobs')).length === 0;
  return waitUntil(isQueueEmpty, { description: 'the job queue to be empty', timeoutMs: 60_000 });
}
