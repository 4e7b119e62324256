import type { CardRow } from '@kesedar/core/document';
import { leadingDate, toDay } from '../layout/dates';
import { leadingFigure, looksLikeMoney } from '../layout/figures';
import type { Cell } from '../layout/lines';
import type { Source } from '../source';

const HEAD_LINES = 3;
const TIME = /^[ ,-]+\d\d?:\d\d(?::\d\d)?$/;
const NAMES_ANOTHER_DAY = /tarih|kesim|\b(?:date|son|last)\b/;

function isAmount({ folded }: Cell) {
  const figure = leadingDate(folded) ? undefined : leadingFigure(folded);
  return figure !== undefined && looksLikeMoney(figure);
}

/** A browser or a bank heads a printed list with the day and time, and gives them no label. */
export function printingDay({ lines, dateOrder, today }: Source, rows: readonly CardRow[]) {
  return lines
    .slice(0, HEAD_LINES)
    .filter(({ folded, cells }) => !NAMES_ANOTHER_DAY.test(folded) && !cells.some(isAmount))
    .flatMap(({ cells }) => cells)
    .flatMap(({ folded }) => {
      const date = leadingDate(folded);
      return (date && TIME.test(folded.slice(date.end)) && toDay(date, dateOrder)) || [];
    })
    .find((day) => day <= today && rows.every(({ date }) => date <= day));
}
