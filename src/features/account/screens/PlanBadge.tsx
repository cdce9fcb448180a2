import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Chip} from '../../../ui/Chip';
import {usePlanLabel} from './usePlanLabel';

/** On a narrower screen the header's buttons leave room for a short label only. */
const MIN_FULL_LABEL_SCREEN_WIDTH = 360;

export const PlanBadge = observer(function PlanBadge(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const planLabel = usePlanLabel();
  const isShort = useWindowDimensions().width < MIN_FULL_LABEL_SCREEN_WIDTH;
  if (!account.hasSession) {
    const isGuest = account.accountId === null;
    const fullLabel = t(isGuest ? 'account.guestBadge' : 'account.signInAgain');
    return (
      <Chip
        tone={isGuest ? 'control' : 'event'}
        icon={CloudOff}
        label={isShort ? t('account.signIn') : fullLabel}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <Chip
      tone="control"
      icon={account.entitlement.tier === 'free' ? Cloud : Sparkles}
      label={
        isShort && account.entitlement.isTrial
          ? t('account.plans.shortTrial', {dayCount: account.trialDaysLeft})
          : planLabel
      }
      onPress={() => navigation.navigate('Plans')}
    />
  );
});
