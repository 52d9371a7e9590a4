import { sha256 } from '@noble/hashes/sha2.js';

import { encodeTlv, TAG } from '@/chip/asn1/tlv';
import { encodeOid } from '@/chip/asn1/values';
import { ATTRIBUTE_OID, SIGNED_DATA_OID } from '@/chip/passive/signedData';
import type { CalendarDate } from '@/documents/calendarDate';

import { computeKeyId } from './buildCertificate';
import {
  encodeDate,
  encodeInteger,
  encodeOctetString,
  encodeOidSequence,
  encodeSequence,
  encodeSet,
} from './der';
import type { SigningKey } from './signingKey';

export interface Signer {
  key: SigningKey;
  certificates: Uint8Array[];
  signingDate?: CalendarDate;
}

export const SHA256_ALGORITHM = encodeOidSequence('2.16.840.1.101.3.4.2.1');

const CMS_VERSION = encodeInteger(3);

/** The signed attributes are not in DER order, which a verifier must tolerate. */
export function buildSignedData(
  contentType: string,
  content: Uint8Array,
  { key, certificates, signingDate = '2025-01-01' }: Signer,
): Uint8Array {
  const attributes = [
    encodeOidSequence(ATTRIBUTE_OID.messageDigest, encodeSet(encodeOctetString(sha256(content)))),
    encodeOidSequence(ATTRIBUTE_OID.contentType, encodeSet(encodeOid(contentType))),
    encodeOidSequence(ATTRIBUTE_OID.signingTime, encodeSet(encodeDate(signingDate))),
  ];
  const signerInfo = encodeSequence(
    CMS_VERSION,
    encodeTlv(TAG.primitive0, computeKeyId(key)),
    SHA256_ALGORITHM,
    encodeTlv(TAG.context0, ...attributes),
    key.algorithm,
    encodeOctetString(key.signMessage(encodeSet(...attributes))),
  );
  const signedData = encodeSequence(
    CMS_VERSION,
    encodeSet(SHA256_ALGORITHM),
    encodeOidSequence(contentType, encodeTlv(TAG.context0, encodeOctetString(content))),
    encodeTlv(TAG.context0, ...certificates),
    encodeSet(signerInfo),
  );
  return encodeOidSequence(SIGNED_DATA_OID, encodeTlv(TAG.context0, signedData));
}
