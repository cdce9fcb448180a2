import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../ui/Banner';
import {useScrollSheetToError} from '../../../ui/sheetScrolling';
import {useErrorAnnouncement} from '../../../ui/useErrorAnnouncement';
import type {AccountFailure} from '../accountFailure';

interface FailureBannerProps {
  /** What did not happen; `failure` gives the reason. */
  title: string;
  failure: AccountFailure | null;
  onRetry?: () => void;
}

export function FailureBanner({title, failure, onRetry}: FailureBannerProps): ReactElement | null {
  const {t} = useTranslation();
  useScrollSheetToError(failure !== null);
  useErrorAnnouncement(failure && `${title}. ${t(`account.failures.${failure}`)}`);
  return (
    failure && (
      <Banner
        icon={failure === 'offline' ? WifiOff : TriangleAlert}
        title={title}
        message={t(`account.failures.${failure}`)}
        action={onRetry && {label: t('common.retry'), onPress: onRetry}}
      />
    )
  );
}
