import { z } from 'zod';
import type { Day } from '../calendar';
import type { LoanReading, LoanRow } from '../document';
import { dayField, labelField, optionalField, wholeNumberField } from '../form';
import { LOAN_KINDS, MAX_LOAN_MONTHS, type Loan } from '../loan';
import { figureField, figureText } from './row-fields';

export const LOAN_ROW_PARTS = [
  'principal',
  'interest',
  'kkdf',
  'bsmv',
  'charges',
  'balance',
] as const;

const part = optionalField(figureField({ decimals: 2, allowZero: true }));

export const loanRowForm = z.object({
  no: wholeNumberField(1, MAX_LOAN_MONTHS),
  dueDate: dayField(),
  amount: figureField({ decimals: 2 }),
  ...{ principal: part, interest: part, kkdf: part, bsmv: part, charges: part, balance: part },
});

export const loanRowValues = (row: Partial<LoanRow>) => ({
  no: figureText(row.no),
  dueDate: row.dueDate ?? '',
  amount: figureText(row.amount, 2),
  principal: figureText(row.principal, 2),
  interest: figureText(row.interest, 2),
  kkdf: figureText(row.kkdf, 2),
  bsmv: figureText(row.bsmv, 2),
  charges: figureText(row.charges, 2),
  balance: figureText(row.balance, 2),
});

/** What is left empty follows from the rows. */
export const loanFiguresForm = (rowCount: number) =>
  z.object({
    /** Empty for a new loan. */
    loanId: z.string(),
    name: labelField,
    kind: z.enum(LOAN_KINDS),
    principal: optionalField(figureField({ decimals: 2 })),
    monthlyRate: optionalField(figureField({ max: 100, decimals: 4, allowZero: true })),
    startDate: optionalField(dayField()),
    paid: wholeNumberField(0, rowCount),
  });
export type LoanFigures = z.output<ReturnType<typeof loanFiguresForm>>;

/** The rows that the bank marks as paid, or where it marks none, those whose day has passed. */
function paidCount({ rows }: LoanReading, today: Day) {
  const marked = rows.findLastIndex(({ paid }) => paid) + 1;
  return marked || rows.filter(({ dueDate, paid }) => paid ?? dueDate < today).length;
}

export const loanFiguresValues = (reading: LoanReading, loan: Loan | undefined, today: Day) => ({
  loanId: loan?.id ?? '',
  name: loan?.name ?? reading.bank ?? '',
  kind: loan?.kind ?? reading.loanKind ?? 'personal',
  principal: figureText(reading.fields.principal, 2),
  monthlyRate: figureText(reading.fields.monthlyRate, 4),
  startDate: reading.fields.startDate ?? loan?.startDate ?? '',
  paid: String(paidCount(reading, today)),
});
