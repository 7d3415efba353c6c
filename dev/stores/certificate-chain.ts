import { KeyObject } from 'node:crypto';

import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

// Apple's verifier requires these marker extensions.
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';

export interface CertificateChain {
  rootCertificate: Buffer;
  /** The leaf, the intermediate and the root, as in a JWS header. */
  x5c: string[];
  leafPrivateKey: KeyObject;
}

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** The certificate is self-signed when `issuer` is omitted. */
async function createIdentity(
  subject: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      extensions,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: KEY_ALGORITHM,
    },
    crypto,
  );
  return { certificate, privateKey };
}

/** Generates, in memory, a chain with the structure of the App Store's. */
export async function generateCertificateChain(ocspUrl?: string): Promise<CertificateChain> {
  const ocspExtensions = ocspUrl ? [new AuthorityInfoAccessExtension({ ocsp: ocspUrl })] : [];
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await createIdentity('CN=Stand-in Root', [authorityExtension]);
  const intermediate = await createIdentity(
    'CN=Stand-in Intermediate',
    [authorityExtension, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL), ...ocspExtensions],
    root,
  );
  const leaf = await createIdentity(
    'CN=Stand-in Signer',
    [new Extension(APPLE_RECEIPT_SIGNING_OID, false, DER_NULL), ...ocspExtensions],
    intermediate,
  );
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64')),
    leafPrivateKey: KeyObject.from(leaf.privateKey),
  };
}
