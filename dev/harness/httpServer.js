import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves on loopback until `scope` closes, and resolves with the origin. */
export async function startHttpServer(scope, { handleRequest, port = 0 }) {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  scope.defer(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
