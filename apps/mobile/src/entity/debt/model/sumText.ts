import { inLira, sumsByUnit, type LiraTotal, type Sum } from '@kesedar/core/debt';
import { instrumentOf } from '@kesedar/core/market';
import { CURRENCIES, toLira } from '@kesedar/core/money';
import { METAL_UNITS } from '@kesedar/core/person';
import type { Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';

interface Digits {
  decimals: number;
}

/** A sum in its own unit: "$40.00", "5 quarter coins". The eye button hides it. */
export function sumText({ unit, amount }: Sum, format: Format, digits?: Digits) {
  const { symbol } = instrumentOf(unit);
  const units = toLira(amount);
  const currency = CURRENCIES.find((code) => code === symbol);
  if (currency) return format.money(units, currency, digits);
  const quantity = format.quantity(units);
  const metal = METAL_UNITS.find((id) => id === unit);
  return metal
    ? i18n.t(`persons:units.${metal}`, { quantity, count: format.hidden ? 2 : Number(units) })
    : `${quantity}\u00a0${symbol}`;
}

/** Several sums, those of one unit joined: "₺12,500 + 5 quarter coins". */
export const sumsText = (sums: readonly Sum[], format: Format, digits?: Digits) =>
  sumsByUnit(sums)
    .map((sum) => sumText(sum, format, digits))
    .join(' + ');

/** A total in lira, then whatever has no price in its own unit. */
export const totalText = ({ total, unpriced }: LiraTotal, format: Format, digits?: Digits) =>
  sumsText(
    total === 0 && unpriced.length > 0 ? unpriced : [inLira(total), ...unpriced],
    format,
    digits
  );
