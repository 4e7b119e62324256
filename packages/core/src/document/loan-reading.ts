import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { daysBetween } from '../calendar';
import { LOAN_KINDS } from '../loan';
import { toKurus } from '../money';
import { daySchema } from '../schema';
import { amount, common, lineNumber, type ReadingWarning } from './common';

/** `balance` is the principal left after this instalment. */
export const loanRowSchema = z.object({
  line: lineNumber,
  no: z.int().min(1),
  dueDate: daySchema,
  amount: amount.positive(),
  principal: amount.optional(),
  interest: amount.optional(),
  kkdf: amount.optional(),
  bsmv: amount.optional(),
  /** Insurance or another charge that the instalment includes. */
  charges: amount.optional(),
  balance: amount.optional(),
  paid: z.boolean().optional(),
});
export type LoanRow = z.infer<typeof loanRowSchema>;

export const loanReadingSchema = z.object({
  docType: z.literal('loanPlan'),
  ...common,
  loanKind: z.enum(LOAN_KINDS).optional(),
  rows: z.array(loanRowSchema),
});
export type LoanReading = z.infer<typeof loanReadingSchema>;

/** Banks round each part of an instalment by itself. */
const ROUNDING_KURUS = 2;
/** A month, give or take a due date that was moved past a long holiday. */
const DAYS_APART = { least: 18, most: 43 };

const differ = (printed: number, parts: readonly number[]) =>
  Math.abs(toKurus(printed) - sumBy(parts, (part) => toKurus(part))) > ROUNDING_KURUS;

function addsUp(row: LoanRow, owedBefore: number | undefined) {
  const { amount, interest, kkdf = 0, bsmv = 0, charges = 0, balance } = row;
  const fall = owedBefore === undefined || balance === undefined ? undefined : owedBefore - balance;
  const principal = row.principal ?? fall;
  if (principal === undefined) return true;
  if (fall !== undefined && differ(principal, [fall])) return false;
  return interest === undefined
    ? toKurus(principal) <= toKurus(amount)
    : !differ(amount, [principal, interest, kkdf, bsmv, charges]);
}

/** The second period is a whole month, which some banks count by its days. */
function chargesRate([first, second]: readonly LoanRow[], monthlyRate: number | undefined) {
  if (!monthlyRate || !first?.balance || !second?.interest || !second.principal) return true;
  return Math.abs((100 * second.interest) / first.balance / monthlyRate - 1) < 0.15;
}

export function* loanFaults({ fields, rows }: LoanReading): Generator<ReadingWarning> {
  const columns = (['principal', 'interest', 'balance'] as const).filter((column) =>
    rows.some((row) => row[column] !== undefined)
  );
  for (const [index, row] of rows.entries()) {
    const before = rows[index - 1];
    if (!addsUp(row, before ? before.balance : fields.principal))
      yield { code: 'amount_mismatch', row: index };
    if (columns.some((column) => row[column] === undefined)) yield { code: 'doubtful', row: index };
    const days = before ? daysBetween(before.dueDate, row.dueDate) : DAYS_APART.least;
    if (row.no !== (before?.no ?? 0) + 1 || days < DAYS_APART.least || days > DAYS_APART.most)
      yield { code: 'doubtful', row: index };
  }
  const [first, last] = [rows[0], rows[rows.length - 1]];
  if (fields.principal === undefined && (first?.principal ?? first?.interest) === undefined)
    yield { code: 'missing', field: 'principal' };
  if (!chargesRate(rows, fields.monthlyRate)) yield { code: 'doubtful', field: 'monthlyRate' };
  if (last?.balance) yield { code: 'sum_mismatch', field: 'principal', gap: last.balance };
  if (fields.termMonths !== undefined && fields.termMonths !== last?.no)
    yield { code: 'doubtful', field: 'termMonths' };
  if (fields.startDate && first && fields.startDate >= first.dueDate)
    yield { code: 'doubtful', field: 'startDate' };
}
