import { range } from 'es-toolkit';
import { control, expect, fill, openWith, tap, test } from './support';
import { daysAgo, GOLD, trades } from './support/portfolio';

const PURCHASES = 150;
const PURCHASE = /Buy (\d+)\sg/;

/** The rows in the page's order, once that is also their order from top to bottom. */
async function readDown(rows) {
  const found = await rows.evaluateAll((elements) =>
    elements.map((row) => ({ text: row.innerText, top: row.getBoundingClientRect().top }))
  );
  expect(found.length).toBeGreaterThan(5);
  expect(found).toEqual(found.toSorted((a, b) => a.top - b.top));
  return found.map(({ text }) => text);
}

async function stepThrough(page, key, steps) {
  const reached = [];
  while (reached.length < steps) {
    await page.keyboard.press(key);
    await expect(page.locator(':focus')).toBeInViewport();
    reached.push(await page.locator(':focus').innerText());
  }
  return reached;
}

const gramsOf = (texts) => texts.map((text) => Number(PURCHASE.exec(text)?.[1]));

test('a long list is read and tabbed in the order seen, after scrolling and after a row moves', async ({
  page,
}) => {
  // The nth row is a purchase of n grams.
  const purchases = range(1, PURCHASES + 1).map((no) => [
    GOLD,
    { date: daysAgo(2 * no), quantity: `${no}`, unitPrice: '5000' },
  ]);
  await openWith(page, trades(...purchases), '/transactions');
  const rows = control(page, PURCHASE);
  const row = (no) => control(page, new RegExp(`Buy ${no}\\sg`));
  const scrollTo = (no, pixels) =>
    expect(async () => {
      await page.mouse.wheel(0, pixels);
      await expect(row(no)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });

  await row(1).hover();
  expect(await rows.count()).toBeLessThan(PURCHASES / 3);
  await scrollTo(PURCHASES, 1500);
  const atEnd = gramsOf(await readDown(rows));
  expect(atEnd).toEqual(range(1, PURCHASES + 1));
  await row(PURCHASES).focus();
  expect(gramsOf(await stepThrough(page, 'Shift+Tab', 50))).toEqual(
    range(PURCHASES - 1, PURCHASES - 51, -1)
  );

  await scrollTo(1, -1500);
  await row(1).focus();
  expect(gramsOf(await stepThrough(page, 'Tab', 50))).toEqual(range(2, 52));

  await scrollTo(1, -1500);
  await row(1).click();
  await fill(page, { Date: daysAgo(9) });
  await tap(page, 'Save');
  await expect(rows.first()).toContainText(/Buy 2\sg/);
  expect(gramsOf(await readDown(rows)).slice(0, 6)).toEqual([2, 3, 4, 1, 5, 6]);
  await rows.first().focus();
  expect(gramsOf(await stepThrough(page, 'Tab', 5))).toEqual([3, 4, 1, 5, 6]);
});

test('the bank table is read and tabbed in the order that it is sorted in', async ({ page }) => {
  await page.goto('/markets');
  await tap(page, 'Banks', 'radio');
  const rows = control(page, /spread \d/i);
  await expect(rows.nth(5)).toBeVisible();
  const namesOf = (texts) => texts.map((text) => text.split('\n')[0]);
  const cheapestFirst = namesOf(await readDown(rows));

  await tap(page, 'Cheapest first');
  await tap(page, 'By name');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const byName = namesOf(await readDown(rows));
  expect(byName).not.toEqual(cheapestFirst);
  expect(byName[0]).toBe('Akbank');
  await rows.first().focus();
  expect(namesOf(await stepThrough(page, 'Tab', byName.length - 1))).toEqual(byName.slice(1));
});
