// The fills and fonts of an XLSB, which the spreadsheet library drops. The records and their fields
// are those of Microsoft's [MS-XLSB].
import type { Look } from './paint';

const [ROW, FONT, FILL, FORMAT, CELL_FORMATS] = [0, 0x2b, 0x2d, 0x2f, 0x269];
/** Records up to the first open with their column; the short ones after it follow the cell before. */
const [LAST_CELL, LAST_SHORT_CELL] = [0x0b, 0x12];
const [BY_INDEX, BY_RGB, BY_THEME] = [1, 2, 3];
const [ITALIC, STRUCK, BOLD_WEIGHT] = [2, 8, 700];

const numberAt = (data: Uint8Array, at: number, bytes: number) =>
  data.subarray(at, at + bytes).reduceRight((sum, byte) => 0x100 * sum + byte, 0);

function* recordsOf(bytes: Uint8Array = new Uint8Array()) {
  let at = 0;
  /** Seven bits to a byte, whose eighth says that another follows. */
  function next(most: number): number {
    const byte = bytes[at++] ?? 0;
    return byte < 0x80 || most === 1 ? byte & 0x7f : (byte & 0x7f) + 0x80 * next(most - 1);
  }
  while (at < bytes.length) {
    const [type, size] = [next(2), next(4)];
    yield { type, data: bytes.subarray(at, (at += size)) };
  }
}

function colourAt(data: Uint8Array, at: number) {
  const [kind, index] = [numberAt(data, at, 1) >> 1, numberAt(data, at + 1, 1)];
  if (kind === BY_THEME) return { theme: index, tint: numberAt(data, at + 2, 2) };
  if (kind === BY_RGB) return { rgb: Buffer.from(data.subarray(at + 4, at + 7)).toString('hex') };
  return kind === BY_INDEX ? { indexed: index } : {};
}

function formatsOf(styles?: Uint8Array) {
  const [fonts, fills, formats]: [Look['font'][], Look['fill'][], Look[]] = [[], [], []];
  let isOfCells = false;
  for (const { type, data } of recordsOf(styles)) {
    const word = (at: number) => numberAt(data, at, 2);
    isOfCells ||= type === CELL_FORMATS;
    if (type === FONT)
      fonts.push({
        color: colourAt(data, 12),
        bold: word(4) >= BOLD_WEIGHT,
        italic: word(2) & ITALIC,
        strike: word(2) & STRUCK,
      });
    if (type === FILL)
      fills.push({ patternType: word(0) ? 'solid' : 'none', fgColor: colourAt(data, 4) });
    if (type === FORMAT && isOfCells) formats.push({ font: fonts[word(4)], fill: fills[word(6)] });
  }
  return formats;
}

/** The look of each cell, by row and column. */
export function looksOfXlsb(styles?: Uint8Array, sheet?: Uint8Array) {
  const formats = formatsOf(styles);
  const rows: (Look | undefined)[][] = [];
  let [row, column] = [0, 0];
  for (const { type, data } of recordsOf(sheet)) {
    if (type === ROW) [row, column] = [numberAt(data, 0, 3), -1];
    else if (type <= LAST_SHORT_CELL) {
      column = type <= LAST_CELL ? numberAt(data, 0, 2) : column + 1;
      (rows[row] ??= [])[column] = formats[numberAt(data, type <= LAST_CELL ? 4 : 0, 3)];
    }
  }
  return rows;
}
