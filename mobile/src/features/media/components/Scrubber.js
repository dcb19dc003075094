import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyleHook } from '../../../theme/ThemeProvider';
import { sizes } from '../../../theme/tokens';
import { formatVideoTime } from '../../../utils/format';

const ACCESSIBILITY_STEP_SEC = 1;

export function Scrubber({ positionSec, durationSec, markerPositionsSec, onSeek }) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const toPercent = (seconds) =>
    `${durationSec > 0 ? Math.min(seconds / durationSec, 1) * 100 : 0}%`;
  const seekToTouch = ({ x }) => onSeek((x / width) * durationSec);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label="Video position"
        aria-valuetext={formatVideoTime(positionSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            positionSec +
              (nativeEvent.actionName === 'increment'
                ? ACCESSIBILITY_STEP_SEC
                : -ACCESSIBILITY_STEP_SEC),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchTarget}
      >
        <View style={styles.track}>
          <View style={[styles.track, styles.elapsed, { width: toPercent(positionSec) }]} />
        </View>
        {markerPositionsSec.map((markerSec, index) => (
          <View key={index} style={[styles.marker, { left: toPercent(markerSec) }]} />
        ))}
        <View style={[styles.thumb, { left: toPercent(positionSec) }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  elapsed: { backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    width: 4,
    height: 14,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.throwing,
  },
  thumb: {
    position: 'absolute',
    width: 18,
    height: 18,
    marginLeft: -9,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
}));
