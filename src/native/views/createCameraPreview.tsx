import {observer} from 'mobx-react-lite';
import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {NativePreviewView} from 'react-native-vision-camera';

import type {CameraPreviewProps} from '../../platform/camera';
import type {PreviewOutputStore} from '../camera/PreviewOutputStore';

export function createCameraPreview(
  previews: PreviewOutputStore,
): ComponentType<CameraPreviewProps> {
  return observer(function CameraPreview({camera, style}: CameraPreviewProps) {
    const previewOutput = previews.outputs[camera];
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

const styles = StyleSheet.create({container: {backgroundColor: 'black', overflow: 'hidden'}});
