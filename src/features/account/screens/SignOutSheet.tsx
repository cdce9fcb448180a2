import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {FailureBanner} from './FailureBanner';
import {useAccountAction} from './useAccountAction';

interface SignOutSheetProps {
  isVisible: boolean;
  unsentEventCount: number;
  onClose: () => void;
}

export function SignOutSheet({
  isVisible,
  unsentEventCount: count,
  onClose,
}: SignOutSheetProps): ReactElement {
  const {t} = useTranslation();
  const {accountManager} = useServices();
  const action = useAccountAction(() => accountManager.signOut(), onClose);
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('account.signOut.question')}
      message={t('account.signOut.message')}
      confirmLabel={t(count > 0 ? 'account.signOut.confirmAnyway' : 'account.signOut.title')}
      cancelLabel={t('account.signOut.decline')}
      isDestructive={count > 0}
      isLoading={action.isRunning}
      onConfirm={action.runAction}
      onClose={action.closeSheet}
    >
      {count > 0 && (
        <Banner
          icon={CloudOff}
          title={t('account.signOut.unsentEvents', {count})}
          message={t('account.signOut.unsentEventsMessage')}
        />
      )}
      <FailureBanner title={t('account.signOut.failure')} failure={action.failure} />
    </ConfirmationSheet>
  );
}
