// What a reading must satisfy, whoever made it.
import { daysBetween } from '@kesedar/core/calendar';
import {
  gapToPrintedTotal,
  isCardReading,
  tradeAddsUp,
  type CardReading,
  type Reading,
  type ReadingWarning,
  type TradeReading,
} from '@kesedar/core/document';
import { sumBy, uniqBy } from 'es-toolkit';

const STATEMENT_NEEDS = ['periodDebt', 'minPayment', 'dueDate', 'cutDate'] as const;

/** Wider than any bank's practice, so that only a misreading falls outside. */
const MAX_DAYS_TO_PAY = 25;
const MAX_DAYS_IN_PERIOD = 45;
const MAX_DAYS_TO_POST = 100;
const LEAST_MINIMUM_SHARE = 0.05;

function* statementFaults({ fields, rows }: CardReading): Generator<ReadingWarning> {
  const { periodDebt, minPayment, cutDate, dueDate } = fields;
  for (const field of STATEMENT_NEEDS) {
    if (fields[field] === undefined) yield { code: 'missing', field };
  }
  if (periodDebt !== undefined && minPayment) {
    if (minPayment > periodDebt) yield { code: 'minimum_above_debt', field: 'minPayment' };
    if (minPayment < periodDebt * LEAST_MINIMUM_SHARE)
      yield { code: 'doubtful', field: 'minPayment' };
  }
  if (cutDate && dueDate) {
    if (dueDate <= cutDate) yield { code: 'due_before_cut', field: 'dueDate' };
    if (daysBetween(cutDate, dueDate) > MAX_DAYS_TO_PAY)
      yield { code: 'doubtful', field: 'dueDate' };
  }
  for (const [from, field] of [
    [cutDate, 'nextCutDate'],
    [dueDate, 'nextDueDate'],
  ] as const) {
    const next = fields[field];
    if (from && next && (next <= from || daysBetween(from, next) > MAX_DAYS_IN_PERIOD)) {
      yield { code: 'doubtful', field };
    }
  }
  for (const [row, { date, part = 1 }] of rows.entries()) {
    const age = cutDate ? daysBetween(date, cutDate) : 0;
    // A part dated before this period bears its purchase's date, which must leave room for the rest.
    const isTooRecent = age > MAX_DAYS_IN_PERIOD && age < 28 * (part - 2);
    if (age < 0 || isTooRecent || age > 31 * (part - 1) + MAX_DAYS_TO_POST)
      yield { code: 'doubtful', row };
  }
}

function* cardFaults(reading: CardReading): Generator<ReadingWarning> {
  const isStatement = reading.docType === 'cardStatement';
  if (!reading.last4) yield { code: 'missing', field: 'last4' };
  if (isStatement) yield* statementFaults(reading);
  const gap = gapToPrintedTotal(reading.fields, reading.rows);
  if (gap) {
    yield {
      code: 'sum_mismatch',
      field: isStatement ? 'periodDebt' : 'periodSpending',
      gap: gap / 100,
    };
  }
  for (const [row, { part = 0, parts = 0 }] of reading.rows.entries()) {
    if (part > parts || (parts > 0 && part === 0)) yield { code: 'parts_unknown', row };
  }
}

const tradeFaults = ({ rows }: TradeReading) =>
  rows.flatMap((trade, row): ReadingWarning[] =>
    tradeAddsUp(trade) ? [] : [{ code: 'amount_mismatch', row }]
  );

export function checked(reading: Reading): Reading {
  const faults = isCardReading(reading) ? cardFaults(reading) : tradeFaults(reading);
  const warnings = uniqBy([...reading.warnings, ...faults], ({ code, field, row }) =>
    [code, field, row].join()
  );
  return { ...reading, warnings };
}

const WEIGHTS: Partial<Record<ReadingWarning['code'], number>> = {
  doubtful: 1,
  parts_unknown: 1,
  side_unsure: 0,
};

/** For choosing between two readings of one document: 0 is flawless, and more is worse. */
export const faultScore = (reading: Reading | undefined) =>
  reading
    ? sumBy(reading.warnings, ({ code, count = 1 }) => (WEIGHTS[code] ?? 5) * count)
    : Infinity;

export const rowsAddUp = (reading: Reading) =>
  isCardReading(reading) && gapToPrintedTotal(reading.fields, reading.rows) === 0;

/** Nothing can be missing from a flawless reading whose rows give the printed total. */
export const isProvedWhole = (reading: Reading | undefined) =>
  reading !== undefined && rowsAddUp(reading) && faultScore(reading) === 0;
