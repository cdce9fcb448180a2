import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {ListCard} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Screen} from '../../ui/Screen';
import {Text} from '../../ui/Text';
import {TextField} from '../../ui/TextField';
import {FailureBanner} from './FailureBanner';
import type {SignInStore} from './SignInStore';

const BENEFITS = [
  {name: 'events', icon: Zap, tone: 'warning'},
  {name: 'routes', icon: Route, tone: 'success'},
  {name: 'trial', icon: Sparkles, tone: 'accent'},
] as const;

export const EmailStep = observer(function EmailStep({store}: {store: SignInStore}): ReactElement {
  const {t} = useTranslation();
  const {failure} = store;
  const isFieldFailure = failure === 'invalid_email' || failure === 'email_rejected';
  const requestFailure = isFieldFailure ? null : failure;
  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t(requestFailure ? 'common.retry' : 'account.emailStep.sendCode')}
          isLoading={store.pendingRequest !== null}
          onPress={() => void store.sendCode()}
        />
      }
    >
      <Text variant="title">{t('account.emailStep.title')}</Text>
      <TextField
        label={t('account.emailStep.label')}
        placeholder={t('account.emailStep.placeholder')}
        hint={requestFailure ? undefined : t('account.emailStep.hint')}
        error={isFieldFailure ? t(`account.failures.${failure}`) : null}
        value={store.email}
        onChangeText={email => store.setEmail(email)}
        onSubmitEditing={() => void store.sendCode()}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FailureBanner title={t('account.notSignedIn')} failure={requestFailure} />
      <ListCard>
        {BENEFITS.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone={tone}
            title={t(`account.benefits.${name}.title`)}
            subtitle={t(`account.benefits.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
});
