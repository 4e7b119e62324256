import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { addDays, daysBetween, type Day } from '../calendar';
import {
  dayField,
  kurusField,
  kurusText,
  labelField,
  optionalField,
  requiredLabelField,
  underField,
  wholeNumberField,
  type Proposals,
} from '../form';
import { workingDayFrom } from '../regulation';
import { cutCalendar } from './cut-calendar';
import type { CardLedger } from './ledger';
import { cardSchema, last4Schema, type Card } from './records';
import { runningPlansForm } from './running-plans-form';
import { isDueAfter, minimumWithinDebt } from './statement-form';
import {
  cycleOfDates,
  LAST_CUT_DAY,
  MOST_DAYS_TO_PAY,
  possibleNextCuts,
  USUAL_DAYS_TO_PAY,
} from './terms';

/** A cut moves this far for holidays and short months. */
const MOST_DRIFT_DAYS = 7;

const isLast4 = (text: string) => last4Schema.safeParse(text).success;

export const cardForm = z.object({
  name: requiredLabelField,
  bank: labelField,
  last4: z.string().trim().refine(isLast4, 'cards:errors.last4'),
  otherLast4: z
    .string()
    .transform((text) => uniq(text.split(/[\s,.;]+/).filter(Boolean)))
    .refine(
      (list) => cardSchema.shape.otherLast4.safeParse(list).success,
      'cards:errors.otherLast4'
    ),
  limit: kurusField(),
  sharesLimitWith: optionalField(z.string()),
  cutDay: wholeNumberField(1, LAST_CUT_DAY),
  monthEnd: optionalField(wholeNumberField(LAST_CUT_DAY + 1, 31)),
  dueOffsetDays: wholeNumberField(1, MOST_DAYS_TO_PAY),
});

export type CardEntry = z.output<typeof cardForm>;
export type CardValues = z.input<typeof cardForm>;

export const cycleForm = cardForm.pick({ cutDay: true, monthEnd: true, dueOffsetDays: true });

export const cardFormValues = (card: Partial<Card> = {}): CardValues => ({
  name: card.name ?? '',
  bank: card.bank ?? '',
  last4: card.last4 ?? '',
  otherLast4: card.otherLast4?.join(', ') ?? '',
  limit: kurusText(card.limit),
  sharesLimitWith: card.sharesLimitWith ?? '',
  cutDay: String(card.cutDay ?? ''),
  monthEnd: String(card.monthEnd ?? ''),
  dueOffsetDays: String(card.dueOffsetDays ?? USUAL_DAYS_TO_PAY),
});

/** A new cycle is the bank's change from the next cut, or corrects what was typed at first. */
export const editCardForm = cardForm.extend({ newCycle: z.enum(['change', 'correction']) });

export type CardEdit = z.output<typeof editCardForm>;

/** Once something has been paid under a cycle, it was probably the true one. */
export const editCardValues = (
  { card, limit, payments }: CardLedger,
  canCorrect: boolean
): z.input<typeof editCardForm> => ({
  ...cardFormValues({ ...card, limit }),
  newCycle: canCorrect && payments.length === 0 ? 'correction' : 'change',
});

function isNearCutDay({ cutDate, ...cycle }: CardEntry & { cutDate?: Day }) {
  const { usualCut, periodOfCut } = cutCalendar(cycle);
  return (
    !cutDate || Math.abs(daysBetween(cutDate, usualCut(periodOfCut(cutDate)))) <= MOST_DRIFT_DAYS
  );
}

const dayOf = (text: string) => dayField().safeParse(text).data;

/** The next cuts to choose from, when this one does not show the cut day. */
export function nextCutChoices(cutDate = '') {
  const cuts = dayOf(cutDate) ? possibleNextCuts(cutDate) : [];
  return cuts.length > 1 ? cuts : [];
}

/** A card with its last statement and the plans on it, all of which can be left out. */
export const newCardForm = (today: Day) =>
  cardForm
    .extend({
      cutDate: optionalField(dayField({ notAfter: today })),
      dueDate: optionalField(dayField()),
      nextCutDate: z.string(),
      debt: optionalField(kurusField({ allowZero: true })),
      minPayment: optionalField(kurusField({ allowZero: true })),
      /** How much of the debt has been paid since the cut. */
      paid: z.enum(['nothing', 'minimum', 'all']),
      ...runningPlansForm(today).shape,
    })
    .check(minimumWithinDebt)
    .refine(
      ({ cutDate, dueDate }) => !cutDate || !dueDate || isDueAfter(cutDate, dueDate),
      underField('dueDate', 'cards:errors.dueDate')
    )
    .refine(({ cutDate, dueDate }) => cutDate ?? !dueDate, underField('cutDate', 'required'))
    .refine(
      ({ cutDate, nextCutDate }) => {
        const choices = nextCutChoices(cutDate);
        return choices.length === 0 || choices.includes(nextCutDate);
      },
      underField('nextCutDate', 'required')
    )
    .refine(isNearCutDay, underField('cutDate', 'cards:errors.farFromCutDay'));

export type NewCardEntry = z.output<ReturnType<typeof newCardForm>>;
export type NewCardValues = z.input<ReturnType<typeof newCardForm>>;

export const newCardValues = (): NewCardValues => ({
  ...cardFormValues(),
  cutDate: '',
  dueDate: '',
  nextCutDate: '',
  debt: '',
  minPayment: '',
  paid: 'nothing',
  plans: [],
});

function printedCycle(values: NewCardValues) {
  const [cutDate, dueDate] = [dayOf(values.cutDate), dayOf(values.dueDate)];
  return cutDate && dueDate ? cycleOfDates({ ...values, cutDate, dueDate }) : undefined;
}

/** A card that joins another's limit takes that limit. */
export const limitProposal = (cards: readonly Card[], own?: Card) => ({
  from: ['sharesLimitWith'] as const,
  value: ({ sharesLimitWith }: CardValues) =>
    kurusText((cards.find(({ id }) => id === sharesLimitWith) ?? own)?.limit),
  wasTaken: true,
});

/** The cycle follows from the statement's dates. */
export const newCardProposals = (cards: readonly Card[]): Proposals<NewCardValues> => ({
  limit: limitProposal(cards),
  dueDate: {
    from: ['cutDate'],
    value: ({ cutDate }) => dayOf(cutDate) && workingDayFrom(addDays(cutDate, USUAL_DAYS_TO_PAY)),
  },
  monthEnd: {
    from: ['cutDate', 'nextCutDate'],
    value: (values) => printedCycle(values)?.monthEnd?.toString(),
  },
  cutDay: {
    from: ['cutDate', 'monthEnd'],
    value: (values) => (values.monthEnd ? LAST_CUT_DAY : printedCycle(values)?.cutDay)?.toString(),
  },
  dueOffsetDays: {
    from: ['cutDate', 'dueDate'],
    value: (values) => String(printedCycle(values)?.dueOffsetDays ?? USUAL_DAYS_TO_PAY),
  },
});
