import { sum } from 'es-toolkit';
import { card, loan, NOW, overdraft } from './debts.records';
import { control, expect, field, fill, openWith, see, tap, test, text } from './support';

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

const scheduleRows = (page) => control(page, /Principal .* BSMV/);

async function startDebt(page, kind) {
  await page.goto('/debts');
  await tap(page, 'Add a debt');
  await tap(page, kind);
}

async function chooseInMenu(page, choice) {
  await tap(page, 'More');
  await tap(page, choice);
}

test('acceptance 4: 100,000 at 3% over 12 months gives twelve equal instalments at r = 3.9%', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 2200 });
  await startDebt(page, /^Loan/);
  await fill(page, { Principal: '100,000', 'Monthly rate': '3', Term: '12' });
  await see(page, '₺10,593.48', '₺127,121.76', '₺27,121.76', '3% (3.9% with taxes)');
  await tap(page, 'Save');

  await expect(scheduleRows(page)).toHaveCount(12);
  const growth = 1.039 ** 12;
  const instalment = Math.round((100_000_00 * 0.039 * growth) / (growth - 1));
  for (const row of await scheduleRows(page).allInnerTexts()) {
    const [amount, ...parts] = row
      .match(/₺[\d,.]+/g)
      .map((lira) => Number(lira.replace(/\D/g, '')));
    expect([amount, sum(parts)]).toEqual([instalment, instalment]);
  }
  expect(12 * instalment).toBe(127_121_76);
  await expect(text(page, 'Total').locator('..')).toContainText('₺127,121.76');
});

test('acceptance 6: an overdraft with 20,000 used at 5% costs 43.33 a day', async ({ page }) => {
  await startDebt(page, /^Overdraft/);
  await fill(page, {
    'Bank or account name': 'Salary account',
    Limit: '50,000',
    'Used balance': '20,000',
    'Monthly rate': '5',
  });
  await see(page, '₺43.33');
  await tap(page, 'Save');
  await see(page, '₺30,000 available', '₺43.33', 'Monthly (31 days)', '₺1,343.33');
  await tap(page, 'Back');
  await see(page, '₺43.33 a day', '₺20,000.00');
});

test('a bad loan gets messages under its fields and is not saved', async ({ page }) => {
  await startDebt(page, /^Loan/);
  for (const Term of ['0', '121']) {
    await fill(page, { Principal: '0', 'Monthly rate': '3', Term });
    await tap(page, 'Save');
    await see(page, 'Enter more than zero', 'Enter a whole number from 1 to 120');
  }
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'Everything you owe, in one place');
});

test('a housing loan under way proposes what is paid, and closes early with its fee', async ({
  page,
}) => {
  await startDebt(page, /^Loan/);
  await tap(page, 'Housing', 'radio');
  await expect(field(page, 'Instalments already paid')).toHaveCount(0);
  await fill(page, {
    Principal: '1,000,000',
    'Monthly rate': '2.69',
    Term: '120',
    'Start date': '2026-11-28',
  });
  await see(page, '₺28,060.70');
  await expect(field(page, 'Instalments already paid')).toHaveValue('1');
  await tap(page, 'Save');
  await see(page, '1 of 120 paid', '₺998,839.30');

  // Ten days at 2.69% / 30, and a fee of 2%. It saves 119 × 28,060.70 less that total.
  await tap(page, /^If I close it today.*save ₺2,311,451/);
  await see(page, '₺8,956.26', '₺19,976.79', '₺1,027,772.35', 'You save ₺2,311,450.95');
  await tap(page, 'Close the loan');
  await see(page, 'You paid ₺1,027,772.35 to close it.', '₺0.00');
  await chooseInMenu(page, 'Reopen');
  await see(page, '₺998,839.30');
});

test('the schedule of a mortgage two years old opens at its last paid instalment', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await startDebt(page, /^Loan/);
  await tap(page, 'Housing', 'radio');
  await fill(page, {
    Principal: '1,500,000',
    'Monthly rate': '2.69',
    Term: '120',
    'Start date': '2025-01-20',
  });
  await tap(page, 'Save');
  await expect(control(page, 'Instalment 24 paid', 'checkbox')).toBeInViewport();
  await tap(page, 'Show earlier instalments (22)');
  await expect(
    control(page, '20 Feb 2025 ₺42,091.05 Principal ₺1,741.05 Interest ₺40,350.00')
  ).toBeVisible();

  await chooseInMenu(page, 'Edit loan');
  await fill(page, { 'Start date': '2025-01-12' });
  await expect(field(page, 'Reminder day (instalments fall due)')).toHaveValue('12');
});

test('paid and corrected instalments survive new terms, a delete with Undo and a reload', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openWith(page, loan(1), '/debts');
  await tap(page, /^Personal loan/);
  await tap(page, 'Instalment 2 paid', 'checkbox');
  await see(page, '2 of 12 paid', '₺86,352.00');
  await tap(page, /^20 Nov 2026/);
  await fill(page, { 'The bank’s figure': '11,893.48' });
  await see(page, '₺4,000.00', '₺600.00');
  await tap(page, 'Save');
  await see(page, 'Bank’s figure', '₺128,421.76');

  await chooseInMenu(page, 'Edit loan');
  await fill(page, { Term: '1' });
  await tap(page, 'Save');
  await see(page, 'Instalment 2 is paid, so the term cannot be shorter');
  await fill(page, { Term: '24' });
  await tap(page, 'Save');

  await chooseInMenu(page, 'Delete loan');
  await see(page, 'Delete this loan?');
  await tap(page, 'Delete loan');
  await see(page, 'Everything you owe, in one place');
  await tap(page, 'Undo');
  await tap(page, /^Personal loan/);
  await see(page, 'Schedule');
  await page.reload();
  await see(page, '2 of 24 paid', '₺11,893.48');

  await tap(page, /^20 Nov 2026/);
  await fill(page, { 'The bank’s figure': '' });
  await tap(page, 'Save');
  await see(page, 'Schedule');
  await expect(text(page, 'Bank’s figure')).toHaveCount(0);
});

test('an overdraft logs payments and draws, and never repays more than is used', async ({
  page,
}) => {
  await openWith(page, overdraft, '/overdraft/kmh');
  await tap(page, 'Add payment');
  await fill(page, { Amount: '21,000' });
  await tap(page, 'Save');
  await see(page, 'This is more than the balance and its interest on that date or after it');
  await fill(page, { Amount: '8,000' });
  await tap(page, 'Save');
  await tap(page, 'Add draw');
  await fill(page, { Amount: '3,000' });
  await tap(page, 'Save');
  await see(page, '₺35,000 available', '₺15,000.00', '₺32.50');

  await tap(page, /^Payment −₺8,000/);
  await tap(page, 'Delete');
  await see(page, '₺27,000 available');
  await tap(page, /^Draw ₺25,000/);
  await tap(page, 'Delete');
  await see(page, 'Later payments would then be more than was drawn');
});

test('the calendar lists what is overdue first, and takes each kind of payment in place', async ({
  page,
}) => {
  await openWith(page, [...card, ...loan(1), ...overdraft], '/debts');
  await see(page, '₺168,566.52', '₺10,593 is overdue');
  await tap(page, 'Payment calendar');
  await see(page, 'Overdue', '18 days late', 'January 2027', '₺30,400.15');

  await tap(page, /18 days late/);
  await tap(page, /^Mark as paid/);
  await expect(text(page, 'Overdue')).toHaveCount(0);
  await tap(page, /Mon 11 Jan/);
  await tap(page, 'Paid the minimum ₺7,368.00');
  await see(page, '₺11,052.00');
  await tap(page, /Sun 31 Jan/);
  await tap(page, 'Paid off the balance with its interest ₺20,346.67');
  await see(page, '₺21,645.48');

  await tap(page, 'Back');
  await see(page, '₺134,244.00', '₺11,052 due in 4 days');
  await tap(page, 'March 2027: ₺29,013.48');
  await see(page, 'March 2027');
  await expect(text(page, 'January 2027')).toHaveCount(0);
});

test('Portfolio shows net worth in the display currency, and the next payment', async ({
  page,
}) => {
  await openWith(page, [...card, ...overdraft]);
  await tap(page, 'Portfolio', 'tab');
  await see(page, '−₺75,260', 'Next payment · 11 Jan', '₺18,420');
  await tap(page, 'USD', 'radio');
  await see(page, '−$1,882', '₺18,420');
});

test('Settings says that reminders come on the phone, and lists them', async ({ page }) => {
  await openWith(page, loan(2), '/settings');
  await see(page, 'Reminders come on your phone', 'Next: Mon 18 Jan, 10:00');
  await tap(page, /^Remind me/);
  await tap(page, '7 days before, at 10:00');
  await tap(page, /^Coming reminders/);
  await see(page, '13 Jan', 'Instalment 3 of 12 · 20 Jan · ₺10,593.48');
});
