// Constructed card records for tests, cases and benchmarks. Amounts are given in lira.
import { addDays, type Day } from '@kesedar/core/calendar';
import type { Card, CardAccount, CardSpend, CardStatement } from '@kesedar/core/card';
import { toKurus } from '@kesedar/core/money';
import { put, type Payment } from '@kesedar/core/record';
import { omit } from 'es-toolkit';

type Lira = number | string;

let made = 0;
const envelope = () => ({ id: `record-${(made += 1)}`, updatedAt: '2026-01-01T00:00:00.000Z' });

export const aCard = (fields: Partial<Card> = {}): Card => ({
  ...envelope(),
  id: 'card',
  name: 'Everyday card',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 50_000_00,
  cutDay: 15,
  dueOffsetDays: 10,
  addedOn: '2026-01-20',
  ...fields,
});

export const aSpend = (
  date: Day,
  lira: Lira,
  instalments = 1,
  fields: Partial<CardSpend> = {}
): CardSpend => ({
  ...envelope(),
  cardId: 'card',
  description: '',
  amount: toKurus(lira),
  date,
  instalments,
  ...fields,
});

export const aPayment = (date: Day, lira: Lira): Payment => ({
  ...envelope(),
  targetId: 'card',
  targetType: 'card',
  amount: toKurus(lira),
  date,
});

export const aStatement = (
  cutDate: Day,
  lira: Lira,
  fields: Partial<CardStatement> = {}
): CardStatement => ({
  ...envelope(),
  cardId: 'card',
  cutDate,
  debt: toKurus(lira),
  dueDate: addDays(cutDate, 10),
  ...fields,
});

type Records = Partial<Omit<CardAccount, 'card'>> & { card?: Partial<Card> };

export const anAccount = ({
  card,
  spends = [],
  payments = [],
  printed = [],
}: Records = {}): CardAccount => ({
  card: aCard(card),
  spends,
  payments,
  printed,
});

export function cardWrites(records?: Records) {
  const { card, spends, payments, printed } = anAccount(records);
  return [
    put('Card', card),
    ...spends.map((spend) => put('CardSpend', { ...spend, cardId: card.id })),
    ...payments.map((payment) => put('Payment', { ...payment, targetId: card.id })),
    ...printed.map((statement) => put('CardStatement', { ...statement, cardId: card.id })),
  ].map((write) => ({ ...write, data: omit(write.data ?? {}, ['updatedAt']) }));
}
