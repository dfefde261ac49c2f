import 'reflect-metadata';
import { KeyObject, sign, verify, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

export function signJwt(header: object, payload: object, key: KeyObject): string {
  const input = `${encode(header)}.${encode(payload)}`;
  const signature = sign('sha256', Buffer.from(input), { key, dsaEncoding: 'ieee-p1363' });
  return `${input}.${signature.toString('base64url')}`;
}

/** The claims of a JWT that this key signed, or undefined. */
export function readJwt(token: string, key: KeyObject): Record<string, unknown> | undefined {
  const [header = '', payload = '', signature = ''] = token.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : undefined;
}

/** The token with other claims under its old signature. */
export function tamper(token: string, change: object): string {
  const [header, payload = '', signature] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return `${header}.${encode({ ...claims, ...change })}.${signature}`;
}

const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const marker = (oid: string) => new x509.Extension(oid, false, new Uint8Array([5, 0]));

type Issuer = { certificate: x509.X509Certificate; keys: webcrypto.CryptoKeyPair };

async function issue(name: string, extensions: x509.Extension[], issuer?: Issuer): Promise<Issuer> {
  const keys = await webcrypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2200-01-01'),
    signingAlgorithm: algorithm,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { certificate, keys };
}

/** A chain shaped like the App Store's: root, intermediate and leaf, with Apple's two markers. */
export async function mintChain(ocspUrl: string) {
  const authority = new x509.BasicConstraintsExtension(true);
  const ocsp = new x509.AuthorityInfoAccessExtension({ ocsp: ocspUrl });
  const root = await issue('Test Root', [authority]);
  const intermediate = await issue(
    'Test Intermediate',
    [authority, ocsp, marker('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await issue('Test Leaf', [ocsp, marker('1.2.840.113635.100.6.11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const key = KeyObject.from(leaf.keys.privateKey);
  return {
    rootPem: root.certificate.toString('pem'),
    sign: (payload: object) => signJwt({ alg: 'ES256', x5c }, payload, key),
  };
}
export type Chain = Awaited<ReturnType<typeof mintChain>>;
