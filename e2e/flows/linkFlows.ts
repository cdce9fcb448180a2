import type {Browser, BrowserContextOptions, Page} from '@playwright/test';

import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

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
