import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {EmptyState} from '../../../ui/EmptyState';
import {Screen} from '../../../ui/Screen';
import {FollowingSection} from './FollowingSection';
import {RefreshFailureBanner} from './RefreshFailureBanner';
import {useFamilyPolling} from './useFamilyPolling';
import {ViewerSection} from './ViewerSection';

export const FamilyScreen = observer(function FamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const isGuest = account.accountId === null;
  return (
    <Screen isTab title={t('family.title')}>
      {account.hasSession ? (
        <FamilyLists />
      ) : (
        <EmptyState
          icon={Users}
          title={t('family.guest.title')}
          message={t(isGuest ? 'family.guest.message' : 'family.guest.sessionEnded')}
          action={{
            label: t(isGuest ? 'account.signIn' : 'account.signInAgain'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </Screen>
  );
});

function FamilyLists(): ReactElement {
  useFamilyPolling();
  return (
    <>
      <RefreshFailureBanner />
      <FollowingSection />
      <ViewerSection />
    </>
  );
}
