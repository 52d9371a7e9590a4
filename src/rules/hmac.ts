import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { CryptoProvider } from '@/services';

const BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

type Digest = CryptoProvider['digestSha256'];

/** Resolves to the hexadecimal HMAC of `text` under this installation's secret key. */
export type KeyedHash = (text: string) => Promise<string>;

export function createKeyedHash(digest: Digest, key: Uint8Array): KeyedHash {
  return async (text) => bytesToHex(await computeHmacSha256(digest, key, utf8ToBytes(text)));
}

/** RFC 2104 over the platform's SHA-256, because expo-crypto has no HMAC. */
export async function computeHmacSha256(
  digest: Digest,
  key: Uint8Array,
  message: Uint8Array,
): Promise<Uint8Array> {
  const keyBlock = new Uint8Array(BLOCK_BYTE_COUNT);
  keyBlock.set(key.length > BLOCK_BYTE_COUNT ? await digest(key) : key);
  const innerKey = keyBlock.map((byte) => byte ^ INNER_PAD);
  const outerKey = keyBlock.map((byte) => byte ^ OUTER_PAD);
  return digest(concatBytes(outerKey, await digest(concatBytes(innerKey, message))));
}
