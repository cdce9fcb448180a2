import {API_LIMITS} from '@dashcam/core/api/limits';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Screen} from '../../../ui/Screen';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {TextField} from '../../../ui/TextField';
import type {EmailCodeStore} from '../EmailCodeStore';
import {formatEmail} from '../formatEmail';
import {FailureBanner} from './FailureBanner';

export interface CodeStepProps {
  store: EmailCodeStore;
  /** Of the screen, and the label of its last button. */
  title: string;
  /** What did not happen when a request fails. */
  failureTitle: string;
}

export const CodeStep = observer(function CodeStep({
  store,
  title,
  failureTitle,
}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {failure, pendingRequest, resendDelayS} = store;
  const isFieldFailure =
    failure === 'incomplete_code' || failure === 'invalid_code' || failure === 'code_expired';
  const requestFailure = isFieldFailure ? null : failure;
  const canRetry = requestFailure !== null && store.code.length === API_LIMITS.signInCodeLength;
  return (
    <Screen
      title={title}
      footer={
        <>
          <FailureBanner title={failureTitle} failure={requestFailure} />
          <Button
            label={canRetry ? t('common.retry') : title}
            isLoading={pendingRequest === 'verify_code'}
            onPress={() => void store.verifyCode()}
          />
        </>
      }
    >
      <Stack gap="sm">
        <Text variant="title">{t('account.codeStep.title')}</Text>
        <Stack>
          <Text color="textSecondary">{t('account.codeStep.message')}</Text>
          <Text variant="bodyStrong">{formatEmail(store.email)}</Text>
        </Stack>
      </Stack>
      {/* No maxLength: it would cut a pasted "123 456" before the store removes the space. */}
      <TextField
        isCode
        label={t('account.codeStep.label')}
        placeholder={'•'.repeat(API_LIMITS.signInCodeLength)}
        hint={t('account.codeStep.hint', {minutes: API_LIMITS.signInCodeLifetimeMs / 60_000})}
        error={isFieldFailure ? t(`account.failures.${failure}`) : null}
        value={store.code}
        onChangeText={text => void store.setCode(text)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Stack gap="xs">
        {resendDelayS > 0 ? (
          <Text variant="subhead" color="textSecondary" align="center">
            {t('account.codeStep.resendIn', {time: formatters.formatElapsedTime(resendDelayS)})}
          </Text>
        ) : (
          <Button
            variant="secondaryAccent"
            size="small"
            label={t('account.codeStep.resend')}
            isLoading={pendingRequest === 'send_code'}
            onPress={() => void store.sendCode()}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={t('account.codeStep.editEmail')}
          isDisabled={pendingRequest !== null}
          onPress={() => store.editEmail()}
        />
      </Stack>
    </Screen>
  );
});
