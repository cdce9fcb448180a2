import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import type {CategorySummary} from '../StorageCleaner';

interface FreeCategorySheetProps {
  summary: CategorySummary;
  onClose: () => void;
}

export function FreeCategorySheet({
  summary: {category, fileCount, sizeBytes, unbackedFileCount},
  onClose,
}: FreeCategorySheetProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {notices, storageCleaner} = useServices();
  const [state, setState] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const size = formatters.formatBytes(sizeBytes).text;

  function freeCategory(): void {
    setState('deleting');
    storageCleaner.freeCategory(category).then(
      () => {
        notices.showNotice({tone: 'success', title: t('storage.freed', {size})});
        onClose();
      },
      () => setState('failed'),
    );
  }

  return (
    <ConfirmationSheet
      isVisible
      onClose={onClose}
      title={t(`storage.categories.${category}.question`)}
      message={t(`storage.categories.${category}.consequence`)}
      confirmLabel={t('storage.confirm', {size})}
      isDestructive
      isLoading={state === 'deleting'}
      onConfirm={freeCategory}
    >
      {unbackedFileCount > 0 && (
        <Banner icon={CloudOff} title={t('storage.unbacked', {count: unbackedFileCount})} />
      )}
      {unbackedFileCount < fileCount && (
        <Banner icon={Cloud} tone="accent" title={t('storage.backedUp')} />
      )}
      {state === 'failed' && (
        <Banner icon={CircleAlert} tone="danger" title={t('storage.failed')} />
      )}
    </ConfirmationSheet>
  );
}
