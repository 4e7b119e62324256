// A jeweller's invoice: one date, and a row for each kind of coin or piece.
import type { LeftOut } from '@kesedar/core/document';
import { findDates } from '../layout/dates';
import { hasColumn } from '../layout/headers';
import { joinCells } from '../layout/lines';
import { inColumn, leaveOut } from '../layout/rows';
import type { Source } from '../source';
import { listsHoldings } from './columns';
import { metalAsset, onlyMetalIn } from './metals';
import { readTrade, type FoundTrade } from './row';
import { rowsWithQuantity, tradeTables } from './tables';

/** A shop writes an invoice when it sells, and an expense note when it buys from a customer. */
const SOLD_TO_CUSTOMER = /fatura/;
const BOUGHT_FROM_CUSTOMER = /gider pusulasi/;

export function readInvoice(source: Source) {
  const [opening, ...tables] = tradeTables(source.lines);
  const title = joinCells(opening?.lines ?? []).folded;
  const side = BOUGHT_FROM_CUSTOMER.test(title) ? 'sell' : SOLD_TO_CUSTOMER.test(title) && 'buy';
  if (!side) return undefined;

  const [date] = findDates(title);
  const trades: FoundTrade[] = [];
  const leftOut: LeftOut[] = [];
  for (const table of tables.filter((one) => listsHoldings(one) && hasColumn(one, 'unitPrice'))) {
    for (const row of rowsWithQuantity(table).filter(({ bills }) => bills)) {
      // A tariff or a paint can be called gold too.
      const named = metalAsset(row.folded);
      const name = inColumn(row.lines, 'name').folded;
      const metal = named?.physical ? named : onlyMetalIn(name);
      const context = { ...source, table, metal, countsGrams: false, isSigned: false };
      const told = { ...metal, name: undefined, physical: true, side } as const;
      const trade = metal && readTrade({ ...row, date }, told, context);
      if (trade) trades.push(trade);
      else leftOut.push(leaveOut(row, 'unreadable'));
    }
  }
  return trades.length > 0 ? { trades, leftOut } : undefined;
}
