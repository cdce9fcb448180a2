import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Stack';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';

const CLIP_SKIP_S = 2;
const MAIN_ICONS = {pause: Pause, play: Play, replay: RotateCcw};

interface TransportControlsProps {
  player: PlayerStore;
  item: PlayerItem;
}

export const TransportControls = observer(function TransportControls({
  player,
  item,
  isCompact = false,
}: TransportControlsProps & {isCompact?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {playback} = player;
  const isUnavailable = player.source?.state.status === 'unavailable';
  const startAction = playback.isAtEnd && !isUnavailable ? 'replay' : 'play';
  const action = playback.isPaused || isUnavailable ? startAction : 'pause';
  return (
    <Row gap={isCompact ? 'xs' : 'xl'} justify="center">
      <SkipButton player={player} item={item} isForward={false} />
      <IconButton
        icon={MAIN_ICONS[action]}
        variant="inverse"
        size={56}
        accessibilityLabel={t(`player.${action}`)}
        isDisabled={isUnavailable}
        onPress={playback.togglePause}
      />
      <SkipButton player={player} item={item} isForward />
    </Row>
  );
});

/** Skips seconds within an event's clip, and otherwise to the neighbouring segment. */
function SkipButton({
  player,
  item,
  isForward,
}: TransportControlsProps & {isForward: boolean}): ReactElement {
  const {t} = useTranslation();
  const {playback} = player;
  if (item.kind === 'event') {
    return (
      <IconButton
        icon={isForward ? FastForward : Rewind}
        variant="plain"
        size={52}
        accessibilityLabel={t(isForward ? 'player.forward' : 'player.rewind', {skipS: CLIP_SKIP_S})}
        onPress={() => playback.seekTo(playback.positionS + (isForward ? 1 : -1) * CLIP_SKIP_S)}
      />
    );
  }
  const segmentId = isForward ? item.nextId : item.previousId;
  return (
    <IconButton
      icon={isForward ? SkipForward : SkipBack}
      variant="plain"
      size={52}
      accessibilityLabel={t(isForward ? 'player.next' : 'player.previous')}
      isDisabled={segmentId === null}
      onPress={() => segmentId !== null && player.openSegment(segmentId)}
    />
  );
}
