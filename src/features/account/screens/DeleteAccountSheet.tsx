import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {Text} from '../../../ui/Text';
import {TextField} from '../../../ui/TextField';
import {RenewalWarning} from '../../plans/screens/RenewalWarning';
import {matchesConfirmationWord} from '../matchesConfirmationWord';
import {FailureBanner} from './FailureBanner';
import {useAccountAction} from './useAccountAction';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The consequences come first and the field second, so that it fits above a keyboard. */
export const DeleteAccountSheet = observer(function DeleteAccountSheet({
  isVisible,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const {t} = useTranslation();
  const {accountManager, notices} = useServices();
  const [hasContinued, setHasContinued] = useState(false);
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
      setHasContinued(false);
      setTypedText('');
      onClose();
    },
  );
  const sheetProps = {
    isVisible,
    isDestructive: true,
    cancelLabel: t('account.deletion.decline'),
    onClose: action.closeSheet,
  };

  if (!hasContinued) {
    return (
      <ConfirmationSheet
        {...sheetProps}
        title={t('account.deletion.question')}
        confirmLabel={t('common.continue')}
        onConfirm={() => setHasContinued(true)}
      >
        <RenewalWarning />
        <Text color="textSecondary">{t('account.deletion.message')}</Text>
      </ConfirmationSheet>
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('account.deletion.finalTitle')}
      confirmLabel={t('account.deletion.confirm')}
      isConfirmDisabled={!matchesConfirmationWord(typedText, word)}
      isLoading={action.isRunning}
      onConfirm={action.runAction}
    >
      <TextField
        label={t('account.deletion.label', {word})}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      <FailureBanner title={t('account.deletion.failure')} failure={action.failure} />
    </ConfirmationSheet>
  );
});
