import type {Phone} from '../support/Phone';

/** Starts on Home. */
export async function openPrivacy(phone: Phone): Promise<void> {
  await phone.getButton('Settings').click();
  await phone.getButton('Privacy').click();
}
