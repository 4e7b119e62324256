// Constructed sheets with no column of sides, whose owners mark a sale in a way of their own.
import { CFB, utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { renderSheet } from '../../../../../dev/documents/render';
import { readDocument } from '../read-document';
import { readCsv } from './support';

const fill = (colour) =>
  `<fill><patternFill patternType="solid"><fgColor ${colour}/></patternFill></fill>`;
const FILLS = ['rgb="FFFFC7CE"', 'rgb="FFF2F2F2"', 'theme="0"', 'theme="5" tint="0.6"'];
const FONTS = [
  '<color theme="1"/>',
  '<color rgb="FFFF0000"/>',
  '<strike/>',
  '<color rgb="FF000000"/>',
];
const STYLES = {
  plain: [0, 0],
  pink: [0, 1],
  grey: [0, 2],
  blackOnWhite: [3, 3],
  accent: [0, 4],
  red: [1, 0],
  struck: [2, 0],
};
const STYLE_SHEET = `<styleSheet>
<fonts>${FONTS.map((font) => `<font>${font}</font>`).join('')}</fonts>
<fills><fill><patternFill patternType="none"/></fill>${FILLS.map(fill).join('')}</fills>
<cellXfs>${Object.values(STYLES)
  .map(([font, ground]) => `<xf numFmtId="0" fontId="${font}" fillId="${ground}"/>`)
  .join('')}</cellXfs>
</styleSheet>`;

/** One trade for each style, under red headings. */
function painted(styles, columns = 'ABCDE') {
  const rows = styles.map((_style, row) => [`1${row + 3}.03.2026`, 'SISE', 10 + row, 40, 5]);
  const parts = unzipSync(renderSheet([['Tarih', 'Hisse', 'Adet', 'Fiyat', 'K/Z'], ...rows]));
  const path = 'xl/worksheets/sheet1.xml';
  const cells = strFromU8(parts[path]).replace(/<c r="([A-E])(\d)"/g, (tag, column, row) =>
    columns.includes(column)
      ? `${tag} s="${Object.keys(STYLES).indexOf(styles[row - 2] ?? 'red')}"`
      : tag
  );
  return zipSync({ ...parts, [path]: strToU8(cells), 'xl/styles.xml': strToU8(STYLE_SHEET) });
}

const read = (bytes, answers) =>
  readDocument({ files: [{ kind: 'sheet', bytes }], today: '2027-01-07', answers });
const unsureIn = ({ warnings }) =>
  warnings.filter(({ code }) => code === 'side_unsure').map(({ row }) => row);

test.each([
  ['plain pink plain', 'ABCDE', true],
  ['plain plain accent', 'B', true],
  ['plain red plain', 'C', true],
  ['struck plain plain', 'ABCDE', true],
  ['plain grey plain', 'ABCDE', true],
  ['plain pink plain pink plain', 'ABCDE', true],
  ['plain grey plain grey plain', 'ABCDE', false],
  ['plain blackOnWhite plain', 'ABCDE', false],
  ['pink pink pink', 'B', false],
  ['plain red plain', 'E', false],
])('rows painted %s in columns %s may hold a sale: %s', async (styles, columns, isUnsure) => {
  const rows = styles.split(' ');
  const reading = await read(painted(rows, columns));
  expect(reading.rows).toHaveLength(rows.length);
  expect(unsureIn(reading)).toEqual(isUnsure ? [...rows.keys()] : []);
});

const HEADINGS = ['Tarih', 'Hisse', 'Adet', 'Fiyat'];
const TRADES = [
  ['13.03.2026', 'SISE', 10, 40],
  ['14.03.2026', 'SISE', 5, 42],
];

/** The library writes one font, so a second is added for the last cell format: the last quantity's. */
function xlsWithFont(edit) {
  const sheet = utils.aoa_to_sheet([HEADINGS, ...TRADES]);
  sheet.C3.z = '0';
  const file = CFB.read(write(utils.book_new(sheet), { type: 'buffer', bookType: 'xls' }), {
    type: 'buffer',
  });
  const stream = Buffer.from(CFB.find(file, 'Workbook').content);
  const records = [];
  for (let at = 0; at < stream.length; at += records.at(-1).length)
    records.push(stream.subarray(at, at + 4 + stream.readUInt16LE(at + 2)));
  const [font, format, tab] = [0x31, 0xe0, 0x85].map((type) =>
    records.findLast((record) => record.readUInt16LE(0) === type)
  );
  const added = Buffer.from(font);
  edit(added.subarray(4));
  format.writeUInt16LE(1, 4);
  tab.writeUInt32LE(tab.readUInt32LE(4) + added.length, 4);
  CFB.utils.cfb_add(
    file,
    'Workbook',
    Buffer.concat(records.toSpliced(records.indexOf(font) + 1, 0, added))
  );
  return CFB.write(file, { type: 'buffer' });
}

test.each([
  ['red', (font) => font.writeUInt16LE(10, 4), [0, 1]],
  ['struck', (font) => font.writeUInt16LE(8, 2), [0, 1]],
  ['larger', (font) => font.writeUInt16LE(400, 0), []],
])(
  'in an XLS, only a font’s colour or emphasis may mark a sale: %s',
  async (_look, edit, unsure) => {
    const reading = await read(xlsWithFont(edit));
    expect([reading.rows.length, unsureIn(reading)]).toEqual([2, unsure]);
  }
);

test.each([
  ['<tr><td><font color="red">', true],
  ['<tr style="color: #C00000"><td>', true],
  ['<tr bgcolor="#FFC7CE"><td>', true],
  ['<tr><td class="xl66">', true],
  ['<tr><td><span><s>', true],
  ['<tr><td class="xl65">', false],
  ['<tr bgcolor="white"><td style="color:#000;text-align:right">', false],
])('a web page’s row that opens %s may be a sale: %s', async (opening, isUnsure) => {
  const [head, first, second] = [HEADINGS, ...TRADES].map((cells) => cells.join('<td>'));
  const page = `<style>.xl65{color:windowtext;font-weight:400} .xl66{color:red}</style>
<table><tr><td>${head}<tr><td>${first}${opening}${second}</table>`;
  const reading = await readDocument({
    files: [{ kind: 'html', bytes: Buffer.from(page) }],
    today: '2027-01-07',
  });
  expect([reading.rows.length, unsureIn(reading)]).toEqual([2, isUnsure ? [0, 1] : []]);
});

test('colours count when the user has named the columns', async () => {
  const bytes = painted(['plain', 'plain', 'red']);
  const { sheet } = await read(bytes);
  const sheets = [{ id: sheet.id, columns: ['date', 'symbol', 'quantity', 'unitPrice', null] }];
  expect(unsureIn(await read(bytes, { sheets }))).toEqual([0, 1, 2]);
  expect(unsureIn(await read(painted(['plain', 'plain']), { sheets }))).toEqual([]);
});

test.each([
  ['18.06.2026;SISE;40;50;verdim gitti', [1]],
  ['18.06.2026;SISE;40;50;*', [1]],
  ['18.06.2026;SISE;40 (nakde);50;', [1]],
  ['Nakde dönenler\n18.06.2026;SISE;40;50;', [1]],
  ['18.06.2026;SISE;40 lot;50 TL;', []],
  ['18.06.2026;SISE;40;50;Midas', []],
  ['Haziran 2026\n18.06.2026;SISE;40;50;', []],
])('words that nothing accounts for may mark a sale: %j', async (lines, unsure) => {
  const reading = await readCsv(`Tarih;Hisse;Adet;Fiyat;Not\n16.03.2026;SISE;100;40;\n${lines}`);
  expect(reading.rows).toHaveLength(2);
  expect(unsureIn(reading)).toEqual(unsure);
});

test('taking a profit is not taken for a purchase unasked', async () => {
  const reading = await readCsv('Tarih;Hisse;Adet;Fiyat;Açıklama\n16.03.2026;SISE;9;40;kâr aldım');
  expect(unsureIn(reading)).toEqual([0]);
});

/** The library writes no fills or fonts, so the last quantity's format is given one afterwards. */
function written(bookType) {
  const sheet = utils.aoa_to_sheet([HEADINGS, ...TRADES]);
  sheet.C3.z = '0';
  return write(utils.book_new(sheet), { type: 'buffer', bookType });
}

test.each([
  ['<Font ss:Color="#FF0000"/>', [0, 1]],
  ['<Interior ss:Color="#FFC7CE" ss:Pattern="Solid"/>', [0, 1]],
  ['<Font ss:Color="#000000" ss:Size="14"/><Interior/>', []],
])('in Excel 2003 XML, a cell styled %s leaves rows %j unsure', async (style, unsure) => {
  const markup = written('xlml')
    .toString()
    .replace(/<NumberFormat ss:Format="0"\/>/, style);
  const reading = await read(Buffer.from(markup));
  expect([reading.rows.length, unsureIn(reading)]).toEqual([2, unsure]);
});

test.each([
  ['filled', 1, [0, 1]],
  ['plain', 0, []],
])('in an XLSB, a %s cell with fill %i leaves rows %j unsure', async (_look, fillId, unsure) => {
  const parts = unzipSync(written('xlsb'));
  const styles = Buffer.from(parts['xl/styles.bin']);
  // The second fill becomes pink, and the last cell format takes `fillId`.
  styles.set([1, 0, 0, 0, 5, 0, 0, 0, 255, 199, 206], styles.lastIndexOf('2d44', 'hex') + 2);
  styles.writeUInt16LE(fillId, styles.lastIndexOf('2f10', 'hex') + 8);
  const reading = await read(zipSync({ ...parts, 'xl/styles.bin': styles }));
  expect([reading.rows.length, unsureIn(reading)]).toEqual([2, unsure]);
});
