// A column headed only "Maliyet" holds the cost of one unit on some lists, and of all on others.
import type { CostBasis, Question } from '@kesedar/core/document';
import { uniq } from 'es-toolkit';
import { columnsFor, hasColumn, recast, type Table } from '../layout/headers';
import { inColumn, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf } from './assets';
import { numberOf } from './numbers';
import { figuresByRole } from './printed';
import type { TradeKey } from './words';

const BARE_COST = /^(?:alis |)(?:maliyeti?|cost)(?: ?\(.*| tl| ₺|)$/;

/** In lira. No unit of these has cost less for many years. */
const LEAST_PRICE = { fund: 0.005, stock: 0.5, gold: 80 };
/** One reading has to stand this many times nearer to the row's price than the other. */
const CLEARLY_NEARER = 3;

const factorBetween = (one: number, other: number) => Math.max(one / other, other / one);

/** Undefined for a row that reads alike both ways, and `open` for one that does not tell. */
function basisShownBy(
  row: Row<TradeKey>,
  table: Table<TradeKey>,
  { decimalMark }: Source
): CostBasis | 'open' | undefined {
  const figures = new Map(figuresByRole(row, table).filter(([, figure]) => figure));
  const of = (role: TradeKey) => numberOf(figures.get(role), decimalMark) || undefined;
  const [quantity, cost] = [of('quantity'), of('unitCost')];
  if (!quantity || !cost || quantity === 1) return undefined;

  const value = of('marketValue') ?? of('amount') ?? of('total');
  const price = of('unitPrice') ?? of('marketPrice') ?? (value && value / quantity);
  const lean = price ? factorBetween(cost, price) / factorBetween(cost / quantity, price) : 1;
  if (factorBetween(lean, 1) > CLEARLY_NEARER) return lean > 1 ? 'total' : 'unit';

  const { symbol = '' } = assetOf(row, table) ?? {};
  const least =
    symbol === 'XAU' ? LEAST_PRICE.gold : symbol.length > 3 ? LEAST_PRICE.stock : LEAST_PRICE.fund;
  return cost / quantity < least ? 'unit' : 'open';
}

/** Its rows settle it where they can, and otherwise the user is asked. */
export function withCostBasis(
  table: Table<TradeKey>,
  rowsOf: (table: Table<TradeKey>) => Row<TradeKey>[],
  source: Source
): Table<TradeKey> & { question?: Question } {
  const costs = columnsFor(table, 'unitCost');
  const bare = costs.find(({ folded }) => BARE_COST.test(folded.trim()));
  const isUnused = hasColumn(table, 'date') && hasColumn(table, 'unitPrice');
  if (!bare || isUnused || hasColumn(table, 'totalCost')) return table;
  if (costs.length > 1) return recast(table, [bare], 'totalCost');

  const rows = rowsOf(table).map((row) => ({ row, basis: basisShownBy(row, table, source) }));
  const shown = uniq(rows.flatMap(({ basis }) => (basis && basis !== 'open' ? basis : [])));
  const assumed: CostBasis = source.costBasis ?? shown[0] ?? 'unit';
  const telling = rows.find(({ basis }) => basis)?.row;
  const example = telling && (inColumn(telling.lines, 'unitCost').text || telling.text);
  return {
    ...(assumed === 'total' ? recast(table, [bare], 'totalCost') : table),
    question:
      example && shown.length !== 1 && !source.costBasis
        ? { about: 'costBasis', example, assumed }
        : undefined,
  };
}
