// Sheets as people lay them out for themselves. All are constructed.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeReply } from '../../../../../dev/documents/describe';
import { readSheets } from '../sheet';

function read(tabs, answers) {
  const grids = Object.entries(Array.isArray(tabs) ? { Sayfa1: tabs } : tabs).map(([name, rows]) =>
    Object.assign(
      rows.map((row) => row.split(';')),
      { name }
    )
  );
  return describeReply(readSheets(grids, { today: '2027-01-07', answers })).slice(1);
}

const BUY = '2026-03-16 buy 10 SISE at 40 = 400 TRY';
const SALE = '2026-04-17 sell 4 SISE at 50 = 200 TRY';
const DIVIDEND = '2026-05-18 dividend SISE 17 TRY';

test.each([
  [
    'headings of several terms',
    [
      'Tarih;Hisse Kodu (Sembol);İşlem;Miktar (Adet);Fiyat;K/Z Tutarı',
      '16.03.2026;SISE;Alış;10;40;55',
    ],
    [BUY],
  ],
  [
    'a database’s headings',
    ['islem_tarihi;varlik_kodu;islem_tipi;miktar;birim_fiyat', '2026-03-16;SISE;ALIS;10;40'],
    [BUY],
  ],
  ['a column with no heading', [';Tarih;İşlem;Adet;Fiyat', 'SISE;16.03.2026;Alış;10;40'], [BUY]],
  [
    'kinds of asset under "Tür"',
    ['Tarih;Tür;Kod;İşlem;Adet;Fiyat', '16.03.2026;Hisse;SISE;A;10;40'],
    [BUY],
  ],
  [
    'today’s price and value',
    ['Tarih;Kod;Adet;Alış Fiyatı;Mevcut Fiyat;Değer', '16.03.2026;SISE;10;40;60;600'],
    [BUY],
  ],
  [
    'what was ordered beside what was filled',
    ['Tarih;Kod;İşlem;Miktar;Gerç. Miktar;Fiyat', '16.03.2026;SISE;Alış;25;10;40'],
    [BUY],
  ],
  [
    'a second quantity that differs',
    ['Tarih;Kod;İşlem;Miktar;Onaylı Miktar;Fiyat', '16.03.2026;SISE;Alış;10;6;40'],
    [BUY, 'warning doubtful 0'],
  ],
  [
    'sides over the headings',
    [
      ';ALIŞ;;;SATIŞ',
      'Hisse;Tarih;Adet;Fiyat;Tarih;Adet;Fiyat',
      'SISE;16.03.2026;10;40;17.04.2026;4;50',
    ],
    [BUY, SALE],
  ],
  [
    'a sale beside a price of any name',
    [
      'Hisse;Arz Tarihi;Lot;Arz Fiyatı;Satış Tarihi;Satış Fiyatı',
      'SISE;17.04.2026;4;40;17.04.2026;50',
    ],
    ['2026-04-17 buy 4 SISE at 40 = 160 TRY', SALE],
  ],
  [
    'dollar figures beside the lira',
    ['Tarih;Kod;İşlem;Adet;Fiyat (TL);Fiyat ($)', '16.03.2026;SISE;Al;10;40;0,91'],
    [BUY],
  ],
  [
    'totals to the right',
    ['Tarih;Kod;İşlem;Adet;Fiyat;;Sermaye;15000', '16.03.2026;SISE;Al;10;40;;Kâr;2800'],
    [BUY],
  ],
  ['a tab for each stock', { SISE: ['Tarih;İşlem;Adet;Fiyat', '16.03.2026;Al;10;40'] }, [BUY]],
  [
    'tabs for purchases, dividends and sales',
    {
      Alımlar: ['Tarih;Kod;Adet;Fiyat', '16.03.2026;SISE;10;40'],
      Temettüler: ['Tarih;Kod;Adet;Tutar', '18.05.2026;SISE;6;17'],
      Satışlar: ['Tarih;Kod;Adet;Fiyat', '17.04.2026;SISE;4;50'],
    },
    [BUY, SALE, DIVIDEND],
  ],
  [
    'a tab for each market and bank',
    {
      Akbank: ['Kod;Adet;Ort. Maliyet', 'SISE;10;40'],
      'Midas ABD': ['Kod;Adet;Ort. Maliyet', 'VOO;2;500'],
    },
    ['10 SISE @Akbank at 40 TRY', '2 VOO @Midas at 500 USD'],
  ],
  [
    'a count of shares that may be thousands',
    ['Hisse;Adet;Ort. Maliyet', 'SASA;2,500;4,12'],
    ['2.5 SASA at 4.12 TRY', 'warning doubtful 0'],
  ],
  ['purchases alone', ['Tarih;Hisse;Adet;Fiyat', '16.03.2026;SISE;10;40'], [BUY]],
  [
    'a column that may mark sales',
    ['Tarih;Hisse;G/Ç;Adet;Fiyat', '16.03.2026;SISE;Ç;10;40'],
    [BUY, 'warning side_unsure 0'],
  ],
  [
    'a sold position among purchases',
    ['Alış Tarihi;Hisse;Adet;Alış Fiyatı;Durum', '17.04.2026;SISE;4;50;Satıldı'],
    [SALE, 'warning side_unsure 0'],
  ],
  [
    'one date over the table',
    ['İşlem Tarihi;16.03.2026', 'Menkul;İşlem;Adet;Fiyat', 'SISE;Alış;10;40'],
    [BUY],
  ],
  [
    'cash in any words, and amounts for it alone',
    ['Tarih;İşlem;Kod;Adet;Fiyat;Tutar', '13.03.2026;Maaştan;;;;900', '16.03.2026;Al;SISE;10;40;'],
    [BUY],
  ],
  [
    'charges on rows of their own, the newest first',
    [
      'Tarih;İşlem;Kod;Adet;Fiyat;Tutar',
      '18.05.2026;Stopaj;SISE;;;3',
      '18.05.2026;Temettü;SISE;;;20',
      '16.03.2026;Komisyon;;;;2',
      '16.03.2026;Alış;SISE;10;40;400',
    ],
    [`${BUY} fee 2`, DIVIDEND],
  ],
  [
    'a split as a ratio',
    ['Tarih;İşlem;Kod;Adet;Fiyat', '16.03.2026;Bölünme 10:1;SISE;;'],
    ['2026-03-16 split SISE 10:1'],
  ],
  [
    'currencies',
    ['Tarih;Döviz;İşlem;Miktar;Kur', '16.03.2026;Dolar;Bozdurdum;100;44'],
    ['2026-03-16 sell 100 USD at 44 = 4400 TRY'],
  ],
  [
    'a count, a weight and a carat',
    [
      'Tarih;Tür;Ayar;Gram;Adet;Ödenen',
      '16.03.2026;Bilezik;14;10;1;35000',
      '17.03.2026;Çeyrek;22;1,75;2;20000',
    ],
    [
      '2026-03-16 buy 10 physical gold-14k at 3500 = 35000 TRY',
      '2026-03-17 buy 2 physical quarter-gold at 10000 = 20000 TRY',
    ],
  ],
])('a sheet with %s', (_trait, tabs, expected) => {
  expect(read(tabs)).toEqual(expected);
});

test('cells of any length stay apart', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 8 }), (zeros) => {
      const [price, amount] = ['40,00', '400,0'].map((figure) => figure + '0'.repeat(zeros));
      expect(
        read([
          'Tarih;Kod;İşlem;Adet;Fiyat;Tutar;Komisyon',
          `16.03.2026;SISE;Al;10;${price};${amount};0,00`,
        ])[0]
      ).toBe(BUY);
      expect(
        read([
          'Tarih;Kod;İşlem;Adet;Tutar;Fiyat;Komisyon',
          `16.03.2026;SISE;Al;20;${amount};${price};0,00`,
        ])
      ).toContain('warning amount_mismatch 0');
    }),
    { seed: 18, numRuns: 30 }
  );
});

test.each([
  [['THYAO;100;28140;310'], '100 THYAO at 281.4 TRY'],
  [['THYAO;100;281,4;310'], '100 THYAO at 281.4 TRY'],
  [['THYAO;100;281,4;', 'SASA;2500;4,1;'], '100 THYAO at 281.4 TRY'],
])('the rows %j settle what a bare "Maliyet" is the cost of', (rows, first) => {
  const lines = read(['Hisse;Lot;Maliyet;Son Fiyat', ...rows]);
  expect([lines[0], lines.length]).toEqual([first, rows.length]);
});

test('a bare "Maliyet" that no row settles is asked about, and follows the answer', () => {
  const rows = ['Hisse;Lot;Maliyet', 'THYAO;100;28140'];
  expect(read(rows)).toEqual(['100 THYAO at 28140 TRY', 'question costBasis 28140']);
  expect(read(rows, { costBasis: 'total' })).toEqual(['100 THYAO at 281.4 TRY']);
  const dated = ['Tarih;Hisse;Lot;Maliyet', '16.03.2026;SISE;10;400'];
  expect(read(dated).at(-1)).toBe('question costBasis 400');
  expect(read(dated, { costBasis: 'total' })).toEqual([BUY]);
});

test.each([
  ['Not', '', 'kâr realizasyonu', true],
  ['Kalan', '100', '60', true],
  ['Gerçekleşen K/Z', '', '1180', true],
  ['Kâr', '', '1180', true],
  ['Kâr', '2950', '-400', false],
  ['Not', '', 'maaştan artan', false],
])('with no column of sides, "%s" of "%s" and "%s" may mark a sale: %s', (...given) => {
  const [heading, first, second, isUnsure] = given;
  const grid = [
    ['Tarih', 'Hisse', 'Adet', 'Fiyat', heading],
    ['16.03.2026', 'SISE', '100', '280,5', first],
    ['18.06.2026', 'SISE', '40', '310', second],
  ];
  const { warnings } = readSheets([grid], { today: '2027-01-07' });
  expect(warnings.some(({ code, row }) => code === 'side_unsure' && row === 1)).toBe(isUnsure);
});

test('a tab of yearly sums loses no trade, and one that names assets may', () => {
  const beside = (...rows) =>
    read({
      Sayfa1: ['Tarih;Kod;İşlem;Adet;Fiyat', '16.03.2026;SISE;Alış;10;40'],
      Sayfa2: rows,
    }).filter((line) => line.startsWith('warning'));
  expect(beside('Yıl;Hedef;Yatırılan', '2026;25000;400')).toEqual([]);
  expect(beside('Ne;Kaç;Kaça', 'EREGL;50;28')).toEqual([expect.stringContaining('rows_skipped')]);
});
