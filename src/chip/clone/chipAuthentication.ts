/** Chip Authentication (ICAO Doc 9303 part 11, section 6.2). */
import { numberToVarBytesBE } from '@noble/curves/utils.js';

import type { Session } from '../access/session';
import type { Channel } from '../apdu/channel';
import type { Command } from '../apdu/command';
import {
  buildGeneralAuthenticate,
  buildManageEnvironment,
  buildSelectFile,
  MSE_MODE,
  MSE_TAG,
} from '../apdu/commandBuilders';
import { STATUS } from '../apdu/response';
import { MacError, SecureMessaging } from '../apdu/secureMessaging';
import { encodeTlv } from '../asn1/tlv';
import { encodeOid } from '../asn1/values';
import { type GetRandomBytes, NO_BYTES } from '../bytes';
import type { KeyProof } from '../chipData';
import { deriveSessionKeys, TRIPLE_DES } from '../crypto/cipherSuites';
import { generateKeyPair } from '../crypto/keyAgreement';
import { DATA_GROUP, getDataGroupFileId } from '../files/fileIds';
import type { ChipKey } from './chipKey';

type AttemptResult = 'proven' | 'wrongMac' | 'refused';

const EPHEMERAL_KEY_TAG = 0x80;
// One wrong MAC can be a transmission error.
const ATTEMPT_COUNT = 2;

export async function performChipAuthentication(
  session: Session,
  chipKey: ChipKey,
  getRandomBytes: GetRandomBytes,
): Promise<KeyProof> {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    const result = await attemptKeyAgreement(session, chipKey, getRandomBytes);
    if (result === 'proven') return { type: 'chipAuthentication', isProven: true };
    // Under an assumed protocol, a wrong MAC may only mean that the assumption is wrong.
    if (result === 'refused' || chipKey.protocolOid === null) return { type: 'inconclusive' };
  }
  return { type: 'chipAuthentication', isProven: false };
}

async function attemptKeyAgreement(
  session: Session,
  chipKey: ChipKey,
  getRandomBytes: GetRandomBytes,
): Promise<AttemptResult> {
  const { group, element, suite } = chipKey;
  const { privateKey, publicKey } = generateKeyPair(group, getRandomBytes);
  for (const command of buildCommands(chipKey, publicKey)) {
    const { status } = await session.channel(command);
    if (status !== STATUS.success) return 'refused';
  }
  const keys = deriveSessionKeys(suite, group.computeSharedSecret(element, privateKey));
  session.replaceMessaging(new SecureMessaging(suite, keys));
  return confirmSessionKeys(session.channel);
}

function buildCommands({ protocolOid, suite, keyId }: ChipKey, publicKey: Uint8Array): Command[] {
  const keyReference =
    keyId === null ? NO_BYTES : encodeTlv(MSE_TAG.keyReference, numberToVarBytesBE(keyId));
  if (protocolOid === null || suite === TRIPLE_DES) {
    const keyObject = encodeTlv(MSE_TAG.publicKey, publicKey);
    return [buildManageEnvironment(MSE_MODE.keyAgreement, keyObject, keyReference)];
  }
  const protocolObject = encodeOid(protocolOid, MSE_TAG.protocol);
  return [
    buildManageEnvironment(MSE_MODE.chipAuthentication, protocolObject, keyReference),
    buildGeneralAuthenticate(encodeTlv(EPHEMERAL_KEY_TAG, publicKey)),
  ];
}

/** Any chip can accept the key agreement. The proof is a response MAC under the new keys. */
async function confirmSessionKeys(channel: Channel): Promise<AttemptResult> {
  try {
    const response = await channel(buildSelectFile(getDataGroupFileId(DATA_GROUP.mrz)));
    if (response.isProtected) return 'proven';
    return response.status === STATUS.secureMessagingIncorrect ? 'wrongMac' : 'refused';
  } catch (error) {
    if (error instanceof MacError) return 'wrongMac';
    throw error;
  }
}
