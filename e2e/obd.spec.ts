import {startTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({phone}) => {
  await phone.completeOnboarding();
  await phone.getButton('Engine').click();
  await expect(phone.getText('Looking for adapters…')).toBeVisible();
  await phone.advanceTime(1000);
  await phone.getButton('OBDII').click();
  await expect(phone.getText('Connecting to OBDII…')).toBeVisible();
  await phone.advanceTime(4000);
  await expect(phone.getText('Misfire in cylinder 1')).toBeVisible();
});

test('saves P0301 and then clears it', {tag: '@acceptance-10'}, async ({phone}) => {
  await phone.getButton('Clear codes').click();
  await phone.getButton('Save and clear').click();
  await phone.advanceTime(3000);

  await expect(phone.getText('No fault codes')).toBeVisible();
  await phone.getButton(/Saved history/).click();
  await expect(phone.getText('P0301')).toBeVisible();
  await expect(phone.getText(/^Cleared$/)).toBeVisible();
});

test('keeps the snapshot when the write fails', async ({phone}) => {
  await phone.setConditions({clearBehavior: 'write_failure'});

  await phone.getButton('Clear codes').click();
  await phone.getButton('Save and clear').click();
  await phone.advanceTime(3000);

  await expect(phone.getText('Codes not cleared.')).toBeVisible();
  expect(await phone.queryRows('SELECT cleared_at FROM obd_snapshots')).toEqual([
    {cleared_at: null},
  ]);
});

test('shows RPM and a new fault on the Dashboard', async ({phone}) => {
  await phone.setConditions({faultSet: 'none'});
  await phone.getButton('Back').click();
  await startTripThroughScreen(phone);
  await phone.advanceTime(6000);

  await phone.setConditions({faultSet: 'several'});
  await phone.advanceTime(16_000);

  await expect(phone.page.getByTestId('figure-rpm')).toContainText(/\d/);
  await expect(phone.getText('Engine fault P0171')).toBeVisible();
});
