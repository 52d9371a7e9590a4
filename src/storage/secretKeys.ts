import { bytesToHex } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import type { CryptoProvider } from '@/services';

import { defineJsonItem } from './jsonItem';

const KEY_BYTE_COUNT = 32;

const keySchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
const secretKeysSchema = v.object({ databaseKeyHex: keySchema, hashKeyHex: keySchema });

export type SecretKeys = v.InferOutput<typeof secretKeysSchema>;

/** Both keys share one keychain item, so termination cannot leave only one of them stored. */
export const secretKeysItem = defineJsonItem('doorlamp.keys', secretKeysSchema);

export function generateSecretKeys({ getRandomBytes }: CryptoProvider): SecretKeys {
  return {
    databaseKeyHex: bytesToHex(getRandomBytes(KEY_BYTE_COUNT)),
    hashKeyHex: bytesToHex(getRandomBytes(KEY_BYTE_COUNT)),
  };
}
