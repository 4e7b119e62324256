// Plans copied from a statement as it prints them: a name, the part's amount and "4 of 9".
import { z } from 'zod';
import { kurusField, labelField, underField, wholeNumberField } from '../form';
import { MAX_KURUS } from '../money';
import { put, type Write } from '../record';
import type { Period } from './cut-calendar';
import type { CardLedger } from './ledger';
import { MAX_CARD_INSTALMENTS } from './records';
import { firstOwedPeriod, runningAt } from './timing';

const runningPlanFields = z
  .object({
    description: labelField,
    amount: kurusField(),
    part: wholeNumberField(1, MAX_CARD_INSTALMENTS),
    parts: wholeNumberField(2, MAX_CARD_INSTALMENTS),
  })
  .refine(({ part, parts }) => part <= parts, underField('parts', 'cards:errors.pastLastPart'))
  .refine(({ amount, parts }) => amount * parts <= MAX_KURUS, underField('amount', 'tooLarge'));

export const BLANK_RUNNING_PLAN = { description: '', amount: '', part: '', parts: '' };

/** A row left empty is no plan. */
export const runningPlansForm = z.object({
  plans: z
    .array(
      z
        .custom<typeof BLANK_RUNNING_PLAN>()
        .transform((row) => (Object.values(row).some(Boolean) ? row : undefined))
        .pipe(runningPlanFields.optional())
    )
    .transform((plans) => plans.filter((plan) => plan !== undefined)),
});

export type RunningPlanEntry = z.output<typeof runningPlanFields>;

/** What these plans will still bill after the statement they were copied from. */
export const leftOfPlans = (plans: readonly RunningPlanEntry[]) =>
  plans.reduce((left, { amount, part, parts }) => left + amount * (parts - part), 0);

/** The plans of a period's statement, by default the closed one. */
export function addRunningPlans(
  ledger: CardLedger,
  plans: readonly RunningPlanEntry[],
  newId: () => string,
  period: Period = ledger.closedStatement.period
): Write[] {
  const { card, currency, calendar } = ledger;
  const isOwed = calendar.printed(period) ?? period >= firstOwedPeriod(ledger);
  return plans.map(({ description, amount, part, parts }) =>
    put('CardSpend', {
      ...runningAt(part, period, calendar),
      id: newId(),
      cardId: card.id,
      currency,
      description,
      amount: amount * parts,
      instalments: parts,
      settledParts: isOwed ? part - 1 : part,
    })
  );
}
