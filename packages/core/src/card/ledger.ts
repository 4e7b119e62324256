import { clamp, sortBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { Day } from '../calendar';
import { foldText } from '../text';
import { cardAccount, type CardAccount, type CardBook } from './account';
import { cutCalendar } from './cut-calendar';
import { drawStatements, type StatementSummary } from './statements';

/** Past its last day, a statement is `carried` once the minimum is paid, and else `overdue`. */
export type ClosedStatus = 'clear' | 'due' | 'carried' | 'overdue';

/** A statement with something to pay. Here `amount` is what is still owed on it. */
export interface CardDue extends StatementSummary {
  status: Exclude<ClosedStatus, 'clear'> | 'coming';
}

export type CardLedger = ReturnType<typeof cardLedger>;

/** Everything a card's records come to on a day. */
export function cardLedger(account: CardAccount, today: Day) {
  const calendar = cutCalendar(account.card, account.printed);
  const statements = drawStatements(account, calendar, today);
  const { closed, open, accumulated, credit, closedStatement, comingStatements } = statements;
  const minimumLeft = clamp(closedStatement.minimum - closedStatement.paid, 0, closed);
  const late = minimumLeft > 0 ? 'overdue' : 'carried';
  const unpaid = today > closedStatement.payBy ? late : 'due';
  const previous = statements.pastStatements[statements.pastStatements.length - 2];
  const unpaidBefore = previous ? previous.unpaid - closedStatement.paid : 0;
  const dues: CardDue[] = [
    { ...closedStatement, amount: closed, status: unpaid },
    ...comingStatements.map((statement) => ({ ...statement, status: 'coming' as const })),
  ];
  return {
    ...account,
    ...statements,
    today,
    calendar,
    totalOwed: Math.max(0, closed + open + accumulated),
    /** Negative when the card is over its limit. */
    available: account.card.limit - closed - open - accumulated + credit,
    status: (closed > 0 ? unpaid : 'clear') as ClosedStatus,
    minimumLeft,
    /** The share of `closed` left over from earlier statements. */
    carriedOver: closedStatement.printed ? 0 : clamp(unpaidBefore, 0, closed),
    dues: dues.filter((due) => due.amount > 0),
  };
}

const ledgersOf = memoizeOne(
  (
    Card: CardBook['Card'],
    CardSpend: CardBook['CardSpend'],
    CardStatement: CardBook['CardStatement'],
    Payment: CardBook['Payment'],
    today: Day
  ) =>
    sortBy(Card, [(card) => foldText(card.name), 'id']).map((card) =>
      cardLedger(cardAccount({ Card, CardSpend, CardStatement, Payment }, card), today)
    )
);

/** Every card's ledger, by name. Many screens ask after each change, so the last answer is kept. */
export const cardLedgers = (book: CardBook, today: Day) =>
  ledgersOf(book.Card, book.CardSpend, book.CardStatement, book.Payment, today);

/** The bank's mid-period figure beside the same figure computed for the same day. */
export function bankComparison(account: CardAccount) {
  const {
    bankCurrentDebt: bank,
    bankDebtAt: day,
    bankDebtKind: kind = 'currentDebt',
  } = account.card;
  if (bank === undefined || !day) return undefined;
  const spends = account.spends.filter((spend) => spend.firstCut || spend.date <= day);
  const { closed, open, credit, periodSpending } = cardLedger({ ...account, spends }, day);
  const computed = kind === 'periodSpending' ? periodSpending : closed + open - credit;
  return { kind, day, bank, computed, difference: bank - computed };
}
