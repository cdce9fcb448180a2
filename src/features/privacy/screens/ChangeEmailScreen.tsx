import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {formatEmail} from '../../account/formatEmail';
import {CodeStep} from '../../account/screens/CodeStep';
import {EmailStep} from '../../account/screens/EmailStep';
import {useEmailCodeStore} from '../../account/screens/useEmailCodeStore';
import {usePrivacyStore} from './usePrivacyStore';

export const ChangeEmailScreen = observer(function ChangeEmailScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, localization, notices} = useServices();
  const privacy = usePrivacyStore();
  const store = useEmailCodeStore({
    requestCode: email => privacy.requestEmailChangeCode(email),
    submitCode: (email, code) => privacy.changeEmail(email, code),
  });
  const isChanged = store.step === 'verified';
  const stepProps = {
    store,
    title: t('privacy.email.title'),
    failureTitle: t('privacy.email.failure'),
  };

  useEffect(() => {
    if (isChanged) {
      const title = localization.t('privacy.email.done');
      notices.showNotice({tone: 'success', title, message: store.email});
      navigation.goBack();
    }
  }, [isChanged, localization, navigation, notices, store]);

  if (store.step !== 'email') {
    return <CodeStep {...stepProps} />;
  }
  return (
    <EmailStep
      {...stepProps}
      label={t('privacy.email.label')}
      hint={t('privacy.email.hint')}
      heading={
        <Stack>
          <Text color="textSecondary">{t('privacy.email.current')}</Text>
          <Text variant="bodyStrong">{formatEmail(account.email ?? '')}</Text>
        </Stack>
      }
    />
  );
});
