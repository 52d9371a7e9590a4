/** Basic Access Control (ICAO Doc 9303 part 11, section 4.3). */
import { bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { type Channel, executeCommand } from '../apdu/channel';
import { INS } from '../apdu/command';
import { MacError, SecureMessaging } from '../apdu/secureMessaging';
import { xorBytes } from '../bytes';
import {
  deriveSessionKeys,
  MAC_LENGTH,
  type SessionKeys,
  TRIPLE_DES,
} from '../crypto/cipherSuites';
import { type Credentials, hashPassword } from './credentials';

/** The random values that one party contributes. */
interface BacShare {
  nonce: Uint8Array;
  keyMaterial: Uint8Array;
}

export const NONCE_LENGTH = 8;
export const KEY_SEED_LENGTH = 16;

const GET_CHALLENGE = { ins: INS.getChallenge, parameters: 0, responseLength: NONCE_LENGTH };

export async function performBac(
  channel: Channel,
  { password, getRandomBytes }: Credentials,
): Promise<SecureMessaging> {
  const chipNonce = await executeCommand(channel, GET_CHALLENGE);
  if (chipNonce.length !== NONCE_LENGTH) {
    throw new Error(`challenge must be ${NONCE_LENGTH} bytes, received ${chipNonce.length}`);
  }
  const terminal = {
    nonce: getRandomBytes(NONCE_LENGTH),
    keyMaterial: getRandomBytes(KEY_SEED_LENGTH),
  };
  const data = encryptShare(password, terminal, chipNonce);
  const cryptogram = await executeCommand(channel, {
    ins: INS.externalAuthenticate,
    parameters: 0,
    data,
    responseLength: data.length,
  });
  return createBacMessaging(decryptShare(password, cryptogram, terminal.nonce), terminal);
}

export function encryptShare(password: string, share: BacShare, peerNonce: Uint8Array): Uint8Array {
  const { encryptionKey, macKey } = deriveAccessKeys(password);
  const plaintext = concatBytes(share.nonce, peerNonce, share.keyMaterial);
  const ciphertext = TRIPLE_DES.encrypt(encryptionKey, plaintext);
  return concatBytes(ciphertext, TRIPLE_DES.computeMac(macKey, ciphertext));
}

/** Returns the peer's share. Throws unless `cryptogram` is authentic and repeats `ownNonce`. */
export function decryptShare(
  password: string,
  cryptogram: Uint8Array,
  ownNonce: Uint8Array,
): BacShare {
  const { encryptionKey, macKey } = deriveAccessKeys(password);
  const ciphertext = cryptogram.subarray(0, -MAC_LENGTH);
  const mac = cryptogram.subarray(-MAC_LENGTH);
  if (!equalBytes(mac, TRIPLE_DES.computeMac(macKey, ciphertext))) throw new MacError();

  const plaintext = TRIPLE_DES.decrypt(encryptionKey, ciphertext);
  if (!equalBytes(plaintext.subarray(NONCE_LENGTH, -KEY_SEED_LENGTH), ownNonce)) {
    throw new Error('cryptogram does not repeat the nonce');
  }
  return {
    nonce: plaintext.subarray(0, NONCE_LENGTH),
    keyMaterial: plaintext.subarray(-KEY_SEED_LENGTH),
  };
}

export function createBacMessaging(chip: BacShare, terminal: BacShare): SecureMessaging {
  const keys = deriveSessionKeys(TRIPLE_DES, xorBytes(chip.keyMaterial, terminal.keyMaterial));
  const counter = concatBytes(chip.nonce.subarray(-4), terminal.nonce.subarray(-4));
  return new SecureMessaging(TRIPLE_DES, keys, bytesToNumberBE(counter));
}

function deriveAccessKeys(password: string): SessionKeys {
  return deriveSessionKeys(TRIPLE_DES, hashPassword(password).subarray(0, KEY_SEED_LENGTH));
}
