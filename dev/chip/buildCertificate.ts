import { sha1 } from '@noble/hashes/legacy.js';

import { encodeTlv, TAG } from '@/chip/asn1/tlv';
import { encodeLatin1 } from '@/chip/bytes';
import { COUNTRY_NAME_OID, EXTENSION_OID } from '@/chip/passive/certificate';

import {
  encodeBitString,
  encodeDate,
  encodeInteger,
  encodeOctetString,
  encodeOidSequence,
  encodeSequence,
  encodeSet,
} from './der';
import type { SigningKey } from './signingKey';

interface CertificateFields {
  country: string;
  subjectKey: SigningKey;
  issuerKey: SigningKey;
  extensions?: Uint8Array[];
}

const PRINTABLE_STRING_TAG = 0x13;
const X509_VERSION_3 = 2;

export function buildCertificate({
  country,
  subjectKey,
  issuerKey,
  extensions = [],
}: CertificateFields): Uint8Array {
  const countryName = encodeTlv(PRINTABLE_STRING_TAG, encodeLatin1(country));
  const name = encodeSequence(encodeSet(encodeOidSequence(COUNTRY_NAME_OID, countryName)));
  const authorityKeyId = encodeSequence(encodeTlv(TAG.primitive0, computeKeyId(issuerKey)));
  const allExtensions = encodeSequence(
    encodeExtension(EXTENSION_OID.subjectKeyId, encodeOctetString(computeKeyId(subjectKey))),
    encodeExtension(EXTENSION_OID.authorityKeyId, authorityKeyId),
    ...extensions,
  );
  const body = encodeSequence(
    encodeTlv(TAG.context0, encodeInteger(X509_VERSION_3)),
    encodeInteger(1),
    issuerKey.algorithm,
    name,
    encodeSequence(encodeDate('2020-01-01'), encodeDate('2040-01-01')),
    name,
    subjectKey.publicKeyInfo,
    encodeTlv(TAG.context3, allExtensions),
  );
  return encodeSequence(body, issuerKey.algorithm, encodeBitString(issuerKey.signMessage(body)));
}

export function computeKeyId(key: SigningKey): Uint8Array {
  return sha1(key.publicKeyInfo);
}

export function encodeExtension(oid: string, value: Uint8Array): Uint8Array {
  return encodeOidSequence(oid, encodeOctetString(value));
}
