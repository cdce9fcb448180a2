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
import {RADII} from '../../../ui/theme/tokens';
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
  [0, 0.88],
  [0.45, 0.7],
  [0.75, 0.4],
  [1, 0],
] as const;
/** The landscape scrim fades out over this width beyond the instruments. */
const LANDSCAPE_FADE_WIDTH = 90;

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
      <View testID="road-preview" style={[styles.road, layout.roadSize]}>
        <CameraPreview camera="road" style={StyleSheet.absoluteFill} />
        {video.status === 'route_only' && (
          <View style={styles.placeholder}>
            {!layout.isLandscape && !layout.isCompact && (
              <Row style={{marginTop: layout.roadSize.height * 0.6}}>
                <Icon icon={VideoOff} color="textSecondary" />
                <Text variant="subhead" color="textSecondary">
                  {t('recording.noVideo')}
                </Text>
              </Row>
            )}
          </View>
        )}
        <Scrim layout={layout} />
      </View>
      {video.configuration?.hasCabinCamera && (
        <View testID="cabin-preview" style={[styles.cabin, layout.cabinFrame]}>
          <CameraPreview camera="cabin" style={StyleSheet.absoluteFill} />
          {(layout.isLandscape || !layout.isCompact) && (
            <Row style={styles.cabinLabel}>
              <Chip tone="overlay" label={t('recording.cabin')} />
            </Row>
          )}
        </View>
      )}
    </>
  );
});

function Scrim({layout}: {layout: DashboardLayout}): ReactElement {
  const {isLandscape: isHorizontal, instrumentsWidth, padding, roadSize} = layout;
  const width = isHorizontal
    ? padding.left + instrumentsWidth + LANDSCAPE_FADE_WIDTH
    : roadSize.width;
  const {background} = useColors();
  const id = isHorizontal ? 'horizontalScrim' : 'verticalScrim';
  return (
    <Svg width={width} height={roadSize.height} style={StyleSheet.absoluteFill}>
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
  road: {position: 'absolute', top: 0, left: 0, overflow: 'hidden'},
  cabin: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  cabinLabel: {position: 'absolute', left: 6, right: 6, bottom: 6},
}));
