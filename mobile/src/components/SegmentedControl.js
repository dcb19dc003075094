import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../theme/ThemeProvider';
import { radius, sizes } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%`, { duration: 180 }),
  }));

  return (
    <View style={styles.track}>
      <Row gap={0} align="stretch" role="radiogroup">
        <Animated.View style={[styles.thumb, { width: `${segmentPercent}%` }, thumbStyle]} />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              variant="chip"
              color={option.value === value ? 'onAccent' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    paddingHorizontal: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumb: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    borderRadius: radius.control - 3,
    backgroundColor: colors.accent,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
