// Turns entries into the reply's rows, read in the way that agrees with the printed total.
import { addDays, type Day } from '@kesedar/core/calendar';
import {
  billedAmount,
  gapToPrintedTotal,
  isLoss,
  type CardReading,
  type CardRow,
  type ForeignAmount,
  type LeftOut,
  type ReadingWarning,
} from '@kesedar/core/document';
import { toKurus } from '@kesedar/core/money';
import { difference, sumBy } from 'es-toolkit';
import { isFromPicture } from '../doubt';
import { toDay, type PrintedDate } from '../layout/dates';
import { LIRA } from '../layout/figures';
import { leaveOut } from '../layout/rows';
import type { Source } from '../source';
import { withOtherAmountColumns, type CardTable } from './amounts';
import { chargeAmong } from './charges';
import { readEntries } from './entries';
import type { Entry } from './entry';
import { kindReader, PURCHASES_NEGATIVE, signConventions, type CreditSigns } from './kinds';
import { mend } from './mend';
import { mayBeMisread } from './misread';
import { repeatedIn } from './overlap';

type CardSource = Source & Pick<CardReading, 'docType' | 'fields'>;

/** A date without its year is the last such day up to `latest`. */
function dayUpTo(date: PrintedDate, latest: Day, { dateOrder }: Source) {
  const year = Number(latest.slice(0, 4));
  return [year, year - 1]
    .map((candidate) => toDay({ ...date, year: candidate }, dateOrder))
    .find((day) => day && day <= latest);
}

/** The part before this one was billed a month ago, and so on back to the purchase. */
const latestPurchase = (billed: Day, part: number) => addDays(billed, -28 * (part - 1));

function dayReader(entries: Entry[], source: CardSource) {
  const { fields, dateOrder, today, habits } = source;
  const end = fields.cutDate ?? fields.asOf;
  const closing = () =>
    end ??
    entries
      .flatMap(({ date }) => toDay(date, dateOrder) ?? [])
      .sort()
      .at(-1);
  return ({ date, part = 1 }: Entry) => {
    if (!date) return closing();
    if (date.year) return toDay(date, dateOrder);
    const latest = latestPurchase(end ?? today, habits.partsDatedBy === 'billing' ? 1 : part);
    return dayUpTo(date, latest, source);
  };
}

function settle(entries: Entry[], signs: CreditSigns, source: CardSource) {
  const [kindOf, dayOf] = [kindReader(entries, signs), dayReader(entries, source)];
  const billed: { entry: Entry; row: CardRow }[] = [];
  const foreign: ForeignAmount[] = [];
  const leftOut: LeftOut[] = [];
  let carried: number | undefined;

  for (const entry of entries) {
    const { description, kurus, currency, part, parts, purchaseDay } = entry;
    const [date, kind, amount] = [dayOf(entry), kindOf(entry), kurus / 100];
    const signed = () => billedAmount({ amount, kind }) / 100 || 0;
    if (entry.carriedOver) carried ??= currency === LIRA ? signed() : undefined;
    else if (kurus === 0)
      leftOut.push(leaveOut(entry.row, entry.unclear ? 'unreadable' : 'no_amount'));
    else if (!date) leftOut.push(leaveOut(entry.row, 'unreadable'));
    else if (currency !== LIRA)
      foreign.push({ currency, amount: signed(), date, description, kind });
    else {
      const line = entry.row.lines[0]?.number;
      const row: CardRow = { line, date, description, amount, kind, part, parts };
      if (purchaseDay && part)
        row.purchaseDate = dayUpTo(purchaseDay, latestPurchase(date, part - 1), source);
      if (entry.price) row.purchaseAmount = entry.price / 100;
      billed.push({ entry, row });
    }
  }
  const rows = billed.map(({ row }) => row);
  const totals = { ...source.fields };
  if (carried !== undefined) totals.previousBalance = carried;
  if (totals.periodSpending && signs === PURCHASES_NEGATIVE)
    totals.periodSpending = Math.abs(totals.periodSpending);
  if (source.habits.carriesOverAfterPayments && totals.previousBalance !== undefined) {
    const paid = sumBy(rows, (row) => (row.kind === 'payment' ? billedAmount(row) : 0));
    totals.previousBalance = (toKurus(totals.previousBalance) - paid) / 100;
  }
  return { billed, rows, foreign, totals, leftOut, signs, gap: gapToPrintedTotal(totals, rows) };
}

function settleBest(entries: Entry[], source: CardSource) {
  const conventions = signConventions(entries, source.habits.creditSigns?.[source.docType]);
  for (const signs of conventions) {
    const settled = settle(entries, signs, source);
    if (!settled.gap) return settled;
  }
  const likeliest = (candidates: Entry[]) =>
    settle(candidates, conventions.find((signs) => signs.includes('plus')) ?? [], source);
  const isPicture = source.lines.some(isFromPicture);
  return likeliest(isPicture ? mend(entries, (tried) => likeliest(tried).gap) : entries);
}

function readTables(tables: CardTable[], source: CardSource) {
  const { entries, leftOut, pointsOnly } = readEntries(tables);
  const whole = settleBest(entries, source);
  const repeated = whole.gap === 0 ? [] : repeatedIn(entries);
  const read = repeated.length > 0 ? settleBest(difference(entries, repeated), source) : whole;
  const twice = repeated.map(({ row }) => leaveOut(row, 'repeated'));
  // A picture can lose the amount of a refund, which a total of spending may not count.
  const isProved = read.gap === 0 && !source.lines.some(isFromPicture);
  const untaken = leftOut.map((left): LeftOut =>
    isProved && pointsOnly.has(left.line) ? { ...left, reason: 'no_amount' } : left
  );
  return { ...read, leftOut: [...untaken, ...read.leftOut, ...twice] };
}

export function readCardRows(tables: CardTable[], source: CardSource) {
  const { periodDebt } = source.fields;
  let read = readTables(tables, source);
  for (const others of read.gap ? withOtherAmountColumns(tables) : []) {
    const tried = readTables(others, source);
    if (tried.gap === 0) read = tried;
  }
  if (read.gap || read.rows.length === 0) {
    // Pages without a header of their own may set their columns elsewhere.
    const inOrder = readTables(
      tables.map((table) => ({ ...table, positioned: false })),
      source
    );
    const foundNothing = read.rows.length === 0 && (read.foreign.length === 0 || periodDebt);
    if (inOrder.gap === 0 || foundNothing) read = inOrder;
  }

  const misread = mayBeMisread(read.billed);
  const entries = read.billed.map(({ entry }) => entry);
  const warnings = read.billed.flatMap((billed, row): ReadingWarning[] => {
    const [{ entry }, { kind }] = [billed, billed.row];
    const isProved = read.gap === 0 && (kind !== 'payment' || periodDebt !== undefined);
    const dateWasInferred = entry.date
      ? !entry.date.year && !source.fields.cutDate
      : kind !== 'fee';
    // Taking a credit for a charge can close a gap by chance.
    const isAgainstSign = entry.sign === 'plus' && !read.signs.includes('plus');
    const isDoubtful =
      entry.suspect ||
      misread.has(billed) ||
      isAgainstSign ||
      dateWasInferred ||
      (entry.unclear && !isProved);
    const isKindOpen =
      (kind === 'fee' || kind === 'purchase') && chargeAmong(entry, entries).isUnsure;
    return [
      ...(isDoubtful ? [{ code: 'doubtful', row } as const] : []),
      ...(isKindOpen ? [{ code: 'kind_unsure', row } as const] : []),
      // A part with no count is judged by the checks that every reading passes.
      ...(entry.incomplete && !entry.part ? [{ code: 'parts_unknown', row } as const] : []),
    ];
  });
  // Rows that give the printed debt leave no transaction among the other lines.
  const isWhole =
    read.gap === 0 && periodDebt !== undefined && !source.habits.carriesOverAfterPayments;
  const leftOut = read.leftOut.map((line): LeftOut =>
    isWhole && isLoss(line) ? { ...line, reason: 'not_a_transaction' } : line
  );
  return { ...read, leftOut, warnings };
}
