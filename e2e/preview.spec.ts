import {expect, test} from './support/fixtures';

test('the preview page keeps each phone’s data across a reload', async ({page}) => {
  const firstPhone = page.frameLocator('[title="Phone 1"]');
  const secondPhone = page.frameLocator('[title="Phone 2"]');
  await page.setViewportSize({width: 1280, height: 720});
  await page.goto('/');
  await page.waitForFunction(() => frames[0]?.phone);
  await page.evaluate(() =>
    frames[0].phone.services.settings.updateSettings({isOnboardingComplete: true}),
  );
  await page.getByRole('radio', {name: 'Killed'}).click();
  await firstPhone.getByRole('button', {name: 'Dashcam GPS'}).waitFor();
  await page.getByRole('button', {name: 'Second phone'}).click();

  await page.reload();
  await firstPhone.getByRole('button', {name: 'Dashcam GPS'}).click();

  await expect(firstPhone.getByText('Location is off')).toBeVisible();
  await expect(secondPhone.getByRole('button', {name: 'Get started'})).toBeVisible();
});

test('the simulated camera writes a video that plays with sound', async ({phone}) => {
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.advanceTime(4000);
  await phone.evaluate(({services}) => services.recorder.stopTrip());
  const [segment] = await phone.listFiles('segments');

  const playback = await phone.evaluate(async ({platform}, path) => {
    const video = Object.assign(document.createElement('video'), {
      src: platform.fileSystem.getUri(path),
    });
    await video.play();
    return {
      durationS: Math.round(video.duration),
      audioTrackCount: video.captureStream().getAudioTracks().length,
    };
  }, segment.path);

  expect(playback).toEqual({durationS: 4, audioTrackCount: 1});
});

test('the simulated map follows the vehicle', async ({phone}) => {
  await phone.completeOnboarding();
  await expect(phone.getButton('Start')).toBeVisible();

  await phone.setSpeed(40);

  const expectedLongitude = await phone.evaluate(({services}) =>
    services.currentPosition.position.longitude.toFixed(5),
  );
  await expect(phone.page.getByTestId('map')).toHaveAttribute('data-longitude', expectedLongitude);
});
