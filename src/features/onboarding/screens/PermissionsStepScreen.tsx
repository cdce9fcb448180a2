import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {FOREGROUND_PERMISSIONS} from '../../permissions/PermissionsStore';
import {PermissionRow} from '../../permissions/screens/PermissionRow';
import {OnboardingStep} from './OnboardingStep';

export function PermissionsStepScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {permissions} = useServices();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermissions(): Promise<void> {
    setIsRequesting(true);
    await permissions.requestForegroundPermissions();
    setIsRequesting(false);
    navigation.navigate(
      permissions.canRequestBackgroundLocation ? 'BackgroundLocationStep' : 'VehicleStep',
    );
  }

  return (
    <OnboardingStep
      step={1}
      title={t('onboarding.permissions.title')}
      message={t('onboarding.permissions.message')}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={isRequesting}
          onPress={() => void requestPermissions()}
        />
      }
    >
      <ListCard>
        {FOREGROUND_PERMISSIONS.map(permission => (
          <PermissionRow key={permission} permission={permission} />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
