import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { AxisLabel } from '../../../components/charts/LineChart';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { formatShortDate, shiftIsoDate, WEEKDAY_NAMES } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';

/** One column a week and one row a weekday, darker for more reps. */
export function ActivityCalendar({ stats: { activeDays, weeklyReps, today } }) {
  const styles = useStyles();
  const repsByDate = new Map(activeDays.map(({ date, reps }) => [date, reps]));
  const maxReps = Math.max(...repsByDate.values());
  const summary = `${formatCount(activeDays.length, 'day')} in ${weeklyReps.length} weeks`;

  function getCellStyle(date) {
    if (date > today) return styles.future;
    return repsByDate.has(date)
      ? [styles.active, { opacity: 0.4 + (0.6 * repsByDate.get(date)) / maxReps }]
      : null;
  }

  return (
    <Card>
      <Row>
        <Text variant="button" fill>
          Active days
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Row>
      <Column gap={4} accessible role="img" aria-label={`Calendar: active on ${summary}`}>
        {WEEKDAY_NAMES.map((name, weekdayIndex) => (
          <Row key={name} gap={4}>
            <AxisLabel style={styles.weekday}>{name[0]}</AxisLabel>
            {weeklyReps.map(({ weekStart }) => (
              <View
                key={weekStart}
                style={[styles.cell, getCellStyle(shiftIsoDate(weekStart, weekdayIndex))]}
              />
            ))}
          </Row>
        ))}
        <Row justify="space-between" style={styles.dates}>
          <AxisLabel>{formatShortDate(weeklyReps[0].weekStart)}</AxisLabel>
          <AxisLabel>This week</AxisLabel>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  weekday: { width: 16 },
  cell: { flex: 1, height: 16, borderRadius: 5, backgroundColor: colors.surfaceRaised },
  active: { backgroundColor: colors.accent },
  future: { opacity: 0 },
  dates: { marginLeft: 20 },
}));
