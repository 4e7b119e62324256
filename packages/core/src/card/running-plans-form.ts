// Plans copied from a statement as it prints them: a name, the part's amount and "4 of 9".
import { z } from 'zod';
import type { Day } from '../calendar';
import { kurusField, labelField, optionalField, underField, wholeNumberField } from '../form';
import { MAX_KURUS } from '../money';
import { put, type Write } from '../record';
import type { Period } from './cut-calendar';
import type { CardLedger } from './ledger';
import { pricedTerms, pricingFault } from './pricing-form';
import { MAX_CARD_INSTALMENTS } from './records';
import { firstOwedPeriod, runningAt } from './timing';

export const FINANCED_KINDS = ['purchase', 'cashAdvance', 'restructuring'] as const;

const runningPlanFields = z
  .object({
    description: labelField,
    amount: kurusField(),
    part: wholeNumberField(1, MAX_CARD_INSTALMENTS),
    parts: wholeNumberField(2, MAX_CARD_INSTALMENTS),
    /** Set on a plan that bears interest, whose parts add up to more than is owed. */
    financed: optionalField(z.string().pipe(z.enum(FINANCED_KINDS))),
    principal: optionalField(kurusField()),
  })
  .refine(({ part, parts }) => part <= parts, underField('parts', 'cards:errors.pastLastPart'))
  .refine(({ amount, parts }) => amount * parts <= MAX_KURUS, underField('amount', 'tooLarge'))
  .refine(({ financed, principal }) => !financed || principal, underField('principal', 'required'));

export type RunningPlanEntry = z.output<typeof runningPlanFields>;

function termsOf({ amount, parts, principal }: RunningPlanEntry, date: Day) {
  const terms = { amount: principal ?? amount * parts, instalments: parts, date };
  return { ...terms, ...pricedTerms({ pricing: 'part', part: amount }, terms) };
}

export const BLANK_RUNNING_PLAN = {
  description: '',
  amount: '',
  part: '',
  parts: '',
  financed: '',
  principal: '',
};

const runningPlanRow = (today: Day) =>
  runningPlanFields.transform((plan, context) => {
    const fault = pricingFault({ pricing: 'part', part: plan.amount }, termsOf(plan, today));
    if (fault) context.addIssue({ code: 'custom', ...fault, path: ['principal'] });
    return plan;
  });

/** A row left empty is no plan. */
export const runningPlansForm = (today: Day) =>
  z.object({
    plans: z
      .array(
        z
          .custom<typeof BLANK_RUNNING_PLAN>()
          .transform((row) => (Object.values(row).some(Boolean) ? row : undefined))
          .pipe(runningPlanRow(today).optional())
      )
      .transform((plans) => plans.filter((plan) => plan !== undefined)),
  });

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
  return plans.map((plan) => {
    const { description, part, financed } = plan;
    const { date, firstCut } = runningAt(part, period, calendar);
    return put('CardSpend', {
      ...termsOf(plan, date),
      id: newId(),
      cardId: card.id,
      currency,
      description,
      kind: financed === 'purchase' ? undefined : financed,
      firstCut,
      settledParts: isOwed ? part - 1 : part,
    });
  });
}
