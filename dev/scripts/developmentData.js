import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeIdentifier, escapeLiteral } from 'pg';

import { generateJwtSecret, startBackend } from '../harness/backend.js';
import { createDatabase, dropDatabase, hasDatabase } from '../harness/database.js';
import { DATA_DIRECTORY } from '../harness/paths.cjs';
import { SetupError } from '../harness/SetupError.js';
import { seedDemoTeam } from '../seed/seedDemoTeam.js';

// The database's comment records how far its seed got, so the record cannot outlive the data.
const SEED_STARTED_COMMENT = 'Cagework development: seed started';
const SEED_FINISHED_COMMENT = 'Cagework development: seed finished';

function setComment(database, comment) {
  return database.query(
    `COMMENT ON DATABASE ${escapeIdentifier(database.name)} IS ${escapeLiteral(comment)}`,
  );
}

function getMediaDirectory(database) {
  return path.join(DATA_DIRECTORY, 'media', database.name);
}

/** The directory is missing when another checkout seeded the database. */
export async function ensureMediaDirectory(database) {
  const mediaDirectory = getMediaDirectory(database);
  if (!existsSync(mediaDirectory)) {
    console.warn(`The media of "${database.name}" is missing. Reseed with "npm run db:reset".`);
    await mkdir(mediaDirectory, { recursive: true });
  }
  return mediaDirectory;
}

export async function loadJwtSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, generateJwtSecret(), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

/** Rejects for a database with other contents, which seeding would erase. */
export async function isSeedRequired(database) {
  if (!(await hasDatabase(database.name))) return true;

  const [{ comment, hasTables }] = await database.query(`
    SELECT shobj_description(oid, 'pg_database') AS comment,
           EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables"
    FROM pg_database WHERE datname = current_database()`);
  if (comment === SEED_FINISHED_COMMENT) return false;
  if (comment === SEED_STARTED_COMMENT || !hasTables) return true;
  throw new SetupError(
    `The database "${database.name}" has tables that the seed did not create. Name another in DATABASE_URL, or erase it with "npm run db:reset".`,
  );
}

export async function resetDevelopmentData(scope, database) {
  console.log(`Seeding the demo team into "${database.name}"…`);
  await dropDatabase(database.name);
  await createDatabase(database.name);
  await setComment(database, SEED_STARTED_COMMENT);

  const mediaDirectory = getMediaDirectory(database);
  await rm(mediaDirectory, { recursive: true, force: true });
  await mkdir(mediaDirectory, { recursive: true });

  const backend = await startBackend(scope, { database, mediaDirectory });
  await seedDemoTeam(scope, backend);
  await backend.server.stop();
  await setComment(database, SEED_FINISHED_COMMENT);
}
