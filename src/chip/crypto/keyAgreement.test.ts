import { createECDH } from 'node:crypto';

import { bytesToHex, numberToVarBytesBE } from '@noble/curves/utils.js';

import domainParameters from './domainParameters.json';
import { createModpGroup, getStandardGroup } from './keyAgreement';

// 4 generates the subgroup of order 131.
const smallGroup = createModpGroup(263n, 4n, 131n);

test.each(domainParameters.curves)(
  'parameter ID $parameterId is $name of OpenSSL',
  ({ name, parameterId }) => {
    const group = getStandardGroup(parameterId);
    const privateKey = group.order - 2n;
    const reference = createECDH(name);
    reference.setPrivateKey(numberToVarBytesBE(privateKey));

    expect(bytesToHex(group.multiply(group.generator, privateKey))).toBe(
      reference.getPublicKey('hex'),
    );
  },
);

test.each([0, 1, 2])('the generator of DH group %i has the stated order', (parameterId) => {
  const group = getStandardGroup(parameterId);

  expect(group.multiply(group.generator, group.order)).toEqual(Uint8Array.of(1));
});

test('a DH shared secret keeps its leading zero', () => {
  expect(smallGroup.computeSharedSecret(Uint8Array.of(4), 2n)).toEqual(Uint8Array.of(0, 16));
});

test('an ECDH shared secret keeps its leading zero', () => {
  const group = getStandardGroup(18);

  expect(bytesToHex(group.computeSharedSecret(group.generator, 1n))).toMatch(/^00c6858e/);
});

test.each([0, 1, 5, 262, 267])('rejects the DH element %i', (element) => {
  expect(() => smallGroup.validateElement(numberToVarBytesBE(element))).toThrow(
    'not in the DH group',
  );
});

test('rejects a point of another curve', () => {
  expect(() => getStandardGroup(12).validateElement(getStandardGroup(13).generator)).toThrow(
    'not on curve',
  );
});
