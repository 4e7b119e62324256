import { openApp, tap } from '#test/app';
import { aSpend, cardWrites, loanWrites } from '#test/records';
import { see } from '#test/see';

test('the Debt-free tile gives the month that its screen does', async () => {
  await openApp({ url: '/debts', writes: loanWrites() });
  await see('Dec 2027');
  await tap('Debt-free');
  await see(/December 2027/);
});

test('a date that rests on minimum payments says so, on the tile and on its screen', async () => {
  const writes = cardWrites({ spends: [aSpend('2026-10-01', 9000)], card: { name: 'Late card' } });
  await openApp({ url: '/debts', writes });
  await see(/^\w{3} 20\d\d, on minimums$/);
  await tap('Debt-free');
  await see('Late or carrying debt, so counted on minimum payments: Late card');
});
