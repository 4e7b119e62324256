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
