import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

export async function openFamilyTab(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', {name: 'Family'}).click();
}

/** Starts on the Family tab of an account without a display name. Returns the code as shown. */
export async function createInviteCode(owner: Phone, displayName: string): Promise<string> {
  await owner.getButton(/^Invite by code/).click();
  await owner.page.getByLabel('Your name', {exact: true}).fill(displayName);
  await owner.getButton('Create code').click();
  return owner.page.getByTestId('invite-code').innerText();
}

/** Starts on the Family tab of an account without a display name. */
export async function enterInviteCode(
  viewer: Phone,
  code: string,
  displayName: string,
): Promise<void> {
  await viewer.getButton(/^Enter a code/).click();
  await viewer.page.getByLabel('Invite code').fill(code);
  await viewer.page.getByLabel('Your name', {exact: true}).fill(displayName);
  await viewer.getButton('Follow').click();
  await expect(viewer.page.getByRole('dialog')).toBeHidden();
}

/** Both phones have new accounts. It leaves `owner` on Home and `viewer` on the Family tab. */
export async function connectFamily(owner: Phone, viewer: Phone): Promise<void> {
  await openFamilyTab(owner);
  const code = await createInviteCode(owner, 'Marina');
  await owner.getButton('Done').click();
  await owner.page.getByRole('tab', {name: 'Home'}).click();

  await openFamilyTab(viewer);
  await enterInviteCode(viewer, code.toLowerCase().replaceAll('-', ' '), 'João');
}
