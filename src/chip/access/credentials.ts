import { sha1 } from '@noble/hashes/legacy.js';

import { encodeLatin1, type GetRandomBytes } from '../bytes';

export interface Credentials {
  /** The MRZ information: number, birth date and expiry, each with its check digit. */
  password: string;
  getRandomBytes: GetRandomBytes;
}

export function hashPassword(password: string): Uint8Array {
  return sha1(encodeLatin1(password));
}
