import { LOAN_TERMS } from '../../../../../dev/loan-records';
import { applyVersions, EMPTY_BOOK, stampWrites } from '../../book';
import { put } from '../../record';

export const written = (book, ...writes) =>
  applyVersions(book, stampWrites(writes.flat(), versionsOf(book), 0).versions);

export const bookOf = (...writes) => written(EMPTY_BOOK, ...writes);

const versionsOf = (book) =>
  Object.entries(book).flatMap(([entity, records]) =>
    records.map(({ id, updatedAt, ...data }) => ({ entity, id, updatedAt, deleted: false, data }))
  );

/** Twelve instalments of 10,593.48, on the 20th from December 2026. */
export const personalLoan = { ...LOAN_TERMS, startDate: '2026-11-20' };

export const salaryAccount = {
  id: 'overdraft',
  bank: 'Salary account',
  limit: 50_000_00,
  used: 20_000_00,
  monthlyRate: '5',
  statementDay: 31,
};

const everydayCard = {
  id: 'card',
  name: 'Everyday card',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 100_000_00,
  cutDay: 1,
  dueOffsetDays: 10,
  addedOn: '2026-11-01',
};

/** 400 falls due on 11 January, February and March 2027. */
export const cardWithPlan = [
  put('Card', everydayCard),
  put('CardSpend', {
    id: 'coat',
    cardId: 'card',
    amount: 1_200_00,
    date: '2026-12-10',
    description: 'Coat',
    instalments: 3,
  }),
];

export const cardPayment = (amount) =>
  put('Payment', { id: 'paid', targetId: 'card', targetType: 'card', amount, date: '2027-01-05' });

/** The first message under each refused field. */
export const faultsIn = (schema, values) =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? [])
      .reverse()
      .map(({ path, message }) => [path[0], message.split(' ')[0]])
  );

export const borrowedCoins = {
  id: 'coins',
  person: 'Aunt',
  direction: 'borrowed',
  unit: 'quarter-gold',
  amount: 5_00,
  date: '2026-06-01',
};

/** Constructed prices. */
export const quotes = new Map(
  [
    ['usd', 48, 48.1],
    ['eur', 56.11, 56.3],
    ['gram-gold', 7_000, 7_010],
    ['quarter-gold', 11_450, 11_590],
    ['stock:THYAO', 291.37, 291.37],
  ].map(([instrumentId, bid, ask]) => [
    instrumentId,
    {
      instrumentId,
      bid,
      ask,
      last: bid,
      prevClose: bid,
      at: '2027-01-07T11:00:00.000Z',
      source: 'test',
    },
  ])
);
