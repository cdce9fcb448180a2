import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Explainer} from '../../../ui/Explainer';
import {Stack} from '../../../ui/Stack';
import {useSaveSettings} from '../../settings/screens/useSaveSettings';
import {OnboardingStep} from './OnboardingStep';

const BANNER_AND_BUTTONS_HEIGHT = 230;

export const AccountStepScreen = observer(function AccountStepScreen(): ReactElement {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  const navigation = useNavigation();
  const {hasSession} = useServices().account;

  function completeOnboarding(): void {
    saveSettings({isOnboardingComplete: true});
  }

  const buttons = hasSession ? (
    <Button label={t('common.continue')} onPress={completeOnboarding} />
  ) : (
    <>
      <Button label={t('onboarding.account.continueAsGuest')} onPress={completeOnboarding} />
      <Button
        label={t('account.signIn')}
        variant="secondary"
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <OnboardingStep step={3}>
      <Explainer
        icon={CircleCheck}
        tone="success"
        titleVariant="title"
        reservedHeight={BANNER_AND_BUTTONS_HEIGHT}
        title={t('onboarding.account.title')}
        message={t(
          hasSession ? 'onboarding.account.signedInMessage' : 'onboarding.account.message',
        )}
      />
      <Banner
        icon={PhoneOff}
        title={t('onboarding.account.emergencyTitle')}
        message={t('onboarding.account.emergencyMessage')}
      />
      <Stack gap="sm">{buttons}</Stack>
    </OnboardingStep>
  );
});
