import path from 'node:path';

import { SERVER_DIRECTORY } from './paths.cjs';
import { runProcess, startProcess } from './processes.js';

function getBuiltBinary(profileDirectory) {
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, profileDirectory, 'cagework-server');
}

function getServerBinary() {
  return process.env.SERVER_BINARY || getBuiltBinary('debug');
}

/** Builds the debug binary with its progress shown, unless `SERVER_BINARY` names another. */
export async function buildServer(scope, cargoArgs = []) {
  if (process.env.SERVER_BINARY) return;
  await runProcess(scope, {
    command: 'cargo',
    args: ['build', '--bin', 'cagework-server', ...cargoArgs],
    cwd: SERVER_DIRECTORY,
    onLine: console.error,
  });
}

/** Builds the release binary and makes it this process's `SERVER_BINARY`, unless one is set. */
export async function selectReleaseServer(scope) {
  await buildServer(scope, ['--release']);
  process.env.SERVER_BINARY ||= getBuiltBinary('release');
}

export function runServerCommand(scope, { database, args }) {
  const env = { DATABASE_URL: database.url, RUST_LOG: 'error' };
  return runProcess(scope, { command: getServerBinary(), args, env });
}

/** Starts `cagework-server serve` with the settings in `env`, and resolves once it listens. */
export async function startServer(scope, { env, onLine }) {
  const server = await startProcess(scope, {
    command: getServerBinary(),
    args: ['serve'],
    env: { RUST_LOG: `${process.env.RUST_LOG ?? 'warn'},cagework_server::server=info`, ...env },
    onLine,
  });
  await server.waitForOutput('"message":"listening"');
  return server;
}
