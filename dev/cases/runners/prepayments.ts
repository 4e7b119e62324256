import assert from 'node:assert';
import { bookAfter, EMPTY_BOOK, type Book } from '@kesedar/core/book';
import {
  loanRepayments,
  planLoan,
  planPrepayment,
  prepaymentForm,
  previewPrepayment,
} from '@kesedar/core/loan';
import { toLira } from '@kesedar/core/money';
import type { CaseRunner } from '../runner';
import { pricingOf, type LoanCase } from './loans';

interface PrepaymentCase extends LoanCase {
  paid: number;
  prepayment: string;
  lowers: string;
}

function loanIn(book: Book) {
  const [repayment] = loanRepayments(book);
  assert(repayment);
  return repayment;
}

export const run: CaseRunner<PrepaymentCase> = (given) => {
  const terms = {
    kind: 'personal',
    startDate: '2026-01-15',
    reminderDay: 15,
    ...pricingOf(given),
  } as const;
  const book = bookAfter(EMPTY_BOOK, planLoan('loan', terms, given.paid));
  const before = loanIn(book);
  const date = before.rows[given.paid - 1]?.dueDate ?? terms.startDate;

  const typed = {
    amount: given.prepayment,
    date,
    lowers: given.lowers,
    fee: '',
    bankInstalment: '',
  };
  const entry = { ...prepaymentForm(before, 'part', date).parse(typed), id: 'part' };
  const writes = planPrepayment(previewPrepayment(before, entry, date).prepayment, before.unpaid);
  const after = loanIn(bookAfter(book, writes));
  return {
    remainingPrincipal: toLira(after.remainingPrincipal),
    instalment: toLira(after.instalment),
    instalmentsLeft: after.unpaid.length,
  };
};
