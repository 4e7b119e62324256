// A summary that gives one figure in several currencies: side by side, in one cell, or one a row.
import { takeWhile } from 'es-toolkit';
import { leadingFigure, LIRA, unitIn } from '../layout/figures';
import type { Labelled } from '../layout/labels';
import { overlapOf, sliceCell, type Cell, type Line } from '../layout/lines';
import { spanOf } from '../layout/phrases';
import type { SummaryKey } from './words';

type Label = Labelled<SummaryKey>;

export const BALANCES = ['periodDebt', 'accountBalance', 'statementDebt', 'currentDebt'] as const;
const SUMS = new Set<SummaryKey>([...BALANCES, 'totalDebt', 'minPayment', 'previousBalance']);

const MOST_SUMMARY_LINES = 16;
const MOST_CURRENCIES = 4;

const isFigure = ({ folded }: Cell) =>
  folded === '-' || leadingFigure(folded)?.end === folded.length;
const overlapping = (value: Cell) => (cell: Cell) => overlapOf(cell, value) > 0;

function unitOfColumn(value: Cell, above: readonly Line[]) {
  const heading = above
    .flatMap(({ cells }) => cells.filter(overlapping(value)))
    .findLast(({ text }) => !/\d|^-$/.test(text));
  return heading && unitIn(heading.folded);
}

const wordsBefore = (value: Cell, { cells }: Line) =>
  cells.findLast(
    (cell) => cell.right <= value.left && /[a-z]/.test(cell.folded) && !isFigure(cell)
  );

const bareUnit = (cell?: Cell) => (cell && cell.text.length < 5 ? unitIn(cell.folded) : undefined);

/** "900,00 TL / 35,00 USD". A figure in brackets may only be the first one's worth. */
const inSameCell = (value: Cell) =>
  [...value.folded.matchAll(/ (?:[-+/]|ve) /g)].map((joint) => sliceCell(value, spanOf(joint).end));

/** The figures under a value, as far as no other label claims them. */
function inRowsUnder(value: Cell, below: readonly Line[]) {
  const found = [];
  for (const line of below) {
    const cell = line.cells.find(overlapping(value));
    if (!cell || !isFigure(cell)) break;
    const words = wordsBefore(cell, line);
    if (words && !bareUnit(words)) break;
    found.push({ cell, unit: bareUnit(words) });
  }
  return found;
}

/** The label once for each currency that it has a value in. */
export function inEachCurrency(label: Label): Label[] {
  const [{ lines }, [value]] = [label, label.values];
  if (!value || !SUMS.has(label.key)) return [label];
  const index = lines.findIndex(({ y }) => y > value.y - value.size / 3);
  const line = lines[index];
  if (!line) return [label];

  const above = lines.slice(Math.max(0, index - MOST_SUMMARY_LINES), index);
  const following = line.cells.filter(({ left }) => label.isBeside && left > value.right);
  const columns = takeWhile(following, isFigure).map((cell) => ({
    cell,
    unit: unitOfColumn(cell, above),
  }));
  const own =
    label.unit ??
    (columns.some(({ unit }) => unit)
      ? unitOfColumn(value, above)
      : bareUnit(line.cells.find((cell, order) => order === 0 && cell.right <= value.left)));
  const others = [
    ...inSameCell(value).map((cell) => ({ cell, unit: undefined })),
    ...columns,
    ...(label.isBeside || line.cells.length > 1
      ? inRowsUnder(value, lines.slice(index + 1, index + MOST_CURRENCIES))
      : []),
  ].map(({ cell, unit }) => ({ ...label, values: [cell], unit: unitIn(cell.folded) ?? unit }));
  const first = leadingFigure(value.folded)?.unit ?? own ?? LIRA;
  return [{ ...label, unit: own }, ...others.filter(({ unit }) => unit && unit !== first)];
}
