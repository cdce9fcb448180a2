import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ComponentType, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type CameraPreviewOutput, NativePreviewView} from 'react-native-vision-camera';

import type {CameraPreviewProps} from '../../platform/camera';
import type {PreviewOutputStore} from '../camera/PreviewOutputStore';

export function createCameraPreview(
  previews: PreviewOutputStore,
): ComponentType<CameraPreviewProps> {
  return observer(function CameraPreview({camera, style}: CameraPreviewProps) {
    const previewOutput = useAttachedOutput(previews.outputs[camera]);
    return (
      <View style={[styles.container, style]} pointerEvents="none">
        {previewOutput !== undefined && (
          <NativePreviewView
            previewOutput={previewOutput}
            resizeMode="cover"
            // Android's default SurfaceView ignores rounded corners and the stacking order.
            implementationMode="compatible"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  });
}

/**
 * Holds a new session's `output` back until the screen is in front. On Android a covered screen is
 * out of the window, so its view has no surface, and the camera would record nothing until it got
 * one. An output that is already attached stays attached: detaching it restarts the stream.
 */
function useAttachedOutput(
  output: CameraPreviewOutput | undefined,
): CameraPreviewOutput | undefined {
  const isFocused = useIsFocused();
  const [attachedOutput, setAttachedOutput] = useState<CameraPreviewOutput>();
  if (isFocused && attachedOutput !== output) {
    setAttachedOutput(output);
  }
  return attachedOutput === output ? output : undefined;
}

const styles = StyleSheet.create({container: {backgroundColor: 'black', overflow: 'hidden'}});
