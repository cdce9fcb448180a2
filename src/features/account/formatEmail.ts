const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets a long address wrap before its "@" or a separator of its local part. */
export function formatEmail(email: string): string {
  return email.replace(/[._+](?=.*@)|@/g, `${ZERO_WIDTH_SPACE}$&`);
}
