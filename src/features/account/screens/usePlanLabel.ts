import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';

/** Call it in an `observer` component. */
export function usePlanLabel(): string {
  const {t} = useTranslation();
  const {account} = useServices();
  const {isTrial, tier} = account.entitlement;
  return isTrial
    ? t('account.plans.trial', {count: account.trialDaysLeft})
    : t(`account.plans.${tier}`);
}
