import { z } from 'zod';
import type { Day } from '../calendar';
import { instalmentsField } from '../card';
import { cardRowSchema, tradeRowSchema, type CardRow, type TradeRow } from '../document';
import { dayField, decimalField, labelField, optionalField, underField } from '../form';
import { Big, currencySchema, MAX_KURUS, toDecimal, toKurus } from '../money';

const figureField = (limits?: Parameters<typeof decimalField>[0]) =>
  decimalField(limits).transform(Number);

const figureText = (figure: number | undefined, decimals?: number) =>
  figure === undefined ? '' : toDecimal(figure, decimals);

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

export const tradeRowForm = (today: Day) =>
  z.object({
    side: tradeRowSchema.shape.side,
    symbol: z.string().trim().toUpperCase().min(1).pipe(tradeRowSchema.shape.symbol),
    date: dayField({ notAfter: today }),
    quantity: figureField(),
    unitPrice: figureField(),
    amount: figureField({ decimals: 2 }),
    fee: optionalField(figureField({ decimals: 2, allowZero: true })),
    currency: z.string().pipe(currencySchema),
  });

export const tradeRowValues = (row: Partial<TradeRow>) => ({
  side: row.side ?? 'buy',
  symbol: row.symbol ?? '',
  date: row.date ?? '',
  quantity: figureText(row.quantity),
  unitPrice: figureText(row.unitPrice),
  amount: figureText(row.amount, 2),
  fee: figureText(row.fee, 2),
  currency: row.currency ?? 'TRY',
});

/** Quantity × price for the amount field, or nothing while either is unfinished. */
export function tradeAmountOf(typed: Record<'quantity' | 'unitPrice', string>) {
  const [quantity, price] = [typed.quantity, typed.unitPrice].map(
    (text) => decimalField().safeParse(text).data
  );
  return quantity && price ? toDecimal(new Big(quantity).times(price), 2) : '';
}
