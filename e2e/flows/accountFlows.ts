import type {RequestFault} from '../../dev/fakes/FakeHttpClient';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

/** Starts on the sign-in screen. */
export async function signInThroughScreen(phone: Phone, email: string): Promise<void> {
  await phone.page.getByLabel('Email').fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.page.getByLabel('Code', {exact: true}).fill(await phone.readSignInCode(email));
}

export async function getAccountId(phone: Phone): Promise<string> {
  return (await phone.evaluate(({services}) => services.account.accountId))!;
}

/** Applies `fault` to the requests whose URL contains `path`, and to no other. */
export function setRequestFault(
  phone: Phone,
  path: string,
  fault: RequestFault | null,
): Promise<void> {
  return phone.evaluate(
    ({platform}, input) => {
      platform.httpClient.selectFault = ({url}) => (url.includes(input.path) ? input.fault : null);
    },
    {path, fault},
  );
}
