// The core job in Turkish, keyed as people write numbers there.
import { cardWrites } from '../dev/card-records';
import { control, expect, field, fill, openWith, see, tap, test, text, turkish } from './support';
import { stopClockAt } from './support/cards';
import { daysAgo, GOLD, THYAO, trades, urlOf } from './support/portfolio';

test.use({ locale: 'tr-TR' });

const { common, loans, overdrafts, portfolio } = turkish;

async function startBuying(page, instrument) {
  await page.goto('/holding/new');
  await tap(page, instrument);
}

test('acceptance 2: 10 g at 3.000 is worth 33.000', async ({ page }) => {
  await startBuying(page, /^Gram altın/);
  await fill(page, { Miktar: '10', 'Birim fiyat': '3.000' });
  await tap(page, 'Kaydet');
  await see(page, '₺33.000,00', '+₺3.000 · +%10');
});

test('acceptance 4: 100.000 at 3% over 12 months', async ({ page }) => {
  await page.goto('/loan/new');
  await fill(page, { Anapara: '100.000', 'Aylık faiz': '3', [loans.form.term]: '12' });
  await tap(page, 'Kaydet');
  await expect(page).not.toHaveURL('/loan/new');
  await see(page, '₺100.000,00', /₺10\.593,48/);
});

test('acceptance 5: 1.200 in 3 is 400 open and 800 accumulated', async ({ page }) => {
  await stopClockAt(page, '2027-01-10T14:00');
  await openWith(page, cardWrites(), '/card/card');
  await tap(page, 'Harcama ekle');
  await fill(page, { Tutar: '1,200' });
  await tap(page, '3', 'radio');
  await tap(page, 'Kaydet');
  await see(page, common.errors.tooPreciseAmount);
  await fill(page, { Tutar: '1.200' });
  await tap(page, 'Kaydet');
  await expect(page).toHaveURL('/card/card');
  await see(page, '₺400,00', '₺800,00');
});

test('acceptance 6: 20.000 used at 5% costs 43,33 a day', async ({ page }) => {
  await page.goto('/overdraft/new');
  await fill(page, {
    'Banka veya hesap adı': 'Maaş hesabı',
    Limit: '50.000',
    [overdrafts.used]: '20.000',
    'Aylık faiz': '5',
  });
  await tap(page, 'Kaydet');
  await expect(page).not.toHaveURL('/overdraft/new');
  await see(page, /₺43,33/);
});

test('a number keeps its caret and its marks until the field is left', async ({ page }) => {
  await page.goto('/loan/new');
  const principal = field(page, 'Anapara');
  await fill(page, { Anapara: '100000' });
  for (const key of ['Home', 'ArrowRight', 'Backspace', '2']) await principal.press(key);
  await expect(principal).toHaveValue('200.000');
  await page.keyboard.type('05');
  await expect(principal).toHaveValue('20.500.000');

  await fill(page, { Anapara: '1250.50' });
  await expect(principal).toHaveValue('1250.50');
  await principal.blur();
  await expect(principal).toHaveValue('1.250,50');
});

test('half a coin is refused, and a price far from the market is asked about', async ({ page }) => {
  await startBuying(page, /^Çeyrek altın/);
  await fill(page, { Miktar: '2,5', 'Birim fiyat': '5,400' });
  await tap(page, 'Kaydet');
  await see(page, portfolio.errors.partOfCoin);
  await fill(page, { Miktar: '2' });
  await tap(page, 'Kaydet');
  await see(page, /birim fiyat ₺5,40/);
  await tap(page, portfolio.form.priceCheck.confirm);
  await expect(page).toHaveURL('/');
});

test('bank gold corrected from 100 g to 10 g keeps its typed price and takes a tenth of the tax', async ({
  page,
}) => {
  await startBuying(page, /^Gram altın/);
  await tap(page, 'Dijital altın', 'radio');
  await tap(page, /^Banka, kurum/);
  await tap(page, 'Akbank');
  await fill(page, { 'Birim fiyat': '7.073,60' });
  await tap(page, portfolio.form.enterBy.total);
  await fill(page, { Miktar: '100' });
  await expect(field(page, portfolio.form.totalPaid)).toHaveValue('707.360');
  await tap(page, portfolio.form.enterBy.unitPrice);
  await expect(field(page, portfolio.form.fee)).toHaveValue('1.414,72');
  await tap(page, 'Kaydet');

  await tap(page, /Gram altın · Akbank/);
  await tap(page, /Alış · 100/);
  await fill(page, { Miktar: '10' });
  await expect(field(page, portfolio.form.fee)).toHaveValue('141,47');
});

test('a saved trade moved to another day keeps a typed rate, and takes the other anew', async ({
  page,
}) => {
  await startBuying(page, /^Gram altın/);
  await tap(page, portfolio.form.moreDetails);
  await fill(page, { Miktar: '10', 'Birim fiyat': '3.000', 'USD kuru': '39,5' });
  await expect(field(page, 'EUR kuru')).toHaveValue('45');
  await tap(page, 'Kaydet');
  await expect(page).toHaveURL('/');

  await tap(page, /Gram altın/);
  await tap(page, /Alış · 10/);
  await fill(page, { Tarih: daysAgo(90) });
  await expect(field(page, 'EUR kuru')).toHaveValue(/^\d\d,\d+$/);
  await expect(field(page, 'USD kuru')).toHaveValue('39,5');
});

test('a toast lies over no control', async ({ page }) => {
  const held = { quantity: '10', unitPrice: '300' };
  await openWith(page, trades([GOLD, held], [THYAO, held]), urlOf(GOLD));
  await tap(page, common.more);
  await tap(page, portfolio.holding.delete);
  await see(page, /silinsin mi/);
  await tap(page, portfolio.holding.delete);
  await expect(control(page, common.undo)).toBeVisible();
  const toast = await page.getByRole('alert').boundingBox();
  const tab = await page.getByRole('tab').first().boundingBox();
  const listEnd = await text(page, 'THYAO')
    .first()
    .evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      return list.getBoundingClientRect().bottom;
    });
  expect(toast.y).toBeGreaterThanOrEqual(listEnd);
  expect(toast.y + toast.height).toBeLessThanOrEqual(tab.y);
});
