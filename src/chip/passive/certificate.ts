/**
 * X.509 certificates (RFC 5280). Real CSCAs break the profile in many ways, so only the fields
 * that verification needs are read, and an unreadable optional field counts as absent.
 */
import { bytesToHex } from '@noble/curves/utils.js';
import { toByteArray as decodeBase64 } from 'base64-js';

import type { CalendarDate } from '@/documents/calendarDate';

import { decodeTlv, getChild, getDescendant, TAG, type Tlv } from '../asn1/tlv';
import { findByOid, readBitString, readDate, readOctetString, readOid } from '../asn1/values';
import { decodeLatin1 } from '../bytes';
import type { SignedMessage } from '../crypto/verifySignature';
import { tryOrNull } from '../tryOrNull';
import { normalizeCountry } from './countries';

/** The serial number and key identifiers are hexadecimal. An absent country is an empty string. */
export interface Certificate extends SignedMessage {
  encoding: Uint8Array;
  serialNumber: string;
  issuerCountry: string;
  subjectCountry: string;
  validity: { notBefore: CalendarDate; notAfter: CalendarDate } | null;
  publicKeyInfo: Tlv;
  subjectKeyId: string | null;
  authorityKeyId: string | null;
  isAuthority: boolean;
  extendedKeyUsages: string[];
}

export const COUNTRY_NAME_OID = '2.5.4.6';

export const EXTENSION_OID = {
  subjectKeyId: '2.5.29.14',
  basicConstraints: '2.5.29.19',
  authorityKeyId: '2.5.29.35',
  extendedKeyUsage: '2.5.29.37',
};

export function decodeCertificate(base64Der: string): Certificate {
  return parseCertificate(decodeBase64(base64Der));
}

export function parseCertificate(bytes: Uint8Array): Certificate {
  const certificate = decodeTlv(bytes);
  const body = getChild(certificate, 0);
  const fields = body.children.filter(({ tag }) => tag !== TAG.context0);
  const [serialNumber, , issuer, validity, subject, publicKeyInfo] = fields;
  if (!serialNumber || !issuer || !validity || !subject || !publicKeyInfo) {
    throw new Error(`certificate must have at least 6 fields, received ${fields.length}`);
  }

  return {
    encoding: certificate.encoding,
    message: body.encoding,
    algorithm: getChild(certificate, 1),
    signature: readBitString(getChild(certificate, 2)),
    serialNumber: bytesToHex(serialNumber.value),
    issuerCountry: readCountry(issuer),
    subjectCountry: readCountry(subject),
    validity: tryOrNull(() => ({
      notBefore: readDate(getChild(validity, 0)),
      notAfter: readDate(getChild(validity, 1)),
    })),
    publicKeyInfo,
    subjectKeyId: readExtension(body, EXTENSION_OID.subjectKeyId, ({ value }) => bytesToHex(value)),
    authorityKeyId: readExtension(body, EXTENSION_OID.authorityKeyId, (identifier) =>
      bytesToHex(getDescendant(identifier, TAG.primitive0).value),
    ),
    isAuthority: readExtension(body, EXTENSION_OID.basicConstraints, hasAuthorityFlag) ?? false,
    extendedKeyUsages:
      readExtension(body, EXTENSION_OID.extendedKeyUsage, ({ children }) =>
        children.map(readOid),
      ) ?? [],
  };
}

function readCountry(name: Tlv): string {
  const attributes = name.children.flatMap(({ children }) => children);
  const country = tryOrNull(() => findByOid(attributes, COUNTRY_NAME_OID))?.children[1];
  return country ? normalizeCountry(decodeLatin1(country.value)) : '';
}

function hasAuthorityFlag(basicConstraints: Tlv): boolean {
  return basicConstraints.children.some(({ tag, value }) => tag === TAG.boolean && value[0] !== 0);
}

function readExtension<Value>(
  body: Tlv,
  oid: string,
  readValue: (content: Tlv) => Value,
): Value | null {
  return tryOrNull(() => {
    const extension = findByOid(getDescendant(body, TAG.context3, TAG.sequence).children, oid);
    if (!extension) return null;
    return readValue(decodeTlv(readOctetString(getDescendant(extension, TAG.octetString))));
  });
}
