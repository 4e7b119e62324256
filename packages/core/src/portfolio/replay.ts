import {
  addAmounts,
  convert,
  MAX_DECIMALS,
  multiply,
  NOTHING,
  parseFixed,
  perCurrency,
  ratesOf,
  roundFixed,
  subtractAmounts,
  type Amounts,
  type Fixed,
} from '../money';
import type { Transaction, TransactionTerms } from './records';

/** One transaction and what it did. */
export interface Step {
  transaction: Transaction;
  /** Held afterwards. Below zero only in an oversold holding. */
  quantity: Fixed;
  /** What the quantity held afterwards cost. */
  cost: Amounts;
  /** Money to the user after fees, so negative for a purchase. */
  cash: Amounts;
  realised: Amounts;
}

export interface Replay {
  /** Oldest first. */
  steps: readonly Step[];
  splits: readonly Transaction[];
  quantity: Fixed;
  cost: Amounts;
  realised: Amounts;
  /** How many units were sold without being held. */
  oversold: Fixed;
}

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const byReplayOrder = (a: Transaction, b: Transaction) =>
  compareText(a.date, b.date) || a.entryOrder - b.entryOrder || compareText(a.id, b.id);

/** The amount before fees, in the transaction's own currency. */
export const grossOf = ({ total, quantity = '0', unitPrice = '0' }: TransactionTerms) =>
  total === undefined ? multiply(parseFixed(quantity), parseFixed(unitPrice)) : parseFixed(total);

/** Money to the user after fees, in the transaction's own currency. */
export function cashOf(terms: TransactionTerms) {
  const gross = terms.side === 'buy' ? -grossOf(terms) : grossOf(terms);
  return terms.fee ? gross - parseFixed(terms.fee) : gross;
}

export const afterSplit = (quantity: Fixed, { factor = '1', divisor = '1' }: TransactionTerms) =>
  (quantity * parseFixed(factor)) / parseFixed(divisor);

/** Runs one holding's transactions through a moving average in each currency. */
export function replay(transactions: readonly Transaction[]): Replay {
  const splits: Transaction[] = [];
  let quantity = 0n;
  let oversold = 0n;
  let cost = NOTHING;
  let allRealised = NOTHING;

  function release(sold: Fixed) {
    const held = quantity > 0n ? quantity : 0n;
    const before = cost;
    quantity -= sold;
    if (sold >= held) {
      oversold += sold - held;
      cost = NOTHING;
      return before;
    }
    const released = perCurrency((c) => before[c] && (before[c] * sold) / held);
    cost = subtractAmounts(before, released);
    return released;
  }

  const steps = [...transactions].sort(byReplayOrder).map((transaction): Step => {
    const { side, currency } = transaction;
    const units = parseFixed(transaction.quantity ?? '0');
    const cash =
      side === 'split' ? NOTHING : convert(cashOf(transaction), currency, ratesOf(transaction));
    let realised = NOTHING;
    if (side === 'buy') {
      quantity += units;
      cost = subtractAmounts(cost, cash);
    } else if (side === 'split') {
      quantity = roundFixed(afterSplit(quantity, transaction), MAX_DECIMALS);
      splits.push(transaction);
      // A reverse split can round a speck down to nothing, and its cost is then lost.
      if (quantity === 0n) realised = subtractAmounts(NOTHING, release(0n));
    } else {
      realised = side === 'sell' ? subtractAmounts(cash, release(units)) : cash;
    }
    if (realised !== NOTHING) allRealised = addAmounts(allRealised, realised);
    return { transaction, quantity, cost, cash, realised };
  });
  return { steps, splits, quantity, cost, realised: allRealised, oversold };
}
