// In a sheet with no column of sides, what may mark a sale in a way that only its owner knows.
import { groupBy, uniq } from 'es-toolkit';
import { issuerNamedIn } from '../issuers';
import { findDates } from '../layout/dates';
import { UNIT } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { isFromSheet } from '../layout/lines';
import { pattern } from '../layout/phrases';
import { allPieces, isTotal, type Row } from '../layout/rows';
import { LOOKS } from './looks';
import { onlyMetalIn } from './metals';
import { OF_SALES, sideByHeading, wordingOf } from './sides';
import type { Titled } from './titles';
import { sideIn, type TradeKey } from './words';

type TradeRow = Row<TradeKey>;
type Roles = ReadonlySet<TradeKey | undefined>;

/** Red and green in these tell how the holding has done. */
const OF_TODAY: Roles = new Set(['gain', 'marketPrice', 'marketValue'] as const);
const LEAST_STRIPES = 5;

/** Every other row in one grey or blue. */
function isStriped(fills: string[]) {
  const isQuiet = (fill: string) => {
    const [red = 0, green = 0, blue = 0] = Buffer.from(fill, 'hex');
    return /^(?:theme [0234] .*|[\dA-F]*)$/.test(fill) && blue >= Math.max(red, green);
  };
  return (
    fills.length >= LEAST_STRIPES &&
    fills.every((fill, row) => fill === fills[row % 2]) &&
    fills.slice(0, 2).every(isQuiet)
  );
}

function differInColour(rows: readonly TradeRow[]) {
  const pieces = rows
    .flatMap(({ lines }) => allPieces(lines))
    .filter(({ role, text }) => !OF_TODAY.has(role) && !text.includes('%'));
  return Object.values(groupBy(pieces, ({ left }) => left)).some((column) => {
    const fills = column.map(({ paint }) => paint?.fill ?? '');
    const inks = column.map(({ paint }) => paint?.ink ?? '');
    return uniq(inks).length > 1 || (uniq(fills).length > 1 && !isStriped(fills));
  });
}

const NAMING: Roles = new Set([
  'symbol',
  'name',
  'bank',
  'assetType',
  'carat',
  'currency',
  'date',
  'otherDate',
  'other',
] as const);
const MEASURES = pattern('g')`${UNIT}|\b(?:adet|lot|pay|tane|binde)\b|#n\/a`;

const OF_SAVING = /^(?:maas|ikramiye|prim\b|birikim$|ekleme|uzun vade|temettu|aylik|duzenli)/;

/** A kind of asset, a metal, a bank, a month or a purchase. */
const isUnderstood = (cell: { text: string; folded: string }) =>
  LOOKS.assetType({ ...cell, folded: cell.folded.replace(/l[ae]ri?$/, '') }) ||
  sideIn(cell.folded) === 'buy' ||
  OF_SAVING.test(cell.folded) ||
  Boolean(onlyMetalIn(cell.folded) ?? issuerNamedIn(cell.folded)) ||
  findDates(`1 ${cell.folded}`)[0]?.end === cell.folded.length + 2;

const hasStrayWords = (row: TradeRow) =>
  allPieces(row.lines)
    .filter(({ role, folded }) => !NAMING.has(role) && /[a-z*!]/.test(folded))
    .some((piece) => /[a-z*!]/.test(piece.folded.replace(MEASURES, '')) && !isUnderstood(piece));

/** A list with columns for its sales has no need to mark them. */
const isHeadedSale = (row: TradeRow) => sideByHeading(row) === 'sell';

/** The numbers of the rows that are not to be taken for purchases unasked. */
export function markedRows(
  table: Table<TradeKey>,
  all: readonly TradeRow[],
  titles: ReadonlyMap<number, Titled>
) {
  const marked = new Set<number | undefined>();
  const isUnsided = hasColumn(table, 'quantity') && !hasColumn(table, 'side');
  if (!isUnsided || !isFromSheet(table.lines[0]) || all.some(isHeadedSale)) return marked;
  const titleOver = (row?: TradeRow) => titles.get(row?.lines[0]?.number ?? 0);
  const isColoured = differInColour(all.filter(({ date }) => date));
  let isUnderStrayHeading = false;

  for (const [index, row] of all.entries()) {
    if (!row.date && row.lines[0]?.cells.length === 1 && /[a-z]/.test(row.folded)) {
      const [above, below] = [titleOver(all[index - 1]), titleOver(all[index + 1])];
      isUnderStrayHeading = !isTotal(row) && !isUnderstood(row) && below?.asset === above?.asset;
    }
    const isUnexplained =
      (isUnderStrayHeading || hasStrayWords(row)) &&
      !(sideByHeading(row) ?? titleOver(row)?.side ?? sideIn(wordingOf(row, table)));
    if (isColoured || isUnexplained || OF_SALES.test(row.folded)) marked.add(row.lines[0]?.number);
  }
  return marked;
}
