import { createEmitter } from '../../services/emitter';
import { computeRetryDelayMs } from '../../utils/backoff';

/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;
const REFUSAL_CLOSE_CODES = [4401, 4403];

/**
 * The app's one WebSocket. It reconnects with backoff until `close`. Subscribers get the server's
 * events, and `{ type: 'refused' }` when the server closes it because of the credentials.
 */
export function createEventConnection({ services, credentials }) {
  const events = createEmitter();
  let socket = null;
  let timeoutId = null;
  let failureCount = 0;

  function scheduleTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function scheduleReconnection() {
    close();
    failureCount += 1;
    scheduleTimeout(open, computeRetryDelayMs(failureCount));
  }

  function handleMessage({ data }) {
    failureCount = 0;
    scheduleTimeout(scheduleReconnection, SILENCE_TIMEOUT_MS);
    events.emit(JSON.parse(data));
  }

  function handleClose({ code }) {
    scheduleReconnection();
    if (REFUSAL_CLOSE_CODES.includes(code)) events.emit({ type: 'refused' });
  }

  function open() {
    close();
    socket = services.createWebSocket(`${services.apiBaseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    // Every error is followed by a close.
    socket.onerror = () => {};
    scheduleTimeout(scheduleReconnection, SILENCE_TIMEOUT_MS);
  }

  function close() {
    clearTimeout(timeoutId);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  return { open, close, subscribe: events.subscribe };
}
