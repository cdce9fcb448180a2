import KeyRound from 'lucide-react-native/icons/key-round';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {EnterCodeSheet} from './EnterCodeSheet';
import {FollowedPersonCard} from './FollowedPersonCard';

export const FollowingSection = observer(function FollowingSection(): ReactElement {
  const {t} = useTranslation();
  const {people, hasRefreshFailed} = useServices().family.following;
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return (
    <Section title={t('family.following.title')}>
      {people === null && !hasRefreshFailed && <SkeletonList rowCount={1} />}
      {people?.map(person => (
        <FollowedPersonCard key={person.grantId} person={person} />
      ))}
      <ListCard>
        <ListRow
          icon={KeyRound}
          iconTone="accent"
          title={t('family.enterCode.title')}
          titleColor="accentText"
          subtitle={people?.length === 0 ? t('family.following.empty') : undefined}
          onPress={() => setIsEnteringCode(true)}
        />
      </ListCard>
      {isEnteringCode && <EnterCodeSheet onClose={() => setIsEnteringCode(false)} />}
    </Section>
  );
});
