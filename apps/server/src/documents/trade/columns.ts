// What each column of a table of trades holds, where its heading alone does not settle it.
import { uniq } from 'es-toolkit';
import { leadingDate } from '../layout/dates';
import { GRAMS, unitIn } from '../layout/figures';
import { hasColumn, type Column, type Table } from '../layout/headers';
import { overlapOf, type Cell } from '../layout/lines';
import { onlyMetalIn } from './metals';
import { headsRates } from './rates';
import { rowTerms, sideIn, type TradeKey } from './words';

type TradeTable = Table<TradeKey>;
type TradeColumn = Column<TradeKey>;

const recast = (
  table: TradeTable,
  chosen: (TradeColumn | undefined)[],
  role: TradeKey
): TradeTable => ({
  ...table,
  columns: table.columns.map((column) => (chosen.includes(column) ? { ...column, role } : column)),
});

const columnsFor = ({ columns }: TradeTable, ...roles: TradeKey[]) =>
  columns.filter(({ role }) => role && roles.includes(role));

/** Without a column for `role`, the first one for `standIn` does its work. */
const withStandIn = (role: TradeKey, standIn: TradeKey) => (table: TradeTable) =>
  hasColumn(table, role) ? table : recast(table, columnsFor(table, standIn).slice(0, 1), role);

/** What a cell of each role looks like. */
export const LOOKS = {
  date: ({ folded }) => leadingDate(folded),
  side: ({ folded }) =>
    /^[abs]$/.test(folded) ||
    (folded.length < 20 &&
      (sideIn(folded) ??
        /^(?:dividend|bonus|rights|offering)$/.test(rowTerms(folded)[0]?.key ?? ''))),
  currency: ({ folded }) => /^(?:tl|try|usd|eur)$/.test(folded),
  symbol: ({ text, folded }) =>
    /^[A-Z][A-Z\d]{1,4}(?:\.[A-Z]{1,2}|)$/.test(text) || onlyMetalIn(folded),
} satisfies Partial<Record<TradeKey, (cell: Pick<Cell, 'text' | 'folded'>) => unknown>>;

const ROWS_SAMPLED = 8;

const byLooks = (role: keyof typeof LOOKS) => (table: TradeTable) => {
  if (hasColumn(table, role) || !table.positioned || !hasColumn(table, 'quantity')) return table;
  const rows = table.lines.slice(0, ROWS_SAMPLED).filter(({ cells }) => cells.length > 2);
  const found = table.columns.find((column) => {
    // "Trans Code" heads no codes.
    const isTaken = column.role && !(role === 'side' && column.role === 'symbol');
    const cells = isTaken
      ? []
      : rows.flatMap((row) => row.cells.filter((cell) => overlapOf(cell, column) > 0));
    return 2 * cells.filter(LOOKS[role]).length > rows.length;
  });
  return recast(table, [found], role);
};

/** Of several dates, the one that is called the trade's. */
function withOneDate(table: TradeTable) {
  const dates = columnsFor(table, 'date');
  const own = dates.find(({ folded }) => /islem|gerceklesme|trade/.test(folded) || sideIn(folded));
  return own
    ? recast(
        table,
        dates.filter((date) => date !== own),
        'other'
      )
    : table;
}

/** Beside a price, "Kur" is an exchange rate, and an amount in another currency is converted at it. */
function inOneCurrency(table: TradeTable) {
  const [price] = columnsFor(table, 'unitPrice').filter(({ folded }) => !folded.includes('kur'));
  if (!price) return table;
  const unit = unitIn(price.folded);
  const rates = columnsFor(table, 'unitPrice').filter(({ folded }) => folded.includes('kur'));
  const converted = columnsFor(table, 'amount', 'total').filter(
    ({ folded }) => unit && unit !== GRAMS && (unitIn(folded) ?? unit) !== unit
  );
  return recast(table, [...rates, ...converted], 'otherNumber');
}

/** A table of what is held has no dates. */
export const listsHoldings = (table: TradeTable) =>
  table.columns.length > 0 && !hasColumn(table, 'date');

const withCostsAsPrices = (table: TradeTable) =>
  listsHoldings(table)
    ? table
    : withStandIn('amount', 'totalCost')(withStandIn('unitPrice', 'unitCost')(table));

const withFeeRates = (table: TradeTable) =>
  recast(table, columnsFor(table, 'fee').filter(headsRates), 'feeRate');

const STEPS = [
  (table: TradeTable) => recast(table, columnsFor(table, 'ledger'), 'amount'),
  withOneDate,
  withStandIn('date', 'otherDate'),
  ...(['date', 'side', 'currency', 'symbol'] as const).map(byLooks),
  withCostsAsPrices,
  inOneCurrency,
  withFeeRates,
];

export const withSettledColumns = (table: TradeTable) =>
  STEPS.reduce((settled, step) => step(settled), table);

/** A row with a buying and a selling price is two trades, so its table is read once for each. */
export function bySide(table: TradeTable): (TradeTable & { side?: 'buy' | 'sell' })[] {
  const sides = uniq(columnsFor(table, 'unitPrice').flatMap(({ folded }) => sideIn(folded) ?? []));
  if (sides.length < 2 || hasColumn(table, 'side') || !table.positioned) return [table];
  return sides.map((side) => {
    const ownRoles: TradeColumn['role'][] = table.columns.flatMap(({ folded, role }) =>
      sideIn(folded) === side ? [role === 'otherDate' ? 'date' : role] : []
    );
    // A column that names no side serves both, but its fee or amount is counted once.
    const isOthers = ({ folded, role }: TradeColumn) =>
      sideIn(folded)
        ? sideIn(folded) !== side
        : ownRoles.includes(role) || (side === 'sell' && /fee$|amount|total/.test(role ?? ''));
    const own = recast(table, table.columns.filter(isOthers), 'otherSide');
    return { ...withStandIn('date', 'otherDate')(own), side };
  });
}
