import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useServices} from '../../../app/servicesContext';
import {startPolling} from '../startPolling';

/** Keeps both family lists current while the calling screen is visible. */
export function useFamilyPolling(): void {
  const {platform, family} = useServices();
  useFocusEffect(
    useCallback(() => startPolling(platform, family.refreshLists), [platform, family]),
  );
}
