import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import type {TripEvent} from '../tripEvent';

interface DeleteEventSheetProps {
  event: TripEvent;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteEventSheet({
  event,
  isVisible,
  onClose,
  onDeleted,
}: DeleteEventSheetProps): ReactElement {
  const {t} = useTranslation();
  const {events} = useServices();
  const [state, setState] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function deleteEvent(): void {
    setState('deleting');
    events.deleteEvent(event.id).then(onDeleted, () => setState('failed'));
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={() => {
        setState('idle');
        onClose();
      }}
      title={t('events.deletion.title')}
      message={t(event.accountId === null ? 'events.deletion.local' : 'events.deletion.cloud')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={state === 'deleting'}
      onConfirm={deleteEvent}
    >
      {state === 'failed' && (
        <Banner icon={CircleAlert} tone="danger" title={t('events.deletion.failed')} />
      )}
    </ConfirmationSheet>
  );
}
