import path from 'node:path';

import type {Page} from '@playwright/test';

import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {setRequestFault} from '../flows/accountFlows';
import {openPrivacy} from '../flows/privacyFlows';
import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

scene.use({conditions: {permissions: {...createPermissionStatuses('granted'), camera: 'blocked'}}});

/** Writes `screenshots/privacy-pages/<name>.png` with the whole of a web page. */
async function captureWebPage(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  const imagePath = path.join(__dirname, '../../screenshots/privacy-pages', `${name}.png`);
  await page.screenshot({path: imagePath, fullPage: true});
}

scene('privacy', async ({phone, capture}) => {
  const {page} = phone;
  const scrollToEnd = async (): Promise<void> => {
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 5000);
  };
  const closeSheet = (): Promise<void> => page.keyboard.press('Escape');
  await phone.completeOnboarding();
  await openPrivacy(phone);
  await capture('privacy-guest');

  // The second sign-in leaves the first session as that of another phone.
  await phone.signIn(await phone.signIn('marina.privacy.nascimento@example.com.br'));
  await phone.getButton('Back').click();
  await setRequestFault(phone, '/account/privacy', 'stalled');
  await phone.getButton('Privacy').click();
  await capture('privacy-loading');
  await phone.advanceTime(20_000);
  await capture('privacy-error');

  await setRequestFault(phone, '/account/privacy', null);
  await phone.getButton('Try again').click();
  await expect(phone.getText('1 other phone is signed in')).toBeVisible();
  await capture('privacy');
  await capture('privacy-your-data', {
    prepare: () => phone.getButton(/@example/).scrollIntoViewIfNeeded(),
  });
  await capture('privacy-end', {prepare: scrollToEnd});

  await phone.getButton(/^Other phones/).click();
  await capture('privacy-other-phones');
  await closeSheet();

  await phone.getButton(/^Download my data/).click();
  await capture('privacy-export');
  await setRequestFault(phone, '/exports', 'stalled');
  await phone.getButton('Download').click();
  await capture('privacy-export-downloading');
  await phone.advanceTime(20_000);
  await capture('privacy-export-failed');
  await setRequestFault(phone, '/exports', null);
  await phone.getButton('Download').click();
  await expect(phone.getButton('Save or share')).toBeVisible();
  await capture('privacy-export-ready');
  await closeSheet();

  await phone.getButton(/^Email/).click();
  await capture('privacy-email');
  await phone.getButton('Back').click();

  await phone.getButton('Credits and licenses').click();
  await capture('privacy-credits');
  await phone.getButton(/^mobx\s*MIT/).click();
  await capture('privacy-license');
  await closeSheet();
  await phone.getButton('Back').click();

  await page.getByRole('switch', {name: /Cloud backup/}).click();
  await capture('privacy-withdraw');
  await phone.getButton('Turn off backup').click();
  await expect(phone.getText(/^Off since/)).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Shared links').click();
  await capture('share-backup-off');

  await phone.getButton('Turn on').click();
  await phone.setConditions({network: 'offline'});
  await capture('privacy-off-offline');
  await page.getByRole('switch', {name: /Cloud backup/}).click();
  await phone.getButton('Agree and turn on').click();
  await capture('privacy-grant-offline');
});

scene('privacy pages', async ({page}) => {
  await page.setViewportSize({width: 1100, height: 800});
  await page.emulateMedia({colorScheme: 'light'});
  await page.goto('/privacy');
  await captureWebPage(page, 'policy-desktop-light-en');

  await page.setViewportSize({width: 320, height: 568});
  await page.goto('/terms?lang=pt-BR');
  await captureWebPage(page, 'terms-small-light-pt');
  await page.goto('/delete-account?lang=pt-BR');
  await captureWebPage(page, 'deletion-small-light-pt');

  await page.setViewportSize({width: 390, height: 760});
  await page.emulateMedia({colorScheme: 'dark'});
  await page.getByRole('textbox').fill('marina.deletion@example.com');
  await page.getByRole('button').click();
  await page.getByRole('checkbox').check();
  await page.getByRole('textbox').fill('12345');
  await page.getByRole('button').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'deletion-code-dark-pt');
});
