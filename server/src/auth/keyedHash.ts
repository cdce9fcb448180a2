import {createHmac, timingSafeEqual} from 'node:crypto';

/** HMAC-SHA-256 in base64url. `purpose` keeps a hash of one kind from passing as another. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
}

/** Compares in constant time. */
export function areHashesEqual(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}

/** Stands for `email` in the rows that exist before its account does. */
export function computeEmailHash(secret: string, email: string): string {
  return computeKeyedHash(secret, 'email', email);
}
