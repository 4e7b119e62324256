// Constructed slips of a jeweller that print both a count and a weight.
import { expect, test } from 'vitest';
import { readText } from './support';

const slip = (...lines) =>
  readText('ÖRNEK KUYUMCULUK', 'SATIŞ FİŞİ', 'Tarih: 21.11.2026', ...lines, 'Toplam: 91.200,00 TL');

test('a figure under the label "Gram" is the weight, whatever the count', () => {
  expect(
    slip('Cinsi: 22 Ayar Bilezik', 'Adet: 1', 'Gram: 15,20', 'Gram Fiyatı: 6.000,00 TL')
  ).toMatchObject({ rows: [{ instrumentId: 'bracelet-22k', quantity: 15.2 }], warnings: [] });
});

test('a bracelet with a count alone is doubted', () => {
  const { warnings } = slip('Cinsi: 22 Ayar Bilezik', 'Adet: 1', 'Birim Fiyat: 91.200,00 TL');
  expect(warnings).toEqual([{ code: 'doubtful', row: 0 }]);
});
