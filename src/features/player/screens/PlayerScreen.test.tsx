import {act, fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../../dev/testing/createTestEventRecord';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {savePlayableTrip} from '../../../../dev/testing/savePlayableTrip';
import {saveEventRecord} from '../../events/eventQueries';
import {findSegment} from '../../recording/segmentQueries';

async function renderPreparedApp(prepare) {
  const platform = await createFakePlatform();
  platform.VideoView = props => <View testID="video" {...props} />;
  const rendered = await renderApp({platform, prepare});
  const pressButton = async name => {
    fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
    await rendered.advanceTime(0);
  };
  return {...rendered, pressButton};
}

async function openFirstSegment(overrides) {
  let segments;
  const app = await renderPreparedApp(async (services, platform) => {
    ({segments} = await savePlayableTrip(services, platform, overrides));
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Calendar'}));
  await app.advanceTime(0);
  await app.pressButton(/^Today/);
  await app.pressButton(/^Video at 0?9:00/);
  return {...app, segment: segments[0]};
}

async function openEvent() {
  const app = await renderPreparedApp(({database}) =>
    saveEventRecord(database, createTestEventRecord()),
  );
  await app.pressButton('Important moments');
  fireEvent.press(screen.getByTestId('event-card'));
  await app.advanceTime(0);
  return app;
}

describe('a segment', () => {
  it('shows the speed and time of the frame on screen', async () => {
    await openFirstSegment();

    fireEvent(screen.getByTestId('video'), 'load', {isPortrait: false});
    fireEvent(screen.getByTestId('video'), 'progress', 50);

    expect(screen.getByTestId('player-readout')).toHaveTextContent(/18 km\/h · 0?9:00:50/);
  });

  it('explains a damaged video', async () => {
    await openFirstSegment({0: {state: 'damaged'}});

    expect(screen.getByText('This video is damaged')).toBeOnTheScreen();
  });

  it('is protected by Protect', async () => {
    const {pressButton, services, segment} = await openFirstSegment();

    await pressButton('Protect');

    expect(screen.getByRole('button', {name: 'Protected'})).toBeOnTheScreen();
    expect((await findSegment(services.database, segment.id)).isProtected).toBe(true);
  });

  it('is exported whole, under a name with its local time', async () => {
    const {pressButton, platform, segment} = await openFirstSegment();

    await pressButton('Export');

    expect(platform.shareSheet.sharedItems).toMatchObject([
      {
        path: expect.stringContaining('dashcam-2027-01-10-090000-road.mp4'),
        bytes: await platform.fileSystem.readFile(segment.localPath),
      },
    ]);
  });

  it('is deleted after confirmation', async () => {
    const {pressButton, platform, segment} = await openFirstSegment();
    await pressButton('Delete');

    await pressButton('Delete video');

    expect(platform.fileSystem.files.has(segment.localPath)).toBe(false);
    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });

  it('hides the actions in full screen', async () => {
    const {pressButton} = await openFirstSegment();

    await pressButton('Full screen');

    expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
  });

  it('unmounts the video when a trip starts', async () => {
    const {services} = await openFirstSegment();

    await act(() => services.recorder.startTrip());

    expect(screen.queryByTestId('video', {includeHiddenElements: true})).toBeNull();
  });
});

describe('an event', () => {
  it('shows its peak although it has no video', async () => {
    await openEvent();

    expect(screen.getByText('No video of this moment')).toBeOnTheScreen();
    expect(screen.getByText('Impact · 4.1 g')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const {pressButton} = await openEvent();
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No important moments')).toBeOnTheScreen();
  });

  it('says before the export that the full-quality video is not on this phone', async () => {
    const {pressButton} = await openEvent();

    await pressButton('Export');

    expect(screen.getByText('Left out: it is not on this phone')).toBeOnTheScreen();
  });

  it('names the cause when the export fails', async () => {
    const {pressButton, platform} = await openEvent();
    platform.fileSystem.getFreeBytes = async () => 0;
    await pressButton('Export');

    await pressButton('Export evidence');

    expect(screen.getByText(/not enough free space/)).toBeOnTheScreen();
  });
});
