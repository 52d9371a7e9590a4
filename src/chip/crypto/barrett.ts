/**
 * @noble/curves arithmetic tuned for Hermes, where one BigInt `%` costs dozens of multiplications.
 * `createField` and `createCurve` give the same results as the library's `Field` and `weierstrass`.
 */
import { Field, FpPow, type IField } from '@noble/curves/abstract/modular.js';
import {
  weierstrass,
  type WeierstrassOpts,
  type WeierstrassPointCons,
} from '@noble/curves/abstract/weierstrass.js';

// The point formulas multiply unreduced sums, so a product can be negative or exceed modulus².
const HEADROOM_BITS = 16;

/** Returns the integers modulo `modulus`, with Barrett reduction in place of division. */
export function createField(modulus: bigint): IField<bigint> {
  const stockField = Field(modulus);
  const zero = stockField.ZERO;
  const shift = BigInt(2 * stockField.BITS + HEADROOM_BITS);
  const reciprocal = (1n << shift) / modulus;

  /** Divides only when `value` is more than one modulus out of range. */
  function normalizeResidue(value: bigint): bigint {
    if (value >= zero && value < modulus) return value;
    const adjusted = value < zero ? value + modulus : value - modulus;
    return adjusted >= zero && adjusted < modulus ? adjusted : stockField.create(value);
  }

  function multiplyResidues(left: bigint, right: bigint): bigint {
    const product = left * right;
    return normalizeResidue(product - ((product * reciprocal) >> shift) * modulus);
  }

  const overrides: Partial<IField<bigint>> = {
    add: (left, right) => normalizeResidue(left + right),
    sub: (left, right) => normalizeResidue(left - right),
    neg: (value) => normalizeResidue(-value),
    mul: multiplyResidues,
    sqr: (value) => multiplyResidues(value, value),
    pow: (base, exponent) => FpPow(field, base, exponent),
  };
  const field = Object.setPrototypeOf(overrides, stockField) as IField<bigint>;
  return field;
}

export function createCurve(parameters: WeierstrassOpts<bigint>): WeierstrassPointCons<bigint> {
  const curve = weierstrass(parameters, { Fp: createField(parameters.p) });
  // A table of base point multiples costs more than the few multiplications of one chip check.
  curve.BASE.precompute(1);
  return curve;
}
