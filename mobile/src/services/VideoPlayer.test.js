import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { Video } from 'react-native-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => ({ Video: jest.fn() }));

const SOURCE = { uri: 'https://example.com/1.mp4', headers: { Authorization: 'Bearer token-1' } };

function renderVideoPlayer(props) {
  const seek = jest.fn();
  Video.mockImplementation(function MockVideo({ ref, ...videoProps }) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View testID="video" {...videoProps} />;
  });
  render(<VideoPlayer source={SOURCE} {...props} />);
  return { video: screen.getByTestId('video'), seek };
}

test('passes the source headers and playback state to the native player', () => {
  const { video } = renderVideoPlayer({ isPaused: true, rate: 0.25 });

  expect(video.props).toMatchObject({ source: SOURCE, paused: true, rate: 0.25 });
});

test('reports the duration on load', () => {
  const onLoad = jest.fn();
  const { video } = renderVideoPlayer({ onLoad });

  fireEvent(video, 'load', { duration: 12.5 });

  expect(onLoad).toHaveBeenCalledWith({ durationSec: 12.5 });
});

test.each(['progress', 'seek'])('reports the position on a %s event', (eventName) => {
  const onProgress = jest.fn();
  const { video } = renderVideoPlayer({ onProgress });

  fireEvent(video, eventName, { currentTime: 3.2 });

  expect(onProgress).toHaveBeenCalledWith({ positionSec: 3.2 });
});

test('reports a playback failure with the native error as its cause', () => {
  const onError = jest.fn();
  const { video } = renderVideoPlayer({ onError });

  fireEvent(video, 'error', { error: { code: -1009 } });

  expect(onError.mock.lastCall[0].cause).toEqual({ code: -1009 });
});

test('seeks with zero tolerance', () => {
  const ref = createRef();
  const { seek } = renderVideoPlayer({ ref });

  ref.current.seek(1.25);

  expect(seek).toHaveBeenCalledWith(1.25, 0);
});
