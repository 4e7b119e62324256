import { addDays } from '@kesedar/core/calendar';
import { range } from 'es-toolkit';
import { aPayment, aSpend, aStatement, cardWrites } from '../dev/card-records';
import { control, expect, fill, openWith, see, tap, test } from './support';
import { seeBalances, seeFact, stopClockAt } from './support/cards';

const openCard = (page, records) => openWith(page, cardWrites(records), '/card/card');
const coat = (...terms) => ({ ...aSpend(...terms), description: 'Coat' });

test.beforeEach(({ page }) => stopClockAt(page, '2027-01-20T14:00'));

test('a card takes a refund in parts, a fee and interest', async ({ page }) => {
  await openCard(page, { spends: [coat('2027-01-17', 900, 3)] });
  await tap(page, /Coat/);
  await tap(page, 'Record a refund');
  await fill(page, { Amount: '300' });
  await tap(page, '3', 'radio');
  await seeFact(page, '15 Apr statement', '−₺100.00');
  await tap(page, 'Save');
  await seeBalances(page, '0.00', '200.00', '400.00');

  for (const [kind, open] of [
    ['Fee', '250.00'],
    ['Interest', '300.00'],
  ]) {
    await tap(page, 'More');
    await tap(page, 'Add refund, fee or interest');
    await tap(page, kind, 'radio');
    await fill(page, { Amount: '50' });
    await tap(page, 'Save');
    await seeBalances(page, '0.00', open, '400.00');
    await see(page, kind);
  }
});

test('a late-posted card spend moves to the next statement and back', async ({ page }) => {
  await openCard(page, { spends: [coat('2027-01-14', 700)] });
  await tap(page, /Coat/);
  await tap(page, /^Move to the next statement/);
  await seeBalances(page, '0.00', '700.00', '0.00');
  await tap(page, /Coat.*15 Feb statement/);
  await tap(page, /^Move back/);
  await seeBalances(page, '700.00', '0.00', '0.00');
});

test('a billed card spend is split afterwards, and the plan closed early', async ({ page }) => {
  await openCard(page, {
    spends: [coat('2027-01-10', 1200)],
    printed: [aStatement('2027-01-15', 2000)],
  });
  await tap(page, /Coat/);
  await tap(page, 'Split into instalments');
  await tap(page, '6', 'radio');
  await tap(page, 'Interest: None');
  await tap(page, 'I know the total charge');
  await fill(page, { 'Total charge': '60' });
  await seeFact(page, '15 Jul statement', '₺210.00');
  await tap(page, 'Save');
  await see(page, '₺2,000.00', '₺800.00', '₺1,200 principal left');

  await tap(page, /Coat.*₺1,200 principal/);
  await tap(page, /^Close the plan early/);
  await seeBalances(page, '800.00', '1,200.00', '0.00');
  await see(page, 'Closed early');
});

test('a typed card statement wins, and each statement opens to lines that add up', async ({
  page,
}) => {
  await openCard(page, {
    spends: [coat('2026-12-10', 2400, 4)],
    payments: [aPayment('2026-12-24', 200)],
  });
  await see(page, 'Includes ₺400.00 carried over from earlier statements.');
  await tap(page, 'More');
  await tap(page, 'Type in a statement');
  await tap(page, 'Add the next statement’s dates');
  await fill(page, {
    'Statement debt': '1,250',
    'Minimum payment': '260',
    'Cut date': '2027-01-17',
    'Next cut date': '2027-02-16',
  });
  await tap(page, 'Save');
  await seeBalances(page, '1,250.00', '600.00', '600.00');
  await see(page, 'Due Wed 27 Jan', 'Minimum ₺260.00');

  await tap(page, 'Statements', 'radio');
  await expect(control(page, /^December 2026/)).toContainText('Carried over');
  await tap(page, /^January 2027/);
  await see(page, 'Brought forward', '₺600.00', '−₺200.00', '2/4', 'Not itemised', '₺250.00');
  await seeFact(page, 'Total', '₺1,250.00');

  await tap(page, 'Next statement');
  await seeFact(page, 'Cut date', '16 Feb 2027');
  await seeFact(page, 'Total', '₺600.00');
  await tap(page, 'Previous statement');
  await tap(page, 'More');
  await tap(page, 'Delete printed figures');
  await seeFact(page, 'Total', '₺1,000.00');
});

test('an overdue card says what is left of the minimum', async ({ page }) => {
  await openCard(page, {
    card: { cutDay: 5 },
    printed: [aStatement('2027-01-05', 5000, { minPayment: 1000_00 })],
    payments: [aPayment('2027-01-14', 400)],
  });
  await see(page, 'Overdue since Fri 15 Jan', '₺600.00 of the minimum left');
});

test('a partly paid statement says what is left, in the list and on its page', async ({ page }) => {
  await openCard(page, {
    printed: [aStatement('2027-01-15', 5000)],
    payments: [aPayment('2027-01-18', 1500)],
  });
  await tap(page, 'Statements', 'radio');
  await tap(page, /^January 2027.*₺3,500.00 left/);
  await seeFact(page, 'Left to pay', '₺3,500.00');
});

test("a card shows the bank's mid-period figure beside its own", async ({ page }) => {
  await openCard(page, {
    card: { bankCurrentDebt: 450_00, bankDebtAt: '2027-01-19', bankDebtKind: 'periodSpending' },
    spends: [coat('2027-01-10', 1200, 3)],
  });
  await seeFact(page, 'Spending this period', '₺450.00');
  await seeFact(page, 'Your records that day', '₺400.00');
  await seeFact(page, 'Difference', '+₺50.00');
});

test('plans of all cards show their monthly load and when they end', async ({ page }) => {
  const second = { card: { id: 'second', cutDay: 28 }, spends: [aSpend('2027-01-18', 600, 6)] };
  await openWith(
    page,
    [...cardWrites({ spends: [coat('2027-01-10', 1200, 3)] }), ...cardWrites(second)],
    '/card/card'
  );
  await tap(page, /^Accumulated/);
  await see(
    page,
    '₺1,400.00',
    'Ends March 2027',
    'Ends June 2027',
    'Free of instalments in July 2027'
  );
  await tap(page, 'February 2027: ₺500.00');
  await see(page, 'Feb 2027 · ₺500.00');
});

test('a card with 10,000 spends draws only the rows in view, and takes one more', async ({
  page,
}) => {
  const spends = range(10_000).map((index) => coat(addDays('2027-01-15', -(index % 1800)), 1));
  await openCard(page, { spends });
  await tap(page, 'Add spending');
  await fill(page, { Amount: '75' });
  await tap(page, 'Save');
  await seeBalances(page, '10,000.00', '75.00', '0.00');
  expect(await control(page, /Coat/).count()).toBeLessThan(60);
});
