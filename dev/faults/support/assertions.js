import assert from 'node:assert/strict';

import { buildCallerHeaders } from '../../harness/operations/requests.js';

const PROGRESS_TABLES = ['player_stats', 'personal_bests', 'milestones', 'arm_care_flags'];

const indexById = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

export async function downloadFile({ apiBaseUrl }, { member, path, headers }) {
  const response = await fetch(apiBaseUrl + path, {
    headers: { ...buildCallerHeaders(member), ...headers },
  });
  assert(response.ok, `GET ${path} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function assertSessionsEqual({ database }, expectedSessions) {
  const storedSessions = await database.query(`
    SELECT id, reps, ARRAY(SELECT id::text FROM media WHERE session_id = sessions.id) AS "mediaIds"
    FROM sessions`);
  assert.deepEqual(indexById(storedSessions), indexById(expectedSessions));
}

async function assertPhotosComplete(backend, member) {
  for (const item of await backend.database.query('SELECT id, byte_size::int FROM media')) {
    const photo = await downloadFile(backend, { member, path: `/media/${item.id}/photo.jpg` });
    assert.equal(photo.length, item.byte_size);
    await downloadFile(backend, { member, path: `/media/${item.id}/thumbnail.jpg` });
  }
}

async function assertProgressEqualsRecompute(backend) {
  const readTable = (table) => backend.database.query(`SELECT * FROM ${table} ORDER BY 1, 2`);
  const storedProgress = await Promise.all(PROGRESS_TABLES.map(readTable));
  await backend.runCommand('recompute-progress');
  assert.deepEqual(storedProgress, await Promise.all(PROGRESS_TABLES.map(readTable)));
}

/** Asserts that the acknowledged writes, and no others, are stored with their files and progress. */
export async function assertWritesStoredOnce({ backend, players }, acknowledgedSessions) {
  await assertSessionsEqual(backend, acknowledgedSessions);
  await assertPhotosComplete(backend, players[0]);
  await assertProgressEqualsRecompute(backend);
}
