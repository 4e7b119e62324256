import { partition, range, sortBy, sumBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Card, CardDue, CardLedger } from '../card';
import type { Loan, LoanRepayment, ScheduleRow } from '../loan';
import type { Kurus } from '../money';
import { overdraftEstimate, type Overdraft, type OverdraftUsage } from '../overdraft';
import { workingDayFrom } from '../regulation';

export interface Debts {
  cards: CardLedger[];
  loans: LoanRepayment[];
  overdrafts: OverdraftUsage[];
}

type DueSource =
  | { kind: 'card'; debt: Card; closed: boolean; minimumLeft: Kurus; toSettle: Kurus }
  | { kind: 'loan'; debt: Loan; row: ScheduleRow }
  | { kind: 'overdraft'; debt: Overdraft; used: Kurus };

/** One date on which something is to be paid. An overdraft's amount is its estimated interest. */
export type Due = DueSource & { date: Day; amount: Kurus };

/** An overdraft has no last instalment, so its statement days are listed a year ahead. */
const OVERDRAFT_PERIODS = 12;

/** Nothing is overdue before the first working day from its date has passed. */
export const isOverdue = (dueDate: Day, today: Day) =>
  dueDate < today && workingDayFrom(dueDate) < today;

export const dueKey = (due: Due) =>
  `${due.kind}/${due.debt.id}/${due.kind === 'loan' ? due.row.no : due.date}`;

/** What is left of the closed statement joins the next one. */
function carriedForward({ dues, openStatement }: CardLedger): CardDue[] {
  const [joined, later] = partition(dues, (due) => due.cutDate <= openStatement.cutDate);
  const amount = sumBy(joined, (due) => due.amount);
  return [{ ...openStatement, status: 'coming', amount }, ...later];
}

const cardDues = (ledger: CardLedger, carryOverdue: boolean) =>
  (ledger.status === 'carried' || (ledger.status === 'overdue' && carryOverdue)
    ? carriedForward(ledger)
    : ledger.dues
  ).map(({ dueDate, amount, status }, index, dues): Due => ({
    kind: 'card',
    debt: ledger.card,
    date: dueDate,
    amount,
    closed: status !== 'coming',
    minimumLeft: status === 'coming' ? 0 : ledger.minimumLeft,
    // A payment goes to the oldest statement first.
    toSettle: sumBy(dues.slice(0, index + 1), (due) => due.amount),
  }));

const loanDues = ({ loan, unpaid }: LoanRepayment) =>
  unpaid.map((row): Due => ({
    kind: 'loan',
    debt: loan,
    date: row.dueDate,
    amount: row.amount,
    row,
  }));

const overdraftDues = ({ overdraft, used }: OverdraftUsage, today: Day) =>
  range(used > 0 ? OVERDRAFT_PERIODS : 0).map((periodsAhead): Due => {
    const { statementDate, monthly } = overdraftEstimate(overdraft, used, today, periodsAhead);
    return { kind: 'overdraft', debt: overdraft, date: statementDate, amount: monthly, used };
  });

/**
 * Everything still to pay, earliest first. With `carryOverdue`, a missed card statement appears
 * on the date it falls due again.
 */
export const duesOf = (debts: Debts, today: Day, { carryOverdue = false } = {}): Due[] =>
  sortBy(
    [
      ...debts.cards.flatMap((ledger) => cardDues(ledger, carryOverdue)),
      ...debts.loans.flatMap(loanDues),
      ...debts.overdrafts.flatMap((usage) => overdraftDues(usage, today)),
    ],
    ['date']
  );
