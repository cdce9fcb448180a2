import {type KeyObject, sign} from 'node:crypto';

/** `header.alg` must be ES256 or RS256, as `privateKey` requires. */
export function signJwt(header: object, payload: object, privateKey: KeyObject): string {
  const content = [header, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}
