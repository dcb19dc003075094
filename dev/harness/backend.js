import { randomBytes } from 'node:crypto';
import { pathToFileURL } from 'node:url';

import { startInbox } from '../mail/inbox.js';
import { createApiClient } from './apiClient.js';
import { createTemporaryDatabase } from './database.js';
import { findFreePort } from './ports.js';
import { runServerCommand, startServer } from './server.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

export function generateJwtSecret() {
  return randomBytes(32).toString('hex');
}

/**
 * Starts the real server with an SMTP inbox. Each omitted option gets a temporary value: an empty
 * database, an empty media directory, a free port, a random secret.
 *
 * @param {{ database?: object, mediaDirectory?: string, port?: number, jwtSecret?: string,
 *   env?: object, onLine?: (line: string) => void }} options `env` overrides server settings.
 */
export async function startBackend(scope, options = {}) {
  const database = options.database ?? (await createTemporaryDatabase(scope));
  const mediaDirectory = options.mediaDirectory ?? (await createTemporaryDirectory(scope));
  const inbox = await startInbox(scope);
  const port = options.port ?? (await findFreePort());
  const apiBaseUrl = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    // The minimum, because parallel tests share PostgreSQL's 100 connections.
    DATABASE_POOL_SIZE: '6',
    BIND_ADDRESS: `127.0.0.1:${port}`,
    PUBLIC_URL: apiBaseUrl,
    JWT_SECRET: options.jwtSecret ?? generateJwtSecret(),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Cagework <team@cagework.example>',
    MEDIA_STORE_URL: pathToFileURL(mediaDirectory).href,
    ...options.env,
  };
  const server = await startServer(scope, { env, onLine: options.onLine });

  return {
    apiBaseUrl,
    api: createApiClient({ apiBaseUrl }),
    database,
    mediaDirectory,
    inbox,
    server,
    env,
    runCommand: (...args) => runServerCommand(scope, { database, args }),
  };
}
