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
export const personalLoan = {
  kind: 'personal',
  principal: 100_000_00,
  monthlyRate: '3',
  termMonths: 12,
  startDate: '2026-11-20',
  reminderDay: 20,
  kkdf: '15',
  bsmv: '15',
};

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
