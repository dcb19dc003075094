import { PlayerAvatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { formatTimeAgo } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { describeSession } from '../../sessions/metrics';
import { useConfirmedSessionDeletion } from '../../sessions/useConfirmedSessionDeletion';
import { useDismissReport, useReportsQuery } from '../queries';

export function ReportsScreen() {
  const query = useReportsQuery();

  return (
    <Screen header={<BackHeader title="Reported sessions" />}>
      <QueryList
        query={query}
        skeletonShapes={['card']}
        renderItem={({ item }) => <ReportCard report={item} />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title="Nothing to review"
            message="When someone reports a session, it shows up here."
          />
        }
      />
    </Screen>
  );
}

function ReportCard({ report }) {
  const now = useNow();
  const dismissReport = useDismissReport();
  const confirmDeletion = useConfirmedSessionDeletion();
  const { session } = report;

  return (
    <Card>
      <Notice
        tone="danger"
        icon="flag"
        title={report.reason}
        message={joinDetails(report.reporterName, formatTimeAgo(report.createdAt, now))}
      />
      <LinkRow
        leading={<PlayerAvatar player={session} />}
        title={session.playerName}
        subtitle={describeSession(session)}
        routeName="SessionDetail"
        params={{ sessionId: session.id }}
      />
      {session.media.length > 0 && (
        <Text variant="caption" color="textMuted">
          Open the session to remove just a photo or video.
        </Text>
      )}
      <Row gap={8} wrap>
        <Button title="Dismiss" variant="secondary" fill onPress={() => dismissReport(report.id)} />
        <Button
          title="Delete session"
          variant="danger"
          fill
          onPress={() => confirmDeletion(session)}
        />
      </Row>
    </Card>
  );
}
