import { foldText } from '@kesedar/core/text';
import { turkishNumber } from '../../outbound';

/** A figure is money when it has a currency sign, kuruş or a thousands mark. */
const AMOUNT = /₺\d[\d.,]{0,14}|\d[\d.,]{0,14}(?:tl|try|₺)|\d[\d.]{0,10}(?:,\d\d|\.\d{3})(?!\d)/g;
const CONDITION_BEFORE = /(?:x|taksit|taksitle|ayda|aylik):?$|plus|premium|uye|kupon(?:la|ile)/;
const NOT_A_PRICE_AFTER = /^(?:x\d|\/ay|kupon(?!la|ile)|indirim(?!li)|puan|veuzeri|uzeri)/;

export const saysSoldOut = (text: string) =>
  /tukendi|stokta yok|stok yok|gelince haber ver|satisa kapali|mevcut degil/.test(foldText(text));

/**
 * What anyone would pay, from the text of a price box. A basket or reduced price counts;
 * instalment, coupon and members' figures do not.
 */
export function payablePrice(text: string) {
  // Shops set the lira, the kuruş and the sign in elements of their own.
  const packed = foldText(text)
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
  const between = packed.split(AMOUNT);
  const prices = (packed.match(AMOUNT) ?? [])
    .filter(
      (_, index) =>
        !CONDITION_BEFORE.test(between[index] ?? '') &&
        !NOT_A_PRICE_AFTER.test(between[index + 1] ?? '')
    )
    .map((amount) => turkishNumber(amount.replace(/[a-z]/g, '')))
    .filter((price) => price > 0);
  return prices.sort((a, b) => a - b)[0];
}
