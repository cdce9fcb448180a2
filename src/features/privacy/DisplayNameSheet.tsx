import {displayNameSchema} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../app/servicesContext';
import {ConfirmationSheet} from '../../ui/ConfirmationSheet';
import {TextField} from '../../ui/TextField';
import {FailureBanner} from '../account/FailureBanner';
import {useAccountAction} from '../account/useAccountAction';
import {usePrivacyStore} from './usePrivacyStore';

interface DisplayNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Typed text stays when the sheet is dismissed, and is there when it opens again. */
export const DisplayNameSheet = observer(function DisplayNameSheet({
  isVisible,
  onClose,
}: DisplayNameSheetProps): ReactElement {
  const {t} = useTranslation();
  const {account} = useServices();
  const store = usePrivacyStore();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isRefused, setIsRefused] = useState(false);
  const name = typedName ?? account.profile?.displayName ?? '';
  const action = useAccountAction(() => store.saveDisplayName(name), onClose);

  function submitName(): void {
    const isValid = displayNameSchema.safeParse(name).success;
    setIsRefused(!isValid);
    if (isValid) {
      action.runAction();
    }
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('privacy.name.question')}
      message={t('privacy.name.message')}
      confirmLabel={t('privacy.name.confirm')}
      isLoading={action.isRunning}
      onConfirm={submitName}
      onClose={action.closeSheet}
    >
      <TextField
        label={t('privacy.name.title')}
        error={isRefused ? t('privacy.name.invalid') : null}
        value={name}
        onChangeText={text => {
          setTypedName(text);
          setIsRefused(false);
        }}
        onSubmitEditing={submitName}
        maxLength={API_LIMITS.maxDisplayNameLength}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      <FailureBanner title={t('privacy.name.failure')} failure={action.failure} />
    </ConfirmationSheet>
  );
});
