import { once } from 'node:events';

import { WebSocket } from 'ws';

import { waitUntil } from './waitUntil.js';

/**
 * Opens the `/events` WebSocket as `member`, and resolves once it is ready. `events` collects the
 * messages, each with its `receivedAt` on the clock of `performance.now()`.
 */
export async function openEventSocket(scope, { apiBaseUrl, member }) {
  const socket = new WebSocket(`${apiBaseUrl}/events`);
  scope.defer(() => socket.terminate());
  const events = [];
  socket.on('message', (data) => {
    events.push({ receivedAt: performance.now(), ...JSON.parse(data) });
  });

  function waitForEvent(fields) {
    const isMatch = (event) => Object.entries(fields).every(([key, value]) => event[key] === value);
    return waitUntil(() => events.find(isMatch), {
      description: `the event ${JSON.stringify(fields)}`,
    });
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ token: member.token, membershipId: member.id }));
  await waitForEvent({ type: 'ready' });
  return { events, waitForEvent };
}
