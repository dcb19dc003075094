import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { generateJwtSecret, startBackend } from '../../harness/backend.js';
import { createTemporaryDatabase } from '../../harness/database.js';
import { openEventSocket } from '../../harness/eventSocket.js';
import { waitForQueuedJobs } from '../../harness/jobs.js';
import { createMember } from '../../harness/member.js';
import { createSamplePhoto, createSampleVideo } from '../../harness/sampleMedia.js';
import { createScope } from '../../harness/scope.js';
import { buildServer } from '../../harness/server.js';
import { createTeam } from '../../harness/team.js';
import { assertWritesStoredOnce, downloadFile } from '../support/assertions.js';
import { startWriters } from '../support/writers.js';
import { startSeaweedFs } from './seaweedFs.js';

const S3_PART_BYTES = 5 * 1024 * 1024;
const SIGN_IN_CODE_LIMIT = 5;

function connectMember({ apiBaseUrl }, member) {
  return createMember({ apiBaseUrl, membership: member, email: member.email, token: member.token });
}

describe('two instances on one database and one S3 bucket', () => {
  const storeScope = createScope();
  let store, photo;

  before(async () => {
    await buildServer(storeScope);
    store = await startSeaweedFs(storeScope);
    photo = await createSamplePhoto(storeScope);
  });
  after(storeScope.close);

  /** Starts both at once on an empty database. `devices` are one player's, one on each instance. */
  async function startInstances(testContext) {
    const scope = createScope();
    testContext.after(scope.close);
    const database = await createTemporaryDatabase(scope);
    const options = { database, jwtSecret: generateJwtSecret(), env: store.env };
    const backends = await Promise.all([
      startBackend(scope, options),
      startBackend(scope, options),
    ]);
    const team = await createTeam(backends[0]);
    const player = await team.addPlayer();
    const devices = backends.map((backend) => connectMember(backend, player));
    return { scope, backends, team, devices };
  }

  test('a token works on both until one revokes it', async (context) => {
    const { devices } = await startInstances(context);

    await devices[1].api.delete('/auth/token');

    await assert.rejects(devices[0].api.get('/me'), { status: 401 });
  });

  test('a rate limit counts the requests to both', async (context) => {
    const { backends, team } = await startInstances(context);
    const { email } = await team.createInvite();

    for (let index = 0; index < SIGN_IN_CODE_LIMIT; index += 1) {
      await backends[index % 2].api.post('/auth/code', { email });
    }

    await assert.rejects(backends[1].api.post('/auth/code', { email }), { code: 'rate_limited' });
  });

  test("each delivers the other's events", async (context) => {
    const { scope, backends, team, devices } = await startInstances(context);
    const sockets = await Promise.all(
      backends.map((backend) => openEventSocket(scope, { ...backend, member: team.admin })),
    );

    const sessions = [await devices[0].logSession(), await devices[1].logSession()];

    await sockets[1].waitForEvent({ type: 'sessionCreated', sessionId: sessions[0].id });
    await sockets[0].waitForEvent({ type: 'sessionCreated', sessionId: sessions[1].id });
  });

  test('one serves ranges of a multipart video that the other stored', async (context) => {
    const { scope, backends, devices } = await startInstances(context);
    const session = await devices[0].logSession();
    const video = await createSampleVideo(scope, { size: '1280x720' });

    const { url } = await devices[0].api.uploadMedia(`/sessions/${session.id}/media`, video);

    const request = { member: devices[1], path: url };
    const file = await downloadFile(backends[1], request);
    const headers = { Range: `bytes=${S3_PART_BYTES - 10}-${S3_PART_BYTES + 9}` };
    const range = await downloadFile(backends[1], { ...request, headers });
    assert(file.length > S3_PART_BYTES + 10, `the video must span parts, got ${file.length} bytes`);
    assert.deepEqual(range, file.subarray(S3_PART_BYTES - 10, S3_PART_BYTES + 10));
  });

  test("deleting a session on one deletes the other's upload from the bucket", async (context) => {
    const { backends, devices } = await startInstances(context);
    const session = await devices[0].logSession();
    await devices[0].api.uploadMedia(`/sessions/${session.id}/media`, photo);
    const objectCount = await store.countObjects('full');

    await devices[1].api.delete(`/sessions/${session.id}`);
    await waitForQueuedJobs(backends[0]);

    assert.equal(await store.countObjects('full'), objectCount - 1);
  });

  test('each queued invite is mailed once', async (context) => {
    const { backends, team } = await startInstances(context);

    const invites = await Promise.all(Array.from({ length: 40 }, () => team.createInvite()));
    await waitForQueuedJobs(backends[0]);

    const messages = (await Promise.all(backends.map(({ inbox }) => inbox.listMessages()))).flat();
    for (const { email } of invites) {
      assert.equal(messages.filter(({ to }) => to === email).length, 1);
    }
  });

  test("one player's concurrent writes to both are stored once", async (context) => {
    const { scope, backends, devices } = await startInstances(context);
    const fixture = { scope, backend: backends[0], players: devices, photo };

    const writers = await startWriters(fixture);
    await writers.waitForWrites(200);

    await assertWritesStoredOnce(fixture, await writers.stop());
  });
});
