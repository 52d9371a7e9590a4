import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

import type { CryptoProvider } from '@/services';

import { defineJsonItem } from './jsonItem';

const KEY_BYTE_COUNT = 32;

const keySchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const secretKeysSchema = z.object({ databaseKeyHex: keySchema, hashKeyHex: keySchema });

export type SecretKeys = z.infer<typeof secretKeysSchema>;

/** Both keys share one keychain item, so termination cannot leave only one of them stored. */
export const secretKeysItem = defineJsonItem('doorlamp.keys', secretKeysSchema);

export function generateSecretKeys({ getRandomBytes }: CryptoProvider): SecretKeys {
  return {
    databaseKeyHex: bytesToHex(getRandomBytes(KEY_BYTE_COUNT)),
    hashKeyHex: bytesToHex(getRandomBytes(KEY_BYTE_COUNT)),
  };
}
