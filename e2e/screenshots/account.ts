import {setRequestFault, signInThroughScreen} from '../flows/accountFlows';
import {recordShortTrip} from '../flows/tripFlows';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

/** The Account section is the last one in Settings, whatever the language. */
async function scrollToEnd(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    document.querySelectorAll('div').forEach(element => {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    });
  });
}

scene('sign-in', async ({phone, capture}) => {
  const email = 'marina.alves@example.com';
  await phone.completeOnboarding();
  await recordShortTrip(phone);
  await recordShortTrip(phone);
  await phone.getButton('Guest · Sign in').click();
  await capture('sign-in-email');

  await phone.page.getByLabel('Email').fill('marina.alves@');
  await phone.getButton('Send code').click();
  await capture('sign-in-email-invalid');

  await phone.setConditions({network: 'offline'});
  await phone.page.getByLabel('Email').fill(email);
  await phone.getButton('Send code').click();
  await capture('sign-in-offline');

  await phone.setConditions({network: 'wifi'});
  await setRequestFault(phone, '/sign-in-codes', 'stalled');
  await phone.getButton('Try again').click();
  await capture('sign-in-sending');
  await phone.advanceTime(20_000);
  await capture('sign-in-timeout');

  await setRequestFault(phone, '/sign-in-codes', null);
  await phone.getButton('Try again').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await capture('sign-in-code');

  const code = await phone.readSignInCode(email);
  await phone.page.getByLabel('Code', {exact: true}).fill(code === '482913' ? '482914' : '482913');
  await expect(phone.getText('That code isn’t right')).toBeVisible();
  await capture('sign-in-code-wrong');

  await phone.advanceTime(30_000);
  await setRequestFault(phone, '/sessions', 'lost_request');
  await phone.page.getByLabel('Code', {exact: true}).fill(code);
  await capture('sign-in-code-failed');

  await setRequestFault(phone, '/sessions', null);
  await phone.getButton('Use another email').click();
  await signInThroughScreen(phone, email);
  await expect(phone.getButton('Back up')).toBeVisible();
  await capture('sign-in-guest-trips');
});

scene('account', async ({phone, capture}) => {
  const prepare = () => scrollToEnd(phone);
  await phone.completeOnboarding();
  await recordShortTrip(phone, {shockG: 4});
  await phone.getButton('Settings').click();
  await capture('account-guest', {prepare});

  await phone.page.getByRole('switch', {name: 'Video copies on Wi-Fi only'}).click();
  await capture('account-mobile-data');
  await phone.getButton('Keep Wi-Fi only').click();

  await phone.signIn('joao.pedro.nascimento@example.com');
  await capture('account-signed-in', {prepare});

  await setRequestFault(phone, '/v1/', 'lost_request');
  await phone.getButton(/^Trips without an account/).click();
  await phone.getButton('Back up').click();
  await capture('account-uploading', {prepare});
  await phone.advanceTime(120_000);
  await capture('account-upload-failed', {prepare});

  await phone.setConditions({network: 'offline'});
  await capture('account-offline', {prepare});

  await phone.getButton('Sign out').click();
  await capture('account-sign-out');
  await phone.getButton('Stay signed in').click();

  await phone.getButton('Delete account').click();
  await capture('account-delete');
  await phone.getButton('Continue').click();
  await capture('account-delete-confirmation');
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete my account').click();
  await capture('account-delete-offline');
  await phone.getButton('Keep my account').click();

  await phone.evaluate(({platform}) => platform.secureStore.deleteItem('session'));
  await phone.relaunch();
  await capture('account-session-ended-home');
  await phone.getButton('Settings').click();
  await capture('account-session-ended', {prepare});
});
