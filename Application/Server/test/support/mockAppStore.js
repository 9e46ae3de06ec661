import 'reflect-metadata';
import {KeyObject} from 'node:crypto';
import * as x509 from '@peculiar/x509';
import jwt from 'jsonwebtoken';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};

// Apple marks the certificates that may sign for the App Store with these extensions.
const marker = id => new x509.Extension(id, false, new Uint8Array([5, 0]));
const INTERMEDIATE = marker('1.2.840.113635.100.6.2.1');
const RECEIPT_SIGNER = marker('1.2.840.113635.100.6.11.1');
const AUTHORITY = new x509.BasicConstraintsExtension(true, undefined, true);

export const OUR_APP = {bundleId: 'com.example.kerbsight', appAppleId: 1234567890};

async function issue(name, issuer, fields) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    ...fields,
  });
  return {keys, certificate};
}

/** A three-certificate chain shaped like the App Store's. `leaf` changes the signing certificate. */
export async function createMockAppStore(leaf) {
  const root = await issue('Root', null, {extensions: [AUTHORITY]});
  const middle = await issue('Intermediate', root, {extensions: [AUTHORITY, INTERMEDIATE]});
  const signer = await issue('Signer', middle, {extensions: [RECEIPT_SIGNER], ...leaf});
  const x5c = [signer, middle, root].map(({certificate}) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    sign: (changes, key = KeyObject.from(signer.keys.privateKey)) =>
      jwt.sign(
        {
          ...OUR_APP,
          receiptType: 'Production',
          receiptCreationDate: Date.parse('2026-06-01'),
          appTransactionId: '704512345678901234',
          applicationVersion: '300',
          originalApplicationVersion: '9',
          originalPurchaseDate: Date.parse('2024-05-18'),
          ...changes,
        },
        key,
        {algorithm: 'ES256', header: {x5c}, noTimestamp: true},
      ),
  };
}
