import { chooseFile, fill, see, tap, test } from './support';
import { seeFact, stopClockAt } from './support/cards';
import { fixtureFile, historyFile, oddSheet, upload } from './support/imports';

test('a history in several accounts moves in with five taps', async ({ page }) => {
  await page.goto('/');
  await upload(page, historyFile(['02.12.2024', 'Midas', 'ZZZZZ', 'Alış', '4', '10', '0', '40']));
  await see(page, '8 lines · 4 accounts', 'EREGL · Midas', '1 trade · 1 bonus issue · 1 dividend');
  await tap(page, 'Tick all unknown codes');
  await see(page, '6 holdings');
  await tap(page, 'Confirm');
  await see(page, 'Document imported', /^ZZZZZ/, /Kuveyt Türk/);
});

test('the user names a sheet’s columns once', async ({ page }) => {
  await page.goto('/');
  await upload(page, oddSheet('THYAO'));
  const roles = { Neyi: 'Code or name', 'Kaç tane': 'Quantity', Kaça: 'Price', 'Ne zaman': 'Date' };
  for (const [heading, role] of Object.entries(roles)) {
    await page.getByRole('button', { name: heading }).click();
    await tap(page, role);
  }
  await tap(page, 'Read document');
  await see(page, '2 new');
  await tap(page, 'Confirm');
  await see(page, 'Document imported');

  await upload(page, oddSheet('ASELS'), { first: false });
  await see(page, 'ASELS · Buy', 'Columns');
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  async function send(page, file) {
    await page.goto('/import');
    await chooseFile(page, 'Dosya seç', await file);
    await tap(page, 'Gönder');
  }

  test('a payment plan becomes a loan with the bank’s rows', async ({ page }) => {
    await send(page, fixtureFile('loan-vakifbank'));
    await see(page, '₺20.441,51');
    await fill(page, { 'Ödenmiş taksit sayısı': '2' });
    await see(page, '₺10.448,11');
    await tap(page, 'Onayla');
    await see(page, 'Belge kaydedildi', 'VakıfBank', /10\.448/);
  });

  test('a statement’s dollars become the card’s dollar balance, until it is undone', async ({
    page,
  }) => {
    await stopClockAt(page, '2026-12-10T12:00');
    await send(page, fixtureFile('statement-ziraat'));
    await tap(page, 'Yeni kart');
    await tap(page, 'Tamam');
    await see(page, 'Satırların toplamı dönem borcuyla aynı', '3 yeni', 'NORTH BOOKS');
    await seeFact(page, 'Dolar borcu', '$25,00');
    await tap(page, 'Onayla');
    await tap(page, /^Ziraat Bankası/);
    await see(page, 'Dolar borcu', '$25,00');

    await page.goto('/import/history');
    await see(page, 'Ara 2026 ekstresi');
    await tap(page, 'Geri al');
    await tap(page, 'Yüklemeyi geri al');
    await see(page, 'Geri alındı');
    await page.goto('/backup');
    await see(page, 'Henüz kayıt yok');
  });

  test('a receipt’s coins can be corrected to another coin', async ({ page }) => {
    await send(page, fixtureFile('receipt-coins'));
    await tap(page, /^Yarım altın · Alış/);
    await tap(page, /Yarım altın/);
    await page.getByRole('searchbox').or(page.getByRole('textbox')).pressSequentially('ceyrek');
    await tap(page, /Çeyrek altın/);
    await fill(page, { Miktar: '6', 'Birim fiyat': '10.750' });
    await tap(page, 'Tamam');
    await see(page, 'Çeyrek altın · Alış', '₺64.500,00');
    await tap(page, 'Onayla');
    await see(page, 'Belge kaydedildi', 'Fiziki altın', 'Çeyrek altın');
  });
});
