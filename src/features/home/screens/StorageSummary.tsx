import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';

/** With less than one segment left, recording is already looping. */
const MIN_SHOWN_DURATION_S = 60;

export const StorageSummary = observer(function StorageSummary(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {storage} = useServices();
  const {usage, usedBytes, remainingBytes, remainingRecordingS} = storage;
  const totalBytes = Math.max(usedBytes + remainingBytes, 1);
  const protectedBytes = usage.protectedVideoBytes + usage.eventClipBytes;
  const outlook =
    remainingRecordingS < MIN_SHOWN_DURATION_S
      ? t('home.storage.looping')
      : t('home.storage.remainingTime', {
          duration: formatters.formatDuration(remainingRecordingS).text,
        });

  return (
    <Stack gap="sm">
      <ProgressBar
        accessibilityLabel={t('home.storage.label')}
        parts={[
          {fraction: protectedBytes / totalBytes, color: 'warningFill'},
          {fraction: (usedBytes - protectedBytes) / totalBytes},
        ]}
      />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="caption" color="textSecondary">
          {t('home.storage.remaining', {size: formatters.formatBytes(remainingBytes).text})}
        </Text>
        {storage.status === 'ok' && (
          <Text variant="caption" color="textSecondary">
            {outlook}
          </Text>
        )}
      </Row>
    </Stack>
  );
});
