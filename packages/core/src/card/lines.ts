import { sortBy, sumBy } from 'es-toolkit';
import type { Month } from '../calendar';
import type { Kurus } from '../money';
import type { Payment } from '../record';
import { paymentPeriod, type Charge } from './billing';
import type { CardLedger } from './ledger';
import type { CardSpend } from './records';
import { isCutStatement, type StatementSummary } from './statements';

export const statementOfMonth = ({ pastStatements, comingStatements }: CardLedger, month: Month) =>
  [...pastStatements, ...comingStatements].find((statement) => statement.month === month);

/** The month's statement, or the first or last one where the card has none that month. */
export const statementNearest = ({ pastStatements, comingStatements }: CardLedger, month: Month) =>
  [...pastStatements, ...comingStatements].reduce((nearest, statement) =>
    statement.month <= month ? statement : nearest
  );

export type StatementLine = { amount: Kurus } & (
  | ({ kind: 'charge'; spend: CardSpend } & Charge)
  | { kind: 'payment'; payment: Payment }
  | { kind: 'broughtForward' | 'notItemised' }
);

/** What the records do not explain of a printed debt is a line too. */
export function statementLines(ledger: CardLedger, statement: StatementSummary) {
  const { calendar, billing, spends, payments } = ledger;
  const { period, broughtForward } = statement;
  const isCut = isCutStatement(statement);
  const paid = payments.filter((payment) => isCut && paymentPeriod(payment, calendar) === period);
  const charges = spends.flatMap((spend) =>
    billing
      .chargesOf(spend)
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
    { kind: 'notItemised', amount: isCut ? statement.notItemised : 0 },
  ];
  return lines.filter((line) => line.amount !== 0);
}

/** Credit among a coming statement's lines that lowers another: the closed one, or later ones. */
export function creditElsewhere(
  { closed, closedStatement, openStatement }: CardLedger,
  statement: StatementSummary,
  lines: readonly StatementLine[]
) {
  const afterPayments = Math.max(0, closedStatement.amount - closedStatement.paid);
  const toClosed = statement === openStatement ? afterPayments - closed : 0;
  return { toClosed, toLater: statement.amount - sumBy(lines, (line) => line.amount) - toClosed };
}
