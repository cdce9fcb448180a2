import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useServices} from '../../../app/servicesContext';
import {Chip} from '../../../ui/Chip';
import {Icon} from '../../../ui/Icon';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {createStyles, useColors} from '../../../ui/theme/theme';
import {SPACING} from '../../../ui/theme/tokens';
import type {TripVideo} from '../camera/TripVideo';
import type {DashboardLayout} from './dashboardLayout';

/** Pairs of offset and opacity. The background colour lies behind the status bar and the figures. */
const PORTRAIT_SCRIM = [
  [0, 0.45],
  [0.25, 0],
  [0.62, 0],
  [0.88, 0.85],
  [1, 1],
] as const;
const LANDSCAPE_SCRIM = [
  [0, 0.92],
  [0.3, 0.75],
  [0.5, 0.45],
  [0.66, 0],
] as const;

interface DashboardPreviewsProps {
  video: TripVideo;
  layout: DashboardLayout;
}

/** The road preview stays mounted for the whole trip: on Android a remount restarts the stream. */
export const DashboardPreviews = observer(function DashboardPreviews({
  video,
  layout,
}: DashboardPreviewsProps): ReactElement {
  const {t} = useTranslation();
  const {CameraPreview} = useServices().platform;
  const styles = useStyles();
  return (
    <>
      <View testID="road-preview" style={[styles.frame, layout.roadFrame]}>
        <CameraPreview camera="road" style={StyleSheet.absoluteFill} />
        {video.status === 'route_only' && (
          <View style={styles.placeholder}>
            {!layout.isLandscape && !layout.isCompact && (
              <Row style={{marginTop: layout.previewHeight * 0.6}}>
                <Icon icon={VideoOff} color="textSecondary" />
                <Text variant="subhead" color="textSecondary">
                  {t('recording.noVideo')}
                </Text>
              </Row>
            )}
          </View>
        )}
        <Scrim isHorizontal={layout.isLandscape} />
      </View>
      {video.configuration?.hasCabinCamera && (
        <View testID="cabin-preview" style={[styles.frame, layout.cabinFrame]}>
          <CameraPreview camera="cabin" style={StyleSheet.absoluteFill} />
          {!layout.isLandscape && <Scrim isHorizontal={false} />}
          <Row style={[styles.cabinLabel, {bottom: layout.isLandscape ? SPACING.sm : 48}]}>
            <Chip tone="overlay" label={t('recording.cabin')} />
          </Row>
        </View>
      )}
    </>
  );
});

function Scrim({isHorizontal}: {isHorizontal: boolean}): ReactElement {
  const {background} = useColors();
  const id = isHorizontal ? 'horizontalScrim' : 'verticalScrim';
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          key={id}
          id={id}
          x1={0}
          y1={0}
          x2={Number(isHorizontal)}
          y2={Number(!isHorizontal)}
        >
          {(isHorizontal ? LANDSCAPE_SCRIM : PORTRAIT_SCRIM).map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const useStyles = createStyles(colors => ({
  frame: {position: 'absolute', overflow: 'hidden'},
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  cabinLabel: {position: 'absolute', left: SPACING.sm, right: SPACING.sm},
}));
