import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BenefitList} from '../../../ui/BenefitList';
import {Button} from '../../../ui/Button';
import {Screen} from '../../../ui/Screen';
import {Text} from '../../../ui/Text';
import {WelcomeIllustration} from './WelcomeIllustration';

const BENEFITS = [
  {name: 'record', icon: Video, tone: 'accent'},
  {name: 'events', icon: Zap, tone: 'warning'},
  {name: 'privacy', icon: ShieldCheck, tone: 'success'},
] as const;

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button
          label={t('onboarding.welcome.action')}
          onPress={() => navigation.navigate('PermissionsStep')}
        />
      }
    >
      <WelcomeIllustration />
      <Text variant="title">{t('onboarding.welcome.title')}</Text>
      <BenefitList
        benefits={BENEFITS}
        getTitle={name => t(`onboarding.welcome.${name}Title`)}
        getSubtitle={name => t(`onboarding.welcome.${name}Message`)}
      />
    </Screen>
  );
}
