import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BenefitList} from '../../../ui/BenefitList';

const BENEFITS = [
  {name: 'events', icon: Zap, tone: 'warning'},
  {name: 'routes', icon: Route, tone: 'success'},
  {name: 'trial', icon: Sparkles, tone: 'accent'},
] as const;

export function AccountBenefits(): ReactElement {
  const {t} = useTranslation();
  return (
    <BenefitList
      benefits={BENEFITS}
      getTitle={name => t(`account.benefits.${name}.title`)}
      getSubtitle={name => t(`account.benefits.${name}.subtitle`)}
    />
  );
}
