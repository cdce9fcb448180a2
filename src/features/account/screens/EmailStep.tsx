import {observer} from 'mobx-react-lite';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '../../../ui/Button';
import {Screen} from '../../../ui/Screen';
import {TextField} from '../../../ui/TextField';
import type {CodeStepProps} from './CodeStep';
import {FailureBanner} from './FailureBanner';

interface EmailStepProps extends CodeStepProps, PropsWithChildren {
  /** Above the field; `children` go below it. */
  heading: ReactNode;
  label: string;
  hint: string;
}

export const EmailStep = observer(function EmailStep({
  store,
  title,
  failureTitle,
  heading,
  label,
  hint,
  children,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation();
  const {failure} = store;
  const isFieldFailure =
    failure === 'invalid_email' || failure === 'email_rejected' || failure === 'email_in_use';
  const requestFailure = isFieldFailure ? null : failure;

  function sendCode(): void {
    // The code step's `Screen` avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    void store.sendCode();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t(requestFailure ? 'common.retry' : 'account.emailStep.sendCode')}
          isLoading={store.pendingRequest !== null}
          onPress={sendCode}
        />
      }
    >
      {heading}
      <TextField
        label={label}
        placeholder={t('account.emailStep.placeholder')}
        hint={requestFailure ? undefined : hint}
        error={isFieldFailure ? t(`account.failures.${failure}`) : null}
        value={store.email}
        onChangeText={email => store.setEmail(email)}
        onSubmitEditing={sendCode}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FailureBanner title={failureTitle} failure={requestFailure} />
      {children}
    </Screen>
  );
});
