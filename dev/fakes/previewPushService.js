import { createEmitter } from '../../mobile/src/services/emitter';
import { createPushService } from '../../mobile/src/services/pushService';
import { createApiClient } from '../harness/apiClient';

/** The real service, also registered to a local connection that emits test notifications. */
export function createPreviewPushService({ apiBaseUrl, getToken, getMembershipId }) {
  const pushService = createPushService();
  const testConnection = createEmitter();
  pushService.register(testConnection);

  return {
    ...pushService,
    /** Repeats the server's event for the current membership's newest stored notification. */
    async emitTestNotification() {
      const token = await getToken();
      const membershipId = getMembershipId();
      if (!token || !membershipId) throw new Error('No membership is signed in.');

      const api = createApiClient({ apiBaseUrl, token, membershipId });
      const { items } = await api.get('/notifications?limit=1');
      if (items.length === 0) throw new Error('The current membership has no stored notification.');
      testConnection.emit({
        type: 'notification',
        notificationId: items[0].id,
        recipientId: membershipId,
      });
    },
  };
}
