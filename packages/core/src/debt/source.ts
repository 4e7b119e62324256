import type { Book } from '../book';
import type { Day } from '../calendar';
import type { Write } from '../record';
import type { Hundredths, Sum } from './sums';

/** One date on which something is to be paid or received. */
export interface DueOn<Kind extends string, Debt extends { id: string }> extends Sum {
  kind: Kind;
  debt: Debt;
  /** Tells it from the same debt's other dues. */
  key: string | number;
  date: Day;
  /** The least that keeps it from being late. */
  minimum: Hundredths;
  /** Payments have met the minimum, so the rest may be carried. */
  minimumPaid?: boolean;
  /** The bank's own figure may differ. */
  estimated?: boolean;
}

export interface WayToPay<Name extends string> {
  name: Name;
  /** In the due's unit. */
  amount: Hundredths;
  /** Their ids are repeatable, so the same tap on two devices counts once. */
  writes: Write[];
}

export interface DueOptions {
  today: Day;
  /** Lists a missed payment on the date it falls due again, where it does. */
  carryOverdue?: boolean;
}

/** Anything that puts dates in the calendar and the reminders. */
export interface DueSource<Account, Due, Way extends string = never> {
  /** A bank takes on the next working day what falls due on a weekend or a holiday. */
  rollsToWorkingDay: boolean;
  /** The bank moves the money by itself, so it waits to be recorded and is never overdue. */
  movedByBank?: boolean;
  accountsOf: (book: Book, today: Day) => readonly Account[];
  duesOf: (account: Account, options: DueOptions) => Due[];
  waysToPay: (due: Due, book: Book, today: Day) => WayToPay<Way>[];
}

export interface DebtSource<Account, Due, Way extends string> extends DueSource<Account, Due, Way> {
  /** What is owed on an account, a sum for each unit. */
  balancesOf: (account: Account, today: Day) => Sum[];
}
