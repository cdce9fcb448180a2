import type {Size} from '@dashcam/core/design/viewport';
import type {VehicleType} from '@dashcam/core/vehicleType';
import type {EdgeInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../../ui/theme/tokens';

const COMPACT_LANDSCAPE_HEIGHT = 360;
const COMPACT_PORTRAIT_HEIGHT = 700;
/** Narrow enough to leave the middle of the road clear. A pilot also needs the variometer. */
const LANDSCAPE_INSTRUMENTS_WIDTH = 300;
const LANDSCAPE_FLIGHT_INSTRUMENTS_WIDTH = 360;
/** The map's share of the landscape width. It grows when there is no video behind it. */
const MAP_WIDTH_FRACTION = 0.32;
const ROUTE_ONLY_MAP_WIDTH_FRACTION = 0.5;
const MIN_HEADER_WIDTH = 360;
/** In portrait the main figure starts this far above the bottom of the previews, in their fade. */
const PREVIEW_OVERLAP = 36;
const SPLIT_GAP = 2;

/** A rectangle in screen coordinates. */
interface Frame extends Size {
  top: number;
  left: number;
}

interface LayoutOptions {
  screenSize: Size;
  insets: EdgeInsets;
  vehicleType: VehicleType;
  /** 0 in route-only mode. */
  cameraCount: 0 | 1 | 2;
}

/** Both previews are positioned absolutely, so that a rotation moves them without a remount. */
export interface DashboardLayout {
  isLandscape: boolean;
  /** A small phone: one banner at a time, and smaller instruments. */
  isCompact: boolean;
  padding: EdgeInsets;
  /** The area of the footage, from the screen's top left corner. */
  previewSize: Size;
  roadFrame: Frame;
  /** The right half of the footage in portrait, and a tile above the map in landscape. */
  cabinFrame: Frame | null;
  instrumentsWidth: number;
  /** Portrait: the least distance from the top of the content to the main figure. */
  instrumentsOffset: number;
  mapWidth: number;
}

export function computeDashboardLayout(options: LayoutOptions): DashboardLayout {
  const {insets, screenSize} = options;
  const padding = {
    top: insets.top + SPACING.sm,
    bottom: Math.max(insets.bottom, SPACING.md),
    left: Math.max(insets.left, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
  };
  return screenSize.width > screenSize.height
    ? computeLandscapeLayout(options, padding)
    : computePortraitLayout(options, padding);
}

function computePortraitLayout(
  {screenSize: {width, height}, cameraCount}: LayoutOptions,
  padding: EdgeInsets,
): DashboardLayout {
  const isCompact = height < COMPACT_PORTRAIT_HEIGHT;
  const contentWidth = width - padding.left - padding.right;
  const previewHeight = Math.round(height * (isCompact ? 0.36 : 0.38));
  const isSplit = cameraCount === 2;
  const roadWidth = isSplit ? (width - SPLIT_GAP) / 2 : width;
  const roadFrame = {top: 0, left: 0, width: roadWidth, height: previewHeight};
  return {
    isLandscape: false,
    isCompact,
    padding,
    previewSize: {width, height: previewHeight},
    roadFrame,
    cabinFrame: isSplit ? {...roadFrame, left: roadWidth + SPLIT_GAP} : null,
    instrumentsWidth: contentWidth,
    instrumentsOffset: cameraCount === 0 ? 0 : previewHeight - PREVIEW_OVERLAP - padding.top,
    mapWidth: contentWidth,
  };
}

function computeLandscapeLayout(
  {screenSize: {width, height}, vehicleType, cameraCount}: LayoutOptions,
  padding: EdgeInsets,
): DashboardLayout {
  const columnsWidth = width - padding.left - padding.right - SPACING.md;
  const mapFraction = cameraCount === 0 ? ROUTE_ONLY_MAP_WIDTH_FRACTION : MAP_WIDTH_FRACTION;
  const headerWidth = Math.max(MIN_HEADER_WIDTH, Math.round(columnsWidth * (1 - mapFraction)));
  const mapWidth = columnsWidth - headerWidth;
  const cabinFrame = {
    top: padding.top,
    left: width - padding.right - mapWidth,
    width: mapWidth,
    height: Math.round((height - padding.top - padding.bottom) * 0.4),
  };
  return {
    isLandscape: true,
    isCompact: height < COMPACT_LANDSCAPE_HEIGHT,
    padding,
    previewSize: {width, height},
    roadFrame: {top: 0, left: 0, width, height},
    cabinFrame: cameraCount === 2 ? cabinFrame : null,
    instrumentsWidth:
      vehicleType === 'flight' ? LANDSCAPE_FLIGHT_INSTRUMENTS_WIDTH : LANDSCAPE_INSTRUMENTS_WIDTH,
    instrumentsOffset: 0,
    mapWidth,
  };
}
