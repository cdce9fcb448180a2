import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {SwitchRow} from '../../../ui/ListRow';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Sheet} from '../../../ui/Sheet';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {FailureBanner} from '../../account/screens/FailureBanner';
import type {PrivacyStore} from '../PrivacyStore';

/** The expected size is an estimate, so the bar stops short of its end. */
const MAX_PROGRESS_FRACTION = 0.98;

interface ExportSheetProps {
  store: PrivacyStore;
  isVisible: boolean;
  onClose: () => void;
}

export const ExportSheet = observer(function ExportSheet({
  store,
  ...sheetProps
}: ExportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {state} = useServices().dataExporter;
  const isReady = state.status === 'ready';
  return (
    <Sheet
      {...sheetProps}
      title={t(isReady ? 'privacy.export.ready' : 'privacy.export.title')}
      message={t(isReady ? 'privacy.export.readyMessage' : 'privacy.export.message')}
      footer={isReady && <ArchiveButtons />}
    >
      {state.status === 'downloading' && <DownloadProgress {...state} />}
      {state.status !== 'downloading' && !isReady && <ExportForm store={store} />}
    </Sheet>
  );
});

const ExportForm = observer(function ExportForm({store}: {store: PrivacyStore}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {dataExporter, network} = useServices();
  const {state} = dataExporter;
  const [includesLightCopies, setIncludesLightCopies] = useState(true);
  const sizesBytes = store.summary?.exportSizesBytes;

  if (sizesBytes === undefined) {
    return (
      <>
        <FailureBanner title={t('privacy.export.failure')} failure={store.summaryFailure} />
        <Button
          label={t('common.retry')}
          isLoading={store.summaryFailure === null}
          onPress={() => void store.refreshSummary()}
        />
      </>
    );
  }
  const scope = includesLightCopies ? 'everything' : 'without_light_copies';
  const lightCopyBytes = sizesBytes.everything - sizesBytes.without_light_copies;
  const sizeNote = network.connectionType === 'unmetered' ? 'size' : 'meteredSize';
  return (
    <>
      {lightCopyBytes > 0 && (
        <ListCard variant="inset">
          <SwitchRow
            title={t('privacy.export.includeCopies')}
            subtitle={formatters.formatBytes(lightCopyBytes).text}
            isOn={includesLightCopies}
            onChange={setIncludesLightCopies}
          />
        </ListCard>
      )}
      {state.status === 'no_space' && (
        <Banner
          icon={HardDrive}
          title={t('privacy.export.noSpace')}
          message={t('privacy.export.noSpaceMessage', {
            size: formatters.formatBytes(state.requiredBytes).text,
          })}
        />
      )}
      {state.status === 'failed' && (
        <FailureBanner title={t('privacy.export.failure')} failure={state.failure} />
      )}
      <Stack gap="sm">
        <Button
          icon={Download}
          label={t('privacy.export.start')}
          onPress={() => void dataExporter.startExport(scope, sizesBytes[scope])}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t(`privacy.export.${sizeNote}`, {size: formatters.formatBytes(sizesBytes[scope]).text})}
        </Text>
      </Stack>
    </>
  );
});

function DownloadProgress(props: {receivedBytes: number; expectedBytes: number}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {dataExporter} = useServices();
  const fraction = Math.min(props.receivedBytes / props.expectedBytes, MAX_PROGRESS_FRACTION);
  return (
    <>
      <Stack gap="sm">
        <ProgressBar
          accessibilityLabel={t('privacy.export.statuses.downloading')}
          parts={[{fraction}]}
        />
        <Text variant="caption" color="textSecondary">
          {t('privacy.export.progress', {
            received: formatters.formatBytes(props.receivedBytes).text,
            size: formatters.formatBytes(props.expectedBytes).text,
          })}
        </Text>
      </Stack>
      <Button
        variant="secondary"
        label={t('privacy.export.cancel')}
        onPress={() => void dataExporter.discardExport()}
      />
    </>
  );
}

function ArchiveButtons(): ReactElement {
  const {t} = useTranslation();
  const {dataExporter} = useServices();
  return (
    <Stack gap="sm">
      <Button
        icon={Share}
        label={t('privacy.export.share')}
        onPress={() => void dataExporter.shareArchive()}
      />
      <Button
        variant="secondary"
        label={t('privacy.export.discard')}
        onPress={() => void dataExporter.discardExport()}
      />
    </Stack>
  );
}
