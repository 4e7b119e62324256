import { add, control, expect, field, fill, openWith, see, tap, test, text } from './support';
import { daysAgo, GOLD, THYAO, trades, urlOf } from './support/portfolio';
import { untilStored } from './support/storage';

const search = (page, query) => page.getByRole('textbox').fill(query);
const TEN_GRAMS = [GOLD, { quantity: '10', unitPrice: '3000' }];

test('acceptance 1: a fresh install shows the empty portfolio with Add, Import and a total of 0', async ({
  page,
}) => {
  await page.goto('/');
  await see(page, 'Add your first holding', '₺0.00');
  await expect(control(page, 'Add')).toBeVisible();
  await tap(page, 'Import document');
  await expect(page).toHaveURL('/import');
});

test('acceptance 2: 10 g of gold bought at 3,000 is worth 33,000, up 3,000 (10%)', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Add');
  await tap(page, /^Gram gold/);
  await fill(page, { Quantity: '10', 'Unit price': '3000' });
  await tap(page, 'More details');
  await expect(field(page, 'USD rate')).toHaveValue('40');
  await tap(page, 'Save');
  await see(
    page,
    '₺33,000.00',
    'Profit ₺3,000 · +10%',
    '+₺3,000 · +10%',
    /^10\sg × ₺3,300 ↑\s[\d.]+%/
  );

  await tap(page, 'USD', 'radio');
  await see(page, '$825.00', '+$75.00 · +10%');
  await tap(page, 'EUR', 'radio');
  await see(page, '€733.33');
  await untilStored(page, '"displayCurrency":"EUR"');
  await page.reload();
  await see(page, '€733.33', '+€66.67 · +10%');
});

test('acceptance 3: selling 6 of 5 units is refused and nothing is saved', async ({ page }) => {
  await openWith(page, trades([THYAO, { quantity: '5', unitPrice: '250' }]), urlOf(THYAO));
  await tap(page, 'Sell');
  await fill(page, { Quantity: '6', 'Unit price': '300' });
  await tap(page, 'Save');
  await see(page, 'This is more than you held on that date');
  await page.goto(urlOf(THYAO));
  await see(page, '₺1,500.00', 'Buy 5 shares');
  await expect(text(page, /^Sell \d/)).toHaveCount(0);
});

test("a holding at today's price takes a pick, a quantity and Save, once on a double tap", async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Add');
  await search(page, 'turk hava');
  await tap(page, /^THYAO/);
  await expect(field(page, 'Unit price')).toHaveValue('300');
  await page.keyboard.type('4');
  await control(page, 'Save').dblclick();
  await see(page, 'Stocks', '₺1,200.00', /^4 × ₺300\.00 ↓\s1\.2%/, 'Today ₺0.00');
});

test('bad input is named under its field, and an untouched form is left without a question', async ({
  page,
}) => {
  await page.goto('/holding/new');
  await tap(page, /^Gram gold/);
  await expect(field(page, 'Unit price')).toHaveValue('3,312');
  await tap(page, 'Back');
  await tap(page, /^Quarter coin/);
  await tap(page, 'Save');
  await see(page, 'Fill this in');
  for (const [Quantity, message] of [
    ['0', 'Enter more than zero'],
    ['9999999999999', 'This is too large'],
    ['-5', 'Enter more than zero'],
    ['999999999', 'Quantity times price is too large'],
  ]) {
    await fill(page, { Quantity });
    await tap(page, 'Save');
    await see(page, message);
  }
  await fill(page, { Quantity: '1' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.goto('/');
  await see(page, 'Add your first holding');
});

test('transactions and holdings can be edited, deleted and brought back', async ({ page }) => {
  const sale = [GOLD, { side: 'sell', quantity: '4', unitPrice: '3200', date: daysAgo(5) }];
  await openWith(page, trades(TEN_GRAMS, sale));
  await tap(page, /Gram gold/);
  await tap(page, /Buy 10 g/);
  await tap(page, 'Delete transaction');
  await see(page, 'That would leave a sale with more than was held on its date.');
  await fill(page, { Quantity: '3' });
  await tap(page, 'Save');
  await see(page, 'This leaves too little for a later sale');
  await fill(page, { Quantity: '12' });
  await tap(page, 'Save');
  await see(page, '₺26,400.00', '+₺800 realised');

  await tap(page, /Sell 4 g/);
  await tap(page, 'Delete transaction');
  await see(page, '₺39,600.00');
  await tap(page, 'Undo');
  await see(page, '₺26,400.00');

  await tap(page, 'More');
  await tap(page, 'Edit holding');
  await tap(page, 'Change');
  await search(page, 'gumus');
  await tap(page, /^Gram silver/);
  await tap(page, 'Digital silver', 'radio');
  await tap(page, 'Save');
  await see(page, 'Digital silver', '₺320.00');

  await tap(page, /Gram silver/);
  await tap(page, 'More');
  await tap(page, 'Delete holding');
  await see(page, 'Delete Gram silver?');
  await tap(page, 'Delete holding');
  await see(page, 'Add your first holding');
  await tap(page, 'Undo');
  await see(page, '₺320.00');
});

test('with no server a holding is priced by hand, and its rates fill in on reconnect', async ({
  page,
  context,
}) => {
  await page.route(/\/(quotes|instruments)/, (route) => route.abort());
  await page.goto('/');
  await tap(page, 'Add');
  await context.setOffline(true);
  await tap(page, /^Gram gold/);
  await fill(page, {
    Quantity: '10',
    'Unit price': '3000',
    Date: daysAgo(30),
    'Current price (optional)': '3100',
  });
  await tap(page, 'Save');
  await see(page, '₺31,000.00', /set by hand/);
  await tap(page, /Gram gold/);
  await see(page, 'Rates pending');

  await page.unrouteAll();
  await context.setOffline(false);
  await see(page, /^USD rate \d\d\.\d\d$/);
  await expect(text(page, 'Rates pending')).toHaveCount(0);
});

test('a fund the catalogue lacks is left out of the total until it is priced', async ({ page }) => {
  await openWith(page, trades(TEN_GRAMS));
  await add(page, 'Holding');
  await search(page, 'qqz');
  await tap(page, /Add QQZ as a fund/);
  await fill(page, { Quantity: '1000', 'Unit price': '2', Date: daysAgo(3) });
  await tap(page, 'Save');
  await see(page, 'Not in the total: QQZ', '₺33,000.00', 'Profit ₺3,000 · +10%');
  await tap(page, 'Set price by hand');
  await fill(page, { 'Current price': '2.5' });
  await tap(page, 'Save');
  await see(page, '₺35,500.00', '1,000 × ₺2.50 · set by hand');
});

test('a long portfolio still scrolls to its last holding after a visit to another screen', async ({
  page,
}) => {
  const purchases = Array.from({ length: 60 }, (_, index) => [
    { type: 'fund', instrumentId: `fund:Z${index}` },
    { quantity: '1', unitPrice: '1' },
  ]);
  const lira = [
    { type: 'cash', instrumentId: 'try' },
    { quantity: '1', unitPrice: '1' },
  ];
  await openWith(page, trades(TEN_GRAMS, ...purchases, lira));
  await tap(page, /Gram gold/);
  await tap(page, 'Back');
  await control(page, /Gram gold/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    for (const last of [text(page, 'Turkish lira'), control(page, 'All transactions')])
      await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('the eye button hides amounts and quantities but not prices', async ({ page }) => {
  // No bar in Compare, which is drawn ahead, has this weight.
  await openWith(page, trades([GOLD, { quantity: '17', unitPrice: '3000' }]));
  await tap(page, 'Hide amounts');
  await see(page, '₺••••', /^••••\sg × ₺3,300 ↑/);
  await tap(page, /Gram gold/);
  await see(page, 'Buy •••• g');
  await expect(page.locator('body')).not.toContainText(/56,100|51,000|17\sg/);
});
