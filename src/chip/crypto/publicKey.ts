/** SubjectPublicKeyInfo (RFC 3279). Both parsers throw on an unsupported or malformed key. */
import { decodeTlv, getChild, type Tlv } from '../asn1/tlv';
import { readBitString, readLeadingOid, readUnsignedInteger } from '../asn1/values';
import { type Curve, parseCurve } from './curves';
import { createCurveGroup, createModpGroup, getStandardGroup, type Group } from './keyAgreement';

export interface RsaKey {
  type: 'rsa';
  modulus: bigint;
  exponent: bigint;
}

export interface EcKey {
  type: 'ec';
  curve: Curve;
  point: Uint8Array;
}

export interface AgreementKey {
  group: Group;
  element: Uint8Array;
}

export const KEY_OID = {
  rsa: '1.2.840.113549.1.1.1',
  rsaPss: '1.2.840.113549.1.1.10',
  ec: '1.2.840.10045.2.1',
  pkcs3Dh: '1.2.840.113549.1.3.1',
  x942Dh: '1.2.840.10046.2.1',
  standardizedParameters: '0.4.0.127.0.7.1.2',
};

// These limits bound the time of one modular exponentiation.
const MAX_RSA_MODULUS_BITS = 8192;
const MAX_RSA_EXPONENT_BITS = 256;
const MAX_DH_BITS = 3072;

export function parseSignatureKey(publicKeyInfo: Tlv): RsaKey | EcKey {
  const { oid, algorithm, keyBytes } = splitPublicKeyInfo(publicKeyInfo);
  switch (oid) {
    case KEY_OID.ec: {
      const curve = parseCurve(getChild(algorithm, 1));
      return { type: 'ec', curve, point: curve.fromBytes(keyBytes).toBytes(false) };
    }
    case KEY_OID.rsa:
    case KEY_OID.rsaPss: {
      const key = decodeTlv(keyBytes);
      return {
        type: 'rsa',
        modulus: readBoundedInteger(getChild(key, 0), MAX_RSA_MODULUS_BITS),
        exponent: readBoundedInteger(getChild(key, 1), MAX_RSA_EXPONENT_BITS),
      };
    }
    default:
      throw new Error(`signature key algorithm ${oid} is unsupported`);
  }
}

export function parseAgreementKey(publicKeyInfo: Tlv): AgreementKey {
  const { oid, algorithm, keyBytes } = splitPublicKeyInfo(publicKeyInfo);
  const group = parseGroup(oid, getChild(algorithm, 1));
  // A DH key is wrapped in an INTEGER, and a curve point is not wrapped.
  const element = group.type === 'dh' ? decodeTlv(keyBytes).value : keyBytes;
  return { group, element: group.validateElement(element) };
}

function parseGroup(oid: string, parameters: Tlv): Group {
  const readDhInteger = (index: number): bigint =>
    readBoundedInteger(getChild(parameters, index), MAX_DH_BITS);
  switch (oid) {
    case KEY_OID.ec:
      return createCurveGroup(parseCurve(parameters));
    case KEY_OID.standardizedParameters:
      return getStandardGroup(Number(readUnsignedInteger(parameters)));
    case KEY_OID.x942Dh:
      return createModpGroup(readDhInteger(0), readDhInteger(1), readDhInteger(2));
    case KEY_OID.pkcs3Dh:
      // PKCS #3 does not state the generator's order, which divides the prime minus one.
      return createModpGroup(readDhInteger(0), readDhInteger(1), readDhInteger(0) - 1n);
    default:
      throw new Error(`key agreement algorithm ${oid} is unsupported`);
  }
}

function splitPublicKeyInfo(info: Tlv): { oid: string; algorithm: Tlv; keyBytes: Uint8Array } {
  const algorithm = getChild(info, 0);
  return { oid: readLeadingOid(algorithm), algorithm, keyBytes: readBitString(getChild(info, 1)) };
}

function readBoundedInteger(object: Tlv, maxBitCount: number): bigint {
  const value = readUnsignedInteger(object);
  if (value >> BigInt(maxBitCount) > 0n) {
    throw new Error(`key parameter must have at most ${maxBitCount} bits`);
  }
  return value;
}
