import type {CameraRole} from '@dashcam/core/cameraRole';
import {type ComponentType, type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {CameraPreviewProps} from '../../../../src/platform/camera';
import type {FakeCameraProvider} from '../../../fakes/FakeCameraProvider';
import type {ClockDriver} from '../ClockDriver';
import type {CameraPainter} from '../media/sceneVideoSource';

const MAX_PIXEL_RATIO = 2;

export function createCameraPreview(
  clockDriver: ClockDriver,
  cameraProvider: FakeCameraProvider,
  paintCamera: CameraPainter,
): ComponentType<CameraPreviewProps> {
  /** Does nothing when the canvas already shows the current instant at its current size. */
  const paintCanvas = (canvas: HTMLCanvasElement, camera: CameraRole): void => {
    const {clientWidth, clientHeight, dataset} = canvas;
    const {isStreaming} = cameraProvider;
    const monotonicMs = clockDriver.clock.getMonotonicMs();
    const frameKey = [camera, monotonicMs, isStreaming, clientWidth, clientHeight].join();
    const context = canvas.getContext('2d', {alpha: false});
    if (!context || frameKey === dataset.frameKey) {
      return;
    }
    dataset.frameKey = frameKey;
    dataset.streaming = String(isStreaming);
    // Assigning the size also clears the canvas to black.
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
    canvas.width = clientWidth * pixelRatio;
    canvas.height = clientHeight * pixelRatio;
    if (isStreaming && clientWidth > 0 && clientHeight > 0) {
      paintCamera(context, camera, monotonicMs);
    }
  };

  return function CameraPreview({camera, style}: CameraPreviewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      let frameId = 0;
      const paintFrame = (): void => {
        if (canvasRef.current) {
          paintCanvas(canvasRef.current, camera);
        }
        frameId = requestAnimationFrame(
          () => (cancelDrawing = clockDriver.scheduleDrawing(paintFrame)),
        );
      };
      let cancelDrawing = clockDriver.scheduleDrawing(paintFrame);
      return () => {
        cancelDrawing();
        cancelAnimationFrame(frameId);
      };
    }, [camera]);

    return (
      <View style={style}>
        <canvas ref={canvasRef} className="fill" data-testid={`camera-preview-${camera}`} />
      </View>
    );
  };
}
