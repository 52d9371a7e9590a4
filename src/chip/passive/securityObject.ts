/** EF.SOD, the document security object (ICAO Doc 9303 part 10, section 4.6.2). */
import { decodeTlv, getChild, type Tlv } from '../asn1/tlv';
import { readOctetString, readUnsignedInteger } from '../asn1/values';
import { type Hash, parseHash } from '../crypto/hashes';
import { parseSignedData, type SignedData } from './signedData';

export interface DataGroupHashes {
  hash: Hash;
  /** By data group number. */
  digests: Map<number, Uint8Array>;
}

export const SECURITY_OBJECT_TAG = 0x77;
export const SECURITY_OBJECT_OID = '2.23.136.1.1.1';

// Issuers also use two identifiers that predate the standard one, and id-data.
const CONTENT_TYPES = [
  SECURITY_OBJECT_OID,
  '1.3.27.1.1.1',
  '1.2.528.1.1006.1.20.1',
  '1.2.840.113549.1.7.1',
];

/** Accepts the file with or without its outer tag. Throws when it is malformed. */
export function parseSecurityObject(sodBytes: Uint8Array): SignedData {
  const root = decodeTlv(sodBytes);
  return parseSignedData(root.tag === SECURITY_OBJECT_TAG ? getChild(root, 0) : root);
}

/** Throws when the content is no LDSSecurityObject or its hash is unsupported. */
export function parseDataGroupHashes({ contentType, content }: SignedData): DataGroupHashes {
  if (!CONTENT_TYPES.includes(contentType)) {
    throw new Error(`content type ${contentType} is not a security object`);
  }
  const securityObject = decodeTlv(content);
  return {
    hash: parseHash(getChild(securityObject, 1)),
    digests: new Map(getChild(securityObject, 2).children.map(readDigestEntry)),
  };
}

function readDigestEntry(entry: Tlv): [number, Uint8Array] {
  return [Number(readUnsignedInteger(getChild(entry, 0))), readOctetString(getChild(entry, 1))];
}
