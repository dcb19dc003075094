import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { runInScope } from './scope.js';
import { SetupError } from './SetupError.js';

const DEFAULT_DATABASE_URL = 'postgres://cagework:cagework@localhost/cagework';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const AUTHENTICATION_ERROR_CODES = ['28000', '28P01'];
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function readDatabaseUrl() {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.username || url.pathname.length <= 1) {
    throw new SetupError('Set DATABASE_URL in the form postgres://USER:PASSWORD@HOST/DATABASE.');
  }
  return url;
}

function describeConnectionError(error, url) {
  if (AUTHENTICATION_ERROR_CODES.includes(error.code)) {
    return `PostgreSQL rejected the login of "${url.username}". Create the role with "sudo -u postgres createuser --createdb --pwprompt ${url.username}", or correct DATABASE_URL.`;
  }
  if (error.message.startsWith('SASL') && !url.password) {
    return `PostgreSQL requires a password for "${url.username}". Add it to DATABASE_URL.`;
  }
  return `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}). Start it, or correct DATABASE_URL.`;
}

/** Resolves with a `pg` client that ends with `scope`. `options` has the format of PGOPTIONS. */
async function connectClient(scope, url, options) {
  const client = new Client({
    connectionString: url.href,
    options,
    connectionTimeoutMillis: 10_000,
  });
  scope.defer(() => client.end());
  await client.connect().catch((error) => {
    throw new SetupError(describeConnectionError(error, url));
  });
  return client;
}

function runQuery(url, statement, parameters) {
  return runInScope(async (scope) => {
    const client = await connectClient(scope, url);
    const { rows } = await client.query(statement, parameters);
    return rows;
  });
}

/** Returns a handle to a database on the server of `DATABASE_URL`, by default the one it names. */
export function getDatabase(name = readDatabaseUrl().pathname.slice(1)) {
  const url = readDatabaseUrl();
  url.pathname = name;
  return {
    name,
    url: url.href,
    connect: (scope, options) => connectClient(scope, url, options),
    query: (statement, parameters) => runQuery(url, statement, parameters),
  };
}

function runMaintenanceQuery(statement, parameters) {
  return getDatabase(MAINTENANCE_DATABASE_NAME).query(statement, parameters);
}

export async function hasDatabase(name) {
  const rows = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rows.length > 0;
}

export async function createDatabase(name, templateName = 'template0') {
  try {
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE_CODE) throw error;
    const { username } = readDatabaseUrl();
    throw new SetupError(
      `The role "${username}" cannot create databases. Run "ALTER ROLE ${username} CREATEDB" as a superuser.`,
    );
  }
}

export async function dropDatabase(name) {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates an empty database, or a copy of `templateName`, and drops it when `scope` closes. */
export async function createTemporaryDatabase(scope, { templateName } = {}) {
  const name = `cagework_temporary_${randomBytes(8).toString('hex')}`;
  await createDatabase(name, templateName);
  scope.defer(() => dropDatabase(name));
  return getDatabase(name);
}
