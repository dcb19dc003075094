import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { IconButton } from '../../../components/Button';
import { showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { useMembership } from '../../account/AccountContext';
import { getNotificationRoute, NOTIFICATION_ICONS } from '../notificationKinds';
import { useNotificationsQuery, useUnreadCount } from '../queries';

/** Shows the unread count, and a toast for each push message. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { push } = useServices();
  const membershipId = useMembership().id;
  const unreadCount = useUnreadCount();
  const { refetch } = useNotificationsQuery();

  const onMessage = useEffectEvent(async ({ notificationId }) => {
    const { data: notifications } = await refetch();
    const notification = notifications?.find(({ id }) => id === notificationId);
    if (!notification) return;
    showToast(notification.title, {
      ...NOTIFICATION_ICONS[notification.kind],
      action: {
        title: 'View',
        onPress: () => navigation.navigate(...getNotificationRoute(notification, membershipId)),
      },
    });
  });
  useEffect(() => push.onMessage((message) => onMessage(message)), [push]);

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
