import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchTitle } from '../titles/match';
import { MATCHING_TITLES, REJECTED_TITLES } from './constructed-titles';

describe.each(Object.entries(MATCHING_TITLES))('%s', (productKey, titles) => {
  test.each(titles)('%s', (title) => expect(matchTitle(title)?.productKey).toBe(productKey));
});

describe.each(Object.entries(REJECTED_TITLES))('rejects %s', (_, titles) => {
  test.each(titles)('%s', (title) => expect(matchTitle(title)).toBeUndefined());
});

test.each([
  ['1 Gram Altın 0.995', '995'],
  ['5 gr 999,9 Külçe', '999.9'],
  ['5 gr Külçe', undefined],
  ['Eski Tarihli Çeyrek Altın', 'old'],
  ['Yarım Altın Yeni', 'new'],
  ['Çeyrek Altın Eski/Yeni Tarihli', undefined],
])('%s is of the variant %s', (title, variant) => {
  expect(matchTitle(title).variant).toBe(variant);
});

test('the order of the parts of a title does not matter, and a count above one makes a pack', () => {
  const titles = fc
    .record({
      grams: fc.constantFrom('1', '2,5', '5', '10', '20', '50', '100'),
      unit: fc.constantFrom('g', ' gr', ' GR.', ' Gram'),
      fineness: fc.constantFrom('995', '(0.995)', '999.9', '995.0'),
      count: fc.integer({ min: 1, max: 3 }),
    })
    .chain(({ grams, unit, fineness, count }) =>
      fc
        .shuffledSubarray([grams + unit, fineness, '24 Ayar', 'Külçe Altın', `${count} Adet`], {
          minLength: 5,
        })
        .map((parts) => [
          parts.join(' '),
          count > 1 ? undefined : `bar-${grams.replace(',', '.')}g`,
        ])
    );
  fc.assert(
    fc.property(titles, ([title, key]) => matchTitle(title)?.productKey === key),
    { numRuns: 2000 }
  );
});

test('text that names no gold matches nothing, whatever its length', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => !matchTitle(text)));
  expect(matchTitle('1'.repeat(1_000_000))).toBeUndefined();
});
