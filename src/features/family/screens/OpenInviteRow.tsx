import Hourglass from 'lucide-react-native/icons/hourglass';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {ListRow} from '../../../ui/ListRow';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {useAccountAction} from '../../account/screens/useAccountAction';

/** Stands for all of the account's unused codes, which the server cannot show again. */
export function OpenInviteRow(): ReactElement {
  const {t} = useTranslation();
  const {viewers} = useServices().family;
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAccountAction(
    () => viewers.cancelInvites(),
    () => setIsConfirming(false),
  );
  return (
    <>
      <ListRow
        icon={Hourglass}
        title={t('family.openInvite.title')}
        subtitle={t('family.openInvite.subtitle')}
        trailing={
          <Button
            size="small"
            variant="textDanger"
            label={t('common.cancel')}
            accessibilityLabel={t('family.openInvite.label')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t('family.openInvite.question')}
        message={t('family.openInvite.message')}
        confirmLabel={t('family.openInvite.confirm')}
        cancelLabel={t('family.openInvite.decline')}
        isLoading={action.isRunning}
        onConfirm={action.runAction}
        onClose={action.closeSheet}
      >
        <FailureBanner title={t('family.openInvite.failure')} failure={action.failure} />
      </ConfirmationSheet>
    </>
  );
}
