import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Explainer} from '../../ui/Explainer';
import {useSaveSettings} from '../settings/useSaveSettings';
import {OnboardingStep} from './OnboardingStep';

export function AccountStepScreen(): ReactElement {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  return (
    <OnboardingStep
      step={3}
      footer={<Button label={t('onboarding.account.continueAsGuest')} onPress={() => saveSettings({isOnboardingComplete: true})} />}
    >
      <Explainer icon={CircleCheck} tone="success" titleVariant="title" title={t('onboarding.account.title')} message={t('onboarding.account.message')} />
      <Banner icon={PhoneOff} title={t('onboarding.account.emergencyTitle')} message={t('onboarding.account.emergencyMessage')} />
    </OnboardingStep>
  );
}
