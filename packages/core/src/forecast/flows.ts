import { groupBy, partition } from 'es-toolkit';
import type { Book } from '../book';
import { addDays, type Day } from '../calendar';
import type { CardHabit } from '../card';
import { DUE_SOURCES, liraValueOf, type DebtOverview, type Due, type Sum } from '../debt';
import type { Kurus } from '../money';
import { occurrencesOf, type MoneyInHand, type Regular } from '../regular';
import { STATEMENT_PAYMENTS, type Unrecorded } from './cards';
import { expectedSpending } from './expected';
import { movedSince } from './in-hand';

/** Money that comes in on a day or, below zero, goes out. */
export type Flow = { date: Day; amount: Kurus; interest?: Kurus } & (
  { regular: Regular; due?: undefined } | ({ due: Due; regular?: undefined } & Unrecorded)
);

/** Everything to come up to a day, in no order, and what the records have moved already. */
export function flowsOf(
  book: Book,
  debts: DebtOverview,
  hand: MoneyInHand,
  habit: CardHabit,
  until: Day
) {
  const { today, quotes, accounts } = debts;
  const unpriced: Sum[] = [];
  function signed(sum: Sum) {
    const value = liraValueOf(sum, quotes);
    if (value === null) unpriced.push(sum);
    return sum.incoming ? (value ?? 0) : 0 - (value ?? 0);
  }

  const direct = {
    Regular: book.Regular.filter(({ cardId }) => book.Card.every(({ id }) => id !== cardId)),
    RegularChange: book.RegularChange,
  };
  const flows = occurrencesOf(direct, addDays(hand.date, 1), until).map(
    ({ regular, date, amount }): Flow => ({
      regular,
      date,
      amount: regular.kind === 'income' ? amount : 0 - amount,
    })
  );

  const dayToPay = ({ date }: Due) => (date < today ? today : date);
  const [statements, others] = partition(
    debts.dues.filter(({ date }) => date <= until),
    (due) => due.kind === 'card' && !due.currency
  );
  for (const due of others) {
    const wasCounted = DUE_SOURCES[due.kind].movedByBank && due.date < hand.date;
    const isLateToCome = due.kind === 'person' && due.incoming && due.date < today;
    const amount = wasCounted || isLateToCome ? 0 : signed(due);
    if (amount) flows.push({ due, date: dayToPay(due), amount });
  }

  const duesByCard = groupBy(statements, ({ debt }) => debt.id);
  for (const ledger of accounts.card) {
    const { id } = ledger.card;
    const card = {
      ledger,
      until,
      dues: duesByCard[id] ?? [],
      expected: expectedSpending(book, ledger, until),
    };
    for (const payment of STATEMENT_PAYMENTS[habit](card)) {
      const { due, amount, bills, interest } = payment;
      if ((amount || interest || bills) && due.date <= until)
        flows.push({ ...payment, date: dayToPay(due), amount: 0 - amount });
    }
  }
  return { flows, moved: movedSince(hand, book, accounts.loan).map(signed), unpriced };
}
