// How a document writes its dates and numbers, decided once for all of it.
import {
  DECIMAL_MARKS,
  type Answers,
  type DateOrder,
  type DecimalMark,
  type Question,
} from '@kesedar/core/document';
import { isFromSheet, type Line } from './lines';
import { matchesOf } from './phrases';

export interface Style {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** Marks that may group thousands in one figure and open the decimals of another. */
  looseMarks: readonly DecimalMark[];
}

const DATE_IN_FIGURES = /(?<![\d.,/-])(\d\d?)([-./])(\d\d?)\2\d\d/g;
const ANY_DATE = /(?<![\d.,])\d{1,4}\.\d\d?\.\d{1,4}/g;

/** A number that no other mark could write: `1,5`, `0,125`, `1250,125` or `1.250.000`. */
const COMMA_FOR_DECIMALS = /\d,(?:\d\d?|\d{4,})(?!\d)|(?:\b0|\d{4}),\d|\d\.\d{3}[.,]\d/g;
const POINT_FOR_DECIMALS = /\d\.(?:\d\d?|\d{4,})(?!\d)|(?:\b0|\d{4})\.\d|\d,\d{3}[.,]\d/g;
const EITHER_MARK = /(?<![\d.,])[1-9]\d{0,2}[.,]\d{3}(?![.,]?\d)/;

/** A browser stamps the pages it prints in its own manner, so only lines with figures count. */
const hasFigures = ({ cells, text }: Line) => cells.length > 2 || /\d[.,]\d\d(?![.\d])/.test(text);

const hasDateCell = (line: Line) =>
  isFromSheet(line) &&
  line.cells.some(({ folded }) => /\d[-/]\d\d?[-/]\d/.test(folded) && !/tar.?h/.test(folded));

function dateOrderIn(text: string, mayBeAmerican: () => boolean) {
  const dates = matchesOf(DATE_IN_FIGURES, text).map(({ index, 1: first, 2: mark, 3: second }) => ({
    index,
    mark,
    first: Number(first),
    second: Number(second),
  }));
  const dayFirst = dates.filter(({ first, second }) => first > 12 && second <= 12).length;
  const monthFirst = dates.filter(({ first, second }) => first <= 12 && second > 12).length;
  const isOpen = () => (dayFirst > 0 ? monthFirst > 0 : monthFirst === 0 && mayBeAmerican());
  const unsure = dates.find(
    ({ first, mark, second }) => mark !== '.' && first !== second && Math.max(first, second) <= 12
  );
  // Nobody writes the month first between full stops, so one such date is a slip.
  const isAmerican = monthFirst > dayFirst && (monthFirst > 1 || dates[0]?.mark !== '.');
  return {
    assumed: isAmerican ? ('monthFirst' as const) : ('dayFirst' as const),
    example: unsure && isOpen() ? /^[\d/-]{6,10}/.exec(text.slice(unsure.index))?.[0] : undefined,
  };
}

/**
 * People type `1.000` beside `0.645`, unless they group thousands with the other mark. A comma is
 * the usual decimal mark in Türkiye, so it takes a round thousand to cast doubt on it.
 */
function looseMarksIn(numbers: string, commas: number, points: number): readonly DecimalMark[] {
  if (commas > 0 && points > 0) return DECIMAL_MARKS;
  if (points > 0) return /\d,\d{3}/.test(numbers) ? [] : ['.'];
  return commas > 0 && /\d,000(?!\d)/.test(numbers) && !/\d\.\d{3}/.test(numbers) ? [','] : [];
}

export function decimalMarkIn(text: string, habit?: DecimalMark) {
  const numbers = text.replace(ANY_DATE, '');
  const [commas = 0, points = 0] = [COMMA_FOR_DECIMALS, POINT_FOR_DECIMALS].map(
    (proof) => numbers.match(proof)?.length
  );
  const shown: DecimalMark = points > commas ? '.' : ',';
  const isTied = commas === points;
  return {
    assumed: isTied ? (habit ?? shown) : shown,
    example: isTied && !habit ? EITHER_MARK.exec(numbers)?.[0] : undefined,
    looseMarks: looseMarksIn(numbers, commas, points),
  };
}

/** The likeliest style, and what neither the document, its issuer nor the user has settled. */
export function styleOf(lines: readonly Line[], answers: Answers, habit?: DecimalMark) {
  const text = lines
    .filter((line) => isFromSheet(line) || hasFigures(line))
    .map(({ folded }) => folded)
    .join('\n');
  // A cell of dates takes the settings of the computer that saved it. Turkish text is day first.
  const mayBeAmerican = () =>
    lines.some(hasDateCell) || !lines.some(({ folded }) => /tar.?h/.test(folded));
  const [dates, numbers] = [dateOrderIn(text, mayBeAmerican), decimalMarkIn(text, habit)];

  const open: Question[] = [];
  if (dates.example && !answers.dateOrder)
    open.push({ about: 'dateOrder', example: dates.example, assumed: dates.assumed });
  if (numbers.example && !answers.decimalMark)
    open.push({ about: 'decimalMark', example: numbers.example, assumed: numbers.assumed });
  const style: Style = {
    dateOrder: answers.dateOrder ?? dates.assumed,
    decimalMark: answers.decimalMark ?? numbers.assumed,
    looseMarks: numbers.looseMarks,
  };
  return { style, open };
}

export const theOtherWay = (question: Question): Partial<Style> =>
  question.about === 'dateOrder'
    ? { dateOrder: question.assumed === 'dayFirst' ? 'monthFirst' : 'dayFirst' }
    : { decimalMark: question.assumed === ',' ? '.' : ',' };
