import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, kurusField, kurusText, optionalField } from '../form';
import { put, remove, type Payment, type Write } from '../record';
import { convertedSpendId, findConversion } from './conversions';
import type { CardLedger } from './ledger';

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
    put('Payment', { ...payment, targetId: ledger.card.id, targetType: 'card' }),
    ...saveLiraHalf(ledger, entry, saved.id),
  ];
}

export function deleteCardPayment({ id }: Payment, ledger: CardLedger): Write[] {
  const inLira = findConversion(ledger, id)?.spend;
  return [remove('Payment', id), ...(inLira ? [remove('CardSpend', inLira.id)] : [])];
}
