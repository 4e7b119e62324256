// Settles what the printed numbers of one trade mean.
import { tradeAddsUp } from '@kesedar/core/document';
import { Big, toDecimal, type Decimal } from '@kesedar/core/money';
import { sumBy } from 'es-toolkit';
import { findFigures, type Figure } from '../layout/figures';
import type { Line } from '../layout/lines';

export interface PrintedTrade {
  quantity?: Figure;
  unitPrice?: Figure;
  amount?: Figure;
  /** The amount after fees. */
  total?: Figure;
  fees: Figure[];
}

/** Whether most of the numbers that can be read only one way have a decimal point. */
export const usesDecimalPoint = (lines: readonly Line[]) =>
  sumBy(
    lines.flatMap(({ folded }) => findFigures(folded)),
    ({ digits, meanings: [only, other] }) =>
      other || !only?.includes('.') ? 0 : /\.\d+$/.test(digits) ? 1 : -1
  ) > 0;

type Triple = Record<'quantity' | 'unitPrice' | 'amount', Decimal>;

/** Any two of the three give the other. */
function complete({ quantity, unitPrice, amount }: Partial<Triple>): Triple[] {
  if (quantity && unitPrice) {
    return [
      { quantity, unitPrice, amount: amount ?? toDecimal(new Big(quantity).times(unitPrice), 2) },
    ];
  }
  if (!amount) return [];
  const per = (divisor: Decimal) => toDecimal(new Big(amount).div(divisor), 6);
  if (quantity) return [{ quantity, unitPrice: per(quantity), amount }];
  return unitPrice ? [{ quantity: per(unitPrice), unitPrice, amount }] : [];
}

/** Picks the reading under which quantity × price is the amount, or else the document's usual one. */
export function settleNumbers(printed: PrintedTrade, isBuy: boolean, decimalPoint: boolean) {
  const meaningsOf = (figure?: Figure) => {
    const meanings = figure?.meanings.filter((meaning) => Number(meaning) > 0) ?? [];
    return decimalPoint ? meanings.toReversed() : meanings;
  };
  // Money has no third decimal, so of two meanings the larger comes first.
  const moneyOf = (figure?: Figure) => meaningsOf(figure).toSorted((one, other) => +other - +one);
  const orUnknown = (meanings: Decimal[]) => (meanings.length > 0 ? meanings : [undefined]);

  const fee = printed.fees.reduce((sum, figure) => sum.plus(moneyOf(figure)[0] ?? 0), new Big(0));
  const beforeFee = (total: Decimal) => toDecimal(fee.times(isBuy ? -1 : 1).plus(total));
  const [quantities, prices] = [meaningsOf(printed.quantity), meaningsOf(printed.unitPrice)];
  const [gross, net] = [moneyOf(printed.amount), moneyOf(printed.total)];
  const amounts = [...gross, ...[...net, ...gross].map(beforeFee), ...net];

  const readings = orUnknown(amounts).flatMap((amount) =>
    orUnknown(quantities).flatMap((quantity) =>
      orUnknown(prices).flatMap((unitPrice) => complete({ quantity, unitPrice, amount }))
    )
  );
  const exact = readings.find(tradeAddsUp);
  const chosen = exact ?? readings[0];
  if (!chosen) return undefined;
  const isChecked = [quantities, prices, amounts].every(({ length }) => length > 0);
  return {
    numbers: {
      quantity: Number(chosen.quantity),
      unitPrice: Number(chosen.unitPrice),
      amount: Number(toDecimal(chosen.amount, 2)),
      fee: printed.fees.length > 0 ? fee.toNumber() : undefined,
    },
    isChecked,
    addsUp: isChecked && exact !== undefined,
    isAmbiguous: !isChecked && (quantities.length !== 1 || prices.length > 1),
  };
}

/** With no columns to go by: the last quantity, price and amount, in that order, that multiply out. */
export function findProduct(figures: Figure[]): PrintedTrade | undefined {
  const last = figures.slice(-8).toReversed();
  const triples = last.flatMap((amount, index) =>
    last
      .slice(index + 1)
      .flatMap((unitPrice, offset) =>
        last
          .slice(index + offset + 2)
          .map((quantity) => ({ quantity, unitPrice, amount, fees: [] }))
      )
  );
  return triples.find((triple) => settleNumbers(triple, true, false)?.addsUp);
}
