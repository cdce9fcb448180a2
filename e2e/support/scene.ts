import path from 'node:path';

import type {Language} from '@dashcam/core/language';
import type {Page} from '@playwright/test';

import {auditScreen} from './auditScreen';
import {CONTACT_SHEET_VIEWPORT, type Screenshot, writeContactSheet} from './contactSheet';
import {expect, test} from './fixtures';
import type {Phone} from './Phone';
import {parseVariant, parseVariants, type Variant} from './screenshotVariants';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VARIANT_SELECTION = process.env.VARIANTS ?? 'all';
const BASE_VARIANT = parseVariant('dark-en');
const HIDDEN_NOTICE_STYLE = '[data-testid=toastAnimatedContainer] {display: none}';

interface CaptureOptions {
  /** The default is the scene's `phone`. */
  phone?: Phone;
  /** Runs in each variant before its picture, for instance to scroll. */
  prepare?: () => Promise<unknown>;
  /** Notices disappear in real time, so pictures leave them out unless this is set. */
  showsNotice?: boolean;
  /** Replaces the app's language setting, which does not exist before a successful launch. */
  setLanguage?: (language: Language) => Promise<void>;
  /** For screens that are used in landscape. */
  includesLandscape?: boolean;
}

/**
 * A scene drives the app once, in English. Each `capture` then switches theme, language and size
 * in place, and writes `screenshots/<name>/<variant>.png` and a contact sheet, `screenshots/<name>.png`.
 * A fault that `auditScreen` finds is printed, and fails the scene at its end.
 */
export const scene = test.extend<
  {capture: (name: string, options?: CaptureOptions) => Promise<void>},
  {contactSheetPage: Page}
>({
  contactSheetPage: [
    async ({browser}, use) =>
      use(await browser.newPage({deviceScaleFactor: 1, viewport: CONTACT_SHEET_VIEWPORT})),
    {scope: 'worker'},
  ],

  capture: async ({phone: scenePhone, contactSheetPage}, use) => {
    let faultCount = 0;
    await use(async (name, {phone = scenePhone, includesLandscape = false, ...options} = {}) => {
      const screenshots: Screenshot[] = [];
      for (const variant of parseVariants(VARIANT_SELECTION, includesLandscape)) {
        screenshots.push({variant, image: await takeScreenshot(phone, name, variant, options)});
        const faults = await auditScreen(phone.page);
        faults.forEach(fault => console.warn(`AUDIT ${name}/${variant.name} ${fault}`));
        faultCount += faults.length;
      }
      await applyVariant(phone, BASE_VARIANT, options.setLanguage);
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await writeContactSheet(contactSheetPage, screenshots, outputPath);
    });
    expect(faultCount, 'AUDIT lines').toBe(0);
  },
});

export async function takeScreenshot(
  phone: Phone,
  name: string,
  variant: Variant,
  {
    prepare,
    setLanguage,
    showsNotice = false,
  }: Omit<CaptureOptions, 'phone' | 'includesLandscape'> = {},
): Promise<Buffer> {
  await applyVariant(phone, variant, setLanguage);
  await prepare?.();
  await waitForRendering(phone.page);
  return phone.page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, name, `${variant.name}.png`),
    style: showsNotice ? undefined : HIDDEN_NOTICE_STYLE,
  });
}

async function applyVariant(
  phone: Phone,
  {theme, language, textScale, viewport}: Variant,
  setLanguage = (value: Language) => phone.updateSettings({language: value}),
): Promise<void> {
  await phone.page.setViewportSize(viewport);
  await phone.setConditions({theme, textScale});
  await setLanguage(language);
}

/** Waits for layout to stop changing, then for images and maps. */
async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (
      let stableFrameCount = 0, frameCount = 0, lastLayout = '';
      stableFrameCount < 4 && frameCount < 120;
      frameCount++
    ) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[dir]')]
        .map(text => Math.round(text.getBoundingClientRect().top))
        .join();
      stableFrameCount = layout === lastLayout ? stableFrameCount + 1 : 0;
      lastLayout = layout;
    }
    await Promise.allSettled([...document.images].map(image => image.decode()));
  });
  await expect(page.locator('[data-testid=map][aria-busy=true]:visible')).toHaveCount(0);
}
