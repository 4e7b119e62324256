import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  kurusField,
  kurusText,
  optionalField,
  requiredLabelField,
  wholeNumberField,
} from '../form';
import { REGULAR_KINDS, type Regular } from './records';

const dayOfMonthField = wholeNumberField(1, 31);
const amountOrZeroField = kurusField({ allowZero: true });

export const regularForm = z
  .object({
    kind: z.enum(REGULAR_KINDS),
    name: requiredLabelField,
    amount: kurusField(),
    day: dayOfMonthField,
    monthOfYear: optionalField(wholeNumberField(1, 12)),
    until: optionalField(dayField()),
    cardId: optionalField(z.string()),
  })
  .transform((entry) => ({ ...entry, cardId: entry.kind === 'bill' ? entry.cardId : undefined }));

export const regularFormValues = (
  regular: Regular | undefined,
  cards: readonly { id: string }[]
): z.input<typeof regularForm> => ({
  kind: regular?.kind ?? 'bill',
  name: regular?.name ?? '',
  amount: kurusText(regular?.amount),
  day: String(regular?.day ?? ''),
  monthOfYear: String(regular?.monthOfYear ?? ''),
  until: regular?.until ?? '',
  cardId: cards.find(({ id }) => id === regular?.cardId)?.id ?? '',
});

export const monthChangeForm = z.object({ amount: amountOrZeroField });

export const moneyInHandForm = (today: Day) =>
  z.object({ inHand: amountOrZeroField, date: dayField({ notAfter: today }) });

export const firstAnswersForm = z.object({
  amount: kurusField(),
  day: dayOfMonthField,
  inHand: amountOrZeroField,
});
