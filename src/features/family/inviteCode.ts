/** "ABCDEF234" gives "ABC-DEF-234". */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{3})(?=.)/g, '$1-');
}

/** Messaging apps copy a whole message. Returns the formatted code in `text`, or else `text`. */
export function extractInviteCode(text: string): string {
  return /\b[A-Z\d]{3}-[A-Z\d]{3}-[A-Z\d]{3}\b/.exec(text)?.[0] ?? text;
}
