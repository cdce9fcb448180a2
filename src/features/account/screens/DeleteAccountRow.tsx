import Trash from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListRow} from '../../../ui/ListRow';

export const DeleteAccountRow = observer(function DeleteAccountRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {accountManager} = useServices();
  return (
    <ListRow
      icon={Trash}
      iconTone="danger"
      title={t('account.deletion.title')}
      titleColor="dangerText"
      hasChevron={false}
      isDisabled={!accountManager.canLeaveAccount}
      onPress={onPress}
    />
  );
});
