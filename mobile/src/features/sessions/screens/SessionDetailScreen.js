import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useMembership } from '../../account/AccountContext';
import { CATEGORIES } from '../../drills/categories';
import { FeedbackSection } from '../../feedback/components/FeedbackSection';
import { HighFiveRow } from '../../highFives/components/HighFiveButton';
import { SessionMediaSection } from '../../media/components/mediaSections';
import { describeMilestone } from '../../progress/milestones';
import { ReportSheet } from '../../reports/components/ReportSheet';
import { SessionByline } from '../components/SessionByline';
import { SessionStats } from '../components/SessionStats';
import { SessionSyncNotices } from '../components/syncNotices';
import { describeImprovement } from '../metrics';
import { useSessionQuery } from '../queries';
import { useConfirmedSessionDeletion } from '../useConfirmedSessionDeletion';

export function SessionDetailScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { canActFor } = useMembership();
  const query = useSessionQuery(sessionId);
  const session = query.error?.isRejection ? null : query.data;
  const header = (
    <BackHeader
      title={session?.drillName ?? 'Session'}
      subtitle={session && CATEGORIES[session.category].label}
    >
      {session && canActFor(session.playerId) && (
        <IconButton
          icon="pencil-outline"
          label="Edit session"
          onPress={() => navigation.navigate('EditSession', { sessionId })}
        />
      )}
    </BackHeader>
  );

  return (
    <QueryScreen query={query} header={header} skeletonShapes={['card', 'row', 'row']}>
      {() => session && <SessionDetails session={session} isUnsent={query.isUnsent} />}
    </QueryScreen>
  );
}

function SessionDetails({ session, isUnsent }) {
  const { canViewPrivateData } = useMembership();

  return (
    <>
      <Card>
        <SessionByline session={session} isTimeExact />
        <SessionStats session={session} />
        <AchievementBadges session={session} />
        {session.equipmentLabel && (
          <Row gap={8}>
            <Icon name="baseball-bat" size={18} color="textMuted" />
            <Text color="textMuted">{session.equipmentLabel}</Text>
          </Row>
        )}
        {session.notes ? (
          <Row gap={8} align="flex-start">
            <Icon name="text" size={18} color="textMuted" />
            <Text selectable>{session.notes}</Text>
          </Row>
        ) : null}
        <SessionSyncNotices session={session} />
      </Card>
      <SessionMediaSection session={session} />
      {!isUnsent && canViewPrivateData(session.playerId) && <FeedbackSection session={session} />}
      {!isUnsent && (
        <Section title="High-fives">
          <Card gap={8}>
            <HighFiveRow session={session} />
            {session.highFives?.length > 0 && (
              <Row gap={6} wrap>
                {session.highFives.map((giver) => (
                  <Badge key={giver.membershipId} title={giver.displayName} />
                ))}
              </Row>
            )}
          </Card>
        </Section>
      )}
      <SessionActions session={session} isUnsent={isUnsent} />
    </>
  );
}

function AchievementBadges({ session: { personalBests, milestones } }) {
  if (personalBests.length + milestones.length === 0) return null;
  return (
    <Row gap={6} wrap>
      {personalBests.map((best) => (
        <Badge
          key={best.metric}
          title={`Personal best, ${describeImprovement(best)}`}
          icon="trophy"
          tone="accent"
        />
      ))}
      {milestones.map(({ kind }) => (
        <Badge key={kind} {...describeMilestone(kind)} tone="accent" />
      ))}
    </Row>
  );
}

function SessionActions({ session, isUnsent }) {
  const navigation = useNavigation();
  const { canActFor } = useMembership();
  const confirmDeletion = useConfirmedSessionDeletion();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <RowGroup>
        {!isUnsent && (
          <ListRow
            icon="flag-outline"
            title="Report to coaches"
            trailing={null}
            onPress={() => setIsReporting(true)}
          />
        )}
        {canActFor(session.playerId) && (
          <ListRow
            icon="trash-can-outline"
            title="Delete session"
            isDestructive
            trailing={null}
            onPress={() => confirmDeletion(session, () => navigation.goBack())}
          />
        )}
      </RowGroup>
      {isReporting && <ReportSheet session={session} onClose={() => setIsReporting(false)} />}
    </>
  );
}
