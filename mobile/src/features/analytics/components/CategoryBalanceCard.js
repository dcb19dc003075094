import { useWindowDimensions } from 'react-native';

import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { sumValues } from '../../../utils/collections';
import { CATEGORIES } from '../../drills/categories';

const MAX_TEXT_SCALE = 1.4;

/** `categoryReps` is sorted, the largest first. */
export function CategoryBalanceCard({ categoryReps }) {
  const { fontScale } = useWindowDimensions();
  const totalReps = sumValues(categoryReps.map(({ reps }) => reps));
  const textScale = Math.min(fontScale, MAX_TEXT_SCALE);

  return (
    <Card gap={10}>
      <Row>
        <Text variant="button" fill>
          Category balance
        </Text>
        <Text variant="caption" color="textMuted">
          Last 12 weeks
        </Text>
      </Row>
      {categoryReps.map(({ category, reps }) => (
        <Row key={category} gap={8} accessible>
          <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ width: 96 * textScale }}>
            {CATEGORIES[category].label}
          </Text>
          <Column fill>
            <ProgressBar
              fraction={reps / categoryReps[0].reps}
              color={CATEGORIES[category].color}
            />
          </Column>
          <Text
            variant="chip"
            align="right"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={{ width: 38 * textScale }}
          >
            {Math.round((100 * reps) / (totalReps || 1))}%
          </Text>
        </Row>
      ))}
    </Card>
  );
}
