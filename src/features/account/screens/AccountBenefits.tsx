import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';

const BENEFITS = [
  {name: 'events', icon: Zap, tone: 'warning'},
  {name: 'routes', icon: Route, tone: 'success'},
  {name: 'trial', icon: Sparkles, tone: 'accent'},
] as const;

export function AccountBenefits(): ReactElement {
  const {t} = useTranslation();
  return (
    <ListCard>
      {BENEFITS.map(({name, icon, tone}) => (
        <ListRow
          key={name}
          icon={icon}
          iconTone={tone}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.subtitle`)}
        />
      ))}
    </ListCard>
  );
}
