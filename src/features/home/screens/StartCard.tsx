import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {logFailure} from '../../../concurrency/logFailure';
import {Card} from '../../../ui/Card';
import {ScrollArea} from '../../../ui/ScrollArea';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import {useWindowConstraints} from '../../../ui/useWindowConstraints';
import {RecentCrashBanner} from '../../events/screens/RecentCrashBanner';
import {PlanEndBanner} from '../../plans/screens/PlanEndBanner';
import {GpsChip} from './GpsChip';
import {RecordingHint} from './RecordingHint';
import {StartButton} from './StartButton';
import {StorageSummary} from './StorageSummary';

/** Its details scroll when the text is large, so that Start always stays on screen. */
export const StartCard = observer(function StartCard(): ReactElement {
  const {t} = useTranslation();
  const {currentPosition, geocoder, permissions, recorder, settings, storage} = useServices();
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const {isShort} = useWindowConstraints();
  const showsDetails = !isShort || window.fontScale <= 1;
  useFocusEffect(
    useCallback(() => {
      void logFailure('Reading storage usage', storage.refreshUsage());
    }, [storage]),
  );

  const {position} = currentPosition;
  const hasVideo = permissions.isGranted('camera') && storage.status !== 'device_full';
  const videoQuality = storage.status === 'all_protected' ? '720p' : settings.values.videoQuality;
  const details = [
    position && geocoder.lookup(position.latitude, position.longitude),
    t(`common.vehicles.${settings.values.vehicleType}`),
    hasVideo ? videoQuality : t('home.routeOnly'),
    hasVideo && recorder.isDualCameraEnabled && t('home.dualCamera'),
  ];
  return (
    <Card variant="floating" style={[styles.card, isLandscape && styles.landscapeCard]}>
      <ScrollArea
        hasFooter={!isLandscape}
        alwaysBounceVertical={false}
        style={isLandscape && styles.landscapeDetails}
      >
        <Stack gap="md">
          <Stack>
            <Row justify="space-between" isWrapping>
              <Text variant="heading">{t('home.ready')}</Text>
              <GpsChip />
            </Row>
            {showsDetails && (
              <Text variant="caption" color="textSecondary">
                {details.filter(Boolean).join(' · ')}
              </Text>
            )}
          </Stack>
          <RecentCrashBanner />
          <RecordingHint />
          <PlanEndBanner />
          {hasVideo && <StorageSummary />}
        </Stack>
      </ScrollArea>
      <View style={isLandscape && styles.landscapeButton}>
        <StartButton />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexShrink: 1},
  // Start lies beside the details, which leaves a warning its height.
  landscapeCard: {flexDirection: 'row', gap: SPACING.lg},
  landscapeDetails: {flex: 1},
  landscapeButton: {width: '32%', justifyContent: 'flex-end'},
});
