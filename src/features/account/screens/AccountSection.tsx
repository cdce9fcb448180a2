import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Avatar} from '../../../ui/Avatar';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {BackupStatusStore} from '../BackupStatusStore';
import {formatEmail} from '../formatEmail';
import {BackupStatusRow} from './BackupStatusRow';
import {DeleteAccountRow} from './DeleteAccountRow';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {GuestTripsSheet} from './GuestTripsSheet';
import {SignOutSheet} from './SignOutSheet';
import {usePlanLabel} from './usePlanLabel';

export const AccountSection = observer(function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {email, hasSession} = services.account;
  const {canLeaveAccount} = services.accountManager;
  const planLabel = usePlanLabel();
  const [backupStatus] = useState(() => new BackupStatusStore(services));
  const [openSheet, setOpenSheet] = useState<'guestTrips' | 'signOut' | 'deletion' | null>(null);
  const {guestTripCount = 0, unsentEventCount = 0} = backupStatus.counts ?? {};
  const closeSheet = (): void => setOpenSheet(null);

  useEffect(() => backupStatus.observeCounts(), [backupStatus]);

  return (
    <>
      <Section
        title={t('account.title')}
        footnote={email === null || canLeaveAccount ? undefined : t('account.failures.trip_active')}
      >
        {email === null ? (
          <ListCard>
            <ListRow
              icon={LogIn}
              iconTone="accent"
              title={t('account.signIn')}
              subtitle={t('account.guestSubtitle')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <ListRow
              icon={Sparkles}
              title={t('plans.title')}
              onPress={() => navigation.navigate('Plans')}
            />
          </ListCard>
        ) : (
          <ListCard>
            <ListRow
              leading={<Avatar name={email} size={36} />}
              title={planLabel}
              subtitle={formatEmail(email)}
              onPress={() => navigation.navigate('Plans')}
            />
            <BackupStatusRow store={backupStatus} />
            {hasSession && guestTripCount > 0 && (
              <ListRow
                icon={CloudUpload}
                title={t('account.guestTrips.title')}
                subtitle={t('account.guestTrips.subtitle', {count: guestTripCount})}
                onPress={() => setOpenSheet('guestTrips')}
              />
            )}
            {hasSession && (
              <ListRow
                icon={Link}
                title={t('sharing.settingsRow')}
                onPress={() => navigation.navigate('Share')}
              />
            )}
            <ListRow
              icon={LogOut}
              title={t('account.signOut.title')}
              hasChevron={false}
              isDisabled={!canLeaveAccount}
              onPress={() => setOpenSheet('signOut')}
            />
            {hasSession && <DeleteAccountRow onPress={() => setOpenSheet('deletion')} />}
          </ListCard>
        )}
      </Section>
      <GuestTripsSheet
        isVisible={openSheet === 'guestTrips'}
        tripCount={guestTripCount}
        onClose={closeSheet}
      />
      <SignOutSheet
        isVisible={openSheet === 'signOut'}
        unsentEventCount={unsentEventCount}
        onClose={closeSheet}
      />
      <DeleteAccountSheet isVisible={openSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
});
