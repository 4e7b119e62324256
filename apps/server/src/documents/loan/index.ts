// A loan's payment plan.
import { checked, type LoanReading, type ReadingFields } from '@kesedar/core/document';
import { minBy } from 'es-toolkit';
import { faultScore } from '../checks';
import { leadingDate, toDay } from '../layout/dates';
import { leadingFigure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { findLabelled, valuesOf } from '../layout/labels';
import { joinCells, type Line } from '../layout/lines';
import { OPENING_LINES, type Source } from '../source';
import { liraOf, readSchedule } from './rows';
import { headTerms, kindTerms, PLAN_TABLE, PLAN_TITLE, type LoanRole } from './words';

const MONTHLY_RATE =
  /(?<!(?:yillik|gecikme|temerrut) (?:akdi |))(?:(?:faiz|kar payi?) orani|aylik faiz)(?! ?\(?yillik)[^\d]{0,14}(\d\d?(?:[.,]\d+|))/;

function headOf(lines: readonly Line[], { dateOrder }: Source): ReadingFields {
  const labels = findLabelled(lines, headTerms);
  const rate = MONTHLY_RATE.exec(joinCells(lines).folded)?.[1];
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

const splitsInstalments = (table: Table<LoanRole>) =>
  (['principal', 'interest', 'balance'] as const).filter((role) => hasColumn(table, role)).length >
  1;

function readPlan(tables: Table<LoanRole>[], source: Source): LoanReading | undefined {
  const { rows, leftOut, payout, warnings } = readSchedule(tables, source);
  const firstLine = (payout ?? rows[0])?.line;
  if (!firstLine || rows.length === 0) return undefined;

  const head = source.lines.filter(({ number }) => number < firstLine);
  const headings = tables[0]?.columns[0]?.y ?? Infinity;
  const fields = headOf(
    head.filter(({ y, size }) => y < headings - size / 2),
    source
  );
  // "Tüketici kredisi" titles the plans of all three kinds.
  const kinds = kindTerms(joinCells(head).folded).map(({ key }) => key);
  return checked({
    docType: 'loanPlan',
    otherLast4: [],
    loanKind: kinds.find((kind) => kind !== 'personal') ?? kinds[0],
    fields: {
      ...fields,
      principal: fields.principal ?? payout?.balance,
      startDate: fields.startDate ?? payout?.dueDate,
    },
    rows,
    leftOut: leftOut.filter(({ line = 0, reason }) => line > firstLine || reason === 'unreadable'),
    warnings,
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
