import { inLira, sumsByUnit, type LiraTotal, type Sum } from '@kesedar/core/debt';
import { instrumentOf } from '@kesedar/core/market';
import { CURRENCIES, toLira } from '@kesedar/core/money';
import type { Format } from '~/shared/format';

/** A sum in its own unit. The eye button hides it. */
export function sumText({ unit, amount }: Sum, format: Format, digits?: { decimals: number }) {
  const { symbol } = instrumentOf(unit);
  const currency = CURRENCIES.find((code) => code === symbol);
  return currency
    ? format.money(toLira(amount), currency, digits)
    : `${format.quantity(toLira(amount))} ${symbol}`;
}

/** A total in lira, then whatever has no price in its own unit: "₺12,500 + $40". */
export function totalText(
  { total, unpriced }: LiraTotal,
  format: Format,
  digits?: { decimals: number }
) {
  const sums = total === 0 && unpriced.length > 0 ? unpriced : [inLira(total), ...unpriced];
  return sumsByUnit(sums)
    .map((sum) => sumText(sum, format, digits))
    .join(' + ');
}
