import type { ReadingWarning, TradeReading } from '@kesedar/core/document';
import { pagesOf, type Line } from '../layout/lines';
import { readTradeList } from './list';
import { readReceipt } from './receipt';
import { isMetal } from './words';

/** A file may hold a receipt on each page, or one receipt over two. */
function readReceipts(lines: readonly Line[]) {
  const receipts = pagesOf(lines).flatMap((page) => readReceipt(page) ?? []);
  return receipts.length > 1 ? receipts : [readReceipt(lines) ?? receipts].flat();
}

export function readTradeDocument(lines: readonly Line[]): TradeReading | undefined {
  const list = readTradeList(lines);
  const isList = list.trades.length > 0 || list.hasTradeTable;
  const trades = isList ? list.trades : readReceipts(lines);
  if (!isList && trades.length === 0) return undefined;

  const warnings: ReadingWarning[] = [];
  for (const [row, { doubtful, sideUnsure }] of trades.entries()) {
    if (doubtful) warnings.push({ code: 'doubtful', row });
    if (sideUnsure) warnings.push({ code: 'side_unsure', row });
  }
  if (isList && list.skipped > 0) warnings.push({ code: 'rows_skipped', count: list.skipped });
  const rows = trades.map(({ row }) => row);
  const onlyMetal = rows.length > 0 && rows.every(({ symbol }) => isMetal(symbol));
  return {
    docType: onlyMetal ? 'metalReceipt' : 'fundTx',
    otherLast4: [],
    fields: {},
    rows,
    warnings,
  };
}
