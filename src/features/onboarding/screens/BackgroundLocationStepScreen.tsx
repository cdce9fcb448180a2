import {useNavigation} from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Explainer} from '../../../ui/Explainer';
import {Stack} from '../../../ui/Stack';
import {OnboardingStep} from './OnboardingStep';

const BUTTONS_HEIGHT = 130;

/** The prominent disclosure that Google Play requires before the background location prompt. */
export function BackgroundLocationStepScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {permissions} = useServices();

  function openNextStep(): void {
    navigation.navigate('VehicleStep');
  }

  return (
    <OnboardingStep step={1}>
      <Explainer
        icon={RouteIcon}
        tone="accent"
        titleVariant="title"
        reservedHeight={BUTTONS_HEIGHT}
        title={t('onboarding.backgroundLocation.title')}
        message={`${t('permissions.backgroundLocation.reason')}\n\n${t('permissions.backgroundLocation.limit')}`}
      />
      <Stack gap="sm">
        <Button
          label={t('common.continue')}
          onPress={() =>
            void permissions.requestPermission('backgroundLocation').then(openNextStep)
          }
        />
        <Button
          label={t('onboarding.backgroundLocation.skip')}
          variant="secondary"
          onPress={openNextStep}
        />
      </Stack>
    </OnboardingStep>
  );
}
