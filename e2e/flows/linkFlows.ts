import type {Browser, BrowserContextOptions, Page} from '@playwright/test';

import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

/** Drives in the background, where the camera is off, so that it takes little real time. */
export async function recordDrive(phone: Phone, durationMs: number): Promise<void> {
  await phone.setConditions({motion: 'during_trip', hasTraffic: true, speedKmh: 70});
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.setConditions({appState: 'background'});
  await phone.advanceTime(durationMs);
  await phone.setConditions({appState: 'foreground', motion: 'parked'});
  await phone.advanceTime(15_000);
  await phone.evaluate(async ({services, clockDriver}) => {
    await Promise.all([services.recorder.stopTrip(), clockDriver.advanceTime(2000)]);
  });
  await phone.advanceTime(10_000);
}

/** Starts on a tab. */
export async function openShareScreen(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await phone.getText('Today').click();
  await phone.getButton('Share a route').click();
  await expect(phone.getButton('Create link')).toBeVisible();
}

/** Presses Create and returns the URL that the share sheet receives. */
export async function createLink(phone: Phone): Promise<string> {
  await phone.getButton('Create link').click();
  const url = await phone.page.getByRole('link', {name: 'Open link'}).getAttribute('href');
  await phone.getButton('Done').click();
  return url!;
}

/** A browser that shares nothing with the phone. */
export async function openRecipientPage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  return (await browser.newContext(options)).newPage();
}
