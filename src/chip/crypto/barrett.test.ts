import { Field } from '@noble/curves/abstract/modular.js';
import { brainpoolP256r1, brainpoolP512r1 } from '@noble/curves/misc.js';
import { p256, p521 } from '@noble/curves/nist.js';
import * as fc from 'fast-check';

import { createCurve, createField } from './barrett';

const moduli = fc
  .integer({ min: 2, max: 600 })
  .chain((bitCount) => fc.bigInt(3n, 1n << BigInt(bitCount)));

test.each(['add', 'sub', 'neg', 'mul', 'sqr'])(
  '%s equals stock arithmetic, also for unreduced operands',
  (operation) => {
    const cases = moduli.chain((modulus) => {
      const operands = fc.oneof(fc.bigInt(0n, modulus), fc.bigInt(-999n * modulus, 999n * modulus));
      return fc.tuple(fc.constant(modulus), operands, operands);
    });
    const property = fc.property(
      cases,
      ([modulus, left, right]) =>
        createField(modulus)[operation](left, right) === Field(modulus)[operation](left, right),
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);

test('pow equals stock arithmetic', () => {
  const values = fc.bigInt(0n, 1n << 200n);
  const property = fc.property(moduli, values, values, (modulus, value, exponent) => {
    const base = value % modulus;
    return createField(modulus).pow(base, exponent) === Field(modulus).pow(base, exponent);
  });

  fc.assert(property, { seed: 1 });
});

test.each(Object.entries({ brainpoolP256r1, brainpoolP512r1, p256, p521 }))(
  'point multiplication on %s equals the stock curve',
  (_, { Point }) => {
    const scalar = Point.Fn.ORDER / 3n;

    const point = createCurve(Point.CURVE()).BASE.multiply(scalar);

    expect(point.toHex()).toBe(Point.fromBytes(Point.BASE.toBytes()).multiply(scalar).toHex());
  },
);
