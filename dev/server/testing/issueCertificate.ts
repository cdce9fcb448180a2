import {generateKeyPairSync, type KeyPairKeyObjectResult} from 'node:crypto';

import jsrsasign from 'jsrsasign';

interface Party {
  name: string;
  keys: KeyPairKeyObjectResult;
}

export function createParty(name: string): Party {
  return {name, keys: generateKeyPairSync('ec', {namedCurve: 'P-256'})};
}

export function exportPrivateKey({keys}: Party): string {
  return keys.privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
}

/** Returns an X.509 certificate in DER. `extensions` are in jsrsasign's format. */
export function issueCertificate(
  subject: Party,
  issuer: Party,
  extensions: {extname: string}[],
): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: {int: 1},
    subject: {str: `/CN=${subject.name}`},
    issuer: {str: `/CN=${issuer.name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.keys.publicKey.export({type: 'spki', format: 'pem'}).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(issuer),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}
