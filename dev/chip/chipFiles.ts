/** Builds the elementary files of ICAO Doc 9303 part 10. */
import { concatBytes, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { encodeTlv } from '@/chip/asn1/tlv';
import { encodeLatin1 } from '@/chip/bytes';
import { MRZ_TAG } from '@/chip/files/dataGroup1';
import { DATA_GROUP, FILE_ID, getDataGroupFileId } from '@/chip/files/fileIds';
import { SECURITY_OBJECT_OID, SECURITY_OBJECT_TAG } from '@/chip/passive/securityObject';
import { FACE_TAG } from '@/chip/portrait/extractFaceImage';

import { buildSignedData, SHA256_ALGORITHM, type Signer } from './buildSignedData';
import type { ChipAuthenticationKey, ChipOptions, PaceOffer } from './chipOptions';
import {
  encodeInteger,
  encodeOctetString,
  encodeOidSequence,
  encodeSequence,
  encodeSet,
} from './der';

const FILE_TAG = { mrz: 0x61, face: 0x75, securityInfos: 0x6e, activeAuthenticationKey: 0x6f };
const CHIP_KEY_OIDS = { dh: '0.4.0.127.0.7.2.2.1.1', ecdh: '0.4.0.127.0.7.2.2.1.2' };
// Format owner ISO/IEC JTC 1 SC 37, format type face image.
const BIOMETRIC_HEADER = hexToBytes('a1088702010188020008');

/** Returns the files by identifier. */
export function buildChipFiles(options: ChipOptions): Map<number, Uint8Array> {
  const dataGroups = buildDataGroups(options);
  const files = new Map([
    [FILE_ID.securityObject, buildSecurityObject(dataGroups, options.signer)],
  ]);
  dataGroups.forEach((content, groupNumber) => files.set(getDataGroupFileId(groupNumber), content));
  if (options.pace) files.set(FILE_ID.cardAccess, encodeSet(encodePaceInfo(options.pace)));
  options.editFiles?.(files);
  return files;
}

export function buildSecurityObject(
  dataGroups: Map<number, Uint8Array>,
  signer: Signer,
): Uint8Array {
  const entries = [...dataGroups].map(([groupNumber, content]) =>
    encodeSequence(encodeInteger(groupNumber), encodeOctetString(sha256(content))),
  );
  const content = encodeSequence(encodeInteger(0), SHA256_ALGORITHM, encodeSequence(...entries));
  return encodeTlv(SECURITY_OBJECT_TAG, buildSignedData(SECURITY_OBJECT_OID, content, signer));
}

export function buildDataGroup1(mrzLines: string[]): Uint8Array {
  return encodeTlv(FILE_TAG.mrz, encodeTlv(MRZ_TAG, encodeLatin1(mrzLines.join(''))));
}

/** Wraps `image` in an ISO 19794-5 record whose descriptive fields are all unspecified. */
export function buildDataGroup2(image: Uint8Array): Uint8Array {
  const face = concatBytes(numberToBytesBE(32 + image.length, 4), new Uint8Array(28), image);
  const record = encodeTlv(
    FACE_TAG.iso19794Record,
    encodeLatin1('FAC\u0000010\u0000'),
    numberToBytesBE(14 + face.length, 4),
    numberToBytesBE(1, 2),
    face,
  );
  const template = encodeTlv(FACE_TAG.template, BIOMETRIC_HEADER, record);
  return encodeTlv(FILE_TAG.face, encodeTlv(FACE_TAG.group, encodeInteger(1), template));
}

function buildDataGroups(options: ChipOptions): Map<number, Uint8Array> {
  const { pace, chipAuthenticationKey, activeAuthenticationKey } = options;
  const dataGroups = new Map([
    [DATA_GROUP.mrz, buildDataGroup1(options.mrzLines)],
    [DATA_GROUP.face, buildDataGroup2(options.portrait)],
  ]);
  const securityInfos = [
    ...(pace ? [encodePaceInfo(pace)] : []),
    ...(chipAuthenticationKey ? encodeChipKeyInfos(chipAuthenticationKey) : []),
  ];
  if (securityInfos.length > 0) {
    const content = encodeTlv(FILE_TAG.securityInfos, encodeSet(...securityInfos));
    dataGroups.set(DATA_GROUP.securityInfos, content);
  }
  if (activeAuthenticationKey) {
    const { publicKeyInfo } = activeAuthenticationKey;
    const content = encodeTlv(FILE_TAG.activeAuthenticationKey, publicKeyInfo);
    dataGroups.set(DATA_GROUP.activeAuthenticationKey, content);
  }
  return dataGroups;
}

function encodePaceInfo({ oid, parameterId }: PaceOffer): Uint8Array {
  return encodeOidSequence(oid, encodeInteger(2), encodeInteger(parameterId));
}

function encodeChipKeyInfos(key: ChipAuthenticationKey): Uint8Array[] {
  const keyInfo = encodeOidSequence(CHIP_KEY_OIDS[key.group.type], key.publicKeyInfo);
  return key.protocolOid
    ? [keyInfo, encodeOidSequence(key.protocolOid, encodeInteger(1))]
    : [keyInfo];
}
