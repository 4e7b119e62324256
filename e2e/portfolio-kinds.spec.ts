import { expect, field, fill, openWith, see, tap, test, text } from './support';
import { daysAgo, FROTO, FUND, GOLD, THYAO, trades, urlOf } from './support/portfolio';

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('old coins are no profit, 1986 counts from the first known price, and some are given away', async ({
    page,
  }) => {
    await page.goto('/');
    await tap(page, 'Ekle');
    await tap(page, /^Çeyrek altın/);
    await tap(page, 'Zaten vardı', 'radio');
    await fill(page, { Miktar: '34' });
    await see(page, '54,7 g');
    await tap(page, 'Kaydet');
    await see(page, 'Kâr ₺0,00 · %0', 'Bugün ₺0,00', '54,7 g has');

    await tap(page, /Çeyrek altın/);
    await tap(page, 'Aldım');
    await tap(page, 'Hediye geldi', 'radio');
    await tap(page, 'Not ekle');
    await fill(page, { Miktar: '5', Tarih: '1986-05-01', Not: 'Düğünden' });
    await see(page, /^O tarihin fiyatı bilinmiyor/);
    await tap(page, 'Kaydet');
    await see(page, 'Düğünden', /\d{4} değeriyle$/);

    await tap(page, 'Sattım');
    await tap(page, 'Hediye ettim', 'radio');
    await fill(page, { Miktar: '2' });
    await tap(page, 'Kaydet');
    await see(page, /^37\sadet/);
    await expect(text(page, 'Kur bekleniyor')).toHaveCount(0);

    await page.goto('/transactions');
    await page.getByRole('textbox').fill('01.05.1986');
    await expect(text(page, 'Çeyrek altın')).toHaveCount(1);
  });

  test('a deposit accrues, is renewed from the calendar and is broken early', async ({ page }) => {
    await page.goto('/');
    await tap(page, 'Ekle');
    await tap(page, 'Mevduat', 'radio');
    await tap(page, /^Türk lirası/);
    await fill(page, {
      Anapara: '100.000',
      'Yıllık faiz': '45',
      Vade: '32',
      'Açılış tarihi': daysAgo(44),
    });
    await expect(field(page, 'Stopaj')).toHaveValue('17,5');
    await tap(page, 'Kaydet');
    await see(page, '₺103.254,80', /^Vadesi doldu/);

    await page.goto('/calendar');
    await tap(page, /Vadeli TL/);
    await tap(page, 'Yenile');
    await expect(field(page, 'Ödenen net faiz')).toHaveValue(/^3\.254,8/);
    await tap(page, 'Kaydet');
    await see(page, /^\+₺106\.615/);

    await page.goto('/');
    await see(page, '₺104.515,08');
    await tap(page, /32 gün, %45 faiz/);
    await tap(page, 'Vadeyi boz');
    await see(page, 'Vadeyi bozarsanız ₺3.360,73 faiz yanar.');
    await tap(page, 'Kaydet');
    await see(page, '+₺3.254,80', 'Hesap kapandı');
  });
});

test('a bonus issue and its dividends are found, flagged and recorded', async ({ page }) => {
  await openWith(page, trades([FROTO, { quantity: '10', unitPrice: '900', date: '2025-01-06' }]));
  await see(page, 'Check the shares');
  await tap(page, 'Insights');
  await tap(page, /Bonus issue or split: FROTO/);
  await see(
    page,
    'FROTO · 900% bonus issue',
    /Your 10\sshares became 100\sshares/,
    /₺260\.95 after tax for your 100\sshares/
  );
  await tap(page, 'Record all 3');
  await see(page, 'Nothing to answer');
  await page.goto('/');
  await see(page, '₺10,870.00', 'Profit ₺1,870 · +20.8%');
});

test('shares move to a place of the user’s own, are totalled there and merge back', async ({
  page,
}) => {
  const purchase = { quantity: '100', unitPrice: '250' };
  await openWith(page, trades([THYAO, purchase], [GOLD, { quantity: '1', unitPrice: '3300' }]));
  await tap(page, /THYAO/);
  await tap(page, 'More');
  await tap(page, 'Move to another place');
  await fill(page, { Quantity: '40' });
  await tap(page, /^Move to:/);
  await tap(page, 'Another place…');
  await fill(page, { 'Move to': 'Joint account' });
  await tap(page, 'Save');
  await see(page, '40 shares moved out');
  await tap(page, 'Back');
  await see(page, '₺33,300.00', 'Profit ₺5,000 · +17.7%');

  await tap(page, 'Insights');
  await tap(page, /^Joint account/);
  await see(page, 'All places');
  await see(page, '1 holding', '+₺2,000 · +20%');
  await expect(text(page, 'Gram gold')).toHaveCount(0);

  await tap(page, /THYAO · Joint account/);
  await tap(page, 'More');
  await tap(page, 'Edit holding');
  await tap(page, /^Bank, broker or place/);
  await tap(page, 'No place');
  await see(page, 'You already have this holding. Saving merges the two.', '100 shares');
  await tap(page, 'Save');
  await see(page, /^100 × ₺300/);
  await tap(page, 'Undo');
  await see(page, /^40 × ₺300/);
});

test('a fund shows what a sale would bring, and the sale proposes its withholding', async ({
  page,
}) => {
  await openWith(page, trades([FUND, { quantity: '40000', unitPrice: '2' }]), urlOf(FUND));
  await see(page, '−₺3,500.00', '₺96,500.00');
  await tap(page, 'Sell');
  await fill(page, { Quantity: '10,000' });
  await expect(field(page, 'Fee and tax (optional)')).toHaveValue('875');
  await tap(page, 'Save');
  await see(page, '₺72,375.00');
  await tap(page, 'Equity-heavy fund', 'switch');
  await expect(text(page, '₺72,375.00')).toHaveCount(0);
});

test('a US ETF that came in as a fund is re-filed and priced in dollars', async ({ page }) => {
  const misfiled = { type: 'fund', instrumentId: 'fund:VOO', bank: 'Midas' };
  await openWith(
    page,
    trades([misfiled, { quantity: '2', unitPrice: '600', currency: 'USD' }]),
    urlOf(misfiled)
  );
  await tap(page, 'Make it a US stock');
  await see(page, 'US stocks', '₺52,800.00', /^2 × \$660\.00/);
  await tap(page, /VOO · Midas/);
  await see(page, 'Average cost in USD', '$600.00');
});

test('lira cash takes its balance', async ({ page }) => {
  const lira = { type: 'cash', instrumentId: 'try' };
  await openWith(page, trades([lira, { quantity: '25000', unitPrice: '1' }]), urlOf(lira));
  await tap(page, 'Set the balance');
  await fill(page, { 'Balance today': '19,500' });
  await tap(page, 'Save');
  await see(page, '₺19,500.00', '₺5,500');
});

test('gold bought at the proposed close is level with gold, beside a purchase too old to compare', async ({
  page,
}) => {
  const ancient = { quantity: '10', unitPrice: '2', date: '1995-03-01' };
  await openWith(page, trades([THYAO, ancient]), '/holding/new?instrumentId=gram-gold');
  await fill(page, { Quantity: '100', Date: '2025-01-08' });
  await see(page, 'That day’s closing price');
  await tap(page, 'Save');
  await tap(page, 'Insights');
  await see(
    page,
    'You are level',
    /^Gold’s prices do not reach back to the oldest part of THYAO/,
    'Gain after inflation',
    /oldest part of THYAO, which is left out here\.$/
  );
});
