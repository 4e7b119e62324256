// Figures beside the rows of a list or the terms of a receipt: points, balances and charges.
import { expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { readFile } from './support';

const printed = (...lines) => readFile('pdf', renderPdf(lines.join('\n')));
const warningsOf = (lines) => lines.filter((line) => line.startsWith('warning'));

test.each([
  ['is no loss when the rows give the total', 'Toplam Harcama Tutarı: 390,00 TL', []],
  ['may be a loss when there is no total', '', ['warning rows_skipped 1']],
])('a row with points alone %s', async (_how, total, warnings) => {
  const reading = await printed(
    'Dönem İçi İşlemler',
    'Kart No 5400 00** **** 1234',
    '@ 20 40 >20 >20',
    'Tarih | Açıklama | Puan | Tutar',
    '19.11.2026 | LİMAN KAHVE | 0,09 | 90,00',
    '20.11.2026 | ADA GİYİM | -120,00 |',
    '21.11.2026 | ÇINAR MARKET | 0,30 | 300,00',
    total
  );
  expect(warningsOf(reading)).toEqual(warnings);
});

test('a column headed "Tutar / Taksit" is not the billed one', async () => {
  const sheet = [
    'Dönem İçi İşlemler',
    'Kart No;5400 00** **** 1234',
    'Tarih;Açıklama;Sektör;Tutar;Tutar / Taksit',
    '19.11.2026;LİMAN KAHVE;YEMEK;90,00 TL;',
    '20.11.2026;ADA GİYİM;GİYİM;200,00 TL;600,00 TL / 3',
  ];
  expect((await readFile('csv', Buffer.from(sheet.join('\n')))).slice(1)).toEqual([
    '2026-11-19 purchase 90 | LİMAN KAHVE',
    '2026-11-20 purchase 200 | ADA GİYİM',
    'warning parts_unknown 1',
  ]);
});

test.each([
  ['Cari Bakiye | 310,50 TL | |', []],
  ['Portföy Değeri | 30.310,50 TL | |', []],
  ['AFT | 5.000,00 TL | |', ['warning rows_skipped 1']],
])('in a list of holdings, "%s" is no quantity', async (line, warnings) => {
  const reading = await printed(
    'Portföy Dökümü',
    '@ 25 >25 >25 >25',
    'Hisse | Adet | Ort. Maliyet | Son Fiyat',
    'THYAO | 100 | 280,50 | 300,00',
    line
  );
  expect(reading.slice(1)).toEqual(['100 THYAO at 280.5 TRY', ...warnings]);
});

test.each(["280,50 TL'den", '280,50 TL den', '280,50 den'])(
  'a ledger words its price as "%s"',
  async (price) => {
    const reading = await printed(
      'Yatırım Hesabı Ekstresi',
      '@ 14 47 >13 >13 >13',
      'Tarih | Açıklama | Borç | Alacak | Bakiye',
      `16.11.2026 | THYAO 20 Adet ${price} ALIŞ | 5.610,00 | | 4.390,00`
    );
    expect(reading.slice(1)).toEqual(['2026-11-16 buy 20 THYAO at 280.5 = 5610 TRY']);
  }
);

const BOUGHT = '2026-11-16 buy 2 XAU at 6500 = 13000 TRY';

test.each([
  ['Kambiyo Muamele Vergisi', [`${BOUGHT} fee 26`]],
  ['Yasal Yükümlülük', [BOUGHT, 'warning doubtful 0']],
])('a sentence gives the side, and a charge called "%s" is not lost', async (label, expected) => {
  const reading = await printed(
    'Altın Satış Dekontu',
    '@ 40 60',
    'İşlem Tarihi | 16.11.2026',
    'Miktar | 2,00 GR',
    'İşlem Kuru | 6.500,00',
    'TL Karşılığı | 13.000,00 TL',
    `${label} | 26,00 TL`,
    'TL hesabınızdan 13.026,00 TL çekilmiş, altın hesabınıza 2,00 GR yatırılmıştır.'
  );
  expect(reading.slice(1)).toEqual(expected);
});
