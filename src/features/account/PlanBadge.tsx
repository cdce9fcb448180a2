import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../app/servicesContext';
import {Chip} from '../../ui/Chip';
import {usePlanLabel} from './usePlanLabel';

export const PlanBadge = observer(function PlanBadge(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const planLabel = usePlanLabel();
  if (!account.hasSession) {
    const isGuest = account.accountId === null;
    return (
      <Chip
        tone={isGuest ? 'control' : 'event'}
        icon={CloudOff}
        label={t(isGuest ? 'account.guestBadge' : 'account.signInAgain')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <Chip
      tone="control"
      icon={account.entitlement.tier === 'free' ? Cloud : Sparkles}
      label={planLabel}
      onPress={() => navigation.navigate('Plans')}
    />
  );
});
