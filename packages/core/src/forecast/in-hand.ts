// Money in hand, and what the records have done to it since it was counted.
import { sumBy } from 'es-toolkit';
import type { Book } from '../book';
import type { Day } from '../calendar';
import { inLira, type Sum } from '../debt';
import { loanRepayments, type LoanRepayment } from '../loan';
import { fixedToDecimal, toKurus, type Kurus } from '../money';
import { holdingKindOf, positionsOf, type PortfolioBook } from '../portfolio';
import { put, repeatableId, type Write } from '../record';
import type { MoneyInHand } from '../regular';

type Moved = Sum & { id: string; date: Day };

/** Every dated record that took money or brought it, from a day on. */
function movedFrom(book: Book, from: Day): Moved[] {
  const recent = <Dated extends { date: Day }>(records: readonly Dated[]) =>
    records.filter(({ date }) => date >= from);
  const isOnLiraStatement = (paymentId: string) => {
    const converted = repeatableId('CardSpend', paymentId, 'converted');
    return book.CardSpend.some(({ id }) => id === converted);
  };
  return recent<Moved>([
    ...recent(book.Payment)
      .filter(({ id, currency }) => !currency || !isOnLiraStatement(id))
      .map(({ id, date, amount, currency = 'TRY' }) => ({
        id,
        date,
        amount,
        unit: currency.toLowerCase(),
      })),
    ...book.LoanPrepayment.map(({ id, date, amount, charges, fee }) => ({
      id,
      date,
      ...inLira(amount + charges + fee),
    })),
    // The bank takes it on the statement day, however much later it is recorded.
    ...recent(book.OverdraftInterest)
      .filter(({ addedToBalance }) => !addedToBalance)
      .map(({ id, date, statementDate, amount }) => ({
        id,
        date: date < statementDate ? date : statementDate,
        ...inLira(amount),
      })),
    ...recent(book.PersonRepayment).flatMap(({ id, date, amount, debtId }) => {
      const debt = book.PersonDebt.find((debt) => debt.id === debtId);
      return debt ? { id, date, amount, unit: debt.unit, incoming: debt.direction === 'lent' } : [];
    }),
    ...positionsOf(book)
      .filter(({ holding }) => holding.type === 'deposit')
      .flatMap(({ steps }) => steps)
      .map(({ transaction: { id, date }, cash }) => {
        const amount = toKurus(fixedToDecimal(cash.TRY ?? 0n));
        return { id, date, ...inLira(Math.abs(amount)), incoming: amount > 0 };
      }),
  ]);
}

const paidRows = ({ rows }: LoanRepayment) => rows.filter(({ paid }) => paid);

const paidAndDueBy = (repayment: LoanRepayment, day: Day) =>
  paidRows(repayment).filter(({ dueDate }) => dueDate <= day).length;

const instalmentsSince = (hand: MoneyInHand, loans: readonly LoanRepayment[]) =>
  loans.flatMap((repayment) =>
    paidRows(repayment).slice(
      hand.instalmentsPaid[repayment.loan.id] ?? paidAndDueBy(repayment, hand.date)
    )
  );

/** An instalment marked late may have been paid before the count, and a draw may be spent or kept. */
export const isInDoubt = (hand: MoneyInHand, book: Book, loans: readonly LoanRepayment[]) =>
  instalmentsSince(hand, loans).some(({ dueDate }) => dueDate < hand.date) ||
  book.OverdraftDraw.some(({ date }) => date > hand.date);

export function movedSince(hand: MoneyInHand, book: Book, loans: readonly LoanRepayment[]): Sum[] {
  return [
    ...movedFrom(book, hand.date).filter(({ id }) => !hand.counted.includes(id)),
    ...instalmentsSince(hand, loans).map(({ amount }) => inLira(amount)),
  ];
}

/** There is one such record, with the same id on every device. */
export const planMoneyInHand = (book: Book, amount: Kurus, date: Day, today: Day): Write =>
  put('MoneyInHand', {
    id: repeatableId('MoneyInHand'),
    amount,
    date,
    counted: movedFrom(book, date).flatMap((moved) => (moved.date === date ? moved.id : [])),
    instalmentsPaid: Object.fromEntries(
      loanRepayments(book).map((repayment) => [
        repayment.loan.id,
        date < today ? paidAndDueBy(repayment, date) : repayment.paidCount,
      ])
    ),
  });

/** The lira held as cash in the portfolio, when there is any. */
export const liraCashOf = (book: PortfolioBook): Kurus | undefined =>
  sumBy(positionsOf(book), ({ holding, quantity }) =>
    holdingKindOf(holding) === 'lira' && quantity > 0n ? toKurus(fixedToDecimal(quantity)) : 0
  ) || undefined;
