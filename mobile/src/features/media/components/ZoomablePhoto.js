import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ErrorState } from '../../../components/QueryView';
import { useMediaSources } from '../mediaFiles';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom. `onZoomChange` lets the pager yield its swipe to panning. */
export function ZoomablePhoto({ item, isZoomed, onZoomChange }) {
  const { source, thumbnailSource } = useMediaSources(item);
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  function moveWithinBounds({ changeX = 0, changeY = 0 }) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offset.set({
      x: clamp(offset.get().x + changeX, -width * overflow, width * overflow),
      y: clamp(offset.get().y + changeY, -height * overflow, height * overflow),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveWithinBounds({});
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan().enabled(isZoomed).onChange(moveWithinBounds);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      offset.set(withTiming({ x: 0, y: 0 }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  if (hasFailed)
    return <ErrorState error={{ code: 'media_load_failed' }} onRetry={() => setHasFailed(false)} />;
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View style={styles.fill} collapsable={false}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={source}
            placeholder={thumbnailSource}
            placeholderContentFit="contain"
            contentFit="contain"
            accessible
            alt="Session photo"
            onError={() => setHasFailed(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
