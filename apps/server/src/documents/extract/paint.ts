// How a workbook's cells are coloured, since people mark their sales that way. The spreadsheet
// library tells no cell's font, so an XLSX's style numbers are taken from its sheets.
import { utils, type CellObject, type WorkBook } from '@e965/xlsx';
import { memoize } from 'es-toolkit';
import type { Paint } from '../layout/lines';
import { fontsOfCells } from './xls-fonts';

interface Colour {
  rgb?: string;
  theme?: number;
  tint?: number;
  indexed?: number;
}

interface Fill {
  patternType?: string;
  fgColor?: Colour;
}

interface Font {
  color?: Colour;
  bold?: unknown;
  italic?: unknown;
  strike?: unknown;
}

/** What a workbook read with `bookFiles` has beyond its published type. */
export interface StyledBook extends WorkBook {
  Styles?: { CellXf?: { fillId?: number; fontId?: number }[]; Fills?: Fill[]; Fonts?: Font[] };
  files?: Partial<Record<string, { content: Uint8Array }>>;
  cfb?: { FileIndex?: { name: string; content: ArrayLike<number> }[] };
}

const WHITE = ['FFFFFF', 'theme 0 0', 'index 9'];
const BLACK = ['000000', 'theme 1 0', 'index 8'];

function nameOf({ rgb, theme, tint = 0, indexed }: Colour = {}, usual: string[] = []) {
  const name =
    theme === undefined
      ? (rgb?.slice(-6).toUpperCase() ?? (indexed === undefined ? '' : `index ${indexed}`))
      : `theme ${theme} ${tint}`;
  return usual.includes(name) ? '' : name;
}

function inkOf(font: Font = {}) {
  const marks = (['bold', 'italic', 'strike'] as const).filter((mark) => font[mark]);
  return nameOf(font.color, BLACK) + marks.join();
}

function paintOf({ patternType = 'none', fgColor }: Fill = {}, ink: string): Paint | undefined {
  const fill = patternType === 'none' ? '' : nameOf(fgColor, WHITE);
  return fill || ink ? { fill, ink } : undefined;
}

const attributeOf = (tag: string, wanted: RegExp) => wanted.exec(tag)?.[1] ?? '';

function markupOf({ files, Workbook }: StyledBook, name: string) {
  const textOf = (path: string) => new TextDecoder().decode(files?.[path]?.content);
  const sheet = Workbook?.Sheets?.find((other) => other.name === name);
  const link = textOf('xl/_rels/workbook.xml.rels')
    .split('<')
    .find((tag) => sheet && 'id' in sheet && attributeOf(tag, / Id="([^"]*)/) === sheet.id);
  return textOf(`xl/${attributeOf(link ?? '', / Target="(?:\/xl\/|)([^"]*)/)}`);
}

function paintsOfXls({ cfb, Sheets, SheetNames }: StyledBook, name: string) {
  const stream = cfb?.FileIndex?.find((file) => /^(?:work|)book$/i.test(file.name))?.content;
  const fonts = fontsOfCells(stream ?? [], SheetNames.indexOf(name));
  const inkOfFont = memoize(inkOf);
  const rows: (CellObject | undefined)[][] = Sheets[name]?.['!data'] ?? [];
  return rows.map((cells, row) =>
    cells.map((cell, column) =>
      paintOf(cell?.s as Fill | undefined, inkOfFont(fonts[row]?.[column]))
    )
  );
}

/** By row and column, with holes for plain cells. */
export function paintsOf(book: StyledBook, name: string) {
  const { CellXf, Fills = [], Fonts = [] } = book.Styles ?? {};
  if (!CellXf) return paintsOfXls(book, name);
  const styles = CellXf.map(({ fillId = 0, fontId = 0 }) =>
    paintOf(Fills[fillId], inkOf(Fonts[fontId]))
  );
  const paints: (Paint | undefined)[][] = [];
  const markup = styles.some(Boolean) ? markupOf(book, name) : '';
  for (const [tag] of markup.matchAll(/<(?:\w+:|)c [^<>/]*>/g)) {
    const paint = styles[Number(attributeOf(tag, / s="(\d+)/))];
    if (!paint) continue;
    const { r: row, c: column } = utils.decode_cell(attributeOf(tag, / r="(\w+)/));
    (paints[row] ??= [])[column] = paint;
  }
  return paints;
}
