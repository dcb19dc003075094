import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Layout';
import { useTheme } from '../../../theme/ThemeProvider';

const MAX_BAR_HEIGHT = 44;

export function DailyThrowBars({ dailyReps, color }) {
  const { colors } = useTheme();
  const maxReps = Math.max(...dailyReps, 1);

  return (
    <Row
      gap={4}
      align="flex-end"
      accessible
      role="img"
      aria-label={`Throws by day, oldest first: ${dailyReps.join(', ')}`}
      style={styles.chart}
    >
      {dailyReps.map((reps, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max((reps / maxReps) * MAX_BAR_HEIGHT, 3),
              backgroundColor: colors[reps > 0 ? color : 'border'],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: MAX_BAR_HEIGHT },
  bar: { width: 9, borderRadius: 3 },
});
