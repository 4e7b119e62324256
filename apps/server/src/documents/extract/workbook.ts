import { read, SSF, type CellObject, type WorkSheet } from '@e965/xlsx';
import type { DecimalMark } from '@kesedar/core/document';
import { sumBy } from 'es-toolkit';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { DocumentRefused } from '../job';
import { decimalMarkIn } from '../layout/style';
import { numberAsText, type Grid } from './grid';
import { paintsOf } from './paint';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

function assertSmallWorkbook(zip: Uint8Array) {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  if (!entries.some(({ name }) => name.startsWith('xl/'))) throw new DocumentRefused('wrong_type');
  if (sumBy(entries, ({ originalSize }) => originalSize) > MAX_UNPACKED_BYTES) {
    throw new DocumentRefused('too_large');
  }
}

/** True dates and numbers are written out so that they can be read in only one way. */
function textOf(cell: CellObject | undefined, date1904: boolean | undefined, mark: DecimalMark) {
  if (cell?.t === 'e') return '#N/A';
  if (cell?.t !== 'n' || typeof cell.v !== 'number' || !Number.isFinite(cell.v))
    return cell?.t === 's' ? String(cell.v) : '';
  if (/[0#]%|^%/.test(String(cell.z))) return `%${numberAsText(100 * cell.v).replace(',', mark)}`;
  const date = SSF.is_date(cell.z ?? '') && SSF.parse_date_code(cell.v, { date1904 });
  if (!date) return numberAsText(cell.v).replace(',', mark);
  return cell.v < 1 ? SSF.format('hh:mm', cell.v) : `${date.y}-${date.m}-${date.d}`;
}

/** True numbers follow the style of those stored as text. Among them, a text like 4,050 is thousands. */
function markOfTexts(cells: readonly (CellObject | undefined)[]): DecimalMark {
  const texts = cells.flatMap((cell) => (cell?.t === 's' ? String(cell.v) : []));
  const { assumed, example } = decimalMarkIn(texts.join('\n'));
  return example?.includes(',') ? '.' : assumed;
}

/** A cell that is merged down a column speaks for each of its rows. */
function cellsOf({ '!data': rows = [], '!merges': merges = [] }: WorkSheet = {}) {
  for (const { s: first, e: last } of merges.filter(({ s, e }) => s.c === e.c)) {
    const cell = rows[first.r]?.[first.c];
    if (cell) rows.slice(first.r, last.r + 1).forEach((row) => (row[first.c] = cell));
  }
  return rows;
}

export function gridsOf(bytes: Uint8Array): Grid[] {
  const isZip = bytes[0] === 'P'.charCodeAt(0);
  if (isZip) assertSmallWorkbook(bytes);
  const book = read(bytes, {
    bookFiles: true,
    cellStyles: !isZip,
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const { Sheets, SheetNames, Workbook } = book;
  const names = SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden);
  const sheets = names.map((name) => cellsOf(Sheets[name]));
  const mark = markOfTexts(sheets.flat(2));
  return sheets.map((rows, index) =>
    Object.assign(
      rows.map((row) => row.map((cell) => textOf(cell, Workbook?.WBProps?.date1904, mark))),
      { name: names[index], paints: paintsOf(book, names[index] ?? '', bytes) }
    )
  );
}
