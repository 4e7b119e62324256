// Bills charged to a card, for as long as no recorded spend stands for them.
import { groupBy, minBy, sortBy } from 'es-toolkit';
import { addDays, daysBetween, type Day } from '../calendar';
import { limitUsed, periodTotals, type CardLedger, type CardSpend } from '../card';
import type { Records } from '../record';
import { occurrencesOf, type Occurrence } from '../regular';
import { foldText } from '../text';

/** Under half a month, so that no spend is near two of one bill's dates. */
const DAYS_BY_NAME = 13;
const DAYS_BY_AMOUNT = 3;
/** A bill can wait this long on a statement that is still to be paid. */
const LONGEST_ON_CARD_DAYS = 70;

export type BillBook = Records<'Regular' | 'RegularChange'>;

const wordsOf = (text: string) =>
  ` ${foldText(text)
    .replace(/[\s.,*/-]+/g, ' ')
    .trim()} `;

const daysApart = (spend: CardSpend, bill: Occurrence) =>
  Math.abs(daysBetween(spend.date, bill.date));

/** The surer sign first. A bill's amount varies, and a bank prints its own name for it. */
const SIGNS: ((spend: CardSpend, bill: Occurrence) => boolean)[] = [
  (spend, bill) =>
    daysApart(spend, bill) <= DAYS_BY_NAME &&
    wordsOf(spend.description).includes(wordsOf(bill.regular.name)),
  (spend, bill) => spend.amount === bill.amount && daysApart(spend, bill) <= DAYS_BY_AMOUNT,
];

/** One spend stands for one bill. The bills come earliest first. */
function unmatched(bills: readonly Occurrence[], { spends, openStatement }: CardLedger) {
  const open = new Set(bills);
  if (!bills[0]) return open;
  const from = addDays(bills[0].date, -DAYS_BY_NAME);
  const to = addDays(openStatement.cutDate, DAYS_BY_NAME);
  let free = spends.filter(({ date, amount }) => date >= from && amount > 0);
  for (const matches of SIGNS) {
    for (const bill of open) {
      if (bill.date > to) break;
      const nearest = minBy(
        free.filter((spend) => matches(spend, bill)),
        (spend) => daysApart(spend, bill)
      );
      if (!nearest) continue;
      open.delete(bill);
      free = free.filter((spend) => spend !== nearest);
    }
  }
  return open;
}

/** What a card's bills up to a day add to each statement, once any credit on it is used up. */
export function expectedSpending(book: BillBook, ledger: CardLedger, until: Day) {
  const { card, calendar, closedStatement, today } = ledger;
  const bills = occurrencesOf(
    {
      Regular: book.Regular.filter(({ cardId }) => cardId === card.id),
      RegularChange: book.RegularChange,
    },
    addDays(today, -LONGEST_ON_CARD_DAYS),
    until
  );
  const { period, printed, paid, payBy } = closedStatement;
  // The bank's own figure holds the bill, and so does what the user paid on seeing it.
  const isKnown = Boolean(printed) || paid > 0 || today > payBy;
  const knownUntil = calendar.cutDate(isKnown ? period : period - 1);
  const coming = sortBy(
    bills.filter(({ date }) => date > knownUntil),
    ['date']
  );

  const awaited = [...unmatched(coming, ledger)];
  const expected = periodTotals();
  let credit = Math.max(0, -limitUsed(ledger));
  for (const { date, amount } of awaited) {
    if (amount > credit) expected.add(calendar.periodOf(date), amount - credit);
    credit = Math.max(0, credit - amount);
  }
  return { ...expected, bills: groupBy(awaited, ({ date }) => calendar.periodOf(date)) };
}
