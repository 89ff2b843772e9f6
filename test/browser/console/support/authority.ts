import { X509Certificate } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generate } from 'selfsigned';

const KEY = { keyType: 'ec', algorithm: 'sha256' } as const;

/** A new certificate authority, and the files of a certificate that it issued for 127.0.0.1. */
export async function createAuthority(folder: string) {
  const authority = await generate([{ name: 'commonName', value: 'Toeboard test authority' }], {
    ...KEY,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const server = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    ...KEY,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
  const certFile = path.join(folder, 'cert.pem');
  const keyFile = path.join(folder, 'key.pem');
  await Promise.all([writeFile(certFile, server.cert), writeFile(keyFile, server.private)]);
  return { root: authority.cert, certFile, keyFile };
}

/** A throwaway Chromium profile with this root as a trust anchor. Every check still runs. */
export async function createTrustingProfile(folder: string, root: string) {
  const anchors = [new X509Certificate(root).raw.toString('base64')];
  await mkdir(path.join(folder, 'Default'), { recursive: true });
  await writeFile(
    path.join(folder, 'Default', 'Preferences'),
    JSON.stringify({ certificates: { ca_certificates: anchors } }),
  );
  return folder;
}
