import {NativeVideoRecorder} from './NativeVideoRecorder';

async function startTestRecorder() {
  const libraryRecorder = {
    isRecording: true,
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn().mockResolvedValue(undefined),
    dispose: jest.fn(),
  };
  const onFinished = jest.fn();
  const recorder = new NativeVideoRecorder(libraryRecorder, new Set());
  await recorder.start(onFinished);
  const [finishRecording, failRecording] = libraryRecorder.startRecording.mock.calls[0];
  return {recorder, libraryRecorder, onFinished, finishRecording, failRecording};
}

describe('NativeVideoRecorder', () => {
  it('reports reaching the maximum duration without an error', async () => {
    const {onFinished, finishRecording} = await startTestRecorder();

    finishRecording('/segments/1.mov', 'max-duration-reached');

    expect(onFinished.mock.calls).toEqual([[null]]);
  });

  it('reports the error of an interrupted recording', async () => {
    const {onFinished, failRecording} = await startTestRecorder();
    const error = new Error('Disk full');

    failRecording(error);

    expect(onFinished.mock.calls).toEqual([[error]]);
  });

  it('disposes of the native recorder when the file is closed', async () => {
    const {libraryRecorder, finishRecording} = await startTestRecorder();

    finishRecording();

    expect(libraryRecorder.dispose).toHaveBeenCalledTimes(1);
  });

  it('keeps the native recorder while a stopped file is being closed', async () => {
    const {recorder, libraryRecorder} = await startTestRecorder();

    await recorder.stop();

    expect(libraryRecorder.dispose).not.toHaveBeenCalled();
  });

  it('does not stop the shared output after its own recording has finished', async () => {
    const {recorder, libraryRecorder, finishRecording} = await startTestRecorder();
    finishRecording();

    await recorder.stop();

    expect(libraryRecorder.stopRecording).not.toHaveBeenCalled();
  });

  it('resolves a stop that arrives just after the recording ended natively', async () => {
    const {recorder, libraryRecorder} = await startTestRecorder();
    libraryRecorder.isRecording = false;
    libraryRecorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

    await expect(recorder.stop()).resolves.toBeUndefined();
  });
});
