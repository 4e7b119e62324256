// Tables that hold a purchase and its sale on one row.
import { uniq } from 'es-toolkit';
import {
  columnsFor,
  hasColumn,
  recast,
  withStandIn,
  type Column,
  type Table,
} from '../layout/headers';
import type { Line } from '../layout/lines';
import { sideIn, sideMarkedBy, type TradeKey } from './words';

type TradeTable = Table<TradeKey>;
type TradeColumn = Column<TradeKey>;

const withSide = (column: TradeColumn, side: string | undefined): TradeColumn =>
  side ? { ...column, folded: `${side} ${column.folded}`, isQualified: false } : column;

/** Beside a sale's own date and price, the first price is the purchase's, whatever it is called. */
function withBuyingPrice(table: TradeTable): TradeTable {
  const isOfSale = ({ folded }: TradeColumn) => sideIn(folded) === 'sell';
  const [first, ...later] = columnsFor(table, 'unitPrice');
  if (!later.some(isOfSale) || !columnsFor(table, 'otherDate').some(isOfSale)) return table;
  const columns = table.columns.map((column) =>
    column === first ? withSide(column, 'buy') : column
  );
  return { ...table, columns };
}

/** A line of "Alış" and "Satış" over the headings shares the columns out between them. */
function withSidesFrom(above: Line | undefined, table: TradeTable): TradeTable {
  const groups = above && !/\d/.test(above.text) ? above.cells : [];
  if (uniq(groups.flatMap(({ folded }) => sideIn(folded) ?? [])).length < 2) return table;
  const columns = table.columns.map((column) =>
    withSide(column, sideIn(groups.findLast(({ left }) => left < column.right)?.folded ?? ''))
  );
  return { ...table, columns };
}

export const withSidedHeadings = (table: TradeTable, above?: Line) =>
  withSidesFrom(above, withBuyingPrice(table));

/** A row with a buying and a selling price is two trades, so its table is read once for each. */
export function bySide(table: TradeTable): (TradeTable & { side?: 'buy' | 'sell' })[] {
  const sides = uniq(
    columnsFor(table, 'unitPrice').flatMap(({ folded }) => sideMarkedBy(folded) ?? [])
  );
  if (sides.length < 2 || hasColumn(table, 'side') || !table.positioned) return [table];
  return sides.map((side) => {
    const ownRoles: TradeColumn['role'][] = table.columns.flatMap(({ folded, role }) =>
      sideMarkedBy(folded) === side ? [role === 'otherDate' ? 'date' : role] : []
    );
    // A column that names no side serves both, but its fee or amount is counted once.
    const isOthers = ({ folded, role }: TradeColumn) =>
      sideMarkedBy(folded)
        ? sideMarkedBy(folded) !== side
        : ownRoles.includes(role) || (side === 'sell' && /fee$|amount|total/.test(role ?? ''));
    const own = recast(table, table.columns.filter(isOthers), 'otherSide');
    return { ...withStandIn(own, 'date', 'otherDate'), side };
  });
}
