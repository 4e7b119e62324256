import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  kurusField,
  kurusText,
  labelField,
  optionalField,
  requiredLabelField,
  wholeNumberField,
} from '../form';
import { cardSchema, last4Schema, type Card } from './records';
import { minimumWithinDebt } from './statement-form';

const USUAL_DAYS_TO_PAY = 10;

const isLast4 = (text: string) => last4Schema.safeParse(text).success;

export const cardForm = z
  .object({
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
    cutDay: wholeNumberField(1, 28),
    dueOffsetDays: wholeNumberField(1, 30),
    debt: optionalField(kurusField({ allowZero: true })),
    minPayment: optionalField(kurusField({ allowZero: true })),
  })
  .check(minimumWithinDebt);

export type CardEntry = z.output<typeof cardForm>;

export const cardFormValues = (card: Partial<Card> = {}): z.input<typeof cardForm> => ({
  name: card.name ?? '',
  bank: card.bank ?? '',
  last4: card.last4 ?? '',
  otherLast4: card.otherLast4?.join(', ') ?? '',
  limit: kurusText(card.limit),
  cutDay: String(card.cutDay ?? ''),
  dueOffsetDays: String(card.dueOffsetDays ?? USUAL_DAYS_TO_PAY),
  debt: '',
  minPayment: '',
});
