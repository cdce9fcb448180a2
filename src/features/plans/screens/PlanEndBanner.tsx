import {useFocusEffect, useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {logFailure} from '../../../concurrency/logFailure';
import {Banner} from '../../../ui/Banner';

/** It belongs on Home, which a trip replaces, and is gone for good once the user leaves Home. */
export const PlanEndBanner = observer(function PlanEndBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, planEndNotice} = useServices();
  const {endedPlan} = planEndNotice;
  useFocusEffect(
    useCallback(
      () => () => {
        if (endedPlan !== null) {
          void logFailure('Dismissing the plan notice', planEndNotice.dismissNotice());
        }
      },
      [endedPlan, planEndNotice],
    ),
  );
  if (endedPlan === null) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={Sparkles}
      title={t(`plans.ended.${endedPlan}`)}
      message={t(account.entitlement.tier === 'free' ? 'plans.ended.toFree' : 'plans.ended.toPlan')}
      action={{label: t('plans.ended.action'), onPress: () => navigation.navigate('Plans')}}
    />
  );
});
