import path from 'node:path';

import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {OUTPUT_DIRECTORY, scene, takeScreenshot} from '../support/scene';
import {parseVariant} from '../support/screenshotVariants';

const LIGHT = parseVariant('light-en');
const DARK = parseVariant('dark-en');

async function clickSlider(phone: Phone, name: string | RegExp, fraction: number) {
  const slider = phone.page.getByRole('slider', {name}).filter({visible: true});
  const {width, height} = (await slider.boundingBox())!;
  await slider.click({position: {x: width * fraction, y: height / 2}});
}

function formatPhone(image: Buffer): string {
  return `<img width="390" style="border: 7px solid #05070a; border-radius: 54px"
    src="data:image/png;base64,${image.toString('base64')}">`;
}

scene('readme', async ({phone, browser}) => {
  await phone.completeOnboarding({unitSystem: 'metric'});
  await phone.evaluate(simulatedPhone => simulatedPhone.loadSampleData());
  await phone.signIn();
  await phone.relaunch();
  await phone.advanceTime(3000);
  const home = await takeScreenshot(phone, 'readme-home', LIGHT);

  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await phone.getButton(/Yesterday/).click();
  await clickSlider(phone, /elevation/i, 0.7);
  const dayDetail = await takeScreenshot(phone, 'readme-day-detail', LIGHT);

  await phone.getButton(/^Impact/).click();
  await phone.getButton('Pause').click();
  await clickSlider(phone, 'Position in the video', 0.36);
  const player = await takeScreenshot(phone, 'readme-player', DARK);

  await phone.relaunch();
  await phone.getButton('Start').click();
  await expect(phone.getButton('Hold to stop')).toBeVisible();
  await phone.setConditions({motion: 'always', hasTraffic: true, appState: 'background'});
  await phone.advanceTime(120_000);
  await phone.setConditions({appState: 'foreground'});
  await phone.advanceTime(16_000);
  const dashboard = await takeScreenshot(phone, 'readme-dashboard', DARK);

  const page = await browser.newPage({viewport: {width: 1840, height: 954}});
  await page.setContent(
    `<body style="display: flex; justify-content: space-between; margin: 48px; background: #d5dce6">
      ${[home, dashboard, dayDetail, player].map(formatPhone).join('')}`,
  );
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, 'readme.png')});
});
