/** The SecurityInfos of EF.CardAccess and DG14 (ICAO Doc 9303 part 11, section 9.2). */
import { decodeTlv, getChild, TAG, type Tlv } from '../asn1/tlv';
import { readLeadingOid, readUnsignedInteger } from '../asn1/values';

export interface SecurityInfo {
  oid: string;
  requiredData: Tlv;
  optionalData: Tlv | undefined;
  /** `optionalData` when it is an integer: a parameter ID or a key ID. */
  id: number | null;
}

export function parseSecurityInfos(bytes: Uint8Array): SecurityInfo[] {
  return decodeTlv(bytes).children.map((info) => {
    const optionalData = info.children[2];
    return {
      oid: readLeadingOid(info),
      requiredData: getChild(info, 1),
      optionalData,
      id: optionalData?.tag === TAG.integer ? Number(readUnsignedInteger(optionalData)) : null,
    };
  });
}

export function parseDataGroup14(dataGroup14: Uint8Array): SecurityInfo[] {
  return parseSecurityInfos(decodeTlv(dataGroup14).value);
}
