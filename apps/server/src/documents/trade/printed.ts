// Where the numbers of a trade stand on its row.
import { withoutDates } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, type Figure } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import type { Cell } from '../layout/lines';
import { inColumn, type Row } from '../layout/rows';
import { findProduct, type PrintedTrade } from './numbers';
import { isRate } from './rates';
import { tradeTerms, type TradeKey } from './words';

type Keyed = [TradeKey | undefined, Figure | undefined];

const NUMERIC = new Set<Keyed[0]>([
  'quantity',
  'unitPrice',
  'amount',
  'total',
  'fee',
  'feeRate',
  'unitCost',
  'totalCost',
  'marketPrice',
  'marketValue',
  'otherNumber',
]);

function toPrinted(figures: Keyed[]): PrintedTrade {
  const all = (wanted: TradeKey) =>
    figures.flatMap(([key, figure]) => (key === wanted && figure) || []);
  return {
    quantity: all('quantity')[0],
    unitPrice: all('unitPrice')[0],
    amount: all('amount')[0],
    total: all('total')[0],
    fees: all('fee'),
  };
}

const byPosition = ({ lines }: Row<TradeKey>) =>
  lines.flatMap(({ placed }) =>
    placed
      .filter(({ role, folded }) => NUMERIC.has(role) && !(role === 'fee' && isRate(folded)))
      .map(({ role, folded }): Keyed => [role, leadingFigure(folded)])
  );

/** In plain text the row ends with one number, or a dash, for each numeric column. */
function byOrder(afterDate: string, { columns }: Table<TradeKey>): Keyed[] {
  const roles = columns.map(({ role }) => role).filter((role) => NUMERIC.has(role));
  const figures = findFigures(afterDate.replace(/(?<= )-(?= |$)/g, '0')).slice(-roles.length);
  return figures.length === roles.length ? roles.map((role, index) => [role, figures[index]]) : [];
}

/** An account list words them: "PAY ADEDİ: 500 FİYAT: 1.234567", or "5,00 GR". */
export function inWords({ folded }: Cell): Keyed[] {
  const figures = findFigures(folded);
  const labelled = tradeTerms(folded)
    .filter(({ key }) => key === 'quantity' || key === 'unitPrice')
    .map(({ key, end }): Keyed => [
      key,
      figures.find(({ start }) => start >= end && /^[ :=]*$/.test(folded.slice(end, start))),
    ]);
  const counted = figures.find(
    ({ unit, start, end }) =>
      unit === GRAMS ||
      (folded[start - 1] === ' ' &&
        /^ (?:(?:adet|pay|lot)(?:x|\b)(?! ?adedi|:)|[x@] ?\d)/.test(folded.slice(end)))
  );
  const times = figures.find(({ start }) =>
    /(?:(?:adet|pay|lot|\d) ?x|@) ?$/.test(folded.slice(0, start))
  );
  return counted ? [['quantity', counted], ...labelled, ['unitPrice', times]] : labelled;
}

/** Each number of a row, with the role of its column. */
export const figuresByRole = (row: Row<TradeKey>, table: Table<TradeKey>) =>
  table.positioned ? byPosition(row) : byOrder(withoutDates(row.folded), table);

/** The ways a row can be taken, the plainest first. A metal account's amounts are grams. */
export function printedIn(row: Row<TradeKey>, table: Table<TradeKey>, countsGrams: boolean) {
  const afterDate = () => withoutDates(row.folded);
  const inOrder = () => byOrder(afterDate(), table);
  const inColumns = figuresByRole(row, table);
  const product = () => findProduct(findFigures(afterDate()));
  if (hasColumn(table, 'quantity')) {
    return { plainest: toPrinted(inColumns), others: () => [toPrinted(inOrder()), product()] };
  }
  const printed = toPrinted([
    ...inWords(table.positioned ? inColumn(row.lines, 'description') : row),
    ...inColumns,
  ]);
  return {
    plainest: countsGrams ? { ...printed, quantity: printed.amount, amount: undefined } : printed,
    others: () => (countsGrams ? [] : [product()]),
  };
}
