import {generateKeyPairSync, type KeyPairKeyObjectResult} from 'node:crypto';

import jsrsasign from 'jsrsasign';

import {signJwt} from './signJwt';

/** The marker extensions that Apple's verifier requires. */
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = '0500';
const CA_EXTENSION = {extname: 'basicConstraints', cA: true};

interface Party {
  name: string;
  keys: KeyPairKeyObjectResult;
}

function createParty(name: string): Party {
  return {name, keys: generateKeyPairSync('ec', {namedCurve: 'P-256'})};
}

function issueCertificate(subject: Party, issuer: Party, extensions: {extname: string}[]): Buffer {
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
    cakey: issuer.keys.privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** A new root, intermediate and leaf in the shape of the chain that signs App Store data. */
export class TestCertificateChain {
  readonly rootCertificate: Buffer;

  private readonly leaf = createParty('Test leaf');
  private readonly certificates: Buffer[];

  constructor() {
    const root = createParty('Test root');
    const intermediate = createParty('Test intermediate');
    const createMarker = (oid: string): {extname: string; extn: string} => ({
      extname: oid,
      extn: ASN1_NULL,
    });
    this.rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
    this.certificates = [
      issueCertificate(this.leaf, intermediate, [createMarker(LEAF_OID)]),
      issueCertificate(intermediate, root, [CA_EXTENSION, createMarker(INTERMEDIATE_OID)]),
      this.rootCertificate,
    ];
  }

  signPayload(payload: object): string {
    const x5c = this.certificates.map(certificate => certificate.toString('base64'));
    return signJwt({alg: 'ES256', x5c}, payload, this.leaf.keys.privateKey);
  }
}
