import { createEmitter } from '../../mobile/src/services/emitter';
import { createPushService } from '../../mobile/src/services/pushService';

/** The real service, also registered to a local connection that emits test notifications. */
export function createPreviewPushService() {
  const pushService = createPushService();
  const testConnection = createEmitter();
  pushService.register(testConnection);

  return {
    ...pushService,
    emitTestNotification() {
      const id = crypto.randomUUID();
      testConnection.emit({
        type: 'notification',
        notificationId: id,
        notification: {
          id,
          kind: 'highFive',
          title: 'High five!',
          body: 'A teammate high-fived your session.',
        },
      });
    },
  };
}
