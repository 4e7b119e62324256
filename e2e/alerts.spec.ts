import { expect, field, see, tap, test } from './support';

test.use({ locale: 'tr-TR' });

test("an alert on a bank's gold outlives a restart, and rings once when the price gets there", async ({
  page,
}) => {
  await page.goto('/markets');
  await tap(page, 'Fiyat alarmları');
  await tap(page, 'Fiyat alarmı kur');
  await field(page, 'Ad veya kodla ara').fill('akbank altın');
  await tap(page, /^Akbank/);
  await field(page, 'Bu fiyat ve üzeri').pressSequentially('4.000');
  await tap(page, 'Kaydet');
  await see(page, 'Bekleyenler', '₺4.000,00 ve üzeri · Satış fiyatı');

  const risen = { bid: 3900, ask: 4010, last: 4010, prevClose: 4000, source: 'constructed' };
  const quote = { ...risen, instrumentId: 'bank:akbank:gold', at: new Date().toISOString() };
  await page.route('**/quotes*', (route) => route.fulfill({ json: [quote] }));
  await page.reload();
  await see(page, /₺4\.000,00 seviyesine çıktı$/);
  await tap(page, 'Aç');
  await expect(page).toHaveURL(/instrument\/bank/);

  await page.goto('/alerts');
  await see(page, 'Gerçekleşenler');
  await expect(page.getByText(/seviyesine çıktı/)).toHaveCount(0);
});
