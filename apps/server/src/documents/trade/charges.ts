// A tax or commission that has a row of its own, under the trades that it is for.
import type { TradeRow } from '@kesedar/core/document';
import { toKurus } from '@kesedar/core/money';
import { sumBy } from 'es-toolkit';
import { withoutDates } from '../layout/dates';
import { findFigures, kurusOf, looksLikeMoney } from '../layout/figures';
import { hasColumn } from '../layout/headers';
import type { Row } from '../layout/rows';
import { isMetal } from './metals';
import { printedIn } from './printed';
import type { ListContext } from './row';
import type { TradeKey } from './words';

/** Withholding is on the last sale, exchange tax on the last metal bought, commission on the day. */
function chargedAmong(trades: TradeRow[], { folded }: Row<TradeKey>) {
  if (folded.includes('stopaj')) return trades.filter(({ side }) => side === 'sell').slice(-1);
  if (!folded.includes('vergisi')) return trades;
  const isExchangeTax = folded.includes('kambiyo');
  return trades
    .filter(({ side, symbol }) => isExchangeTax && side === 'buy' && isMetal(symbol))
    .slice(-1);
}

/** Adds the row's amount to the fees of that day's trades, by their size, or says why not. */
export function chargeTo(
  sameDay: TradeRow[],
  row: Row<TradeKey>,
  { table, countsGrams }: ListContext
) {
  const trades = chargedAmong(sameDay, row);
  const { plainest } = printedIn(row, table, false);
  const money = findFigures(withoutDates(row.folded)).filter(looksLikeMoney);
  // With no column of amounts, it is the debit before the balance, or else the row's only sum.
  const [unplaced] =
    money.length === 1 && !hasColumn(table, 'otherNumber')
      ? money
      : money.slice(-2, -1).filter(({ sign }) => sign === 'minus');
  const figure = plainest.amount ?? plainest.total ?? unplaced;
  let charge = figure && kurusOf(figure);
  if (countsGrams || trades.length === 0) return 'cash';
  if (!charge) return figure?.hasKurus ? 'no_amount' : 'unreadable';

  let traded = sumBy(trades, ({ amount }) => toKurus(amount));
  for (const trade of trades) {
    const share = Math.round(charge * (toKurus(trade.amount) / traded));
    trade.fee = (toKurus(trade.fee ?? 0) + share) / 100;
    charge -= share;
    traded -= toKurus(trade.amount);
  }
  return undefined;
}
