import type {CameraRole} from '@dashcam/core/cameraRole';
import {
  BufferTarget,
  CanvasSource,
  type EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  Quality,
} from 'mediabunny';

import type {Terrain} from '../simulator/vehicleProfiles';
import {drawScene} from '../web/scene/drawScene';

export const CLIP_DURATION_S = 20;

const SEGMENT_DURATION_S = 60;
const LOOP_DURATION_S = 4;
const FRAME_RATE = 10;
const SCENE_SPEED_MPS = 15;
const PHOTO_COUNT = 5;
const PHOTO_SPACING_M = 430;

/** The files that all sample recordings of one scene share. */
export interface Footage {
  segment: Blob;
  clip: Blob;
  photos: Blob[];
}

interface Loop {
  packets: EncodedPacket[];
  metadata?: EncodedVideoChunkMetadata;
}

/** Encodes a few seconds of the scene and repeats their packets. `timestamp` sets the light. */
export async function encodeFootage(
  camera: CameraRole,
  terrain: Terrain,
  timestamp: number,
): Promise<Footage> {
  const canvas = new OffscreenCanvas(640, 360);
  const context = canvas.getContext('2d', {alpha: false, willReadFrequently: true});
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const drawFrame = (distanceM: number): void => {
    const pose = {terrain, distanceM, headingDeg: distanceM / 9, upcomingTurnDeg: 0};
    drawScene(context, camera, pose, timestamp + (distanceM / SCENE_SPEED_MPS) * 1000);
  };

  const loop = await encodeLoop(canvas, timeS => drawFrame(timeS * SCENE_SPEED_MPS));
  const photos = [];
  for (let index = 0; index < PHOTO_COUNT; index++) {
    drawFrame(index * PHOTO_SPACING_M);
    photos.push(await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85}));
  }
  return {
    segment: await repeatLoop(loop, SEGMENT_DURATION_S),
    clip: await repeatLoop(loop, CLIP_DURATION_S),
    photos,
  };
}

async function encodeLoop(
  canvas: OffscreenCanvas,
  drawFrame: (timeS: number) => void,
): Promise<Loop> {
  const loop: Loop = {packets: []};
  const frames = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality({bitrate: 400_000}),
    onEncodedPacket: (packet, metadata) => {
      loop.packets.push(packet);
      loop.metadata ??= metadata;
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: false}),
    target: new NullTarget(),
  });
  output.addVideoTrack(frames);
  await output.start();
  for (let index = 0; index < LOOP_DURATION_S * FRAME_RATE; index++) {
    drawFrame(index / FRAME_RATE);
    await frames.add(index / FRAME_RATE, 1 / FRAME_RATE);
  }
  await output.finalize();
  return loop;
}

async function repeatLoop({packets, metadata}: Loop, durationS: number): Promise<Blob> {
  const target = new BufferTarget();
  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({format: new Mp4OutputFormat({fastStart: 'in-memory'}), target});
  output.addVideoTrack(source);
  await output.start();
  for (let offsetS = 0; offsetS < durationS; offsetS += LOOP_DURATION_S) {
    for (const packet of packets) {
      await source.add(packet.clone({timestamp: offsetS + packet.timestamp}), metadata);
    }
  }
  await output.finalize();
  return new Blob([target.buffer ?? new ArrayBuffer(0)]);
}
