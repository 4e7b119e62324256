// The dates and instalment counts of a picture, which no sum checks.
import type { CardRow } from '@kesedar/core/document';
import { isFromPicture, isUnclear } from '../doubt';
import { findDates } from '../layout/dates';
import { findFigures, kurusOf } from '../layout/figures';
import type { Entry } from './entry';

interface Billed {
  entry: Entry;
  row: CardRow;
}

/** A slash can be read as one more digit, and few plans run past a year. */
const USUAL_MOST_PARTS = 12;

const hasFaintMark = ({ entry }: Billed) =>
  entry.row.lines
    .flatMap(({ cells }) => cells.filter(isUnclear))
    .some(({ folded }) => /\d ?\/ ?\d|\d\. ?t/.test(folded) || findDates(folded).length > 0);

/** A larger sum beside a part is the whole purchase or what is left of it, so it gives the count. */
function contradictsItsCount({ entry: { row, kurus, part, parts } }: Billed) {
  if (!part || !parts) return false;
  const counts = findFigures(row.folded)
    .filter(({ hasKurus }) => hasKurus)
    .map((figure) => (kurusOf(figure) ?? 0) / kurus)
    .filter((count) => count > 1.5 && Math.abs(count - Math.round(count)) < 0.02)
    .map(Math.round);
  return counts.length === 0
    ? parts > USUAL_MOST_PARTS
    : !counts.some((count) => [parts, parts - part, parts - part + 1].includes(count));
}

/** Rows that alone break the order of dates in a list that is otherwise in order. */
function outOfOrder(billed: readonly Billed[]) {
  const spends = billed.filter(({ row }) => row.kind === 'purchase' && !row.part);
  const isNewestFirst = (spends[0]?.row.date ?? '') > (spends.at(-1)?.row.date ?? '');
  const oldestFirst = isNewestFirst ? spends.toReversed() : spends;
  const dates = oldestFirst.map(({ row }) => row.date);
  const breakIn = (days: string[]) => days.findIndex((day, at) => day < (days[at - 1] ?? day));
  const at = breakIn(dates);
  return at < 0 || dates.length < 5
    ? []
    : [at - 1, at].flatMap(
        (odd) => (breakIn(dates.toSpliced(odd, 1)) < 0 && oldestFirst[odd]) || []
      );
}

export function mayBeMisread(billed: readonly Billed[]) {
  const seen = billed.filter(({ entry }) => isFromPicture(entry.row));
  return new Set([
    ...seen.filter((one) => hasFaintMark(one) || contradictsItsCount(one)),
    ...outOfOrder(seen),
  ]);
}
