import { generateKeyPairSync } from 'node:crypto';
import { DAY_MS } from '@intray/rules/limits.js';
import forge from 'node-forge';

const IP_ADDRESS_NAME_TYPE = 7;

/** Returns a new self-signed `{cert, key}` in PEM for `ipAddresses`. */
export function createCertificate(ipAddresses) {
  const encoding = { type: 'pkcs1', format: 'pem' };
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: encoding,
    privateKeyEncoding: encoding,
  });
  const names = [{ name: 'commonName', value: 'Intray test' }];
  const altNames = ipAddresses.map((ip) => ({ type: IP_ADDRESS_NAME_TYPE, ip }));

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + DAY_MS);
  certificate.setSubject(names);
  certificate.setIssuer(names);
  certificate.setExtensions([{ name: 'subjectAltName', altNames }]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { cert: forge.pki.certificateToPem(certificate), key: privateKey };
}
