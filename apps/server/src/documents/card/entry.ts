// What one row of a card document says, before its sign is understood.
import type { Kurus } from '@kesedar/core/money';
import { MAX_LABEL_LENGTH } from '@kesedar/core/record';
import { isFromPicture, isUnclear, lostItsComma } from '../doubt';
import { bareDate, findDates, leadingDate, type PrintedDate } from '../layout/dates';
import {
  findFigures,
  FOREIGN_UNIT,
  GRAMS,
  kurusOf,
  looksLikeMoney,
  type Sign,
} from '../layout/figures';
import { hasColumn } from '../layout/headers';
import { joinCells, sliceCell, type Cell } from '../layout/lines';
import { pattern } from '../layout/phrases';
import { inColumn, overItsDate, piecesFor, type Row } from '../layout/rows';
import { amountOn, type CardTable } from './amounts';
import {
  blank,
  CLOSING_PAIR,
  instalmentOf,
  PADDED_PAIR,
  withoutMarks,
  type Instalment,
} from './instalments';
import { unevenPrice } from './price';
import { CARRIED_OVER, FEE, type CardRole } from './words';

export interface Entry extends Instalment {
  row: CardTableRow;
  date?: PrintedDate;
  purchaseDay?: PrintedDate;
  description: string;
  /** The description and the row's type, folded. */
  wording: string;
  kurus: Kurus;
  /** Of the whole purchase, where its parts are uneven. */
  price?: Kurus;
  sign: Sign;
  currency: string;
  unclear: boolean;
  /** In doubt even when the rows add up. */
  suspect?: boolean;
  /** Last period's debt, which is no transaction. */
  carriedOver: boolean;
}

export type CardTableRow = Row<CardRole>;

const NOT_THE_MERCHANT = pattern(
  'g'
)`^[-t ]*\d\d:\d\d(?::\d\d)?|\){2,}|\d{4}\*+\d{0,4}|(?<![\d.,])\d[\d.,]* ${FOREIGN_UNIT}\b|\( *\)|\bkur: [\d.,]+|pes\. taksit|\banapara\b`;

function descriptionOf(row: CardTableRow, table: CardTable) {
  const hasOwnColumn = table.positioned && hasColumn(table, 'description') && row.date;
  const whole = hasOwnColumn
    ? joinCells([inColumn(row.lines, 'date'), inColumn(row.lines, 'description')])
    : row;
  const date =
    row.date && (bareDate(inColumn(row.lines, 'date').folded) ?? findDates(whole.folded)[0]);
  const afterDate = overItsDate(row, table) ?? sliceCell(whole, date?.end ?? 0);
  const cell = blank(withoutMarks(afterDate, table.habits), NOT_THE_MERCHANT);
  const numbers = hasOwnColumn ? [] : findFigures(cell.folded).filter(looksLikeMoney);
  const end = numbers.find(({ start }) => /[a-z]/.test(cell.folded.slice(0, start)))?.start;
  return end === undefined ? sliceCell(cell, numbers.at(-1)?.end ?? 0) : sliceCell(cell, 0, end);
}

const trimmed = (text: string) =>
  text
    .replace(/ +/g, ' ')
    .replace(/^[-*|:, ]+|[-*|:,/( ]+$/g, '')
    .slice(0, MAX_LABEL_LENGTH);

/** Which part of a plan the row bills, and its description without what says so. */
function partOf(description: Cell, rows: CardTableRow[], table: CardTable) {
  const lines = rows.flatMap((row) => row.lines);
  const column = table.positioned ? inColumn(lines, 'instalment').folded : undefined;
  const isSinglePayment = column === '' && hasColumn(table, 'instalment');
  const [closingPair] = (!isSinglePayment && description.folded.match(CLOSING_PAIR)) || [];
  const left = piecesFor(lines, 'instalment').find(
    ({ heading, text }) => heading.startsWith('kalan taksit') && /^\d\d?$/.test(text)
  );
  const instalment = instalmentOf(
    { whole: joinCells(rows).folded, column, closingPair, partsLeft: left?.text, isSinglePayment },
    table.habits
  );
  const bought = instalment.part && table.habits.purchaseDay?.exec(description.text.trim())?.[0];
  const rest = closingPair ? blank(description, CLOSING_PAIR) : description;
  // With no column for it, a "2/3" that was misread as 213 ends the description.
  const endsGarbled =
    isFromPicture(description) &&
    !hasColumn(table, 'instalment') &&
    / [\dvil]\S?[2-9] *$/.test(rest.folded);
  const mayHoldPart = !hasColumn(table, 'instalment') && PADDED_PAIR.test(rest.folded);
  return {
    instalment:
      (endsGarbled || mayHoldPart) && !instalment.part ? { incomplete: true } : instalment,
    description: bought ? sliceCell(rest, rest.text.indexOf(bought) + bought.length) : rest,
    purchaseDay: bought ? bareDate(bought) : undefined,
  };
}

/** `notes` are the lines under the row that have neither date nor amount. */
export function toEntry(
  row: CardTableRow,
  notes: CardTableRow[],
  table: CardTable,
  currency: string
) {
  const amount = row.lines.map((line) => amountOn(line, table)).find(Boolean);
  const kurus = amount && kurusOf(amount.figure);
  if (!amount || kurus === undefined || amount.currency === GRAMS) return undefined;
  const own = descriptionOf(row, table);
  const named = /[a-z]/.test(own.folded) ? own : withoutMarks(notes[0] ?? own, table.habits);
  const { instalment, description, purchaseDay } = partOf(named, [row, ...notes], table);
  const wording = trimmed(`${description.folded} ${inColumn(row.lines, 'status').folded}`);
  return {
    part: instalment.part,
    parts: instalment.parts,
    incomplete: instalment.incomplete,
    row,
    date: row.date,
    purchaseDay,
    description: trimmed(description.text),
    wording,
    kurus,
    price:
      instalment.part === 1 && instalment.parts
        ? unevenPrice(joinCells([row, ...notes]).folded, kurus, instalment.parts)
        : undefined,
    sign: amount.figure.sign,
    currency: amount.currency ?? currency,
    // With no headings, nothing says which of two dates is the purchase's.
    suspect:
      table.columns.length === 0 && leadingDate(description.folded.trim())?.year !== undefined,
    unclear:
      amount.mayBePoints || isUnclear(amount.cell) || lostItsComma(amount.cell, amount.figure),
    carriedOver:
      wording === 'devir' ||
      (wording.replace(/^[^a-z]+/, '').search(CARRIED_OVER) === 0 && !FEE.test(wording)),
  } satisfies Entry;
}
