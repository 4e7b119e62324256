// What each column of a table of trades holds, where its heading alone does not settle it.
import { partition, without } from 'es-toolkit';
import { GRAMS, LIRA, unitIn } from '../layout/figures';
import {
  columnsFor,
  hasColumn,
  recast,
  withPlainHeadings,
  withStandIn,
  type Column,
  type Table,
} from '../layout/headers';
import type { Line } from '../layout/lines';
import { cellsUnder, LOOKS, looksLike } from './looks';
import { onlyMetalIn } from './metals';
import { headsRates } from './rates';
import { withSidedHeadings } from './two-sided';
import { sideIn, sideMarkedBy, type TradeKey } from './words';

type TradeTable = Table<TradeKey>;
type TradeColumn = Column<TradeKey>;

export const namesAssets = (table: TradeTable) =>
  hasColumn(table, 'symbol') || hasColumn(table, 'name');

/** "Tür" heads sides on one sheet, and kinds of asset or of coin on the next. */
function withTrueSides(table: TradeTable) {
  const mistaken = columnsFor(table, 'side').filter(
    (column) =>
      !looksLike('side', column, table) &&
      !cellsUnder(column, table).some(LOOKS.side) &&
      (!hasColumn(table, 'date') ||
        looksLike('assetType', column, table) ||
        cellsUnder(column, table).some(({ folded }) => onlyMetalIn(folded)))
  );
  return table.positioned ? recast(table, mistaken, 'assetType') : table;
}

const byLooks = (role: 'date' | 'side' | 'currency' | 'symbol') => (table: TradeTable) => {
  const isKnown = role === 'symbol' ? namesAssets(table) : hasColumn(table, role);
  if (isKnown || !hasColumn(table, 'quantity')) return table;
  // "Trans Code" heads no codes.
  const isFree = (column: TradeColumn) =>
    !column.role || (role === 'side' && column.role === 'symbol');
  const found = table.columns.find((column) => isFree(column) && looksLike(role, column, table));
  return recast(table, [found], role);
};

/** Where nothing else names the asset, its kind may, or the currency that is bought. */
function withAssetNames(table: TradeTable) {
  if (namesAssets(table) || !hasColumn(table, 'quantity') || !table.positioned) return table;
  const isExchange = columnsFor(table, 'unitPrice').every(({ folded }) => folded.includes('kur'));
  const [column] = [
    ...columnsFor(table, 'assetType').filter((kinds) => looksLike('symbol', kinds, table)),
    ...columnsFor(table, 'currency').filter(
      (currencies) =>
        isExchange && cellsUnder(currencies, table).every(({ folded }) => unitIn(folded) !== LIRA)
    ),
  ];
  return recast(table, [column], 'name');
}

/** Of several dates, the one that is called the trade's. */
function withOneDate(table: TradeTable) {
  const dates = columnsFor(table, 'date');
  const own = dates.find(({ folded }) => /islem|gerceklesme|trade/.test(folded) || sideIn(folded));
  return own
    ? recast(
        table,
        dates.filter((date) => date !== own),
        'otherDate'
      )
    : table;
}

/** A day of settlement is the trade's only when no other column, however headed, holds dates. */
function withStandInDate(table: TradeTable) {
  const others = columnsFor(table, 'otherDate');
  const own = others.find(({ folded }) => !/valor|takas|settle/.test(folded));
  if (hasColumn(table, 'date')) return table;
  return own
    ? recast(table, [own], 'date')
    : withStandIn(byLooks('date')(table), 'date', 'otherDate');
}

/** Beside a price, "Kur" is an exchange rate, and a figure in another currency is converted at it. */
function inOneCurrency(table: TradeTable) {
  const [price] = columnsFor(table, 'unitPrice').filter(({ folded }) => !folded.includes('kur'));
  if (!price) return table;
  const unit = unitIn(price.folded);
  const rates = columnsFor(table, 'unitPrice').filter(({ folded }) => folded.includes('kur'));
  const converted = columnsFor(table, 'unitPrice', 'amount', 'total').filter(
    ({ folded }) => unit && unit !== GRAMS && (unitIn(folded) ?? unit) !== unit
  );
  return recast(table, [...rates, ...converted], 'otherNumber');
}

/** A table of what is held has no dates and no sides. */
export const listsHoldings = (table: TradeTable) =>
  table.columns.length > 0 && !hasColumn(table, 'date') && !hasColumn(table, 'side');

/** What was carried out counts, and not what was ordered or has built up. */
function withTradedFigures(table: TradeTable) {
  // What is owned includes the trades that settle in the next two days.
  const counts = columnsFor(table, 'quantity', 'balance');
  const owned = counts.find(({ folded }) => /\bt\+?2\b/.test(folded));
  if (owned && listsHoldings(table))
    return recast(recast(table, without(counts, owned), 'otherNumber'), [owned], 'quantity');
  if (listsHoldings(table))
    return withStandIn(
      withPlainHeadings(table, ['quantity'], 'otherNumber'),
      'quantity',
      'balance'
    );
  const others = (['quantity', 'unitPrice', 'amount'] as const).flatMap((role) => {
    const [done, rest] = partition(columnsFor(table, role), ({ folded }) =>
      /^(?:gerc|filled|exec)/.test(folded)
    );
    if (done.length > 0) return rest;
    return rest.slice(1).filter(({ folded }) => /^toplam (?!gr|agirlik)/.test(folded));
  });
  return recast(table, others, 'otherNumber');
}

/** On a dated row, a cost is what was paid. */
export function withCostsAsPrices(table: TradeTable) {
  if (listsHoldings(table)) return table;
  const isPriced = hasColumn(table, 'unitPrice') && hasColumn(table, 'total');
  const priced = withStandIn(table, 'unitPrice', 'unitCost');
  return isPriced ? priced : withStandIn(priced, 'amount', 'totalCost');
}

export const PAID = /\bort|\bali[sm]|aldi(?:gi|)m|oden|odedigim|yatir[id]|harcanan|purchase|buy/;

/** Beside what was paid for a holding, another price or amount is the day's. */
function withPaidApart(table: TradeTable) {
  if (!listsHoldings(table) || hasColumn(table, 'otherDate')) return table;
  const besidePaid = (role: TradeKey) => {
    const [paid, others] = partition(columnsFor(table, role), ({ folded }) => PAID.test(folded));
    return paid.length > 0 ? others : [];
  };
  const priced = recast(table, besidePaid('unitPrice'), 'marketPrice');
  return recast(priced, [...besidePaid('amount'), ...besidePaid('total')], 'marketValue');
}

/** "Ağırlık" and "Pay" are a quantity on one list, and a share of the portfolio on the next. */
function withoutShares(table: TradeTable) {
  const isShare = (column: TradeColumn) =>
    column.text.includes('%') ||
    (/agirlik|^pay$/.test(column.folded) &&
      cellsUnder(column, table).some(({ text }) => text.includes('%'))) ||
    (column.folded.includes('agirlik') &&
      table.columns.some(({ folded }) => /\b(?:lot|hisse|fon|sembol)/.test(folded)));
  return recast(table, columnsFor(table, 'quantity').filter(isShare), 'otherNumber');
}

/** With a price and an amount to check them by, "Giren" and "Çıkan" are quantities. */
function withSidedQuantities(table: TradeTable) {
  const isChecked = hasColumn(table, 'unitPrice') && hasColumn(table, 'amount');
  if (hasColumn(table, 'quantity') || !isChecked) return table;
  const sided = table.columns.filter(({ role, folded }) => !role && sideMarkedBy(folded));
  return recast(table, sided, 'quantity');
}

const withFeeRates = (table: TradeTable) =>
  recast(table, columnsFor(table, 'fee').filter(headsRates), 'feeRate');

const OF_ONE_VALUE = [
  'date',
  'symbol',
  'unitPrice',
  'amount',
  'total',
  'unitCost',
  'currency',
  'bank',
] as const;

const STEPS = [
  withPaidApart,
  withoutShares,
  withSidedQuantities,
  (table: TradeTable) => withPlainHeadings(table, OF_ONE_VALUE, 'otherNumber'),
  (table: TradeTable) => recast(table, columnsFor(table, 'ledger'), 'amount'),
  withOneDate,
  withStandInDate,
  withTrueSides,
  withAssetNames,
  ...(['date', 'side', 'currency', 'symbol'] as const).map(byLooks),
  withTradedFigures,
  inOneCurrency,
  withFeeRates,
];

export const withSettledColumns = (table: TradeTable, above?: Line) =>
  STEPS.reduce((settled, step) => step(settled), withSidedHeadings(table, above));
