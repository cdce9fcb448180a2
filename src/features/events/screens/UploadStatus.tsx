import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Chip} from '../../../ui/Chip';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import type {Tone} from '../../../ui/theme/tone';
import type {ListedEvent} from '../EventStore';
import type {EventUploadState} from '../uploadState';

const CHIP_STYLES: Record<EventUploadState, {tone: Tone; icon: LucideIcon}> = {
  local: {tone: 'neutral', icon: Smartphone},
  saving: {tone: 'accent', icon: Video},
  pending: {tone: 'accent', icon: CloudUpload},
  offline: {tone: 'warning', icon: CloudOff},
  paused: {tone: 'warning', icon: CloudOff},
  turned_off: {tone: 'warning', icon: CloudOff},
  uploading: {tone: 'accent', icon: CloudUpload},
  failed: {tone: 'danger', icon: CloudAlert},
  done: {tone: 'success', icon: CloudCheck},
  done_without_clip: {tone: 'neutral', icon: CloudCheck},
};

/** The event's upload state and, once it is backed up, the day on which the cloud deletes it. */
export const UploadStatus = observer(function UploadStatus({
  event,
}: {
  event: ListedEvent;
}): ReactElement {
  const {t} = useTranslation();
  const {events} = useServices();
  const formatters = useFormatters();
  const state = events.getUploadState(event);
  const percent = Math.floor((events.getUploadProgress(event.id) ?? 0) * 100);
  return (
    <Row isWrapping gap="xs">
      <Chip label={t(`events.uploadStates.${state}`, {percent})} {...CHIP_STYLES[state]} />
      {(state === 'done' || state === 'done_without_clip') && event.expiresAt !== null && (
        <Text variant="label" color="textTertiary">
          {t('events.cloudExpiry', {
            date: formatters.formatTimestamp(event.expiresAt, 'shortDayMonth'),
          })}
        </Text>
      )}
    </Row>
  );
});
