import type {StaticScreenProps} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {ErrorState, Explainer} from '../../../ui/Explainer';
import {Screen} from '../../../ui/Screen';
import {Skeleton} from '../../../ui/Skeleton';
import {Stack} from '../../../ui/Stack';
import {ForcedDarkTheme} from '../../../ui/theme/ForcedDarkTheme';
import {RADII} from '../../../ui/theme/tokens';
import type {PlayerTarget} from '../playerItem';
import {PlayerStore} from '../PlayerStore';
import {PlayerLayout} from './PlayerLayout';

export const PlayerScreen = observer(function PlayerScreen({
  route: {params: target},
}: StaticScreenProps<PlayerTarget>): ReactElement {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const title = t('eventId' in target ? 'player.eventTitle' : 'player.segmentTitle');
  // A video view would take the audio session and a decoder from the camera.
  return (
    <ForcedDarkTheme>
      {recorder.isTripActive ? (
        <Screen title={title}>
          <Explainer
            icon={Video}
            tone="neutral"
            title={t('player.duringTrip.title')}
            message={t('player.duringTrip.message')}
          />
        </Screen>
      ) : (
        <Player target={target} title={title} />
      )}
    </ForcedDarkTheme>
  );
});

const Player = observer(function Player({
  target,
  title,
}: {
  target: PlayerTarget;
  title: string;
}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const player = useMemo(() => new PlayerStore(services, target), [services, target]);
  useEffect(() => player.observeChanges(), [player]);

  const {item, status} = player;
  if (item && status === 'loaded') {
    return <PlayerLayout player={player} item={item} title={title} />;
  }
  return (
    <Screen title={title}>
      {status === 'loading' && <PlayerSkeleton />}
      {status === 'failed' && <ErrorState onRetry={() => void player.loadItem()} />}
      {status === 'not_found' && (
        <Explainer
          icon={VideoOff}
          tone="neutral"
          title={t('player.notFound.title')}
          message={t('player.notFound.message')}
        />
      )}
    </Screen>
  );
});

function PlayerSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <Stack gap="lg" align="center">
        <Skeleton height={200} borderRadius={RADII.card} />
        <Skeleton height={32} />
        <Skeleton height={56} width={56} borderRadius={RADII.pill} />
        <Skeleton height={200} borderRadius={RADII.card} />
      </Stack>
    </View>
  );
}
