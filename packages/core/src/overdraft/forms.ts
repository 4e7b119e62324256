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
import { interestBefore, type MovementEntry } from './entry';
import { isInterestKind, MOVEMENT_KINDS, netDrawn, overpaidBy } from './log';
import type { OverdraftUsage } from './usage';

/** The bank's interest may pass the estimate. Beyond this many times it, the amount is a slip. */
const MOST_TIMES_ESTIMATE = 2;

export const overdraftCostForm = z.object({
  used: kurusField({ allowZero: true }),
  monthlyRate: monthlyRateField,
  statementDay: wholeNumberField(1, 31),
});

/** Interest may have taken an edited one over its limit already. */
export const overdraftForm = (today: Day, edited?: OverdraftUsage) =>
  overdraftCostForm
    .extend({
      bank: requiredLabelField,
      limit: kurusField(),
      since: dayField({ notAfter: today }),
      rateSince: dayField({ notAfter: today }).default(today),
    })
    .refine(
      ({ used, limit }) => used <= Math.max(limit, edited?.used ?? 0),
      underField('used', 'overdrafts:errors.aboveLimit')
    );

function entryFault(entry: MovementEntry, usage: OverdraftUsage) {
  const { overdraft, movements, used } = usage;
  const log = [...movements.filter(({ id }) => id !== entry.id), entry];
  if (!isInterestKind(entry.kind) && netDrawn(log) > Math.max(overdraft.limit, used))
    return 'aboveLimit';
  const excess = overpaidBy(movements, log);
  if (entry.kind !== 'payment') return excess > 0 ? 'alreadyRepaid' : undefined;
  const { billed, accrued } = interestBefore(entry, usage);
  return excess > MOST_TIMES_ESTIMATE * (billed.amount + accrued) ? 'aboveUsed' : undefined;
}

export const movementForm = (usage: OverdraftUsage, today: Day, id = '') =>
  z
    .object({
      kind: z.enum(MOVEMENT_KINDS),
      amount: kurusField(),
      date: dayField({ notAfter: today }),
    })
    .superRefine((line, context) => {
      const fault = entryFault({ ...line, id }, usage);
      if (fault)
        context.addIssue({
          code: 'custom',
          path: ['amount'],
          message: `overdrafts:errors.${fault}`,
        });
    }, onceFieldsPass);
