import type {Page} from '@playwright/test';

import type {Variant} from './screenshotVariants';

export interface Screenshot {
  variant: Variant;
  image: Buffer;
}

/** Five regular phones fit in a row. */
export const CONTACT_SHEET_VIEWPORT = {width: 2000, height: 100};

/** Lays out `screenshots` side by side in `page`, each above the name of its variant. */
export async function writeContactSheet(
  page: Page,
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const figures = screenshots.map(({variant, image}) => {
    const source = `data:image/png;base64,${image.toString('base64')}`;
    return `<div><img width="${variant.viewport.width}" src="${source}"><br>${variant.name}</div>`;
  });
  await page.setContent(
    `<body style="display: flex; flex-wrap: wrap; gap: 8px; width: fit-content; margin: 0; padding: 8px;
      background: #555c66; color: #fff; font: 14px sans-serif">${figures.join('')}`,
  );
  await page.locator('body').screenshot({path: outputPath});
}
