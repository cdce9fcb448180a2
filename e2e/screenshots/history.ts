import {DAY_MS, MINUTE_MS} from '@dashcam/core/durations';

import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

async function recordTrip(phone: Phone, drive: () => Promise<void>): Promise<void> {
  await phone.setConditions({motion: 'during_trip', hasTraffic: true});
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await drive();
  await phone.setConditions({motion: 'parked'});
  await phone.advanceTime(10_000);
  await phone.evaluate(({services}) => services.recorder.stopTrip());
  await phone.advanceTime(10_000);
}

/** The camera is off in the background, so a long stretch takes little real time. */
async function driveInBackground(phone: Phone, durationMs: number): Promise<void> {
  await phone.setConditions({appState: 'background'});
  await phone.advanceTime(durationMs);
  await phone.setConditions({appState: 'foreground'});
}

scene('calendar-empty', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await capture('calendar-empty');
});

scene('history', async ({phone, capture}) => {
  const {page} = phone;
  await phone.completeOnboarding({unitSystem: 'metric'});
  for (const dayCount of [2, 1]) {
    await recordTrip(phone, async () => {
      await phone.advanceTime(10_000);
      await driveInBackground(phone, dayCount * 2 * MINUTE_MS);
    });
    await phone.jumpTime(dayCount * DAY_MS);
  }
  await recordTrip(phone, async () => {
    await phone.advanceTime(20_000);
    await driveInBackground(phone, 6 * MINUTE_MS);
    await phone.advanceTime(15_000);
    await phone.triggerShock(4.1);
    await phone.advanceTime(MINUTE_MS);
  });
  await phone.jumpTime(40 * MINUTE_MS);
  await recordTrip(phone, () => driveInBackground(phone, 3 * MINUTE_MS));
  await phone.relaunch();

  await page.getByRole('tab', {name: 'Calendar'}).click();
  await expect(phone.getText('Today')).toBeVisible();
  await capture('calendar');

  await phone.getText('Today').click();
  await page.getByRole('slider').click();
  await capture('day-detail');
  await capture('day-detail-trips', {
    prepare: () =>
      page
        .getByRole('button', {name: /^Op/})
        .first()
        .evaluate(button => button.scrollIntoView()),
  });

  await phone
    .getButton(/^Options/)
    .first()
    .click();
  await capture('trip-options');
  await phone.getButton('Delete trip').click();
  await capture('trip-deletion');
  await phone.getButton('Keep trip').click();

  await phone.getButton('Day Play').click();
  await phone.getButton('Next photo').click();
  await capture('day-play');
});
