import { planMovement, planOverdraft } from '@kesedar/core/overdraft';
import { put } from '@kesedar/core/record';
import { loanWithPaid as loan } from '../dev/loan-records';

export { loan };

export const NOW = new Date('2027-01-07T14:00:00+03:00');

/** 20,000 used at 5%. */
export const overdraft = [
  ...planOverdraft(
    {
      id: 'kmh',
      bank: 'Salary account',
      limit: 50_000_00,
      used: 25_000_00,
      monthlyRate: '5',
      statementDay: 31,
    },
    [],
    { id: 'draw', date: '2026-12-12' },
    '2027-01-07'
  ),
  planMovement('kmh', { id: 'repaid', kind: 'payment', amount: 5_000_00, date: '2027-01-04' }),
];

/** 18,420 falls due on 11 January, February and March. */
export const card = [
  put('Card', {
    id: 'card',
    name: 'Everyday card',
    bank: '',
    last4: '4821',
    otherLast4: [],
    limit: 120_000_00,
    cutDay: 1,
    dueOffsetDays: 10,
    addedOn: '2026-11-01',
  }),
  put('CardSpend', {
    id: 'sofa',
    cardId: 'card',
    amount: 55_260_00,
    date: '2026-12-10',
    description: 'Sofa',
    instalments: 3,
  }),
];

/** 28,060.70 a month on the 28th. One is paid, which leaves 998,839.30. */
export const mortgage = loan(1, {
  id: 'mortgage',
  kind: 'housing',
  principal: 1_000_000_00,
  monthlyRate: '2.69',
  termMonths: 120,
  startDate: '2026-11-28',
  reminderDay: 28,
  kkdf: '0',
  bsmv: '0',
});
