import path from 'node:path';

import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

const SAMPLE_DATA_TIMEOUT_MS = 120_000;

scene('preview page with sample data', async ({page}) => {
  const phoneFrame = page.frameLocator('[title="Phone 1"]');
  await page.setViewportSize({width: 1440, height: 900});
  await page.goto('/');
  await page.waitForFunction(() => frames[0]?.phone);
  await page.evaluate(() =>
    frames[0]?.phone?.services.settings.updateSettings({isOnboardingComplete: true}),
  );
  await phoneFrame.getByRole('tab', {name: 'Calendar'}).click();

  await page.getByRole('button', {name: 'Load sample data'}).click();
  await expect(phoneFrame.getByText('Yesterday')).toBeVisible({timeout: SAMPLE_DATA_TIMEOUT_MS});
  await page.screenshot({path: path.join(__dirname, '../../screenshots/preview-page.png')});
});
