// Trades in a table: a broker's statement, a bank's fund list, or rows inside an account list.
import type { LeftOut, LeftOutReason, TradeRow } from '@kesedar/core/document';
import { sortBy } from 'es-toolkit';
import { findFigures } from '../layout/figures';
import { columnsFor, hasColumn, type Table } from '../layout/headers';
import { isFromSheet, joinCells, onOnePage } from '../layout/lines';
import { inColumn, isTotal, leaveOut, piecesFor, type Row } from '../layout/rows';
import type { Source } from '../source';
import { applyCharges, type Booked } from './charges';
import { listsHoldings, namesAssets } from './columns';
import { liraDoubter } from './dollars';
import { readEvent, type FoundEvent } from './events';
import { markedRows } from './marks';
import { metalAsset, metalIn } from './metals';
import { findProduct } from './numbers';
import { namesCommissionRate } from './rates';
import { filled, readTrade, readWorded, type FoundTrade, type ListContext } from './row';
import { unwordedSides, wordedSide, wordingOf } from './sides';
import { datedRows, sectionOf, withDates } from './tables';
import { titlesOver } from './titles';
import { bySide } from './two-sided';
import { rowTerms, sideIn, type TradeKey } from './words';

/** What the rows above say about the next one. */
interface Trail {
  above?: Row<TradeKey>;
  section?: ReturnType<typeof sectionOf>;
  /** İş Bankası names the side on the order, and not again on its result. */
  ordered?: TradeRow['side'];
}

const COUNT_AT_PRICE = /\d (?:adet|lot|pay) ?[x@]/;

/** Figures alone, on a later tab than the trades' headings: a workbook's sums by year, say. */
const isTally = (row: Row<TradeKey>, { columns: [heading] }: Table<TradeKey>) =>
  isFromSheet(row.lines[0]) && heading && !onOnePage(row, heading) && !/[a-z]/.test(row.folded);

function whyUnread(
  row: Row<TradeKey>,
  table: Table<TradeKey>,
  hasSide: boolean
): LeftOutReason | undefined {
  const isTradeTable = hasColumn(table, 'quantity');
  const figures = findFigures(row.folded);
  if (row.date) {
    const namesAsset = metalIn(row.folded) ?? /\b(?:fon|hisse)/.test(row.folded);
    if (
      isTradeTable ||
      (hasSide && namesAsset) ||
      findProduct(figures) ||
      COUNT_AT_PRICE.test(row.folded)
    )
      return 'unreadable';
    return /\d[.,]\d\d(?![.\d])/.test(row.text) ? 'cash' : undefined;
  }
  if (figures.length === 0 || !(isTradeTable || hasSide)) return undefined;
  if (isTotal(row) || (isTally(row, table) && !findProduct(figures))) return 'not_a_transaction';
  const isRow = findProduct(figures) ?? (isTradeTable && (row.lines[0]?.cells.length ?? 0) > 2);
  if (isRow) return 'unreadable';
  return isFromSheet(row.lines[0]) && isTradeTable ? 'not_a_transaction' : undefined;
}

/** An account list also holds the fees of these. */
const OF_BANKING = /\b(?:eft|havale|fast|swift|kart|kredi|faiz|hesap)/;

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
  const named = joinCells(piecesFor(row.lines, 'symbol', 'name')).folded;
  const namesAsset = /[a-z]/.test(named) && !/^(?:tl|try|nakit|\$?cash.*)$/.test(named);
  const isCounted = /[1-9]/.test(inColumn(row.lines, 'quantity').text);
  if (trail.section === 'cash' || (said.has('cash') && !(side && namesAsset))) return 'cash';
  if (said.has('lookalike') && isTradeTable) return 'unsupported';
  // A trade's own row may mention its tax.
  const isTax =
    said.has('tax') &&
    !(isTradeTable && side && (isCounted || findProduct(findFigures(row.folded))));
  const isBare = isTradeTable && table.positioned && !isCounted;
  const isFee =
    (said.has('commission') &&
      (isBare ||
        (!isTradeTable && !OF_BANKING.test(wording) && !findProduct(findFigures(row.folded))))) ||
    habits.feeWordings?.some((fee) => fee.test(row.folded));
  if (isTax || isFee) return 'charge';

  // A fund may be named after dividends, and a bonus issue may be booked as a purchase.
  const event = (
    ['bonus', 'split', ...(sideIn(wording) ? [] : ['dividend' as const])] as const
  ).find((kind) => said.has(kind));
  if (event) return readEvent(row, event, context) ?? 'unreadable';
  if (isBare && namesAssets(table) && !namesAsset && !sideIn(wording)) return 'cash';
  if (said.has('transfer') && !sideIn(wording) && (isTradeTable || trail.section))
    return 'unsupported';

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
  const [money] = columnsFor(table, 'unitPrice', 'amount', 'total');
  if (money?.folded.includes('temettu') && !hasColumn(table, 'side')) return 'dividend';
  return hasColumn(table, 'side') && hasColumn(table, 'unitPrice') ? 'trades' : undefined;
}

/** Where some orders are marked so, one with a status that is not known may not have been. */
const isCarriedOut = (status: string) =>
  status !== '' && rowTerms(status).some(({ key }) => key === 'carriedOut' || key === 'partly');

export function readTradeList(tables: Table<TradeKey>[], source: Source) {
  const title = joinCells(tables[0]?.lines.slice(0, 20) ?? []).folded;
  const metal = /\bfon/.test(title) ? undefined : metalAsset(title);
  const inGrams = metal !== undefined && /\b(?:gr|gram|xau|xag)\b/.test(title);
  const [trades, events, leftOut]: [FoundTrade[], FoundEvent[], LeftOut[]] = [[], [], []];
  const titles = titlesOver(source.lines);
  const mayBeLira = liraDoubter(source);
  const trail: Trail = {};
  /** The trades whose own row words a rate of commission, and whether a note does so for all. */
  const rated = { rows: new Set<TradeRow>(), all: false };

  for (const table of tables.flatMap(bySide)) {
    const rows = datedRows(table, source).filter(
      (row) => !table.side || hasTradeOf(table.side, row)
    );
    const context: ListContext = {
      ...source,
      table,
      metal,
      titles,
      countsGrams: inGrams && table !== tables[0],
      omitsAmounts:
        isFromSheet(table.lines[0]) &&
        rows.length > 1 &&
        !rows.some((row) => filled(row, 'amount', 'total')[0] && filled(row, 'quantity')[0]),
      unworded: unwordedSides(table, rows),
    };
    trail.section = sectionByColumns(table) ?? trail.section;
    const [booked, charges]: [Booked[], Row<TradeKey>[]] = [[], []];
    const marked =
      table.side || context.unworded === 'signed' ? undefined : markedRows(table, rows, titles);
    const marksDone = rows.some(({ lines }) => isCarriedOut(inColumn(lines, 'status').folded));

    for (const { row, isDitto } of withDates(rows, source)) {
      if (isFromSheet(row.lines[0]) && trail.above && !onOnePage(row, trail.above))
        trail.section = undefined;
      trail.above = row;
      const section = !row.date && sectionOf(row);
      // An account list that is titled "Hesap İşlemleri" may hold trades.
      if (section && (section !== 'cash' || table !== tables[0])) trail.section = section;
      const found = section ? undefined : judge(row, trail, context);
      if (namesCommissionRate(row.folded)) {
        if (typeof found === 'object' && 'row' in found) rated.rows.add(found.row);
        else rated.all ||= !row.date;
      }
      if (!found) continue;
      if (found === 'charge') charges.push(row);
      else if (typeof found === 'string') leftOut.push(leaveOut(row, found));
      else if ('event' in found) {
        const { event } = found;
        const currencyUnsure =
          event.kind === 'dividend' &&
          mayBeLira(row, table, { currency: event.currency, price: event.amount });
        events.push({ event, doubtful: found.doubtful || isDitto, currencyUnsure });
        if (event.kind === 'dividend') booked.push({ row, entry: event });
      } else {
        const status = inColumn(row.lines, 'status').folded;
        found.doubtful ||= isDitto || (marksDone && /[a-z]/.test(status) && !isCarriedOut(status));
        const { currency, quantity, unitPrice: price } = found.row;
        found.currencyUnsure = mayBeLira(row, table, { currency, quantity, price });
        found.sideUnsure ||=
          found.row.side === 'buy' && !found.row.through && marked?.has(found.row.line);
        trades.push(found);
        booked.push({ row, entry: found.row });
      }
    }
    leftOut.push(...applyCharges(charges, booked, context));
  }
  for (const trade of trades)
    trade.doubtful ||= trade.row.fee === undefined && (rated.all || rated.rows.has(trade.row));
  return {
    trades: sortBy(trades, [({ row }) => row.line]),
    events,
    leftOut: sortBy(leftOut, ['line']),
  };
}
