import {strFromU8, unzipSync} from 'fflate';

import {createPermissionStatuses} from '../dev/fakes/FakePermissionProvider';
import {getAccountId} from './flows/accountFlows';
import {openPrivacy} from './flows/privacyFlows';
import {recordShortTrip} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import {countServerRows} from './support/serverDatabase';

// Without the camera nothing is encoded, and an event is still recorded.
test.use({conditions: {permissions: {...createPermissionStatuses('granted'), camera: 'blocked'}}});

test('backs up an event only once consent is given again, and exports it, contacting no other host', async ({
  phone,
  context,
  server,
}) => {
  const origins = new Set<string>();
  context.on('request', request => {
    if (request.url().startsWith('http')) {
      origins.add(new URL(request.url()).origin);
    }
  });
  await phone.relaunch();
  await phone.completeOnboarding();
  await phone.signIn();
  const accountId = await getAccountId(phone);
  const backupSwitch = phone.page.getByRole('switch', {name: /Cloud backup/});

  await openPrivacy(phone);
  await backupSwitch.click();
  await phone.getButton('Turn off backup').click();
  await expect(backupSwitch).not.toBeChecked();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await recordShortTrip(phone, {shockG: 5});
  await phone.advanceTime(30_000);
  expect(await countServerRows(server, 'events', accountId)).toBe(0);

  await openPrivacy(phone);
  await backupSwitch.click();
  await phone.getButton('Agree and turn on').click();
  await expect.poll(() => countServerRows(server, 'events', accountId)).toBe(1);
  await expect.poll(() => countServerRows(server, 'trips', accountId)).toBe(1);

  await phone.getButton(/^Download my data/).click();
  await phone.getButton('Download').click();
  await expect(phone.getButton('Save or share')).toBeVisible();
  const archive = unzipSync(await phone.readFile('temporary/export/dashcam-gps-data.zip'));
  expect(JSON.parse(strFromU8(archive['events.json']!))).toHaveLength(1);
  expect(Object.keys(archive)).toContainEqual(expect.stringMatching(/^routes\/.+\.gpx$/));

  // The preview's origin serves both the API and the map tiles.
  expect([...origins]).toEqual([server.url]);
});

test('deletes an account on the web page', async ({phone, context, server}) => {
  await phone.completeOnboarding();
  const email = await phone.signIn();
  const accountId = await getAccountId(phone);
  const page = await context.newPage();
  await page.goto('/delete-account');

  await page.getByLabel('Your account’s email').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('checkbox').check();
  await page.getByLabel('Code').fill(await phone.readSignInCode(email));
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
  expect(await countServerRows(server, 'sessions', accountId)).toBe(0);
});
