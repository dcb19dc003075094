import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { formatCompactNumber } from '../../utils/format';
import { Row } from '../Layout';
import { Text } from '../Text';

const HEIGHT = 132;
const MARGIN = { top: 8, right: 8, bottom: 8, left: 40 };

/**
 * `points` are `{ value, label }`, oldest first. Touching the chart selects the nearest one.
 * `isLastIncomplete` dashes the final segment. `summary` is read by screen readers.
 */
export function LineChart({
  points,
  selectedIndex,
  onSelect,
  startsAtZero,
  isLastIncomplete,
  summary,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(256);
  const values = points.map((point) => point.value);
  const lastIndex = values.length - 1;

  const scaleX = scaleLinear([0, lastIndex], [MARGIN.left, width - MARGIN.right]);
  const scaleY = scaleLinear(computeDomain(values, startsAtZero), [
    HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]).nice(3);
  const ticks = scaleY.ticks(3);
  const positions = values.map((value, index) => [scaleX(index), scaleY(value)]);
  const lineStyle = {
    fill: 'none',
    stroke: colors.hitting,
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  };
  const labelIndexes = [...new Set([0, lastIndex])];

  function selectNearestPoint({ nativeEvent }) {
    onSelect(Math.round(scaleX.copy().clamp(true).invert(nativeEvent.locationX)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={MARGIN.left}
            x2={width}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={colors.border}
          />
        ))}
        <Path
          d={area().y0(HEIGHT - MARGIN.bottom)(positions)}
          fill={colors.accent}
          opacity={0.16}
        />
        <Path d={line()(isLastIncomplete ? positions.slice(0, -1) : positions)} {...lineStyle} />
        {isLastIncomplete && (
          <Path d={line()(positions.slice(-2))} {...lineStyle} strokeDasharray="1 6" />
        )}
        <Circle
          cx={positions[selectedIndex][0]}
          cy={positions[selectedIndex][1]}
          r={6}
          fill={colors.hitting}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      {ticks.map((tick) => (
        <AxisLabel key={tick} style={[styles.tickLabel, { top: scaleY(tick) - 7 }]}>
          {formatCompactNumber(tick)}
        </AxisLabel>
      ))}
      <Row justify={lastIndex === 0 ? 'center' : 'space-between'} style={styles.dateLabels}>
        {labelIndexes.map((index) => (
          <AxisLabel key={index}>{points[index].label}</AxisLabel>
        ))}
      </Row>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
      />
    </View>
  );
}

export function AxisLabel(props) {
  return <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2} {...props} />;
}

function computeDomain(values, startsAtZero) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  if (startsAtZero) return [0, Math.max(max, 10)];
  return min === max ? [min * 0.9, max * 1.1] : [min, max];
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', left: 0 },
  dateLabels: { marginLeft: MARGIN.left },
});
