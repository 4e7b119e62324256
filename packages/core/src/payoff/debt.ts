import type { Day } from '../calendar';
import type { Charge } from '../card';
import type { Loan } from '../loan';
import type { Decimal, Kurus } from '../money';

export interface Paid {
  amount: Kurus;
  /** The interest, taxes and fees billed with it. */
  cost: Kurus;
  /** The expected bills billed with it, which are no part of today's debt. */
  bills?: Kurus;
}

export const NOTHING_PAID: Paid = { amount: 0, cost: 0 };

/** One debt being paid off, a due date at a time. */
export interface Repaying {
  /** None once nothing is owed. */
  nextDate: () => Day | undefined;
  /** Pays what that date asks for. */
  payNext: () => Paid;
  /** Pays up to this much more on the date just met. */
  payMore: (most: Kurus) => Paid;
  /** A card's statements are told what becomes of the plans on it, which share its account. */
  plans?: { billed: (part: Charge) => void; closed: (amount: Kurus) => void };
}

export interface PayoffDebt {
  id: string;
  kind: 'card' | 'loan' | 'overdraft';
  /** The card, loan or overdraft that it is, or that it is a plan on. */
  accountId: string;
  /** A loan may have no name, and goes by its kind. */
  name: string | Loan;
  /** What bears interest. */
  balance: Kurus;
  /** A month's interest with its taxes, as a percentage. */
  rate: Decimal;
  /** What ends it today. */
  toClose: Kurus;
  /** The bank takes all of it early, or none. */
  wholeOnly?: boolean;
  /** What paying this much today spares in all, where the debt has a schedule. */
  savedBy?: (amount: Kurus) => Kurus;
  start: (runOf: (id: string) => Repaying | undefined) => Repaying;
}
