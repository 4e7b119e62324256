// A list of what is held: a code, a quantity and perhaps an average cost on each row.
import {
  holdingRowSchema,
  tradeAddsUp,
  type HoldingListReading,
  type HoldingRow,
  type LeftOut,
} from '@kesedar/core/document';
import { Big, toDecimal } from '@kesedar/core/money';
import { isFromPicture } from '../doubt';
import { findDates, toDay, withoutDates } from '../layout/dates';
import { findFigures } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { joinCells } from '../layout/lines';
import { isTotal, leaveOut, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf, bankOf, currencyOf } from './assets';
import { listsHoldings } from './columns';
import { numberOf, readsTwoWays } from './numbers';
import { figuresByRole } from './printed';
import { wordedSide, wordingOf } from './row';
import { rowsWithQuantity, tradeTables } from './tables';
import { weighed } from './weights';
import type { TradeKey } from './words';

const factorBetween = (one: number, other: number) => Math.max(one / other, other / one);

function costOf(row: Row<TradeKey>, table: Table<TradeKey>, source: Source) {
  const figures = new Map(figuresByRole(row, table).filter(([, figure]) => figure));
  const of = (role: TradeKey) => numberOf(figures.get(role), source.decimalMark) || undefined;
  const quantity = figures.get('quantity')?.sign === 'minus' ? undefined : of('quantity');
  if (!quantity) return {};
  const each = (total?: number) => total && Number(toDecimal(new Big(total).div(quantity), 6));
  const heading = (wanted: TradeKey) =>
    table.columns.find(({ role }) => role === wanted)?.folded ?? '';

  // A bare "Fiyat" may be today's price, and a bare "Maliyet" the cost of all the units.
  const isPaid = /ort|alis|purchase/.test(heading('unitPrice'));
  const [cost, total] = [of('unitCost') ?? (isPaid ? of('unitPrice') : undefined), of('totalCost')];
  const today = of('marketPrice') ?? each(of('marketValue')) ?? of('unitPrice');
  const isTotal =
    cost &&
    today &&
    !total &&
    /^(?:maliyet|cost)\b(?! fiyat| price)/.test(heading('unitCost')) &&
    factorBetween(cost / quantity, today) < factorBetween(cost, today);
  const open = (['quantity', 'unitCost', 'unitPrice', 'totalCost'] as const).filter((role) =>
    readsTwoWays(figures.get(role), source)
  );
  return {
    quantity,
    unitCost: (isTotal ? each(cost) : cost) ?? each(total) ?? of('unitPrice'),
    doubtful:
      cost && total
        ? open.length > 1 || !tradeAddsUp({ quantity, unitPrice: cost, amount: total })
        : open.length > 0 ||
          Boolean(isTotal) ||
          (!cost &&
            !total &&
            (['unitPrice', 'unitCost', 'totalCost'] as const).some((role) =>
              hasColumn(table, role)
            )),
  };
}

function readHoldings(tables: Table<TradeKey>[], source: Source) {
  const held: { row: HoldingRow; doubtful?: boolean }[] = [];
  const leftOut: LeftOut[] = [];
  /** Rows with a date or a side are trades, under headings that are not known. */
  let trades = 0;
  for (const table of tables.filter(listsHoldings)) {
    for (const row of rowsWithQuantity(table).filter(({ text }) => /\d/.test(text))) {
      const { doubtful, ...numbers } = costOf(row, table, source);
      const { data } = holdingRowSchema.safeParse({
        line: row.lines[0]?.number,
        ...assetOf(row, table),
        ...numbers,
        bank: bankOf(row),
        currency: currencyOf(row, table),
      });
      const isProse =
        row.lines.every(({ cells }) => cells.length === 1) &&
        findFigures(withoutDates(row.folded)).length < 2;
      const isNote = isTotal(row) || (!data && isProse);
      if (!data || isNote) {
        leftOut.push(leaveOut(row, isNote ? 'not_a_transaction' : 'unreadable'));
        continue;
      }
      const inUnits = weighed(data, row, table);
      held.push({
        row: { ...inUnits.held, unitCost: data.unitCost && inUnits.priceOf(data.unitCost) },
        doubtful: doubtful || inUnits.doubtful || isFromPicture(row),
      });
      if (findDates(row.folded).length > 0 || wordedSide(row, wordingOf(row, table))) trades += 1;
    }
  }
  return { held: trades > 0 ? [] : held, leftOut };
}

/** An invoice or a payslip also lists codes and quantities. */
const OF_INVESTMENTS =
  /\b(?:hisse|fon|menkul|sembol|portfoy|varlik|yatirim|lot\b|maliyet|symbol|ticker|shares|portfolio|cost\b)/;

export function readHoldingList(source: Source): HoldingListReading | undefined {
  const tables = tradeTables(source.lines);
  const opening = joinCells(tables[0]?.lines ?? []).folded;
  const { held, leftOut } = readHoldings(
    tables.filter(({ columns }) => OF_INVESTMENTS.test(`${opening} ${joinCells(columns).folded}`)),
    source
  );
  if (held.length === 0 || opening.includes('dekont')) return undefined;
  return {
    docType: 'holdingList',
    otherLast4: [],
    fields: { asOf: toDay(findDates(opening).at(-1), source.dateOrder) },
    rows: held.map(({ row }) => row),
    leftOut,
    warnings: held.flatMap(({ doubtful }, row) =>
      doubtful ? ({ code: 'doubtful', row } as const) : []
    ),
  };
}
