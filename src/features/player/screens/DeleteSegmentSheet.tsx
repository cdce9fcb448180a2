import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import type {SegmentItem} from '../playerItem';

interface DeleteSegmentSheetProps {
  item: SegmentItem;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteSegmentSheet({
  item: {trip, segments, videos, events},
  isVisible,
  onClose,
  onDeleted,
}: DeleteSegmentSheetProps): ReactElement {
  const {t} = useTranslation();
  const {notices, segmentLibrary} = useServices();
  const [state, setState] = useState<'idle' | 'deleting' | 'failed' | 'in_use'>('idle');
  const sentences = [
    t(trip.accountId === null ? 'player.deletion.local' : 'player.deletion.cloud'),
    videos.cabin && t('player.deletion.cabin'),
    t(events.length > 0 ? 'player.deletion.keepsEvent' : 'player.deletion.keepsRoute'),
  ];

  async function deleteSegments(): Promise<void> {
    setState('deleting');
    const result = await segmentLibrary
      .deleteSegments(trip, segments)
      .catch(() => 'failed' as const);
    if (result === 'deleted') {
      notices.showNotice({tone: 'success', title: t('player.deletion.done')});
      onDeleted();
    } else {
      setState(result);
    }
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={() => {
        setState('idle');
        onClose();
      }}
      title={t('player.deletion.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('player.deletion.confirm')}
      isDestructive
      isLoading={state === 'deleting'}
      onConfirm={() => void deleteSegments()}
    >
      {segments.some(segment => segment.isProtected) && (
        <Banner icon={Lock} title={t('player.deletion.protected')} />
      )}
      {(state === 'failed' || state === 'in_use') && (
        <Banner icon={CircleAlert} tone="danger" title={t(`player.deletion.${state}`)} />
      )}
    </ConfirmationSheet>
  );
}
