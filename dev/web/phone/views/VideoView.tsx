import {type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import type {VideoViewProps} from '../../../../src/platform/videoView';

const PROGRESS_INTERVAL_MS = 100;

export function VideoView({
  ref,
  uri,
  isPaused,
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent(onProgress);

  useImperativeHandle(ref, () => ({
    seek: positionS => {
      if (videoRef.current) {
        videoRef.current.currentTime = positionS;
      }
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video || isPaused) {
      return undefined;
    }
    // `play` rejects when it is interrupted; a file that cannot play also fires `error`.
    video.play().catch(() => undefined);
    const timer = setInterval(() => {
      if (!video.paused && !video.seeking) {
        reportProgress(video.currentTime);
      }
    }, PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [uri, isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="fill"
        src={uri}
        playsInline
        onLoadedData={({currentTarget: video}) =>
          onLoad({isPortrait: video.videoHeight > video.videoWidth})
        }
        onEnded={onEnd}
        onError={onError}
      />
    </View>
  );
}
