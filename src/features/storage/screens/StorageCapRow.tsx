import {BYTES_PER_GB} from '@dashcam/core/units';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {ListRow} from '../../../ui/ListRow';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {useSaveSettings} from '../../settings/screens/useSaveSettings';

const CAP_OPTION_ROWS_GB = [
  [1, 2, 4, 8],
  [16, 32, 64, 128],
];

function formatCap(capGb: number): string {
  return `${capGb} GB`;
}

/** A lower cap deletes video, so the choice takes effect only when it is confirmed. */
export const StorageCapRow = observer(function StorageCapRow(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {settings, storage} = useServices();
  const saveSettings = useSaveSettings();
  const {storageCapGb} = settings.values;
  const [isOpen, setIsOpen] = useState(false);
  const [selectedCapGb, setSelectedCapGb] = useState(storageCapGb);
  const selectedCapBytes = selectedCapGb * BYTES_PER_GB;
  const excessBytes = storage.usedBytes - selectedCapBytes;
  const duration = formatters.formatDuration(storage.getRecordingDurationS(selectedCapBytes));

  function openSheet(): void {
    setSelectedCapGb(storageCapGb);
    setIsOpen(true);
  }

  function saveCap(): void {
    setIsOpen(false);
    saveSettings({storageCapGb: selectedCapGb});
  }

  return (
    <>
      <ListRow
        icon={HardDrive}
        title={t('settings.storage.cap')}
        subtitle={t('settings.storage.usage', {
          used: formatters.formatBytes(storage.usedBytes).text,
          cap: formatCap(storageCapGb),
        })}
        value={formatCap(storageCapGb)}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.storage.cap')}
        message={t('settings.storage.message')}
        confirmLabel={t('settings.storage.save', {cap: formatCap(selectedCapGb)})}
        isDestructive={excessBytes > 0}
        onConfirm={saveCap}
      >
        {excessBytes > 0 && (
          <Banner
            icon={TriangleAlert}
            title={t('settings.storage.overwriteWarning', {
              size: formatters.formatBytes(excessBytes).text,
            })}
          />
        )}
        <Stack gap="sm">
          {CAP_OPTION_ROWS_GB.map((capsGb, index) => (
            <SegmentedControl
              key={index}
              accessibilityLabel={t('settings.storage.cap')}
              options={capsGb.map(value => ({value, label: formatCap(value)}))}
              value={selectedCapGb}
              onChange={setSelectedCapGb}
            />
          ))}
          <Text variant="bodyMedium" align="center">
            {t('settings.storage.duration', {duration: duration.text})}
          </Text>
        </Stack>
      </ConfirmationSheet>
    </>
  );
});
