import { createEmitter } from './emitter';
import { createPushService } from './pushService';

const NOTIFICATION_EVENT = { type: 'notification', notificationId: 'notification-1' };

function registerPushService() {
  const push = createPushService();
  const connection = createEmitter();
  const handler = jest.fn();
  const unregister = push.register(connection);
  const unsubscribe = push.onMessage(handler);
  return { push, connection, handler, unregister, unsubscribe };
}

test('passes a notification event to every handler', () => {
  const { push, connection, handler } = registerPushService();
  const secondHandler = jest.fn();
  push.onMessage(secondHandler);

  connection.emit(NOTIFICATION_EVENT);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION_EVENT);
  expect(secondHandler).toHaveBeenCalledWith(NOTIFICATION_EVENT);
});

test('ignores other event types', () => {
  const { connection, handler } = registerPushService();

  connection.emit({ type: 'ready' });

  expect(handler).not.toHaveBeenCalled();
});

test('delivers nothing from an unregistered connection', () => {
  const { connection, handler, unregister } = registerPushService();

  unregister();
  connection.emit(NOTIFICATION_EVENT);

  expect(handler).not.toHaveBeenCalled();
});

test('delivers nothing to an unsubscribed handler', () => {
  const { connection, handler, unsubscribe } = registerPushService();

  unsubscribe();
  connection.emit(NOTIFICATION_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
