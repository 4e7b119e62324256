// A row on a US market is taken for dollars, but people also keep such costs in lira.
import { memoize } from 'es-toolkit';
import { leadingFigure, LIRA, unitIn } from '../layout/figures';
import type { Table } from '../layout/headers';
import { isFromSheet, joinCells, pagesOf, type Line } from '../layout/lines';
import { allPieces, type Row } from '../layout/rows';
import type { Source } from '../source';
import { printedCurrencyOf } from './assets';
import { numberOf } from './numbers';
import type { TradeKey } from './words';

const DOLLARS = /\$|\b(?:usd|dolar|dollar)/;
const LIRAS = /₺|(?<![a-z])(?:tl|try|lira(?:si|dir|))\b/;
const HOME_MARKET = /\b(?:bist|tefas)\b/;

/** Below any rate of recent years, and above what a holding is likely to have gained. */
const LEAST_RATE = 10;

/** It names lira, or gives one total for both markets, and never names dollars. */
function speaksOfLira(lines: readonly Line[]) {
  const { folded } = joinCells(lines);
  const hasJointTotal = () =>
    HOME_MARKET.test(folded) &&
    lines.filter((line) => /^(?:genel |)(?:toplam|total)\D*\d/.test(line.folded)).length === 1;
  return !DOLLARS.test(folded) && (LIRAS.test(folded) || hasJointTotal());
}

interface Priced {
  currency: string;
  quantity?: number;
  price?: number;
}

/** Tells whether a row that is in dollars by its market alone may be in lira. */
export function liraDoubter({ lines, decimalMark }: Source) {
  const sheets = isFromSheet(lines[0]) ? pagesOf(lines) : [lines];
  const isInLira = memoize(speaksOfLira);

  return (row: Row<TradeKey>, table: Table<TradeKey>, { currency, quantity, price }: Priced) => {
    if (currency !== 'USD' || !price || printedCurrencyOf(row, table)) return false;
    // The row's own worth in lira shows whether a rate stands between it and the cost.
    const rates = allPieces(row.lines).flatMap(({ role, folded, heading }) => {
      const isWorth = role === 'marketValue' || role === 'marketPrice' || role === 'totalCost';
      const worth = isWorth && unitIn(`${folded} ${heading}`) === LIRA;
      const lira = worth && numberOf(leadingFigure(folded), decimalMark);
      return lira ? lira / price / (role === 'marketPrice' ? 1 : (quantity ?? 1)) : [];
    });
    if (rates.length > 0) return rates.some((rate) => rate < LEAST_RATE);
    const top = row.lines[0]?.y ?? 0;
    return isInLira(sheets.findLast(([first]) => first && first.y <= top) ?? lines);
  };
}
