import axios, { isCancel } from 'axios';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

/** Downloads `source` and returns its object URL, because `<video>` cannot send headers. */
function useVideoObjectUrl({ source, httpAdapter, onError }) {
  const [objectUrl, setObjectUrl] = useState();
  const reportError = useEffectEvent(onError);
  const fetchVideo = useEffectEvent((uri, signal) =>
    axios.get(uri, {
      // A local file also plays in airplane mode.
      adapter: uri.startsWith('blob:') ? 'xhr' : httpAdapter,
      headers: source.headers,
      responseType: 'blob',
      signal,
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    fetchVideo(source.uri, controller.signal)
      .then((response) => setObjectUrl(URL.createObjectURL(response.data)))
      .catch((error) => {
        if (!isCancel(error)) reportError(error);
      });
    return () => controller.abort();
  }, [source.uri]);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  return objectUrl;
}

export function createPreviewVideoPlayer({ httpAdapter }) {
  /** @param {import('../../mobile/src/services/types').VideoPlayerProps} props */
  return function PreviewVideoPlayer({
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
    const objectUrl = useVideoObjectUrl({ source, httpAdapter, onError });

    useImperativeHandle(ref, () => ({
      seek(positionSec) {
        videoRef.current.currentTime = positionSec;
      },
    }));

    useEffect(() => {
      if (!objectUrl) return;
      const video = videoRef.current;
      video.playbackRate = rate;
      if (isPaused) video.pause();
      // `play` rejects when `pause` interrupts it. Decoding failures reach the `error` event.
      else video.play().catch(() => {});
    }, [isPaused, objectUrl, rate]);

    return (
      <View style={style}>
        <video
          ref={videoRef}
          playsInline
          data-testid="video-player"
          src={objectUrl}
          onLoadedMetadata={({ target }) => onLoad({ durationSec: target.duration })}
          onTimeUpdate={({ target }) => onProgress({ positionSec: target.currentTime })}
          onEnded={() => onEnd()}
          onError={({ target }) => onError(new Error(target.error.message))}
          style={videoStyle}
        />
      </View>
    );
  };
}

const videoStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };
