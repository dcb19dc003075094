import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { startBackend } from '../../harness/backend.js';
import { createSamplePhoto } from '../../harness/sampleMedia.js';
import { createScope } from '../../harness/scope.js';
import { buildServer, startServer } from '../../harness/server.js';
import { createTeam } from '../../harness/team.js';
import { createTemporaryDirectory } from '../../harness/temporaryDirectory.js';

/** Starts a server with two players for one test. `temporaryDirectory` is the server's TMPDIR. */
export async function startFixture(testContext, { env } = {}) {
  const scope = createScope();
  testContext.after(scope.close);
  await buildServer(scope);
  const temporaryDirectory = await createTemporaryDirectory(scope);
  const backend = await startBackend(scope, { env: { TMPDIR: temporaryDirectory, ...env } });
  const team = await createTeam(backend);
  const players = [await team.addPlayer(), await team.addPlayer()];
  const photo = await createSamplePhoto(scope);

  async function killAndRestartServer() {
    await backend.server.stop('SIGKILL');
    backend.server = await startServer(scope, { env: backend.env });
  }

  return { scope, backend, team, players, photo, temporaryDirectory, killAndRestartServer };
}

export async function listFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
