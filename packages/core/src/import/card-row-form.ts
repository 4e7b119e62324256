import { z } from 'zod';
import { instalmentsField } from '../card';
import { cardRowSchema, type CardRow } from '../document';
import { dayField, labelField, optionalField, underField } from '../form';
import { MAX_KURUS, toKurus } from '../money';
import { figureField, figureText, oncePerRow } from './row-fields';

export const cardRowForm = z
  .object({
    kind: cardRowSchema.shape.kind,
    amount: figureField({ decimals: 2 }),
    description: labelField,
    date: dayField(),
    part: optionalField(instalmentsField),
    parts: optionalField(instalmentsField),
  })
  .refine(
    ({ part = 1, parts = part }) => part <= parts,
    underField('part', 'imports:errors.pastLastPart')
  )
  .refine(
    ({ amount, parts = 1 }) => toKurus(amount) * parts <= MAX_KURUS,
    underField('amount', 'tooLarge')
  );

export const cardRowValues = (row: Partial<CardRow>) => ({
  kind: row.kind ?? 'purchase',
  amount: figureText(row.amount, 2),
  description: row.description ?? '',
  date: row.date ?? '',
  part: figureText(row.part),
  parts: figureText(row.parts),
});

export const isStorableCardRow = oncePerRow(
  (row: CardRow) => cardRowForm.safeParse(cardRowValues(row)).success
);
