import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface VideoViewHandle {
  seek(positionS: number): void;
}

export interface VideoViewProps {
  ref?: Ref<VideoViewHandle>;
  /** From `FileSystem.getUri`, or a signed HTTPS URL. */
  uri: string;
  isPaused: boolean;
  onLoad: (video: {isPortrait: boolean}) => void;
  /** Called about ten times a second during playback. */
  onProgress: (positionS: number) => void;
  onEnd: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
