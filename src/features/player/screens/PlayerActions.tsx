import {useNavigation} from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Row} from '../../../ui/Stack';
import {SPACING} from '../../../ui/theme/tokens';
import {DeleteEventSheet} from '../../events/screens/DeleteEventSheet';
import {ExportEvidenceSheet} from '../../evidence/screens/ExportEvidenceSheet';
import type {PlayerItem, SegmentItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';
import {ActionButton} from './ActionButton';
import {DeleteSegmentSheet} from './DeleteSegmentSheet';

interface ActionProps<Item = PlayerItem> {
  player: PlayerStore;
  item: Item;
}

/** Export and Delete pause the video, so that they cannot apply to the segment that follows. */
export function PlayerActions({player, item}: ActionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'export' | 'delete' | null>(null);
  const showSheet = (sheet: 'export' | 'delete'): void => {
    player.playback.pause();
    setOpenSheet(sheet);
  };
  const deletionProps = {
    isVisible: openSheet === 'delete',
    onClose: () => setOpenSheet(null),
    onDeleted: () => {
      setOpenSheet(null);
      navigation.goBack();
    },
  };
  return (
    <Row align="stretch" style={styles.actions}>
      <ProtectButton item={item} />
      {item.kind === 'event' ? (
        <ActionButton
          label={t('player.export')}
          icon={FileDown}
          isDisabled={item.event.isClipPending}
          onPress={() => showSheet('export')}
        />
      ) : (
        <ExportSegmentButton player={player} item={item} />
      )}
      <ActionButton
        label={t('common.delete')}
        icon={Trash2}
        color="dangerText"
        onPress={() => showSheet('delete')}
      />
      {item.kind === 'event' ? (
        <>
          <ExportEvidenceSheet
            event={item.event}
            segments={item.segments}
            isVisible={openSheet === 'export'}
            onClose={() => setOpenSheet(null)}
          />
          <DeleteEventSheet event={item.event} {...deletionProps} />
        </>
      ) : (
        <DeleteSegmentSheet item={item} {...deletionProps} />
      )}
    </Row>
  );
}

/** An event's clip is never overwritten, so for an event this protects its full-quality video. */
function ProtectButton({item}: {item: PlayerItem}): ReactElement {
  const {t} = useTranslation();
  const {notices, segmentLibrary} = useServices();
  const localSegments = item.segments.filter(segment => segment.localPath !== null);
  const isProtected =
    localSegments.length > 0 && localSegments.every(segment => segment.isProtected);

  function toggleProtection(): void {
    const change = isProtected ? 'removed' : 'added';
    segmentLibrary.setProtection(localSegments, !isProtected).then(
      () => notices.showNotice({tone: 'info', title: t(`player.protection.${change}`)}),
      () => notices.showNotice({tone: 'error', title: t('player.protection.failed')}),
    );
  }

  return (
    <ActionButton
      label={t(isProtected ? 'player.protected' : 'player.protect')}
      icon={isProtected ? Lock : LockOpen}
      color={isProtected ? 'accentText' : 'textPrimary'}
      isDisabled={localSegments.length === 0}
      onPress={toggleProtection}
    />
  );
}

const ExportSegmentButton = observer(function ExportSegmentButton({
  player,
  item,
}: ActionProps<SegmentItem>): ReactElement {
  const {t} = useTranslation();
  const {notices, segmentLibrary} = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const segment = item.segments.find(({camera}) => camera === player.camera);
  const state = player.source?.state;
  const isCloudCopy = state?.status === 'ready' && state.isCloudCopy;
  // A damaged file is offered too: a repair tool may still get the evidence out of it.
  const exportableSegment = segment && (isCloudCopy || segment.localPath !== null) ? segment : null;

  function exportSegment(): void {
    if (!exportableSegment) {
      return;
    }
    player.playback.pause();
    setIsExporting(true);
    segmentLibrary
      .exportSegment(exportableSegment, {timeZone: item.timeZone, isCloudCopy})
      .catch(() =>
        notices.showNotice({
          tone: 'error',
          title: t('player.exportFailed.title'),
          message: t(`player.exportFailed.${isCloudCopy ? 'cloud' : 'local'}`),
        }),
      )
      .finally(() => setIsExporting(false));
  }

  return (
    <ActionButton
      label={t('player.export')}
      icon={FileDown}
      isDisabled={!exportableSegment}
      isLoading={isExporting}
      onPress={exportSegment}
    />
  );
});

const styles = StyleSheet.create({
  actions: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
