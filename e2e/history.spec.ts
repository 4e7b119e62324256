import { EMPTY_BOOK } from '@kesedar/core/book';
import { addDays, istanbulDay } from '@kesedar/core/calendar';
import { planTransactions } from '@kesedar/core/portfolio';
import { expect, openWith, see, tap, test } from './support';
import { newEmail, signInAs } from './support/account';
import { untilScrubbable } from './support/charts';
import { untilStored } from './support/storage';

const terms = {
  side: 'buy',
  date: addDays(istanbulDay(Date.now()), -500),
  quantity: '10',
  unitPrice: '2000',
  currency: 'TRY',
  usdTry: '25',
  eurTry: '30',
};
const holding = { type: 'gold-physical', instrumentId: 'gram-gold' };
const records = planTransactions(EMPTY_BOOK, [{ id: 'gold', holding, terms }], Date.now());

const chartOn = (page) => page.getByRole('img', { name: /^Portfolio history/ });

test('a guest is invited to sign in for the history chart', async ({ page }) => {
  await openWith(page, records);
  await see(page, 'Sign in to see your history');
  await expect(chartOn(page)).toHaveCount(0);
  await tap(page, 'Sign in to see your history');
  await expect(page).toHaveURL('/sign-in');
});

test('the history chart is full at once and ends at the live total', async ({ page, stack }) => {
  const chart = chartOn(page);
  await openWith(page, records, '/settings');
  const snapshotSent = page.waitForRequest(
    (sent) => sent.postData()?.includes('PortfolioSnapshot'),
    { timeout: 60_000 }
  );
  await signInAs(page, stack, newEmail());
  await tap(page, 'Portfolio', 'tab');
  await expect(chart).toHaveAccessibleName(/and ₺33,000 now, against a cost of ₺20,000\.$/);
  await snapshotSent;

  await tap(page, 'All', 'radio');
  await tap(page, 'USD', 'radio');
  await expect(chart).toHaveAccessibleName(/and \$825 now, against a cost of \$800\.$/);
  await untilScrubbable(chart);
  await chart.hover();
  await expect(chart.getByText(/^\d.* · \$\d{3} · Cost\s\$800$/)).toBeVisible();

  await tap(page, /^Hide amounts/);
  await expect(chart).not.toHaveAccessibleName(/\$\d/);

  for (const reply of ['["quotes"]', '["closes"]']) await untilStored(page, reply);
  await page.route(/\/(quotes|closes)\b/, (route) => route.abort());
  await page.reload();
  await expect(chart).toBeVisible();
});
