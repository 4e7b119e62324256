// Walks the tables of a card document and collects the lines that move money.
import { MAX_LABEL_LENGTH, type Kurus } from '@kesedar/core';
import { takeWhile } from 'es-toolkit';
import { isUnclear, lostItsComma } from '../doubt';
import { findDates, type PrintedDate } from '../layout/dates';
import {
  findFigures,
  FOREIGN_UNIT,
  GRAMS,
  kurusOf,
  LIRA,
  looksLikeMoney,
  unitIn,
  type Sign,
} from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { joinCells, sliceCell } from '../layout/lines';
import { pattern } from '../layout/phrases';
import { inColumn, rowsOf, type Row } from '../layout/rows';
import { amountOn } from './amounts';
import { blank, instalmentOf, withoutMarks, type Instalment } from './instalments';
import {
  BILLED_HEADING,
  CARRIED_OVER,
  FEE,
  PENDING,
  POINTS_ONLY,
  summaryTerms,
  TOTAL,
  TRANSFER,
  UNBILLED_HEADING,
  type CardRole,
} from './words';

export interface Entry extends Instalment {
  date?: PrintedDate;
  description: string;
  /** The description and the row's type, folded. */
  wording: string;
  kurus: Kurus;
  sign: Sign;
  currency: string;
  unclear: boolean;
  /** Changed from what was recognised, so that the rows add up. */
  mended?: boolean;
  /** Last period's debt, which is no transaction. */
  carriedOver: boolean;
}

type CardTable = Table<CardRole>;
type CardTableRow = Row<CardRole>;

const NOT_THE_MERCHANT = pattern(
  'g'
)`^[-t ]*\d\d:\d\d(?::\d\d)?|\){2,}|\d{4}\*+\d{0,4}|(?<![\d.,])\d[\d.,]* ${FOREIGN_UNIT}\b|\( *\)|pes\. taksit|\banapara\b`;

function descriptionOf(row: CardTableRow, table: CardTable) {
  const hasOwnColumn = table.positioned && hasColumn(table, 'description') && row.date;
  const whole = hasOwnColumn
    ? joinCells([inColumn(row.lines, 'date'), inColumn(row.lines, 'description')])
    : row;
  const afterDate = sliceCell(whole, (row.date && findDates(whole.folded)[0]?.end) ?? 0);
  const cell = blank(withoutMarks(afterDate), NOT_THE_MERCHANT);
  const numbers = hasOwnColumn ? [] : findFigures(cell.folded).filter(looksLikeMoney);
  const end = numbers.find(({ start }) => /[a-z]/.test(cell.folded.slice(0, start)))?.start;
  return end === undefined ? sliceCell(cell, numbers.at(-1)?.end ?? 0) : sliceCell(cell, 0, end);
}

const trimmed = (text: string) =>
  text
    .replace(/ +/g, ' ')
    .replace(/^[-*|:, ]+|[-*|:,/( ]+$/g, '')
    .slice(0, MAX_LABEL_LENGTH);

const amountOf = (row: CardTableRow, table: CardTable) =>
  row.lines.map((line) => amountOn(line, table)).find(Boolean);

/** `notes` are the lines under the row that have neither date nor amount. */
function toEntry(row: CardTableRow, notes: CardTableRow[], table: CardTable, currency: string) {
  const amount = amountOf(row, table);
  const kurus = amount && kurusOf(amount.figure);
  if (!amount || kurus === undefined || amount.currency === GRAMS) return undefined;
  const own = descriptionOf(row, table);
  const description = /[a-z]/.test(own.folded) ? own : withoutMarks(notes[0] ?? own);
  const wording = trimmed(`${description.folded} ${inColumn(row.lines, 'status').folded}`);
  const lines = [row, ...notes].flatMap((part) => part.lines);
  return {
    ...instalmentOf(
      joinCells([row, ...notes]).folded,
      table.positioned ? inColumn(lines, 'instalment').folded : undefined
    ),
    date: row.date,
    description: trimmed(description.text),
    wording,
    kurus,
    sign: amount.figure.sign,
    currency: amount.currency ?? currency,
    unclear: isUnclear(amount.cell) || lostItsComma(amount.cell, amount.figure),
    carriedOver: wording === 'devir' || wording.replace(/^[^a-z]+/, '').search(CARRIED_OVER) === 0,
  } satisfies Entry;
}

/** Totals, rates and summary figures have no date either, and are not transactions. */
const standsWithoutDate = ({ wording, carriedOver }: Entry) =>
  carriedOver ||
  ((FEE.test(wording) || TRANSFER.test(wording) || /aktarilan/.test(wording)) &&
    wording.length < 50 &&
    !TOTAL.test(wording) &&
    !summaryTerms(wording).some(({ start }) => start === 0));

const opensWith = (phrase: RegExp, { folded }: { folded: string }) => folded.search(phrase) === 0;
const headerOf = (table?: CardTable) => table?.columns.map(({ role }) => role).join();

export function readEntries(tables: CardTable[]) {
  const entries: Entry[] = [];
  let skipped = 0;
  let currency = LIRA;
  /** Set under a heading whose rows bill nothing: points, pending or future transactions. */
  let aside: { rowsSince: number } | undefined;

  for (const table of tables) {
    const isPreamble = table.columns.length === 0 && tables.length > 1;
    if (aside && aside.rowsSince > 1 && headerOf(table) === headerOf(tables[1])) aside = undefined;
    const rows = rowsOf(table, (line) => amountOn(line, table) !== undefined);
    const isNote = (row: CardTableRow) => !row.date && !amountOf(row, table);

    for (const [index, row] of rows.entries()) {
      if (aside) aside.rowsSince += 1;
      if (isNote(row)) {
        if (opensWith(PENDING, row) || (entries.length > 0 && opensWith(UNBILLED_HEADING, row))) {
          aside = { rowsSince: 0 };
        } else if (BILLED_HEADING.test(row.folded)) {
          [aside, currency] = [undefined, unitIn(row.folded) ?? LIRA];
        }
        continue;
      }
      if (aside || isPreamble || PENDING.test(row.folded)) continue;

      const notes = takeWhile(rows.slice(index + 1, index + 3), isNote);
      const entry = toEntry(row, notes, table, currency);
      const above = rows[index - 1];
      if (!entry) {
        if (!POINTS_ONLY.test(row.folded) && !inColumn(row.lines, 'points').text) skipped += 1;
      } else if (row.date || standsWithoutDate(entry)) {
        entries.push(entry);
      } else if (above?.date && !amountOf(above, table) && !TOTAL.test(row.folded)) {
        // A long description pushed the amount onto the line below its date.
        const joined = {
          ...above,
          ...joinCells([above, row]),
          lines: [...above.lines, ...row.lines],
        };
        entries.push(toEntry(joined, notes, table, currency) ?? entry);
        skipped = Math.max(0, skipped - 1);
      } else if (/^\d\S{4,10}$/.test(inColumn(row.lines, 'date').text) && !TOTAL.test(row.folded)) {
        skipped += 1;
      }
    }
  }
  return { entries, skipped };
}
