import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * Returns a component that records each seek position in its `seeks` array. Send it events with
 * `fireEvent(screen.getByTestId('video-player'), 'load', { durationSec: 10 })`.
 */
export function createFakeVideoPlayer() {
  const seeks = [];

  function FakeVideoPlayer({ ref, ...playerProps }) {
    useImperativeHandle(ref, () => ({ seek: (positionSec) => seeks.push(positionSec) }));
    return <View testID="video-player" {...playerProps} />;
  }

  return Object.assign(FakeVideoPlayer, { seeks });
}
