import type { Asset, LeftOut, ReadingWarning, TradeReading } from '@kesedar/core/document';
import { compact, uniqBy } from 'es-toolkit';
import { findFigures } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { isTransaction } from '../layout/labels';
import { isFromSheet, pagesOf, type Line } from '../layout/lines';
import { inColumn } from '../layout/rows';
import type { Source } from '../source';
import { assetOf } from './assets';
import { listsHoldings } from './columns';
import type { FoundEvent } from './events';
import { readInvoice } from './invoice';
import { readTradeList } from './list';
import { isMetal } from './metals';
import { nameFinder } from './names';
import { findProduct } from './numbers';
import { readReceipt, receiptsOn } from './receipt';
import type { FoundTrade } from './row';
import { questionsOf, rowsWithQuantity, tradeTables } from './tables';
import { sideIn, tradeTerms, type TradeKey } from './words';

function toReading(
  trades: FoundTrade[],
  { today }: Source,
  events: FoundEvent[] = [],
  leftOut?: LeftOut[]
): TradeReading {
  const warnings: ReadingWarning[] = [];
  for (const [row, trade] of trades.entries()) {
    if (trade.doubtful || trade.row.date > today) warnings.push({ code: 'doubtful', row });
    if (trade.sideUnsure) warnings.push({ code: 'side_unsure', row });
    if (trade.currencyUnsure) warnings.push({ code: 'currency_unsure', row });
  }
  for (const [event, { doubtful, currencyUnsure }] of events.entries()) {
    if (doubtful) warnings.push({ code: 'doubtful', event });
    if (currencyUnsure) warnings.push({ code: 'currency_unsure', event });
  }
  const rows = trades.map(({ row }) => row);
  const onlyMetal =
    rows.length > 0 && events.length === 0 && rows.every(({ symbol }) => isMetal(symbol));
  return {
    docType: onlyMetal ? 'metalReceipt' : 'fundTx',
    otherLast4: [],
    fields: {},
    rows,
    events: events.length > 0 ? events.map(({ event }) => event) : undefined,
    leftOut,
    warnings,
  };
}

/** A list that names its funds may give their codes in its table of balances. */
function addCodes(assets: Asset[], tables: Table<TradeKey>[]) {
  const nameless = assets.filter(({ symbol }) => !symbol);
  if (nameless.length === 0) return;
  const coded = tables.filter(listsHoldings).flatMap((table) =>
    rowsWithQuantity(table).flatMap((row) => {
      const symbol = assetOf(row, table)?.symbol;
      return symbol ? { symbol, name: inColumn(row.lines, 'name').text } : [];
    })
  );
  const find = nameFinder(uniqBy(coded, ({ symbol }) => symbol));
  for (const asset of nameless) asset.symbol = find(asset.name ?? '')?.symbol ?? '';
}

export function readTrades(source: Source): TradeReading | undefined {
  const tables = tradeTables(source);
  const { trades, events, leftOut } = readTradeList(tables, source);
  const hasTradeTable = tables.some(
    (table) =>
      hasColumn(table, 'date') && hasColumn(table, 'quantity') && hasColumn(table, 'symbol')
  );
  if (trades.length + events.length === 0 && !hasTradeTable) return undefined;
  addCodes([...trades.map(({ row }) => row), ...events.map(({ event }) => event)], tables);
  return { ...toReading(trades, source, events, leftOut), questions: questionsOf(tables) };
}

const isRowOfList = (line: Line) =>
  (isFromSheet(line) ||
    isTransaction(line) ||
    (line.cells.length > 3 && findProduct(findFigures(line.folded)))) &&
  line.cells.filter(({ text }) => /^\W*\d/.test(text)).length > 1 &&
  !line.cells.some(({ folded }) => !sideIn(folded) && tradeTerms(folded)[0]?.end === folded.length);

/** A file may hold a receipt on each page, or one receipt over two. */
export function readReceipts(source: Source): TradeReading | undefined {
  const invoice = readInvoice(source);
  if (invoice) return toReading(invoice.trades, source, [], invoice.leftOut);
  if (source.lines.filter(isRowOfList).length > 1) return undefined;
  const pages = pagesOf(source.lines).map((page) =>
    receiptsOn(page).map((lines) => readReceipt({ ...source, lines }))
  );
  if (pages.some((page) => page.length > 1 && page.includes(undefined))) return undefined;
  const each = compact(pages.flat());
  const receipts = each.length > 1 ? each : [readReceipt(source) ?? each].flat();
  return receipts.length > 0 ? toReading(receipts, source) : undefined;
}
