import {VISIBLE_TRIP_CONDITION} from '../src/features/account/tripVisibility';
import {getAccountId, signInThroughScreen} from './flows/accountFlows';
import {connectFamily} from './flows/familyFlows';
import {createLink} from './flows/linkFlows';
import {recordShortTrip} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import {createTestEmail, type Phone} from './support/Phone';
import {countServerRows} from './support/serverDatabase';

/** The server's tables that the deletion test fills before it deletes the account. */
const FILLED_TABLES = [
  'trips',
  'events',
  'media',
  'share_links',
  'family_grants',
  'live_positions',
  'sessions',
];

async function countVisibleTrips(phone: Phone): Promise<number> {
  const sql = `SELECT id FROM trips WHERE ${VISIBLE_TRIP_CONDITION}`;
  return (await phone.queryRows(sql, [await getAccountId(phone)])).length;
}

test(
  'deleting the account leaves nothing in the cloud for the same email',
  {tag: '@acceptance-12'},
  async ({phone, openPhone, server}) => {
    await phone.completeOnboarding();
    const email = await phone.signIn();
    const viewer = await openPhone();
    await viewer.completeOnboarding();
    await viewer.signIn();
    await connectFamily(phone, viewer);
    const deletedAccountId = await getAccountId(phone);
    await recordShortTrip(phone, {shockG: 4});
    await phone.advanceTime(10_000);
    await phone.getButton('Settings').click();
    await phone.getButton('Shared links').click();
    const linkUrl = await createLink(phone);
    await phone.getButton('Back').click();
    for (const table of FILLED_TABLES) {
      await expect.poll(() => countServerRows(server, table, deletedAccountId), table).not.toBe(0);
    }

    await phone.getButton('Delete account').click();
    await phone.getButton('Continue').click();
    await phone.page.getByLabel('Type DELETE to confirm').fill(' delete ');
    await phone.getButton('Delete my account').click();
    await phone.getButton(/^Sign in/).click();
    await signInThroughScreen(phone, email);
    await phone.getButton('Keep on this phone only').click();
    await expect(phone.getText('1 trip is only on this phone')).toBeVisible();
    await phone.advanceTime(60_000);

    for (const table of FILLED_TABLES) {
      expect(await countServerRows(server, table, deletedAccountId), table).toBe(0);
    }
    for (const table of ['trips', 'events', 'media', 'share_links', 'family_grants']) {
      expect(await countServerRows(server, table, await getAccountId(phone)), table).toBe(0);
    }
    expect(await (await fetch(linkUrl)).text()).toContain('This link is no longer available.');
    await viewer.advanceTime(5000);
    await expect(viewer.getText('Ask someone for their invite code')).toBeVisible();
  },
);

test("a second account neither sees nor uploads the first one's trips", async ({phone, server}) => {
  await phone.completeOnboarding();
  const firstEmail = await phone.signIn();
  const firstAccountId = await getAccountId(phone);
  await phone.setConditions({network: 'offline'});
  await recordShortTrip(phone);
  await phone.getButton('Settings').click();
  const signOut = async () => {
    await phone.getButton('Sign out').click();
    await phone.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await phone.getButton(/^Sign in/).click();
  };

  await signOut();
  await phone.setConditions({network: 'wifi'});
  await signInThroughScreen(phone, createTestEmail());
  await expect(phone.getText('Up to date')).toBeVisible();

  expect(await countVisibleTrips(phone)).toBe(0);
  expect(await countServerRows(server, 'trips', await getAccountId(phone))).toBe(0);
  expect(await countServerRows(server, 'trips', firstAccountId)).toBe(0);

  await signOut();
  await signInThroughScreen(phone, firstEmail);

  await expect.poll(() => countServerRows(server, 'trips', firstAccountId)).toBe(1);
  expect(await countVisibleTrips(phone)).toBe(1);
});

test('a guest trip that is backed up at sign-in appears on a new phone', async ({
  phone,
  openPhone,
}) => {
  const email = createTestEmail();
  await phone.completeOnboarding();
  await recordShortTrip(phone);
  await phone.getButton('Guest · Sign in').click();
  await signInThroughScreen(phone, email);
  await phone.getButton('Back up').click();
  await expect(phone.getButton('Pro trial · 30 days')).toBeVisible();

  const newPhone = await openPhone();
  await newPhone.signIn(email);

  await expect.poll(() => countVisibleTrips(newPhone)).toBe(1);
});
