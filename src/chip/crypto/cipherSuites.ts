/** Symmetric algorithms and key derivation (ICAO Doc 9303 part 11, sections 9.7 and 9.8). */
import { cbc, cmac } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { addPadding } from './padding';
import { computeRetailMac, decryptTripleDes, DES_BLOCK_SIZE, encryptTripleDes } from './tripleDes';

export interface CipherSuite {
  blockSize: number;
  keyLength: number;
  /** CBC mode without padding. The default `iv` is zero. */
  encrypt: (key: Uint8Array, plaintext: Uint8Array, iv?: Uint8Array) => Uint8Array;
  decrypt: (key: Uint8Array, ciphertext: Uint8Array, iv?: Uint8Array) => Uint8Array;
  computeMessageIv: (key: Uint8Array, sequenceCounter: Uint8Array) => Uint8Array;
  /** Pads `message`. */
  computeMac: (key: Uint8Array, message: Uint8Array) => Uint8Array;
  /** The MAC of a PACE token, whose input is padded only for 3DES. */
  computeTokenMac: (key: Uint8Array, message: Uint8Array) => Uint8Array;
}

export interface SessionKeys {
  encryptionKey: Uint8Array;
  macKey: Uint8Array;
}

export const MAC_LENGTH = 8;

const AES_BLOCK_SIZE = 16;
const KEY_COUNTERS = { encryption: 1, mac: 2, password: 3 };

export const TRIPLE_DES: CipherSuite = {
  blockSize: DES_BLOCK_SIZE,
  keyLength: 16,
  encrypt: encryptTripleDes,
  decrypt: decryptTripleDes,
  computeMessageIv: () => new Uint8Array(DES_BLOCK_SIZE),
  computeMac: computeDesMac,
  computeTokenMac: computeDesMac,
};

const SUITES_BY_LAST_ARC: Record<string, CipherSuite> = {
  1: TRIPLE_DES,
  2: createAesSuite(16),
  3: createAesSuite(24),
  4: createAesSuite(32),
};

/** Returns the suite that the last arc of a PACE or Chip Authentication identifier names. */
export function getCipherSuite(protocolOid: string): CipherSuite {
  const suite = SUITES_BY_LAST_ARC[protocolOid.slice(protocolOid.lastIndexOf('.') + 1)];
  if (!suite) throw new Error(`protocol ${protocolOid} has an unsupported cipher`);
  return suite;
}

export function deriveKey(
  { keyLength }: CipherSuite,
  secret: Uint8Array,
  purpose: keyof typeof KEY_COUNTERS,
): Uint8Array {
  const computeDigest = keyLength > sha1.outputLen ? sha256 : sha1;
  const counter = Uint8Array.of(0, 0, 0, KEY_COUNTERS[purpose]);
  return computeDigest(concatBytes(secret, counter)).slice(0, keyLength);
}

export function deriveSessionKeys(suite: CipherSuite, secret: Uint8Array): SessionKeys {
  return {
    encryptionKey: deriveKey(suite, secret, 'encryption'),
    macKey: deriveKey(suite, secret, 'mac'),
  };
}

function createAesSuite(keyLength: number): CipherSuite {
  return {
    blockSize: AES_BLOCK_SIZE,
    keyLength,
    encrypt: (key, plaintext, iv) => createAesCbc(key, iv).encrypt(plaintext),
    decrypt: (key, ciphertext, iv) => createAesCbc(key, iv).decrypt(ciphertext),
    computeMessageIv: (key, sequenceCounter) => createAesCbc(key).encrypt(sequenceCounter),
    computeMac: (key, message) => computeAesMac(key, addPadding(message, AES_BLOCK_SIZE)),
    computeTokenMac: computeAesMac,
  };
}

function createAesCbc(key: Uint8Array, iv?: Uint8Array): ReturnType<typeof cbc> {
  return cbc(key, iv ?? new Uint8Array(AES_BLOCK_SIZE), { disablePadding: true });
}

function computeAesMac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return cmac(message, key).subarray(0, MAC_LENGTH);
}

function computeDesMac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return computeRetailMac(key, addPadding(message, DES_BLOCK_SIZE));
}
