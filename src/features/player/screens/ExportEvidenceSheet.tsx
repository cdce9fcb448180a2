import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Sheet} from '../../../ui/Sheet';
import {ExportEvidenceButton} from '../../evidence/screens/ExportEvidenceButton';
import type {EventItem} from '../playerItem';

interface ExportEvidenceSheetProps {
  item: EventItem;
  isVisible: boolean;
  onClose: () => void;
}

/** Lists what the archive will hold, and which video it will lack. */
export function ExportEvidenceSheet({item, ...sheetProps}: ExportEvidenceSheetProps): ReactElement {
  const {t} = useTranslation();
  const {localPath, cloudKind} = item.videos.road.location;
  const hasClip = localPath !== null || cloudKind !== null;
  const hasSegments = item.segments.some(
    segment => segment.state === 'complete' && segment.localPath !== null,
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('player.evidenceTitle')}
      message={t('evidence.purpose')}
      footer={<ExportEvidenceButton event={item.event} />}
    >
      <ListCard variant="inset">
        <ListRow
          icon={FileText}
          iconTone="accent"
          title={t('evidence.contents.report.title')}
          subtitle={t('evidence.contents.report.included')}
        />
        <VideoRow part="clip" isIncluded={hasClip} />
        <VideoRow part="segments" isIncluded={hasSegments} />
      </ListCard>
    </Sheet>
  );
}

function VideoRow({
  part,
  isIncluded,
}: {
  part: 'clip' | 'segments';
  isIncluded: boolean;
}): ReactElement {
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
