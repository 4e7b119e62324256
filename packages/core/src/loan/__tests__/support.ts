import { applyProposals } from '../../form';
import {
  loanForm,
  loanFormValues,
  loanProposals,
  loanRepayments,
  planLoan,
  planPrepayment,
  prepaymentForm,
  previewPrepayment,
} from '..';
import { bookOf, written } from '../../debt/__tests__/books';

export const repaymentIn = (book) => loanRepayments(book)[0];

/** The form's values once these fields are typed and the rest proposed. */
export function typedLoan(typed, today = '2027-01-07') {
  const values = {
    ...loanFormValues(undefined, today),
    principal: '100000',
    monthlyRate: '3',
    termMonths: '12',
    ...typed,
  };
  const follows = Object.fromEntries(Object.keys(typed).map((name) => [name, false]));
  return applyProposals(values, loanProposals(today), { follows }).values;
}

export function enteredLoan(typed, today) {
  const { alreadyPaid, ...terms } = loanForm().parse(typedLoan(typed, today));
  return bookOf(planLoan('loan', terms, alreadyPaid));
}

export const typedPrepayment = (typed) => ({
  lowers: 'instalment',
  fee: '',
  bankInstalment: '',
  ...typed,
});

export function previewOf(book, typed, today = typed.date, id = 'part') {
  const repayment = repaymentIn(book);
  const entry = prepaymentForm(repayment, id, today).parse(typedPrepayment(typed));
  return previewPrepayment(repayment, { ...entry, id }, today);
}

export const prepaid = (book, ...given) =>
  written(book, planPrepayment(previewOf(book, ...given).prepayment, repaymentIn(book).unpaid));
