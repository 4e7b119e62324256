// A loan's payment plan.
import {
  checked,
  type LoanReading,
  type ReadingFields,
  type ReadingWarning,
} from '@kesedar/core/document';
import { minBy, uniq } from 'es-toolkit';
import { faultScore } from '../checks';
import { leadingDate, toDay } from '../layout/dates';
import { leadingFigure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { findLabelled, valuesOf, withLabelsFirst } from '../layout/labels';
import { joinCells, type Line } from '../layout/lines';
import { OPENING_LINES, type Source } from '../source';
import { rolesByArithmetic } from './arithmetic';
import { hasBareRate, isOfYear, monthlyRateIn } from './rate';
import { liraOf, readSchedule } from './rows';
import { headTerms, kindTerms, PLAN_TABLE, PLAN_TITLE, type LoanRole } from './words';

function headOf(printed: readonly Line[], { dateOrder }: Source): ReadingFields {
  // A plan's head may hold a single figure.
  const lines = withLabelsFirst(printed, headTerms, 1);
  const labels = findLabelled(lines, headTerms);
  return {
    principal: valuesOf(labels, 'principal', ({ folded }) => liraOf(leadingFigure(folded)))[0],
    monthlyRate: monthlyRateIn(lines, labels),
    termMonths: valuesOf(
      labels,
      'termMonths',
      ({ folded }) => Number(/^\d{1,3}(?![\d.,/-])/.exec(folded)?.[0]) || undefined
    )[0],
    startDate: valuesOf(labels, 'startDate', ({ folded }) =>
      toDay(leadingDate(folded), dateOrder)
    )[0],
  };
}

/** Brackets after a label explain it, unless they make the rate a year's alone. */
const withoutGloss = (folded: string) =>
  isOfYear(folded) ? folded : folded.replace(/\([^()]*\)/, '');

/** Each figure whose label stands in the head and whose value was not found. */
function unreadIn(head: readonly Line[], fields: ReadingFields): ReadingWarning[] {
  const named = head
    .flatMap(({ cells }) => cells)
    .flatMap(({ folded }) => {
      const [term] = headTerms(folded);
      const rest = withoutGloss(folded.slice(term?.end));
      return term?.start === 0 && term.key !== 'other' && !/[a-z]{4}/.test(rest) ? term.key : [];
    });
  if (hasBareRate(head)) named.push('monthlyRate');
  return uniq(named)
    .filter((field) => fields[field] === undefined)
    .map((field) => ({ code: 'missing', field }));
}

const splitsInstalments = (table: Table<LoanRole>) =>
  (['principal', 'interest', 'balance'] as const).filter((role) => hasColumn(table, role)).length >
  1;

function readPlan(tables: Table<LoanRole>[], source: Source): LoanReading | undefined {
  const { rows, leftOut, payout, warnings } = readSchedule(tables, source);
  const firstLine = (payout ?? rows[0])?.line;
  if (!firstLine || rows.length === 0) return undefined;

  const head = source.lines.filter(({ number }) => number < firstLine);
  const headings = tables[0]?.columns[0]?.y ?? Infinity;
  const isHeader = ({ cells, text }: Line) =>
    cells.length > 4 && !/\d/.test(text) && text === head.at(-1)?.text;
  const labelled = head.filter((line) => line.y < headings - line.size / 2 && !isHeader(line));
  const fields = headOf(labelled, source);
  fields.principal ??= payout?.balance;
  fields.startDate ??= payout?.dueDate;
  // "Tüketici kredisi" titles the plans of all three kinds.
  const kinds = kindTerms(joinCells(head).folded).map(({ key }) => key);
  return checked({
    docType: 'loanPlan',
    otherLast4: [],
    loanKind: kinds.find((kind) => kind !== 'personal') ?? kinds[0],
    fields,
    rows,
    leftOut: leftOut.filter(({ line = 0, reason }) => line > firstLine || reason === 'unreadable'),
    warnings: [...warnings, ...unreadIn(labelled, fields)],
  });
}

/** A few faults are misprints or misreadings. More of them mean that the columns were mistaken. */
const mostlyHolds = (plan?: LoanReading) =>
  plan && 2 * uniq(plan.warnings.flatMap(({ row }) => row ?? [])).length <= plan.rows.length;

export function readLoanPlan(source: Source): LoanReading | undefined {
  const tables = findTables(source.lines, PLAN_TABLE);
  const opening = joinCells(source.lines.slice(0, OPENING_LINES)).folded;
  const isTitled = PLAN_TITLE.test(opening) && /kredi|finansman/.test(opening);
  const byHeadings = readPlan(
    tables.some(splitsInstalments)
      ? tables.filter(splitsInstalments)
      : tables.filter((table) => isTitled && hasColumn(table, 'amount')),
    source
  );
  const isOfLoan = isTitled || byHeadings || /anapara|faiz|principal/.test(opening);
  const roles = isOfLoan && !mostlyHolds(byHeadings) && rolesByArithmetic(source.lines);
  if (!roles) return byHeadings;
  const y = tables[1]?.columns[0]?.y ?? Infinity;
  const columns = roles.map((role) => ({ ...joinCells([]), y, role }));
  const lines = source.lines.filter((line) => y === Infinity || line.y > y);
  return minBy([byHeadings, readPlan([{ columns, positioned: false, lines }], source)], faultScore);
}
