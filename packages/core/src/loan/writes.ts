import { range } from 'es-toolkit';
import { put, remove, repeatableId, type Payment, type Records, type Write } from '../record';
import { isOutdatedBy } from './prepayment';
import type { Instalment, LoanTerms, Prepayment } from './records';
import type { ScheduleRow } from './schedule';

/** Changes what is set on one row and keeps the rest. */
export const planInstalment = (
  loanId: string,
  { no, mark }: Pick<ScheduleRow, 'no' | 'mark'>,
  change: Partial<Pick<Instalment, 'paid' | 'amount' | 'dueDate'>>
): Write =>
  put('Instalment', {
    id: repeatableId('Instalment', loanId, no),
    parentId: loanId,
    parentType: 'loan',
    no,
    paid: false,
    ...mark,
    ...change,
  });

/** Rows already marked are left as they are, so new terms keep what was paid. */
export const planLoan = (id: string, terms: LoanTerms, alreadyPaid = 0): Write[] => [
  put('Loan', { ...terms, id }),
  ...range(alreadyPaid).map((index) => planInstalment(id, { no: index + 1 }, { paid: true })),
];

export const planPrepayment = (prepayment: Prepayment, unpaid: readonly ScheduleRow[]): Write[] => [
  put('LoanPrepayment', prepayment),
  ...unpaid
    .filter(({ mark }) => isOutdatedBy(prepayment, mark))
    .map((row) => planInstalment(prepayment.loanId, row, { amount: undefined })),
];

/** A loan is closed for as long as this payment exists. */
export const planLoanClosing = (loanId: string, paid: Pick<Payment, 'amount' | 'date'>): Write =>
  put('Payment', {
    ...paid,
    id: repeatableId('LoanClosing', loanId),
    targetId: loanId,
    targetType: 'loan',
  });

export const planLoanRemoval = (
  book: Records<'Instalment' | 'LoanPrepayment' | 'Payment'>,
  id: string
): Write[] => [
  remove('Loan', id),
  ...book.Instalment.filter((mark) => mark.parentId === id).map((mark) =>
    remove('Instalment', mark.id)
  ),
  ...book.LoanPrepayment.filter(({ loanId }) => loanId === id).map((paid) =>
    remove('LoanPrepayment', paid.id)
  ),
  ...book.Payment.filter((paid) => paid.targetId === id).map((paid) => remove('Payment', paid.id)),
];
