import {hasFeature} from '@dashcam/core/plans/entitlement';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Explainer} from '../../../ui/Explainer';
import {Screen} from '../../../ui/Screen';
import {UpgradePrompt} from '../../../ui/UpgradePrompt';
import type {Period} from '../LinkDraft';
import {ShareLinksStore} from '../ShareLinksStore';
import {ActiveLinksSection} from './ActiveLinksSection';
import {LinkForm} from './LinkForm';

/** Without a period, as from Settings, the active links come first and the form starts with today. */
export const ShareScreen = observer(function ShareScreen({
  route,
}: StaticScreenProps<Period | undefined>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  return (
    <Screen title={t('sharing.title')}>
      {account.hasSession ? (
        <AccountLinks key={account.accountId} period={route.params} />
      ) : (
        <Explainer
          icon={Link}
          tone="accent"
          title={t('sharing.guest.title')}
          message={t('sharing.guest.message')}
          action={{label: t('account.signIn'), onPress: () => navigation.navigate('SignIn')}}
        />
      )}
    </Screen>
  );
});

const AccountLinks = observer(function AccountLinks({period}: {period?: Period}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {entitlement, canUpload} = services.account;
  const {isOnline} = services.network;
  const [store] = useState(() => new ShareLinksStore(services));
  const hasPlan = hasFeature(entitlement.tier, 'shareLinks');

  useEffect(() => {
    if (isOnline) {
      void store.loadLinks();
    }
  }, [store, isOnline]);

  return (
    <>
      {!isOnline && (
        <Banner icon={WifiOff} title={t('common.offline.title')} message={t('sharing.offline')} />
      )}
      {period === undefined && <ActiveLinksSection store={store} />}
      {!hasPlan && (
        <UpgradePrompt
          title={t('sharing.upgrade.title')}
          message={t('sharing.upgrade.message')}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
      {hasPlan && !canUpload && (
        <Banner
          icon={CloudOff}
          title={t('sharing.backupOff.title')}
          message={t('sharing.backupOff.message')}
          action={{
            label: t('sharing.backupOff.action'),
            onPress: () => navigation.navigate('Privacy'),
          }}
        />
      )}
      {hasPlan && canUpload && <LinkForm period={period} store={store} />}
      {period !== undefined && <ActiveLinksSection store={store} />}
    </>
  );
});
