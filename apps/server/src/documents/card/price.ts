// The price of a purchase whose first part is unlike the later ones.
import type { Kurus } from '@kesedar/core/money';

const WITH_KURUS = /(?<![\d.,])\d[\d.,]{0,12}[.,]\d\d(?![.,]?\d)/g;
const ONE_LIRA = 100;

/** Banks round parts to the kuruş or to the lira, and put what is left on the first or the last. */
function isRounding(price: Kurus, first: Kurus, parts: number) {
  const later = (price - first) / (parts - 1);
  const isRemainder = (gap: Kurus) => Math.abs(gap) < parts * ONE_LIRA;
  return (
    Math.abs(first - later) < parts ||
    (later % ONE_LIRA === 0 && first > later && isRemainder(first - later)) ||
    (first % ONE_LIRA === 0 && isRemainder(price - first * parts))
  );
}

/** A first part's row prints the price, what is left of it, or what each later part will be. */
export function unevenPrice(row: string, first: Kurus, parts: number) {
  const printed = (row.match(WITH_KURUS) ?? []).map((money) => Number(money.replace(/\D/g, '')));
  const others = printed.filter((money) => money !== first && 2 * money > first);
  const price = [
    ...others,
    ...others.map((left) => first + left),
    ...others.map((each) => first + each * (parts - 1)),
  ].find(
    (candidate) => Math.round(candidate / first) === parts && isRounding(candidate, first, parts)
  );
  return price === first * parts ? undefined : price;
}
