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
      <Row gap={5} rowGap={0} align="baseline" wrap>
        <Text variant={variant}>{value}</Text>
        {unit && <Text color="textMuted">{unit}</Text>}
      </Row>
      {label && (
        <Text variant="caption" color="textMuted" align={align === 'center' ? 'center' : undefined}>
          {label}
        </Text>
      )}
    </Column>
  );
}

export function StatCard({ stats }) {
  const hasLongValue = stats.some(({ value }) => value.length > '9,999'.length);
  return (
    <Card>
      <Row gap={4} align="flex-start">
        {stats.map((stat) => (
          <Stat
            key={stat.label}
            {...stat}
            variant={hasLongValue ? 'numberSmall' : 'number'}
            align="center"
            fill
          />
        ))}
      </Row>
    </Card>
  );
}
