import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Explainer} from '../../../ui/Explainer';
import {Screen} from '../../../ui/Screen';
import {HomeHeader} from './HomeHeader';

/** Switching location on from the quick settings panel raises no foreground event. */
const REFRESH_INTERVAL_MS = 2000;

export const LocationExplainer = observer(function LocationExplainer(): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const isServiceDisabled = permissions.locationBlocker === 'service_disabled';

  useEffect(() => {
    if (isServiceDisabled) {
      const timer = setInterval(() => void permissions.refreshStatuses(), REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isServiceDisabled, permissions]);

  const isRequestable = permissions.locationBlocker === 'permission_requestable';
  const action = (
    <Button
      icon={isRequestable ? MapPin : SettingsIcon}
      label={t(isRequestable ? 'home.locationOff.allow' : 'common.openSystemSettings')}
      onPress={() => void permissions.resolveLocationBlocker()}
    />
  );
  return (
    <Screen isTab header={<HomeHeader />} footer={action}>
      <Explainer
        icon={MapPinOff}
        titleVariant="title"
        title={t('home.locationOff.title')}
        message={t(isServiceDisabled ? 'home.locationOff.service' : 'home.locationOff.permission')}
      />
    </Screen>
  );
});
