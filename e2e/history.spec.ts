import {createPermissionStatuses} from '../dev/fakes/FakePermissionProvider';
import {startTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';

// Without the camera, a long drive takes little real time.
test.use({conditions: {permissions: {...createPermissionStatuses('granted'), camera: 'blocked'}}});

test(
  'draws the elevation profile and shows speed, altitude and time at a tap',
  {tag: '@acceptance-06'},
  async ({phone}) => {
    await phone.completeOnboarding({vehicleType: 'car', unitSystem: 'metric'});
    await startTripThroughScreen(phone);
    await phone.setSpeed(40);
    await phone.advanceTime(4 * 60_000);
    await phone.setSpeed(0);
    await phone.evaluate(({services}) => services.recorder.stopTrip());
    await phone.advanceTime(5000);

    await phone.page.getByRole('tab', {name: 'Calendar'}).click();
    await phone.getButton('Sunday, January 10, 1 trip').click();
    const profile = phone.page.getByRole('slider', {name: 'Elevation along the route'});
    await expect(profile.locator('path').last()).toHaveAttribute('d', /^M[\d. ]+(L[\d. ]+){3,}$/);
    await profile.click();

    const readout = phone.page.getByTestId('profile-readout');
    await expect(readout).toHaveText(/^\d+ m · (39|40|41)\skm\/h · 5:0[12]\sPM$/);
    const recordedAltitudes = await phone.evaluate(async ({services}) => {
      const {trips} = await services.history.loadDay('2027-01-10');
      return trips[0]!.route.map(vertex => vertex.altitudeM!);
    });
    const shownAltitudeM = parseInt((await readout.textContent())!, 10);
    expect(shownAltitudeM).toBeGreaterThanOrEqual(Math.min(...recordedAltitudes) - 1);
    expect(shownAltitudeM).toBeLessThanOrEqual(Math.max(...recordedAltitudes) + 1);
  },
);
