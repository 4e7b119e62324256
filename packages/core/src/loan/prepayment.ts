import { sumBy } from 'es-toolkit';
import type { Day } from '../calendar';
import { percentOf, totalCharges, type Kurus } from '../money';
import { chargesSince, earlyFeeCeiling } from './payoff';
import type { Prepayment } from './records';
import { loanRepayment, prepaymentsOf, type LoanRepayment } from './repayment';
import type { Mark } from './schedule';

/** What the user says of a prepayment. Without a fee it bears the most the bank may charge. */
export type PrepaymentEntry = Pick<
  Prepayment,
  'id' | 'date' | 'amount' | 'lowers' | 'bankInstalment'
> & { fee?: Kurus };

/** The instalments due by `date`, and any after them that were paid ahead of their day. */
function instalmentsBefore({ rows }: LoanRepayment, date: Day, today: Day) {
  const first = rows.findIndex(({ dueDate, paid }) => dueDate > date && !(paid && dueDate > today));
  return first < 0 ? rows.length : first;
}

/** The bank draws a new plan, so a figure copied from the old one leaves a row still to pay. */
export const isOutdatedBy = ({ after }: Prepayment, mark?: Mark) =>
  mark?.amount !== undefined && !mark.paid && mark.no > after;

/** The record that an entry makes, new or edited, and the loan with and without it. */
export function previewPrepayment(repayment: LoanRepayment, entry: PrepaymentEntry, today: Day) {
  const { loan, marks } = repayment;
  const { id, date, amount, lowers } = entry;
  const edited = prepaymentsOf(repayment).find((other) => other.id === id);
  const others = prepaymentsOf(repayment).filter((other) => other !== edited);
  const without = loanRepayment(loan, marks, others);

  const after = edited?.date === date ? edited.after : instalmentsBefore(without, date, today);
  const charges = chargesSince(loan, without.rows[after - 1], amount, date);
  const bankInstalment = lowers === 'instalment' ? entry.bankInstalment : undefined;
  const draft = {
    id,
    loanId: loan.id,
    date,
    after,
    amount,
    lowers,
    charges,
    fee: 0,
    bankInstalment,
  };
  const marksAfter = marks.map((mark) =>
    isOutdatedBy(draft, mark) ? { ...mark, amount: undefined } : mark
  );
  const result = loanRepayment(loan, marksAfter, [...others, draft]);

  const saved = Math.max(
    0,
    sumBy(without.rows, totalCharges) - sumBy(result.rows, totalCharges) - charges
  );
  const ceiling = earlyFeeCeiling(loan, without.rows.length - after, date);
  const highestFee = Math.min(percentOf(amount, ceiling.feeRate), saved);
  const { fee = highestFee } = entry;
  return {
    prepayment: { ...draft, fee } satisfies Prepayment,
    without,
    result,
    ...ceiling,
    highestFee,
    /** Interest and taxes that will not be paid, before the fee. */
    saved,
    toPay: amount + charges + fee,
  };
}

export type PrepaymentPreview = ReturnType<typeof previewPrepayment>;

/** The most principal that a sum pays off on a day, once its interest and fee have come out of it. */
export function principalPaidBy(repayment: LoanRepayment, paid: Kurus, date: Day, today: Day) {
  let [fits, tooMuch] = [0, paid + 1];
  while (tooMuch - fits > 1) {
    const amount = Math.floor((fits + tooMuch) / 2);
    const entry = { id: '', date, amount, lowers: 'instalment' as const };
    if (previewPrepayment(repayment, entry, today).toPay > paid) tooMuch = amount;
    else fits = amount;
  }
  return fits;
}

/** A saved fee that is the user's own. One that was the ceiling follows an edited amount. */
export function typedFee(repayment: LoanRepayment, saved: Prepayment, today: Day) {
  return saved.fee === previewPrepayment(repayment, saved, today).highestFee
    ? undefined
    : saved.fee;
}
