import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A large number with a small unit, and a label below. */
export function Stat({ value, unit, label, variant = 'number', align, fill }) {
  return (
    <Column
      align={align}
      fill={fill}
      accessible
      aria-label={[value, unit, label].filter(Boolean).join(' ')}
    >
      <Row gap={0} align="baseline" wrap style={styles.value}>
        <Text variant={variant}>{value}</Text>
        {unit && <Text color="textMuted">{unit}</Text>}
      </Row>
      {label && (
        <Text
          variant="caption"
          color="textMuted"
          align={align === 'center' ? 'center' : undefined}
          numberOfLines={2}
        >
          {label}
        </Text>
      )}
    </Column>
  );
}

export function StatCard({ stats }) {
  return (
    <Card>
      <Row gap={4} align="flex-start">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} align="center" fill />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ value: { columnGap: 5 } });
