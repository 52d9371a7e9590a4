/** Secure messaging data objects (ICAO Doc 9303 part 11, section 9.8). */
import { concatBytes, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { decodeTlvList, encodeTlv, findByTag, type Tlv } from '../asn1/tlv';
import { NO_BYTES } from '../bytes';
import { type CipherSuite, MAC_LENGTH, type SessionKeys } from '../crypto/cipherSuites';
import { addPadding, removePadding } from '../crypto/padding';

interface PlainMessage {
  /** The instruction of the exchange. An odd one selects the other cryptogram tag. */
  ins: number;
  data: Uint8Array;
  /** The encoded Le or status object, which is authenticated but not encrypted. */
  trailer: Uint8Array;
}

export const SM_TAG = {
  oddCryptogram: 0x85,
  cryptogram: 0x87,
  mac: 0x8e,
  responseLength: 0x97,
  status: 0x99,
};

const PADDING_INDICATOR = Uint8Array.of(0x01);
const MAC_OBJECT_LENGTH = 2 + MAC_LENGTH;

export class MacError extends Error {
  constructor() {
    super('secure messaging MAC is missing or wrong');
    this.name = 'MacError';
  }
}

/** Session keys and their send sequence counter. `header` is given for commands only. */
export class SecureMessaging {
  private readonly suite: CipherSuite;
  private readonly keys: SessionKeys;
  private sequenceCounter: bigint;

  constructor(suite: CipherSuite, keys: SessionKeys, sequenceCounter = 0n) {
    this.suite = suite;
    this.keys = keys;
    this.sequenceCounter = sequenceCounter;
  }

  wrapMessage({ ins, data, trailer }: PlainMessage, header?: Uint8Array): Uint8Array {
    const counter = this.incrementCounter();
    const objects = concatBytes(this.encryptData(counter, ins, data), trailer);
    return concatBytes(objects, this.encodeMac(counter, objects, header));
  }

  /** Throws a `MacError` before it parses anything that is not authentic. */
  unwrapMessage(body: Uint8Array, header?: Uint8Array): { data: Uint8Array; objects: Tlv[] } {
    const counter = this.incrementCounter();
    const authenticated = body.subarray(0, -MAC_OBJECT_LENGTH);
    const expectedMac = this.encodeMac(counter, authenticated, header);
    if (!equalBytes(body.subarray(-MAC_OBJECT_LENGTH), expectedMac)) throw new MacError();

    const objects = decodeTlvList(authenticated);
    return { data: this.decryptData(counter, objects), objects };
  }

  private incrementCounter(): Uint8Array {
    this.sequenceCounter += 1n;
    return numberToBytesBE(this.sequenceCounter, this.suite.blockSize);
  }

  private encodeMac(counter: Uint8Array, objects: Uint8Array, header?: Uint8Array): Uint8Array {
    const paddedHeader = header ? addPadding(header, this.suite.blockSize) : NO_BYTES;
    const message = concatBytes(counter, paddedHeader, objects);
    return encodeTlv(SM_TAG.mac, this.suite.computeMac(this.keys.macKey, message));
  }

  private encryptData(counter: Uint8Array, ins: number, data: Uint8Array): Uint8Array {
    if (data.length === 0) return NO_BYTES;
    const { suite, keys } = this;
    const iv = suite.computeMessageIv(keys.encryptionKey, counter);
    const ciphertext = suite.encrypt(keys.encryptionKey, addPadding(data, suite.blockSize), iv);
    return ins % 2 === 1
      ? encodeTlv(SM_TAG.oddCryptogram, ciphertext)
      : encodeTlv(SM_TAG.cryptogram, PADDING_INDICATOR, ciphertext);
  }

  private decryptData(counter: Uint8Array, objects: Tlv[]): Uint8Array {
    const ciphertext =
      findByTag(objects, SM_TAG.cryptogram)?.value.subarray(PADDING_INDICATOR.length) ??
      findByTag(objects, SM_TAG.oddCryptogram)?.value;
    if (!ciphertext?.length) return NO_BYTES;
    const { suite, keys } = this;
    const iv = suite.computeMessageIv(keys.encryptionKey, counter);
    return removePadding(suite.decrypt(keys.encryptionKey, ciphertext, iv));
  }
}
