// The ways a bank tells what a plan's parts are, shared by the forms that make a plan.
import { isEqual, range, sum, uniq } from 'es-toolkit';
import { z } from 'zod';
import { decimalField, kurusField, kurusText, optionalField } from '../form';
import type { Kurus } from '../money';
import { evenParts, monthlyRateOf, type PartTerms } from './parts';

export const PRICINGS = ['none', 'monthlyRate', 'part', 'cost', 'parts'] as const;

/** Over three times the legal ceiling, so more than this is a slip of the finger. */
const HIGHEST_MONTHLY_RATE = 15;

export const pricingFields = z.discriminatedUnion('pricing', [
  z.object({ pricing: z.literal('none') }),
  z.object({
    pricing: z.literal('monthlyRate'),
    monthlyRate: decimalField({ max: HIGHEST_MONTHLY_RATE, decimals: 4 }),
  }),
  z.object({ pricing: z.literal('part'), part: kurusField() }),
  z.object({ pricing: z.literal('cost'), cost: kurusField({ allowZero: true }) }),
  z.object({
    pricing: z.literal('parts'),
    parts: z.array(z.string().default('').pipe(optionalField(kurusField()))),
  }),
]);

export type PricingEntry = z.output<typeof pricingFields>;

export interface PricingValues extends Record<'monthlyRate' | 'part' | 'cost', string> {
  pricing: PricingEntry['pricing'];
  /** One left empty is the same as the one before. */
  parts: string[];
}

function bankParts(entry: PricingEntry, principal: Kurus, count: number): Kurus[] | undefined {
  if (entry.pricing === 'part') return range(count).map(() => entry.part);
  if (entry.pricing === 'cost') return evenParts(principal + entry.cost, count);
  if (entry.pricing !== 'parts') return undefined;
  let before = 0;
  return range(count).map((index) => (before = entry.parts[index] ?? before));
}

/** Parts that plain division gives are not stored. */
export function pricedTerms(entry: PricingEntry, { amount, instalments }: PartTerms) {
  const parts = bankParts(entry, Math.abs(amount), instalments)?.map(
    (part) => part * Math.sign(amount)
  );
  return {
    monthlyRate: entry.pricing === 'monthlyRate' && amount > 0 ? entry.monthlyRate : undefined,
    partAmounts: isEqual(parts, evenParts(amount, instalments)) ? undefined : parts,
  };
}

/** What is wrong with the bank's parts, under the field that gave them. */
export function pricingFault({ pricing }: PricingEntry, terms: PartTerms) {
  const path = pricing === 'parts' ? ['pricing'] : [pricing];
  const excess = terms.partAmounts ? sum(terms.partAmounts) - terms.amount : 0;
  if (terms.amount < 0 && excess !== 0) return { path, message: 'cards:errors.partsDiffer' };
  if (excess < 0) return { path, message: 'cards:errors.belowPrincipal' };
  const isTooDear = Number(monthlyRateOf(terms) ?? 0) > HIGHEST_MONTHLY_RATE;
  return isTooDear && { path, message: 'cards:errors.tooDear' };
}

export function pricingValues({
  amount = 0,
  partAmounts = [],
  monthlyRate = '',
}: Partial<PartTerms>): PricingValues {
  const blank = { monthlyRate, part: '', cost: '', parts: [] };
  const total = sum(partAmounts);
  if (partAmounts.length === 0) return { ...blank, pricing: monthlyRate ? 'monthlyRate' : 'none' };
  if (uniq(partAmounts).length === 1)
    return { ...blank, pricing: 'part', part: kurusText(partAmounts[0]) };
  return isEqual(partAmounts, evenParts(total, partAmounts.length))
    ? { ...blank, pricing: 'cost', cost: kurusText(total - amount) }
    : { ...blank, pricing: 'parts', parts: partAmounts.map(kurusText) };
}
