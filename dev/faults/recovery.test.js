import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { openEventSocket } from '../harness/eventSocket.js';
import { waitForQueuedJobs } from '../harness/jobs.js';
import { assertWritesStoredOnce } from './support/assertions.js';
import { listFiles, startFixture } from './support/fixture.js';
import { ROUND_COUNT } from './support/settings.js';
import { startWriters } from './support/writers.js';

const WRITES_PER_ROUND = 15;

function dropServerConnections(database, queryPattern = '%') {
  return database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'cagework-server'
       AND query LIKE $1`,
    [queryPattern],
  );
}

/** Resolves with the sessions that were acknowledged while `injectFault` ran repeatedly. */
async function writeThroughFaults(fixture, injectFault) {
  const writers = await startWriters(fixture);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await writers.waitForWrites(WRITES_PER_ROUND);
    await injectFault();
  }
  await writers.waitForWrites(WRITES_PER_ROUND);
  assert(writers.retriedErrors.length > 0, 'the faults must interrupt a write');
  return writers.stop();
}

test('each write is stored once when the server is killed repeatedly', async (context) => {
  const fixture = await startFixture(context);

  const sessions = await writeThroughFaults(fixture, fixture.killAndRestartServer);

  await assertWritesStoredOnce(fixture, sessions);
});

test('each write is stored once when database connections drop repeatedly', async (context) => {
  const fixture = await startFixture(context);
  const { database } = fixture.backend;

  const sessions = await writeThroughFaults(fixture, () => dropServerConnections(database));

  await assertWritesStoredOnce(fixture, sessions);
});

test('each file is stored once after the media store was unwritable', async (context) => {
  const fixture = await startFixture(context);
  // A file in the place of a directory stops root too, which ignores permissions.
  const blockingPath = path.join(fixture.backend.mediaDirectory, 'thumbnails');
  await writeFile(blockingPath, '');
  const writers = await startWriters(fixture);
  await writers.waitForError('media_store_unavailable');

  await rm(blockingPath);
  await writers.waitForWrites(ROUND_COUNT * WRITES_PER_ROUND);
  const sessions = await writers.stop();

  await assertWritesStoredOnce(fixture, sessions);
  await waitForQueuedJobs(fixture.backend);
  const files = await listFiles(fixture.backend.mediaDirectory);
  assert.equal(files.length, 2 * sessions.flatMap(({ mediaIds }) => mediaIds).length);
});

test("an open socket gets events again after the listener's connection drops", async (context) => {
  const { scope, backend, players } = await startFixture(context);
  const socket = await openEventSocket(scope, { ...backend, member: players[0] });

  await dropServerConnections(backend.database, 'LISTEN%');
  await socket.waitForEvent({ type: 'resync' });
  const session = await players[1].logSession();

  const event = await socket.waitForEvent({ type: 'sessionCreated' });
  assert.equal(event.sessionId, session.id);
});
