import assert from 'node:assert/strict';
import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { subHours } from 'date-fns';

import { createSampleVideo } from '../harness/sampleMedia.js';
import { waitUntil } from '../harness/waitUntil.js';
import { listFiles, startFixture } from './support/fixture.js';
import { startPartialUpload } from './support/partialUpload.js';

const KILLING_FFMPEG_PATH = path.join(import.meta.dirname, 'support/killingFfmpeg.sh');

test('an upload that is cut halfway is stored once by its retry', async (context) => {
  const fixture = await startFixture(context);
  const [member] = fixture.players;
  const { id } = await member.logSession();
  const mediaId = crypto.randomUUID();
  const upload = await startPartialUpload(fixture, { member, sessionId: id, mediaId });

  upload.disconnect();
  await member.api.uploadMedia(`/sessions/${id}/media`, fixture.photo, mediaId);

  assert.deepEqual((await member.api.get(`/sessions/${id}`)).mediaIds, [mediaId]);
  assert.equal((await listFiles(fixture.backend.mediaDirectory)).length, 2);
});

test('a large upload to a deleted session gets its 404, not a network error', async (context) => {
  const fixture = await startFixture(context);
  const [member] = fixture.players;
  const session = await member.logSession();
  await member.api.delete(`/sessions/${session.id}`);

  const upload = await startPartialUpload(fixture, { member, sessionId: session.id });

  assert.equal(await upload.finish(), 404);
});

test('a kill during an upload leaves no temporary file', async (context) => {
  const fixture = await startFixture(context);
  const [member] = fixture.players;
  const session = await member.logSession();
  await startPartialUpload(fixture, { member, sessionId: session.id });

  await fixture.backend.server.stop('SIGKILL');

  assert.deepEqual(await listFiles(fixture.temporaryDirectory), []);
});

test('the remuxed video that a kill leaves behind is deleted once it is old', async (context) => {
  const fixture = await startFixture(context, { env: { FFMPEG_PATH: KILLING_FFMPEG_PATH } });
  const [member] = fixture.players;
  const session = await member.logSession();
  const video = await createSampleVideo(fixture.scope);
  await assert.rejects(member.api.uploadMedia(`/sessions/${session.id}/media`, video));
  const files = await listFiles(fixture.temporaryDirectory);
  assert.equal(files.length, 1);
  const modifiedAt = subHours(new Date(), 2);
  await utimes(files[0], modifiedAt, modifiedAt);

  await fixture.killAndRestartServer();

  const isEmpty = async () => (await listFiles(fixture.temporaryDirectory)).length === 0;
  await waitUntil(isEmpty, { description: `${files[0]} to be deleted` });
});
