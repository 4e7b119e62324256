import { enter, openApp, tap } from '#test/app';
import { overdraftWrites, stored } from '#test/records';
import { see, seeFact } from '#test/see';

const open = () => openApp({ url: '/overdraft/overdraft', writes: overdraftWrites('2027-01-01') });

test('a payment lowers the daily interest, and not what six nights have run up', async () => {
  await open();
  await seeFact('Daily', '₺43.33');
  await seeFact('Monthly (31 days)', '₺1,343.33');

  await tap('Add payment');
  await enter('Amount', '5,000');
  await tap('Save');
  await seeFact('Daily', '₺32.50');
  await seeFact('Run up so far this period', '₺260.00');
});

test('paying it off with its interest logs the two apart', async () => {
  await open();
  await tap('Add payment');
  await tap(/With its interest/, 'radio');
  await tap('Save');
  await seeFact('Daily', '₺0.00');
  expect(await stored('Payment')).toMatchObject([{ amount: 20_000_00 }]);
  expect(await stored('OverdraftInterest')).toMatchObject([{ amount: 260_00 }]);
});

test('a draw may reach the limit and not pass it', async () => {
  await open();
  await tap('Add draw');
  await enter('Amount', '30,000.01');
  await tap('Save');
  await see('This goes over the limit');

  await enter('Amount', '30,000');
  await tap('Save');
  await see('₺0 available');
});
