import CloudOff from 'lucide-react-native/icons/cloud-off';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';
import {Banner} from '../../../ui/Banner';
import {GuestTripsSheet} from '../../account/screens/GuestTripsSheet';

interface GuestTripsBannerProps {
  /** The guest trips in the link's period. */
  tripCount: number;
  /** The question was answered, so the trips may now belong to the account. */
  onAnswer: () => void;
}

/** Says that a link leaves out guest trips, and offers to back them up. */
export function GuestTripsBanner({tripCount, onAnswer}: GuestTripsBannerProps): ReactElement {
  const {t} = useTranslation();
  const {accountManager} = useServices();
  const [isAsking, setIsAsking] = useState(false);
  // A backup takes every guest trip, also those of other periods.
  const totalCount = useQuery(
    useCallback(() => accountManager.countGuestTrips(), [accountManager]),
  );
  return (
    <>
      <Banner
        icon={CloudOff}
        title={t('sharing.guestTrips.title', {count: tripCount})}
        message={t('sharing.guestTrips.message', {count: tripCount})}
        action={{label: t('sharing.guestTrips.action'), onPress: () => setIsAsking(true)}}
      />
      <GuestTripsSheet
        isVisible={isAsking}
        tripCount={totalCount.status === 'loaded' ? totalCount.value : tripCount}
        onClose={() => {
          setIsAsking(false);
          onAnswer();
        }}
      />
    </>
  );
}
