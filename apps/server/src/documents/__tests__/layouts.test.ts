// Constructed documents, each with one trait of layout or wording.
import { expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { readFile, withoutDescriptions } from './support';

const TALL_ROWS = { fontSize: 10, rowGap: 8, verticalAlign: 0.5 };
const pdf = (...lines) => ['pdf', () => renderPdf(lines.join('\n'), TALL_ROWS)];
const csv = (...lines) => ['csv', () => Buffer.from(lines.join('\n'))];
const read = async ([kind, bytes]) => withoutDescriptions((await readFile(kind, bytes())) ?? []);

const CARD = 'Kart Hareketleri';
const PART = '2026-12-14 purchase 700 2/6';
const SPEND = '2026-12-16 purchase 185';
const BUY = '2026-03-16 buy 10 SISE at 40 = 400 TRY';
const SALE = '2026-04-17 sell 4 SISE at 50 = 200 TRY';

test.each([
  [
    'a date stacked beside its row',
    pdf(
      CARD,
      '@ 9 61 >30',
      '14\\nARA\\n2026\\n09:15 | YUVA\\nTaksit 2/6 | 700,00 TL',
      '16\\nAra\\n2026 | ÇINAR | 185,00 TL',
      '17\\nAra\\n2026 | KÖŞE | 20,00 TL'
    ),
    [PART, SPEND, '2026-12-17 purchase 20'],
  ],
  [
    'a date under its merchant, at an even step',
    pdf(
      'Dönem İçi İşlemler',
      '@ 70 >30',
      'YUVA | 700,00 TL',
      '14 Aralık 2026 | 2/6 Taksit',
      'ÇINAR | 185,00 TL',
      '16 Aralık 2026 |'
    ),
    [PART, SPEND],
  ],
  [
    'a date under its trade',
    pdf(
      '@ 60 >40',
      'SISE Alış | ₺400,00',
      '16 Mart 2026 | 10 adet x ₺40,00',
      'SISE Satış | ₺200,00',
      '17 Nisan 2026 | 4 adet x ₺50,00'
    ),
    [BUY, SALE],
  ],
  [
    'parts left, under a staggered header',
    pdf(
      CARD,
      '@ 16 32 >18 16 >18',
      'İşlem\\nTarihi | Harcama Detayı | Toplam\\nİşlem Tutarı | Kalan\\nTaksit Adedi | Ödenecek\\nTutar',
      '14.12.2026 | YUVA 2.TAKSİT | 4.200,00 | 4 | 700,00'
    ),
    [PART],
  ],
  [
    'a part told as a fraction',
    csv('Tarih;Açıklama;Taksit;Tutar', "14.12.2026;YUVA;6'da 2;700,00"),
    [PART],
  ],
  [
    'a part told in an unknown way',
    csv('Tarih;Açıklama;Taksit;Tutar', '16.12.2026;YUVA;2 (toplamı 6);185,00'),
    [SPEND, 'warning parts_unknown 0'],
  ],
  [
    'a column that tells credits',
    csv(
      CARD,
      'Tarih;Açıklama;Borç/Alacak;Tutar',
      '16.12.2026;YUVA;Borç;185,00',
      '17.12.2026;YUVA;Alacak;20,00'
    ),
    [SPEND, '2026-12-17 refund 20'],
  ],
  [
    'a date before its label, and shortened or familiar labels',
    pdf(
      'Kart No: 5400 00** **** 1234',
      '07.12.2026 kesim tarihli ekstre borcun 185,00 TL',
      'Asg. Ödeme: 74,00 TL',
      'Son Ödeme Tar.: 17.12.2026',
      '@ 20 50 >30',
      'İşlem Tar. | Açıklama | Tutar',
      '01.12.2026 | ÇINAR | 185,00'
    ),
    [
      'cutDate 2026-12-07',
      'dueDate 2026-12-17',
      'minPayment 74',
      'periodDebt 185',
      '2026-12-01 purchase 185',
    ],
  ],
  [
    'a trade date under an unknown heading, beside the settlement’s',
    csv('Seans;Takas Tarihi;Kod;İşlem;Adet;Fiyat', '16.03.2026;18.03.2026;SISE;Alış;10;40'),
    [BUY],
  ],
  [
    'a short year after a month’s name',
    csv('Tarih;Kod;İşlem;Gerçekleşen;Fiyat', '16 Mar 26;SISE;Alış;10;40'),
    [BUY],
  ],
  [
    'a date over each day’s trades',
    pdf(
      '@ 20 20 >20 >20 >20',
      'Menkul | İşlem | Miktar | Fiyat | Tutar',
      'İşlem Tarihi: 16.03.2026',
      'SISE | ALIŞ | 10 | 40,00 | 400,00',
      'İşlem Tarihi: 17.04.2026',
      'SISE | SATIŞ | 4 | 50,00 | 200,00'
    ),
    [BUY, SALE],
  ],
  [
    'quantities in and out',
    csv(
      'Tarih;Kod;Giren;Çıkan;Fiyat;Tutar',
      '16.03.2026;SISE;10;;40;400',
      '17.04.2026;SISE;;4;50;200'
    ),
    [BUY, SALE],
  ],
  [
    'a closing sum with no label',
    csv('Alış Tarihi;Kod;Adet;Fiyat', '16.03.2026;SISE;10;40', '16.03.2026;SISE;10;40', ';;20;'),
    [BUY, BUY],
  ],
  [
    'an order’s own screen',
    pdf(
      'Emir Detayı',
      'SISE Alış',
      '@ 50 >50',
      'Tarih | 16.03.2026',
      'Adet | 10',
      'Fiyat | 40,00',
      'Tutar | 400,00'
    ),
    [BUY],
  ],
  [
    'a bank’s certificate of selling currency',
    pdf(
      'Döviz Satım Belgesi',
      '@ 30 70',
      'Tarih | 16.03.2026',
      'Döviz Tutarı | 100,00 USD',
      'Kur | 48,00',
      'TL Karşılığı | 4.800,00'
    ),
    ['2026-03-16 buy 100 USD at 48 = 4800 TRY'],
  ],
  [
    'a day of posting before the day of purchase',
    csv(
      CARD,
      'Ekstreye Giriş Tarihi;İşlem Tarihi;Açıklama;Tutar',
      '19.12.2026;16.12.2026;ÇINAR;185,00'
    ),
    [SPEND],
  ],
  [
    'a part within the description',
    csv(
      CARD,
      'Tarih;Açıklama;Tutar',
      '14.12.2026;YUVA 02/06 İZMİR TR;700,00',
      '16.12.2026;SU 02/06 DÖNEMİ;185,00'
    ),
    [PART, SPEND, 'warning parts_unknown 1'],
  ],
  [
    'several receipts on a page',
    pdf(
      'Hisse İşlemleri',
      '@ 50 >50',
      'SISE | Alış',
      'Tarih | 16.03.2026',
      'Adet | 10',
      'Fiyat | 40,00',
      'Tutar | 400,00',
      'SISE | Satış',
      'Tarih | 17.04.2026',
      'Adet | 4',
      'Fiyat | 50,00',
      'Tutar | 200,00'
    ),
    [BUY, SALE],
  ],
])('%s', async (_trait, file, expected) => {
  const [, ...found] = await read(file);
  expect(found.filter((line) => line !== 'warning missing last4')).toEqual(expected);
});

test.each([
  ['Hisse;Lot;Ort. Maliyetim', 'SISE;10;40'],
  ['Hisse;Lot;Ort.Mlyt', 'SISE;10;40'],
  ['Hisse;Lot;Ort. Alış Fiyatı;Birim Fiyat', 'SISE;10;40;55'],
  ['Hisse;Lot Sayısı;Alış Ortalaması;Ağırlık', 'SISE;10;40;%61'],
  ['Hisse;Nominal;Maliyet Fiyatı;Pay (%)', 'SISE;10;40;45,63'],
  ['Hisse;T Adet;T2 Adet;Ort. Maliyet', 'SISE;25;10;40'],
  ['Kod;Adet;Yatırılan Tutar;Toplam', 'SISE;10;400;550'],
])('a holding under "%s" reads as under plain headings', async (...lines) => {
  const plain = await read(csv('Hisse;Adet;Ortalama Maliyet', 'SISE;10;40'));
  expect(plain).toHaveLength(2);
  expect(await read(csv(...lines))).toEqual(plain);
});

test('an app’s portfolio reads like a table', async () => {
  const screen = pdf(
    'Portföyüm',
    '@ 60 >40',
    'SISE | ₺550,00',
    '10 adet · Ort. maliyet ₺40,00 | +₺150,00'
  );
  expect(await read(screen)).toEqual(await read(csv('Hisse;Adet;Ortalama Maliyet', 'SISE;10;40')));
});

test('a holding with no cost is in doubt beside a figure that may be one', async () => {
  expect(await read(csv('Hisse;Lot;Bana gelişi', 'SISE;10;40'))).toContain('warning doubtful 0');
});

test.each(['%2,00', '2,00'])('a loan’s rate of %s is the one under its label', async (rate) => {
  const plan = pdf(
    'Kredi Ödeme Planı',
    '@ 33 33 33',
    'Vade | Kredi Tutarı | Faiz Oranı',
    `1 | 1.000,00 | ${rate}`,
    '@ 8 20 >18 >18 >18 >18',
    'No | Tarih | Taksit | Anapara | Faiz | Kalan',
    '1 | 16.03.2026 | 1.020,00 | 1.000,00 | 20,00 | 0,00'
  );
  expect(await read(plan)).toContain('monthlyRate 2');
});

test('a list of what was paid by card is no card’s list', async () => {
  const rows = ['10', '11', '12'].map((month) => `15.${month}.2026 | 3.000,00 | Kredi Kartı`);
  expect(await read(pdf('Katkı Payı Ödemeleri', '@ 30 30 30', ...rows))).toEqual([]);
});
