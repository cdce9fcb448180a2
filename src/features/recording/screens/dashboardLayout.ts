import type {VehicleType} from '@dashcam/core/vehicleType';
import type {EdgeInsets} from 'react-native-safe-area-context';

import {MIN_TOUCH_TARGET, SPACING} from '../../../ui/theme/tokens';

const COMPACT_LANDSCAPE_HEIGHT = 360;
const COMPACT_PORTRAIT_HEIGHT = 700;
/** Narrow enough to leave the middle of the road clear. A pilot also needs the variometer. */
const LANDSCAPE_INSTRUMENTS_WIDTH = 300;
const LANDSCAPE_FLIGHT_INSTRUMENTS_WIDTH = 360;
/** In portrait the main figure starts this far above the bottom of the preview, in its fade. */
const PREVIEW_OVERLAP = 36;

/** The row of chips and the gap below it. */
export const HEADER_HEIGHT = MIN_TOUCH_TARGET + SPACING.sm;

interface Size {
  width: number;
  height: number;
}

/** Both previews are positioned absolutely, so that a rotation moves them without a remount. */
export interface DashboardLayout {
  isLandscape: boolean;
  /** A small phone: one banner at a time, and smaller instruments. */
  isCompact: boolean;
  padding: EdgeInsets;
  /** The road preview starts at the screen's top left corner. */
  roadSize: Size;
  /** In landscape the map lies below this frame and is as wide. */
  cabinFrame: Size & {top: number; right: number};
  headerWidth: number;
  instrumentsWidth: number;
}

export function computeDashboardLayout(
  screenSize: Size,
  insets: EdgeInsets,
  vehicleType: VehicleType,
): DashboardLayout {
  const padding = {
    top: insets.top + SPACING.sm,
    bottom: Math.max(insets.bottom, SPACING.md),
    left: Math.max(insets.left, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
  };
  return screenSize.width > screenSize.height
    ? computeLandscapeLayout(screenSize, padding, vehicleType)
    : computePortraitLayout(screenSize, padding);
}

/** The portrait distance from the top of the content to the main figure. */
export function getInstrumentsOffset({roadSize, padding}: DashboardLayout): number {
  return roadSize.height - PREVIEW_OVERLAP - padding.top;
}

function computePortraitLayout({width, height}: Size, padding: EdgeInsets): DashboardLayout {
  const isCompact = height < COMPACT_PORTRAIT_HEIGHT;
  const contentWidth = width - padding.left - padding.right;
  const roadHeight = Math.round(height * (isCompact ? 0.36 : 0.38));
  const cabinTop = padding.top + HEADER_HEIGHT;
  return {
    isLandscape: false,
    isCompact,
    padding,
    roadSize: {width, height: roadHeight},
    cabinFrame: {
      top: cabinTop,
      right: padding.right,
      width: Math.round(contentWidth * 0.34),
      height: roadHeight - PREVIEW_OVERLAP - cabinTop,
    },
    headerWidth: contentWidth,
    instrumentsWidth: contentWidth,
  };
}

function computeLandscapeLayout(
  {width, height}: Size,
  padding: EdgeInsets,
  vehicleType: VehicleType,
): DashboardLayout {
  const contentWidth = width - padding.left - padding.right;
  const sideColumnWidth = Math.round(contentWidth * 0.32);
  const headerWidth = contentWidth - sideColumnWidth - SPACING.md;
  return {
    isLandscape: true,
    isCompact: height < COMPACT_LANDSCAPE_HEIGHT,
    padding,
    roadSize: {width, height},
    cabinFrame: {
      top: padding.top,
      right: padding.right,
      width: sideColumnWidth,
      height: Math.round((height - padding.top - padding.bottom) * 0.4),
    },
    headerWidth,
    instrumentsWidth: Math.min(
      vehicleType === 'flight' ? LANDSCAPE_FLIGHT_INSTRUMENTS_WIDTH : LANDSCAPE_INSTRUMENTS_WIDTH,
      headerWidth,
    ),
  };
}
