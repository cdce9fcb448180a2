import type {FollowedPerson} from '@dashcam/core/api/familyEndpoints';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {ErrorState, Explainer} from '../../../ui/Explainer';
import {Screen} from '../../../ui/Screen';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {Thumbnail} from '../../../ui/Thumbnail';
import {DeleteGrantSheet} from './DeleteGrantSheet';
import {RefreshFailureBanner} from './RefreshFailureBanner';
import {TripOverview} from './TripOverview';
import {useFamilyPolling} from './useFamilyPolling';

export const FollowedPersonScreen = observer(function FollowedPersonScreen({
  route,
}: StaticScreenProps<{grantId: string}>): ReactElement {
  const {t} = useTranslation();
  const {following} = useServices().family;
  const person = following.people?.find(({grantId}) => grantId === route.params.grantId);
  useFamilyPolling();
  return (
    <Screen title={person?.displayName ?? t('family.title')}>
      {person ? <PersonDetails person={person} /> : <MissingPerson />}
    </Screen>
  );
});

function PersonDetails({person}: {person: FollowedPerson}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {following} = useServices().family;
  const [isLeaving, setIsLeaving] = useState(false);

  async function stopFollowing(): Promise<void> {
    await following.stopFollowing(person.grantId);
    navigation.goBack();
  }

  return (
    <>
      <RefreshFailureBanner />
      <ListCard>
        <TripOverview person={person} mapHeight={340} isMapInteractive />
      </ListCard>
      <Section
        title={t('family.person.photos')}
        footnote={person.photos.length === 0 ? t('family.person.noPhotos') : undefined}
      >
        {person.photos.map(photo => (
          <Thumbnail key={photo.id} uri={photo.url} width="100%" aspectRatio={16 / 9}>
            <Chip tone="overlay" label={formatters.formatTimestamp(photo.timestamp, 'dateTime')} />
          </Thumbnail>
        ))}
      </Section>
      <Button
        variant="secondaryDanger"
        label={t('family.leave.confirm')}
        onPress={() => setIsLeaving(true)}
      />
      <DeleteGrantSheet
        action="leave"
        name={person.displayName}
        isVisible={isLeaving}
        deleteGrant={stopFollowing}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
}

const MissingPerson = observer(function MissingPerson(): ReactElement {
  const {t} = useTranslation();
  const {account, family, network} = useServices();
  if (family.following.people !== null || !account.hasSession) {
    return (
      <Explainer
        icon={EyeOff}
        tone="neutral"
        title={t('family.person.unavailable.title')}
        message={t('family.person.unavailable.message')}
      />
    );
  }
  return family.following.hasRefreshFailed ? (
    <ErrorState isOffline={!network.isOnline} onRetry={family.refreshLists} />
  ) : (
    <SkeletonList rowCount={1} />
  );
});
