import type {CameraRole} from '@dashcam/core/cameraRole';

import type {VehiclePose} from '../../simulator/DriveSimulator';
import {drawBackdrop} from './drawBackdrop';
import {drawCabin} from './drawCabin';
import {drawHills} from './drawHills';
import {drawRoad} from './drawRoad';
import {drawWater} from './drawWater';
import {selectPalette} from './palettes';
import type {DrawingContext, SceneFrame} from './sceneFrame';

const TERRAIN_PAINTERS = {road: drawRoad, water: drawWater, sky: drawHills};

/** Fills the canvas with what `camera` sees. The local time of `timestamp` sets the light. */
export function drawScene(
  context: DrawingContext,
  camera: CameraRole,
  pose: VehiclePose,
  timestamp: number,
): void {
  const {width, height} = context.canvas;
  const frame: SceneFrame = {
    ...pose,
    context,
    width,
    height,
    horizonY: Math.round(height * 0.52),
    focalLength: Math.max(width, height) * 0.7,
    timeS: timestamp / 1000,
    palette: selectPalette(new Date(timestamp).getHours()),
  };
  if (camera === 'cabin') {
    drawCabin(frame);
  } else {
    drawBackdrop(frame);
    TERRAIN_PAINTERS[pose.terrain](frame);
  }
}
