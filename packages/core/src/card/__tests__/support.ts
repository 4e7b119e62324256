import { addDays, cardStanding, toKurus } from '../..';

let made = 0;
const envelope = () => ({ id: `r${(made += 1)}`, updatedAt: '2026-01-01T00:00:00.000Z' });

export const aCard = (fields = {}) => ({
  ...envelope(),
  id: 'card',
  name: 'Everyday',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 50_000_00,
  cutDay: 15,
  dueOffsetDays: 10,
  addedOn: '2026-01-20',
  ...fields,
});

export const aSpend = (date, lira, instalments = 1, fields = {}) => ({
  ...envelope(),
  cardId: 'card',
  description: '',
  amount: toKurus(lira),
  date,
  instalments,
  ...fields,
});

export const aPayment = (date, lira) => ({
  ...envelope(),
  targetId: 'card',
  targetType: 'card',
  amount: toKurus(lira),
  date,
});

export const aStatement = (cutDate, lira, fields = {}) => ({
  ...envelope(),
  cardId: 'card',
  cutDate,
  debt: toKurus(lira),
  dueDate: addDays(cutDate, 10),
  ...fields,
});

export const standingOn = (today, { card = {}, spends = [], payments = [], printed = [] } = {}) =>
  cardStanding({ card: aCard(card), spends, payments, printed }, today);
