import { useImperativeHandle, useRef } from 'react';
import { Video } from 'react-native-video';

const PROGRESS_INTERVAL_MS = 100;
// Applies to iOS. Android seeks are always exact.
const SEEK_TOLERANCE_MS = 0;

/** @param {import('./types').VideoPlayerProps} props */
export function VideoPlayer({
  source,
  isPaused,
  rate,
  style,
  onLoad,
  onProgress,
  onEnd,
  onError,
  ref,
}) {
  const videoRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seek: (positionSec) => videoRef.current.seek(positionSec, SEEK_TOLERANCE_MS),
  }));

  const reportPosition = ({ currentTime }) => onProgress({ positionSec: currentTime });
  const reportError = ({ error }) =>
    onError(new Error(`playback failed for ${source.uri}`, { cause: error }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      rate={rate}
      style={style}
      controls={false}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={({ duration }) => onLoad({ durationSec: duration })}
      onProgress={reportPosition}
      onSeek={reportPosition}
      onEnd={onEnd}
      onError={reportError}
    />
  );
}
