import { card, loan, mortgage, NOW } from './debts.records';
import { control, expect, field, fill, openWith, see, tap, test, text } from './support';

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('a closing amount well short of the payoff becomes a prepayment, which can be edited and undone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openWith(page, mortgage, '/loan/mortgage');
  await tap(page, /^If I close it today/);
  await fill(page, { 'Amount paid': '200,000' });
  await tap(page, 'Close the loan');
  await see(page, 'Did you pay off only a part?');
  await tap(page, 'Pay off part');

  await expect(control(page, /^Lower the instalment.*₺22,600.21.*119/, 'radio')).toBeChecked();
  await see(page, '₺1,742.85', '₺3,887.40', '₺200,000.00');
  await tap(page, /^Shorten the term.*₺28,060.70.*56/, 'radio');
  await tap(page, 'Save');
  await see(page, '₺804,469.55', '1 of 57 paid');

  await tap(page, /^7 Jan 2027 Prepayment/);
  await fill(page, { 'Off the principal': '100,000' });
  await see(page, '₺2,000.00');
  await tap(page, 'Save');
  await see(page, '₺898,839.30', 'Schedule');
  await tap(page, /^7 Jan 2027 Prepayment/);
  await tap(page, 'Delete');
  await see(page, '1 of 120 paid');
  await tap(page, 'Undo');
  await see(page, '₺898,839.30');
});

test('a closed loan shows what was really paid', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  const terms = {
    principal: 200_000_00,
    monthlyRate: '3.5',
    termMonths: 24,
    startDate: '2025-10-20',
  };
  await openWith(page, loan(14, terms), '/loan/loan');
  await tap(page, /^If I close it today/);
  await fill(page, { 'Amount paid': '110,500', Date: '2026-12-01' });
  await see(page, /^Instalment 14 fell due after this day/);
  await fill(page, { Date: '2026-12-28' });
  await tap(page, 'Close the loan');
  await see(page, 'Closed early on 28 Dec 2026', 'Closing');
  await expect(text(page, '₺304,628.76')).toHaveCount(2);
});

test('Portfolio and Debts give the same sum for the week', async ({ page }) => {
  await openWith(page, [...card, ...loan(2, { reminderDay: 12 })]);
  await tap(page, 'Portfolio', 'tab');
  await tap(page, '2 payments in 7 days ₺29,013');
  await tap(page, '₺29,013 due in the next 7 days 2 payments · at least ₺17,961 · first on 11 Jan');
  await see(page, 'January 2027', '₺29,013.48');
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('a deferred loan takes the bank’s first date and instalment once', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 2300 });
    await page.goto('/loan/new');
    await fill(page, {
      Anapara: '100.000',
      'Aylık faiz': '3',
      Vade: '12',
      'Kullanım tarihi': '2026-12-01',
    });
    await tap(page, /^Ertelemeli mi/);
    await fill(page, { 'İlk taksit tarihi': '2027-03-31', 'Bankanın taksit tutarı': '11.786,39' });
    await expect(field(page, 'Ödenmiş taksit sayısı')).toHaveValue('0');
    await tap(page, 'Kaydet');
    await expect(control(page, /₺11\.786,39 Anapara/)).toHaveCount(12);
    await see(page, '31 Mar 2027', '29 Şub 2028');
  });

  test('an overdraft takes yesterday’s payment, and its interest is paid apart', async ({
    page,
  }) => {
    await page.goto('/overdraft/new');
    await fill(page, {
      'Banka veya hesap adı': 'Maaş hesabı',
      Limit: '50.000',
      'Kullanılan tutar': '20.000',
      'Kullanım başlangıcı': '2026-12-31',
      'Aylık faiz': '5',
    });
    await tap(page, 'Kaydet');
    await tap(page, 'Ödeme ekle');
    await fill(page, { Tutar: '10.000', Tarih: '2027-01-06' });
    await tap(page, 'Kaydet');

    // Six nights of 20,000 and twenty-five of 10,000.
    await tap(page, /yaklaşık ₺802/);
    await tap(page, 'Faizi ödedim ₺801,67');
    await see(page, 'Ödenen faiz', '₺10.000,00', /yaklaşık ₺607/);
  });
});
