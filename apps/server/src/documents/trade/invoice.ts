// A jeweller's invoice: one date, and a row for each kind of coin or piece.
import type { LeftOut } from '@kesedar/core/document';
import { findDates } from '../layout/dates';
import type { Table } from '../layout/headers';
import { joinCells } from '../layout/lines';
import { inColumn, isTotal, leaveOut, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf } from './assets';
import { listsHoldings, namesAssets } from './columns';
import { isMetal, metalAsset, onlyMetalIn } from './metals';
import { readTrade, type FoundTrade } from './row';
import { rowsWithQuantity, tradeTables } from './tables';
import { sideFromBankWording, type TradeKey } from './words';

/** A shop writes an invoice when it sells, and an expense note when it buys from a customer. */
const SOLD_TO_CUSTOMER = /fatura|siparis/;
const BOUGHT_FROM_CUSTOMER = /gider pusulasi/;
const OF_A_SHOP = /fatura|siparis|pusula|kuyum|sarraf/;

/** A tariff or a paint can be called gold too. */
function metalOn(row: Row<TradeKey>, table: Table<TradeKey>) {
  const listed = table.positioned && namesAssets(table) ? assetOf(row, table) : undefined;
  if (listed && isMetal(listed.symbol)) return listed;
  const worded = metalAsset(row.folded);
  return worded?.physical ? worded : onlyMetalIn(inColumn(row.lines, 'description').folded);
}

export function readInvoice(source: Source) {
  const [opening, ...tables] = tradeTables(source);
  const title = joinCells(opening?.lines ?? []).folded;
  const side = BOUGHT_FROM_CUSTOMER.test(title)
    ? 'sell'
    : (sideFromBankWording(title) ?? (SOLD_TO_CUSTOMER.test(title) && 'buy'));
  if (!side || !OF_A_SHOP.test(title)) return undefined;

  const [date] = findDates(title);
  const trades: FoundTrade[] = [];
  const leftOut: LeftOut[] = [];
  for (const table of tables.filter(listsHoldings)) {
    for (const row of rowsWithQuantity(table).filter((one) => one.bills && !isTotal(one))) {
      const metal = metalOn(row, table);
      const context = { ...source, table, metal, countsGrams: false };
      const told = { ...metal, name: undefined, physical: true, side } as const;
      const trade = metal && readTrade({ ...row, date }, told, context);
      if (trade) trades.push(trade);
      else leftOut.push(leaveOut(row, 'unreadable'));
    }
  }
  return trades.length > 0 ? { trades, leftOut } : undefined;
}
