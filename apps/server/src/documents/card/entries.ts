// Walks the tables of a card document and collects the rows that move money.
import { takeWhile } from 'es-toolkit';
import { LIRA, unitIn } from '../layout/figures';
import { onOnePage } from '../layout/lines';
import { inColumn, joinRows, rowsOf } from '../layout/rows';
import { amountOn } from './amounts';
import { toEntry, type CardTable, type CardTableRow, type Entry } from './entry';
import {
  BILLED_HEADING,
  CARRIED_OVER,
  END_OF_ROWS,
  FEE,
  PENDING,
  POINTS_ONLY,
  summaryTerms,
  TOTAL,
  TRANSFER,
  UNBILLED_HEADING,
} from './words';

/** Totals, rates and summary figures have no date either, and are not transactions. */
const standsWithoutDate = (wording: string) =>
  (FEE.test(wording) || TRANSFER.test(wording) || wording.includes('aktarilan')) &&
  wording.length < 50 &&
  !TOTAL.test(wording) &&
  summaryTerms(wording)[0]?.start !== 0;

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

/** A long description can push the amount some lines below its date. */
function wholeRows(table: CardTable) {
  const rows = rowsOf(table, (line) => amountOn(line, table) !== undefined);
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
  return whole;
}

const opensWith = (phrase: RegExp, { folded }: CardTableRow) => folded.search(phrase) === 0;
const headerOf = (table?: CardTable) => table?.columns.map(({ role }) => role).join();

export function readEntries(tables: CardTable[]) {
  const entries: Entry[] = [];
  let skipped = 0;
  let currency = LIRA;
  let isInSmallPrint = false;
  /** Set under a heading whose rows bill nothing: points, pending or future transactions. */
  let aside: { rowsSince: number } | undefined;

  for (const table of tables) {
    const isPreamble = table.columns.length === 0 && tables.length > 1;
    if (aside && aside.rowsSince > 1 && headerOf(table) === headerOf(tables[1])) aside = undefined;
    const rows = wholeRows(table);

    for (const [index, row] of rows.entries()) {
      if (aside) aside.rowsSince += 1;
      if (row.date || index === 0) isInSmallPrint = false;
      if (!row.date && END_OF_ROWS.test(row.folded.replace(/\(.*\)/, ''))) isInSmallPrint = true;
      if (isNote(row)) {
        if (opensWith(PENDING, row) || (entries.length > 0 && opensWith(UNBILLED_HEADING, row))) {
          aside = { rowsSince: 0 };
        } else if (BILLED_HEADING.test(row.folded)) {
          [aside, currency] = [undefined, unitIn(row.folded) ?? LIRA];
        }
        continue;
      }
      if (aside || isPreamble || PENDING.test(row.folded)) continue;

      const notes = notesUnder(row, rows.slice(index + 1, index + 3));
      const entry = toEntry(row, notes, table, currency);
      const hasBrokenDate = /^\d\S{4,10}$/.test(inColumn(row.lines, 'date').text);
      if (
        entry &&
        (row.date || entry.carriedOver || (!isInSmallPrint && standsWithoutDate(entry.wording)))
      ) {
        entries.push(entry);
      } else if (entry ? hasBrokenDate && !TOTAL.test(row.folded) : !earnsOnlyPoints(row)) {
        skipped += 1;
      }
    }
  }
  return { entries, skipped };
}
