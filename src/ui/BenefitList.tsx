import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {ListCard} from './Card';
import {ListRow} from './ListRow';
import type {Tone} from './theme/tone';

interface BenefitListProps<Name extends string> {
  benefits: readonly {name: Name; icon: LucideIcon; tone: Tone}[];
  getTitle: (name: Name) => string;
  getSubtitle: (name: Name) => string;
}

/** What the user gains from the screen's main action. */
export function BenefitList<Name extends string>({
  benefits,
  getTitle,
  getSubtitle,
}: BenefitListProps<Name>): ReactElement {
  return (
    <ListCard>
      {benefits.map(({name, icon, tone}) => (
        <ListRow
          key={name}
          icon={icon}
          iconTone={tone}
          title={getTitle(name)}
          subtitle={getSubtitle(name)}
        />
      ))}
    </ListCard>
  );
}
