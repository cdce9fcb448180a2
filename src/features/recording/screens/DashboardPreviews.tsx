import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Chip} from '../../../ui/Chip';
import {Row} from '../../../ui/Stack';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import type {DashboardLayout} from './dashboardLayout';
import {PreviewScrim} from './PreviewScrim';

interface DashboardPreviewsProps {
  layout: DashboardLayout;
  /** Covers the road preview, which may still show the last frame of a failed camera. */
  isRouteOnly: boolean;
}

/** The road preview stays mounted for the whole trip: on Android a remount restarts the stream. */
export function DashboardPreviews({layout, isRouteOnly}: DashboardPreviewsProps): ReactElement {
  const {t} = useTranslation();
  const {CameraPreview} = useServices().platform;
  const styles = useStyles();
  const {cabinFrame, isLandscape, roadFrame} = layout;
  return (
    <>
      <View testID="road-preview" style={[styles.preview, roadFrame]}>
        <CameraPreview camera="road" style={StyleSheet.absoluteFill} />
        {isRouteOnly && <View style={styles.cover} />}
      </View>
      {cabinFrame && (
        <View
          testID="cabin-preview"
          style={[styles.preview, isLandscape && styles.tile, cabinFrame]}
        >
          <CameraPreview camera="cabin" style={StyleSheet.absoluteFill} />
          {isLandscape && (
            <Row style={styles.tileLabel}>
              <Chip tone="overlay" label={t('recording.cabin')} />
            </Row>
          )}
        </View>
      )}
      <PreviewScrim layout={layout} />
    </>
  );
}

/** Names the halves of the portrait split view. It follows the banners, so that none covers it. */
export function SplitViewLabels(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xl" style={styles.splitLabels}>
      <Row isFlexible>
        <Chip tone="overlay" label={t('recording.road')} />
      </Row>
      <Row isFlexible>
        <Chip tone="overlay" label={t('recording.cabin')} />
      </Row>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  preview: {position: 'absolute', overflow: 'hidden'},
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.background},
  // In front of the scrim.
  tile: {zIndex: 1, borderRadius: RADII.card},
  tileLabel: {position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm},
  splitLabels: {marginTop: 'auto', marginBottom: SPACING.sm},
}));
