import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { StyleSheet } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isFieldWrite } from '../../../sync/queueActions';
import { sizes } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatDayAndTime, formatTimeAgo } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { CategoryTile } from '../../drills/components/CategoryTile';

/** Who did a session and when. The player opens their profile. */
export function SessionByline({ session, isTimeExact }) {
  const navigation = useNavigation();
  const now = useNow();
  const time = isTimeExact
    ? formatDayAndTime(parseISO(session.performedAt), now)
    : formatTimeAgo(session.performedAt, now);
  const caption = joinDetails(time, session.loggedByName && `Logged by ${session.loggedByName}`);
  const isQueued = session.pendingWrites?.some(
    (write) => write.status === 'pending' && isFieldWrite(write),
  );
  const identity = (
    <Row gap={10} style={styles.identity}>
      <PlayerAvatar player={session} />
      <Column fill>
        <Text variant="rowTitle" numberOfLines={2}>
          {session.playerName}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Row>
  );

  return (
    <Row gap={8}>
      <Column fill>
        {session.isFormerPlayer ? (
          identity
        ) : (
          <Touchable
            label={`${session.playerName}, ${caption}`}
            accessibilityHint="Opens their profile"
            onPress={() => navigation.navigate('PlayerProfile', { playerId: session.playerId })}
          >
            {identity}
          </Touchable>
        )}
      </Column>
      {isQueued ? (
        <Badge title="Queued" icon="clock-outline" tone="accent" />
      ) : (
        <CategoryTile category={session.category} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ identity: { minHeight: sizes.touchTarget } });
