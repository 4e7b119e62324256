// Two readings of one document: the better is kept, and wherever they differ is flagged.
import {
  checked,
  type LeftOutReason,
  type Reading,
  type ReadingField,
  type ReadingWarning,
} from '@kesedar/core/document';
import { isUndefined, omitBy } from 'es-toolkit';
import { FAULT, faultScore, rowsAddUp } from './checks';

type AnyRow = Reading['rows'][number];

const FIGURES = ['amount', 'kind', 'side', 'quantity', 'unitPrice', 'unitCost', 'balance'];
/** Descriptions are left out: two readers seldom spell a merchant alike. */
const DETAILS = [...FIGURES, 'date', 'dueDate', 'part', 'parts', 'symbol', 'fee', 'currency'];

const valuesOf = (keys: readonly string[]) => (row: Partial<Record<string, unknown>>) =>
  keys.map((key) => row[key] || '').join();
const figuresOf = valuesOf(FIGURES);
const detailsOf = valuesOf(DETAILS);

/** For each row, whether the other reading has it too; and the other's rows that are left over. */
function pairRows(rows: readonly AnyRow[], others: readonly AnyRow[]) {
  const left = others.map((row) => ({ row, details: detailsOf(row) }));
  const agreed = rows.map(detailsOf).map((wanted) => {
    const index = left.findIndex(({ details }) => details === wanted);
    return index >= 0 && left.splice(index, 1).length > 0;
  });
  return { agreed, leftOver: left.map(({ row }) => row) };
}

const SET_ASIDE = new Set<LeftOutReason>(['cancelled', 'pending', 'no_amount', 'repeated']);

/** The transactions that a reading takes, or leaves out for a reason that the document gives. */
const linesExplained = (reading: Reading) =>
  reading.rows.length +
  (('events' in reading && reading.events?.length) || 0) +
  (reading.leftOut ?? []).filter(({ reason }) => SET_ASIDE.has(reason)).length;

/** Rows that give the printed total come first. Then a line missed counts like a failed check. */
function beats(one: Reading, other: Reading) {
  if (rowsAddUp(one) !== rowsAddUp(other)) return rowsAddUp(one);
  const merit = (reading: Reading) => FAULT * linesExplained(reading) - faultScore(reading);
  return merit(one) > merit(other);
}

/** A figure that was faint and also contradicts another is no witness against a second reading. */
function isRefuted(field: ReadingWarning['field'], { warnings }: Reading) {
  const codes = warnings.filter((warning) => warning.field === field).map(({ code }) => code);
  return (
    codes.includes('doubtful') &&
    (codes.includes('minimum_above_debt') || codes.includes('due_before_cut'))
  );
}

export function betterOf(
  first: Reading | undefined,
  second: Reading | undefined,
  code: 'doubtful' | 'model_disagrees'
): Reading | undefined {
  if (!first || !second) return first ?? second;
  const [kept, other] = beats(second, first) ? [second, first] : [first, second];
  if (kept.docType !== other.docType) return { ...kept, warnings: [...kept.warnings, { code }] };

  const [own, theirs] = [kept, other].map(({ fields, last4 }) => ({ ...fields, last4 }));
  const differing = (Object.keys({ ...own }) as (ReadingField | 'last4')[]).filter(
    (field) =>
      own?.[field] !== undefined &&
      (theirs?.[field] ?? own[field]) !== own[field] &&
      !isRefuted(field, other)
  );
  const { agreed, leftOver } = pairRows(kept.rows, other.rows);
  // A second pass that misread an amount says nothing against rows that add up.
  const isContested = (row: AnyRow) =>
    code === 'doubtful' && rowsAddUp(kept)
      ? leftOver.some((rival) => figuresOf(rival) === figuresOf(row))
      : other.rows.length > 0;
  const flags: ReadingWarning[] = [
    ...differing.map((field) => ({ code, field })),
    ...kept.rows.flatMap((row, index) =>
      !agreed[index] && isContested(row) ? { code, row: index } : []
    ),
    ...(other.rows.length > kept.rows.length ? [{ code }] : []),
  ];

  // Gaps are filled from the other reading, so the checks that depend on them are made again.
  const remaining = kept.warnings.filter(({ code, field }) =>
    code === 'missing' ? field && theirs?.[field] === undefined : code !== 'sum_mismatch'
  );
  const borrowed = other.warnings.filter(
    (warning) => warning.code === 'doubtful' && warning.field && own?.[warning.field] === undefined
  );
  return checked({
    ...kept,
    bank: first.bank ?? second.bank,
    questions: first.questions,
    ...('partsDatedBy' in first && { partsDatedBy: first.partsDatedBy }),
    last4: kept.last4 ?? other.last4,
    fields: { ...other.fields, ...omitBy(kept.fields, isUndefined) },
    foreign: kept.foreign ?? other.foreign,
    warnings: [...remaining, ...borrowed, ...flags],
  });
}
