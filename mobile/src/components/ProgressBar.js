import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';

/** Decorative: the numbers beside it carry the information. */
export function ProgressBar({ fraction, color = 'accent', style }) {
  const { colors } = useTheme();
  const targetPercent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  const percent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(targetPercent, { duration: 500 }));
  }, [percent, targetPercent]);

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceRaised }, style]}>
      <Animated.View
        style={[
          styles.bar,
          targetPercent > 0 && styles.started,
          { backgroundColor: colors[color] },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: 5 },
  started: { minWidth: 10 },
});
