import {createParty, issueCertificate} from '../../server/testing/issueCertificate';
import {signJwt} from './signJwt';

/** The marker extensions that Apple's verifier requires. */
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = '0500';
const CA_EXTENSION = {extname: 'basicConstraints', cA: true};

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
