import { aSpend, cardWrites } from '../dev/card-records';
import { control, expect, field, fill, openWith, see, tap, test, text } from './support';
import { daysAgo } from './support/portfolio';

/** The browser's own button. Playwright's would wait for a move that the app may refuse. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.beforeEach(async ({ page }) => {
  const card = { name: 'Bonus' };
  await openWith(page, cardWrites({ card, spends: [aSpend(daysAgo(0), 900)] }), '/debts');
  await tap(page, /^Bonus/);
});

test("the browser's back and reload buttons ask before a form is lost", async ({ page }) => {
  await tap(page, 'Add spending');
  await fill(page, { Amount: '250' });
  await pressBack(page);
  await tap(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await expect(field(page, 'Amount')).toHaveValue('250');

  await field(page, 'Amount').click();
  await pressBack(page);
  await tap(page, 'Discard');
  await see(page, 'Total debt', '₺900.00');
});

test("a sheet keeps the keyboard, and the browser's back button closes it", async ({ page }) => {
  await tap(page, 'More');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeInViewport();
  await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);

  await pressBack(page);
  await expect(sheet).toHaveCount(0);
  await see(page, 'Total debt');
});

test('a double tap on Save opens nothing, and Undo takes back the latest entry', async ({
  page,
}) => {
  await tap(page, 'Add spending');
  await fill(page, { Amount: '100' });
  const { x, y, width, height } = await control(page, 'Save').boundingBox();
  // What a finger would land on in the moment that the form has left.
  const underFinger = page.waitForFunction(
    ([left, top]) =>
      !document.querySelector('input') && [
        document.elementFromPoint(left, top).closest('[role=button]')?.textContent,
      ],
    [x + 0.75 * width, y + height / 2]
  );
  await tap(page, 'Save');
  expect(await (await underFinger).jsonValue()).toEqual([undefined]);

  await tap(page, 'Add payment');
  await fill(page, { Amount: '30' });
  await tap(page, 'Save');
  await see(page, 'Payment added to Bonus', '₺970.00');
  await tap(page, 'Undo');
  await see(page, '₺1,000.00');
  await expect(text(page, '₺970.00')).toHaveCount(0);
});
