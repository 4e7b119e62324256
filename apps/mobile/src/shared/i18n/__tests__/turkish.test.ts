import { flattenObject } from 'es-toolkit';
import { i18n } from '..';
import * as turkish from '../locales/tr';

const texts = Object.entries(flattenObject({ ...turkish }));

test.each([
  ['a code or abbreviation that nobody says', /\bTRY\b|K\/Z/],
  ['a suffix on a value, whose vowels are not known', /\}\}[’']?\p{L}/u],
  ['a second word for something that has one', / ya da |içe aktar|yeniden dene|maden/i],
])('no Turkish text holds %s', (_, pattern) => {
  expect(texts.filter(([, text]) => pattern.test(text))).toEqual([]);
});

test.each([
  ['tr', 'TRY', 'Kâr/zarar (TL)'],
  ['tr', 'USD', 'Kâr/zarar (USD)'],
  ['en', 'TRY', 'P/L in TRY'],
])('in %s a text names %s as people do', (lng, currency, text) => {
  expect(i18n.t('portfolio:holding.profitIn', { lng, currency })).toBe(text);
});
