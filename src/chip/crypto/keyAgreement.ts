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
  add: (left: Uint8Array, right: Uint8Array) => Uint8Array;
  multiply: (element: Uint8Array, scalar: bigint) => Uint8Array;
  /** The secret has a fixed length: its leading zero bytes are input to key derivation. */
  computeSharedSecret: (publicKey: Uint8Array, privateKey: bigint) => Uint8Array;
}

export interface KeyPair {
  privateKey: bigint;
  publicKey: Uint8Array;
}

// Makes the bias of the modular reduction negligible (FIPS 186-4, appendix B.4.1).
const EXTRA_RANDOM_BYTE_COUNT = 8;

export function createCurveGroup(curve: Curve): Group {
  return {
    type: 'ecdh',
    generator: curve.BASE.toBytes(false),
    order: curve.Fn.ORDER,
    validateElement: (element) => curve.fromBytes(element).toBytes(false),
    add: (left, right) => curve.fromBytes(left).add(curve.fromBytes(right)).toBytes(false),
    // Constant-time, but not blinded on Hermes: every private key is discarded after one exchange.
    multiply: (element, scalar) => curve.fromBytes(element).multiply(scalar).toBytes(false),
    computeSharedSecret: (publicKey, privateKey) =>
      curve.Fp.toBytes(curve.fromBytes(publicKey).multiply(privateKey).x),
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
    add: (left, right) =>
      numberToVarBytesBE(field.mul(bytesToNumberBE(left), bytesToNumberBE(right))),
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

export function generateKeyPair(group: Group, getRandomBytes: GetRandomBytes): KeyPair {
  const byteCount = numberToVarBytesBE(group.order).length + EXTRA_RANDOM_BYTE_COUNT;
  const privateKey = bytesToNumberBE(getRandomBytes(byteCount)) % group.order;
  return { privateKey, publicKey: group.multiply(group.generator, privateKey) };
}
