import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Big, MAX_KURUS, percentOf, toKurus } from '..';

test('lira come to the same kuruş as a number, as text and as an exact decimal', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), fc.nat(4), (digits, decimals) => {
      const lira = new Big(`${digits}e-${decimals}`);
      expect(toKurus(lira.toFixed())).toBe(toKurus(lira));
      expect(toKurus(lira.toNumber())).toBe(toKurus(lira));
    })
  );
  expect(toKurus('-0.00')).toBe(0);
});

test('a percentage is rounded half away from zero', () => {
  const kurus = fc.integer({ min: -MAX_KURUS, max: MAX_KURUS });
  fc.assert(
    fc.property(
      kurus,
      fc.integer({ min: -1e5, max: 1e6 }),
      fc.nat(9),
      (whole, digits, decimals) => {
        const percent = `${digits}e-${decimals}`;
        const exact = new Big(whole).times(percent).times('0.01').round(0, Big.roundHalfUp);
        expect(percentOf(whole, percent)).toBe(exact.toNumber() + 0);
      }
    )
  );
  expect([percentOf(5, '10'), percentOf(-5, '10'), percentOf(4, '10')]).toEqual([1, -1, 0]);
});
