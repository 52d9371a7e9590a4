/** Two-key 3DES in CBC mode. Every input is a whole number of blocks. */
import { createDecryptionCipher, createEncryptionCipher, type DesCipher } from 'node-forge/lib/des';
import { createBuffer } from 'node-forge/lib/util';

import { decodeLatin1, encodeLatin1 } from '../bytes';

export const DES_BLOCK_SIZE = 8;

const ZERO_IV = new Uint8Array(DES_BLOCK_SIZE);

export function encryptTripleDes(
  key: Uint8Array,
  plaintext: Uint8Array,
  iv: Uint8Array = ZERO_IV,
): Uint8Array {
  return runCipher(createEncryptionCipher(expandKey(key), 'CBC'), plaintext, iv);
}

export function decryptTripleDes(
  key: Uint8Array,
  ciphertext: Uint8Array,
  iv: Uint8Array = ZERO_IV,
): Uint8Array {
  return runCipher(createDecryptionCipher(expandKey(key), 'CBC'), ciphertext, iv);
}

/** ISO 9797-1 MAC algorithm 3: single DES over all blocks but the last, which takes 3DES. */
export function computeRetailMac(key: Uint8Array, message: Uint8Array): Uint8Array {
  const singleDes = createEncryptionCipher(getFirstKey(key), 'CBC');
  const chain = runCipher(singleDes, message.subarray(0, -DES_BLOCK_SIZE), ZERO_IV);
  const iv = chain.length > 0 ? chain.subarray(-DES_BLOCK_SIZE) : ZERO_IV;
  return encryptTripleDes(key, message.subarray(-DES_BLOCK_SIZE), iv);
}

function getFirstKey(key: Uint8Array): string {
  return decodeLatin1(key.subarray(0, 8));
}

function expandKey(key: Uint8Array): string {
  return decodeLatin1(key) + getFirstKey(key);
}

function runCipher(cipher: DesCipher, input: Uint8Array, iv: Uint8Array): Uint8Array {
  cipher.start(decodeLatin1(iv));
  // `finish` is not called, because it would apply PKCS #7 padding.
  cipher.update(createBuffer(decodeLatin1(input)));
  return encodeLatin1(cipher.output.getBytes());
}
