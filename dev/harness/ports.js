import { once } from 'node:events';
import { createServer } from 'node:net';

import { SetupError } from './SetupError.js';

async function bindAndRelease(address) {
  const server = createServer().listen(address);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export function findFreePort() {
  return bindAndRelease({ host: '127.0.0.1', port: 0 });
}

export async function requireFreePort({ port, settingName }) {
  try {
    // macOS lets a loopback listener and a wildcard listener share a port, so both are tried.
    await bindAndRelease({ host: '127.0.0.1', port });
    await bindAndRelease({ port });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw new SetupError(
        `Cannot listen on port ${port} (${error.code}). Correct ${settingName}.`,
      );
    }
    throw new SetupError(`Port ${port} is in use. Stop its process, or set ${settingName}.`);
  }
}
