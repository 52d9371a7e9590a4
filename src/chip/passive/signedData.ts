/** CMS SignedData (RFC 5652, section 5), the envelope of EF.SOD and of master lists. */
import { bytesToHex } from '@noble/curves/utils.js';

import type { CalendarDate } from '@/documents/calendarDate';

import { findByTag, getChild, getDescendant, TAG, type Tlv } from '../asn1/tlv';
import { findByOid, readDate, readLeadingOid, readOctetString } from '../asn1/values';
import { tryOrNull } from '../tryOrNull';
import { type Certificate, parseCertificate } from './certificate';

export interface SignedData {
  contentType: string;
  content: Uint8Array;
  /** Null when its certificate is not embedded. */
  signer: Certificate | null;
  digestAlgorithm: Tlv;
  signedAttributes: Tlv | undefined;
  signingDate: CalendarDate | null;
  signatureAlgorithm: Tlv;
  signature: Uint8Array;
}

export const SIGNED_DATA_OID = '1.2.840.113549.1.7.2';

export const ATTRIBUTE_OID = {
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
};

/** Reads the first SignerInfo. Throws when the structure is malformed. */
export function parseSignedData(contentInfo: Tlv): SignedData {
  if (readLeadingOid(contentInfo) !== SIGNED_DATA_OID) throw new Error('content is not SignedData');
  const signedData = getDescendant(contentInfo, TAG.context0, TAG.sequence);
  const encapsulated = getChild(signedData, 2);
  const certificates = findByTag(signedData.children, TAG.context0)?.children ?? [];
  const signerInfo = getChild(getChild(signedData, signedData.children.length - 1), 0);
  const signedAttributes = findByTag(signerInfo.children.slice(3), TAG.context0);
  const algorithmIndex = signedAttributes ? 4 : 3;

  return {
    contentType: readLeadingOid(encapsulated),
    content: readOctetString(getChild(getDescendant(encapsulated, TAG.context0), 0)),
    signer: findSigner(certificates, getChild(signerInfo, 1)),
    digestAlgorithm: getChild(signerInfo, 2),
    signedAttributes,
    signingDate: readAttribute(signedAttributes, ATTRIBUTE_OID.signingTime, readDate),
    signatureAlgorithm: getChild(signerInfo, algorithmIndex),
    signature: readOctetString(getChild(signerInfo, algorithmIndex + 1)),
  };
}

/** Returns null when the attribute is absent or malformed. */
export function readAttribute<Value>(
  attributes: Tlv | undefined,
  oid: string,
  readValue: (value: Tlv) => Value,
): Value | null {
  return tryOrNull(() => {
    const attribute = findByOid(attributes?.children ?? [], oid);
    return attribute ? readValue(getChild(getChild(attribute, 1), 0)) : null;
  });
}

function findSigner(embedded: Tlv[], identifier: Tlv): Certificate | null {
  const certificates = embedded.flatMap(
    ({ encoding }) => tryOrNull(() => parseCertificate(encoding)) ?? [],
  );
  const matches =
    embedded.length === 1
      ? certificates
      : certificates.filter((certificate) => matchesIdentifier(certificate, identifier));
  return matches[0] ?? null;
}

/** The issuer name is not compared, because Malaysia reorders its attributes in the identifier. */
function matchesIdentifier(certificate: Certificate, identifier: Tlv): boolean {
  return identifier.tag === TAG.sequence
    ? certificate.serialNumber === bytesToHex(getChild(identifier, 1).value)
    : certificate.subjectKeyId === bytesToHex(identifier.value);
}
