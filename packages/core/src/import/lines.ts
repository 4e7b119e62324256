import { daysBetween, type Day } from '../calendar';
import { repeatableId } from '../record';

export const HAND_TYPED_LEEWAY_DAYS = 3;

type Duplicate = 'recorded' | 'probable';

/** A document's row under review. */
export interface Line<Row> {
  row: Row;
  /** Of the row as it was read, so that correcting it does not make the same file look new. */
  fingerprint: string;
  /** The user's own word on whether to import it. */
  chosen?: boolean;
  duplicate?: Duplicate;
  /** Why else it is left out. A faulty row stays out until it is corrected. */
  heldBack?: 'faulty' | 'untracked';
}

export interface JudgedLine<Row, Known = unknown> extends Line<Row> {
  match?: Known;
  included: boolean;
}

interface KnownRecord {
  date: Day;
  fingerprint?: string;
}

export type Matcher<Row, Known> = [Duplicate, (row: Row, record: Known) => boolean];

/** People type a date from memory. Two documents of one bank agree on it. */
export const aboutSameDay = (row: { date: Day }, { date, fingerprint }: KnownRecord) =>
  fingerprint ? date === row.date : Math.abs(daysBetween(date, row.date)) <= HAND_TYPED_LEEWAY_DAYS;

/**
 * Pairs rows with records by fingerprint, then by each matcher in turn, those of one day first.
 * A record absorbs one row.
 */
export function judgeLines<Row extends { date: Day }, Known extends KnownRecord>(
  lines: readonly Line<Row>[],
  records: readonly Known[],
  matchers: readonly Matcher<Row, Known>[],
  /** The records that a matcher could fit, where that is far fewer. */
  candidates = records
): JudgedLine<Row, Known>[] {
  const free = new Set(records);
  let judged: readonly Omit<JudgedLine<Row, Known>, 'included'>[] = lines;
  function pair(duplicate: Duplicate, recordFor: (line: Line<Row>) => Known | undefined) {
    judged = judged.map((line) => {
      const match = !line.duplicate && recordFor(line);
      return match && free.delete(match) ? { ...line, match, duplicate } : line;
    });
  }

  const byFingerprint = new Map(records.map((record) => [record.fingerprint, record]));
  pair('recorded', ({ fingerprint }) => byFingerprint.get(fingerprint));
  for (const [duplicate, fits] of matchers) {
    for (const anyDay of [false, true]) {
      pair(duplicate, ({ row }) =>
        candidates.find(
          (record) => (anyDay || record.date === row.date) && fits(row, record) && free.has(record)
        )
      );
    }
  }
  return judged.map((line) => ({
    ...line,
    included: line.heldBack !== 'faulty' && (line.chosen ?? !(line.duplicate ?? line.heldBack)),
  }));
}

/** The record that a sound row, by being left out, is taken to be. */
export const confirmedBy = <Known>({ match, included, heldBack }: JudgedLine<unknown, Known>) =>
  included || heldBack === 'faulty' ? undefined : match;

/** A row gets the same id on every device, unless the user insists on recording it again. */
export const importedAs = ({ fingerprint, duplicate }: Line<unknown>, importBatchId: string) => ({
  id: repeatableId(fingerprint, duplicate === 'recorded' ? importBatchId : ''),
  fingerprint,
  importBatchId,
});
