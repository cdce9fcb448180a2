/**
 * Identifies the consent statement that the app shows at sign-in and on the Privacy screen. Increase
 * it when that text changes in meaning, so that each record names the text that the user saw.
 */
export const CONSENT_VERSION = 1;

/** Whether the account's recordings and live position may be sent to the server. */
export function hasBackupConsent(account: {consentVersion: number | null}): boolean {
  return account.consentVersion !== null;
}
