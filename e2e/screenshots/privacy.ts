import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {setRequestFault} from '../flows/accountFlows';
import {openPrivacy} from '../flows/privacyFlows';
import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

scene.use({conditions: {permissions: {...createPermissionStatuses('granted'), camera: 'blocked'}}});

scene('privacy', async ({phone, capture}) => {
  const {page} = phone;
  const scrollToEnd = async (): Promise<void> => {
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 5000);
  };
  const closeSheet = (): Promise<void> => page.keyboard.press('Escape');
  await phone.completeOnboarding();
  await openPrivacy(phone);
  await capture('privacy-guest');

  // The second sign-in leaves the first session as that of another phone.
  await phone.signIn(await phone.signIn('marina.privacy.nascimento@example.com.br'));
  await phone.getButton('Back').click();
  await setRequestFault(phone, '/account/privacy', 'stalled');
  await phone.getButton('Privacy').click();
  await capture('privacy-loading');
  await phone.advanceTime(20_000);
  await capture('privacy-error');

  await setRequestFault(phone, '/account/privacy', null);
  await phone.getButton('Try again').click();
  await expect(phone.getText('1 other phone is signed in')).toBeVisible();
  await capture('privacy');
  await capture('privacy-your-data', {
    prepare: () => phone.getButton(/@example/).scrollIntoViewIfNeeded(),
  });
  await capture('privacy-end', {prepare: scrollToEnd});

  await phone.getButton(/^Other phones/).click();
  await capture('privacy-other-phones');
  await closeSheet();

  await phone.getButton(/^Download my data/).click();
  await capture('privacy-export');
  await setRequestFault(phone, '/exports', 'stalled');
  await phone.getButton('Download').click();
  await capture('privacy-export-downloading');
  await phone.advanceTime(20_000);
  await capture('privacy-export-failed');
  await setRequestFault(phone, '/exports', null);
  await phone.getButton('Download').click();
  await expect(phone.getButton('Save or share')).toBeVisible();
  await capture('privacy-export-ready');
  await closeSheet();

  await phone.getButton(/^Email/).click();
  await capture('privacy-email');
  await phone.getButton('Back').click();

  await phone.getButton('Credits and licenses').click();
  await capture('privacy-credits');
  await phone.getButton(/^mobx\s*MIT/).click();
  await capture('privacy-license');
  await closeSheet();
  await phone.getButton('Back').click();

  await page.getByRole('switch', {name: /Cloud backup/}).click();
  await capture('privacy-withdraw');
  await phone.getButton('Turn off backup').click();
  await expect(phone.getText(/^Off since/)).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Shared links').click();
  await capture('share-backup-off');

  await phone.getButton('Turn on').click();
  await phone.setConditions({network: 'offline'});
  await capture('privacy-off-offline');
  await page.getByRole('switch', {name: /Cloud backup/}).click();
  await phone.getButton('Agree and turn on').click();
  await capture('privacy-grant-offline');
});
