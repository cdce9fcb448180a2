import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../ui/IconButton';

interface ShareButtonProps {
  /** At least one. */
  trips: readonly {startedAt: number; endedAt: number}[];
}

/** Opens the Share screen with the period that `trips` span. */
export function ShareButton({trips}: ShareButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const period = {
    fromTimestamp: Math.min(...trips.map(trip => trip.startedAt)),
    toTimestamp: Math.max(...trips.map(trip => trip.endedAt)),
  };
  return (
    <IconButton
      icon={Share}
      accessibilityLabel={t('sharing.title')}
      onPress={() => navigation.navigate('Share', period)}
    />
  );
}
