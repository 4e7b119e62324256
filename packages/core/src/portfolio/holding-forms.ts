// The short forms of a holding: where it is filed, its price by hand and a cash balance.
import { z } from 'zod';
import type { Day } from '../calendar';
import { decimalField, labelField } from '../form';
import { fixedToDecimal, parseFixed, type Decimal } from '../money';
import { placeOf } from './places';
import { positionsOf, type PortfolioBook } from './positions';
import { holdingSchema, type Holding, type HoldingKey } from './records';
import { planTransactions } from './writes';

export const holdingFormSchema = (holdings: readonly HoldingKey[]) =>
  holdingSchema.pick({ type: true, instrumentId: true }).extend({
    bank: labelField.transform((text) => placeOf(text, holdings)),
    serial: z.string(),
  });

export const holdingFormValues = ({ type, instrumentId, bank = '', serial = '' }: HoldingKey) => ({
  type,
  instrumentId,
  bank,
  serial,
});

export const manualPriceFormSchema = z.object({ price: decimalField() });

export const balanceFormSchema = z.object({
  balance: decimalField({ allowZero: true, decimals: 2 }),
});

/** Records the difference from the balance on record as money put in or taken out. */
export function planBalance(
  book: PortfolioBook,
  holding: Holding,
  entry: { id: string; balance: Decimal; date: Day },
  now: number
) {
  const held = positionsOf(book).find((position) => position.holding.id === holding.id);
  const change = parseFixed(entry.balance) - (held?.quantity ?? 0n);
  if (!held || change === 0n) return [];
  const terms = {
    side: change > 0n ? 'buy' : 'sell',
    date: entry.date,
    quantity: fixedToDecimal(change > 0n ? change : -change),
    unitPrice: '1',
    currency: held.currency,
  } as const;
  return planTransactions(book, [{ id: entry.id, holding, terms }], now);
}
