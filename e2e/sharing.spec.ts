import type {Page} from '@playwright/test';

import {getAccountId} from './flows/accountFlows';
import {createLink, openRecipientPage, openShareScreen} from './flows/linkFlows';
import {recordDrive} from './flows/tripFlows';
import {expect, test as base} from './support/fixtures';
import type {Phone} from './support/Phone';
import {queryServerRows} from './support/serverDatabase';
import type {PreviewProcess} from './support/startPreviewProcess';

const UNAVAILABLE_MESSAGE = 'This link is no longer available.';

const test = base.extend<{recipient: Page}>({
  recipient: async ({browser}, use) => {
    const page = await openRecipientPage(browser);
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await page.clock.install();
    await use(page);
    await page.context().close();
    expect(errors).toEqual([]);
  },
});

test.beforeEach(async ({phone}) => {
  await phone.completeOnboarding({unitSystem: 'metric'});
  await phone.signIn();
});

/** Ends the account's trial and gives it a month of Essential. */
async function grantEssential(phone: Phone, server: PreviewProcess): Promise<void> {
  await queryServerRows(
    server,
    `UPDATE users SET plan = 'essential', plan_period = 'monthly', plan_expires_at = trial_ends_at,
      trial_ends_at = created_at WHERE id = $1`,
    [await getAccountId(phone)],
  );
  await phone.evaluate(({services}) => services.account.refreshAccount());
  await expect(phone.getButton(/^Essential/)).toBeVisible();
}

function readDistance(page: Page): Promise<string> {
  return page.getByRole('definition').first().innerText();
}

test(
  'an Essential link shows the route in a browser until it is cancelled',
  {tag: '@acceptance-08'},
  async ({phone, recipient, server}) => {
    await grantEssential(phone, server);
    await recordDrive(phone, 120_000);
    await openShareScreen(phone);
    await phone.page.getByRole('radio', {name: '24 h'}).click();

    await recipient.goto(await createLink(phone));

    await expect(recipient.getByTestId('shared-route')).toBeVisible();
    await expect(recipient.getByText('This link expires in 24 hours.')).toBeVisible();
    await expect(recipient.getByText('© OpenStreetMap')).toBeVisible();
    await expect(phone.getText(`${await readDistance(recipient)} · `)).toBeVisible();
    expect(await recipient.context().cookies()).toEqual([]);

    await phone.getButton(/^Cancel the link/).click();
    await expect(phone.getText('You have no active links.')).toBeVisible();
    await recipient.clock.fastForward(10_000);

    await expect(recipient.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  },
);

test('the share page works by keyboard without the map library', async ({phone, recipient}) => {
  await recordDrive(phone, 120_000);
  await openShareScreen(phone);
  await recipient.route('**/assets/BaseMap-*', route => route.abort());

  await recipient.goto(await createLink(phone));

  await expect(recipient.getByText('Map unavailable')).toBeVisible();
  await expect(recipient.getByTestId('shared-route')).toBeVisible();
  await recipient.keyboard.press('Tab');
  await recipient.keyboard.press('End');
  await expect(recipient.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
  await expect(recipient.getByText(/\d+ m · \d+ km\/h · 5:0\d/)).toBeVisible();
});

test('a link into the future shows new route, also when tiles fail', async ({phone, recipient}) => {
  await phone.getButton('Settings').click();
  await phone.getButton('Shared links').click();
  await phone.getButton(/^To/).click();
  await phone.page.getByLabel('Date and time').fill('2027-01-10T19:00');
  await phone.page.getByRole('radio', {name: 'Period end'}).click();
  await recipient.route('**/basemap/**', route => route.abort());
  await recipient.goto(await createLink(phone));
  await expect(recipient.getByText('No route yet')).toBeVisible();

  await recordDrive(phone, 120_000);
  await recipient.clock.fastForward(10_000);

  await expect(recipient.getByText('Map unavailable')).toBeVisible();
  await expect(recipient.getByTestId('shared-route')).toBeVisible();
  await expect(recipient.getByText('This link expires in 2 hours.')).toBeVisible();
});
