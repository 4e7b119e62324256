import { sortBy } from 'es-toolkit';
import {
  addAmounts,
  MAX_DECIMALS,
  NOTHING,
  roundFixed,
  subtractAmounts,
  type Amounts,
  type Fixed,
} from '../money';
import { takeOldest, type Lot } from './lots';
import type { Transaction } from './records';

/** One transaction and what it did to one holding. */
export interface Step {
  transaction: Transaction;
  /** Units gained, or lost when negative. */
  change: Fixed;
  /** Held afterwards. Below zero only in an oversold holding. */
  quantity: Fixed;
  /** What the quantity held afterwards cost. */
  cost: Amounts;
  /** Money to the user after fees, so negative for a purchase. A gift counts at its value. */
  cash: Amounts;
  realised: Amounts;
}

/** One holding while it is replayed: a moving average in each currency. */
export class Ledger {
  /** Oldest first. */
  readonly steps: Step[] = [];
  /** Those that its units went through, here or where they came from. */
  readonly splits: Transaction[] = [];
  /** Oldest first, and true only after `settleLots`. */
  lots: Lot[] = [];
  quantity = 0n;
  cost = NOTHING;
  realised = NOTHING;
  /** How many units left without being held. */
  oversold = 0n;
  /** Units that have left but are still in `lots`. Taking them out together saves a division a sale. */
  private unsettled = 0n;

  settleLots() {
    const gone = takeOldest(this.lots, this.unsettled);
    this.unsettled = 0n;
    return gone;
  }

  acquire({ date }: Transaction, quantity: Fixed, cost: Amounts) {
    this.quantity += quantity;
    this.cost = addAmounts(this.cost, cost);
    this.lots.push({ date, quantity, liraCost: cost.TRY });
  }

  /** Moves units to another holding, with their cost and purchase dates. */
  moveTo(other: Ledger, quantity: Fixed) {
    this.settleLots();
    other.settleLots();
    other.quantity += quantity;
    other.cost = addAmounts(other.cost, this.release(quantity));
    other.lots = sortBy([...other.lots, ...this.settleLots()], ['date']);
  }

  /** Gives up units and gives what they cost at the average. */
  release(quantity: Fixed): Amounts {
    const held = this.quantity > 0n ? this.quantity : 0n;
    const before = this.cost;
    this.quantity -= quantity;
    if (quantity >= held) {
      this.oversold += quantity - held;
      this.cost = NOTHING;
      this.unsettled += held;
      return before;
    }
    const { TRY, USD, EUR } = before;
    const cost = {
      TRY: TRY && (TRY * quantity) / held,
      USD: USD && (USD * quantity) / held,
      EUR: EUR && (EUR * quantity) / held,
    };
    this.cost = subtractAmounts(before, cost);
    this.unsettled += quantity;
    return cost;
  }

  /** The same cost and purchases, counted in more or fewer units. */
  recount(quantity: Fixed) {
    this.settleLots();
    const before = this.quantity;
    this.quantity = roundFixed(quantity, MAX_DECIMALS);
    if (before > 0n)
      this.lots = this.lots.map((lot) => ({
        ...lot,
        quantity: (lot.quantity * this.quantity) / before,
      }));
  }

  /** Ends a transaction's step. */
  record(transaction: Transaction, cash = NOTHING, realised = NOTHING) {
    const { quantity, cost, steps } = this;
    const change = quantity - (steps[steps.length - 1]?.quantity ?? 0n);
    if (realised !== NOTHING) this.realised = addAmounts(this.realised, realised);
    steps.push({ transaction, change, quantity, cost, cash, realised });
  }
}
