/** ECDH and DH behind one interface (ICAO Doc 9303 part 11, sections 9.4 to 9.6). */
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';

import type { GetRandomBytes } from '../bytes';
import { createField } from './barrett';
import { type Curve, getCurve } from './curves';
import domainParameters from './domainParameters.json';

/** A cyclic group in additive notation. Elements are in their APDU encoding. */
export interface Group {
  type: 'ecdh' | 'dh';
  generator: Uint8Array;
  order: bigint;
  /** Returns the canonical encoding of a received element. Throws when it is not in the group. */
  validateElement: (element: Uint8Array) => Uint8Array;
  /** Returns `element` + `nonce` × generator. Its time depends on `nonce`, which is short. */
  addGeneratorMultiple: (element: Uint8Array, nonce: bigint) => Uint8Array;
  multiply: (element: Uint8Array, scalar: bigint) => Uint8Array;
  /** The secret has a fixed length: its leading zero bytes are input to key derivation. */
  computeSharedSecret: (publicKey: Uint8Array, privateKey: bigint) => Uint8Array;
}

interface KeyPair {
  privateKey: bigint;
  publicKey: Uint8Array;
}

// Makes the bias of the modular reduction negligible (FIPS 186-4, appendix B.4.1).
const EXTRA_RANDOM_BYTE_COUNT = 8;

export function createCurveGroup(curve: Curve): Group {
  const generator = curve.BASE.toBytes(false);
  const decodePoint = (element: Uint8Array): Curve['BASE'] =>
    element === generator ? curve.BASE : curve.fromBytes(element);
  return {
    type: 'ecdh',
    generator,
    order: curve.Fn.ORDER,
    validateElement: (element) => decodePoint(element).toBytes(false),
    addGeneratorMultiple: (element, nonce) =>
      decodePoint(element).add(curve.BASE.multiplyUnsafe(nonce)).toBytes(false),
    // Scalars are not blinded on Hermes: every private key is discarded after one exchange.
    multiply: (element, scalar) => decodePoint(element).multiply(scalar).toBytes(false),
    computeSharedSecret: (publicKey, privateKey) =>
      curve.Fp.toBytes(decodePoint(publicKey).multiply(privateKey).x),
  };
}

export function createModpGroup(prime: bigint, generator: bigint, order: bigint): Group {
  const field = createField(prime);
  return {
    type: 'dh',
    generator: numberToVarBytesBE(generator),
    order,
    validateElement: (element) => {
      const value = bytesToNumberBE(element);
      const isInGroup = value > 1n && value < prime - 1n && field.pow(value, order) === 1n;
      if (!isInGroup) throw new Error('public key is not in the DH group');
      return numberToVarBytesBE(value);
    },
    addGeneratorMultiple: (element, nonce) =>
      numberToVarBytesBE(field.mul(bytesToNumberBE(element), field.pow(generator, nonce))),
    multiply: (element, scalar) => numberToVarBytesBE(field.pow(bytesToNumberBE(element), scalar)),
    computeSharedSecret: (publicKey, privateKey) =>
      field.toBytes(field.pow(bytesToNumberBE(publicKey), privateKey)),
  };
}

/** Throws when `parameterId` is reserved or proprietary. */
export function getStandardGroup(parameterId: number): Group {
  const modp = domainParameters.modpGroups.find((group) => group.parameterId === parameterId);
  return modp
    ? createModpGroup(BigInt(modp.p), BigInt(modp.g), BigInt(modp.q))
    : createCurveGroup(getCurve((curve) => curve.parameterId === parameterId));
}

export function generateKeyPair(
  group: Group,
  getRandomBytes: GetRandomBytes,
  generator = group.generator,
): KeyPair {
  const byteCount = numberToVarBytesBE(group.order).length + EXTRA_RANDOM_BYTE_COUNT;
  const privateKey = bytesToNumberBE(getRandomBytes(byteCount)) % group.order;
  return { privateKey, publicKey: group.multiply(generator, privateKey) };
}
