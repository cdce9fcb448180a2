import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Sheet} from '../../../ui/Sheet';
import type {TripEvent} from '../../events/tripEvent';
import type {VideoSegment} from '../../recording/entities';
import type {ExportResult} from '../EvidenceExporter';
import {isExportableSegment} from '../evidenceFiles';

interface ExportEvidenceSheetProps {
  event: TripEvent;
  /** Those that the event overlaps. */
  segments: readonly VideoSegment[];
  isVisible: boolean;
  onClose: () => void;
}

/** Lists what the archive will hold, and which video it will lack. */
export const ExportEvidenceSheet = observer(function ExportEvidenceSheet({
  event,
  segments,
  isVisible,
  onClose,
}: ExportEvidenceSheetProps): ReactElement {
  const {t} = useTranslation();
  const {events, evidenceExporter} = useServices();
  const [result, setResult] = useState<ExportResult | null>(null);
  const {activeExport, progress} = evidenceExporter;
  const hasClip = events.hasClip(event);

  function showResult(pendingResult: Promise<ExportResult>): void {
    setResult(null);
    void pendingResult.then(setResult);
  }

  const footer = (
    <>
      <Button
        label={
          activeExport === 'archive'
            ? t('evidence.preparing', {percent: Math.floor(progress * 100)})
            : t('evidence.export')
        }
        icon={FileDown}
        isDisabled={activeExport !== null}
        isLoading={activeExport === 'archive'}
        onPress={() => showResult(evidenceExporter.exportEvent(event.id))}
      />
      {hasClip && (
        <Button
          label={t('evidence.exportClip')}
          variant="text"
          size="small"
          isDisabled={activeExport !== null}
          isLoading={activeExport === 'clip'}
          onPress={() => showResult(evidenceExporter.exportClip(event.id))}
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => {
        setResult(null);
        onClose();
      }}
      title={t('evidence.title')}
      message={t('evidence.purpose')}
      footer={footer}
    >
      {result === null || result === 'shared' ? (
        <ListCard variant="inset">
          <ListRow
            icon={FileText}
            iconTone="accent"
            title={t('evidence.contents.report.title')}
            subtitle={t('evidence.contents.report.included')}
          />
          <VideoRow part="clip" isIncluded={hasClip} />
          <VideoRow part="segments" isIncluded={segments.some(isExportableSegment)} />
        </ListCard>
      ) : (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('evidence.exportFailed')}
          message={t(`evidence.errors.${result}`)}
        />
      )}
    </Sheet>
  );
});

interface VideoRowProps {
  part: 'clip' | 'segments';
  isIncluded: boolean;
}

function VideoRow({part, isIncluded}: VideoRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={isIncluded ? Video : VideoOff}
      iconTone={isIncluded ? 'accent' : 'neutral'}
      title={t(`evidence.contents.${part}.title`)}
      titleColor={isIncluded ? 'textPrimary' : 'textSecondary'}
      subtitle={t(`evidence.contents.${part}.${isIncluded ? 'included' : 'missing'}`)}
    />
  );
}
