import {useIsFocused} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';

import {PreviewOutputStore} from '../camera/PreviewOutputStore';
import {createCameraPreview} from './createCameraPreview';

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({NativePreviewView: 'NativePreviewView'}));

const OUTPUT = {name: 'PreviewOutput'};

function renderOpenSession({isFocused}) {
  const previews = new PreviewOutputStore();
  const CameraPreview = createCameraPreview(previews);
  useIsFocused.mockReturnValue(isFocused);
  render(<CameraPreview camera="road" />);
  act(() => previews.setOutputs({road: OUTPUT}));

  function setFocused(newIsFocused) {
    useIsFocused.mockReturnValue(newIsFocused);
    // A new style makes the memoized component render again.
    screen.rerender(<CameraPreview camera="road" style={{}} />);
  }
  return {previews, setFocused};
}

function getAttachedOutput() {
  return screen.UNSAFE_queryByType('NativePreviewView')?.props.previewOutput;
}

it('attaches no view to a session that opens while the screen is covered', () => {
  renderOpenSession({isFocused: false});

  expect(getAttachedOutput()).toBeUndefined();
});

it('attaches the view when the screen comes to the front', () => {
  const {setFocused} = renderOpenSession({isFocused: false});

  setFocused(true);

  expect(getAttachedOutput()).toBe(OUTPUT);
});

it('keeps the view attached while the screen is covered', () => {
  const {setFocused} = renderOpenSession({isFocused: true});

  setFocused(false);

  expect(getAttachedOutput()).toBe(OUTPUT);
});

it('removes the view when the session closes', () => {
  const {previews} = renderOpenSession({isFocused: true});

  act(() => previews.setOutputs({}));

  expect(getAttachedOutput()).toBeUndefined();
});
