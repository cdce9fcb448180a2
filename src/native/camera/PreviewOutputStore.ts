import type {CameraRole} from '@dashcam/core/cameraRole';
import {makeAutoObservable, observableRef} from 'mobx';
import type {CameraPreviewOutput} from 'react-native-vision-camera';

type PreviewOutputs = Partial<Record<CameraRole, CameraPreviewOutput>>;

/** Connects the open camera session to the views, which outlive it. */
export class PreviewOutputStore {
  outputs: PreviewOutputs = {};

  constructor() {
    makeAutoObservable(this, {outputs: observableRef});
  }

  get isSessionOpen(): boolean {
    return this.outputs.road !== undefined;
  }

  setOutputs(outputs: PreviewOutputs): void {
    this.outputs = outputs;
  }
}
