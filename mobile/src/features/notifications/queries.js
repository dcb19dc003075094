import { useApiQuery, useApiWrite, usePagedQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';

const LIST_PATH = '/notifications';
const PREFERENCES_PATH = '/notification-preferences';

/** @returns {{ data?: import('../../api/schema').Notification[] }} */
export function useNotificationsQuery(options) {
  return usePagedQuery(QUERY_ROOTS.notifications, LIST_PATH, options);
}

export function useUnreadCount() {
  return useNotificationsQuery({ select: ({ pages }) => pages[0].unreadCount }).data ?? 0;
}

export function useMarkNotificationsRead() {
  return useApiWrite([QUERY_ROOTS.notifications], (api, throughSequence) =>
    api.put(`${LIST_PATH}/read`, { throughSequence }),
  );
}

/** @returns {{ data?: import('../../api/schema').NotificationPreferences }} */
export function useNotificationPreferencesQuery() {
  return useApiQuery(QUERY_ROOTS.notificationPreferences, PREFERENCES_PATH);
}

export function useUpdateNotificationPreferences() {
  return useApiWrite([QUERY_ROOTS.notificationPreferences], (api, changes) =>
    api.patch(PREFERENCES_PATH, changes),
  );
}
