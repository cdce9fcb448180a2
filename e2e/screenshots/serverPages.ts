import path from 'node:path';

import type {Page} from '@playwright/test';

import {extractSignInCode} from '../../dev/server/FakeMailer';
import {createTestEmail, signIn} from '../../dev/server/testing/signIn';
import {expect} from '../support/fixtures';
import {OUTPUT_DIRECTORY, scene} from '../support/scene';
import {parseVariant, type Variant} from '../support/screenshotVariants';

const VARIANTS = ['dark-en', 'light-pt-small-text150'].map(name => parseVariant(name));

// The pages' policy forbids the inline style that scales their text.
scene.use({bypassCSP: true});

/** Writes `screenshots/<name>/<variant>.png` with the whole page, which must fit the width. */
async function capturePage(page: Page, name: string, variant: Variant): Promise<void> {
  await page.addStyleTag({content: `html {font-size: ${variant.textScale * 100}%}`});
  await page.evaluate(() => document.fonts.ready);
  const imagePath = path.join(OUTPUT_DIRECTORY, name, `${variant.name}.png`);
  await page.screenshot({path: imagePath, fullPage: true});
  const width = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(width).toBe(variant.viewport.width);
}

async function submitField(page: Page, value: string): Promise<void> {
  await page.getByRole('textbox').fill(value);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

for (const variant of VARIANTS) {
  scene.describe(variant.name, () => {
    scene.use({viewport: variant.viewport, colorScheme: variant.theme, locale: variant.language});

    scene('legal pages', async ({page}) => {
      await page.goto('/privacy');
      await capturePage(page, 'web-policy', variant);
      await page.goto('/terms');
      await capturePage(page, 'web-terms', variant);
    });

    scene('deletion page and its mail', async ({page, server: {url, devApi}}) => {
      const email = createTestEmail();
      const getSignInCode = async (): Promise<string> =>
        extractSignInCode(await devApi.listMail(email));
      await signIn({url, getSignInCode}, email);

      await page.goto('/delete-account');
      await capturePage(page, 'web-deletion', variant);
      await submitField(page, 'marina@example');
      await capturePage(page, 'web-deletion-invalid-email', variant);
      await submitField(page, email);
      await capturePage(page, 'web-deletion-code', variant);
      await page.getByRole('checkbox').check();
      await submitField(page, '12345');
      await capturePage(page, 'web-deletion-invalid-code', variant);
      await submitField(page, await getSignInCode());
      await capturePage(page, 'web-deletion-done', variant);

      await page.goto('/delete-account');
      await submitField(page, email);
      await page.getByRole('checkbox').check();
      await submitField(page, await getSignInCode());
      await capturePage(page, 'web-deletion-no-account', variant);

      const [message] = await devApi.listMail(email);
      await page.setContent(message!.html);
      await capturePage(page, 'mail-code', variant);
    });
  });
}
