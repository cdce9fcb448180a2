import {type ComponentType, type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {CameraPreviewProps} from '../../../../src/platform/camera';
import type {FakePlatform} from '../../../fakes/createFakePlatform';
import type {CameraPainter} from '../media/sceneVideoSource';

const MAX_PIXEL_RATIO = 2;

export function createCameraPreview(
  platform: Pick<FakePlatform, 'camera' | 'clock'>,
  paintCamera: CameraPainter,
): ComponentType<CameraPreviewProps> {
  return function CameraPreview({camera, style}: CameraPreviewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      let paintedKey = '';
      let frameId = requestAnimationFrame(function paintFrame() {
        frameId = requestAnimationFrame(paintFrame);
        const canvas = canvasRef.current;
        const context = canvas?.getContext('2d', {alpha: false});
        if (!canvas || !context) {
          return;
        }
        const monotonicMs = platform.clock.getMonotonicMs();
        const {isStreaming} = platform.camera;
        const key = [monotonicMs, isStreaming, canvas.clientWidth, canvas.clientHeight].join();
        if (key === paintedKey) {
          return;
        }
        paintedKey = key;
        // Assigning the size also clears the canvas to black.
        const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
        canvas.width = canvas.clientWidth * pixelRatio;
        canvas.height = canvas.clientHeight * pixelRatio;
        canvas.dataset.streaming = String(isStreaming);
        if (isStreaming) {
          paintCamera(context, camera, monotonicMs);
        }
      });
      return () => cancelAnimationFrame(frameId);
    }, [camera]);

    return (
      <View style={style}>
        <canvas ref={canvasRef} className="fill" data-testid={`camera-preview-${camera}`} />
      </View>
    );
  };
}
