// Catches a price in the wrong unit, such as yen by the hundred, by its size beside another price.
import { gramOf, marketOf } from '../instruments';
import { factorBetween } from '../price';

export const GRAMS_PER_OUNCE = 31.1034768;

/** Orders of magnitude only. */
// prettier-ignore
const ROUGH_DOLLARS: Record<string, number> = {
  eur: 1, gbp: 1.3, chf: 1.2, jpy: 0.007, cad: 0.7, aud: 0.7, sar: 0.27, aed: 0.27,
  qar: 0.27, kwd: 3.3, sek: 0.1, nok: 0.1, dkk: 0.15, cny: 0.14, rub: 0.01, azn: 0.6,
  'gram-gold': 140, 'gram-silver': 2,
};
const DOLLAR_TOLERANCE = 5;

// prettier-ignore
const FINE_GRAMS: Record<string, number> = {
  'quarter-gold': 1.6, 'half-gold': 3.2, 'full-gold': 6.4, 'ata-gold': 6.6, 'resat-gold': 6.6,
  'gremse-gold': 16, 'bracelet-22k': 0.916, 'gold-18k': 0.75, 'gold-14k': 0.585,
};
const METAL_TOLERANCE = 1.9;

export const fineGramsOf = (id: string) =>
  marketOf(id) === 'bank' ? 1 : FINE_GRAMS[id.replace(/-old$/, '')];

export type PriceLookup = (id: string) => number | undefined;

/** True as well when there is nothing to measure the price by. */
export function isRightSize(id: string, price: number, priceOf: PriceLookup) {
  const fits = (amount: number, unitPrice: number | undefined, tolerance: number) =>
    !unitPrice || factorBetween(price, amount * unitPrice) <= tolerance;

  if (id.startsWith('ounce')) {
    return fits(GRAMS_PER_OUNCE, ROUGH_DOLLARS[gramOf(id)], DOLLAR_TOLERANCE);
  }
  const dollars = ROUGH_DOLLARS[id];
  if (dollars) return fits(dollars, priceOf('usd'), DOLLAR_TOLERANCE);
  const grams = fineGramsOf(id);
  return !grams || fits(grams, priceOf(gramOf(id)), METAL_TOLERANCE);
}
