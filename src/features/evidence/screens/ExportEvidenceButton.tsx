import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Stack} from '../../../ui/Stack';
import type {TripEvent} from '../../events/tripEvent';
import type {ExportResult} from '../EvidenceExporter';

/** Shows the export's progress on the button, and a failure's cause above it. */
export const ExportEvidenceButton = observer(function ExportEvidenceButton({
  event,
}: {
  event: TripEvent;
}): ReactElement {
  const {t} = useTranslation();
  const {evidenceExporter} = useServices();
  const [result, setResult] = useState<ExportResult | null>(null);
  const {progress} = evidenceExporter;

  function exportEvidence(): void {
    setResult(null);
    void evidenceExporter.exportEvent(event.id).then(setResult);
  }

  return (
    <Stack gap="sm">
      {result !== null && result !== 'shared' && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('evidence.exportFailed')}
          message={t(`evidence.errors.${result}`)}
        />
      )}
      <Button
        label={
          progress === null
            ? t('evidence.export')
            : t('evidence.preparing', {percent: Math.floor(progress * 100)})
        }
        icon={FileDown}
        isDisabled={event.isClipPending}
        isLoading={progress !== null}
        onPress={exportEvidence}
      />
    </Stack>
  );
});
