import { startHttpServer } from '../harness/httpServer.js';

const MESSAGE_LIMIT = 50;

/** Serves the newest messages as JSON to the dev panel at `corsOrigin`. Resolves with the URL. */
export function startInboxApi(scope, { inbox, corsOrigin, port }) {
  async function handleRequest(_request, response) {
    const messages = await inbox.listMessages();
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
      'Access-Control-Allow-Origin': corsOrigin,
    });
    response.end(JSON.stringify(messages.slice(0, MESSAGE_LIMIT)));
  }

  return startHttpServer(scope, { handleRequest, port });
}
