// Trades in a table: a broker's statement, a bank's fund list, or rows inside an account list.
import type { LeftOut, LeftOutReason, TradeRow } from '@kesedar/core/document';
import { sortBy } from 'es-toolkit';
import { findFigures } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { isFromSheet, joinCells } from '../layout/lines';
import { inColumn, isTotal, leaveOut, type Row } from '../layout/rows';
import type { Source } from '../source';
import { chargeTo } from './charges';
import { bySide, listsHoldings } from './columns';
import { readEvent, type FoundEvent } from './events';
import { metalAsset, metalIn } from './metals';
import { findProduct } from './numbers';
import { namesCommissionRate } from './rates';
import {
  readTrade,
  readWorded,
  wordedSide,
  wordingOf,
  type FoundTrade,
  type ListContext,
} from './row';
import { sectionOf, wholeRows } from './tables';
import { rowTerms, type TradeKey } from './words';

/** What the rows above say about the next one. */
interface Trail {
  section?: ReturnType<typeof sectionOf>;
  /** İş Bankası names the side on the order, and not again on its result. */
  ordered?: TradeRow['side'];
}

function whyUnread(
  row: Row<TradeKey>,
  table: Table<TradeKey>,
  hasSide: boolean
): LeftOutReason | undefined {
  const isTradeTable = hasColumn(table, 'quantity');
  const figures = findFigures(row.folded);
  if (row.date) {
    const namesAsset = metalIn(row.folded) ?? /\b(?:fon|hisse)/.test(row.folded);
    if (isTradeTable || (hasSide && namesAsset) || findProduct(figures)) return 'unreadable';
    return /\d[.,]\d\d(?![.\d])/.test(row.text) ? 'cash' : undefined;
  }
  if (figures.length === 0 || !(isTradeTable || hasSide)) return undefined;
  if (isTotal(row)) return 'not_a_transaction';
  const isRow = findProduct(figures) ?? (isTradeTable && (row.lines[0]?.cells.length ?? 0) > 2);
  if (isRow) return 'unreadable';
  return isFromSheet(row.lines[0]) && isTradeTable ? 'not_a_transaction' : undefined;
}

/** Undefined for a heading or a note, and `charge` for a tax or fee on the trades above. */
function judge(
  row: Row<TradeKey>,
  trail: Trail,
  context: ListContext
): FoundTrade | FoundEvent | LeftOutReason | 'charge' | undefined {
  const { table, habits } = context;
  if (listsHoldings(table)) return /\d/.test(row.text) ? 'not_a_transaction' : undefined;
  const wording = wordingOf(row, table);
  const side = wordedSide(row, wording);
  if (!row.date) return whyUnread(row, table, side !== undefined);

  const said = new Set<string | undefined>([
    trail.section,
    ...rowTerms(wording).map(({ key }) => key),
  ]);
  const isTradeTable = hasColumn(table, 'quantity');
  if (said.has('cancelled') && !said.has('partly')) return 'cancelled';
  if (said.has('pending') || (said.has('order') && !said.has('carriedOut'))) {
    trail.ordered = side;
    return 'pending';
  }
  const namesAsset = isTradeTable && side && /[a-z]/.test(inColumn(row.lines, 'symbol').folded);
  if (trail.section === 'cash' || (said.has('cash') && !namesAsset)) return 'cash';
  if (said.has('lookalike') && isTradeTable) return 'unsupported';
  // A trade's own row may mention its tax.
  const isTax = said.has('tax') && !(isTradeTable && side && findProduct(findFigures(row.folded)));
  if (isTax || habits.feeWordings?.some((fee) => fee.test(row.folded)))
    return said.has('dividend') ? 'unsupported' : 'charge';

  // A fund may be named after dividends, and a bonus issue may be booked as a purchase.
  const event = (['bonus', 'split', ...(side ? [] : ['dividend' as const])] as const).find((kind) =>
    said.has(kind)
  );
  if (event) return readEvent(row, event, context) ?? 'unreadable';
  if (said.has('transfer') && !side && (isTradeTable || trail.section)) return 'unsupported';

  const through = (['rights', 'offering'] as const).find((way) => side !== 'sell' && said.has(way));
  const implied = through ? 'buy' : said.has('result') ? trail.ordered : undefined;
  return (
    (isTradeTable ? undefined : readWorded(row, context)) ??
    readTrade(row, { side: side ?? implied, through }, context) ??
    whyUnread(row, table, (side ?? implied) !== undefined)
  );
}

/** In a table read once for each side, a row with no price at all is reported under the purchases. */
const hasTradeOf = (side: TradeRow['side'], { lines }: Row<TradeKey>) =>
  /[1-9]/.test(inColumn(lines, 'unitPrice').text) ||
  (side === 'buy' && !/[1-9]/.test(inColumn(lines, 'otherSide').text));

function sectionByColumns(table: Table<TradeKey>) {
  const sum = table.columns.find(({ role }) => role === 'amount' || role === 'total');
  if (sum?.folded.includes('temettu') && !hasColumn(table, 'side')) return 'dividend';
  return hasColumn(table, 'side') && hasColumn(table, 'unitPrice') ? 'trades' : undefined;
}

/** People write a date once for all the rows of its day. */
function withDates(rows: Row<TradeKey>[]) {
  let date: Row<TradeKey>['date'];
  return rows.map((row) => {
    const isDitto =
      !row.date &&
      isFromSheet(row.lines[0]) &&
      !inColumn(row.lines, 'date').text &&
      /\d/.test(inColumn(row.lines, 'quantity').text) &&
      !isTotal(row);
    date = isDitto ? date : row.date;
    return { row: isDitto ? { ...row, date } : row, isDitto };
  });
}

export function readTradeList(tables: Table<TradeKey>[], source: Source) {
  const title = joinCells(tables[0]?.lines.slice(0, 20) ?? []).folded;
  const metal = /\bfon/.test(title) ? undefined : metalAsset(title);
  const inGrams = metal !== undefined && /\b(?:gr|gram|xau|xag)\b/.test(title);
  const [trades, events, leftOut]: [FoundTrade[], FoundEvent[], LeftOut[]] = [[], [], []];
  const trail: Trail = {};
  /** The trades whose own row words a rate of commission, and whether a note does so for all. */
  const rated = { rows: new Set<TradeRow>(), all: false };

  for (const table of tables.flatMap(bySide)) {
    const rows = wholeRows(table).filter((row) => !table.side || hasTradeOf(table.side, row));
    const context = {
      ...source,
      table,
      metal,
      countsGrams: inGrams && table !== tables[0],
      isSigned:
        !hasColumn(table, 'side') &&
        rows.some(({ lines }) => /^-\d/.test(inColumn(lines, 'quantity').text)),
    };
    trail.section = sectionByColumns(table) ?? trail.section;
    /** The trades since the day changed, for which a later row may charge. */
    let sameDay: { day?: number; rows: TradeRow[] } = { rows: [] };

    for (const { row, isDitto } of withDates(rows)) {
      // A title is no section: an account list that is called "Hesap İşlemleri" may hold trades.
      const section = !row.date && table !== tables[0] && sectionOf(row);
      if (section) trail.section = section;
      const found = section ? undefined : judge(row, trail, context);
      if (namesCommissionRate(row.folded)) {
        if (typeof found === 'object' && 'row' in found) rated.rows.add(found.row);
        else rated.all ||= !row.date;
      }
      if (!found) continue;
      if (row.date?.date !== sameDay.day) sameDay = { day: row.date?.date, rows: [] };

      if (found === 'charge') {
        const reason = chargeTo(sameDay.rows, row, context);
        if (reason) leftOut.push(leaveOut(row, reason));
      } else if (typeof found === 'string') {
        leftOut.push(leaveOut(row, found));
      } else if ('event' in found) {
        events.push({ ...found, doubtful: found.doubtful || isDitto });
      } else {
        trades.push({ ...found, doubtful: found.doubtful || isDitto });
        sameDay.rows.push(found.row);
      }
    }
  }
  for (const trade of trades)
    trade.doubtful ||= trade.row.fee === undefined && (rated.all || rated.rows.has(trade.row));
  return { trades: sortBy(trades, [({ row }) => row.line]), events, leftOut };
}
