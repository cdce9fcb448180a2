import type {CameraRole} from '@dashcam/core/cameraRole';
import {Platform} from 'react-native';
import {type CameraDevice, VisionCamera} from 'react-native-vision-camera';

import type {
  CameraConfiguration,
  CameraProvider,
  CameraSession,
  CameraSessionEvent,
  VideoOrientation,
} from '../../platform/camera';
import {type CameraStream, createCameraStream} from './cameraStream';
import {NativeCameraSession} from './NativeCameraSession';
import type {PreviewOutputStore} from './PreviewOutputStore';

/** Two periods of the orientation sensor, which reports five times a second. */
const ORIENTATION_SAMPLING_MS = 400;

export class NativeCameraProvider implements CameraProvider {
  readonly videoFileExtension = Platform.OS === 'ios' ? 'mov' : 'mp4';

  constructor(private readonly previews: PreviewOutputStore) {}

  async supportsDualCamera(): Promise<boolean> {
    return (await findCameraPair()) !== undefined;
  }

  /** Reads gravity rather than the interface, which stays upright under the rotation lock. */
  async getOrientation(): Promise<VideoOrientation> {
    const manager = VisionCamera.createOrientationManager('device');
    let orientation: VideoOrientation = 'up';
    manager.startOrientationUpdates(newOrientation => {
      orientation = newOrientation;
    });
    await new Promise<void>(resolve => setTimeout(resolve, ORIENTATION_SAMPLING_MS));
    manager.stopOrientationUpdates();
    return orientation;
  }

  async openSession(
    configuration: CameraConfiguration,
    onEvent: (event: CameraSessionEvent) => void,
  ): Promise<CameraSession> {
    const streams = await createStreams(configuration);
    const visionSession = await VisionCamera.createCameraSession(configuration.hasCabinCamera);
    const session = new NativeCameraSession(visionSession, streams, this.previews);
    try {
      await session.start(onEvent);
    } catch (error) {
      await session.close();
      throw error;
    }
    return session;
  }
}

async function createStreams(configuration: CameraConfiguration): Promise<CameraStream[]> {
  if (!configuration.hasCabinCamera) {
    return [createCameraStream('road', 'back', configuration)];
  }
  const pair = await findCameraPair();
  if (pair === undefined) {
    throw new Error('hasCabinCamera is true, but the device cannot run two cameras at once');
  }
  return [
    createCameraStream('road', pair.road, configuration),
    createCameraStream('cabin', pair.cabin, configuration),
  ];
}

/** Returns a back and a front camera that can run together, preferring the main back lens. */
async function findCameraPair(): Promise<Record<CameraRole, CameraDevice> | undefined> {
  if (!VisionCamera.supportsMultiCamSessions) {
    return undefined;
  }
  const factory = await VisionCamera.createDeviceFactory();
  const pairs = factory.supportedMultiCamDeviceCombinations.flatMap(devices => {
    const road = devices.find(device => device.position === 'back');
    const cabin = devices.find(device => device.position === 'front');
    return road && cabin ? [{road, cabin}] : [];
  });
  return pairs.find(pair => pair.road.type === 'wide-angle') ?? pairs[0];
}
