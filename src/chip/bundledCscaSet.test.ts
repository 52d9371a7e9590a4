import summary from '@assets/csca/summary.json';

import { loadBundledCscaSet } from './bundledCscaSet';
import { parseSignatureKey } from './crypto/publicKey';
import { decodeCertificate } from './passive/certificate';
import { tryOrNull } from './tryOrNull';

async function loadCertificates() {
  return Object.values(await loadBundledCscaSet()).flat();
}

test('the summary counts the bundled certificates', async () => {
  expect(await loadCertificates()).toHaveLength(summary.certificateCount);
});

test('every bundled certificate has a supported key', async () => {
  const isSupported = (encoded) =>
    tryOrNull(() => parseSignatureKey(decodeCertificate(encoded).publicKeyInfo));

  expect((await loadCertificates()).filter((encoded) => !isSupported(encoded))).toEqual([]);
});

test.each(['UAT-CSCA-India', 'Mock CSCA'])('the test root %s is not bundled', async (name) => {
  const hasName = (encoded) => Buffer.from(encoded, 'base64').includes(name);

  expect((await loadCertificates()).filter(hasName)).toEqual([]);
});
