import { sumBy } from 'es-toolkit';
import { Big, toKurus, type Kurus } from '../money';
import type { CardRow } from './card-reading';
import type { ReadingFields } from './common';

type Billed = Pick<CardRow, 'amount' | 'kind'>;

/** What a row adds to the card's debt: negative for a payment or a refund. */
export const billedAmount = ({ amount, kind }: Billed): Kurus =>
  toKurus(kind === 'payment' || kind === 'refund' ? -amount : amount);

const netOf = (rows: readonly Billed[]) => sumBy(rows, billedAmount);

/**
 * The printed total less what the rows give: 0 when they add up, undefined with nothing to check.
 * A statement's debt is previous − payments + purchases − refunds + fees.
 */
export function gapToPrintedTotal(
  { periodDebt, previousBalance = 0, periodSpending }: ReadingFields,
  rows: readonly Billed[]
): Kurus | undefined {
  if (rows.length === 0) return undefined;
  if (periodDebt !== undefined) return toKurus(periodDebt) - toKurus(previousBalance) - netOf(rows);
  if (periodSpending === undefined) return undefined;
  return toKurus(periodSpending) - netOf(rows.filter(({ kind }) => kind !== 'payment'));
}

/** Whether quantity × price is the amount, allowing for the rounding of a printed price. */
export function tradeAddsUp(trade: Record<'quantity' | 'unitPrice' | 'amount', Big.BigSource>) {
  const [product, amount] = [
    Number(trade.quantity) * Number(trade.unitPrice),
    Number(trade.amount),
  ];
  // Most trades agree so plainly that a double's error cannot matter.
  if (Math.abs(amount) < 1e11 && Math.abs(product - amount) < 0.009) return true;
  const quantity = new Big(trade.quantity);
  const gap = quantity.times(trade.unitPrice).minus(trade.amount).abs().minus('0.01');
  if (gap.lte(0)) return true;
  const decimals = Math.max(2, new Big(trade.unitPrice).toFixed().split('.')[1]?.length ?? 0);
  return gap.lte(quantity.times(`5e-${decimals + 1}`)) && gap.times(1000).lte(trade.amount);
}
