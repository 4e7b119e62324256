import { memoize, range, uniq } from 'es-toolkit';
import { DAY_MS, daysBetween, type Day } from '../calendar';
import type { ReadingWarning } from '../document';
import { repeatableId, withFields } from '../record';

const HAND_TYPED_LEEWAY_DAYS = 3;

type Duplicate = 'recorded' | 'probable';

/** Why a row that is no duplicate is left out, and whether a tick may overrule that. */
const MAY_BE_TICKED = {
  /** It cannot be stored as it was read. */
  faulty: false,
  /** Its figures contradict each other. */
  unbalanced: false,
  /** No fund or stock is known by its name. */
  unnamed: false,
  /** The catalogue lacks its code. */
  unlisted: true,
  /** A dividend or bonus issue of something that was not held. */
  unheld: false,
  /** A list of holdings gives more, or less, than the records hold. */
  moreThanHeld: true,
  lessThanHeld: false,
  /** A payment of a statement that is not recorded. */
  untracked: true,
};
export type HeldBack = keyof typeof MAY_BE_TICKED;

/** A document's row as it was read, or as the user has corrected it. */
export interface ReadLine<Row> {
  row: Row;
  /** What the reader was unsure of, until the user has been through the row. */
  doubt?: ReadingWarning['code'];
  /** What else to check while `doubt` stands, since one tick settles them all. */
  otherDoubts?: ReadingWarning['code'][];
  /** The catalogue lacks its code or name. */
  unknownCode?: boolean;
  corrected?: boolean;
  /** The user's own word on whether to import it. */
  chosen?: boolean;
}

export interface Line<Row> extends ReadLine<Row> {
  /** Of the row as it was read, so that correcting it does not make the same file look new. */
  fingerprint: string;
  duplicate?: Duplicate;
  heldBack?: HeldBack;
}

export interface JudgedLine<Row, Known = unknown> extends Line<Row> {
  match?: Known;
  /** It was imported before, and the user's correction goes into that record. */
  replaces?: Known;
  included: boolean;
}

interface KnownRecord {
  date: Day;
  fingerprint?: string;
}

/** The records that a line could repeat, likeliest first. */
export type Matcher<Row, Known> = [Duplicate, (line: Line<Row>) => readonly Known[]];

export function indexBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const index = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!index.get(key)?.push(item)) index.set(key, [item]);
  }
  return (key: Key): readonly Item[] => index.get(key) ?? [];
}

const LEEWAY = range(-HAND_TYPED_LEEWAY_DAYS, HAND_TYPED_LEEWAY_DAYS + 1);

/** People type a date from memory. Two documents of one bank agree on it. */
export const aboutSameDay = (row: { date: Day }, { date, fingerprint }: KnownRecord) =>
  fingerprint ? date === row.date : Math.abs(daysBetween(date, row.date)) <= HAND_TYPED_LEEWAY_DAYS;

/** Finds the records of about a row's day that have a given key, without going through them all. */
export function indexByDay<Known extends KnownRecord>(
  records: readonly Known[],
  keyOf: (record: Known) => string | number
) {
  const withKey = indexBy(records, (record) => String(keyOf(record)));
  const daysOf = memoize((key: string) => indexBy(withKey(key), ({ date }) => Date.parse(date)));
  return (row: { date: Day }, key: string | number) => {
    if (withKey(String(key)).length === 0) return [];
    const [recordsAt, day] = [daysOf(String(key)), Date.parse(row.date)];
    return LEEWAY.flatMap((offset) => recordsAt(day + offset * DAY_MS)).filter((record) =>
      aboutSameDay(row, record)
    );
  };
}

export function byFingerprint<Known extends KnownRecord>(
  records: readonly Known[]
): (line: Line<unknown>) => readonly Known[] {
  const find = indexBy(records, ({ fingerprint }) => fingerprint);
  return ({ fingerprint }) => find(fingerprint);
}

export const needsCorrecting = ({ heldBack }: Pick<Line<unknown>, 'heldBack'>) =>
  heldBack !== undefined && !MAY_BE_TICKED[heldBack];

/** Of the others, a mismatch is judged afresh here, and a part with no count is billed as read. */
const DOUBTS_OF_FIGURES = new Set<ReadLine<unknown>['doubt']>([
  'doubtful',
  'side_unsure',
  'kind_unsure',
  'currency_unsure',
  'model_disagrees',
]);

/** Its figures may be wrong, so it waits for the user's tick or correction. */
export const isDoubted = ({ doubt }: Pick<Line<unknown>, 'doubt'>) => DOUBTS_OF_FIGURES.has(doubt);

export const isIncluded = (line: Line<unknown>) =>
  !needsCorrecting(line) && (line.chosen ?? !(line.duplicate ?? line.heldBack ?? isDoubted(line)));

/** Pairs rows with records by each matcher in turn, those of one day first. A record absorbs one row. */
export function judgeLines<Row extends { date: Day }, Known extends KnownRecord>(
  lines: readonly Line<Row>[],
  matchers: readonly Matcher<Row, Known>[]
): JudgedLine<Row, Known>[] {
  const matches = new Map<Line<Row>, { match: Known; duplicate: Duplicate }>();
  const taken = new Set<Known>();
  for (const [duplicate, candidatesOf] of matchers) {
    const open = lines
      .filter((line) => !line.duplicate && !matches.has(line))
      .map((line) => ({ line, candidates: candidatesOf(line) }));
    for (const anyDay of [false, true]) {
      for (const { line, candidates } of open) {
        const match = candidates.find(
          (record) => !taken.has(record) && (anyDay || record.date === line.row.date)
        );
        if (!match || matches.has(line)) continue;
        taken.add(match);
        matches.set(line, { match, duplicate });
      }
    }
  }
  return lines.map((line) => {
    const found = matches.get(line);
    const replaces = line.corrected && found?.match.fingerprint === line.fingerprint;
    const judged = withFields(line, replaces ? { replaces: found.match } : (found ?? {}));
    return Object.assign(judged, { included: isIncluded(judged) });
  });
}

/** The record that a sound row, by being left out, is taken to be. */
export const confirmedBy = <Known>(line: JudgedLine<unknown, Known>) =>
  line.included || needsCorrecting(line) ? undefined : line.match;

/** Gives a row the same id on every device, and never that of a record which is there already. */
export function importMarker(records: readonly { id: string }[], importBatchId: string) {
  const taken = new Set(records.map(({ id }) => id));
  return ({ fingerprint }: Line<unknown>) => {
    let id = repeatableId(fingerprint, '');
    while (taken.has(id)) id = repeatableId(id);
    return { id, fingerprint, importBatchId };
  };
}

export type LineGroup = 'fresh' | 'toCheck' | 'leftOut';

/** Ticking a row does not move it to another group. */
export function groupOf({ duplicate, heldBack, doubt }: Line<unknown>): LineGroup {
  if (duplicate === 'recorded') return 'leftOut';
  return (duplicate ?? heldBack ?? doubt) ? 'toCheck' : 'fresh';
}

/** The payment of an unrecorded statement belongs in no record, unless it was misread. */
const isRightlyOut = (line: JudgedLine<unknown>) =>
  line.heldBack === 'untracked' && !isDoubted(line);

/** The rows that the records would lack, though the user never chose to leave them out. */
export const unresolvedLines = (lines: readonly JudgedLine<unknown>[]) =>
  lines.filter(
    (line) => !line.included && !line.duplicate && line.chosen !== false && !isRightlyOut(line)
  );

export const isAllRecorded = (lines: readonly JudgedLine<unknown>[]) =>
  lines.every(({ included, duplicate }) => included || duplicate);

/** Each row with the gravest warning that points at it. */
export function readLines<Row>(
  rows: readonly Row[],
  warnings: readonly ReadingWarning[],
  list: 'row' | 'event' = 'row'
): ReadLine<Row>[] {
  const about = indexBy(warnings, (warning) => warning[list]);
  return rows.map((row, index) => {
    const codes = about(index).map(({ code }) => code);
    const doubts = codes.filter((code) => code !== 'unknown_code');
    const [doubt = doubts[0], ...others] = uniq(doubts.filter((doubt) => isDoubted({ doubt })));
    return {
      row,
      doubt,
      otherDoubts: others.length > 0 ? others : undefined,
      unknownCode: doubts.length < codes.length,
    };
  });
}
