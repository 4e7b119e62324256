// Walks the tables of a card document and collects the rows that move money.
import type { LeftOut, LeftOutReason } from '@kesedar/core/document';
import { takeWhile } from 'es-toolkit';
import { withoutDates } from '../layout/dates';
import { LIRA, unitIn } from '../layout/figures';
import { isTransaction } from '../layout/labels';
import { onOnePage, type Line } from '../layout/lines';
import { inColumn, joinRows, leaveOut, rowsOf } from '../layout/rows';
import { withStackedDates } from '../layout/stacked-dates';
import { amountOn, type CardTable } from './amounts';
import { isPlainlyFee } from './charges';
import { toEntry, type CardTableRow, type Entry } from './entry';
import {
  BILLED_HEADING,
  CARD_SECTION,
  CARRIED_OVER,
  END_OF_ROWS,
  FEE,
  PENDING,
  POINTS_ONLY,
  POINTS_WORD,
  summaryTerms,
  TOTAL,
  TRANSFER,
  UNBILLED_HEADING,
} from './words';

/** Totals, rates and summary figures have no date either, and are not transactions. */
const standsWithoutDate = (wording: string) =>
  (FEE.test(wording) ||
    isPlainlyFee(wording) ||
    TRANSFER.test(wording) ||
    wording.includes('aktarilan')) &&
  wording.length < 50 &&
  !TOTAL.test(wording) &&
  summaryTerms(wording)[0]?.start !== 0;

/** An export may put a date on its closing "Dönem Borcu" too. */
const isSummaryLabel = (wording: string) =>
  /borcu|toplam|asgari/.test(wording) &&
  summaryTerms(wording).some(
    ({ key, start, end }) => key !== 'other' && end - start === wording.length
  );

const isNote = (row: CardTableRow) => !row.date && !row.bills;

/** In font sizes. What stands further below a row is the page's footer. */
const NOTE_STEP = 4;

function notesUnder(row: CardTableRow, following: CardTableRow[]) {
  return takeWhile(following, (note, index) => {
    const above = (following[index - 1] ?? row).lines.at(-1) ?? row;
    return isNote(note) && (note.y - above.y < NOTE_STEP * above.size || !onOnePage(note, above));
  });
}

const earnsOnlyPoints = ({ folded, lines }: CardTableRow) =>
  POINTS_ONLY.test(folded) ||
  (/[1-9]/.test(inColumn(lines, 'points').text) && /^-?$/.test(inColumn(lines, 'amount').text));

const opensSection = ({ folded }: Line) =>
  /^[a-z]/.test(folded) && folded.search(CARD_SECTION) === 0;

/** A bank's app sets a date on a line of its own, over all the rows of that day. */
function underTheirDays(rows: CardTableRow[]) {
  let day: CardTableRow['date'];
  return rows.map((row) => {
    const top = row.lines[0]?.folded ?? '';
    if (row.date) day = /^[ ,]*[a-z]{0,9}$/.test(withoutDates(top)) ? row.date : undefined;
    else if (day && summaryTerms(row.folded).length > 0) day = undefined;
    return !row.date && row.bills && day ? { ...row, date: day } : row;
  });
}

/** A long description can push the amount some lines below its date. */
function wholeRows(table: CardTable) {
  const lines = table.columns.length === 0 ? withStackedDates(table.lines) : table.lines;
  const rows = rowsOf(
    { ...table, lines },
    (line) => amountOn(line, table) !== undefined,
    opensSection
  );
  const whole: CardTableRow[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] as CardTableRow;
    const between = takeWhile(rows.slice(index + 1, index + 4), isNote);
    const ending = rows[index + 1 + between.length];
    const isCut =
      row.date &&
      !row.bills &&
      !earnsOnlyPoints(row) &&
      ending?.bills &&
      !ending.date &&
      ![FEE, TOTAL, CARRIED_OVER].some((words) => words.test(ending.folded));
    whole.push(isCut ? joinRows([row, ...between, ending]) : row);
    if (isCut) index += between.length + 1;
  }
  return table.columns.length === 0 ? underTheirDays(whole) : whole;
}

const opensWith = (phrase: RegExp, { folded }: CardTableRow) => folded.search(phrase) === 0;
const headerOf = (table?: CardTable) => table?.columns.map(({ role }) => role).join();

/** Why a row with an amount and no date is not taken. */
function whyUndated({ row, wording, kurus }: Entry, isOutsideRows: boolean): LeftOutReason {
  if (kurus === 0) return 'no_amount';
  const hasBrokenDate = /^\d\S{4,10}$/.test(inColumn(row.lines, 'date').text);
  const isSummary = () => isOutsideRows || !wording || summaryTerms(row.folded).length > 0;
  return TOTAL.test(row.folded) || (isSummary() && !hasBrokenDate)
    ? 'not_a_transaction'
    : 'unreadable';
}

export function readEntries(tables: CardTable[]) {
  const entries: Entry[] = [];
  const leftOut: LeftOut[] = [];
  /** Lines with points and an empty amount. Only a total can show that none was lost. */
  const pointsOnly = new Set<LeftOut['line']>();
  let currency = LIRA;
  let isInSmallPrint = false;
  /** Set under a heading whose rows bill nothing: points, notices, pending or future transactions. */
  let aside: { reason: LeftOutReason; rowsSince: number } | undefined;

  function followHeading(row: CardTableRow, { habits: { notices = [] } }: CardTable) {
    const isUnbilled = [UNBILLED_HEADING, ...notices].some((heading) => opensWith(heading, row));
    if (opensWith(PENDING, row)) aside = { reason: 'pending', rowsSince: 0 };
    else if (isUnbilled && entries.length > 0)
      aside = { reason: 'not_a_transaction', rowsSince: 0 };
    else if (BILLED_HEADING.test(row.folded))
      [aside, currency] = [undefined, unitIn(row.folded) ?? LIRA];
  }

  function take(row: CardTableRow, notes: CardTableRow[], table: CardTable): Entry | LeftOutReason {
    if (aside || PENDING.test(row.folded)) return aside?.reason ?? 'pending';
    const entry = toEntry(row, notes, table, currency);
    if (!entry)
      return earnsOnlyPoints(row) && POINTS_WORD.test(row.folded) ? 'no_amount' : 'unreadable';
    if (!entry.carriedOver && isSummaryLabel(entry.wording)) return 'not_a_transaction';
    return row.date || entry.carriedOver || (!isInSmallPrint && standsWithoutDate(entry.wording))
      ? entry
      : whyUndated(entry, isInSmallPrint || entries.length + table.columns.length === 0);
  }

  for (const table of tables) {
    const isPreamble = table.columns.length === 0 && tables.length > 1;
    if (aside && aside.rowsSince > 1 && headerOf(table) === headerOf(tables[1])) aside = undefined;
    const rows = wholeRows(table);

    for (const [index, row] of rows.entries()) {
      if (aside) aside.rowsSince += 1;
      if (row.date || index === 0) isInSmallPrint = false;
      if (!row.date && END_OF_ROWS.test(row.folded.replace(/\(.*\)/, ''))) isInSmallPrint = true;
      if (isNote(row)) {
        followHeading(row, table);
      } else if (!isPreamble) {
        const taken = take(row, notesUnder(row, rows.slice(index + 1, index + 3)), table);
        if (typeof taken === 'string') leftOut.push(leaveOut(row, taken));
        else entries.push(taken);
        if (taken === 'unreadable' && !row.bills && earnsOnlyPoints(row))
          pointsOnly.add(row.lines[0]?.number);
      } else if (row.bills && row.lines.some(isTransaction) && /[a-z]{4}/.test(row.folded)) {
        leftOut.push(leaveOut(row, aside?.reason ?? 'unreadable'));
      }
    }
  }
  return { entries, leftOut, pointsOnly };
}
