// An app's portfolio has no headings: a code, and beside or under it "50 adet · Ort. maliyet ₺280".
import { holdingRowSchema, type HoldingRow, type LeftOut } from '@kesedar/core/document';
import { isFromPicture } from '../doubt';
import { findDates } from '../layout/dates';
import { findFigures, GRAMS, LIRA } from '../layout/figures';
import { groupWhile, joinCells, type Line } from '../layout/lines';
import { leaveOut } from '../layout/rows';
import type { Source } from '../source';
import { assetInCell } from './assets';
import { LOOKS } from './looks';
import { numberOf, readsTwoWays } from './numbers';
import { inWords } from './printed';
import { sideIn, tradeTerms } from './words';

export interface FoundHolding {
  row: HoldingRow;
  doubtful?: boolean;
  currencyUnsure?: boolean;
}

const TITLE = /\b(?:portfoy|varliklar|yatirimlar|pozisyonlar)/;

const opensHolding = ({ cells: [first] }: Line) => first && LOOKS.symbol(first);

export function readHoldingsScreen(source: Source) {
  const held: FoundHolding[] = [];
  const leftOut: LeftOut[] = [];
  const [title = [], ...blocks] = groupWhile(source.lines, (line) => !opensHolding(line));
  const isOfTrades = blocks.flat().some(({ folded }) => sideIn(folded) ?? findDates(folded)[0]);

  for (const lines of TITLE.test(joinCells(title).folded) && !isOfTrades ? blocks : []) {
    const whole = joinCells(lines);
    const figures = findFigures(whole.folded);
    const [, count] = inWords(whole).find(([key, figure]) => key === 'quantity' && figure) ?? [];
    const label = tradeTerms(whole.folded).find(({ key }) => key === 'unitCost');
    const cost = label && figures.find(({ start }) => start >= label.end);
    const { data: row } = holdingRowSchema.safeParse({
      line: lines[0]?.number,
      ...assetInCell(lines[0]?.cells[0] ?? whole),
      quantity: numberOf(count, source.decimalMark),
      unitCost: numberOf(cost, source.decimalMark),
      currency: cost?.unit ?? figures.find(({ unit }) => unit && unit !== GRAMS)?.unit ?? LIRA,
    });
    const isAverage = whole.folded.startsWith('ort', label?.start);
    // A second count belongs to a holding whose code was not made out.
    const isOne = whole.folded.match(/\d (?:adet|lot|pay|gr)/g)?.length === 1;
    const isOpen = [count, cost].some((figure) => readsTwoWays(figure, source));
    if (row) held.push({ row, doubtful: !isAverage || !isOne || isOpen || isFromPicture(whole) });
    else leftOut.push(leaveOut({ lines }, 'unreadable'));
  }
  return { held, leftOut };
}
