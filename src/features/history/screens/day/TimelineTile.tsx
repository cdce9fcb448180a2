import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '../../../../i18n/useFormatters';
import {Chip} from '../../../../ui/Chip';
import {Icon} from '../../../../ui/Icon';
import {Text} from '../../../../ui/Text';
import {createStyles} from '../../../../ui/theme/theme';
import {RADII, SPACING} from '../../../../ui/theme/tokens';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {Touchable} from '../../../../ui/Touchable';
import {usePhotoUri} from '../../../cloudCopies/usePhotoUri';
import {formatPeakG} from '../../../events/formatPeakG';
import type {TripEvent} from '../../../events/tripEvent';
import type {MissingVideoItem, VideoItem} from '../../day/tripTimeline';
import {joinFacts} from '../../joinFacts';

export const TILE_WIDTH = 116;

const MISSING_VIDEO_ICONS = {gap: RouteIcon, overwritten: RefreshCw, deleted: Trash2};

interface VideoTileProps {
  item: VideoItem;
  timeZone: string;
  /** The day's cursor lies within this video. */
  isCurrent: boolean;
  onPress: () => void;
}

export function VideoTile({item, timeZone, isCurrent, onPress}: VideoTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const {segment, photo, event} = item;
  const {uri: photoUri} = usePhotoUri(photo);
  const {state} = segment;
  const time = formatters.formatTimestamp(item.startedAt, 'time', timeZone);
  const status = (state === 'damaged' || state === 'writing') && t(`history.timeline.${state}`);
  const eventName = event && t(`events.kinds.${event.kind}`);
  const playableIcon = segment.localPath === null ? Cloud : Video;
  return (
    <Touchable
      aria-label={joinFacts([
        t('history.timeline.video', {time}),
        status,
        eventName,
        segment.isProtected && t('history.timeline.protected'),
      ])}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View>
        <Thumbnail
          uri={photoUri}
          width={TILE_WIDTH}
          fallbackIcon={state === 'damaged' ? TriangleAlert : playableIcon}
        >
          {event && <EventChip event={event} />}
          {!event && segment.isProtected && (
            <Chip tone="overlay" icon={Lock} label={t('history.timeline.protected')} isIconOnly />
          )}
          {state === 'complete' && segment.localPath === null && photoUri !== null && (
            <Chip tone="overlay" icon={Cloud} label={t('player.cloudCopy')} isIconOnly />
          )}
        </Thumbnail>
        {isCurrent && <View style={styles.currentOutline} />}
      </View>
      <Text variant="caption" color={state === 'damaged' ? 'dangerText' : 'textSecondary'}>
        {status || time}
      </Text>
    </Touchable>
  );
}

function EventChip({event: {peakG}}: {event: TripEvent}): ReactElement {
  const label = formatPeakG(useFormatters(), peakG).text;
  return <Chip tone="event" icon={Zap} label={label} isIconOnly={peakG === null} />;
}

export function MissingVideoTile({
  item,
  timeZone,
}: {
  item: MissingVideoItem;
  timeZone: string;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  return (
    <View accessible style={styles.tile}>
      <View style={styles.emptyFrame}>
        <Icon icon={MISSING_VIDEO_ICONS[item.kind]} color="textSecondary" size={18} />
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t(`history.timeline.${item.kind}`)}
        </Text>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={1.3}>
          {formatters.formatDuration((item.endedAt - item.startedAt) / 1000).text}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {formatters.formatTimestamp(item.startedAt, 'time', timeZone)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {width: TILE_WIDTH, gap: SPACING.xs},
  currentOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.marker,
  },
  emptyFrame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
