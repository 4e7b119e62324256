// The instalments of a payment plan.
import type { LeftOut, LoanRow, ReadingWarning } from '@kesedar/core/document';
import { sum } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, toDay, withoutDates } from '../layout/dates';
import { findFigures, kurusOf, leadingFigure, type Figure } from '../layout/figures';
import { columnsFor, hasColumn, recast, withPlainHeadings, type Table } from '../layout/headers';
import { allPieces, inColumn, isTotal, leaveOut, rowsOf, type Row } from '../layout/rows';
import type { Source } from '../source';
import { PAID, type LoanRole } from './words';

const WORDED = new Set<LoanRole | undefined>(['date', 'otherDate', 'paidOn', 'status', undefined]);

export function liraOf(figure: Figure | undefined) {
  const kurus = figure && kurusOf(figure);
  return kurus && kurus / 100;
}

/** "Taksit" can head the number as well as the amount, and a second date is the day it was paid. */
function withOneOfEach(found: Table<LoanRole>): Table<LoanRole> {
  const table = withPlainHeadings(
    found,
    ['amount', 'principal', 'interest', 'balance'],
    'otherNumber'
  );
  const amounts = columnsFor(table, 'amount');
  const numbering = !hasColumn(table, 'no') && amounts.length > 1 ? amounts.slice(0, 1) : [];
  return recast(recast(table, numbering, 'no'), columnsFor(table, 'date').slice(1), 'paidOn');
}

/** A row with a number for each column is read in order, which crowded columns do not upset. */
function figuresOf(row: Row<LoanRole>, { columns }: Table<LoanRole>) {
  const roles = columns.map(({ role }) => role).filter((role) => !WORDED.has(role));
  const figures = findFigures(withoutDates(row.folded));
  if (figures.length === roles.length && columns.every(({ role }) => role))
    return roles.map((role, index) => ({ role, value: liraOf(figures[index]) }));
  return allPieces(row.lines).map(({ role, folded }) => ({
    role,
    value: liraOf(leadingFigure(folded)),
  }));
}

function readRow(row: Row<LoanRole>, table: Table<LoanRole>, { dateOrder, today }: Source) {
  const figures = figuresOf(row, table);
  const all = (wanted: LoanRole) =>
    figures.flatMap(({ role, value }) => (role === wanted ? (value ?? []) : []));
  const dates = findDates(row.folded);
  const paidOn = hasColumn(table, 'otherDate') ? undefined : toDay(dates[1], dateOrder);
  const isPaid =
    (paidOn !== undefined && paidOn <= today) ||
    PAID.test(row.folded) ||
    /^(?:evet|x|\+)$/.test(inColumn(row.lines, 'status').folded);
  const saysWhatIsPaid = isPaid || hasColumn(table, 'paidOn') || hasColumn(table, 'status');
  return {
    line: row.lines[0]?.number,
    no: all('no').find(Number.isInteger),
    dueDate: toDay(row.date ?? dates[0], dateOrder),
    amount: all('amount')[0],
    principal: all('principal')[0],
    // Where the period's interest stands beside the interest due, the second is what is paid.
    interest: all('interest').slice(0, 2).at(-1),
    kkdf: all('kkdf')[0],
    bsmv: all('bsmv')[0],
    charges: Math.round(100 * sum(all('charges'))) / 100 || undefined,
    balance: all('balance').at(-1),
    paid: saysWhatIsPaid ? isPaid : undefined,
  };
}

export function readSchedule(tables: readonly Table<LoanRole>[], source: Source) {
  const rows: LoanRow[] = [];
  const leftOut: LeftOut[] = [];
  const warnings: ReadingWarning[] = [];
  /** A row before the first instalment, on which the loan is paid out. */
  let payout: Partial<LoanRow> | undefined;

  for (const table of tables.map(withOneOfEach)) {
    for (const row of rowsOf(table).filter(
      ({ text }) => /\d[.,]\d/.test(text) || /\d \d/.test(text)
    )) {
      const { no = rows.length + 1, dueDate, amount, ...parts } = readRow(row, table, source);
      if (isTotal(row) || (!amount && parts.balance === undefined && !row.date)) {
        leftOut.push(leaveOut(row, 'not_a_transaction'));
      } else if (rows.length === 0 && parts.balance && (no === 0 || (!amount && !parts.interest))) {
        payout = { dueDate, ...parts };
      } else if (no && dueDate && amount) {
        if (isUnclear(inColumn(row.lines, 'date')))
          warnings.push({ code: 'doubtful', row: rows.length });
        rows.push({ no, dueDate, amount, ...parts });
      } else {
        const isInTable = row.date ?? (parts.interest !== undefined && parts.balance !== undefined);
        leftOut.push(leaveOut(row, isInTable ? 'unreadable' : 'not_a_transaction'));
      }
    }
  }
  return { rows, leftOut, payout, warnings };
}
