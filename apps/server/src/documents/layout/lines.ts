// Every kind of file becomes lines of positioned cells, and the reader knows nothing else.
import { foldText } from '@kesedar/core/text';
import { negate } from 'es-toolkit';
import { remembered } from './remembered';

export interface Extent {
  left: number;
  right: number;
}

/** Names that are equal for cells that look alike. Empty for a white ground and plain black print. */
export interface Paint {
  fill: string;
  ink: string;
}

/** A run of text. `y` is its baseline, growing downwards, and `size` its font size. */
export interface Run extends Extent {
  text: string;
  y: number;
  size: number;
  /** From 0 to 100, on text that was recognised in a picture. */
  confidence?: number;
  /** On a spreadsheet's cell: its row, counted from 1 through all the sheets. */
  sheetRow?: number;
  paint?: Paint;
}

export interface Cell extends Run {
  /** As long as `text`, so a match in one is a slice of the other. */
  folded: string;
}

export interface Line extends Cell {
  cells: Cell[];
  /** By which the user can find it in the document. */
  number: number;
}

const MAX_CELL_LENGTH = 400;
const MAX_CELLS_IN_LINE = 60;

/** In font sizes: the widest space between words, and the widest step to a wrapped line. */
const WORD_GAP = 0.55;
export const WRAP_STEP = 1.7;

const PLAIN_WORD = /^[\w.,/-]{0,40}$/;

const foldAny = remembered(foldText);
const fold = (text: string) => (PLAIN_WORD.test(text) ? text.toLowerCase() : foldAny(text));

const tidyAny = remembered((text) =>
  text
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/×/g, 'x')
    .replace(/\(cid:\d+\)|[^\t\n -~¡-ɏ₺€•‰]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
);
const tidy = (text: string) => (PLAIN_WORD.test(text) ? text : tidyAny(text));

export const overlapOf = (one: Extent, other: Extent) =>
  Math.min(one.right, other.right) - Math.max(one.left, other.left);

export const fromLeft = (one: Extent, other: Extent) => one.left - other.left;

/** Where there are digits, it is those that have to be right. */
function confidenceOf(cells: readonly Cell[]) {
  if (cells[0]?.confidence === undefined) return undefined;
  const numbers = cells.filter(({ text }) => /\d/.test(text));
  return Math.min(
    ...(numbers.length > 0 ? numbers : cells).map(({ confidence = 100 }) => confidence)
  );
}

/** Field by field: a spread costs many times as much, and gives cells of many shapes. */
export const cellAt = (run: Run, text: string, folded: string): Cell => ({
  text,
  folded,
  left: run.left,
  right: run.right,
  y: run.y,
  size: run.size,
  confidence: run.confidence,
  sheetRow: run.sheetRow,
  paint: run.paint,
});

export function joinCells(cells: readonly Cell[]): Cell {
  const joined = {
    text: '',
    folded: '',
    left: Infinity,
    right: -Infinity,
    y: cells[0]?.y ?? 0,
    size: 0,
    confidence: confidenceOf(cells),
  };
  for (const cell of cells) {
    const space = cell === cells[0] ? '' : ' ';
    joined.text += space + cell.text;
    joined.folded += space + cell.folded;
    joined.left = Math.min(joined.left, cell.left);
    joined.right = Math.max(joined.right, cell.right);
    joined.size = Math.max(joined.size, cell.size);
  }
  return joined;
}

/** A part of a cell, placed as if its letters were equally wide. */
export function sliceCell(cell: Cell, start: number, end = cell.text.length): Cell {
  const xAt = (index: number) => cell.left + ((cell.right - cell.left) * index) / cell.text.length;
  const part = cellAt(cell, cell.text.slice(start, end), cell.folded.slice(start, end));
  part.left = xAt(start);
  part.right = xAt(end);
  return part;
}

/** Splits a list wherever an item does not belong with the group before it. */
export function groupWhile<Item>(
  items: readonly Item[],
  belongs: (item: Item, previous: Item, group: Item[]) => boolean
) {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && belongs(item, group.at(-1) as Item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function continuesPhrase(next: Cell, previous: Cell, phrase: Cell[]) {
  const gap = next.left - previous.right;
  const isFixedWidthSpace = [previous, next].every(
    ({ left, right, text, size }) => Math.abs((right - left) / text.length - gap) < size / 100
  );
  return phrase.length < MAX_CELL_LENGTH && (gap < WORD_GAP * next.size || isFixedWidthSpace);
}

function withFolded(cell: Cell) {
  cell.folded = fold(cell.text);
  return cell;
}

function spacedText(runs: Cell[]) {
  if (runs.length === 1) return (runs[0] as Cell).text;
  const words = groupWhile(runs, (next, { text, right, confidence }) =>
    confidence === undefined
      ? next.left - right < next.size / 8
      : /\d,$/.test(text) && /^\d\d(?!\d)/.test(next.text)
  );
  return words.map((word) => word.map(({ text }) => text).join('')).join(' ');
}

function toPhrase(runs: Cell[]): Cell {
  const spaced = spacedText(runs);
  const isLetterByLetter = spaced.length > 6 && !/\S\S/.test(spaced);
  const text = (isLetterByLetter ? spaced.replaceAll(' ', '') : spaced)
    // İş Bankası can lose the space between an amount and its "2/6 taksidi".
    .replace(/(,\d\d)(?=\d\d?\/\d\d? ?taks)/i, '$1 ')
    .slice(0, MAX_CELL_LENGTH);
  return withFolded(Object.assign(joinCells(runs), { text }));
}

/** A note in the margin that runs into a row, or text struck twice to look bold. */
function isOverprint(run: Cell, index: number, line: Cell[]) {
  const next = line[index + 1];
  if (!next || run.confidence !== undefined || overlapOf(run, next) < run.size) return false;
  return run.size < 0.8 * next.size || run.text === next.text;
}

const phrasesOf = (line: Cell[]) =>
  groupWhile(line.sort(fromLeft).filter(negate(isOverprint)), continuesPhrase)
    .slice(0, MAX_CELLS_IN_LINE)
    .map(toPhrase);

/** The lines of one page, from the top. A sheet's cells are whole as they come. */
function toLines(runs: readonly Run[], top: number): Line[] {
  const cells = runs
    // Garanti fills its gaps with this word, in white.
    .map((run) => cellAt(run, tidy(run.text.replaceAll('bosluk', ' ')), ''))
    .filter(({ text }) => text);
  for (const cell of cells) cell.y += top;
  const level = groupWhile(
    cells.sort((one, other) => one.y - other.y),
    (cell, _previous, [first = cell]) => cell.y - first.y < 0.35 * Math.max(cell.size, first.size)
  );
  return level.map((line) => {
    const phrases = line[0]?.sheetRow
      ? line.slice(0, MAX_CELLS_IN_LINE).map(withFolded)
      : phrasesOf(line);
    return { cells: phrases, number: 0, sheetRow: line[0]?.sheetRow, ...joinCells(phrases) };
  });
}

/** "1 / 3" at the edge of a page looks just like an instalment. */
function withoutPageNumber(lines: Line[], bareNumber: string) {
  return lines.flatMap((line, index) => {
    if (!line.text.includes('/')) return line;
    const isMargin = [0, lines.length - 1].includes(index) && !/\d[.,]\d/.test(line.text);
    const cells = line.cells.filter(
      ({ folded }) =>
        !/^(?:sayfa|page)[ no:]*\d+ ?\/ ?\d+$/.test(folded) &&
        !(isMargin && folded.replaceAll(' ', '') === bareNumber)
    );
    if (cells.length === line.cells.length) return line;
    return cells.length > 0 ? { ...line, cells, ...joinCells(cells) } : [];
  });
}

const PAGE_STEP = 1e6;

/** The lines of a whole document, each page far below the one before. */
export function linesOfPages(pages: readonly Run[][]) {
  const lines = pages.flatMap((runs, page) =>
    withoutPageNumber(toLines(runs, page * PAGE_STEP), `${page + 1}/${pages.length}`)
  );
  for (const [index, line] of lines.entries()) line.number = line.sheetRow ?? index + 1;
  return lines;
}

export const isFromSheet = (line: Line | undefined) => line?.sheetRow !== undefined;

export const onOnePage = (line: Run, above: Run) => line.y - above.y < PAGE_STEP / 2;

export const pagesOf = (lines: readonly Line[]) => groupWhile(lines, onOnePage);

/** Joins the cells that stand under one another, which puts wrapped text back together. */
export function unwrap(lines: readonly Line[]): Cell[] {
  const stacks: Cell[][] = [];
  for (const cell of lines.flatMap(({ cells }) => cells)) {
    const stack = stacks.find((above) => above.some((other) => overlapOf(cell, other) > 0));
    if (stack) stack.push(cell);
    else stacks.push([cell]);
  }
  return stacks.map(joinCells).sort(fromLeft);
}
