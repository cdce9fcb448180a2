import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {EmptyState} from '../../../ui/EmptyState';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {EnterCodeSheet} from './EnterCodeSheet';
import {FollowedPersonCard} from './FollowedPersonCard';

export const FollowingSection = observer(function FollowingSection(): ReactElement {
  const {t} = useTranslation();
  const {following, viewers} = useServices().family;
  const {people, hasRefreshFailed} = following;
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const followsNobody = people?.length === 0;
  // The drawing would push the list of viewers off the screen.
  const isEmptyStateShown = followsNobody && !viewers.viewers?.length;
  return (
    <Section title={t('family.following.title')}>
      {people === null && !hasRefreshFailed && <SkeletonList rowCount={1} />}
      {people?.map(person => (
        <FollowedPersonCard key={person.grantId} person={person} />
      ))}
      <ListCard>
        {isEmptyStateShown && (
          <EmptyState
            icon={Users}
            title={t('family.following.emptyTitle')}
            message={t('family.following.emptyMessage')}
          />
        )}
        <ListRow
          icon={KeyRound}
          iconTone="accent"
          title={t('family.enterCode.title')}
          titleColor="accentText"
          subtitle={followsNobody && !isEmptyStateShown ? t('family.following.empty') : undefined}
          onPress={() => setIsEnteringCode(true)}
        />
      </ListCard>
      {isEnteringCode && <EnterCodeSheet onClose={() => setIsEnteringCode(false)} />}
    </Section>
  );
});
