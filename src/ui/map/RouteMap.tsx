import {type ColorScheme, MAP_COLORS} from '@dashcam/core/design/colors';
import {createPositionMark, type MapMark} from '@dashcam/core/design/mapMarks';
import {projectToScreen, type Size} from '@dashcam/core/design/viewport';
import {type PropsWithChildren, type ReactElement, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {getAvatarAppearance} from '../Avatar';
import {Text} from '../Text';
import {ColorSchemeContext} from '../theme/theme';
import {SPACING} from '../theme/tokens';
import {useIsTouchLocked} from '../touchLock';
import {useReduceMotion} from '../useReduceMotion';
import {BaseMap} from './BaseMap';
import {GlidingMarker} from './GlidingMarker';
import {useMapPlatform} from './mapPlatform';
import {RouteCanvas} from './RouteCanvas';
import {type MapCameraProps, useMapCamera} from './useMapCamera';
import {useMapStatus} from './useMapStatus';
import {type RouteSceneProps, useRouteScene} from './useRouteScene';

/** One GPS interval, so that a following camera never stands still between fixes. */
const FOLLOW_ANIMATION_MS = 1000;
const ATTRIBUTION_LINE_HEIGHT = 13;

interface RouteMapProps extends PropsWithChildren, RouteSceneProps, MapCameraProps {
  /** Shows the marker as this person's avatar. */
  markerName?: string;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Routes, marks and a position on the base map, or on a blank canvas until that has loaded. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const {isCompact = false, padding, style, children} = props;
  const {t} = useTranslation();
  const {mapTileSource, network} = useMapPlatform();
  const colorScheme = useContext(ColorSchemeContext);
  const isTouchLocked = useIsTouchLocked();
  const isMotionReduced = useReduceMotion();
  const [size, setSize] = useState<Size | null>(null);
  const scene = useRouteScene(props);
  const hasAttribution = !isCompact;
  // A fitted route stays clear of the attribution.
  const attributionHeight = hasAttribution && props.camera === 'fit' ? ATTRIBUTION_LINE_HEIGHT : 0;
  const camera = useMapCamera(
    {...props, padding: {...padding, bottom: (padding?.bottom ?? 0) + attributionHeight}},
    size,
  );
  const [status, setStatus] = useMapStatus(network, camera !== null);

  const isBaseMapShown = status === 'loaded' && camera !== null;
  const positionMark = createMarkerMark(props, colorScheme);
  // After a pan only the map knows where a position lies on screen, so it draws the marker itself.
  const isMarkerInMap = isBaseMapShown && props.isInteractive === true;
  const isPannable = isMarkerInMap && !isTouchLocked;
  const land = {backgroundColor: MAP_COLORS[colorScheme].land};
  const attributionOffset = {
    right: (padding?.right ?? 0) + SPACING.md,
    bottom: (padding?.bottom ?? 0) + SPACING.xs,
  };

  return (
    <View
      testID="route-map"
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that is hidden behind another may be laid out with no size.
        if (layout.width > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}
      style={[styles.container, land, style]}
    >
      <View
        accessible
        role="img"
        aria-label={t('common.map.label')}
        style={[StyleSheet.absoluteFill, !isPannable && styles.inert]}
      >
        {camera && status !== 'unavailable' && (
          <BaseMap
            scene={scene}
            positionMark={isMarkerInMap ? positionMark : null}
            hasLabels={!isCompact}
            camera={camera}
            cameraAnimationMs={
              props.camera === 'follow' && !isMotionReduced ? FOLLOW_ANIMATION_MS : 0
            }
            isInteractive={isPannable}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('unavailable')}
          />
        )}
        {size && !isBaseMapShown && <RouteCanvas scene={scene} camera={camera} size={size} />}
        {size && camera && positionMark && !isMarkerInMap && (
          <GlidingMarker mark={positionMark} {...projectToScreen(positionMark, camera, size)} />
        )}
      </View>
      {camera && status !== 'loading' && hasAttribution && (
        <Text
          variant="label"
          color="textTertiary"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={[styles.attribution, attributionOffset, land]}
        >
          {isBaseMapShown ? mapTileSource.attribution : t('common.map.unavailable')}
        </Text>
      )}
      {children}
    </View>
  );
}

function createMarkerMark(
  {marker, markerName, camera, isCompact}: RouteMapProps,
  colorScheme: ColorScheme,
): MapMark | null {
  if (!marker) {
    return null;
  }
  const mark = createPositionMark(marker, colorScheme);
  const halo = camera === 'follow' && !isCompact && {haloRadius: 34};
  if (markerName === undefined) {
    return {...mark, ...halo};
  }
  const {initial, color} = getAvatarAppearance(markerName);
  return {...mark, ...halo, radius: 16, color, text: initial};
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  inert: {pointerEvents: 'none'},
  attribution: {
    position: 'absolute',
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 9,
    lineHeight: ATTRIBUTION_LINE_HEIGHT,
    pointerEvents: 'none',
  },
});
