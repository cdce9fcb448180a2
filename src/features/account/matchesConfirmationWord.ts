/** Ignores letter case and spaces, which phone keyboards add by themselves. */
export function matchesConfirmationWord(text: string, word: string): boolean {
  return text.replace(/\s/g, '').toLowerCase() === word.toLowerCase();
}
