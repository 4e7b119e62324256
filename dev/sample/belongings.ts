import { planNewAsset } from '@kesedar/core/asset';
import { addDays, type Day } from '@kesedar/core/calendar';
import { put, repeatableId } from '@kesedar/core/record';

const idOf = (name: string) => repeatableId('sample', name);

/** What the household has and owes outside its portfolio and its banks. */
export const sampleBelongings = (today: Day) => [
  ...planNewAsset(idOf('home'), { kind: 'home', value: 2_400_000_00, date: addDays(today, -900) }),
  put('AssetEstimate', {
    id: idOf('home, later'),
    assetId: idOf('home'),
    value: 3_850_000_00,
    date: addDays(today, -65),
  }),
  ...planNewAsset(idOf('car'), { kind: 'car', value: 920_000_00, date: addDays(today, -40) }),
  ...planNewAsset(idOf('pension'), {
    kind: 'pension',
    value: 148_300_00,
    stateShare: 36_900_00,
    date: addDays(today, -20),
  }),
  put('PersonDebt', {
    id: idOf('coins'),
    person: 'Teyzem',
    direction: 'borrowed',
    unit: 'quarter-gold',
    amount: 5_00,
    date: addDays(today, -220),
    dueDate: addDays(today, 140),
  }),
  put('PersonRepayment', {
    id: idOf('coins back'),
    debtId: idOf('coins'),
    amount: 2_00,
    date: addDays(today, -45),
  }),
  put('PersonDebt', {
    id: idOf('lent'),
    person: 'Kardeşim',
    direction: 'lent',
    unit: 'usd',
    amount: 500_00,
    date: addDays(today, -70),
    dueDate: addDays(today, 50),
  }),
];
