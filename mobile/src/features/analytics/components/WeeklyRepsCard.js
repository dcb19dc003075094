import { useState } from 'react';

import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatShortDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/format';

export function WeeklyRepsCard({ weeklyReps }) {
  const currentIndex = weeklyReps.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const points = weeklyReps.map(({ weekStart, reps }, index) => ({
    value: reps,
    label: index === currentIndex ? 'This week' : formatShortDate(weekStart),
  }));
  const { value, label } = points[selectedIndex];
  const isCurrentWeek = selectedIndex === currentIndex;
  const previousValue = points[selectedIndex - 1]?.value;
  const changePercent = previousValue ? Math.round((value / previousValue - 1) * 100) : 0;

  return (
    <Card>
      <Row gap={8}>
        <Column fill>
          <Text variant="button">Weekly reps</Text>
          <Text variant="caption" color="textMuted">
            {isCurrentWeek ? 'This week so far' : `Week of ${label}`}
          </Text>
        </Column>
        <Text variant="numberSmall">{formatNumber(value)}</Text>
        {changePercent > 0 && (
          <Text variant="badge" color="success">
            +{changePercent}%
          </Text>
        )}
        {changePercent < 0 && !isCurrentWeek && (
          <Text variant="badge" color="textMuted">
            −{-changePercent}%
          </Text>
        )}
      </Row>
      <LineChart
        points={points}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        startsAtZero
        isLastIncomplete
        summary={`Reps by week, oldest first: ${points.map((point) => point.value).join(', ')}`}
      />
    </Card>
  );
}
