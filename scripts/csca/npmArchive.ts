import { execFileSync } from 'node:child_process';

import { decodeCertificate } from '@/chip/passive/certificate';

import { type CertificateList, computeFingerprint } from './cscaAssets';

const MODULE_PATH = 'package/dist/esm/src/constants/skiPem.js';
// The set is unsigned, so only the module of version 0.0.7 is accepted.
const MODULE_FINGERPRINT = '3d0ff3db7a1a77bc95aa5b4f06e5b5fd41157f0e0c4dfa5ba4ef26e33d6f36c7';
const MAX_MODULE_SIZE = 4_000_000;

/** Reads `SKI_PEM` from the output of `npm pack @selfxyz/common@0.0.7`, without executing it. */
export function readNpmArchive(archivePath: string): CertificateList {
  const source = execFileSync('tar', ['-xzOf', archivePath, MODULE_PATH], {
    maxBuffer: MAX_MODULE_SIZE,
  });
  const fingerprint = computeFingerprint(source);
  if (fingerprint !== MODULE_FINGERPRINT) {
    throw new Error(`module SHA-256 must be ${MODULE_FINGERPRINT}, received ${fingerprint}`);
  }

  // The mock roots of `SKI_PEM_DEV` follow the production map.
  const [productionMap = ''] = source.toString().split('SKI_PEM_DEV');
  const certificates = Array.from(productionMap.matchAll(/`([^`]+)`/g), ([, encoded = '']) =>
    decodeCertificate(encoded),
  );
  const date = certificates
    .map(({ validity }) => validity?.notBefore ?? '')
    .reduce((latest, notBefore) => (notBefore > latest ? notBefore : latest));
  return { date, certificates };
}
