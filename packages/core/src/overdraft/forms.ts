import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  kurusField,
  onceFieldsPass,
  requiredLabelField,
  underField,
  wholeNumberField,
} from '../form';
import { monthlyRateField } from '../loan';
import { MOVEMENT_KINDS, netDrawn, type Movement, type OverdraftUsage } from './usage';

type Line = Omit<Movement, 'id'>;

/** Zero, or the furthest that the balance stood below zero at the end of any day. */
const deepestCredit = (log: readonly Line[]) =>
  Math.min(0, ...log.map(({ date }) => netDrawn(log.filter((line) => line.date <= date))));

/** Whether a change to the log would repay, on some day, more than had been drawn by then. */
export const overpays = (before: readonly Line[], after: readonly Line[]) =>
  deepestCredit(after) < deepestCredit(before);

export const overdraftCostForm = z.object({
  used: kurusField({ allowZero: true }),
  monthlyRate: monthlyRateField,
  statementDay: wholeNumberField(1, 31),
});

export const overdraftForm = overdraftCostForm
  .extend({ bank: requiredLabelField, limit: kurusField() })
  .refine(({ used, limit }) => used <= limit, underField('used', 'overdrafts:errors.aboveLimit'));

export function movementForm(
  { overdraft, movements, used }: OverdraftUsage,
  today: Day,
  editedId?: string
) {
  const others = movements.filter(({ id }) => id !== editedId);
  return z
    .object({
      kind: z.enum(MOVEMENT_KINDS),
      amount: kurusField(),
      date: dayField({ notAfter: today }),
    })
    .superRefine((line, context) => {
      const log = [...others, line];
      const refuse = (reason: string) =>
        context.addIssue({
          code: 'custom',
          path: ['amount'],
          message: `overdrafts:errors.${reason}`,
        });
      if (netDrawn(log) > Math.max(overdraft.limit, used)) refuse('aboveLimit');
      if (overpays(movements, log)) refuse(line.kind === 'draw' ? 'alreadyRepaid' : 'aboveUsed');
    }, onceFieldsPass);
}
