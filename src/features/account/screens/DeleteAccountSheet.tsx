import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {TextField} from '../../../ui/TextField';
import {RenewalWarning} from '../../plans/screens/RenewalWarning';
import {matchesConfirmationWord} from '../matchesConfirmationWord';
import {FailureBanner} from './FailureBanner';
import {useAccountAction} from './useAccountAction';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export const DeleteAccountSheet = observer(function DeleteAccountSheet({
  isVisible,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const {t} = useTranslation();
  const {accountManager, notices} = useServices();
  const [typedText, setTypedText] = useState('');
  const word = t('account.deletion.word');
  const action = useAccountAction(
    async () => {
      await accountManager.deleteAccount();
      notices.showNotice({
        tone: 'success',
        title: t('account.deletion.done'),
        message: t('account.deletion.doneMessage'),
      });
    },
    () => {
      setTypedText('');
      onClose();
    },
  );
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('account.deletion.question')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.decline')}
      isDestructive
      isConfirmDisabled={!matchesConfirmationWord(typedText, word)}
      isLoading={action.isRunning}
      onConfirm={action.runAction}
      onClose={action.closeSheet}
    >
      <RenewalWarning />
      <TextField
        label={t('account.deletion.label', {word})}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FailureBanner title={t('account.deletion.failure')} failure={action.failure} />
    </ConfirmationSheet>
  );
});
