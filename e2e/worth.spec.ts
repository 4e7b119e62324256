import { sampleBelongings } from '../dev/sample/belongings';
import { mortgage, NOW } from './debts.records';
import { expect, fill, openWith, see, tap, test, text } from './support';

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('a home counts against its mortgage, and never in the portfolio', async ({ page }) => {
  await openWith(page, mortgage);
  await tap(page, 'Portfolio', 'tab');
  await tap(page, 'Net worth −₺998,839');
  await tap(page, /^Add another asset/);
  await fill(page, { 'What it would sell for': '4,000,000', 'Date of the estimate': '2026-11-03' });
  await tap(page, 'Save');
  await tap(page, 'Update the value');
  await fill(page, { 'What it would sell for': '4,250,000' });
  await tap(page, 'Save');
  await see(page, 'Your estimate of 7 Jan 2027', '+₺250,000');

  await tap(page, 'More');
  await tap(page, 'Delete asset');
  await see(page, 'Delete this asset?');
  await tap(page, 'Delete asset');
  await see(page, '−₺998,839.30');
  await tap(page, 'Undo');
  await see(page, '₺3,251,160.70', /^\$[\d,]+ · €[\d,]+ · [\d.]+ g of gold$/);

  await tap(page, /^Loans/);
  await see(page, 'Housing loan');
  await page.goto('/');
  await tap(page, 'Portfolio', 'tab');
  await see(page, '₺0.00', '₺3,251,161');
});

test('the eye button hides every amount of people, assets and net worth', async ({ page }) => {
  await openWith(page, sampleBelongings('2027-01-07'));
  await tap(page, 'Portfolio', 'tab');
  await tap(page, 'Hide amounts');
  await tap(page, 'Net worth ₺••••');
  const figure = /[₺$€]\d|\d (g of|quarter)/;
  for (const [rows, sign] of [
    [[/^Pension/], 'Estimates'],
    [[/^People/, /^Teyzem/], 'History'],
  ]) {
    await see(page, 'You have');
    await expect(text(page, figure)).toHaveCount(0);
    for (const row of rows) await tap(page, row);
    await see(page, sign);
    await expect(text(page, figure)).toHaveCount(0);
    await tap(page, 'Back');
  }
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('borrowed coins are given back in part, then from the calendar', async ({ page }) => {
    await page.goto('/debts');
    await tap(page, 'Borç ekle');
    await tap(page, /^Eş dost borcu/);
    await tap(page, /^Cinsi/);
    await tap(page, 'Çeyrek altın');
    await fill(page, { Kimden: 'Teyzem', Miktar: '5', 'Vade tarihi': '2027-01-10' });
    await see(page, /^Bugünkü değeri ₺/);
    await tap(page, 'Kaydet');

    await tap(page, 'Geri ödeme ekle');
    await fill(page, { Miktar: '6' });
    await tap(page, 'Kaydet');
    await see(page, 'Kalan borçtan fazla olamaz');
    await fill(page, { Miktar: '2' });
    await tap(page, 'Kaydet');
    await see(page, 'Ödenen: 2 çeyrek altın');
    await tap(page, 'Geri');
    await see(page, 'Toplam borç', 'Ödeme 3 gün sonra: 3 çeyrek altın');

    await tap(page, 'Ödeme takvimi');
    await tap(page, /^Teyzem/);
    await tap(page, 'Tamamını geri verdim 3 çeyrek altın');
    await see(page, 'Bekleyen ödeme yok');
  });
});
