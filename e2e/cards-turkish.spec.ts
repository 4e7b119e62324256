import { aSpend, aStatement, cardWrites } from '../dev/card-records';
import { expect, fill, openWith, see, tap, test, text } from './support';
import { seeBalances, seeFact, stopClockAt } from './support/cards';

const openCard = (page, records) => openWith(page, cardWrites(records), '/card/card');

test.use({ locale: 'tr-TR' });
test.beforeEach(({ page }) => stopClockAt(page, '2027-01-10T14:00'));

test('a card moves in from its statement, with its running plans', async ({ page }) => {
  await page.goto('/card/new');
  await fill(page, {
    'Kart adı': 'Maaş kartı',
    Banka: 'Akbank',
    'Son 4 hane': '0417',
    'Kart limiti': '60.000',
    'Hesap kesim tarihi': '2026-12-31',
    'Dönem borcu': '5.000',
    'Asgari ödeme': '1.000',
  });
  await see(page, 'Son gün');
  await tap(page, 'Taksit ekle');
  await fill(page, {
    '1. alışveriş': 'Buzdolabı',
    'Aylık tutar': '1.000',
    Kaçıncı: '4',
    Toplam: '9',
  });
  await tap(page, 'Başka taksit ekle');
  await tap(page, 'Kaydet');
  await see(page, '₺10.000,00', 'Son ödeme 11 Oca Pzt', '5/9', 'Bitiş: May 2027');
  await page.goto('/debts');
  await see(page, '₺5.000 · son gün 11 Oca Pzt', 'Kalan limit ₺50.000');
});

test('a restructured debt is owed at its principal', async ({ page }) => {
  await openCard(page, { spends: [aSpend('2026-12-01', 80_000)] });
  await tap(page, 'Diğer işlemler');
  await tap(page, 'Nakit avans veya yapılandırma');
  await tap(page, 'Yapılandırma', 'radio');
  await tap(page, 'Diğer', 'radio');
  await fill(page, { Anapara: '80.000', 'Taksit sayısı': '48', 'Aylık faiz oranı': '3,11' });
  await seeFact(page, '15 Oca ekstresi', '₺3.801,62');
  await tap(page, 'Kaydet');
  await see(page, '₺80.000,00', 'Ekstre borcu yok', '1/48');
  await expect(text(page, /aşıldı/)).toHaveCount(0);
});

test('a second card moves in on a shared limit, with a restructuring under way', async ({
  page,
}) => {
  await openWith(page, cardWrites({ card: { limit: 150_000_00 } }), '/card/new');
  await fill(page, { 'Kart adı': 'Yedek', 'Son 4 hane': '9034', 'Kart limiti': '40.000' });
  await tap(page, 'Limit başka kartla ortak mı?');
  await tap(page, 'Everyday card');
  await fill(page, { 'Hesap kesim tarihi': '2027-01-05', 'Dönem borcu': '3.801,62' });
  await tap(page, 'Tamamını', 'radio');
  await tap(page, 'Taksit ekle');
  await fill(page, { 'Aylık tutar': '3.801,62', Kaçıncı: '8', Toplam: '48' });
  await tap(page, 'Faizli mi?');
  await tap(page, 'Yapılandırma');
  await fill(page, { Anapara: '80.000' });
  await tap(page, 'Kaydet');
  await see(page, '₺74.765,50', '9/48', 'Kalan anapara ₺74.766', 'Kalan limit ₺75.234,50');

  await tap(page, 'Diğer işlemler');
  await tap(page, 'Kartı düzenle');
  await fill(page, { 'Kart limiti': '200.000' });
  await tap(page, 'Kaydet');
  await see(page, 'Kalan limit ₺125.234,50');
  await page.goto('/card/card');
  await see(page, 'Kalan limit ₺125.234,50');
});

test('a plan already under way is placed by its date, or by its part', async ({ page }) => {
  await stopClockAt(page, '2027-01-20T14:00');
  await openCard(page, { card: { addedOn: '2027-01-20' } });
  await tap(page, 'Harcama ekle');
  await fill(page, { Tutar: '18.900', Tarih: '2026-10-14' });
  await tap(page, '9', 'radio');
  await seeFact(page, 'Önceden ödendi', '₺6.300,00');
  await tap(page, 'Kaydet');
  await seeBalances(page, '2.100,00', '2.100,00', '8.400,00');

  await tap(page, 'Harcama ekle');
  await fill(page, { Tutar: '600' });
  await tap(page, '6', 'radio');
  await tap(page, 'Taksitler daha önce mi başladı?');
  await tap(page, 'Taksit 5/6');
  await tap(page, 'Kaydet');
  await seeBalances(page, '2.200,00', '2.200,00', '8.400,00');
  await see(page, '5/9', '6/6');
});

test('after the minimum, interest is an estimate until the next statement is typed in', async ({
  page,
}) => {
  await stopClockAt(page, '2027-01-20T14:00');
  await openCard(page, { printed: [aStatement('2027-01-15', 10_000)] });
  await tap(page, 'Ödeme ekle');
  await fill(page, { Tutar: '2.000' });
  await tap(page, 'Kaydet');
  await see(page, 'Asgari ödendi');

  await stopClockAt(page, '2027-02-16T14:00');
  await page.clock.fastForward('01:00');
  await tap(page, /^Tahmini ₺330,99 faiz dahil değil/);
  await fill(page, { 'Dönem borcu': '8.335,10' });
  await tap(page, 'Kaydet');
  await seeBalances(page, '8.335,10', '0,00', '0,00');
  await expect(text(page, /faiz dahil değil/)).toHaveCount(0);
});

test('a dollar balance is paid apart from the lira, and its rest turned into lira', async ({
  page,
}) => {
  await stopClockAt(page, '2027-01-20T14:00');
  await openCard(page, { printed: [aStatement('2027-01-15', 5000, { dueDate: '2027-01-27' })] });
  await tap(page, 'Diğer işlemler');
  await tap(page, 'Dolar veya euro borcu');
  await tap(page, 'Dolar borcu');
  await fill(page, { 'Dönem borcu': '1.120' });
  await tap(page, 'Kaydet');
  await seeBalances(page, '5.000,00', '0,00', '0,00');

  await tap(page, /Dolar borcu.*\$1\.120 · son gün 27 Oca/);
  for (const payment of [{ Tutar: '1.000' }, { Tutar: '120', 'TL’ye çevrilen tutar': '6.100' }]) {
    await tap(page, 'Ödeme ekle');
    await fill(page, payment);
    await tap(page, 'Kaydet');
  }
  await see(page, 'Ödendi', '$0,00');
  await tap(page, 'Geri');
  await seeBalances(page, '5.000,00', '6.100,00', '0,00');

  await tap(page, /USD → TRY/);
  await tap(page, 'Sil');
  await seeBalances(page, '5.000,00', '0,00', '0,00');
  await see(page, '$120,00');
});
