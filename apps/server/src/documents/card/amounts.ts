// Which of the numbers on a line is the amount billed.
import { uniq, without } from 'es-toolkit';
import {
  findFigures,
  kurusOf,
  leadingFigure,
  LIRA,
  looksLikeMoney,
  unitIn,
  type Figure,
} from '../layout/figures';
import type { Habits } from '../issuers/habits';
import { columnsFor, hasColumn, recast, type Column, type Table } from '../layout/headers';
import { groupWhile, type Cell } from '../layout/lines';
import { inColumn, type PlacedLine } from '../layout/rows';
import { instalmentOf, withoutMarks } from './instalments';
import { MARKED_AS_CREDIT, POINTS_ONLY, type CardRole } from './words';

/** A table, with the habits of the bank that printed it. */
export type CardTable = Table<CardRole> & { habits: Habits };

interface Amount {
  figure: Figure;
  cell: Cell;
  currency?: string;
  /** The only number of its line, and small enough to belong to the points column. */
  mayBePoints?: boolean;
}

const MAX_RIVAL_COLUMNS = 3;

const billedIn = (table: CardTable, billed: Column<CardRole>): CardTable => ({
  ...table,
  ...recast(
    recast(table, without(columnsFor(table, 'amount'), billed), 'foreignAmount'),
    [billed],
    'amount'
  ),
});

/** Of several amount columns, the one in lira bills the card. Without units, the last does. */
export function withOneAmountColumn(table: CardTable) {
  const amounts = columnsFor(table, 'amount').filter(({ folded }) => !folded.startsWith('kalan'));
  const billed =
    amounts.findLast(({ folded }) => unitIn(folded) === LIRA) ??
    amounts.findLast(({ folded }) => !unitIn(folded)) ??
    (amounts.length === 0 ? table.columns.findLast(({ role }) => !role) : undefined);
  return billed ? billedIn(table, billed) : table;
}

/** For rows that miss the printed total: the tables with each other column of money as the billed one. */
export function withOtherAmountColumns(tables: CardTable[]) {
  const rivalsIn = ({ columns }: CardTable) =>
    columns.filter(({ role }) => !role || role === 'foreignAmount');
  return uniq(tables.flatMap(rivalsIn).map(({ folded }) => folded))
    .slice(-MAX_RIVAL_COLUMNS)
    .map((heading) =>
      tables.map((table) => {
        const rival = rivalsIn(table).find(({ folded }) => folded === heading);
        return rival ? billedIn(table, rival) : table;
      })
    );
}

function byPosition(line: PlacedLine<CardRole>, table: CardTable, role: CardRole) {
  const cell = inColumn([line], role);
  if (!cell.text) return undefined;
  const folded = /^\([\d.,]+(?: tl|)\)$/.test(cell.folded)
    ? `-${cell.folded.slice(1, -1)}`
    : withoutMarks(cell, table.habits).folded.trim();
  const figures = findFigures(folded);
  const figure = /^[-+]?[\d ]+[.,]\d\d$/.test(folded)
    ? leadingFigure(folded)
    : (figures.findLast(looksLikeMoney) ??
      figures.find(({ start, end }) => end - start === folded.length));
  if (!figure) return undefined;
  const heading = table.columns.find((column) => column.role === role)?.folded ?? '';
  const currency = figure.unit ?? unitIn(heading) ?? unitIn(inColumn([line], 'currency').folded);
  const next = line.placed.find(({ role, left }) => !role && left >= cell.right);
  const sign =
    figure.sign === 'dash' ||
    MARKED_AS_CREDIT.test(inColumn([line], 'direction').folded) ||
    MARKED_AS_CREDIT.test(folded.slice(figure.end) || (next?.folded ?? ''))
      ? 'minus'
      : figure.sign;
  return { figure: { ...figure, sign }, cell, currency } satisfies Amount;
}

/** With no header to say so, points printed before an amount show by being a sliver of it. */
function withoutLeadingPoints(figures: Figure[]) {
  const [first = 0, second = 0] = figures.map(kurusOf);
  return 25 * first < second ? figures.slice(1) : figures;
}

/** Likewise a purchase's price before its part shows by being so many times the part. */
function withoutLeadingPrice(figures: Figure[], line: Cell, habits: Habits) {
  const [first = 0, second] = figures.map(kurusOf);
  const isPrice =
    second && Math.round(first / second) === instalmentOf({ whole: line.folded }, habits).parts;
  return isPrice ? figures.slice(1) : figures;
}

const MOST_POINTS_KURUS = 2500;

/** The numbers that end a line of plain text stand in the order of the header. */
function byOrder(line: Cell, { columns, habits }: CardTable): Amount | undefined {
  const { folded } = withoutMarks(line, habits);
  const money = findFigures(folded).filter(looksLikeMoney);
  const lira = money.filter(({ unit = LIRA }) => unit === LIRA);
  const closing = groupWhile(
    lira.length > 0 ? lira : money,
    (next, { end }) => !/[a-z]/.test(folded.slice(end, next.start))
  ).at(-1);
  if (!closing || (closing.length === 1 && POINTS_ONLY.test(line.folded))) return undefined;

  const position = columns.findIndex(({ role }) => role === 'amount');
  const numbersAfter = columns
    .slice(position + 1)
    .filter(({ role }) => role === 'points' || role === 'foreignAmount' || role === 'instalment');
  const inOrder =
    position < 0
      ? withoutLeadingPrice(withoutLeadingPoints(closing), line, habits)
      : closing.slice(-1 - numbersAfter.length);
  const figure = inOrder.find(({ unit }) => unit) ?? inOrder[0];
  return (
    figure && {
      figure,
      cell: line,
      mayBePoints:
        closing.length === 1 &&
        hasColumn({ columns }, 'points') &&
        (kurusOf(figure) ?? 0) < MOST_POINTS_KURUS,
      currency: figure.unit ?? unitIn(columns[position]?.folded ?? ''),
    }
  );
}

export function amountOn(line: PlacedLine<CardRole>, table: CardTable): Amount | undefined {
  if (!table.positioned) return byOrder(line, table);
  const billed = byPosition(line, table, 'amount');
  if (billed && /[1-9]/.test(billed.figure.digits)) return billed;
  const credit = byPosition(line, table, 'credit');
  if (credit) return { ...credit, figure: { ...credit.figure, sign: 'plus' } };
  const foreign = byPosition(line, table, 'foreignAmount');
  return foreign?.currency && foreign.currency !== LIRA ? foreign : billed;
}
