import {randomInt} from 'node:crypto';

/** Draws each character uniformly, from a cryptographically secure source. */
export function generateRandomString(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
