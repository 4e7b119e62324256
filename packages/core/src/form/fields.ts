// Form fields hold text. A number field's text is plain ("1234.5") whatever the screen shows.
import { z } from 'zod';
import type { Day } from '../calendar';
import { Big, MAX_DECIMALS, MAX_KURUS, toDecimal, toKurus, toLira, type Kurus } from '../money';
import { MAX_LABEL_LENGTH } from '../record';
import { daySchema } from '../schema';
import { fieldMessage } from './message';
import { isPlainNumber } from './numbers';

const EARLIEST_DAY = '1900-01-01';
const LATEST_DAY = '2099-12-31';

interface NumberLimits {
  allowZero?: boolean;
  allowNegative?: boolean;
  max?: Big.BigSource;
  decimals?: number;
}

/** Zeros count: "3.000" in an amount is three thousand written with the wrong mark. */
export function precisionFault(text: string, decimals: number) {
  if ((text.split('.')[1] ?? '').length <= decimals) return undefined;
  if (decimals === 0) return 'notWhole';
  return decimals === 2 ? 'tooPreciseAmount' : fieldMessage('tooPrecise', { decimals });
}

const MAX_LIRA = toLira(MAX_KURUS);

function numberFault(
  text: string,
  { allowZero, allowNegative, max, decimals = MAX_DECIMALS }: NumberLimits
) {
  if (text === '') return 'required';
  if (!isPlainNumber(text) || !/\d/.test(text)) return 'notANumber';
  const value = allowNegative ? new Big(text).abs() : new Big(text);
  if (allowZero ? value.lt(0) : value.lte(0)) return allowZero ? 'negative' : 'notPositive';
  if (value.gt(max ?? MAX_LIRA)) return 'tooLarge';
  return precisionFault(text, decimals);
}

const checkedText = (faultOf: (text: string) => string | undefined) =>
  z.string('required').superRefine((text, context) => {
    const message = faultOf(text);
    if (message) context.addIssue({ code: 'custom', message });
  });

export const decimalField = (limits: NumberLimits = {}) =>
  checkedText((text) => numberFault(text, limits)).transform((text) => toDecimal(text));

export const kurusField = (limits: NumberLimits = {}) =>
  decimalField({ decimals: 2, ...limits }).transform((lira) => toKurus(lira));

/** An amount as a form field holds it: without its sign, and without kuruş when there are none. */
export const kurusText = (amount: Kurus | undefined) =>
  amount === undefined ? '' : toLira(Math.abs(amount)).replace('.00', '');

export const wholeNumberField = (min: number, max: number) =>
  checkedText((text) => {
    const fits = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
    return fits ? undefined : fieldMessage('outOfRange', { min, max });
  }).transform(Number);

export const dayField = ({ notAfter }: { notAfter?: Day } = {}) =>
  checkedText((day) => {
    if (!daySchema.safeParse(day).success || day < EARLIEST_DAY || day > LATEST_DAY)
      return 'notADate';
    return notAfter && day > notAfter ? 'tooLate' : undefined;
  });

export const labelField = z
  .string('required')
  .trim()
  .max(MAX_LABEL_LENGTH, fieldMessage('tooLong', { max: MAX_LABEL_LENGTH }));

export const requiredLabelField = labelField.min(1, 'required');

/** Lets a field be left empty, which gives `undefined`. */
export const optionalField = <Output>(field: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((text): string | undefined => text || undefined)
    .pipe(field.optional());

/** For a rule across fields, which has to wait until each field passes. */
export const onceFieldsPass = { when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };

/** Puts the message of a rule across fields under one of them. */
export const underField = (field: string, error: string) => ({
  path: [field],
  error,
  ...onceFieldsPass,
});
