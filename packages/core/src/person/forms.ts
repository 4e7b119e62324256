import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  kurusField,
  labelField,
  optionalField,
  requiredLabelField,
  underField,
} from '../form';
import { unitOf } from '../market';
import type { PersonLedger } from './ledger';
import { DEBT_DIRECTIONS } from './records';

export const METAL_UNITS = [
  'gram-gold',
  'quarter-gold',
  'half-gold',
  'full-gold',
  'ata-gold',
  'resat-gold',
  'bracelet-22k',
  'gram-silver',
] as const;

/** What people lend each other, the commonest first. */
export const PERSON_DEBT_UNITS = ['try', 'usd', 'eur', ...METAL_UNITS, 'gbp', 'chf'];

/** A million grams or coins, so that the value in kuruş stays a whole number that sums exactly. */
const MAX_IN_METAL = 1_000_000_00;

const isWholeIfCoins = (unit: string, amount: number) =>
  unitOf(unit) !== 'piece' || amount % 100 === 0;

/** An edit has to leave room for the repayments already made. */
export function personDebtForm(today: Day, edited?: PersonLedger) {
  const { repaid = 0, repayments = [] } = edited ?? {};
  return z
    .object({
      direction: z.enum(DEBT_DIRECTIONS),
      person: requiredLabelField,
      unit: z
        .string()
        .refine((unit) => repaid === 0 || unit === edited?.debt.unit, 'persons:errors.unitFixed'),
      amount: kurusField().refine((amount) => amount >= repaid, 'persons:errors.belowRepaid'),
      date: dayField({ notAfter: today }).refine(
        (day) => repayments.every(({ date }) => date >= day),
        'persons:errors.afterRepayment'
      ),
      dueDate: optionalField(dayField()),
      note: labelField.transform((note) => note || undefined),
    })
    .refine(({ unit, amount }) => isWholeIfCoins(unit, amount), underField('amount', 'notWhole'))
    .refine(
      ({ unit, amount }) => unitOf(unit) === 'money' || amount <= MAX_IN_METAL,
      underField('amount', 'tooLarge')
    )
    .refine(
      ({ date, dueDate }) => !dueDate || dueDate >= date,
      underField('dueDate', 'persons:errors.beforeDebt')
    );
}

export function personRepaymentForm(
  { debt, left, repayments }: PersonLedger,
  today: Day,
  editedId?: string
) {
  const most = left.amount + (repayments.find(({ id }) => id === editedId)?.amount ?? 0);
  return z.object({
    amount: kurusField()
      .refine((amount) => isWholeIfCoins(debt.unit, amount), 'notWhole')
      .refine((amount) => amount <= most, 'persons:errors.aboveLeft'),
    date: dayField({ notAfter: today }).refine(
      (day) => day >= debt.date,
      'persons:errors.beforeDebt'
    ),
  });
}
