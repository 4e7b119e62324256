import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsv, readText } from './support';

const HEAD = ['Tüketici Kredisi Ödeme Planı', 'Ürün: Taşıt Kredisi', 'Kredi Tutarı: 1.000,00 TL'];
const ROWS = [
  {
    no: 1,
    dueDate: '2026-11-15',
    amount: 599.48,
    principal: 469.48,
    interest: 100,
    kkdf: 15,
    bsmv: 15,
    balance: 530.52,
  },
  {
    no: 2,
    dueDate: '2026-12-15',
    amount: 599.49,
    principal: 530.52,
    interest: 53.05,
    kkdf: 7.96,
    bsmv: 7.96,
    balance: 0,
  },
];

const printed = (order) =>
  ROWS.map((row) =>
    [row.no, row.dueDate, ...order.split(' ').map((key) => row[key].toFixed(2))].join(' ')
  );

test('a plan with no headings is read with its columns in any order', () => {
  const columns = ['amount', 'principal', 'interest', 'kkdf', 'bsmv', 'balance'];
  fc.assert(
    fc.property(fc.shuffledSubarray(columns, { minLength: columns.length }), (order) => {
      expect(readText(...HEAD, ...printed(order.join(' ')))).toMatchObject({
        loanKind: 'vehicle',
        fields: { principal: 1000 },
        rows: ROWS,
        warnings: [],
      });
    }),
    { seed: 18 }
  );
});

test('a plan with no headings whose columns do not add up is not recognised', () => {
  expect(readText(...HEAD, ...printed('interest balance amount bsmv principal'))).toBeUndefined();
});

const FIGURES = [
  ['principal', 1000, 'Kredi Tutarı', '1.000,00 TL'],
  ['termMonths', 2, 'Vade', '2 Ay'],
  ['monthlyRate', 10, 'Aylık Faiz Oranı', '%10,00'],
  ['startDate', '2026-10-15', 'Kullandırım Tarihi', '15.10.2026'],
];

const sheetWith = (head) =>
  readCsv(
    [
      'Kredi Ödeme Planı',
      ...head,
      'No;Tarih;Taksit Tutarı;Anapara;Faiz;KKDF;BSMV;Kalan Anapara',
      ...printed('amount principal interest kkdf bsmv balance').map((row) =>
        row.replaceAll(' ', ';')
      ),
    ].join('\n')
  );

test('any of a sheet’s head figures are read in any order, before or after their labels', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(FIGURES), fc.boolean(), async (figures, isReversed) => {
      const { fields, warnings } = await sheetWith(
        figures.map(([, , ...cells]) => (isReversed ? cells.toReversed() : cells).join(';'))
      );
      expect([fields, warnings]).toEqual([Object.fromEntries(figures), []]);
    }),
    { seed: 18 }
  );
});

test.each(FIGURES)('a label of %s whose value is not found is flagged', async (field, _, label) => {
  expect((await sheetWith([`${label};`])).warnings).toEqual([{ code: 'missing', field }]);
});

test('a participation bank’s head is read in its own words', async () => {
  const { fields } = await sheetWith([
    'Finansman Tutarı;1.000,00 TL',
    'Finansman Tarihi;15.10.2026',
  ]);
  expect(fields).toEqual({ principal: 1000, startDate: '2026-10-15' });
});

test.each([
  'Kullanılan Tutar',
  'Kullanılan Kredi',
  'Kullanılan Kredi Tutarı',
  'Kullandırılan Finansman Miktarı',
])('"%s" is the principal', async (label) => {
  expect((await sheetWith([`${label};1.000,00 TL`])).fields).toEqual({ principal: 1000 });
});
