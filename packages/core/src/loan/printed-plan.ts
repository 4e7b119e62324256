import { clamp, median, sortBy, sumBy } from 'es-toolkit';
import { dayOfMonth, type Day } from '../calendar';
import { Big, taxedInterest, toDecimal, type Kurus } from '../money';
import { monthBefore, storedFirstDate } from './dates';
import { commonest } from './plan';
import { loanSchema, type LoanTerms, type PrintedRow } from './records';
import { usualTaxes } from './taxes';

/** Banks print different columns. `balance` is the principal left after the row. */
type ReadRow = Partial<PrintedRow> & { no: number; dueDate: Day; amount: Kurus; balance?: Kurus };

export type PrintedPlan = Partial<
  Pick<LoanTerms, 'kind' | 'name' | 'principal' | 'monthlyRate' | 'startDate'>
> & { rows: readonly ReadRow[] };

const ROUNDING: Kurus = 3;

const percentOfWhole = (part: Kurus, whole: Kurus, decimals: number) =>
  whole > 0 ? toDecimal(new Big(part).times(100).div(whole), decimals) : '0';

function principalOf(row: ReadRow, owedBefore: Kurus | undefined) {
  const { amount, principal, interest, kkdf = 0, bsmv = 0, balance } = row;
  if (principal !== undefined) return principal;
  if (owedBefore !== undefined && balance !== undefined) return owedBefore - balance;
  return interest === undefined ? undefined : amount - interest - kkdf - bsmv;
}

/** The middle one of the rows' own rates, since the first period and the last row stray. */
function monthlyRateOf(rows: readonly PrintedRow[]) {
  const rates = rows.map(({ interest }, index) =>
    Number(
      percentOfWhole(
        interest,
        sumBy(rows.slice(index), (row) => row.principal),
        4
      )
    )
  );
  return toDecimal(median(rates.length > 1 ? rates.slice(1) : rates), 2);
}

/**
 * The loan that a bank's plan describes, with the columns, rate and taxes that it leaves out.
 * A plan that starts part-way gives a loan of what was left then. Nothing, if rows are missing.
 */
export function termsOfPrintedPlan({ rows: read, kind = 'personal', ...head }: PrintedPlan) {
  const rows = sortBy(read, ['no']);
  const [first] = rows;
  const isWhole = rows.every(({ no }, index) => no - index === first?.no) && !rows.at(-1)?.balance;
  if (!first || !isWhole) return undefined;

  const drawn = first.no === 1 ? head : {};
  const startDate =
    drawn.startDate && drawn.startDate < first.dueDate
      ? drawn.startDate
      : monthBefore(first.dueDate);
  const usual = taxedInterest({ monthlyRate: '0', ...usualTaxes(kind, startDate) });
  const printedRows: PrintedRow[] = [];
  for (const [index, row] of rows.entries()) {
    const part = principalOf(row, index === 0 ? drawn.principal : rows[index - 1]?.balance);
    if (part === undefined) return undefined;
    const { dueDate, amount, interest, kkdf = 0, bsmv = 0 } = row;
    const principal = clamp(part, 0, amount);
    const rest = amount - principal;
    // Each column is rounded by itself, and the interest takes what that leaves over or under.
    const beforeTaxes = rest - kkdf - bsmv;
    const charges =
      interest === undefined || beforeTaxes < 0
        ? usual.split(rest)
        : { interest: beforeTaxes - interest > ROUNDING ? interest : beforeTaxes, kkdf, bsmv };
    printedRows.push({ dueDate, amount, principal, ...charges });
  }

  const totalOf = (column: Exclude<keyof PrintedRow, 'dueDate'>) =>
    sumBy(printedRows, (row) => row[column]);
  const reminderDay = commonest(rows.map(({ dueDate }) => dayOfMonth(dueDate)));
  return loanSchema.safeParse({
    kind,
    name: head.name,
    principal: totalOf('principal'),
    monthlyRate: head.monthlyRate ?? monthlyRateOf(printedRows),
    termMonths: rows.length,
    startDate,
    reminderDay,
    firstDueDate: storedFirstDate({ startDate, reminderDay, firstDueDate: first.dueDate }),
    kkdf: percentOfWhole(totalOf('kkdf'), totalOf('interest'), 0),
    bsmv: percentOfWhole(totalOf('bsmv'), totalOf('interest'), 0),
    printedRows,
  } satisfies LoanTerms).data;
}
