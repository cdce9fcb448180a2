import path from 'node:path';

import {DAY_MS} from '@dashcam/core/durations';
import type {Browser, BrowserContextOptions} from '@playwright/test';

import {createLink, openRecipientPage, openShareScreen} from '../flows/linkFlows';
import {recordDrive} from '../flows/tripFlows';
import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

const PAGE_VARIANTS = {
  'desktop-light-en': {viewport: {width: 1280, height: 800}, colorScheme: 'light', locale: 'en-GB'},
  'phone-dark-pt': {viewport: {width: 390, height: 760}, colorScheme: 'dark', locale: 'pt-BR'},
  'small-light-pt': {viewport: {width: 320, height: 568}, colorScheme: 'light', locale: 'pt-BR'},
} satisfies Record<string, BrowserContextOptions>;

/** Writes `screenshots/<name>/<variant>.png` for the web page at `url`. */
async function capturePage(browser: Browser, name: string, url: string): Promise<void> {
  for (const [variantName, options] of Object.entries(PAGE_VARIANTS)) {
    const page = await openRecipientPage(browser, options);
    await page.goto(url, {waitUntil: 'networkidle'});
    if (await page.getByRole('slider').isVisible()) {
      await expect(page.getByText('© OpenStreetMap')).toBeVisible();
      await page.getByRole('slider').hover();
    }
    await page.screenshot({
      path: path.join(__dirname, '../../screenshots', name, `${variantName}.png`),
      fullPage: true,
      animations: 'disabled',
    });
    await page.context().close();
  }
}

scene('sharing', async ({phone, capture, browser}) => {
  const {page} = phone;
  const scrollToEnd = async (): Promise<void> => {
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 3000);
  };
  await phone.completeOnboarding({unitSystem: 'metric'});
  await phone.signIn();
  await recordDrive(phone, 9 * 60_000);
  await openShareScreen(phone);
  await capture('share');
  const url = await createLink(phone);
  await capturePage(browser, 'share-page', url);

  await phone.getButton(/^To/).click();
  await page.getByLabel('Date and time').fill('2027-01-11T19:00');
  await page.getByRole('radio', {name: 'Period end'}).click();
  await capture('share-future');
  await capturePage(browser, 'share-page-live', await createLink(phone));
  await capture('share-links', {prepare: scrollToEnd});

  await phone.jumpTime(29 * DAY_MS);
  await capturePage(browser, 'share-page-unavailable', url);
  await phone.relaunch();
  await phone.getButton('Settings').click();
  await phone.getButton('Shared links').click();
  await page.getByRole('radio', {name: '7 d'}).click();
  await capturePage(browser, 'share-page-empty', await createLink(phone));
  await phone.setConditions({network: 'offline'});
  await capture('share-offline');

  await phone.setConditions({network: 'wifi'});
  await phone.jumpTime(2 * DAY_MS);
  await phone.evaluate(({services}) => services.account.refreshAccount());
  await capture('share-needs-plan');

  await phone.evaluate(({services}) => services.accountManager.signOut());
  await capture('share-guest');
});
