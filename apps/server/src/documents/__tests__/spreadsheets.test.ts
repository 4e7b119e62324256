import { expect, test } from 'vitest';
import { fixture } from '../../../../../dev/documents/fixtures';
import { toGrid } from '../../../../../dev/documents/markup';
import { renderHtml, renderSheet } from '../../../../../dev/documents/render';
import { readFile, withoutDescriptions } from './support';

const DATE = /^(\d\d)[./](\d\d)[./](\d{4})$/;
const NUMBER = /^-?[\d.]+,\d+$/;

const eachCell = (change) => (grid) => ['sheet', renderSheet(grid.map((row) => row.map(change)))];
const dates = (form) => eachCell((cell) => cell.replace(DATE, form));
const numbers = (change) => eachCell((cell) => (NUMBER.test(cell) ? change(cell) : cell));
const html = (encode) => (grid) => ['html', encode(renderHtml(grid))];

const WINDOWS_1254 = new TextDecoder('windows-1254').decode(Uint8Array.from(Array(256).keys()));

const WAYS = Object.entries({
  'an old XLS': (grid) => ['sheet', renderSheet(grid, 'biff8')],
  'title rows': (grid) => ['sheet', renderSheet([['Rapor'], ['Hazırlayan', 'Şube'], [], ...grid])],
  'blank rows': (grid) => ['sheet', renderSheet(grid.flatMap((row) => [row, []]))],
  'blank columns': (grid) => [
    'sheet',
    renderSheet(grid.map((row) => row.flatMap((cell) => [null, cell]))),
  ],
  capitals: eachCell((cell) => cell.toLocaleUpperCase('tr')),
  'small letters': eachCell((cell) => cell.toLocaleLowerCase('tr')),
  'padded cells': eachCell((cell) => ` ${cell}\u00a0`),
  'true dates': eachCell((cell) =>
    DATE.test(cell) ? new Date(cell.replace(DATE, '$3-$2-$1')) : cell
  ),
  'dates as day counts': dates(
    (date) => Date.parse(date.replace(DATE, '$3-$2-$1')) / 864e5 + 25569
  ),
  'ISO dates with times': dates('$3-$2-$1T10:30:00'),
  'two-digit years': dates((_date, day, month, year) => `${day}.${month}.${year.slice(2)}`),
  'month-first dates': dates('$2/$1/$3'),
  'true numbers': numbers((cell) => Number(cell.replaceAll('.', '').replace(',', '.'))),
  'spaces in numbers': numbers((cell) => cell.replaceAll('.', ' ')),
  'lira signs': numbers((cell) => cell.replace(/\d/, '₺$&')),
  'negatives in brackets': numbers((cell) => cell.replace(/^-(.+)/, '($1)')),
  'HTML in UTF-8': html((page) => Buffer.from(page)),
  'HTML in UTF-16': html((page) => Buffer.from(`\ufeff${page}`, 'utf16le')),
  'HTML in Windows-1254': html((page) =>
    Buffer.from([...page].map((sign) => WINDOWS_1254.indexOf(sign)))
  ),
});

test.each(WAYS)('a spreadsheet saved with %s reads the same', async (_way, save) => {
  for (const { markup, expected } of ['export-garanti', 'trades-fund-list'].map(fixture)) {
    const read = await readFile(...save(toGrid(markup)));
    expect(withoutDescriptions(read)).toEqual(withoutDescriptions(expected));
  }
});

const fundSheet = (...cells) => [
  ['Tarih', 'İşlem Tipi', 'Fon Kodu', 'Adet', 'Birim Fiyat', 'Tutar'],
  ['01.12.2026', 'Alış', ...cells],
];

test.each([
  ['1.25E+06', '2.5E-02', '3.125E+04'],
  ['1,25E+06', '2,5e-2', '3,125E+04'],
  ['1.25E6', '25e-3', '31.25E+3'],
])('%s × %s = %s is read with its exponents', async (...numbers) => {
  const grid = fundSheet('AAL', ...numbers);
  const expected = ['fundTx', '2026-12-01 buy 1250000 AAL at 0.025 = 31250 TRY'];
  expect(await readFile('sheet', renderSheet(grid))).toEqual(expected);
  expect(await readFile('html', Buffer.from(renderHtml(grid)))).toEqual(expected);
});

test('a true number too small to print without an exponent keeps its value', async () => {
  expect(await readFile('sheet', renderSheet(fundSheet('AAL', 1e9, 5e-7, 500)))).toEqual([
    'fundTx',
    '2026-12-01 buy 1000000000 AAL at 5e-7 = 500 TRY',
  ]);
});

const withCode = (code) => readFile('sheet', renderSheet(fundSheet(code, 100, 2.5, 250)));

test.each(['', '???', '#N/A', '#REF!', '#YOK', 'AA$L', 'AAL_2'])(
  'a row with the invalid fund code "%s" is left out and counted',
  async (code) => {
    expect(await withCode(code)).toEqual(['fundTx', 'warning rows_skipped 1']);
  }
);

test("a bank's own number for a fund is flagged", async () => {
  expect(await withCode('801')).toContain('warning doubtful 0');
});

test.each([
  'TI 2',
  'İş Portföy',
  'ATA PORTFÖY PARA PİYASASI',
  'ATA Portföy',
  'Koza Altın',
  'Aselsan',
])('no code is made of the name "%s"', async (name) => {
  expect(await withCode(name)).toContain(`2026-12-01 buy 100 "${name}" at 2.5 = 250 TRY`);
});

test.each([
  ['THYAO.E', 'THYAO'],
  ['AAL - Ata Portföy', 'AAL'],
  ['GMSTR', 'GMSTR'],
  ['BRK.B', 'BRK.B'],
  ['F', 'F'],
  ['IST:THYAO', 'THYAO'],
  ['Aselsan (ASELS)', 'ASELS'],
  ['ALTIN.S1', 'ALTIN.S1'],
])('the code %s is the security %s', async (code, symbol) => {
  expect(await withCode(code)).toEqual(['fundTx', `2026-12-01 buy 100 ${symbol} at 2.5 = 250 TRY`]);
});

test.each([
  [0, null],
  [2, 'n/a'],
  [2, { t: 'e', v: 0x17 }],
])('a row with %d points and %j for an amount is counted as skipped', async (points, amount) => {
  const grid = [
    ['Tarih', 'İşlem', 'Bonus', 'Tutar'],
    ['01.12.2026', 'ADA GİYİM', 1, -100],
    ['02.12.2026', 'ÇINAR MARKET', points, amount],
  ];
  expect(await readFile('sheet', renderSheet(grid))).toContain('warning rows_skipped 1');
});

test('true numbers do not make decimals of thousands that are stored as text', async () => {
  const grid = [...fundSheet('AAL', 2, '4,050', '8,100'), ['02.12.2026', 'Alış', 'AAL', 2, 1.5, 3]];
  expect(await readFile('sheet', renderSheet(grid))).toContain(
    '2026-12-01 buy 2 AAL at 4050 = 8100 TRY'
  );
});
