import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMembership } from '../../account/AccountContext';
import { HighFiveRow } from '../../highFives/components/HighFiveButton';
import { MediaThumbnail } from '../../media/components/MediaThumbnail';
import { ReportButton } from '../../reports/components/ReportSheet';
import { SessionByline } from '../../sessions/components/SessionByline';
import { SessionStats } from '../../sessions/components/SessionStats';
import { SessionSyncNotices } from '../../sessions/components/syncNotices';
import { describeSession } from '../../sessions/metrics';

export function SessionCard({ session }) {
  const navigation = useNavigation();
  const { canViewPlayer } = useMembership();
  const isOnServer = !session.pendingWrites?.some(({ type }) => type === 'createSession');
  const content = (
    <Row align="flex-end">
      <Column gap={6} fill>
        <Text variant="cardTitle">{session.drillName}</Text>
        <SessionStats session={session} />
      </Column>
      {session.media.length > 0 && (
        <MediaThumbnail
          item={session.media[0]}
          extraCount={session.media.length - 1}
          style={styles.thumbnail}
        />
      )}
    </Row>
  );

  return (
    <Card gap={10} style={isOnServer && styles.card}>
      <SessionByline session={session} />
      {canViewPlayer(session.playerId) ? (
        <Touchable
          label={describeSession(session)}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      <SessionSyncNotices session={session} />
      {isOnServer && (
        <HighFiveRow session={session}>
          {!canViewPlayer(session.playerId) && <ReportButton session={session} />}
        </HighFiveRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  thumbnail: { width: 88, height: 72 },
});
