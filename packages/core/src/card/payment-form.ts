import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, kurusField, optionalField } from '../form';
import { put, repeatableId, type Payment, type Write } from '../record';
import type { CardAccount } from './account';

export const cardPaymentForm = (today: Day) =>
  z.object({
    amount: kurusField(),
    date: dayField({ notAfter: today }),
    /** What the bank put on the lira statement for a foreign balance that it converted. */
    inLira: optionalField(kurusField()),
  });

/** A payment stays on the statement that listed it while its date is the same. */
export function saveCardPayment(
  { card, currency }: CardAccount,
  { amount, date, inLira }: z.output<ReturnType<typeof cardPaymentForm>>,
  saved: Pick<Payment, 'id'> & Partial<Payment>
): Write[] {
  const listedCut = saved.date === date ? saved.listedCut : undefined;
  const payment = { ...saved, amount, date, currency, listedCut };
  const writes = [put('Payment', { ...payment, targetId: card.id, targetType: 'card' })];
  if (!inLira || !currency) return writes;
  const id = repeatableId('CardSpend', saved.id, 'converted');
  const description = `${currency} → TRY`;
  return [
    ...writes,
    put('CardSpend', { id, cardId: card.id, amount: inLira, date, description, instalments: 1 }),
  ];
}
