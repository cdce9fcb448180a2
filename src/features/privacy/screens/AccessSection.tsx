import type {PrivacySummary} from '@dashcam/core/api/privacyEndpoints';
import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {useAccountAction} from '../../account/screens/useAccountAction';
import type {PrivacyStore} from '../PrivacyStore';

export const AccessSection = observer(function AccessSection({
  store,
}: {
  store: PrivacyStore;
}): ReactElement {
  const {t} = useTranslation();
  const {summary, summaryFailure} = store;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = useAccountAction(
    () => store.signOutOtherPhones(),
    () => setIsSheetVisible(false),
  );
  return (
    <Section title={t('privacy.access.title')}>
      {summary && <AccessList summary={summary} onPressPhones={() => setIsSheetVisible(true)} />}
      {!summary && !summaryFailure && <SkeletonList />}
      <FailureBanner
        title={t('privacy.access.failure')}
        failure={summaryFailure}
        onRetry={() => void store.refreshSummary()}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={t('privacy.otherPhones.question')}
        message={t('privacy.otherPhones.message')}
        confirmLabel={t('privacy.otherPhones.confirm')}
        isDestructive
        isLoading={action.isRunning}
        onConfirm={action.runAction}
        onClose={action.closeSheet}
      >
        <FailureBanner title={t('privacy.otherPhones.failure')} failure={action.failure} />
      </ConfirmationSheet>
    </Section>
  );
});

interface AccessListProps {
  summary: PrivacySummary;
  onPressPhones: () => void;
}

const AccessList = observer(function AccessList({
  summary: {viewerNames, activeLinkCount, otherSessionCount},
  onPressPhones,
}: AccessListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTripActive} = useServices().recorder;
  const hasViewers = viewerNames.length > 0;
  const hasLinks = activeLinkCount > 0;
  const hasOtherPhones = otherSessionCount > 0;
  // The Dashboard replaces the tabs during a trip.
  const canOpenFamily = hasViewers && !isTripActive;
  return (
    <ListCard>
      <ListRow
        icon={Users}
        iconTone={hasViewers ? 'accent' : 'neutral'}
        title={t('privacy.access.family')}
        subtitle={hasViewers ? viewerNames.join(', ') : t('privacy.access.noViewers')}
        onPress={
          canOpenFamily
            ? () => navigation.navigate('Tabs', {screen: 'Family'}, {pop: true})
            : undefined
        }
      />
      <ListRow
        icon={Link}
        iconTone={hasLinks ? 'accent' : 'neutral'}
        title={t('privacy.access.links')}
        subtitle={
          hasLinks
            ? t('privacy.access.activeLinks', {count: activeLinkCount})
            : t('privacy.access.noLinks')
        }
        onPress={hasLinks ? () => navigation.navigate('Share') : undefined}
      />
      <ListRow
        icon={Smartphone}
        iconTone={hasOtherPhones ? 'accent' : 'neutral'}
        title={t('privacy.otherPhones.title')}
        subtitle={
          hasOtherPhones
            ? t('privacy.otherPhones.signedIn', {count: otherSessionCount})
            : t('privacy.otherPhones.none')
        }
        onPress={hasOtherPhones ? onPressPhones : undefined}
      />
    </ListCard>
  );
});
