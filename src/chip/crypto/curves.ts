/** The curves of ICAO Doc 9303 part 11, section 9.5.1, from FIPS 186-4 and RFC 5639. */
import type { WeierstrassPointCons } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';

import { getChild, TAG, type Tlv } from '../asn1/tlv';
import { readOctetString, readOid, readUnsignedInteger } from '../asn1/values';
import { createCurve } from './barrett';
import domainParameters from './domainParameters.json';

export type Curve = WeierstrassPointCons<bigint>;

type CurveDefinition = (typeof domainParameters.curves)[number];

const curvesByName = new Map<string, Curve>();

/** Throws when no standard curve satisfies `isMatch`. */
export function getCurve(isMatch: (definition: CurveDefinition) => boolean): Curve {
  const definition = domainParameters.curves.find(isMatch);
  if (!definition) throw new Error('curve is not a standard one');
  const curve = curvesByName.get(definition.name) ?? buildCurve(definition);
  curvesByName.set(definition.name, curve);
  return curve;
}

/** Reads named or explicit ECParameters (RFC 3279). Explicit ones must equal a standard curve. */
export function parseCurve(parameters: Tlv): Curve {
  if (parameters.tag === TAG.oid) return getCurve(({ oid }) => oid === readOid(parameters));

  const prime = readUnsignedInteger(getChild(getChild(parameters, 1), 1));
  const curve = getCurve(({ p }) => BigInt(p) === prime);
  const { a, b, n, h } = curve.CURVE();
  const coefficients = getChild(parameters, 2);
  const cofactor = parameters.children[5];
  const isStandard =
    bytesToNumberBE(getChild(coefficients, 0).value) === a &&
    bytesToNumberBE(getChild(coefficients, 1).value) === b &&
    curve.fromBytes(readOctetString(getChild(parameters, 3))).equals(curve.BASE) &&
    readUnsignedInteger(getChild(parameters, 4)) === n &&
    (!cofactor || readUnsignedInteger(cofactor) === h);
  if (!isStandard) throw new Error('explicit parameters differ from the standard curve');
  return curve;
}

function buildCurve({ p, a, b, Gx, Gy, n }: CurveDefinition): Curve {
  return createCurve({
    p: BigInt(p),
    a: BigInt(a),
    b: BigInt(b),
    Gx: BigInt(Gx),
    Gy: BigInt(Gy),
    n: BigInt(n),
    h: 1n,
  });
}
