import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareOf, sharing } from '../fraction';

const ofAnySize = (mostBits) =>
  fc.integer({ min: 1, max: mostBits }).chain((bits) => fc.bigInt(1n, 2n ** BigInt(bits)));

test('a share is exact on both sides of what a double can hold', () => {
  const sign = fc.constantFrom(1, 1, 1, 0, -1);
  fc.assert(
    fc.property(ofAnySize(40), sign, ofAnySize(40), ofAnySize(60), (size, sign, ...fraction) => {
      const amount = Number(size) * sign;
      expect(sharing(fraction)(amount)).toBe(shareOf(amount, fraction));
    }),
    { numRuns: 3000 }
  );
});

test('half a kuruş rounds up', () => {
  expect([9, 10, 30].map(sharing([15n, 100n]))).toEqual([1, 2, 5]);
});
