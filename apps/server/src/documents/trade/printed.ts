// Where the numbers of a trade stand on its row.
import { isNotNil } from 'es-toolkit';
import { withoutDates } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, type Figure } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { isFromSheet, type Cell } from '../layout/lines';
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
  'gain',
  'balance',
  'otherNumber',
]);

function toPrinted(figures: Keyed[]): PrintedTrade {
  // Of a column for purchases and one for sales, the idle one may hold a zero.
  const one = (wanted: TradeKey) =>
    (figures.find(([key, figure]) => key === wanted && /[1-9]/.test(figure?.digits ?? '')) ??
      figures.find(([key, figure]) => key === wanted && figure))?.[1];
  return {
    quantity: one('quantity'),
    unitPrice: one('unitPrice'),
    amount: one('amount'),
    total: one('total'),
    fees: figures.map(([key, figure]) => (key === 'fee' ? figure : undefined)).filter(isNotNil),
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
  const times = figures.find(
    ({ start, end }) =>
      /(?:(?:adet|pay|lot|gr|\d) ?x|@) ?$/.test(folded.slice(0, start)) ||
      /^(?: (?:fiyat|kur)|[' ]?[dt][ae]n\b)(?! ?:)/.test(folded.slice(end))
  );
  return counted ? [['quantity', counted], ...labelled, ['unitPrice', times]] : labelled;
}

/** Each number of a row, with the role of its column. */
export const figuresByRole = (row: Row<TradeKey>, table: Table<TradeKey>) =>
  table.positioned ? byPosition(row) : byOrder(withoutDates(row.folded), table);

/** A product holds either way round, so the column of quantities says which factor is the count. */
const countedAs = ({ quantity }: PrintedTrade, way?: PrintedTrade) =>
  quantity && way?.unitPrice?.digits === quantity.digits
    ? { ...way, quantity, unitPrice: way.quantity }
    : way;

/** The ways a row can be taken, the plainest first. A metal account's amounts are grams. */
export function printedIn(row: Row<TradeKey>, table: Table<TradeKey>, countsGrams: boolean) {
  const afterDate = () => withoutDates(row.folded);
  const inOrder = () => byOrder(afterDate(), table);
  const inColumns = figuresByRole(row, table);
  const product = () => findProduct(findFigures(afterDate()));
  if (hasColumn(table, 'quantity')) {
    const isGrid = table.positioned && isFromSheet(row.lines[0]);
    const plainest = toPrinted(inColumns);
    return {
      plainest,
      others: () =>
        isGrid ? [] : [toPrinted(inOrder()), product()].map((way) => countedAs(plainest, way)),
    };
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
