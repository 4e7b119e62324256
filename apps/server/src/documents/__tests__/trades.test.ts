import { describe, expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { readFile, readText } from './support';

describe('a fund list', () => {
  const HEADER = 'Tarih Fon Kodu İşlem Tipi Adet Birim Fiyat Komisyon Tutar';
  const list = (...rows) => readText(HEADER, ...rows);

  test.each([
    ['1.250 2,00 0,00 2.500,00', { quantity: 1250, unitPrice: 2, amount: 2500 }],
    ['1.250 2.00 0.00 2.50', { quantity: 1.25, unitPrice: 2, amount: 2.5 }],
    ['100 1.250 0,00 125,00', { quantity: 100, unitPrice: 1.25, amount: 125 }],
    ['20,000 0.125 0,00 2,500', { quantity: 20000, unitPrice: 0.125, amount: 2500 }],
    ['100 2,50 1,75 251,75', { amount: 250, fee: 1.75 }],
  ])('%s is read so that it multiplies out', (numbers, trade) => {
    expect(list(`01.12.2026 AAL Alış ${numbers}`)).toMatchObject({ rows: [trade], warnings: [] });
  });

  test('a row that does not multiply out is flagged', () => {
    expect(list('01.12.2026 AAL Alış 100 2,50 0,00 260,00').warnings).toEqual([
      { code: 'amount_mismatch', row: 0 },
    ]);
  });

  test('a row that cannot be read is counted', () => {
    expect(list('01.12.2026 AAL Virman 100 2,50 0,00 250,00')).toMatchObject({
      rows: [],
      warnings: [{ code: 'rows_skipped', count: 1 }],
    });
  });

  test.each([
    'Temettü Ödeyen Şirketler Fonu Alış',
    'Satış (stopaj kesildi)',
    'Alış Talimatı Gerçekleşti',
    'Alış Kısmen Gerçekleşti, kalanı iptal',
  ])('a row saying "%s" is a trade', (words) => {
    expect(list(`01.12.2026 AAL ${words} 100 2,50 0,00 250,00`).rows).toMatchObject([
      { symbol: 'AAL', amount: 250 },
    ]);
  });

  test.each([
    'Temettü Gerçekleşti 100 2,50 0,00 250,00',
    'Satış Stopaj 100 2,50 0,00 4,00',
    'Alış Talimatı 100 2,50 0,00 250,00',
    'Alış İptal Gerçekleşti 100 2,50 0,00 250,00',
  ])('a row saying "%s" is none', (words) => {
    expect(list(`01.12.2026 AAL ${words}`)).toMatchObject({ rows: [], warnings: [] });
  });

  test('dates that are month first under one header are so under all', () => {
    const trade = 'AAL Alış 100 2,50 0,00 250,00';
    const { rows } = list(`12/01/2026 ${trade}`, HEADER, `12/24/2026 ${trade}`);
    expect(rows.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-24']);
  });

  test('an empty month is an empty list', () => {
    expect(list('Kayıt bulunmamaktadır.')).toMatchObject({
      docType: 'fundTx',
      rows: [],
      warnings: [],
    });
  });

  test('one cell a line reads like a table', () => {
    const cells =
      'Tarih|İşlem Türü|Sembol|İşlem Tipi|İşlem Durumu|Para Birimi|Emir Adedi|Emir Tutarı|Gerçekleşen Adet|Ortalama İşlem Fiyatı|İşlem Ücreti|İşlem Tutarı|07/12/26 10:30:00|Piyasa Emri|THYAO|Satış|Gerçekleşti|TRY|12|-|10|300,50|1,20|3005,00';
    expect(readText(...cells.split('|'))).toMatchObject({
      rows: [{ side: 'sell', symbol: 'THYAO', quantity: 10, unitPrice: 300.5, fee: 1.2 }],
      warnings: [],
    });
  });
});

describe('a gold receipt', () => {
  const receipt = (...lines) =>
    readText(
      'DEKONT',
      'İşlem Tarihi: 14.12.2026',
      'Miktar: 2,00 XAU',
      'Kur: 6.500,00',
      'TL Karşılığı: 13.000,00',
      ...lines
    );

  test.each([
    [['Altın Alış', 'BSMV (%0,2): 26,00 TL'], 'buy', []],
    [['Müşteriden TL karşılığı Altın alışı'], 'sell', []],
    [['Altın Satış', 'Borçlu Hesap: Vadesiz Altın'], 'sell', []],
    [['Altın Satış'], 'sell', ['side_unsure']],
    [['Altın Satış', 'KMV: 26,00 TL'], 'buy', ['side_unsure']],
    [[], 'buy', ['side_unsure']],
  ])('saying %j is a %s', (lines, side, codes) => {
    const { rows, warnings } = receipt(...lines);
    expect([rows[0].side, warnings.map(({ code }) => code)]).toEqual([side, codes]);
  });

  test.each(['BSMV (%0,2): 26,00 TL', 'KMV %0,2 26,00', 'Kambiyo Vergisi (binde 2) 26,00'])(
    '%s is the fee',
    (tax) => {
      expect(receipt('Altın Alış', tax).rows[0].fee).toBe(26);
    }
  );

  test.each([
    ['Altın/Gümüş İşlem Dekontu', 'Gümüş Alış', 'XAG', []],
    ['Sn. Ada Altın', 'Açıklama: Gümüş Alış', 'XAG', ['doubtful']],
    ['DEKONT', 'Çeyrek Altın ve Bilezik Alış', 'XAU', ['doubtful']],
    ['DEKONT', 'Ons Altın Alış', 'XAU', ['doubtful']],
  ])('headed "%s" and saying "%s" is %s with warnings %j', (title, words, symbol, codes) => {
    const { rows, warnings } = readText(
      title,
      'İşlem Tarihi: 14.12.2026',
      words,
      'Miktar: 2\nKur: 100,00\nTutar: 200,00\nBSMV: 0,40'
    );
    expect([rows[0].symbol, warnings.map(({ code }) => code)]).toEqual([symbol, codes]);
  });

  test('a total that the fees do not explain is flagged', () => {
    expect(receipt('Altın Alış', 'Toplam Tutar: 13.026,00').warnings).toEqual([
      { code: 'doubtful', row: 0 },
    ]);
  });
});

test("a gold account's list counts its amounts in grams", () => {
  const reading = readText(
    'Hesap: Altın GR',
    'Tarih Açıklama Tutar Bakiye',
    '14/12/2026 Müşteriye TL karşılığı Altın satışı Kur: 6.500,00 2,50 12,50'
  );
  expect(reading).toMatchObject({
    docType: 'metalReceipt',
    rows: [{ side: 'buy', quantity: 2.5, unitPrice: 6500, amount: 16250 }],
  });
});

test('a result form whose every number has three decimals is read in one style', () => {
  expect(
    readText(
      'Garanti Yatırım Menkul Kıymetler A.Ş.',
      '14.12.2026 ASELS SATIŞ 12,000 20,500 246,000 0,520'
    )
  ).toMatchObject({
    rows: [
      { side: 'sell', symbol: 'ASELS', quantity: 12, unitPrice: 20.5, amount: 246, fee: 0.52 },
    ],
    warnings: [],
  });
});

test.each([
  ['külçe gümüş', '2 kg'],
  ['10 gr külçe altın', '2'],
])('a receipt for %s, %s is not taken for two grams unflagged', (product, count) => {
  const { warnings } = readText(
    'Dekont',
    'İşlem Tarihi: 21.11.2026',
    `Açıklama: Müşteriye ${product} satışı`,
    `Miktar: ${count}`,
    'Birim Fiyat: 84.000,00 TL',
    'Tutar: 168.000,00 TL'
  );
  expect(warnings).toEqual([{ code: 'doubtful', row: 0 }]);
});

test('a price under an unknown heading does not change places with the quantity', async () => {
  const markup = `@ 16 12 12 >20 >20 >20
Tarih | Kod | İşlem | Rayiç | Adet | Tutar
14.12.2026 | AAL | Alış | 0,550001 | 4.000 | 2.200,00`;
  expect(await readFile('pdf', renderPdf(markup))).toContain(
    '2026-12-14 buy 4000 AAL at 0.550001 = 2200 TRY'
  );
});
