import { aPayment, aSpend, cardWrites } from '../dev/card-records';
import { control, expect, field, fill, openWith, see, tap, test, text } from './support';
import { seeBalances, seeFact, stopClockAt } from './support/cards';

test.beforeEach(({ page }) => stopClockAt(page, '2027-01-10T14:00'));

test('acceptance 5: 1,200 in 3 instalments shows 400 open and 800 accumulated', async ({
  page,
}) => {
  await page.goto('/card/new');
  await fill(page, {
    'Card name': 'Everyday',
    'Last 4 digits': '0821',
    Limit: '20,000',
    'Cut day': '15',
  });
  await tap(page, 'Save');
  await tap(page, 'Add spending');
  await fill(page, { Amount: '1,200', Description: 'Winter coat' });
  await tap(page, '3', 'radio');
  for (const month of ['Jan', 'Feb', 'Mar'])
    await seeFact(page, `15 ${month} statement`, '₺400.00');
  await seeFact(page, 'Available limit after', '₺18,800.00');
  await control(page, 'Save').dblclick();

  await seeBalances(page, '0.00', '400.00', '800.00');
  await page.reload();
  await seeBalances(page, '0.00', '400.00', '800.00');
  await see(page, '•••• 0821', '1/3', '₺800 to come', '₺18,800 available', 'ends Mar 2027');
});

test('a card rolls over at midnight with the app open', async ({ page }) => {
  await openWith(page, cardWrites({ spends: [aSpend('2027-01-10', 1200, 3)] }), '/card/card');
  await stopClockAt(page, '2027-01-14T23:59');
  await page.clock.fastForward('01:00');
  await seeBalances(page, '0.00', '400.00', '800.00');
  await stopClockAt(page, '2027-01-15T00:00');
  await page.clock.fastForward('01:00');
  await seeBalances(page, '400.00', '400.00', '400.00');
  await see(page, 'Due Mon 25 Jan', 'Minimum ₺80.00 (estimate)');
});

test('a card starts from its statement, and is paid in two steps', async ({ page }) => {
  await page.goto('/card/new');
  await fill(page, {
    'Card name': 'Everyday',
    'Last 4 digits': '4821',
    Limit: '50,000',
    'Cut day': '6',
    'Statement debt': '10,000',
  });
  await tap(page, 'Save');
  await see(page, 'Due Sat 16 Jan', /you can pay until Mon 18 Jan/);

  await tap(page, 'Add payment');
  await fill(page, { Amount: '500' });
  await see(page, '₺1,500.00 short of the minimum');
  await tap(page, /^Minimum/, 'radio');
  await see(page, 'If I pay only this much');
  await seeFact(page, 'Estimated cost', '₺330.99');
  await tap(page, 'Save');
  await seeBalances(page, '8,000.00', '0.00', '0.00');
  await see(page, 'Minimum paid');

  await tap(page, 'Add payment');
  await tap(page, /^Rest of the statement/, 'radio');
  await expect(field(page, 'Amount')).toHaveValue('8,000');
  await tap(page, 'Save');
  await see(page, 'Paid');
});

test('bad card input is named under its field and saves nothing', async ({ page }) => {
  await openWith(page, cardWrites(), '/card/card/spend');
  const refuses = async (values, ...messages) => {
    await fill(page, values);
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(messages);
  };
  await refuses({}, 'Fill this in');
  await refuses({ Amount: '0' }, 'Enter more than zero');
  await refuses({ Amount: '-50' }, 'Enter more than zero');
  await refuses({ Amount: '99999999999999' }, 'This is too large');
  await tap(page, 'Other', 'radio');
  await refuses(
    { Amount: '100', 'Number of instalments': '49', Date: '2027-01-16' },
    'Choose an earlier date',
    'Enter a whole number from 1 to 48'
  );
  await page.goto('/card/new');
  await refuses(
    { 'Last 4 digits': '48', Limit: '5000', 'Cut day': '31' },
    'Fill this in',
    'Enter the last 4 digits',
    'Enter a whole number from 1 to 28'
  );
  await page.goto('/card/card');
  await seeBalances(page, '0.00', '0.00', '0.00');
});

test('card spending and payments are edited, deleted and brought back', async ({ page }) => {
  const spends = [aSpend('2027-01-05', 900, 3, { description: 'Boots' })];
  await openWith(
    page,
    cardWrites({ spends, payments: [aPayment('2027-01-06', 100)] }),
    '/card/card'
  );
  await tap(page, /Boots/);
  await tap(page, 'Edit');
  await fill(page, { Amount: '1,500' });
  await tap(page, 'Save');
  await seeBalances(page, '0.00', '400.00', '1,000.00');

  await tap(page, /Boots/);
  await tap(page, 'Delete');
  await see(page, '₺100.00 in credit');
  await tap(page, 'Undo');

  await tap(page, 'Payments', 'radio');
  await tap(page, /^Payment/);
  await tap(page, 'Edit');
  await fill(page, { Amount: '350' });
  await seeFact(page, 'Open statement', '₺150.00');
  await tap(page, 'Save');
  await seeBalances(page, '0.00', '150.00', '1,000.00');
});

test('a card is edited, and deleted only after a question', async ({ page }) => {
  await openWith(page, cardWrites({ spends: [aSpend('2027-01-05', 900)] }), '/debts');
  await tap(page, /^Everyday card/);
  await tap(page, 'More');
  await tap(page, 'Edit card');
  await fill(page, { Limit: '800' });
  await tap(page, 'Save');
  await see(page, '₺100.00 over the limit');

  await tap(page, 'More');
  await tap(page, 'Delete card');
  await see(page, 'Delete this card?');
  await tap(page, 'Delete card');
  await see(page, 'Card deleted');
  await expect(text(page, 'Everyday card')).toHaveCount(0);
  await tap(page, 'Undo');
  await tap(page, /^Everyday card/);
  await seeBalances(page, '0.00', '900.00', '0.00');
});
