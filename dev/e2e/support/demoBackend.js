import { cp } from 'node:fs/promises';

import { startBackend } from '../../harness/backend.js';
import { createTemporaryDatabase } from '../../harness/database.js';
import { createMember } from '../../harness/member.js';
import { buildServer } from '../../harness/server.js';
import { seedDemoTeam } from '../../seed/seedDemoTeam.js';

/** Seeds the demo team once. The result is serializable, and each test runs on a copy of it. */
export async function createDemoTemplate(scope) {
  await buildServer(scope);
  const backend = await startBackend(scope);
  const demo = await seedDemoTeam(scope, backend);
  // PostgreSQL copies only a database that has no connections.
  await backend.server.stop();

  return {
    demo,
    databaseName: backend.database.name,
    mediaDirectory: backend.mediaDirectory,
    jwtSecret: backend.env.JWT_SECRET,
  };
}

export async function startDemoBackend(scope, { template, corsOrigin }) {
  const backend = await startBackend(scope, {
    database: await createTemporaryDatabase(scope, { templateName: template.databaseName }),
    jwtSecret: template.jwtSecret,
    env: { CORS_ORIGIN: corsOrigin },
  });
  await cp(template.mediaDirectory, backend.mediaDirectory, { recursive: true });
  return backend;
}

/** Returns the template's members with clients for `backend`, where their tokens are valid too. */
export function connectDemoMembers({ apiBaseUrl }, members) {
  return Object.fromEntries(
    Object.entries(members).map(([key, { email, token, ...membership }]) => [
      key,
      createMember({ apiBaseUrl, membership, email, token }),
    ]),
  );
}

/** Pads names to 40 characters. Each keeps its start, so substring locators still match. */
export async function lengthenNames(database) {
  await database.query(`
    UPDATE teams SET name = rpad(name, 40, ' Travel Baseball Club');
    UPDATE memberships SET display_name = rpad(display_name, 40, ' Montgomery-Featherstonehaughton');
    UPDATE drills SET name = rpad(name, 40, ' with a partner and bucket') WHERE team_id IS NOT NULL;
    UPDATE goals SET title = rpad(title, 40, ' before regional championships');
    UPDATE plans SET name = rpad(name, 40, ' before regional championships')`);
}
