import {observer} from 'mobx-react-lite';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useColors} from '../../../ui/theme/theme';
import type {PlayerStore} from '../PlayerStore';
import {VideoProblemView} from './VideoProblemView';

interface VideoStageProps extends PropsWithChildren {
  player: PlayerStore;
  style: StyleProp<ViewStyle>;
}

/** The video, or the reason why there is none, under the controls given as children. */
export const VideoStage = observer(function VideoStage({
  player,
  style,
  children,
}: VideoStageProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {VideoView} = useServices().platform;
  const {playback, source} = player;
  const state = source?.state;
  const isWaitingForCloud =
    state?.status === 'ready'
      ? state.isCloudCopy && !playback.isLoaded
      : state?.status === 'loading' && source?.location.localPath === null;
  return (
    <View style={[styles.stage, style]}>
      {source && state?.status === 'ready' && (
        <VideoView
          key={`${source.location.mediaId}-${source.loadCount}`}
          ref={playback.attachView}
          uri={state.uri}
          isPaused={playback.isPaused || playback.isScrubbing}
          onLoad={({isPortrait}) => player.handleLoad(isPortrait)}
          onProgress={player.handleProgress}
          onEnd={player.handleEnd}
          onError={player.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isWaitingForCloud && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textPrimary} />
      )}
      {state?.status === 'unavailable' && (
        <VideoProblemView problem={state.problem} onRetry={() => source?.retry()} />
      )}
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: {justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black'},
});
