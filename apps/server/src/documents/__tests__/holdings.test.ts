// Portfolio reports of brokers and of the central registry. All are constructed.
import { expect, test } from 'vitest';
import { readSheets } from '../sheet';

const read = (...rows) => readSheets([rows.map((row) => row.split(';'))], { today: '2027-01-07' });

const LEGAL_NAMES = [
  ['MİDAS MENKUL DEĞERLER A.Ş.', 'Midas'],
  ['İŞ YATIRIM MENKUL DEĞERLER A.Ş.', 'İş Yatırım'],
  ['Ziraat Yatırım Menkul Değerler A.Ş.', 'Ziraat Yatırım'],
  ['YAPI KREDI YATIRIM MENKUL DEGERLER A.S.', 'Yapı Kredi Yatırım'],
  ['Garanti Yatırım Menkul Kıymetler A.Ş.', 'Garanti BBVA Yatırım'],
  ['A1 Capital Yatırım Menkul Değerler A.Ş.', 'A1 Capital'],
  ['T.C. Ziraat Bankası A.Ş.', 'Ziraat Bankası'],
];

test.each(LEGAL_NAMES)('a list headed %s is of the account %s', (printed, account) => {
  expect(read(printed, 'Hisse;Adet;Ort. Maliyet', 'SISE;10;40').bank).toBe(account);
});

test.each([
  ...LEGAL_NAMES,
  ['TEB Yatırım Menkul Değerler', 'TEB Yatırım Menkul Değerler'],
  ['Örnek Yatırım Menkul Değerler', 'Örnek Yatırım Menkul Değerler'],
])('a row at %s is in the account %s', (printed, account) => {
  const { rows } = read('Kurum;Hisse;Adet;Ort. Maliyet', `${printed};SISE;10;40`);
  expect(rows).toMatchObject([{ bank: account }]);
});

test('a bare price is no cost on an institution’s report, and a doubted one on a person’s', () => {
  const list = ['Hisse;Adet;Fiyat;Tutar;Kurum', 'SISE;10;40;400;Örnek Menkul A.Ş.'];
  const report = read('Merkezi Kayıt Kuruluşu Portföy Raporu', ...list);
  expect(report).toMatchObject({ rows: [{ quantity: 10 }], warnings: [] });
  expect(report.rows[0].unitCost).toBeUndefined();
  expect(read(...list)).toMatchObject({
    rows: [{ unitCost: 40 }],
    warnings: [{ code: 'doubtful', row: 0 }],
  });
});

test('the cash balance under a list is no lost row', () => {
  const reading = read(
    'Portföy Dökümü',
    'Sembol;Adet;Ort. Maliyet',
    'SISE;10;40,00',
    'Cari Bakiye;: 1.204,18 TL'
  );
  expect(reading).toMatchObject({ leftOut: [{ reason: 'cash' }], warnings: [] });
});

test('a price that gives the value beside it is no cost on any list', () => {
  const { rows, warnings } = read('Hisse;Adet;Fiyat;Piyasa Değeri', 'SISE;10;40,50;405,00');
  expect([rows[0].quantity, rows[0].unitCost, warnings]).toEqual([10, undefined, []]);
});

test('a date within Turkish text is day first, whichever computer saved the sheet', () => {
  const reading = read('Rapor Tarihi: 05/01/2027', 'Hisse;Adet;Ort. Maliyet', 'SISE;10;40,50');
  expect([reading.fields.asOf, reading.questions]).toEqual(['2027-01-05', undefined]);
});

test.each(['SISE;100;40,50;satıldı', 'SISE;2 bin;40,50;'])('the holding %s is doubted', (row) => {
  const { warnings } = read('Hisse;Adet;Ort. Maliyet;Not', 'EREGL;50;28,10;50 olunca sat', row);
  expect(warnings).toEqual([{ code: 'doubtful', row: 1 }]);
});

test('the headings of a table of cash by settlement day are no lost row', () => {
  const cash = [';T;T+1;T+2', 'TL Bakiye;;1.204,18;1.204,18'];
  const { rows, warnings } = read(
    'Sembol;Adet;Ort. Maliyet;Değer',
    'SISE;10;40,00;450,00',
    ...cash
  );
  expect([rows.length, warnings]).toEqual([1, []]);
});

test.each([
  ['Pazar;Ort. Maliyet', 'NASDAQ', 'USD'],
  ['Pazar;Ort. Maliyet', 'BIST', 'TRY'],
  ['Pazar;Ort. Maliyet (TL)', 'ABD', 'TRY'],
  ['Kategori;Ort. Maliyet', 'ABD', 'TRY'],
])('under %s, a holding of %s is in %s', (headings, market, currency) => {
  const { rows } = read(`Sembol;Adet;${headings}`, `ABC;10;${market};40,50`);
  expect(rows).toMatchObject([{ unitCost: 40.5, currency }]);
});

const BY_MARKET = 'Sembol;Pazar;Adet;Ort. Maliyet';

test.each([
  ['a note in lira', true, 'Tutarlar TL cinsindendir', BY_MARKET, 'ABC;NASDAQ;10;8.400,50'],
  ['other costs in lira', true, BY_MARKET, 'ABC;NASDAQ;10;8.400,50', 'SISE;BIST;10;40,50 TL'],
  ['a total in lira', true, BY_MARKET, 'ABC;NASDAQ;10;8.400,50', 'Toplam;;;84.005,00 TL'],
  [
    'one total for all',
    true,
    BY_MARKET,
    'ABC;ABD;1;8.400,50',
    'SISE;BIST;1;40',
    'Toplam;;;8.440,50',
  ],
  ['a like value in lira', true, `${BY_MARKET};Değer (TL)`, 'ABC;NASDAQ;10;8.400,50;90.000,00'],
  ['a converted value', false, `${BY_MARKET};Değer (TL)`, 'ABC;NASDAQ;10;200,50;90.000,00'],
  ['no currency at all', false, BY_MARKET, 'ABC;NASDAQ;10;200,50', 'SISE;BIST;10;40,50'],
  ['its own dollars', false, BY_MARKET, 'ABC;NASDAQ;10;$200,50', 'SISE;BIST;10;40,50 TL'],
])('a US holding beside %s is doubted: %s', (_beside, isDoubted, ...lines) => {
  const { rows, warnings } = read(...lines);
  expect(rows[0].currency).toBe('USD');
  expect(warnings).toEqual(isDoubted ? [{ code: 'currency_unsure', row: 0 }] : []);
});

test('a US trade on a sheet in lira is doubted', () => {
  const { warnings } = read(
    'Tarih;Sembol;Pazar;İşlem;Adet;Fiyat',
    '13.03.2026;SISE;BIST;Alış;10;40,50 TL',
    '14.03.2026;ABC;NYSE;Alış;10;8.400,50'
  );
  expect(warnings).toEqual([{ code: 'currency_unsure', row: 1 }]);
});

test('a title’s lira outweighs its market', () => {
  const { rows } = read('ABD Hisseleri (TL)', 'Sembol;Adet;Ort. Maliyet', 'ABC;10;8.400,50');
  expect(rows).toMatchObject([{ unitCost: 8400.5, currency: 'TRY' }]);
});
