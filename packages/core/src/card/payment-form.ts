import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, kurusField, kurusText, optionalField } from '../form';
import { put, remove, repeatableId, type FieldsOf, type Payment, type Write } from '../record';
import { convertedSpendId, findConversion } from './conversions';
import { cardLedger, type CardLedger } from './ledger';
import { isEstimatedInterest } from './paid-interest';

export const cardPaymentForm = (today: Day) =>
  z.object({
    amount: kurusField(),
    date: dayField({ notAfter: today }),
    /** What the bank put on the lira statement for a foreign balance that it converted. */
    inLira: optionalField(kurusField()),
  });

type PaymentEntry = z.output<ReturnType<typeof cardPaymentForm>>;

export const cardPaymentValues = (ledger: CardLedger, edited?: Payment) => ({
  amount: kurusText(edited?.amount),
  date: edited?.date ?? ledger.today,
  inLira: kurusText(findConversion(ledger, edited?.id)?.spend.amount),
});

function saveLiraHalf(ledger: CardLedger, { date, inLira }: PaymentEntry, paymentId: string) {
  const { card, currency } = ledger;
  const saved = findConversion(ledger, paymentId)?.spend;
  if (!inLira || !currency) return saved ? [remove('CardSpend', saved.id)] : [];
  const spend = saved ?? {
    id: convertedSpendId(paymentId),
    cardId: card.id,
    description: `${currency} → TRY`,
    instalments: 1,
  };
  return [put('CardSpend', { ...spend, amount: inLira, date })];
}

/** What a payment leaves over the closed statement is its interest, as far as the estimate goes. */
export function interestPaidBy(
  ledger: CardLedger,
  payment: Pick<Payment, 'amount' | 'date'> & Partial<Payment>
) {
  const hasEstimate = ledger.spends.some(isEstimatedInterest);
  if (ledger.closedStatement.unrecordedInterest === 0 && !hasEstimate) return 0;
  const draft: Payment = { id: '', updatedAt: '', targetId: '', targetType: 'card', ...payment };
  const others = ledger.payments.filter(({ id }) => id !== draft.id);
  const unpaid = cardLedger({ ...ledger, payments: others }, ledger.today);
  const paid = cardLedger({ ...unpaid, payments: [...others, draft] }, ledger.today);
  const [before, after] = [unpaid.closedStatement, paid.closedStatement];
  return clamp(Math.min(before.unpaid, 0) - after.unpaid, 0, after.unrecordedInterest);
}

/** A payment, and the interest that it pays and no record holds. */
export function payCard(ledger: CardLedger, payment: FieldsOf<'Payment'> & { id: string }) {
  const { card } = ledger;
  const { month, cutDate } = ledger.closedStatement;
  const amount = interestPaidBy(ledger, payment);
  const writes: Write[] = [put('Payment', payment)];
  if (amount === 0) return writes;
  const id = repeatableId('CardSpend', card.id, 'interest', month);
  const interest = { id, cardId: card.id, amount, date: cutDate, description: '', instalments: 1 };
  return [...writes, put('CardSpend', { ...interest, kind: 'interest', estimated: true })];
}

/** A payment stays on the statement that listed it while its date is the same. */
export function saveCardPayment(
  ledger: CardLedger,
  entry: PaymentEntry,
  saved: Pick<Payment, 'id'> & Partial<Payment>
): Write[] {
  const { amount, date } = entry;
  const listedCut = saved.date === date ? saved.listedCut : undefined;
  const payment = { ...saved, amount, date, currency: ledger.currency, listedCut };
  return [
    ...payCard(ledger, { ...payment, targetId: ledger.card.id, targetType: 'card' }),
    ...saveLiraHalf(ledger, entry, saved.id),
  ];
}

export function deleteCardPayment({ id }: Payment, ledger: CardLedger): Write[] {
  const inLira = findConversion(ledger, id)?.spend;
  return [remove('Payment', id), ...(inLira ? [remove('CardSpend', inLira.id)] : [])];
}
