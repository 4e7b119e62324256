import type { Day } from '../calendar';
import {
  firstStatementAhead,
  statementAfter,
  type CardHabit,
  type CardLedger,
  type Period,
} from '../card';
import type { Due } from '../debt';
import { LIRA } from '../market';
import type { Kurus } from '../money';
import type { Occurrence } from '../regular';
import type { expectedSpending } from './expected';

/** What a statement is expected to hold beyond the records. */
export interface Unrecorded {
  /** The bills that no spend stands for yet. */
  bills?: Occurrence[];
  /** The interest on what the statement before it left. */
  billedInterest?: Kurus;
}

interface StatementPayment extends Unrecorded {
  due: Due;
  amount: Kurus;
  /** What the next statement adds for the part left unpaid. */
  interest?: Kurus;
}

interface CardAhead {
  ledger: CardLedger;
  /** Its lira dues, as the calendar lists them. */
  dues: readonly Due[];
  expected: ReturnType<typeof expectedSpending>;
  until: Day;
}

/** The calendar's own due, or one for a statement that the records alone leave empty. */
function dueIn(period: Period, { ledger, dues }: CardAhead): Due {
  const key = ledger.calendar.monthOf(period);
  return (
    dues.find((due) => due.key === key) ?? {
      kind: 'card',
      debt: ledger.card,
      key,
      date: ledger.calendar.dueDate(period),
      unit: LIRA.id,
      amount: 0,
      minimum: 0,
      toSettle: 0,
      interest: 0,
      ledger,
      closed: period < ledger.openStatement.period,
      currency: undefined,
    }
  );
}

function inFull(card: CardAhead): StatementPayment[] {
  const { dues, expected } = card;
  const payments = new Map<Due, StatementPayment>(
    dues.map((due) => [due, { due, amount: due.amount }])
  );
  for (const [period, bills] of Object.entries(expected.bills)) {
    const due = dueIn(Number(period), card);
    payments.set(due, { due, bills, amount: due.amount + expected.of(Number(period)) });
  }
  return [...payments.values()].map((payment) => ({
    ...payment,
    billedInterest: payment.due.kind === 'card' ? payment.due.interest : 0,
  }));
}

function minimums(card: CardAhead): StatementPayment[] {
  const { ledger, expected, until } = card;
  const payments: StatementPayment[] = [];
  const first = firstStatementAhead(ledger, expected.of(ledger.closedStatement.period));
  for (let statement = first; statement.dueDate <= until;) {
    const { period, minimum, dueDate } = statement;
    const next = statementAfter(ledger, statement, minimum, expected.of);
    // What is carried already bears its interest whatever is paid from here on.
    const isChoice = statement !== first || ledger.status !== 'carried';
    payments.push({
      due: { ...dueIn(period, card), date: dueDate },
      amount: minimum,
      bills: expected.bills[period],
      billedInterest: statement === first ? first.interest : 0,
      interest: isChoice ? next.interest : 0,
    });
    statement = next;
  }
  return payments;
}

export const STATEMENT_PAYMENTS: Record<CardHabit, typeof inFull> = {
  full: inFull,
  minimum: minimums,
};
