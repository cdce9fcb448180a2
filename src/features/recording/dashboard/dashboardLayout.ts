import type {ViewStyle} from 'react-native';
import type {EdgeInsets} from 'react-native-safe-area-context';

import {RADII, SPACING} from '../../../ui/theme/tokens';

const COMPACT_SHORT_SIDE = 360;
const COMPACT_PORTRAIT_HEIGHT = 700;
const ROAD_SHARE_OF_SPLIT_PREVIEW = 0.62;

/** Both previews are positioned absolutely, so that a rotation moves them without a remount. */
export interface DashboardLayout {
  isLandscape: boolean;
  /** A small phone: one banner at a time, and smaller instruments. */
  isCompact: boolean;
  padding: EdgeInsets;
  previewHeight: number;
  roadFrame: ViewStyle;
  cabinFrame: ViewStyle;
  instrumentsWidth: number;
  /** The column of the map and the cabin preview, in landscape. */
  sideColumnWidth: number;
  /** The room that the cabin preview takes above the map, in landscape. */
  cabinCardHeight: number;
}

interface Size {
  width: number;
  height: number;
}

export function computeDashboardLayout(
  size: Size,
  insets: EdgeInsets,
  hasCabinCamera: boolean,
): DashboardLayout {
  const padding = {
    top: insets.top + SPACING.sm,
    bottom: Math.max(insets.bottom, SPACING.md),
    left: Math.max(insets.left, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
  };
  const computeLayout = size.width > size.height ? computeLandscapeLayout : computePortraitLayout;
  return computeLayout(size, padding, hasCabinCamera);
}

function computePortraitLayout(
  {width, height}: Size,
  padding: EdgeInsets,
  hasCabinCamera: boolean,
): DashboardLayout {
  const isCompact = height < COMPACT_PORTRAIT_HEIGHT;
  const previewHeight = Math.round(height * (isCompact ? 0.34 : 0.38));
  const roadWidth = hasCabinCamera ? Math.round(width * ROAD_SHARE_OF_SPLIT_PREVIEW) : width;
  return {
    isLandscape: false,
    isCompact,
    padding,
    previewHeight,
    roadFrame: {top: 0, left: 0, width: roadWidth, height: previewHeight},
    cabinFrame: {top: 0, left: roadWidth + 2, right: 0, height: previewHeight},
    instrumentsWidth: width - padding.left - padding.right,
    sideColumnWidth: 0,
    cabinCardHeight: 0,
  };
}

function computeLandscapeLayout(
  {width, height}: Size,
  padding: EdgeInsets,
  hasCabinCamera: boolean,
): DashboardLayout {
  const contentWidth = width - padding.left - padding.right;
  const sideColumnWidth = Math.round(contentWidth * 0.32);
  const cabinHeight = Math.round((height - padding.top - padding.bottom) * 0.4);
  return {
    isLandscape: true,
    isCompact: height < COMPACT_SHORT_SIDE,
    padding,
    previewHeight: height,
    roadFrame: {top: 0, left: 0, width, height},
    cabinFrame: {
      top: padding.top,
      right: padding.right,
      width: sideColumnWidth,
      height: cabinHeight,
      borderRadius: RADII.card,
    },
    instrumentsWidth: Math.min(360, contentWidth - sideColumnWidth - SPACING.md),
    sideColumnWidth,
    cabinCardHeight: hasCabinCamera ? cabinHeight + SPACING.md : 0,
  };
}
