import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {logFailure} from '../../../concurrency/logFailure';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import {Thumbnail} from '../../../ui/Thumbnail';
import {Touchable} from '../../../ui/Touchable';
import {describePlace} from '../../places/describePlace';
import type {ListedEvent} from '../EventStore';
import {formatPeakG} from '../formatPeakG';
import {UploadStatus} from './UploadStatus';

interface EventCardProps {
  event: ListedEvent;
  onPress: () => void;
}

export const EventCard = observer(function EventCard({
  event,
  onPress,
}: EventCardProps): ReactElement {
  const {t} = useTranslation();
  const {events, geocoder, platform} = useServices();
  const formatters = useFormatters();
  const {latitude, longitude, peakG, thumbnailPath} = event;
  const place = useMemo(
    () => describePlace(geocoder, {latitude, longitude}),
    [geocoder, latitude, longitude],
  );
  const time = formatters.formatTimestamp(event.timestamp, 'time', event.timeZone);
  const missingClipIcon = event.isClipPending ? Video : VideoOff;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} testID="event-card">
        <Row gap="md">
          <Thumbnail
            uri={thumbnailPath && platform.fileSystem.getUri(thumbnailPath)}
            width="30%"
            aspectRatio={4 / 3}
            fallbackIcon={events.hasClip(event) ? Play : missingClipIcon}
          />
          <Stack isFlexible gap="xs">
            <Row justify="space-between" align="baseline" isWrapping>
              <Text variant="bodyStrong">{time}</Text>
              {peakG !== null && (
                <Text variant="figureSmall" color="warningText">
                  {formatPeakG(formatters, peakG).text}
                </Text>
              )}
            </Row>
            <Text variant="caption" color="textSecondary">
              {place ?? t('events.unknownPlace')} · {t(`events.kinds.${event.kind}`)}
            </Text>
            <UploadStatus event={event} />
          </Stack>
        </Row>
      </Touchable>
      {events.getUploadState(event) === 'failed' && (
        <Button
          label={t('events.retry')}
          accessibilityLabel={t('events.retryLabel', {time})}
          icon={RefreshCw}
          variant="secondary"
          size="small"
          onPress={() => void logFailure('Retrying an event upload', events.retryUpload(event.id))}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({card: {padding: SPACING.md, marginBottom: SPACING.sm}});
