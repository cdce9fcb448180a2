import path from 'node:path';

import {DAY_MS} from '@dashcam/core/durations';
import type {Browser, BrowserContextOptions, Page} from '@playwright/test';

import {createLink, openRecipientPage, openShareScreen} from '../flows/linkFlows';
import {recordDrive} from '../flows/tripFlows';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {OUTPUT_DIRECTORY, scene} from '../support/scene';

const ROUTE_PART_URLS = '**/v1/shared-route/**';
const LINK_URLS = '**/v1/links';

const PAGE_VARIANTS = {
  'desktop-light-en': {viewport: {width: 1280, height: 800}, colorScheme: 'light', locale: 'en-GB'},
  'phone-dark-pt': {viewport: {width: 390, height: 760}, colorScheme: 'dark', locale: 'pt-BR'},
  'small-light-pt': {viewport: {width: 320, height: 568}, colorScheme: 'light', locale: 'pt-BR'},
} satisfies Record<string, BrowserContextOptions>;

/** Writes `screenshots/<name>/<variant>.png` for the web page that `openPage` leaves on screen. */
async function capturePage(
  browser: Browser,
  name: string,
  openPage: (page: Page) => Promise<unknown>,
): Promise<void> {
  for (const [variantName, options] of Object.entries(PAGE_VARIANTS)) {
    const page = await openRecipientPage(browser, options);
    await openPage(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`),
      fullPage: true,
      animations: 'disabled',
    });
    await page.context().close();
  }
}

async function openLink(page: Page, url: string): Promise<void> {
  await page.goto(url, {waitUntil: 'networkidle'});
  if (await page.getByRole('slider').isVisible()) {
    await expect(page.getByText(/© OpenStreetMap|Map unavailable|Mapa indisponível/)).toBeVisible();
    await page.getByRole('slider').hover();
  }
}

async function scrollToEnd({page}: Phone): Promise<void> {
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 3000);
}

async function openSharedLinks(phone: Phone): Promise<void> {
  await phone.getButton('Settings').click();
  await phone.getButton('Shared links').click();
}

scene.beforeEach(({phone}) => phone.completeOnboarding({unitSystem: 'metric'}));

scene('sharing', async ({phone, capture, browser}) => {
  const {page} = phone;
  await phone.signIn();
  await recordDrive(phone, 9 * 60_000);
  await openShareScreen(phone);
  await capture('share');
  const url = await createLink(phone);
  await capturePage(browser, 'share-page', recipient => openLink(recipient, url));
  await capturePage(browser, 'share-page-loading', async recipient => {
    await recipient.route(ROUTE_PART_URLS, () => {});
    await recipient.goto(url);
    await expect(recipient.getByRole('progressbar')).toBeVisible();
  });
  await capturePage(browser, 'share-page-error', async recipient => {
    await recipient.route(ROUTE_PART_URLS, route => route.abort());
    await openLink(recipient, url);
  });
  await capturePage(browser, 'share-page-offline', async recipient => {
    await recipient.route(/basemap|status$/, route => route.abort());
    await openLink(recipient, url);
    await recipient.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(recipient.getByRole('status')).toBeVisible();
  });

  await phone.getButton(/^To/).click();
  await page.getByLabel('Date and time').fill('2027-01-11T19:00');
  await page.getByRole('radio', {name: 'Period end'}).click();
  await capture('share-future');
  const liveUrl = await createLink(phone);
  await capturePage(browser, 'share-page-live', recipient => openLink(recipient, liveUrl));
  await capture('share-links', {prepare: () => scrollToEnd(phone)});

  await phone.jumpTime(2 * DAY_MS);
  await capturePage(browser, 'share-page-unavailable', recipient => openLink(recipient, url));
});

scene('share-ten-hours', async ({phone, capture, browser}) => {
  await phone.evaluate(simulatedPhone => simulatedPhone.loadSampleData());
  // A backup would otherwise transcode and upload a thousand videos and photos.
  await phone.queryRows('DELETE FROM video_segments');
  await phone.queryRows('DELETE FROM day_photos');
  await phone.signIn();
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await phone.getButton(/^Monday, January 4, 1 trip/).click();
  await phone.getButton('Share a route').click();
  await expect(phone.getText('only on this phone')).toBeVisible();
  await capture('share-guest-trips');

  await phone.getButton('Include').click();
  await phone.getButton('Back up').click();
  await expect(phone.getText(/\d km · /)).toBeVisible();
  await phone.advanceTime(5000);
  await capture('share-ten-hours');
  const url = await createLink(phone);
  await capturePage(browser, 'share-page-ten-hours', recipient => openLink(recipient, url));
});

scene('share-states', async ({phone, capture, browser}) => {
  const {page} = phone;
  await phone.signIn();
  await page.route(LINK_URLS, route => route.fulfill({status: 503}));
  await openSharedLinks(phone);
  await phone.getButton('Create link').click();
  await expect(phone.getText('The link was not created')).toBeVisible();
  await capture('share-error', {
    prepare: () => phone.getText(/links could not|carregar seus links/).scrollIntoViewIfNeeded(),
  });
  await capture('share-creation-error', {prepare: () => scrollToEnd(phone)});

  await page.unroute(LINK_URLS);
  await phone.getButton('Try again').click();
  const url = await createLink(phone);
  await capturePage(browser, 'share-page-empty', recipient => openLink(recipient, url));
  await phone.setConditions({network: 'offline'});
  await capture('share-offline', {
    prepare: () => phone.getText(/Reconnect to|Conecte-se para/).scrollIntoViewIfNeeded(),
  });

  await phone.setConditions({network: 'wifi'});
  await phone.jumpTime(31 * DAY_MS);
  await phone.evaluate(({services}) => services.account.refreshAccount());
  await capture('share-needs-plan');

  await phone.evaluate(({services}) => services.accountManager.signOut());
  await capture('share-guest');
});

scene('share-loading', async ({phone, capture}) => {
  await phone.signIn();
  await phone.getButton('Settings').click();
  await phone.evaluate(({services: {api, database}}) => {
    api.callEndpoint = database.executeQuery = () => new Promise(() => {});
  });
  await phone.getButton('Shared links').click();
  await capture('share-loading');
});
