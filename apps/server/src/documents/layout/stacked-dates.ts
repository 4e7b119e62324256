// A bank's app sets the day, the month and the year under one another beside each row.
import { difference } from 'es-toolkit';
import { leadingDate } from './dates';
import { isFromSheet, joinCells, overlapOf, type Cell, type Line } from './lines';

/** The row's own text can stand on lines between those of the date. */
const LINES_SEARCHED = 6;
/** In font sizes. */
const STACK_STEP = 2.2;

function stackAt(lines: readonly Line[], index: number) {
  const day = lines[index]?.cells[0];
  if (!day || !/^\d\d?$/.test(day.text)) return [];
  const stack = [day];
  for (const {
    cells: [cell],
  } of lines.slice(index + 1, index + LINES_SEARCHED)) {
    if (!cell || overlapOf(cell, day) <= 0) continue;
    const { folded } = joinCells([...stack, cell]);
    const isClose = cell.y - (stack.at(-1) ?? day).y < STACK_STEP * Math.max(day.size, cell.size);
    if (!isClose || leadingDate(folded)?.end !== folded.replace(/ \d\d:\d\d$/, '').length) break;
    stack.push(cell);
  }
  return stack.length > 1 ? stack : [];
}

/** Each such date whole, before the first of the lines that stand beside it. */
export function withStackedDates(lines: Line[]): Line[] {
  if (isFromSheet(lines[0])) return lines;
  const changed = new Map<Line, Cell[]>();
  for (const index of lines.keys()) {
    const stack = stackAt(lines, index);
    if (stack.length === 0) continue;
    const date = joinCells(stack);
    const beside = lines
      .slice(Math.max(0, index - 1), index + LINES_SEARCHED)
      .filter(({ y }) => y > date.y - date.size && y < (stack.at(-1) ?? date).y + date.size / 2);
    const first = beside.find(({ cells }) => difference(cells, stack).length > 0) ?? beside[0];
    for (const line of beside)
      changed.set(line, [
        ...(line === first ? [{ ...date, y: line.y }] : []),
        ...difference(line.cells, stack),
      ]);
  }
  return lines.flatMap((line) => {
    const cells = changed.get(line);
    if (!cells) return line;
    return cells.length > 0 ? { ...line, cells, ...joinCells(cells) } : [];
  });
}
