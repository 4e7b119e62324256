// Turns entries into the reply's rows, read in the way that agrees with the printed total.
import { addDays, type Day } from '@kesedar/core/calendar';
import {
  gapToPrintedTotal,
  type CardRow,
  type ForeignAmount,
  type ReadingFields,
  type ReadingWarning,
} from '@kesedar/core/document';
import { isFromPicture } from '../doubt';
import { areMonthFirst, toDay } from '../layout/dates';
import { LIRA } from '../layout/figures';
import type { Table } from '../layout/headers';
import { readEntries } from './entries';
import type { Entry } from './entry';
import { kindReader, PURCHASES_NEGATIVE, signConventions, type CreditSigns } from './kinds';
import { mend } from './mend';
import type { CardRole } from './words';

function dayReader(entries: Entry[], { cutDate, asOf }: ReadingFields, today: Day) {
  const dates = entries.flatMap(({ date }) => date ?? []);
  const monthFirst = areMonthFirst(dates);
  const closing =
    cutDate ??
    asOf ??
    dates
      .flatMap((date) => toDay(date, monthFirst) ?? [])
      .sort()
      .at(-1);
  return ({ date, part = 1 }: Entry) => {
    if (!date) return closing;
    if (date.year) return toDay(date, monthFirst);
    const latest = addDays(cutDate ?? asOf ?? today, -28 * (part - 1));
    const year = Number(latest.slice(0, 4));
    return [year, year - 1]
      .map((candidate) => toDay({ ...date, year: candidate }))
      .find((day) => day && day <= latest);
  };
}

function settle(entries: Entry[], signs: CreditSigns, fields: ReadingFields, today: Day) {
  const [kindOf, dayOf] = [kindReader(entries, signs), dayReader(entries, fields, today)];
  const billed: { entry: Entry; row: CardRow }[] = [];
  const foreign: ForeignAmount[] = [];
  let carried: number | undefined;
  let undated = 0;

  for (const entry of entries) {
    const { description, kurus, currency, part, parts } = entry;
    const [date, kind] = [dayOf(entry), kindOf(entry)];
    const signed = kind === 'payment' || kind === 'refund' ? 0 - kurus : kurus;
    if (entry.carriedOver) carried ??= currency === LIRA ? signed / 100 : undefined;
    else if (kurus === 0) continue;
    else if (!date) undated += 1;
    else if (currency !== LIRA) foreign.push({ currency, amount: signed / 100, date, description });
    else billed.push({ entry, row: { date, description, amount: kurus / 100, kind, part, parts } });
  }
  const totals = { ...fields };
  if (carried !== undefined) totals.previousBalance = carried;
  if (totals.periodSpending && signs === PURCHASES_NEGATIVE)
    totals.periodSpending = Math.abs(totals.periodSpending);
  const rows = billed.map(({ row }) => row);
  return { billed, rows, foreign, totals, undated, gap: gapToPrintedTotal(totals, rows) };
}

function readTables(tables: Table<CardRole>[], fields: ReadingFields, today: Day) {
  const { entries, skipped } = readEntries(tables);
  const conventions = signConventions(entries);
  for (const signs of conventions) {
    const settled = settle(entries, signs, fields, today);
    if (!settled.gap) return { ...settled, skipped };
  }
  const likeliest = (candidates: Entry[]) =>
    settle(candidates, conventions[0] ?? [], fields, today);
  const mayBeMisread = tables.some(({ lines }) => lines.some(isFromPicture));
  return {
    ...likeliest(mayBeMisread ? mend(entries, (tried) => likeliest(tried).gap) : entries),
    skipped,
  };
}

export function readCardRows(tables: Table<CardRole>[], fields: ReadingFields, today: Day) {
  let read = readTables(tables, fields, today);
  if (read.gap || read.rows.length === 0) {
    // Pages without a header of their own may set their columns elsewhere.
    const inOrder = readTables(
      tables.map((table) => ({ ...table, positioned: false })),
      fields,
      today
    );
    const foundNothing = read.rows.length === 0 && (read.foreign.length === 0 || fields.periodDebt);
    if (inOrder.gap === 0 || foundNothing) read = inOrder;
  }

  const warnings = read.billed.flatMap(({ entry, row: { kind } }, row): ReadingWarning[] => {
    const isProved = read.gap === 0 && (kind !== 'payment' || fields.periodDebt !== undefined);
    const dateWasInferred = entry.date ? !entry.date.year : kind !== 'fee';
    const isDoubtful = entry.suspect || dateWasInferred || (entry.unclear && !isProved);
    return [
      ...(isDoubtful ? [{ code: 'doubtful', row } as const] : []),
      ...(entry.incomplete ? [{ code: 'parts_unknown', row } as const] : []),
    ];
  });
  const count = read.skipped + read.undated;
  if (count > 0 && read.gap !== 0) warnings.push({ code: 'rows_skipped', count });
  return { ...read, warnings };
}
