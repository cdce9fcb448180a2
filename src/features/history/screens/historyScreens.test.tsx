import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../../dev/testing/createTestEventRecord';
import {createTestTrack} from '../../../../dev/testing/createTestTrack';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {
  createTestSegment,
  saveTestSegment,
  saveTestTrip,
} from '../../../../dev/testing/saveTestTrip';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';
import type {Services} from '../../../app/createServices';
import {saveEventRecord} from '../../events/eventQueries';

/** Five minutes from 09:00, climbing a metre a second: overwritten, in the background, then filmed. */
async function saveMorningTrip({database}: Services, date = '2027-01-08', hasAltitude = true) {
  const points = createTestTrack({
    pointCount: 301,
    startedAt: Date.parse(`${date}T09:00-03:00`),
    getOverrides: index => ({altitudeM: hasAltitude ? 100 + index : null}),
  });
  const trip = await saveTestTrip(database, points);
  await saveTestSegment(
    database,
    createTestSegment(trip, 0, {state: 'overwritten', localPath: null}),
  );
  await saveTestSegment(database, createTestSegment(trip, 3));
  await saveTestSegment(database, createTestSegment(trip, 4));
  await saveEventRecord(
    database,
    createTestEventRecord({tripId: trip.id, timestamp: trip.startedAt + 200_000}),
  );
}

async function openCalendar(prepare?: (services: Services) => Promise<unknown>, platform?) {
  const app = await renderApp({platform, prepare: services => prepare?.(services)});
  const pressControl = async (name: string | RegExp, role = 'button') => {
    fireEvent.press(screen.getByRole(role, {name}));
    await app.advanceTime(0);
  };
  await pressControl('Calendar', 'tab');
  return {...app, pressControl};
}

async function openDay(prepare: (services: Services) => Promise<void> = saveMorningTrip) {
  const app = await openCalendar(prepare);
  await app.pressControl(/^Friday, January 8, 1 trip/);
  return app;
}

function layOutSlider() {
  const slider = screen.getByRole('adjustable');
  fireEvent(slider, 'layout', {nativeEvent: {layout: {width: 344, height: 132}}});
  return slider;
}

async function tapSlider({advanceTime}, locationX) {
  const slider = layOutSlider();
  fireEvent(slider, 'responderGrant', {nativeEvent: {locationX, pageX: locationX}});
  fireEvent(slider, 'responderRelease');
  await advanceTime(0);
}

describe('Calendar', () => {
  it('tells a new user how to record a trip', async () => {
    await openCalendar();

    expect(screen.getByText('No trips yet — tap Start on Home.')).toBeOnTheScreen();
  });

  it('does not claim that there are no trips when the cloud is unreachable', async () => {
    const platform = await createFakePlatform();
    new StubApi(platform).stubError(tripEndpoints.listTrips, 'service_unavailable');

    await openCalendar(({accountManager}) => accountManager.signIn(TEST_EMAIL, '123456'), platform);

    expect(screen.getByText(/those in the cloud could not be loaded/)).toBeOnTheScreen();
  });

  it('announces the trips and important moments of a marked day', async () => {
    await openCalendar(saveMorningTrip);

    expect(
      screen.getByLabelText('Friday, January 8, 1 trip, 1 important moment'),
    ).toBeOnTheScreen();
  });

  it('leads from an empty month to the month of the last trip', async () => {
    const {pressControl} = await openCalendar(services => saveMorningTrip(services, '2026-10-02'));

    await pressControl(/No trips this month/);

    expect(screen.getByLabelText(/^Friday, October 2, 1 trip/)).toBeOnTheScreen();
  });
});

describe('Day Detail', () => {
  it('shows altitude, speed and time at a tap on the profile', async () => {
    await tapSlider(await openDay(), 188);

    expect(screen.getByTestId('profile-readout')).toHaveTextContent(
      /^250 m · 36 km\/h · 9:02\sAM$/,
    );
  });

  it('opens the video of the moment picked on the profile', async () => {
    const app = await openDay();
    await tapSlider(app, 300);

    await app.pressControl(/^Watch video · 9:04/);

    expect(screen.getByRole('button', {name: /^Protect/})).toBeOnTheScreen();
  });

  it('says that the moment picked on the profile has no video', async () => {
    await tapSlider(await openDay(), 188);

    expect(screen.getByRole('button', {name: /^No video · 9:02/})).toBeDisabled();
  });

  it('lets a screen reader step along the profile', async () => {
    const {advanceTime} = await openDay();
    const profile = layOutSlider();

    fireEvent(profile, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
    fireEvent(profile, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
    await advanceTime(0);

    expect(profile).toHaveAccessibilityValue({text: /^115\sm/});
  });

  it('charts speed on a day without altitude', async () => {
    await openDay(services => saveMorningTrip(services, undefined, false));

    expect(screen.getByRole('adjustable', {name: 'Speed along the route'})).toBeOnTheScreen();
  });

  it('names the stretches that have no video', async () => {
    await openDay();

    expect(screen.getByText('Overwritten')).toBeOnTheScreen();
    expect(screen.getByText('Route only')).toBeOnTheScreen();
  });

  it('deletes a trip after a confirmation', async () => {
    const {pressControl} = await openDay();

    await pressControl(/^Options for the trip/);
    await pressControl('Delete trip');
    expect(screen.getByText(/deleted from this phone\./)).toBeOnTheScreen();
    await pressControl('Delete trip');

    expect(screen.getByText('No trips on this day')).toBeOnTheScreen();
  });

  it('reports a failed export', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const {pressControl, platform} = await openDay();
    platform.fileSystem.setFreeBytes(0);

    await pressControl(/^Options for the trip/);
    await pressControl(/Export route/);

    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
    warn.mockRestore();
  });
});

describe('Day Play', () => {
  beforeEach(() => {
    jest.spyOn(Image, 'getSize').mockImplementation(async (_, onSuccess) => onSuccess?.(720, 1280));
  });

  it('plays on to the next photo with its time', async () => {
    const {pressControl, advanceTime} = await openDay();
    await pressControl('Day Play');

    await advanceTime(1500);

    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/^9:03\sAM$/)).toBeOnTheScreen();
  });

  it('jumps to the photo at a tap on the slider', async () => {
    const app = await openDay();
    await app.pressControl('Day Play');

    await tapSlider(app, 340);

    expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  });

  it('holds the photo while paused', async () => {
    const {pressControl, advanceTime} = await openDay();
    await pressControl('Day Play');

    await pressControl('Pause');
    await advanceTime(10_000);

    expect(screen.getByText('Photo 1 of 3')).toBeOnTheScreen();
  });
});
