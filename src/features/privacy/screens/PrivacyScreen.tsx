import {useFocusEffect, useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Screen} from '../../../ui/Screen';
import {AccessSection} from './AccessSection';
import {ConsentSection} from './ConsentSection';
import {DocumentsSection} from './DocumentsSection';
import {PersonalDataSection} from './PersonalDataSection';
import {RetentionSection} from './RetentionSection';
import {usePrivacyStore} from './usePrivacyStore';

export const PrivacyScreen = observer(function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const {accountId, hasSession} = useServices().account;
  return (
    <Screen title={t('privacy.title')}>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t('privacy.promise.title')}
        message={t('privacy.promise.message')}
      />
      {hasSession ? <AccountSections key={accountId} /> : <SignedOutSections />}
      <DocumentsSection />
    </Screen>
  );
});

const AccountSections = observer(function AccountSections(): ReactElement {
  const store = usePrivacyStore();
  const {isOnline} = useServices().network;

  useFocusEffect(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a reconnection loads it again
    useCallback(() => void store.refreshSummary(), [store, isOnline]),
  );

  return (
    <>
      <ConsentSection store={store} />
      <AccessSection store={store} />
      <RetentionSection />
      <PersonalDataSection store={store} />
    </>
  );
});

/** For a guest, and for an account whose session was revoked. */
const SignedOutSections = observer(function SignedOutSections(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const state = useServices().account.accountId === null ? 'guest' : 'revoked';
  return (
    <>
      <RetentionSection />
      <ListCard>
        <ListRow
          icon={LogIn}
          iconTone="accent"
          title={t('account.signIn')}
          subtitle={t(`privacy.signIn.${state}`)}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    </>
  );
});
