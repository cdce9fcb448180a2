import Trash from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import {Stack} from '../../../ui/Stack';
import {ExportEvidenceButton} from '../../evidence/ExportEvidenceButton';
import type {TripEvent} from '../tripEvent';
import {DeleteEventSheet} from './DeleteEventSheet';

interface EventActionsSheetProps {
  event: TripEvent;
  onClose: () => void;
}

export function EventActionsSheet({event, onClose}: EventActionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (isConfirmingDeletion) {
    return <DeleteEventSheet event={event} isVisible onClose={onClose} onDeleted={onClose} />;
  }
  const time = formatters.formatTimestamp(event.timestamp, 'dateTime', event.timeZone);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={`${t(`events.kinds.${event.kind}`)} · ${time}`}
      message={t('evidence.contents')}
    >
      <Stack gap="sm">
        <ExportEvidenceButton event={event} />
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="secondaryDanger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Stack>
    </Sheet>
  );
}
