// The course of each freely moving price: a line through rough milestones, with noise on top.
import { DAY_MS } from '@kesedar/core/calendar';
import { memoize, range, sumBy } from 'es-toolkit';
import { dilutionSince } from './actions';
import { LISTINGS } from './listings';

const seedOf = memoize((name: string) =>
  [...name].reduce((seed, letter) => Math.imul(seed, 131) + letter.charCodeAt(0), 7)
);

/** A number in [-1, 1) that depends only on its arguments. */
export function scatter(name: string, index = 0) {
  const wave = Math.sin((seedOf(name) % 9973) * 7.31 + (index % 1e6) * 12.9898) * 43_758.5453;
  return 2 * (wave - Math.floor(wave)) - 1;
}

const between = (from: number, to: number, share: number) => from + (to - from) * share;

/** From five seconds to three months. */
const WAVELENGTHS_MS = range(14).map((octave) => 5000 * 3 ** octave);

/** Like a random walk that moves by about 1 in a day, but it can be read at any instant. */
const noise = (name: string, at: number) =>
  sumBy(WAVELENGTHS_MS, (wavelengthMs) => {
    const index = Math.floor(at / wavelengthMs);
    const height = between(scatter(name, index), scatter(name, index + 1), (at / wavelengthMs) % 1);
    return height * Math.sqrt(wavelengthMs / DAY_MS);
  });

function lineThrough(milestones: Record<string, number>) {
  const points = Object.entries(milestones).map(([month, price]) => ({
    at: Date.parse(month),
    price,
  }));
  return (at: number) => {
    const from = points.findLast((point) => point.at <= at);
    const to = points.find((point) => point.at > at);
    if (!from || !to) return (from ?? to)?.price ?? NaN;
    return from.price * (to.price / from.price) ** ((at - from.at) / (to.at - from.at));
  };
}

// prettier-ignore
const dollar = lineThrough({
  '1999-01': 0.32, '2002-01': 1.45, '2008-01': 1.2, '2013-04': 1.8, '2018-01': 3.8, '2018-09': 6.3,
  '2020-01': 5.95, '2021-09': 8.4, '2022-01': 13.4, '2022-08': 17.9, '2023-05': 19.5, '2023-07': 26,
  '2024-04': 32.2, '2025-01': 35.4, '2026-01': 43, '2027-01': 50.4, '2037-01': 150,
});

// prettier-ignore
const goldGramInDollars = lineThrough({
  '1999-01': 9, '2011-09': 58, '2016-01': 34, '2020-08': 63, '2022-01': 58, '2022-10': 54,
  '2024-02': 65, '2025-01': 86, '2025-08': 108, '2026-02': 138, '2026-07': 128, '2027-01': 139,
  '2037-01': 200,
});

// prettier-ignore
const silverGramInDollars = lineThrough({
  '1999-01': 0.17, '2022-01': 0.74, '2024-02': 0.75, '2025-06': 1.1, '2026-02': 2.1, '2027-01': 1.75,
});

// prettier-ignore
export const DOLLARS_PER_UNIT: Record<string, number> = {
  usd: 1, eur: 1.12, gbp: 1.33, chf: 1.21, jpy: 0.0063, cad: 0.705, aud: 0.686, sar: 0.2664,
  aed: 0.2723, qar: 0.2747, kwd: 3.22, sek: 0.101, nok: 0.105, dkk: 0.15, cny: 0.1497, rub: 0.012,
  azn: 0.588,
};
const PEGGED = ['usd', 'sar', 'aed', 'qar', 'kwd', 'azn'];
const LISTED_AT = Date.parse('2027-01-05');

/** As traded, for a currency, a gram of gold or silver, a stock or a fund. */
export function pathOf(id: string, at: number) {
  const wobble = (name: string, swing: number) =>
    Math.exp(swing * (noise(name, at) - noise(name, LISTED_AT)));

  const listing = LISTINGS.get(id);
  if (listing) {
    const trend = listing.growth ** ((at - LISTED_AT) / (5 * 365 * DAY_MS));
    return (
      listing.price *
      dilutionSince(id, at) *
      trend *
      wobble(id, listing.swing) *
      wobble('bist', listing.swing / 2)
    );
  }
  const usd = dollar(at) * wobble('lira', 0.0008);
  if (id === 'gram-gold') return usd * goldGramInDollars(at) * wobble(id, 0.008);
  if (id === 'gram-silver') return usd * silverGramInDollars(at) * wobble(id, 0.01);
  const dollars = DOLLARS_PER_UNIT[id];
  if (!dollars) throw new Error(`No simulated price for ${id}`);
  return usd * dollars * wobble(id, PEGGED.includes(id) ? 0 : 0.003);
}
