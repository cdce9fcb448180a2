import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Row} from '../../../ui/Stack';
import {useSaveSettings} from '../../settings/screens/useSaveSettings';
import {OnboardingStep} from './OnboardingStep';
import {VehicleTile} from './VehicleTile';

export const VehicleStepScreen = observer(function VehicleStepScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {settings} = useServices();
  const saveSettings = useSaveSettings();
  return (
    <OnboardingStep
      step={2}
      title={t('onboarding.vehicle.title')}
      message={t('onboarding.vehicle.message')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('AccountStep')} />
      }
    >
      <Row
        role="radiogroup"
        aria-label={t('settings.recording.vehicle')}
        gap="md"
        align="stretch"
        isWrapping
      >
        {VEHICLE_TYPES.map(vehicleType => (
          <VehicleTile
            key={vehicleType}
            vehicleType={vehicleType}
            isSelected={vehicleType === settings.values.vehicleType}
            onSelect={() => saveSettings({vehicleType})}
          />
        ))}
      </Row>
    </OnboardingStep>
  );
});
