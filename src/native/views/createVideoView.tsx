import {observer} from 'mobx-react-lite';
import {type ComponentType, useImperativeHandle, useRef} from 'react';
import Video, {type VideoRef, ViewType} from 'react-native-video';

import type {VideoViewProps} from '../../platform/videoView';
import type {PreviewOutputStore} from '../camera/PreviewOutputStore';

const PROGRESS_INTERVAL_MS = 100;

export function createVideoView(previews: PreviewOutputStore): ComponentType<VideoViewProps> {
  return observer(function VideoView({ref, uri, isPaused, style, ...callbacks}: VideoViewProps) {
    const videoRef = useRef<VideoRef>(null);
    useImperativeHandle(ref, () => ({seek: positionS => videoRef.current?.seek(positionS)}), []);
    return (
      <Video
        ref={videoRef}
        source={{uri}}
        paused={isPaused}
        resizeMode="contain"
        viewType={ViewType.TEXTURE}
        ignoreSilentSwitch="ignore"
        // On iOS the player would switch the audio session to playback and mute a running trip.
        disableAudioSessionManagement={previews.isSessionOpen}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={({naturalSize}) =>
          callbacks.onLoad({isPortrait: naturalSize.orientation === 'portrait'})
        }
        onProgress={event => callbacks.onProgress(event.currentTime)}
        onEnd={callbacks.onEnd}
        onError={() => callbacks.onError()}
        style={style}
      />
    );
  });
}
