import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Big, toDecimal } from '..';

test('a number, its text and its exact decimal are all written alike', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(12), fc.nat(9), (digits, places, decimals) => {
      const exact = new Big(`${digits}e-${places}`);
      for (const value of [exact.toNumber(), exact.toFixed(), exact.toFixed(places)])
        expect(toDecimal(value, decimals)).toBe(toDecimal(exact, decimals));
    })
  );
  expect(['007', '0.50', '-0', '1e3'].map((text) => toDecimal(text))).toEqual([
    '7',
    '0.5',
    '0',
    '1000',
  ]);
});
