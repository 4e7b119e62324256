// What a mid-period summary says apart from its rows.
import { daysBetween, type Day } from '../calendar';
import { cardLedger, paymentPeriod, type Card, type CardAccount } from '../card';
import type { Kurus } from '../money';
import type { CardReview } from './card-plan';
import { billedLines, type BilledRow } from './card-rows';
import type { CardEffect } from './statement-effect';

/** How long before a cut a purchase may be made and still miss that statement. */
const POSTING_DAYS = 3;

export interface SummaryFigures {
  asOf: Day;
  kind: NonNullable<Card['bankDebtKind']>;
  amount?: Kurus;
}

export function summaryEffect(
  account: CardAccount,
  { figures: { asOf, kind, amount }, lines }: CardReview<SummaryFigures>
): CardEffect {
  const { card, calendar, pastStatements, closedStatement, openStatement } = cardLedger(
    account,
    asOf
  );
  const couldPostLate = (date: Day) => daysBetween(date, closedStatement.cutDate) < POSTING_DAYS;
  // What a list shows from before the last cut was billed there, and must not be billed again.
  const reachesBack = lines.some(
    ({ row }) => row.kind === 'purchase' && (row.part ?? 1) === 1 && !couldPostLate(row.date)
  );
  const billed = billedLines(lines, ({ date, part = 1 }) =>
    reachesBack
      ? Math.min(calendar.periodOf(date) + part - 1, openStatement.period)
      : openStatement.period
  );

  // With no record of the statement that it paid, a payment would be taken off the new spending.
  function paysUntracked({ kind, date }: BilledRow) {
    if (kind !== 'payment') return false;
    const period = paymentPeriod({ date }, calendar) - 1;
    const paid = pastStatements.find((statement) => statement.period === period);
    const isKnown = paid && (paid.amount > 0 || (paid.printed && date > card.addedOn));
    return !isKnown && !billed.some(({ row }) => row.kind !== 'payment' && row.period <= period);
  }

  const isNewest = amount !== undefined && asOf >= (card.bankDebtAt ?? asOf);
  return {
    card: isNewest
      ? { ...card, bankCurrentDebt: amount, bankDebtAt: asOf, bankDebtKind: kind }
      : card,
    lines: billed.map((line) =>
      paysUntracked(line.row) ? { ...line, heldBack: line.heldBack ?? 'untracked' } : line
    ),
    document: { calendar },
    writes: [],
    questions: [],
  };
}
