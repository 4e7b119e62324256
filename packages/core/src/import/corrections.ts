// What correcting one row does to a document under review.
import { isEqual, isUndefined, omitBy, pick } from 'es-toolkit';
import { instrumentIdOf, type AssetRow } from './asset-rows';
import type { DocumentRow } from './fingerprint';
import type { ReadLine } from './lines';

export interface DraftLine extends ReadLine<DocumentRow> {
  asRead: DocumentRow;
}

const isAsset = (row: DocumentRow): row is AssetRow => 'symbol' in row;

/** A form gives back an empty field as `undefined`, and an instrument for a bare code. */
const contentOf = (row: DocumentRow) =>
  omitBy({ ...row, ...(isAsset(row) && { instrumentId: instrumentIdOf(row) }) }, isUndefined);

const withRow = (line: DraftLine, row: DocumentRow): DraftLine => ({
  ...line,
  row,
  unknownCode: false,
  corrected: !isEqual(contentOf(row), contentOf(line.asRead)),
});

/** Saying which fund or stock an unknown name is says it for every row that prints that name. */
export function correctedLines(lines: readonly DraftLine[], index: number, typed: DocumentRow) {
  const target = lines[index];
  const unknownName = (line: DraftLine | undefined) =>
    line && isAsset(line.row) && (line.unknownCode || !line.row.symbol)
      ? line.row.symbol || line.row.name
      : undefined;
  const name = unknownName(target);
  return lines.map((line) => {
    if (line === target)
      return withRow(
        { ...line, doubt: undefined },
        isAsset(typed) ? typed : { ...line.row, ...typed }
      );
    return name && unknownName(line) === name && isAsset(typed)
      ? withRow(line, { ...line.row, ...pick(typed, ['symbol', 'instrumentId', 'physical']) })
      : line;
  });
}
