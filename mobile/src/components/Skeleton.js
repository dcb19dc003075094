import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { Column, Row } from './Layout';

const SHAPES = { card: CardShape, row: RowShape, chart: ChartShape };

/** `shapes` lists the blocks of the content that is loading: `card`, `row` or `chart`. */
export function Skeleton({ shapes = ['row', 'row', 'row', 'row', 'row'] }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: 12 }, pulseStyle]}
    >
      {shapes.map((shape, index) => {
        const Shape = SHAPES[shape];
        return (
          <Card key={index}>
            <Shape />
          </Card>
        );
      })}
    </Animated.View>
  );
}

function Block({ width, height = 12 }) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, 20),
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}

function RowShape() {
  return (
    <Row>
      <Block width={40} height={40} />
      <Column gap={8} fill>
        <Block width="55%" height={14} />
        <Block width="30%" />
      </Column>
    </Row>
  );
}

function CardShape() {
  return (
    <>
      <RowShape />
      <Block width="45%" height={20} />
      <Row gap={32}>
        <Block width={64} height={32} />
        <Block width={88} height={32} />
      </Row>
    </>
  );
}

function ChartShape() {
  return (
    <>
      <Block width="35%" height={16} />
      <Block width="100%" height={120} />
    </>
  );
}
