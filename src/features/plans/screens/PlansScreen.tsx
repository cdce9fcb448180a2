import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../../ui/Screen';
import {CurrentPlanCard} from './CurrentPlanCard';

export function PlansScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('plans.title')}>
      <CurrentPlanCard />
    </Screen>
  );
}
