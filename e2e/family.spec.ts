import {signInThroughScreen} from './flows/accountFlows';
import {connectFamily, createInviteCode, enterInviteCode, openFamilyTab} from './flows/familyFlows';
import {stopTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import {createTestEmail, Phone} from './support/Phone';

test(
  'a viewer sees the live position and loses access within 15 s of the removal',
  {tag: '@acceptance-09'},
  async ({phone: owner, browser, context, server}) => {
    // The storage state carries the simulated date. Each phone keeps its data under its own id.
    const viewerContext = await browser.newContext({storageState: await context.storageState()});
    const viewer = await Phone.open(await viewerContext.newPage(), server, {});
    for (const phone of [owner, viewer]) {
      await phone.completeOnboarding();
      await phone.signIn();
    }
    await connectFamily(owner, viewer);
    await expect(viewer.getText('Not on a trip')).toBeVisible();

    await owner.getButton('Start').click();
    await expect(owner.getText('Visible to João')).toBeVisible();
    await owner.setSpeed(40);
    await owner.advanceTime(20_000);
    await viewer.advanceTime(5000);
    await expect(viewer.getText(/^Live$/)).toBeVisible();
    await expect(viewer.page.getByLabel('40 km/h')).toBeVisible();

    await stopTripThroughScreen(owner);
    const photo = viewer.getButton('Latest photos from Marina').locator('img').first();
    await expect(async () => {
      await owner.advanceTime(5000);
      await viewer.advanceTime(5000);
      await expect(photo).not.toHaveJSProperty('naturalWidth', 0, {timeout: 2000});
    }).toPass();
    await expect(viewer.getText('Trip ended')).toBeVisible();
    const photoUrl = await photo.getAttribute('src');
    expect((await viewerContext.request.get(photoUrl)).status()).toBe(200);

    await openFamilyTab(owner);
    await owner.getButton('Remove João').click();
    await owner.getButton('Remove').click();
    await expect(owner.getText('Nobody can see you yet')).toBeVisible();

    expect((await viewerContext.request.get(photoUrl)).status()).toBe(404);
    await viewer.advanceTime(15_000);
    await expect(viewer.getText('Ask someone for their invite code')).toBeVisible();
    await expect(viewer.getText('Marina')).toBeHidden();
    await viewerContext.close();
  },
);

test('a guest who was sent a code signs in from the Family tab and follows', async ({
  phone: owner,
  openPhone,
}) => {
  await owner.completeOnboarding();
  await owner.signIn();
  await openFamilyTab(owner);
  const code = await createInviteCode(owner, 'Marina');
  const viewer = await openPhone();
  await viewer.completeOnboarding();
  await openFamilyTab(viewer);

  await viewer.getButton('Sign in').click();
  await signInThroughScreen(viewer, createTestEmail());
  await enterInviteCode(
    viewer,
    `Open the Family tab and type ${code} (valid for 24 hours).`,
    'João',
  );

  await expect(viewer.getButton(/^Marina/)).toBeVisible();
});
