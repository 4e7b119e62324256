import { z } from 'zod';
import { daysBetween } from '../calendar';
import { labelSchema } from '../record';
import { daySchema } from '../schema';
import {
  amount,
  cardRowKind,
  common,
  lineNumber,
  type ReadingField,
  type ReadingWarning,
} from './common';
import { gapToPrintedTotal } from './sums';

const partNumber = z.int().min(1).max(99);

/** `amount` is what this document bills. `part` comes without `parts` when no count is printed. */
export const cardRowSchema = z.object({
  line: lineNumber,
  date: daySchema,
  description: labelSchema,
  amount: amount.positive(),
  kind: cardRowKind,
  part: partNumber.optional(),
  parts: partNumber.optional(),
  /** For a part that bears its billing date and prints its purchase's date as well. */
  purchaseDate: daySchema.optional(),
  /** On a first part: the printed price, where it is not `parts` times `amount`. */
  purchaseAmount: amount.positive().optional(),
});
export type CardRow = z.infer<typeof cardRowSchema>;

const cardDocument = {
  ...common,
  rows: z.array(cardRowSchema),
  /** The date that this issuer puts on a later part, where its habit is known. */
  partsDatedBy: z.enum(['purchase', 'billing']).optional(),
};

export const statementReadingSchema = z.object({
  docType: z.literal('cardStatement'),
  ...cardDocument,
});
export const midPeriodReadingSchema = z.object({
  docType: z.literal('midPeriod'),
  ...cardDocument,
});
export type CardReading = z.infer<typeof statementReadingSchema | typeof midPeriodReadingSchema>;

const STATEMENT_NEEDS = ['periodDebt', 'minPayment', 'dueDate', 'cutDate'] as const;

/** Wider than any bank's practice, so that only a misreading falls outside. */
const MAX_DAYS_TO_PAY = 25;
const MAX_DAYS_IN_PERIOD = 45;
const MAX_DAYS_TO_POST = 100;
const LEAST_MINIMUM_SHARE = 0.05;

function* headFaults({ fields }: CardReading): Generator<ReadingWarning> {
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
}

function* dateFaults({ fields: { cutDate }, rows }: CardReading): Generator<ReadingWarning> {
  for (const [row, { date, part = 1 }] of rows.entries()) {
    const age = cutDate ? daysBetween(date, cutDate) : 0;
    // A part dated before this period bears its purchase's date, which must leave room for the rest.
    const isTooRecent = age > MAX_DAYS_IN_PERIOD && age < 28 * (part - 2);
    if (age < 0 || isTooRecent || age > 31 * (part - 1) + MAX_DAYS_TO_POST)
      yield { code: 'doubtful', row };
  }
}

/** The interest and taxes on a part are billed once, so they need no count of their own. */
const isChargeOnPart = ({ kind, date, part, parts }: CardRow, rows: readonly CardRow[]) =>
  kind === 'fee' &&
  !parts &&
  rows.some((row) => row.parts && row.part === part && row.date === date);

function* listFaults(reading: CardReading, total: ReadingField): Generator<ReadingWarning> {
  if (!reading.last4) yield { code: 'missing', field: 'last4' };
  const gap = gapToPrintedTotal(reading.fields, reading.rows);
  if (gap) yield { code: 'sum_mismatch', field: total, gap: gap / 100 };
  for (const [row, billed] of reading.rows.entries()) {
    const { part = 0, parts = 0 } = billed;
    if ((part > parts && !isChargeOnPart(billed, reading.rows)) || (parts > 0 && part === 0))
      yield { code: 'parts_unknown', row };
  }
}

export const statementFaults = (reading: CardReading) => [
  ...headFaults(reading),
  ...dateFaults(reading),
  ...listFaults(reading, 'periodDebt'),
];

export const midPeriodFaults = (reading: CardReading) => [...listFaults(reading, 'periodSpending')];
