import { createEmitter } from './emitter';

/**
 * Delivers notifications from the app's own server connection, so only while the app is open.
 *
 * @returns {import('./types').PushService}
 */
export function createPushService() {
  const notifications = createEmitter();

  return {
    register(connection) {
      return connection.subscribe((event) => {
        if (event.type === 'notification') notifications.emit(event);
      });
    },
    onMessage: notifications.subscribe,
  };
}
