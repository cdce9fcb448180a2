import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Chip} from '../../../ui/Chip';

const MAX_GOOD_ACCURACY_M = 25;

export const GpsChip = observer(function GpsChip(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {liveFix} = useServices().currentPosition;
  if (!liveFix) {
    return <Chip icon={Locate} label={t('home.gpsSearching')} />;
  }
  if (liveFix.accuracyM === null) {
    return <Chip icon={LocateFixed} tone="success" label={t('home.gpsReady')} />;
  }
  return (
    <Chip
      icon={LocateFixed}
      tone={liveFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'success' : 'warning'}
      label={t('home.gpsAccuracy', {accuracy: formatters.formatAltitude(liveFix.accuracyM).text})}
    />
  );
});
