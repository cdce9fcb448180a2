import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

const UPLOAD_DURATION_MS = 10_000;

async function recordTrip(phone: Phone, drive: () => Promise<void>): Promise<void> {
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await drive();
  await phone.setConditions({motion: 'parked'});
  await phone.evaluate(({services}) => services.recorder.stopTrip());
  await phone.advanceTime(UPLOAD_DURATION_MS);
}

async function openToday(phone: Phone): Promise<void> {
  // The trip's report covers Home until the next launch.
  await phone.relaunch();
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await phone.getButton(/^Today/).click();
}

async function scrubTo(phone: Phone, fraction: number): Promise<void> {
  const scrubber = phone.page.getByRole('slider', {name: 'Position in the video'});
  const {width, height} = (await scrubber.boundingBox())!;
  await scrubber.click({position: {x: width * fraction, y: height / 2}});
}

function readVideoPositionS(phone: Phone): Promise<number> {
  return phone.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function expectCloudPlayback(phone: Phone, kind: string): Promise<void> {
  await expect(phone.getText('From the cloud')).toBeVisible();
  await expect(phone.page.locator('video')).toHaveAttribute('src', new RegExp(`/${kind}/`));
  await expect.poll(() => readVideoPositionS(phone)).toBeGreaterThan(0.2);
}

async function countCloudLightCopies(phone: Phone): Promise<number> {
  const rows = await phone.queryRows(
    "SELECT 1 FROM cloud_copies WHERE kind = 'light_copy' AND state = 'stored'",
  );
  return rows.length;
}

test('keeps the video, the speed and the route cursor on one clock', async ({phone}) => {
  await phone.completeOnboarding();
  await phone.setSpeed(30);
  await recordTrip(phone, async () => {
    await phone.advanceTime(12_000);
    await phone.setSpeed(70);
    await phone.advanceTime(12_000);
  });
  const [segment] = await phone.queryRows<{durationS: number}>(
    'SELECT duration_s AS durationS FROM video_segments',
  );
  await openToday(phone);
  await phone.getButton(/^Video at/).click();
  await phone.getButton('Pause').click();
  const readout = phone.page.getByTestId('player-readout');
  const cursor = phone.page.getByTestId('route-map').last().locator('svg').last();

  await scrubTo(phone, 0.2);
  await expect(readout).toContainText('30 km/h');
  const firstCursorBox = await cursor.boundingBox();
  await scrubTo(phone, 0.9);

  await expect(readout).toContainText('70 km/h');
  expect(await readVideoPositionS(phone)).toBeCloseTo(0.9 * segment!.durationS, 0);
  await expect.poll(() => cursor.boundingBox()).not.toEqual(firstCursorBox);
});

test('pauses light copies on cellular and uploads them on Wi-Fi', async ({phone}) => {
  await phone.completeOnboarding();
  await phone.signIn();
  await phone.setConditions({network: 'cellular'});
  await recordTrip(phone, () => phone.advanceTime(5000));
  expect(await phone.listFiles('light-copies')).toHaveLength(1);
  expect(await countCloudLightCopies(phone)).toBe(0);

  await phone.setConditions({network: 'wifi'});
  await phone.advanceTime(UPLOAD_DURATION_MS);

  expect(await countCloudLightCopies(phone)).toBe(1);
  expect(await phone.listFiles('light-copies')).toEqual([]);
});

test('restores a day and its event on a second phone', async ({phone, openPhone}) => {
  await phone.completeOnboarding();
  const email = await phone.signIn();
  await phone.setSpeed(40);
  await recordTrip(phone, async () => {
    await phone.advanceTime(8000);
    await phone.triggerShock(4);
  });

  const otherPhone = await openPhone();
  await otherPhone.completeOnboarding();
  await otherPhone.signIn(email);
  await otherPhone.page.getByRole('tab', {name: 'Calendar'}).click();
  await otherPhone.getButton(/^Today/).click();

  await test.step('the light copy plays from its thumbnail', async () => {
    const tile = otherPhone.getButton(/^Video at/);
    await expect(tile.locator('img')).toHaveAttribute('src', /\/photo\//);
    await tile.click();
    await expectCloudPlayback(otherPhone, 'light_copy');
    await otherPhone.getButton('Back').click();
  });

  await test.step('the event clip plays', async () => {
    await otherPhone.getButton(/^Impact/).click();
    await expectCloudPlayback(otherPhone, 'event_clip');
    await otherPhone.getButton('Back').click();
  });

  await test.step('Day Play shows the photo', async () => {
    await otherPhone.getButton('Day Play').click();
    await expect(otherPhone.page.locator('img[src*="/photo/"]:visible').first()).toBeAttached();
  });
});
