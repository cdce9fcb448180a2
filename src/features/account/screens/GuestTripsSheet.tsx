import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {ListRow} from '../../../ui/ListRow';
import {formatEmail} from '../formatEmail';
import {FailureBanner} from './FailureBanner';
import {useAccountAction} from './useAccountAction';

interface GuestTripsSheetProps {
  isVisible: boolean;
  tripCount: number;
  onClose: () => void;
}

export const GuestTripsSheet = observer(function GuestTripsSheet({
  isVisible,
  tripCount: count,
  onClose,
}: GuestTripsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {account, accountManager, recorder} = useServices();
  const action = useAccountAction(() => accountManager.adoptGuestTrips(), onClose);
  const includesRunningTrip = recorder.trip?.accountId === null;
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('account.guestTrips.question', {count})}
      message={t('account.guestTrips.message', {count})}
      confirmLabel={t('account.guestTrips.confirm')}
      cancelLabel={t('account.guestTrips.decline')}
      isLoading={action.isRunning}
      onConfirm={action.runAction}
      onClose={action.closeSheet}
    >
      <ListCard variant="inset">
        <ListRow
          icon={CloudUpload}
          iconTone="accent"
          title={formatEmail(account.email ?? '')}
          subtitle={t(`account.guestTrips.${includesRunningTrip ? 'runningTrip' : 'privacy'}`)}
        />
      </ListCard>
      <FailureBanner title={t('common.error.title')} failure={action.failure} />
    </ConfirmationSheet>
  );
});
