import type {FollowedPerson} from '@dashcam/core/api/familyEndpoints';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../../ui/Card';
import {Stack} from '../../../ui/Stack';
import {SPACING} from '../../../ui/theme/tokens';
import {Thumbnail} from '../../../ui/Thumbnail';
import {Touchable} from '../../../ui/Touchable';
import {TripOverview} from './TripOverview';

export function FollowedPersonCard({person}: {person: FollowedPerson}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPerson = (): void => navigation.navigate('FollowedPerson', {grantId: person.grantId});
  return (
    <ListCard>
      <Stack>
        <TripOverview person={person} mapHeight={220} onPress={openPerson} />
        {person.photos.length > 0 && (
          <Touchable
            aria-label={t('family.person.photosOf', {name: person.displayName})}
            onPress={openPerson}
            style={styles.photos}
          >
            {person.photos.map(photo => (
              <Thumbnail key={photo.id} uri={photo.url} width="23.5%" />
            ))}
          </Touchable>
        )}
      </Stack>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  photos: {flexDirection: 'row', columnGap: '2%', marginHorizontal: 14, marginBottom: SPACING.md},
});
