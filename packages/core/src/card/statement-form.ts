import { z } from 'zod';
import { addDays, daysBetween, type Day } from '../calendar';
import {
  dayField,
  kurusField,
  kurusText,
  optionalField,
  underField,
  type Proposals,
} from '../form';
import type { Kurus } from '../money';
import type { CardLedger } from './ledger';
import type { CardStatement } from './records';
import type { CutStatement } from './statements';

const MOST_PRINTED_DAYS_TO_PAY = 45;

export const isDueAfter = (cutDate: Day, dueDate: Day) =>
  dueDate > cutDate && daysBetween(cutDate, dueDate) <= MOST_PRINTED_DAYS_TO_PAY;

export const minimumWithinDebt = z.refine<{ debt?: Kurus; minPayment?: Kurus }>(
  ({ debt = 0, minPayment = 0 }) => minPayment <= debt,
  underField('minPayment', 'cards:errors.aboveDebt')
);

export const printedStatementForm = ({ calendar, today }: Pick<CardLedger, 'calendar' | 'today'>) =>
  z
    .object({
      side: z.enum(['debt', 'credit']),
      debt: kurusField({ allowZero: true }),
      minPayment: optionalField(kurusField({ allowZero: true })),
      cutDate: dayField({ notAfter: today }),
      dueDate: dayField(),
      nextCutDate: optionalField(dayField()),
      nextDueDate: optionalField(dayField()),
    })
    .check(minimumWithinDebt)
    .refine(
      ({ cutDate, dueDate }) => isDueAfter(cutDate, dueDate),
      underField('dueDate', 'cards:errors.dueDate')
    )
    .refine(
      ({ cutDate, nextCutDate }) =>
        !nextCutDate || calendar.periodOfCut(nextCutDate) === calendar.periodOfCut(cutDate) + 1,
      underField('nextCutDate', 'cards:errors.nextCut')
    )
    .refine(
      ({ cutDate, nextCutDate, nextDueDate }) =>
        !nextDueDate ||
        isDueAfter(nextCutDate ?? calendar.cutDate(calendar.periodOfCut(cutDate) + 1), nextDueDate),
      underField('nextDueDate', 'cards:errors.dueDate')
    )
    .transform(({ side, ...entry }) =>
      side === 'credit' ? { ...entry, debt: 0 - entry.debt, minPayment: 0 } : entry
    );

export const printedStatementValues = ({
  printed,
  cutDate,
  dueDate,
}: CutStatement): z.input<ReturnType<typeof printedStatementForm>> => ({
  side: printed && printed.debt < 0 ? 'credit' : 'debt',
  debt: kurusText(printed?.debt),
  minPayment: kurusText(printed?.minPayment),
  cutDate,
  dueDate,
  nextCutDate: printed?.nextCutDate ?? '',
  nextDueDate: printed?.nextDueDate ?? '',
});

type PrintedValues = ReturnType<typeof printedStatementValues>;

/** A due date follows its cut date, unless it was saved as another day than the usual one. */
export function printedStatementProposals(
  { card }: CardLedger,
  edited?: CardStatement
): Proposals<PrintedValues> {
  const after = (cut: 'cutDate' | 'nextCutDate') => ({
    from: [cut],
    value: (values: PrintedValues) =>
      dayField().safeParse(values[cut]).success && addDays(values[cut], card.dueOffsetDays),
    wasTaken: edited ? undefined : true,
  });
  return { dueDate: after('cutDate'), nextDueDate: after('nextCutDate') };
}
