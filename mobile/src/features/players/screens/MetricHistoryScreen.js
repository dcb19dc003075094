import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Stat } from '../../../components/Stat';
import { formatFullDate, formatShortDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { formatMetric, formatMetricValue, METRICS } from '../../sessions/metrics';
import { useMetricHistoryQuery } from '../queries';

export function MetricHistoryScreen({ route }) {
  const { playerId, best } = route.params;
  const query = useMetricHistoryQuery(playerId, best);

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['chart', 'row', 'row']}
      header={<BackHeader title={best.drillName} subtitle={METRICS[best.metric].label} />}
    >
      {(points) =>
        points.length > 0 ? (
          <MetricHistory key={points.length} points={points} best={best} />
        ) : (
          <EmptyState
            icon="chart-line"
            title="No results left"
            message="The sessions with this measurement were changed or deleted."
          />
        )
      }
    </QueryScreen>
  );
}

function MetricHistory({ points, best: { metric, sessionId: bestSessionId } }) {
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1);
  const selectedPoint = points[selectedIndex];
  const openSession = ({ sessionId }) => navigation.push('SessionDetail', { sessionId });

  return (
    <>
      <Card>
        <Row>
          <Stat
            variant="numberLarge"
            value={formatMetricValue(metric, selectedPoint.value)}
            unit={METRICS[metric].unit}
            label={formatFullDate(selectedPoint.localDate)}
            fill
          />
          <Button
            title="Open session"
            variant="secondary"
            isCompact
            onPress={() => openSession(selectedPoint)}
          />
        </Row>
        <LineChart
          points={points.map(({ value, localDate }) => ({
            value,
            label: formatShortDate(localDate),
          }))}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          summary={`From ${formatMetric(metric, points[0].value)} to ${formatMetric(metric, points.at(-1).value)} over ${formatCount(points.length, 'session')}`}
        />
      </Card>
      <RowGroup>
        {[...points].reverse().map((point) => (
          <ListRow
            key={point.sessionId}
            title={formatMetric(metric, point.value)}
            subtitle={formatFullDate(point.localDate)}
            trailing={
              point.sessionId === bestSessionId ? (
                <Badge title="Best" icon="trophy" tone="accent" />
              ) : undefined
            }
            onPress={() => openSession(point)}
          />
        ))}
      </RowGroup>
    </>
  );
}
