import { expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { loanRepayments, planLoan } from '../../loan';
import { undoOf } from '..';
import { flags, importLoan, write } from './importing';

const ROWS = [
  [1, '2026-11-15', 9558.49, 1050, 157.5, 20_441.51],
  [2, '2026-12-15', 9993.4, 715.45, 107.32, 10_448.11],
  [3, '2027-01-15', 10_448.11, 365.68, 54.85, 0],
].map(([no, dueDate, principal, interest, tax, balance]) => ({
  ...{ no, dueDate, amount: 10_948.49, principal, interest },
  ...{ kkdf: tax, bsmv: tax, charges: 25, balance },
}));
const planOf = (rows) => ({
  docType: 'loanPlan',
  bank: 'Örnek',
  fields: { principal: 30_000 },
  rows,
  warnings: [],
});

test('a plan becomes one loan with the printed rows, paid up to today, and Undo removes it', () => {
  const { book, batch } = importLoan(EMPTY_BOOK, planOf(ROWS));
  expect(loanRepayments(book)).toMatchObject([
    {
      loan: { monthlyRate: '3.5' },
      remainingPrincipal: 10_448_11,
      unpaid: [{ amount: 10_948_49 }],
    },
  ]);
  expect(importLoan(book, planOf(ROWS)).changes).toEqual([]);
  expect(bookAfter(book, undoOf(book, batch))).toMatchObject({ Loan: [], Instalment: [] });
});

test('the loan that the user typed takes the plan, and keeps what was marked paid', () => {
  const terms = { kind: 'vehicle', principal: 30_000_00, monthlyRate: '3.4', termMonths: 3 };
  const dates = { startDate: '2026-10-15', reminderDay: 15, kkdf: '15', bsmv: '15' };
  const typed = write(EMPTY_BOOK, planLoan('typed', { ...terms, ...dates }, 3)).book;
  expect(loanRepayments(importLoan(typed, planOf(ROWS)).book)).toMatchObject([
    { loan: { id: 'typed', kind: 'vehicle', monthlyRate: '3.5' }, unpaid: [] },
  ]);
});

test.each([
  ['a misread row', ROWS.map((row) => (row.no === 2 ? { ...row, amount: 1948.49 } : row)), 1],
  ['a missing row', [ROWS[0], ROWS[2]], 1],
  ['its end cut off', ROWS.slice(0, 2), -1],
])('a plan with %s writes nothing', (_, rows, faulty) => {
  const after = importLoan(EMPTY_BOOK, planOf(rows));
  expect([after.changes, flags(after).indexOf('unbalanced')]).toEqual([[], faulty]);
});

test('a plan of what is left replaces the rows of the loan that the user chose', () => {
  const { book } = importLoan(EMPTY_BOOK, planOf(ROWS));
  const after = importLoan(book, planOf(ROWS.slice(1)), { loanId: book.Loan[0].id });
  expect(loanRepayments(after.book)).toMatchObject([{ remainingPrincipal: 10_448_11 }]);
});
