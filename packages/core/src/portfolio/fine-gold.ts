import { fixedToDecimal, multiply, parseFixed, type Decimal } from '../money';

/** Grams of pure gold in one unit: coins at 0.9166, bars at 995 and jewellery at its stamp. */
const FINE_GRAMS = new Map([
  ['gram-gold', '0.995'],
  ['ounce-gold', '31.1034768'],
  ['quarter-gold', '1.608'],
  ['quarter-gold-old', '1.608'],
  ['half-gold', '3.215'],
  ['half-gold-old', '3.215'],
  ['full-gold', '6.431'],
  ['full-gold-old', '6.431'],
  ['ata-gold', '6.614'],
  ['resat-gold', '6.614'],
  ['gremse-gold', '16.077'],
  ['bracelet-22k', '0.916'],
  ['gold-18k', '0.75'],
  ['gold-14k', '0.585'],
]);

interface Held {
  holding: { instrumentId: string };
  quantity: Decimal;
}

/** The grams of pure gold in these, when any is gold. */
export function fineGoldIn(holdings: readonly Held[]) {
  const grams = holdings.flatMap((held) => {
    const each = FINE_GRAMS.get(held.holding.instrumentId);
    return each ? multiply(parseFixed(held.quantity), parseFixed(each)) : [];
  });
  return grams.length > 0 ? fixedToDecimal(grams.reduce((a, b) => a + b)) : undefined;
}
