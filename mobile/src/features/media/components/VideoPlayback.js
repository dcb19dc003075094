import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { ErrorState } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { palettes, sizes } from '../../../theme/tokens';
import { formatVideoTime } from '../../../utils/format';
import { VideoFeedback } from '../../feedback/components/VideoFeedback';
import { useFeedbackQuery } from '../../feedback/queries';
import { useMediaSources } from '../mediaFiles';
import { Scrubber } from './Scrubber';

const RATE_OPTIONS = [
  { value: 0.25, label: '¼ speed' },
  { value: 0.5, label: '½ speed' },
  { value: 1, label: 'Normal' },
];
const FRAME_DURATION_SEC = 1 / 30;

/** With `feedbackSession`, it also shows that session's comments on moments of this video. */
export function VideoPlayback({ item, feedbackSession, initialPositionSec }) {
  const { VideoPlayer } = useServices();
  const { source } = useMediaSources(item);
  const playerRef = useRef(null);
  const [durationSec, setDurationSec] = useState(0);
  const [positionSec, setPositionSec] = useState(initialPositionSec ?? 0);
  const [playback, setPlayback] = useState(initialPositionSec === undefined ? 'playing' : 'paused');
  const [rate, setRate] = useState(1);
  const { data: feedback = [] } = useFeedbackQuery(feedbackSession?.id);
  const comments = feedback.filter(({ mediaId }) => mediaId === item.id);
  const isPlaying = playback === 'playing';

  function seekAndPause(targetSec) {
    const boundedSec = Math.min(Math.max(targetSec, 0), durationSec);
    setPlayback('paused');
    setPositionSec(boundedSec);
    playerRef.current.seek(boundedSec);
  }

  function handleLoad(video) {
    setDurationSec(video.durationSec);
    if (positionSec > 0) playerRef.current.seek(positionSec);
  }

  function togglePlayback() {
    if (playback === 'ended') playerRef.current.seek(0);
    setPlayback(isPlaying ? 'paused' : 'playing');
  }

  if (playback === 'failed')
    return (
      <ErrorState error={{ code: 'media_load_failed' }} onRetry={() => setPlayback('playing')} />
    );
  return (
    <Column fill gap={4}>
      <Column fill justify="center">
        <VideoPlayer
          ref={playerRef}
          source={source}
          isPaused={!isPlaying}
          rate={rate}
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onProgress={(progress) => setPositionSec(progress.positionSec)}
          onEnd={() => setPlayback('ended')}
          onError={() => setPlayback('failed')}
        />
        {durationSec === 0 && (
          <ActivityIndicator aria-label="Loading" color={palettes.dark.accent} />
        )}
      </Column>
      <Column gap={10} style={styles.controls}>
        <Row gap={16}>
          <Text variant="badge" style={styles.time}>
            {formatVideoTime(positionSec)}
          </Text>
          <Scrubber
            positionSec={positionSec}
            durationSec={durationSec}
            markerPositionsSec={comments.map((comment) => comment.positionSec)}
            onSeek={seekAndPause}
          />
          <Text variant="badge" color="textMuted">
            {formatVideoTime(durationSec)}
          </Text>
        </Row>
        <Row gap={20} justify="center">
          <IconButton
            icon="step-backward"
            label="Back one frame"
            onPress={() => seekAndPause(positionSec - FRAME_DURATION_SEC)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            size={60}
            onPress={togglePlayback}
          />
          <IconButton
            icon="step-forward"
            label="Forward one frame"
            onPress={() => seekAndPause(positionSec + FRAME_DURATION_SEC)}
          />
        </Row>
        <SegmentedControl options={RATE_OPTIONS} value={rate} onChange={setRate} />
        {feedbackSession && (
          <VideoFeedback
            session={feedbackSession}
            comments={comments}
            moment={{ mediaId: item.id, positionSec }}
            onSeek={seekAndPause}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.screenMargin },
  time: { minWidth: 36 },
});
