import { openApp, tap } from '#test/app';
import { loanWrites } from '#test/records';
import { see } from '#test/see';

test('the Debt-free tile gives the month that its screen does', async () => {
  await openApp({ url: '/debts', writes: loanWrites() });
  await see('Dec 2027');
  await tap('Debt-free');
  await see(/December 2027/);
});
