/** Active Authentication (ICAO Doc 9303 part 11, section 6.1). */
import { numberToVarBytesBE } from '@noble/curves/utils.js';

import type { Channel } from '../apdu/channel';
import { INS, MAX_EXTENDED_RESPONSE_LENGTH, MAX_SHORT_RESPONSE_LENGTH } from '../apdu/command';
import { STATUS } from '../apdu/response';
import { decodeTlv, getChild } from '../asn1/tlv';
import { readOid } from '../asn1/values';
import type { GetRandomBytes } from '../bytes';
import type { KeyProof } from '../chipData';
import { verifyEcdsa } from '../crypto/ecdsa';
import { findEcdsaHash, type Hash, HASHES } from '../crypto/hashes';
import { verifyIso9796 } from '../crypto/iso9796';
import { type EcKey, parseSignatureKey, type RsaKey } from '../crypto/publicKey';
import { type Verification, verifyAny } from '../crypto/verification';
import { DATA_GROUP } from '../files/fileIds';
import { parseDataGroup14 } from '../files/securityInfos';
import { tryOrNull } from '../tryOrNull';

const ACTIVE_AUTHENTICATION_OID = '2.23.136.1.1.5';

const CHALLENGE_LENGTH = 8;
// The most that fits a short response under 3DES secure messaging.
const MAX_SHORT_SIGNATURE_LENGTH = 231;

export async function performActiveAuthentication(
  channel: Channel,
  dataGroup15: Uint8Array,
  getRandomBytes: GetRandomBytes,
): Promise<KeyProof> {
  const challenge = getRandomBytes(CHALLENGE_LENGTH);
  const command = { ins: INS.internalAuthenticate, parameters: 0, data: challenge };
  for (const responseLength of listResponseLengths(parseKey(dataGroup15))) {
    const { data, status } = await channel({ ...command, responseLength });
    if (status === STATUS.success) {
      return { type: 'activeAuthentication', challenge, signature: data };
    }
  }
  return { type: 'inconclusive' };
}

export function verifyActiveAuthentication(
  dataGroups: Map<number, Uint8Array>,
  { challenge, signature }: { challenge: Uint8Array; signature: Uint8Array },
): Verification {
  const dataGroup15 = dataGroups.get(DATA_GROUP.activeAuthenticationKey);
  const key = dataGroup15 && parseKey(dataGroup15);
  if (!key) return 'unsupported';
  if (key.type === 'rsa') return verifyIso9796(key, challenge, signature);

  const hashes = listEcdsaHashes(dataGroups.get(DATA_GROUP.securityInfos));
  return verifyAny(hashes, (hash) => verifyEcdsa(key, hash, challenge, signature));
}

function parseKey(dataGroup15: Uint8Array): RsaKey | EcKey | null {
  return tryOrNull(() => parseSignatureKey(getChild(decodeTlv(dataGroup15), 0)));
}

/** Some chips reject extended length and deliver a long signature through GET RESPONSE. */
function listResponseLengths(key: RsaKey | EcKey | null): number[] {
  const isLong =
    key?.type === 'rsa' && numberToVarBytesBE(key.modulus).length > MAX_SHORT_SIGNATURE_LENGTH;
  return isLong
    ? [MAX_EXTENDED_RESPONSE_LENGTH, MAX_SHORT_RESPONSE_LENGTH]
    : [MAX_SHORT_RESPONSE_LENGTH, MAX_EXTENDED_RESPONSE_LENGTH];
}

/** Puts the hash that DG14 names first. A signature with any other also proves the key. */
function listEcdsaHashes(dataGroup14: Uint8Array | undefined): Hash[] {
  const securityInfos = dataGroup14 ? parseDataGroup14(dataGroup14) : [];
  const algorithm = securityInfos.find(
    ({ oid }) => oid === ACTIVE_AUTHENTICATION_OID,
  )?.optionalData;
  if (!algorithm) return HASHES;
  const declaredHash = findEcdsaHash(readOid(algorithm));
  return declaredHash ? [declaredHash, ...HASHES.filter((hash) => hash !== declaredHash)] : [];
}
