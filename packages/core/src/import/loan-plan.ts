import { sortBy } from 'es-toolkit';
import type { Book } from '../book';
import { daysBetween } from '../calendar';
import { checked, type LoanReading, type LoanRow } from '../document';
import { planInstalment, planLoan, planLoanRemoval, termsOfPrintedPlan, type Loan } from '../loan';
import { toDecimal, toKurus } from '../money';
import { repeatableId } from '../record';
import { isIncluded, unresolvedLines, type JudgedLine, type Line } from './lines';
import type { LoanFigures } from './loan-forms';

/** A first instalment may be put off by some months. */
const MOST_DAYS_TO_FIRST = 200;

export interface LoanReview {
  reading: LoanReading;
  figures: LoanFigures;
  lines: readonly Line<LoanRow>[];
}

const kurusOf = (lira: number | undefined) => (lira === undefined ? undefined : toKurus(lira));

const termsOf = (rows: readonly LoanRow[], head: Partial<LoanFigures>) =>
  termsOfPrintedPlan({
    ...head,
    name: head.name || undefined,
    principal: kurusOf(head.principal),
    monthlyRate: head.monthlyRate === undefined ? undefined : toDecimal(head.monthlyRate),
    rows: rows.map((row) => ({
      no: row.no,
      dueDate: row.dueDate,
      amount: toKurus(row.amount),
      principal: kurusOf(row.principal),
      interest: kurusOf(row.interest),
      kkdf: kurusOf(row.kkdf),
      bsmv: kurusOf(row.bsmv),
      balance: kurusOf(row.balance),
    })),
  });

/** The loan that a plan belongs to: the same amount and term, drawn shortly before its first row. */
export function loanMatching(loans: readonly Loan[], { rows, fields }: LoanReading) {
  const terms = termsOf(rows, fields);
  return loans.find((loan) => {
    const days = daysBetween(loan.startDate, rows[0]?.dueDate ?? '');
    const isAlike = loan.principal === terms?.principal && loan.termMonths === terms.termMonths;
    return isAlike && days >= 0 && days <= MOST_DAYS_TO_FIRST;
  });
}

function judgeLoanLines({ reading, figures, lines }: LoanReview) {
  const rows = sortBy(
    lines.filter(({ chosen }) => chosen !== false).map(({ row }) => row),
    ['no']
  );
  // Only a plan's first row starts from the amount that was drawn.
  const fields = { principal: rows[0]?.no === 1 ? figures.principal : undefined };
  const unbalanced = checked({ ...reading, fields, rows, warnings: [] }).warnings.flatMap(
    ({ code, row = -1 }: LoanReading['warnings'][number]) =>
      code === 'amount_mismatch' ? (rows[row] ?? []) : []
  );
  return lines.map((line): JudgedLine<LoanRow, never> => {
    const heldBack = unbalanced.includes(line.row) ? 'unbalanced' : undefined;
    return { ...line, heldBack, included: isIncluded({ ...line, heldBack }) };
  });
}

/** A loan with the printed schedule. `terms` is missing, and nothing is written, while a row is. */
export function planLoanImport(book: Book, review: LoanReview) {
  const { figures } = review;
  const lines = judgeLoanLines(review);
  const rows = lines.flatMap(({ row, included }) => (included ? row : []));
  const terms = unresolvedLines(lines).length > 0 ? undefined : termsOf(rows, figures);
  if (!terms) return { subject: '', targets: [], writes: [], lines, terms };

  let id = figures.loanId || repeatableId('Loan', terms.principal, terms.startDate);
  while (!figures.loanId && book.Loan.some((loan) => loan.id === id)) id = repeatableId(id);
  const marks = book.Instalment.filter(({ parentId }) => parentId === id);
  const old = book.Loan.find((loan) => loan.id === id);
  // A plan drawn afresh, as after a prepayment, starts from what was left and has rows of its own.
  const isRedrawn =
    old && (old.termMonths !== terms.termMonths || old.principal !== terms.principal);
  const outdated = isRedrawn ? planLoanRemoval(book, id) : [];
  const rowWrites = rows.flatMap((_, index) => {
    const no = index + 1;
    const mark = isRedrawn ? undefined : marks.find((each) => each.no === no);
    const paid = no <= figures.paid || Boolean(mark?.paid);
    // The plan replaces the figures that the user copied from it row by row.
    const printed = { paid, amount: undefined, dueDate: undefined };
    return paid || mark ? planInstalment(id, { no, mark }, printed) : [];
  });
  const writes = [...outdated, ...planLoan(id, terms), ...rowWrites];
  return { subject: figures.name, targets: [id], writes, lines, terms };
}
