import { bytesToHex } from '@noble/curves/utils.js';
import * as fc from 'fast-check';

import { loadBundledCscaSet } from '@/chip/bundledCscaSet';
import { parseSignatureKey } from '@/chip/crypto/publicKey';
import { parseCertificate } from '@/chip/passive/certificate';
import { parseSecurityObject } from '@/chip/passive/securityObject';
import { verifySecurityObject } from '@/chip/passive/verifySecurityObject';
import { verifyCertificate, verifySigner } from '@/chip/passive/verifySigner';

import { groupByCountry } from '../../../scripts/csca/cscaAssets';
import { readDataBytes, readDataJson } from '../dataDirectory';

function readCertificate(file) {
  return parseCertificate(readDataBytes(`chip/${file}`));
}

function readCscaSet(cscaFile) {
  return cscaFile ? groupByCountry([readCertificate(cscaFile)]) : {};
}

/** `part` must be a view into `bytes`. */
function flipBit(bytes, part, bitIndex) {
  const changed = bytes.slice();
  changed[part.byteOffset - bytes.byteOffset + (bitIndex >> 3)] ^= 1 << (bitIndex & 7);
  return changed;
}

describe.each(readDataJson('chip/sod/expected.json'))('$file', (entry) => {
  const sod = readDataBytes(`chip/${entry.file}`);
  const cscaSet = readCscaSet(entry.csca_file);
  const { content, signedAttributes, signature, signer } = parseSecurityObject(sod);

  test('has the expected status under its own CSCA', () => {
    expect(verifySecurityObject(sod, cscaSet).status).toBe(entry.expected.chain_with_csca_file);
  });

  test('has the expected status under the bundled set', async () => {
    const { status } = verifySecurityObject(sod, await loadBundledCscaSet());

    expect(status).toBe(entry.expected.chain_with_npm_package);
  });

  test('yields its data group hashes', () => {
    const { digests } = verifySecurityObject(sod, cscaSet).hashes;
    const hexDigests = [...digests].map(([groupNumber, digest]) => [
      groupNumber,
      bytesToHex(digest),
    ]);

    expect(Object.fromEntries(hexDigests)).toEqual(entry.data_group_hashes);
  });

  test.each([
    ['a data group hash', content],
    ['a signed attribute', signedAttributes.value],
    ['the signature', signature],
  ])('is invalid after a change to %s', (_, part) => {
    const changed = flipBit(sod, part, 8 * (part.length - 1));

    expect(verifySecurityObject(changed, cscaSet).status).toBe('invalid');
  });

  test('is not valid after a change to any signed bit', () => {
    const parts = [content, signedAttributes.encoding, signature, signer.message, signer.signature];
    const property = fc.property(
      fc.constantFrom(...parts),
      fc.noBias(fc.nat()),
      (part, position) => {
        const changed = flipBit(sod, part, position % (8 * part.length));
        return verifySecurityObject(changed, cscaSet).status !== 'valid';
      },
    );

    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe.each(readDataJson('chip/signer/expected.json'))('$file', (entry) => {
  const signer = readCertificate(entry.file);

  test('verifies under its own CSCA', () => {
    expect(verifySigner(signer, readCscaSet(entry.csca_file))).toEqual({ status: 'valid' });
  });

  test('is not invalid under the bundled set', async () => {
    expect(verifySigner(signer, await loadBundledCscaSet()).status).not.toBe('invalid');
  });
});

describe('irregular CSCAs', () => {
  const entries = readDataJson('chip/irregular-csca/expected.json');

  test.each(entries)('$file yields its public key', ({ file, key }) => {
    const { type } = parseSignatureKey(readCertificate(file).publicKeyInfo);

    expect(type).toBe(key.startsWith('RSA') ? 'rsa' : 'ec');
  });

  test.each(entries)('$file yields its key identifier and validity', (entry) => {
    expect(readCertificate(entry.file)).toMatchObject({
      subjectKeyId: entry.ski,
      validity: { notBefore: entry.not_before, notAfter: entry.not_after },
    });
  });

  test.each(entries.filter(({ kind }) => kind === 'self_signed'))(
    '$file verifies under itself',
    ({ file }) => {
      const certificate = readCertificate(file);

      expect(verifyCertificate(certificate, [certificate])).toBe('valid');
    },
  );
});
