import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {useServices} from '../../app/servicesContext';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {GuestTripsSheet} from './GuestTripsSheet';
import {SignInStore} from './SignInStore';

export const SignInScreen = observer(function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const {account, accountManager, localization, network, notices, platform} = useServices();
  const [store] = useState(
    () =>
      new SignInStore(
        {accountManager, localization, network, clock: platform.clock},
        account.email ?? '',
      ),
  );
  const [isQuestionAnswered, setIsQuestionAnswered] = useState(false);
  const isSignedIn = store.step === 'signed_in';
  const isFinished = isSignedIn && (store.guestTripCount === 0 || isQuestionAnswered);

  useEffect(() => () => store.stopCountdown(), [store]);

  useEffect(() => {
    if (isSignedIn) {
      Keyboard.dismiss();
    }
  }, [isSignedIn]);

  useEffect(() => {
    if (isFinished) {
      const title = localization.t('account.signedIn');
      notices.showNotice({tone: 'success', title, message: store.email});
      navigation.goBack();
    }
  }, [isFinished, localization, navigation, notices, store]);

  return (
    <>
      {store.step === 'email' ? <EmailStep store={store} /> : <CodeStep store={store} />}
      <GuestTripsSheet
        isVisible={isSignedIn && !isFinished}
        tripCount={store.guestTripCount}
        onClose={() => setIsQuestionAnswered(true)}
      />
    </>
  );
});
