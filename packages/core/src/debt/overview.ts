import { mapValues, partition, sumBy } from 'es-toolkit';
import type { Book } from '../book';
import type { Day } from '../calendar';
import { duesOf, type Accounts } from './dues';
import { isOutgoing, liraTotalOf, type UnitQuotes } from './sums';
import { DEBT_KINDS, DEBT_SOURCES, DUE_SOURCES, type DebtKind } from './table';

/** Everything owed on a day and when it falls due, each in its own unit. No price moves it. */
export function debtsOf(book: Book, today: Day) {
  const accounts = mapValues(DUE_SOURCES, ({ accountsOf }) => accountsOf(book, today)) as Accounts;
  const balancesOf = <Kind extends DebtKind>(kind: Kind) =>
    accounts[kind].flatMap((account) => DEBT_SOURCES[kind].balancesOf(account, today));
  return {
    today,
    accounts,
    count: sumBy(DEBT_KINDS, (kind) => accounts[kind].length),
    balances: mapValues(DEBT_SOURCES, (_, kind) => balancesOf(kind)),
    dues: duesOf(accounts, { today }),
  };
}

export type Debts = ReturnType<typeof debtsOf>;

/** The accounts of one kind on which the user owes something, or is owed it. */
export const openAccounts = <Kind extends DebtKind>(
  { accounts, today }: Debts,
  kind: Kind,
  { incoming }: { incoming: boolean }
) =>
  accounts[kind].filter((account) =>
    DEBT_SOURCES[kind]
      .balancesOf(account, today)
      .some((sum) => sum.amount > 0 && isOutgoing(sum) !== incoming)
  );

/** Adds what the balances come to in lira at these prices. */
export function priceDebts(debts: Debts, quotes: UnitQuotes) {
  const [outgoing, incoming] = partition(Object.values(debts.balances).flat(), isOutgoing);
  const { total, unpriced } = liraTotalOf(outgoing, quotes);
  return {
    ...debts,
    quotes,
    owed: mapValues(debts.balances, (sums) => liraTotalOf(sums.filter(isOutgoing), quotes).total),
    totalOwed: total,
    /** What `totalOwed` leaves out for want of a price. */
    unpriced,
    lent: liraTotalOf(incoming, quotes),
  };
}

export type DebtOverview = ReturnType<typeof priceDebts>;

export const debtOverview = (book: Book, today: Day, quotes: UnitQuotes = new Map()) =>
  priceDebts(debtsOf(book, today), quotes);
