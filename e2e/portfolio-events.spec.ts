import { add, expect, field, fill, openWith, see, tap, test, text } from './support';
import { daysAgo, GOLD, THYAO, trades, urlOf } from './support/portfolio';

test('a bonus issue multiplies the shares, a dividend is realised, and a split undoes it', async ({
  page,
}) => {
  await openWith(page, trades([THYAO, { quantity: '100', unitPrice: '600' }]), urlOf(THYAO));
  const add = async (item, values, kind) => {
    await tap(page, 'More');
    await tap(page, item);
    if (kind) await tap(page, kind, 'radio');
    await fill(page, values);
    await tap(page, 'Save');
  };
  await add('Add a bonus issue or split', { 'Bonus rate': '%200', Date: daysAgo(15) });
  await see(page, '₺90,000.00', '200% bonus issue', '₺200.00', '₺60,000.00');
  await add('Add a dividend', { 'Net amount received': '255' });
  await see(page, '+₺255.00', 'Dividend');
  await add(
    'Add a bonus issue or split',
    { 'Old shares': '3', 'New shares': '1', Date: daysAgo(12) },
    'Split'
  );
  await see(page, '₺30,000.00', '₺600.00');
});

test('a gift is no profit, and cash is held in lira or foreign currency', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Add');
  await tap(page, /^Gram gold/);
  await tap(page, 'A gift', 'radio');
  await fill(page, { Quantity: '2' });
  await tap(page, 'Save');
  await see(page, '₺6,600.00', 'Profit ₺0.00 · 0%', 'Today ₺0.00');

  for (const [name, total] of [
    [/^Turkish lira/, '₺6,700.00'],
    [/^US dollar/, '₺10,700.00'],
  ]) {
    await add(page, 'Holding');
    await tap(page, 'Cash', 'radio');
    await tap(page, name);
    await fill(page, { Amount: '100' });
    await tap(page, 'Save');
    await see(page, total);
  }
});

test('a purchase by its total at a bank proposes the 0.2% tax, but only offers it for a past day', async ({
  page,
}) => {
  await page.goto('/holding/new?instrumentId=gram-gold&type=gold-digital');
  await tap(page, /^Bank/);
  await tap(page, 'Akbank');
  await tap(page, 'Enter the total');
  await fill(page, { Quantity: '10', 'Total paid': '65000' });
  const fee = field(page, 'Fee and tax (optional)');
  await expect(fee).toHaveValue('130');
  await fill(page, { Date: daysAgo(10) });
  await expect(fee).toHaveValue('');
  await tap(page, 'Add the 0.2% bank tax');
  await tap(page, 'Save');
  await tap(page, /Gram gold · Akbank/);
  await see(page, '₺6,513.00', '₺65,130.00', /Bank’s buy price/);
});

test("a past date proposes that day's price and rates, in the chosen currency", async ({
  page,
  request,
}) => {
  const day = daysAgo(45);
  const get = async (url) => (await request.get(url)).json();
  const series = [{ instrumentId: 'stock:THYAO', from: day }];
  const [{ prices }] = await (await request.post('/closes', { data: { series } })).json();
  const close = String(prices[0]);
  const [{ usdTry }] = await get(`/rates?dates=${day}`);

  await page.goto('/holding/new?instrumentId=stock:THYAO&quantity=10');
  await fill(page, { Date: day });
  await expect(field(page, 'Unit price')).toHaveValue(close);
  await tap(page, 'More details');
  await expect(field(page, 'USD rate')).toHaveValue(String(usdTry));
  await tap(page, 'Currency: TRY');
  await tap(page, 'USD');
  await expect(field(page, 'Unit price')).toHaveValue(
    String(Number((close / usdTry).toPrecision(7)))
  );
  await fill(page, { 'Unit price': '6', 'USD rate': '35' });
  await tap(page, 'Save');
  await see(page, '+₺900 · +42.9%');
});

test('selling all closes a position, which keeps its profit and its transactions', async ({
  page,
}) => {
  const purchase = { quantity: '10', unitPrice: '250' };
  await openWith(page, trades([GOLD, purchase], [THYAO, purchase]));
  await tap(page, /THYAO/);
  await tap(page, 'Sell');
  await tap(page, 'Sell all');
  await tap(page, 'More details');
  await fill(page, { 'Fee and tax (optional)': '6' });
  await see(page, '₺2,994.00', '+₺494.00');
  await tap(page, 'Save');
  await see(page, '+₺494 realised');
  await tap(page, 'Back');
  await see(page, 'Realised +₺494');
  await tap(page, /Closed positions/);
  await see(page, '+₺494.00', 'THYAO');

  await tap(page, 'Back');
  await tap(page, 'All transactions');
  const rows = text(page, /· (Buy|Sell) 10/);
  await expect(rows).toHaveCount(3);
  await page.getByRole('textbox').fill('turk hava');
  await expect(rows).toHaveCount(2);
  await tap(page, 'Sell', 'radio');
  await expect(rows).toHaveCount(1);
  await page.getByRole('textbox').fill('gold');
  await see(page, 'No transactions found');
});

test('a P/L figure explains itself, and insights measure the return', async ({ page }) => {
  const aYearAgo = { date: daysAgo(365), usdTry: '32', eurTry: '30' };
  await openWith(
    page,
    trades(
      [GOLD, { quantity: '10', unitPrice: '2200', ...aYearAgo }],
      [THYAO, { quantity: '110', unitPrice: '310' }]
    ),
    urlOf(GOLD)
  );
  await tap(page, /^P\/L in USD/);
  await expect(page.getByRole('dialog')).toContainText(
    /10\sg.*₺3,300\.00.*÷ 40\.00.*\$825\.00.*÷ 32\.00.*\$687\.50.*\+\$137\.50 · \+20%/
  );
  await tap(page, 'Close');

  await tap(page, 'Insights');
  await see(
    page,
    'Yearly return',
    '+50%',
    '+20%',
    '0%',
    /^Consumer prices \(TÜFE\) are known up to \w+ \d{4}/
  );
  await see(
    page,
    /^50% of your lira gain comes from the dollar’s rise/,
    '₺27,500',
    'You are ₺5,500 ahead'
  );

  await page.goto('/insights');
  await see(page, 'Physical gold · 50%', 'Stocks · 50%', 'Best holdings', '−₺1,100 · −3.2%');
  await tap(page, /THYAO/);
  await expect(text(page, /Average cost$/)).toHaveCount(2);
  await tap(page, 'Insights');
  await see(page, 'Return so far', '−3.2%');
});
