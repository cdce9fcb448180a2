import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Text} from '../../../ui/Text';
import {ConsentStatement} from '../../privacy/screens/ConsentStatement';
import {AccountBenefits} from './AccountBenefits';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {GuestTripsSheet} from './GuestTripsSheet';
import {useEmailCodeStore} from './useEmailCodeStore';

export const SignInScreen = observer(function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {account, accountManager, localization, notices} = useServices();
  const [guestTripCount, setGuestTripCount] = useState<number | null>(null);
  const store = useEmailCodeStore(
    {
      requestCode: email => accountManager.requestSignInCode(email, localization.language),
      async submitCode(email, code) {
        await accountManager.signIn(email, code);
        setGuestTripCount(await accountManager.countGuestTrips());
      },
    },
    account.email ?? '',
  );
  const stepProps = {store, title: t('account.signIn'), failureTitle: t('account.notSignedIn')};
  const [isQuestionAnswered, setIsQuestionAnswered] = useState(false);
  const isSignedIn = guestTripCount !== null;
  const isFinished = isSignedIn && (guestTripCount === 0 || isQuestionAnswered);

  useEffect(() => {
    if (isSignedIn) {
      Keyboard.dismiss();
    }
  }, [isSignedIn]);

  useEffect(() => {
    if (isFinished) {
      const title = localization.t('account.signedIn');
      // Signing in does not undo a withdrawal, which the user may have forgotten.
      notices.showNotice(
        account.hasBackupConsent
          ? {tone: 'success', title, message: store.email}
          : {tone: 'warning', title, message: localization.t('privacy.consent.stillOff')},
      );
      navigation.goBack();
    }
  }, [account, isFinished, localization, navigation, notices, store]);

  return (
    <>
      {store.step === 'email' ? (
        <EmailStep
          {...stepProps}
          heading={<Text variant="title">{t('account.emailStep.title')}</Text>}
          label={t('account.emailStep.label')}
          hint={t('account.emailStep.hint')}
        >
          <ConsentStatement />
          <AccountBenefits />
        </EmailStep>
      ) : (
        <CodeStep {...stepProps} />
      )}
      <GuestTripsSheet
        isVisible={isSignedIn && !isFinished}
        tripCount={guestTripCount ?? 0}
        onClose={() => setIsQuestionAnswered(true)}
      />
    </>
  );
});
