import type {CameraRole} from '@dashcam/core/cameraRole';
import {CanvasSource, EncodedAudioPacketSource, type Output, Quality} from 'mediabunny';

import type {CameraConfiguration} from '../../../../src/platform/camera';
import type {Clock} from '../../../../src/platform/clock';
import {createFragmentedMp4Output} from '../../../fakes/fragmentedMp4';
import type {VideoSource} from '../../../fakes/videoSource';
import type {DrawingContext} from '../../scene/sceneFrame';
import {type AudioLoop, encodeRoadNoise} from './roadNoise';

/** Draws what `camera` saw at `monotonicMs`. */
export type CameraPainter = (
  context: DrawingContext,
  camera: CameraRole,
  monotonicMs: number,
) => void;

const FRAME_SIZES = {'1080p': [960, 540], '720p': [640, 360]} as const;
/** An encoder further behind the clock than this drops frames until it has caught up. */
const MAX_LAG_MS = 500;
const MIN_FRAME_DURATION_S = 0.05;

/** Records the drawn scene as H.264 with sound. `getFrameRate` may change during a recording. */
export function createSceneVideoSource(
  clock: Clock,
  paintCamera: CameraPainter,
  getFrameRate: () => number,
): VideoSource {
  let audioLoop: Promise<AudioLoop> | undefined;
  return {
    isPaddedToBitrate: true,
    createEncoder: async ({camera, configuration, writeBytes}) => {
      const context = createFrameContext(configuration);
      const output = createFragmentedMp4Output(writeBytes);
      const frames = new CanvasSource(context.canvas, {
        codec: 'avc',
        quality: new Quality({bitrate: 900_000}),
        keyFrameInterval: 2,
        latencyMode: 'quality',
      });
      output.addVideoTrack(frames, {frameRate: 60});
      const hasAudio = configuration.hasAudio && camera === 'road';
      const addAudioUntil = hasAudio
        ? addAudioTrack(output, await (audioLoop ??= encodeRoadNoise()))
        : null;
      await output.start();

      const startMs = clock.getMonotonicMs();
      let encodedS = 0;
      return {
        encodeUntil: async elapsedS => {
          const durationS = elapsedS - encodedS;
          const isLagging = clock.getMonotonicMs() - startMs - elapsedS * 1000 > MAX_LAG_MS;
          const frameRate = isLagging ? 1 : getFrameRate();
          const frameCount =
            durationS < MIN_FRAME_DURATION_S ? 0 : Math.max(1, Math.round(durationS * frameRate));
          for (let index = 0; index < frameCount; index++) {
            paintCamera(context, camera, startMs + encodedS * 1000);
            await frames.add(encodedS, durationS / frameCount);
            encodedS += durationS / frameCount;
          }
          await addAudioUntil?.(encodedS);
        },
        finalize: () => output.finalize(),
      };
    },
  };
}

function createFrameContext({
  quality,
  orientation,
}: CameraConfiguration): OffscreenCanvasRenderingContext2D {
  const [longSide, shortSide] = FRAME_SIZES[quality];
  const isPortrait = orientation === 'up' || orientation === 'down';
  const canvas = isPortrait
    ? new OffscreenCanvas(shortSide, longSide)
    : new OffscreenCanvas(longSide, shortSide);
  // `willReadFrequently` keeps the canvas in main memory, where the software encoder reads it.
  const context = canvas.getContext('2d', {alpha: false, willReadFrequently: true});
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  return context;
}

/** Returns a function that extends the track to `endS`. */
function addAudioTrack(
  output: Output,
  {packets, metadata}: AudioLoop,
): (endS: number) => Promise<void> {
  const source = new EncodedAudioPacketSource('opus');
  output.addAudioTrack(source);
  let packetCount = 0;
  return async endS => {
    for (; packetCount < Math.round(endS * packets.length); packetCount++) {
      const packet = packets[packetCount % packets.length];
      if (packet) {
        await source.add(packet.clone({timestamp: packetCount / packets.length}), metadata);
      }
    }
  };
}
