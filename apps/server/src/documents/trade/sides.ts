// Whether a row of a list is a purchase or a sale.
import { uniq } from 'es-toolkit';
import { columnsFor, hasColumn, type Table } from '../layout/headers';
import { isFromSheet, joinCells } from '../layout/lines';
import { allPieces, inColumn, piecesFor, type Row } from '../layout/rows';
import { cellsUnder } from './looks';
import { sideIn, sideMarkedBy, type TradeKey } from './words';

/** A fund's name, a broker's or the user's own note may hold any word. */
const FREE_TEXT = new Set<TradeKey | undefined>(['symbol', 'name', 'bank', 'note']);

/** The words in which a row says what happened. */
export const wordingOf = ({ lines, folded }: Row<TradeKey>, { positioned }: Table<TradeKey>) =>
  positioned
    ? allPieces(lines)
        .filter((piece) => !FREE_TEXT.has(piece.role) && /[a-z]/.test(piece.folded))
        .sort((one, other) => one.columnLeft - other.columnLeft)
        .map((piece) => piece.folded)
        .join(' ')
    : folded;

export const wordedSide = ({ lines }: Row<TradeKey>, wording: string) =>
  sideMarkedBy(inColumn(lines, 'side').folded) ??
  sideIn(wording) ??
  // As in "Gram Altın Satış".
  sideIn(/ (?:ali[sm]|satis)i?$/.exec(inColumn(lines, 'name').folded)?.[0] ?? '');

/** Some lists have a column for purchases and another for sales, or hold only purchases. */
export const sideByHeading = ({ lines }: Row<TradeKey>) =>
  (['quantity', 'unitPrice', 'amount', 'date'] as const)
    .flatMap((role) => piecesFor(lines, role))
    .map(({ text, heading }) => /[1-9]/.test(text) && sideMarkedBy(heading))
    .find((side) => side !== false && side !== undefined);

const OF_PURCHASES = /maliyet|odenen|odedigim|yatir[id]|harcanan|\bcost/;
/** How a heading or a note speaks of a sale without naming it. */
export const OF_SALES =
  /reali[zs]|gerceklesen k|\bcik(?:is|ti)|\bkapa[tn]|\bstop|zarar kes|\bkar al|azalt/;

/**
 * How a table with no column of sides is read: `signed` when a minus marks its sales, `purchases`
 * for a person's own list in which nothing could mark one, and otherwise undefined.
 */
export function unwordedSides(table: Table<TradeKey>, all: readonly Row<TradeKey>[]) {
  if (hasColumn(table, 'side')) return undefined;
  const rows = all.filter(({ date }) => date);
  const textsOf = (...roles: TradeKey[]) =>
    rows.map(({ lines }) => joinCells(piecesFor(lines, ...roles)).text);
  if (textsOf('quantity').some((text) => /^-\d/.test(text))) return 'signed';

  const hasGains = textsOf('gain').map((text) => /[1-9]/.test(text));
  const mayMarkSides =
    hasColumn(table, 'balance') ||
    uniq(hasGains).length > 1 ||
    [...table.columns, ...rows].some(({ folded }) => OF_SALES.test(folded)) ||
    textsOf('unitPrice', 'amount', 'total').some((text) => /[-+]\W?\d/.test(text)) ||
    columnsFor(table, 'amount').length > 1 ||
    rows.some(({ folded }) => sideIn(folded) === 'sell') ||
    table.columns.some((column) => {
      const values = column.role ? [] : cellsUnder(column, table).map(({ text }) => text);
      return (
        values.length > 0 &&
        values.every((text) => /^(?:\D{1,12}|-?[012])$/.test(text)) &&
        uniq(values).length <= 2
      );
    });
  // A record of what one holding was worth from day to day has the same columns.
  const mayBeValuations =
    !OF_PURCHASES.test(joinCells(table.columns).folded) &&
    (hasColumn(table, 'marketValue') ||
      uniq(textsOf('symbol', 'name', 'quantity')).length < 0.7 * rows.length);
  return isFromSheet(table.lines[0]) && !mayMarkSides && !mayBeValuations ? 'purchases' : undefined;
}
