// A loan's payment plan.
import type { LoanReading, ReadingFields } from '@kesedar/core/document';
import { leadingDate, toDay } from '../layout/dates';
import { leadingFigure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { findLabelled, valuesOf } from '../layout/labels';
import { joinCells, type Line } from '../layout/lines';
import type { Source } from '../source';
import { liraOf, readSchedule } from './rows';
import { headTerms, kindTerms, PLAN_TABLE, PLAN_TITLE, type LoanRole } from './words';

const MONTHLY_RATE =
  /(?<!(?:yillik|gecikme|temerrut) (?:akdi |))(?:faiz|kar payi?) orani(?! ?\(?yillik)[^\d]{0,14}(\d\d?(?:[.,]\d+|))/;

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

export function readLoanPlan(source: Source): LoanReading | undefined {
  const tables = findTables(source.lines, PLAN_TABLE);
  const isTitled = tables[0]?.lines.some(({ folded }) => PLAN_TITLE.test(folded));
  const plans = tables.some(splitsInstalments)
    ? tables.filter(splitsInstalments)
    : tables.filter((table) => isTitled && hasColumn(table, 'amount'));
  const { rows, leftOut, payout, warnings } = readSchedule(plans, source);
  if (rows.length === 0) return undefined;

  const head = tables
    .slice(0, tables.indexOf(plans[0] as Table<LoanRole>))
    .flatMap(({ lines }) => lines);
  const fields = headOf(head, source);
  return {
    docType: 'loanPlan',
    otherLast4: [],
    loanKind: kindTerms(joinCells(head).folded)[0]?.key,
    fields: {
      ...fields,
      principal: fields.principal ?? payout?.balance,
      startDate: fields.startDate ?? payout?.dueDate,
    },
    rows,
    leftOut,
    warnings,
  };
}
