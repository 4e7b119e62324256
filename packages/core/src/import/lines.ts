import { daysBetween, type Day } from '../calendar';
import { repeatableId } from '../record';

export const HAND_TYPED_LEEWAY_DAYS = 3;

export type Duplicate = 'recorded' | 'probable';

/** A document's row under review. */
export interface Line<Row> {
  row: Row;
  /** Of the row as it was read, so that correcting it does not make the same file look new. */
  fingerprint: string;
  /** The user's own word on whether to import it. */
  chosen?: boolean;
}

export interface JudgedLine<Row, Known = unknown> extends Line<Row> {
  duplicate?: Duplicate;
  match?: Known;
  included: boolean;
}

interface KnownRecord {
  date: Day;
  fingerprint?: string;
}

export type MatchRule<Row, Known> = [Duplicate, (row: Row, record: Known) => boolean];

/** People type a date from memory. Two documents of one bank agree on it. */
export const aboutSameDay = (row: { date: Day }, { date, fingerprint }: KnownRecord) =>
  fingerprint ? date === row.date : Math.abs(daysBetween(date, row.date)) <= HAND_TYPED_LEEWAY_DAYS;

/** Pairs rows with records by fingerprint, then by each rule in turn. A record absorbs one row. */
export function judgeLines<Row, Known extends KnownRecord>(
  lines: readonly Line<Row>[],
  records: readonly Known[],
  rules: readonly MatchRule<Row, Known>[],
  /** The records that a rule could fit, where that is far fewer. */
  candidates = records
): JudgedLine<Row, Known>[] {
  const byFingerprint = new Map(records.map((record) => [record.fingerprint, record]));
  const free = new Set(records);
  const absorb = (match: Known | undefined, duplicate: Duplicate) =>
    match && free.delete(match) ? { match, duplicate } : undefined;

  let found = lines.map(({ fingerprint }) => absorb(byFingerprint.get(fingerprint), 'recorded'));
  for (const [duplicate, fits] of rules) {
    found = lines.map(
      ({ row }, index) =>
        found[index] ??
        absorb(
          candidates.find((record) => fits(row, record) && free.has(record)),
          duplicate
        )
    );
  }
  return lines.map((line, index) => ({
    ...line,
    ...found[index],
    included: line.chosen ?? !found[index],
  }));
}

/** A row gets the same id on every device, unless the user insists on recording it again. */
export const importedAs = (
  { fingerprint, match }: JudgedLine<unknown, KnownRecord>,
  importBatchId: string
) => ({
  id: repeatableId(fingerprint, match?.fingerprint === fingerprint ? importBatchId : ''),
  fingerprint,
  importBatchId,
});
