import { range } from 'es-toolkit';
import { aSpend, cardWrites } from '../dev/card-records';
import { add, control, expect, field, fill, openWith, see, tap, test, text } from './support';
import { daysAgo, GOLD, trades } from './support/portfolio';

test('a list keeps its place behind a form, and hidden screens catch up with changes', async ({
  page,
}) => {
  // The nth row is a purchase of n grams, 4,095 in all.
  const purchases = range(1, 91).map((no) => [
    GOLD,
    { date: daysAgo(no), quantity: `${no}`, unitPrice: '1000' },
  ]);
  await openWith(page, [
    ...trades(...purchases),
    ...cardWrites({ spends: [aSpend(daysAgo(0), 900)] }),
  ]);
  await see(page, '₺13,513,500.00');
  // Debts is drawn ahead, before the spend is added.
  await expect(page.getByText('Total owed')).toBeAttached();
  await add(page, 'Spending');
  await fill(page, { Amount: '250' });
  await tap(page, 'Save');
  await tap(page, 'Debts', 'tab');
  await see(page, 'Total owed', '₺1,150.00');

  await tap(page, 'Portfolio', 'tab');
  await tap(page, /^Gram gold/);
  const row = control(page, /Buy 60\sg/);
  await control(page, /Buy 1\sg/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row.hover();
  const { y } = await row.boundingBox();
  await row.click();
  await fill(page, { Quantity: '160' });
  await tap(page, 'Save');
  const changed = control(page, /Buy 160\sg/);
  await expect(changed).toContainText('₺160,000');
  await expect.poll(async () => (await changed.boundingBox()).y).toBeCloseTo(y, 0);

  await tap(page, 'Back');
  await see(page, '₺13,843,500.00');
});

test('a view that cannot be fetched says so, and appears once it can', async ({ page }) => {
  const UNREACHABLE = /^The server could not be reached/;
  await page.route(/laterViews.*\.js$/, (route) => route.abort());
  await page.goto('/loan/new');
  await see(page, UNREACHABLE);

  await page.unrouteAll();
  await expect(field(page, 'Principal')).toBeVisible();
  await expect(text(page, UNREACHABLE)).toHaveCount(0);
});

test('the keyboard never reaches a tab or a screen that is out of sight', async ({ page }) => {
  async function tabRound() {
    const strays = [];
    for (let presses = 0; presses < 40; presses += 1) {
      await page.keyboard.press('Tab');
      strays.push(...(await page.locator('[aria-hidden="true"] :focus').allTextContents()));
    }
    return strays;
  }
  await openWith(page, trades([GOLD, { date: daysAgo(1), quantity: '1', unitPrice: '1000' }]));
  await expect(page.getByText('Display currency')).toBeAttached();
  await expect(page.getByText('Display currency')).toBeHidden();
  expect(await tabRound()).toEqual([]);

  await tap(page, /^Gram gold/);
  await see(page, 'Total cost');
  expect(await tabRound()).toEqual([]);
});

test('the tabs that wait out of sight leave no room to scroll sideways', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Display currency')).toBeAttached();
  const total = text(page, 'Total value');
  await total.evaluate((label) => {
    for (let box = label; box; box = box.parentElement) box.scrollLeft = 100;
  });
  expect((await total.boundingBox()).x).toBe(24);
});
