import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../../theme/ThemeProvider';
import { CATEGORIES } from '../../drills/categories';

const COLOR_NAMES = Object.values(CATEGORIES).map(({ color }) => color);
const PIECE_INDEXES = Array.from({ length: 42 }, (_, index) => index);
/** Spreads any number of pieces evenly around the center. */
const GOLDEN_ANGLE_RADIANS = 2.39996;

/** Bursts from the center of its parent. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 1100, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return PIECE_INDEXES.map((index) => (
    <ConfettiPiece key={index} index={index} progress={progress} />
  ));
}

function ConfettiPiece({ index, progress }) {
  const { colors } = useTheme();
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = 170 + index * 3;
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * distance * 0.75 * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${(angle % 9) * progress.get()}rad` },
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor: colors[COLOR_NAMES[index % COLOR_NAMES.length]] },
        flightStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
