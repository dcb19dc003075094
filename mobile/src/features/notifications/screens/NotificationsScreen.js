import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Icon, IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { useNow } from '../../../utils/clock';
import { formatTimeAgo } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { getNotificationRoute, NOTIFICATION_ICONS } from '../notificationKinds';
import { useMarkNotificationsRead, useNotificationsQuery } from '../queries';

export function NotificationsScreen({ navigation }) {
  const { isPlayer } = useMembership();
  const query = useNotificationsQuery();
  const markRead = useMarkNotificationsRead();

  // Entries keep their dot while the screen is open. Offline, they stay unread.
  const onLeave = useEffectEvent(() => {
    if (query.data?.some(({ isRead }) => !isRead)) markRead(query.data[0].sequence).catch(() => {});
  });
  useEffect(() => () => onLeave(), []);

  return (
    <Screen
      header={
        <BackHeader title="Notifications">
          <IconButton
            icon="cog-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </BackHeader>
      }
    >
      <QueryList
        query={query}
        gap={8}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="Nothing new"
            message={
              isPlayer
                ? 'High-fives and coach feedback show up here.'
                : 'Arm-care flags and completed goals show up here.'
            }
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ notification }) {
  const navigation = useNavigation();
  const membershipId = useMembership().id;
  const now = useNow();
  const { icon, color } = NOTIFICATION_ICONS[notification.kind];

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name={icon} color={color} />}
        title={notification.title}
        subtitle={joinDetails(formatTimeAgo(notification.createdAt, now), notification.body)}
        accessibilityHint={notification.isRead ? undefined : 'Unread'}
        trailing={notification.isRead ? null : <Icon name="circle" size={10} color="accentText" />}
        onPress={() => navigation.navigate(...getNotificationRoute(notification, membershipId))}
      />
    </RowGroup>
  );
}
