import { describe, expect, test } from 'vitest';
import { HEAD, HEADER, readRecognised, readText } from './support';

const statement = (debt, minimum, ...rows) =>
  readText(...HEAD, `Dönem Borcu ${debt}`, `Asgari Ödeme Tutarı ${minimum}`, HEADER, ...rows);

test.each([
  ['0,00 TL', 0],
  ['1.250 TL', 1250],
  ['1,250 TL', 1250],
  ['₺1.234.567,89', 1234567.89],
  ['12 345,67 TL', 12345.67],
  ['(TL) : 1.200,00', 1200],
  ['****1.200,00 TL', 1200],
  ['-350,00 TL', -350],
  ['350,00+ TL', -350],
  ['350.00(-)', -350],
])('a debt printed as %s is %d', (printed, debt) => {
  expect(statement(printed, '0,00').fields.periodDebt).toBe(debt);
});

test.each([
  'Önceki Dönem Borcu 9,00',
  'Bir Önceki Ekstre Borcu 9,00',
  'Dönem İçi Borç Tutarı 9,00',
  'Kalan Dönem Borcu 9,00',
  'Ek Kart Dönem Borcu 9,00',
  'USD Dönem Borcu 9,00',
  'Asgari Ödeme Oranı 40,00',
  'Asgari Ödeme Tutarı %40',
  'Min. Ödeme Tutarından Kalan Borç 9,00 TL',
  'Önceki Dönem Son Ödeme Tarihi 17.11.2026',
  "Kart limiti 100.000 TL'ye kadar olan kartlarda oran yüzde yirmidir.",
])('"%s" is no field of this statement', (decoy) => {
  const { fields, warnings } = readText(decoy, ...HEAD, 'Dönem Borcu 100,00', 'Asgari Tutar 20,00');
  expect(fields).toMatchObject({ periodDebt: 100, minPayment: 20, dueDate: '2026-12-17' });
  expect([fields.limit, warnings]).toEqual([undefined, []]);
});

test('a credit carried over lowers the debt', () => {
  const { fields, warnings } = statement(
    '70,00',
    '14,00',
    'ÖNCEKİ DÖNEMDEN DEVİR 30,00+',
    '20.11.2026 ADA GİYİM 100,00'
  );
  expect([fields.previousBalance, warnings]).toEqual([-30, []]);
});

test("last period's interest is a fee, not the balance carried over", () => {
  const { fields, rows } = statement('12,00', '12,00', '07.12.2026 ÖNCEKİ DÖNEM FAİZİ 12,00');
  expect([fields.previousBalance, rows]).toMatchObject([undefined, [{ kind: 'fee', amount: 12 }]]);
});

test('a lone negative row is a refund when the debt says so', () => {
  expect(statement('-40,00', '0,00', '20.11.2026 ADA GİYİM -40,00').rows[0].kind).toBe('refund');
});

test('merchants named like payments, fees or points stay purchases', () => {
  const merchants = [
    'OTOMATİK FATURA ÖDEME',
    'KÖPRÜ GEÇİŞ ÜCRETİ',
    'BÜFE 7/24',
    'TOPLAM GIDA',
    'ALTIN KUYUMCULUK SATIŞ',
  ];
  const { rows, warnings } = statement(
    '500,00',
    '100,00',
    ...merchants.map((name) => `20.11.2026 ${name} 100,00`)
  );
  expect(rows.map(({ description, kind, part }) => [description, kind, part])).toEqual(
    merchants.map((name) => [name, 'purchase', undefined])
  );
  expect(warnings).toEqual([]);
});

test('a row billed in dollars is kept out of the lira rows', () => {
  const reading = statement(
    '100,00',
    '20,00',
    '20.11.2026 ADA GİYİM 100,00',
    '21.11.2026 NORTH BOOKS 12,00 USD'
  );
  expect(reading).toMatchObject({
    rows: [{ amount: 100 }],
    foreign: [{ currency: 'USD', amount: 12 }],
    warnings: [],
  });
});

test('rates and notes under the rows are not fees', () => {
  const notes = [
    'Faiz Oranları',
    'Alışveriş Faizi 3,75',
    'Gecikme Faizi 4,05',
    'Yıllık kart ücreti 850,00 TL',
  ];
  expect(statement('100,00', '20,00', '20.11.2026 ADA GİYİM 100,00', ...notes)).toMatchObject({
    rows: [{ amount: 100 }],
    warnings: [],
  });
});

test('labels listed before all their values pair up in order', () => {
  const { fields } = readText(
    'Kredi Kartım',
    'Kart Limiti',
    'Güncel Borç',
    'Kullanılabilir Limit',
    '50.000,00 TL',
    '8.000,00 TL',
    '42.000,00 TL'
  );
  expect(fields).toEqual({ currentDebt: 8000 });
});

test('a date without its year takes the latest possible one, flagged', () => {
  expect(readText('Dönem içi harcama 90,00 TL', '28 Aralık LİMAN KAHVE 90,00 TL')).toMatchObject({
    rows: [{ date: '2026-12-28' }],
    warnings: [
      { code: 'doubtful', row: 0 },
      { code: 'missing', field: 'last4' },
    ],
  });
});

test('a street is no currency, and a credit may have a label of its own', () => {
  const rows = ['16.11.2026 HESAPTAN ÖDEME (-) 300,00', '20.11.2026 LİMAN KAHVE LALE CAD 100,00'];
  expect(
    readText(...HEAD, 'Dönem Alacağınız 200,00 TL', 'Asgari Ödeme 0,00', HEADER, ...rows)
  ).toMatchObject({
    fields: { periodDebt: -200 },
    rows: [{ kind: 'payment' }, { description: 'LİMAN KAHVE LALE CAD' }],
    warnings: [],
  });
});

test('lines that bill nothing are left out with their reasons', () => {
  const { leftOut } = readText(
    'Dönem İçi İşlemler',
    HEADER,
    '20.11.2026 ADA GİYİM 100,00',
    '21.11.2026 BONUS KAMPANYASI 5,00',
    '22.11.2026 ÇINAR MARKET okunmuyor',
    'Toplam 100,00',
    'Bekleyen İşlemler',
    '23.11.2026 LİMAN KAHVE 90,00'
  );
  expect(leftOut.map(({ line, reason }) => [line, reason])).toEqual([
    [4, 'no_amount'],
    [5, 'unreadable'],
    [6, 'not_a_transaction'],
    [8, 'pending'],
  ]);
});

test('rows that two screenshots share are taken once', () => {
  const rows = [
    '20.11.2026 ADA GİYİM 100,00',
    '21.11.2026 LİMAN KAHVE 90,00',
    '22.11.2026 KÖŞE KİTABEVİ 40,00',
  ];
  expect(
    readRecognised('Dönem İçi İşlemler', HEADER, rows[0], rows[1], '---', rows[1], rows[2])
  ).toMatchObject({
    rows: [{ amount: 100 }, { amount: 90 }, { amount: 40 }],
    leftOut: [{ text: rows[1], reason: 'repeated' }],
  });
});

describe('in a picture', () => {
  const recognised = (...rows) =>
    readRecognised(...HEAD, 'Dönem Borcu 400,00', 'Asgari Ödeme 80,00', HEADER, ...rows);

  test.each(['100,00', '4100,00'])(
    'a refund of +100,00 misread as %s is mended and flagged',
    (amount) => {
      expect(
        recognised('20.11.2026 ADA GİYİM 500,00', `21.11.2026 ADA GİYİM ${amount}`)
      ).toMatchObject({
        rows: [{ amount: 500 }, { amount: 100, kind: 'refund' }],
        warnings: [{ code: 'doubtful', row: 1 }],
      });
    }
  );

  test('an unlikely instalment is flagged though the rows add up', () => {
    expect(recognised('20.11.2026 ADA GİYİM (21/6) 400,00').warnings).toEqual([
      { code: 'doubtful', row: 0 },
    ]);
  });

  test("an extra card does not silently stand in for the main card's unreadable number", () => {
    const { warnings } = readRecognised('Kart No 5400mea', 'Dönem Borcu 1,00', '5400***5678');
    expect(warnings).toContainEqual({ code: 'doubtful', field: 'last4' });
  });
});

describe('a reading checks itself', () => {
  test('rows that miss the debt by a kuruş', () => {
    expect(statement('100,00', '20,00', '20.11.2026 ADA GİYİM 99,99').warnings).toEqual([
      { code: 'sum_mismatch', field: 'periodDebt', gap: 0.01 },
    ]);
  });

  test('a row with no such date', () => {
    const { warnings } = statement(
      '100,00',
      '20,00',
      '20.11.2026 ADA GİYİM 60,00',
      '31.11.2026 ADA GİYİM 40,00'
    );
    expect(warnings).toContainEqual({ code: 'rows_skipped', count: 1 });
  });

  test('a minimum above the debt', () => {
    expect(statement('100,00', '2.000,00').warnings).toEqual([
      { code: 'minimum_above_debt', field: 'minPayment' },
    ]);
  });

  test('a due date before the cut', () => {
    const { warnings } = readText(HEAD[1], 'Son Ödeme Tarihi 01.12.2026', 'Dönem Borcu 1,00');
    expect(warnings).toContainEqual({ code: 'due_before_cut', field: 'dueDate' });
  });

  test('a debt printed twice, differently', () => {
    expect(statement('100,00', '20,00', 'Dönem Borcu 700,00').warnings).toEqual([
      { code: 'doubtful', field: 'periodDebt' },
    ]);
  });
});

test.each([
  [
    'an account list',
    [
      'Hesap Hareketleri',
      'Tarih Açıklama Tutar Bakiye',
      '07.12.2026 Kredi kartı ödemesi -500,00 1.500,00',
    ],
  ],
  [
    "a debit card's list",
    ['Paracard Hesap Cetveli', HEAD[0], HEADER, '20.11.2026 ADA GİYİM 100,00'],
  ],
  [
    "a loan's plan with no headings",
    ['Kredi Ödeme Planı', 'Taksit', ...Array(3).fill('20.11.2026 TAKSİT 100,00')],
  ],
  [
    'an electricity bill',
    ['Elektrik Faturası', 'Son Ödeme Tarihi 17.12.2026', 'Toplam Tutar 640,00 TL'],
  ],
  [
    "a shop's receipt",
    ['ÇINAR MARKET', '14.12.2026 18:02', 'EKMEK 15,00', 'TOPLAM 15,00', 'KREDİ KARTI 15,00'],
  ],
])('%s is not recognised', (_name, lines) => {
  expect(readText(...lines)).toBeUndefined();
});
