import { expect, test } from 'vitest';
import { readText } from './support';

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

test.each([
  ['Fibabanka A.Ş.', 'amount balance principal interest kkdf bsmv'],
  ['Enpara Bank A.Ş.', 'balance amount principal interest kkdf bsmv'],
  ['Örnek Bank A.Ş.', 'amount principal interest kkdf bsmv balance'],
])('a plan of %s with no headings is read in the order that adds up', (bank, order) => {
  expect(readText(bank, ...HEAD, ...printed(order))).toMatchObject({
    loanKind: 'vehicle',
    fields: { principal: 1000 },
    rows: ROWS,
    warnings: [],
  });
});

test('a plan with no headings that adds up in no known order is not recognised', () => {
  expect(
    readText(...HEAD, ...printed('interest balance kkdf amount bsmv principal'))
  ).toBeUndefined();
});
