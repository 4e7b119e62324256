// How a workbook's cells are coloured, since people mark their sales that way. The spreadsheet
// library tells no cell's font, so an XLSX's style numbers are taken from its sheets.
import { utils, type CellObject, type WorkBook } from '@e965/xlsx';
import { memoize } from 'es-toolkit';
import type { Paint } from '../layout/lines';
import { fontsOfCells } from './xls-fonts';
import { looksOfXlsb } from './xlsb-paint';
import { looksOfXml } from './xml-paint';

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

export interface Look {
  fill?: Fill;
  font?: Font;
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

const textOf = (bytes?: Uint8Array) => new TextDecoder().decode(bytes);

const paintOfLook = (look?: Look) => paintOf(look?.fill, inkOf(look?.font));

/** A sheet's own file within the workbook's archive. */
function partOf({ files = {}, Workbook }: StyledBook, name: string) {
  const links = files['xl/_rels/workbook.xml.rels'] ?? files['xl/_rels/workbook.bin.rels'];
  const sheet = Workbook?.Sheets?.find((other) => other.name === name);
  const id = sheet && ('strRelID' in sheet ? sheet.strRelID : 'id' in sheet && sheet.id);
  const link = textOf(links?.content)
    .split('<')
    .find((tag) => attributeOf(tag, / Id="([^"]*)/) === id);
  return files[`xl/${attributeOf(link ?? '', / Target="(?:\/xl\/|)([^"]*)/)}`]?.content;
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

function paintsOfXml({ Sheets }: StyledBook, name: string, bytes: Uint8Array) {
  const looks = looksOfXml(bytes);
  const rows: ((CellObject & { ixfe?: string }) | undefined)[][] = Sheets[name]?.['!data'] ?? [];
  return rows.map((cells) => cells.map((cell) => paintOfLook(looks.get(cell?.ixfe))));
}

/** By row and column, with holes for plain cells. */
export function paintsOf(book: StyledBook, name: string, bytes: Uint8Array) {
  if (book.bookType === 'xlml') return paintsOfXml(book, name, bytes);
  const binaryStyles = book.files?.['xl/styles.bin']?.content;
  if (binaryStyles)
    return looksOfXlsb(binaryStyles, partOf(book, name)).map((looks) => looks.map(paintOfLook));
  const { CellXf, Fills = [], Fonts = [] } = book.Styles ?? {};
  if (!CellXf) return paintsOfXls(book, name);
  const styles = CellXf.map(({ fillId = 0, fontId = 0 }) =>
    paintOf(Fills[fillId], inkOf(Fonts[fontId]))
  );
  const paints: (Paint | undefined)[][] = [];
  const markup = styles.some(Boolean) ? textOf(partOf(book, name)) : '';
  for (const [tag] of markup.matchAll(/<(?:\w+:|)c [^<>/]*>/g)) {
    const paint = styles[Number(attributeOf(tag, / s="(\d+)/))];
    if (!paint) continue;
    const { r: row, c: column } = utils.decode_cell(attributeOf(tag, / r="(\w+)/));
    (paints[row] ??= [])[column] = paint;
  }
  return paints;
}
