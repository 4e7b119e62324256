import { sortBy, sumBy } from 'es-toolkit';
import type { Month } from '../calendar';
import type { Kurus } from '../money';
import type { Payment } from '../record';
import { chargesOf, paymentPeriod, type Charge } from './billing';
import type { CardLedger } from './ledger';
import type { CardSpend } from './records';
import { isCutStatement, type CutStatement, type StatementSummary } from './statements';

export const statementOfMonth = ({ pastStatements, comingStatements }: CardLedger, month: Month) =>
  [...pastStatements, ...comingStatements].find((statement) => statement.month === month);

/** How the closed statement stands, or how an earlier one ended. */
export function statementOutcome(statement: CutStatement, ledger: CardLedger) {
  if (statement === ledger.closedStatement) return ledger.status;
  if (statement.unpaid <= 0) return 'clear';
  return statement.paid < statement.minimum ? 'missed' : 'carried';
}

export type StatementLine = { amount: Kurus } & (
  | { kind: 'charge'; spend: CardSpend; part: Charge['part'] }
  | { kind: 'payment'; payment: Payment }
  | { kind: 'broughtForward' | 'notItemised' | 'creditMoved' }
);

/**
 * The lines of a statement, which add up to its amount. What the records do not explain of a
 * printed debt is a line, and so is credit that a coming statement passes to another.
 */
export function statementLines(ledger: CardLedger, statement: StatementSummary) {
  const { calendar, spends, payments } = ledger;
  const { period, broughtForward, amount } = statement;
  const isCut = isCutStatement(statement);
  const paid = payments.filter(({ date }) => isCut && paymentPeriod(date, calendar) === period);
  const charges = spends.flatMap((spend) =>
    chargesOf(spend, calendar)
      .filter((charge) => charge.period === period)
      .map((charge) => ({ ...charge, kind: 'charge' as const, spend }))
  );
  const lines: StatementLine[] = [
    { kind: 'broughtForward', amount: broughtForward },
    ...sortBy(paid, ['date']).map((payment) => ({
      kind: 'payment' as const,
      amount: -payment.amount,
      payment,
    })),
    ...sortBy(charges, [(line) => line.spend.date]),
  ];
  const rest = amount - sumBy(lines, (line) => line.amount);
  lines.push({ kind: isCut ? 'notItemised' : 'creditMoved', amount: rest });
  return lines.filter((line) => line.amount !== 0);
}
