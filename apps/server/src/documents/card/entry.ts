// What one row of a card document says, before its sign is understood.
import type { Kurus } from '@kesedar/core/money';
import { MAX_LABEL_LENGTH } from '@kesedar/core/record';
import { isFromPicture, isUnclear, lostItsComma } from '../doubt';
import { findDates, type PrintedDate } from '../layout/dates';
import {
  findFigures,
  FOREIGN_UNIT,
  GRAMS,
  kurusOf,
  looksLikeMoney,
  type Sign,
} from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { joinCells, sliceCell } from '../layout/lines';
import { pattern } from '../layout/phrases';
import { inColumn, type Row } from '../layout/rows';
import { amountOn } from './amounts';
import { blank, instalmentOf, withoutMarks, type Instalment } from './instalments';
import { CARRIED_OVER, FEE, type CardRole } from './words';

export interface Entry extends Instalment {
  date?: PrintedDate;
  description: string;
  /** The description and the row's type, folded. */
  wording: string;
  kurus: Kurus;
  sign: Sign;
  currency: string;
  unclear: boolean;
  /** In doubt even when the rows add up. */
  suspect: boolean;
  /** Last period's debt, which is no transaction. */
  carriedOver: boolean;
}

export type CardTable = Table<CardRole>;
export type CardTableRow = Row<CardRole>;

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
  const description = /[a-z]/.test(own.folded) ? own : withoutMarks(notes[0] ?? own);
  const wording = trimmed(`${description.folded} ${inColumn(row.lines, 'status').folded}`);
  const lines = [row, ...notes].flatMap((part) => part.lines);
  const instalment = instalmentOf(
    joinCells([row, ...notes]).folded,
    table.positioned ? inColumn(lines, 'instalment').folded : undefined
  );
  return {
    ...instalment,
    // In a picture a slash can add a digit, and few plans run past a year.
    suspect: isFromPicture(row) && (instalment.parts ?? 0) > 12,
    date: row.date,
    description: trimmed(description.text),
    wording,
    kurus,
    sign: amount.figure.sign,
    currency: amount.currency ?? currency,
    unclear: isUnclear(amount.cell) || lostItsComma(amount.cell, amount.figure),
    carriedOver:
      wording === 'devir' ||
      (wording.replace(/^[^a-z]+/, '').search(CARRIED_OVER) === 0 && !FEE.test(wording)),
  } satisfies Entry;
}
