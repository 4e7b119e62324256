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

/** Units on their way into or out of a holding. */
interface Parcel {
  quantity: Fixed;
  cost: Amounts;
  lots: readonly Lot[];
}

/** One holding while it is replayed: a moving average in each currency. */
export class Ledger {
  /** Oldest first. */
  readonly steps: Step[] = [];
  /** Those that its units went through, here or where they came from. */
  readonly splits: Transaction[] = [];
  /** Oldest first. */
  lots: Lot[] = [];
  quantity = 0n;
  cost = NOTHING;
  realised = NOTHING;
  /** How many units left without being held. */
  oversold = 0n;

  acquire({ date }: Transaction, quantity: Fixed, cost: Amounts) {
    this.quantity += quantity;
    this.cost = addAmounts(this.cost, cost);
    this.lots.push({ date, quantity, liraCost: cost.TRY });
  }

  /** Takes in units that another holding released, with their cost and purchase dates. */
  receive({ quantity, cost, lots }: Parcel) {
    this.quantity += quantity;
    this.cost = addAmounts(this.cost, cost);
    this.lots = sortBy([...this.lots, ...lots], ['date']);
  }

  /** Gives up units at the average cost. */
  release(quantity: Fixed): Parcel {
    const held = this.quantity > 0n ? this.quantity : 0n;
    const before = this.cost;
    const lots = takeOldest(this.lots, quantity);
    this.quantity -= quantity;
    if (quantity >= held) {
      this.oversold += quantity - held;
      this.cost = NOTHING;
      this.lots = [];
      return { quantity, cost: before, lots };
    }
    const { TRY, USD, EUR } = before;
    const cost = {
      TRY: TRY && (TRY * quantity) / held,
      USD: USD && (USD * quantity) / held,
      EUR: EUR && (EUR * quantity) / held,
    };
    this.cost = subtractAmounts(before, cost);
    return { quantity, cost, lots };
  }

  /** The same cost and purchases, counted in more or fewer units. */
  recount(quantity: Fixed) {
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
