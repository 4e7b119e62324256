// A loan's payment plan.
import {
  checked,
  type LoanReading,
  type ReadingFields,
  type ReadingWarning,
} from '@kesedar/core/document';
import { minBy } from 'es-toolkit';
import { faultScore } from '../checks';
import { leadingDate, toDay } from '../layout/dates';
import { leadingFigure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { findLabelled, valuesOf, withLabelsFirst } from '../layout/labels';
import { joinCells, type Line } from '../layout/lines';
import { OPENING_LINES, type Source } from '../source';
import { liraOf, readSchedule } from './rows';
import { headTerms, kindTerms, PLAN_TABLE, PLAN_TITLE, type LoanRole } from './words';

const MONTHLY_RATE =
  /(?<!(?:yillik|gecikme|temerrut) (?:akdi |))(?:(?:faiz|kar payi?) orani|aylik faiz)(?! ?\(?yillik)[^\d]{0,14}(\d\d?(?:[.,]\d+|))/;

const cellsOf = (lines: readonly Line[]) => lines.flatMap(({ cells }) => cells);

function headOf(printed: readonly Line[], { dateOrder }: Source): ReadingFields {
  // A plan's head may hold a single figure.
  const lines = withLabelsFirst(printed, headTerms, 1);
  const labels = findLabelled(lines, headTerms);
  const text = joinCells(cellsOf(lines)).folded;
  const [under] = valuesOf(
    labels,
    'monthlyRate',
    ({ folded }) => /^\d[.,]\d{1,4}$/.exec(folded)?.[0]
  );
  const rate = MONTHLY_RATE.exec(text)?.[1] ?? under;
  return {
    principal: valuesOf(labels, 'principal', ({ folded }) => liraOf(leadingFigure(folded)))[0],
    monthlyRate: rate === undefined ? undefined : Number(rate.replace(',', '.')),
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

/** Each figure whose label stands in the head and whose value was not found. */
const unreadIn = (head: readonly Line[], fields: ReadingFields) =>
  cellsOf(head).flatMap(({ folded }): ReadingWarning[] => {
    const [term] = headTerms(folded);
    const isLabel = term?.start === 0 && !/[a-z]{4}/.test(folded.slice(term.end));
    return isLabel && term.key !== 'other' && fields[term.key] === undefined
      ? [{ code: 'missing', field: term.key }]
      : [];
  });

const splitsInstalments = (table: Table<LoanRole>) =>
  (['principal', 'interest', 'balance'] as const).filter((role) => hasColumn(table, role)).length >
  1;

function readPlan(tables: Table<LoanRole>[], source: Source): LoanReading | undefined {
  const { rows, leftOut, payout, warnings } = readSchedule(tables, source);
  const firstLine = (payout ?? rows[0])?.line;
  if (!firstLine || rows.length === 0) return undefined;

  const head = source.lines.filter(({ number }) => number < firstLine);
  const headings = tables[0]?.columns[0]?.y ?? Infinity;
  const labelled = head.filter(({ y, size }) => y < headings - size / 2);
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
  if (!isTitled || faultScore(byHeadings) === 0) return byHeadings;

  // An order of columns is believed only when most instalments add up under it.
  const inKnownOrders = (source.habits.planColumns ?? [])
    .map((roles) => roles.map((role) => ({ ...joinCells([]), y: Infinity, role })))
    .map((columns) => readPlan([{ columns, positioned: false, lines: [...source.lines] }], source))
    .filter(
      (plan) =>
        plan &&
        2 * plan.warnings.filter(({ code }) => code === 'amount_mismatch').length < plan.rows.length
    );
  return minBy([byHeadings, ...inKnownOrders], faultScore);
}
