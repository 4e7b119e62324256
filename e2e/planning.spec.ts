import { cardWrites, aStatement } from '../dev/card-records';
import { NOW, overdraft } from './debts.records';
import { expect, field, fill, openWith, see, tap, test, text } from './support';

test.use({ locale: 'tr-TR' });

test('two answers show the month, and a purchase goes from the comparison to a card', async ({
  page,
}) => {
  await page.clock.setSystemTime(NOW);
  const card = cardWrites({
    card: { name: 'Günlük kart', cutDay: 1, limit: 100_000_00, addedOn: '2027-01-05' },
    printed: [aStatement('2027-01-01', 24_670)],
  });
  await openWith(page, [...card, ...overdraft], '/debts');
  await see(page, 'Hesapla', 'Plan yap');
  await tap(page, /^Önümüzdeki ay/);
  await fill(page, {
    'Aylık net gelir': '72.000',
    'Ayın kaçında yatıyor?': '15',
    'Bugün eldeki para': '19.500',
  });
  await tap(page, 'Hesapla');
  await see(
    page,
    '15 Oca günkü gelirden önce en düşük bakiye',
    '−₺5.170,00',
    'Yalnızca asgariyi öderseniz ₺14.566 kalır, yaklaşık ₺817 faiz işler.'
  );

  await tap(page, 'Gelir veya gider ekle');
  await fill(page, { Ad: 'Kira', Tutar: '12.000', 'Ayın günü': '10' });
  await tap(page, 'Kaydet');
  await see(page, '−₺17.170,00');
  await tap(page, /Kira/);
  await tap(page, 'Bu ayı atla');
  await see(page, '−₺5.170,00', 'Bu kez atlandı');
  await tap(page, 'Geri');
  await see(page, '₺5.170 açık');

  await tap(page, /^Borç kapatma/);
  await see(page, /^Böyle bitmez/);
  await fill(page, { 'Ek ödeme': '0' });
  await see(page, 'Bitmiyor');
  await fill(page, { 'Ek ödeme': '10.000' });
  await see(page, 'Şub 2027');
  await tap(page, 'Geri');

  await tap(page, /^Peşin mi/);
  await fill(page, {
    'Peşin fiyat': '42.000',
    'Taksit tutarı': '5.111',
    'Paranızın net getirisi': '3',
  });
  await text(page, '9').click();
  await see(page, 'Taksit ₺2.205 daha avantajlı', /aylık maliyeti %1,86/, 'Günlük kart · 35 gün');
  await tap(page, 'Karta ekle');
  await expect(field(page, 'Tutar')).toHaveValue('45.999');
  await tap(page, 'Kaydet');
  await see(page, 'Peşin mi, taksit mi?');
  await page.goto('/plans');
  await see(page, /₺5\.111/);
});
