import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {auditScreen} from './auditScreen';
import {expect, test} from './fixtures';
import type {Phone} from './Phone';
import {parseVariant, parseVariants, type Variant} from './screenshotVariants';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VARIANTS = parseVariants(process.env.VARIANTS);
const BASE_VARIANT = parseVariant('dark-en');
const HIDDEN_NOTICE_STYLE = '[data-testid=toastAnimatedContainer] {display: none}';

interface CaptureOptions {
  /** The default is the scene's `phone`. */
  phone?: Phone;
  /** Runs in each variant before its picture, for instance to scroll. */
  prepare?: () => Promise<unknown>;
  /** Notices disappear in real time, so pictures leave them out unless this is set. */
  showsNotice?: boolean;
}

/**
 * A scene drives the app once, in English. Each `capture` then switches theme, language and size
 * in place, and writes `screenshots/<name>/<variant>.png` and a contact sheet, `screenshots/<name>.png`.
 * It prints the faults that `auditScreen` finds in each variant.
 */
export const scene = test.extend<{
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}>({
  capture: ({phone: scenePhone, browser}, use) =>
    use(async (name, {phone = scenePhone, ...options} = {}) => {
      const figures = [];
      for (const variant of VARIANTS) {
        const image = await takeScreenshot(phone, name, variant, options);
        const faults = await auditScreen(phone.page);
        faults.forEach(fault => console.warn(`AUDIT ${name}/${variant.name} ${fault}`));
        figures.push(formatFigure(variant, image));
      }
      await applyVariant(phone, BASE_VARIANT);

      const sheetPage = await browser.newPage({
        deviceScaleFactor: 1,
        viewport: {width: 1640, height: 100},
      });
      await sheetPage.setContent(
        `<body style="display: flex; flex-wrap: wrap; gap: 16px; width: fit-content; margin: 0; padding: 16px;
          background: #555c66; color: #fff; font: 14px sans-serif">${figures.join('')}`,
      );
      await writeFile(
        path.join(OUTPUT_DIRECTORY, `${name}.png`),
        await sheetPage.locator('body').screenshot(),
      );
      await sheetPage.close();
    }),
});

export async function takeScreenshot(
  phone: Phone,
  name: string,
  variant: Variant,
  {prepare, showsNotice = false}: Omit<CaptureOptions, 'phone'> = {},
): Promise<Buffer> {
  await applyVariant(phone, variant);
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
): Promise<void> {
  await phone.page.setViewportSize(viewport);
  await phone.setConditions({theme, textScale});
  await phone.updateSettings({language});
}

/** Waits for layout to stop changing, then for images and maps. */
async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (
      let stableFrameCount = 0, frameCount = 0, lastLayout = '';
      stableFrameCount < 6 && frameCount < 120;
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

function formatFigure({name, viewport}: Variant, image: Buffer): string {
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `<div><img width="${viewport.width}" src="${source}"><br>${name}</div>`;
}
