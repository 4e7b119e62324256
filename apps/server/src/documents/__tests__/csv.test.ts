import { describe, expect, test } from 'vitest';
import { describeReply } from '../../../../../dev/documents/describe';
import { readCsv } from './support';

const HEADER = 'Tarih;Kod;İşlem;Adet;Fiyat;Komisyon;Tutar';
const csv = (...lines) => lines.join('\n');
const described = async (text, answers) => describeReply(await readCsv(text, answers)).slice(1);

const TRADES = csv(
  HEADER,
  '14.03.2025;ASELS;Alış;1.200;88,5;0;106.200',
  '09.02.2026;ASELS;Satış;40;201,25;1,5;8050'
);

test.each([
  ['semicolons', (text) => text],
  ['tabs, in UTF-16', (text) => Buffer.from(`\ufeff${text.replaceAll(';', '\t')}`, 'utf16le')],
  ['commas and quotes', (text) => text.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ',')],
  ['a title and a "sep" line', (text) => `sep=;\nİşlemlerim, 2025, 2026\n\n${text}`],
  ['mixed line ends', (text) => text.replace('\n', '\r\n')],
  [
    'Windows-1254',
    (text) =>
      Buffer.from(
        text.replace(/[İşı]/g, (sign) => 'Ýþý'['İşı'.indexOf(sign)]),
        'latin1'
      ),
  ],
])('a CSV saved with %s is read', async (_way, save) => {
  expect(await described(save(TRADES))).toEqual([
    '2025-03-14 buy 1200 ASELS at 88.5 = 106200 TRY',
    '2026-02-09 sell 40 ASELS at 201.25 = 8050 TRY fee 1.5',
  ]);
});

test('a quote that swallows the rows after it is refused', async () => {
  await expect(readCsv(TRADES.replace('ASELS', '"ASELS'))).rejects.toThrow('unreadable');
});

test('every line is taken, or left out with its number, text and reason', async () => {
  const lines = [
    [HEADER],
    ['14.03.2025;ASELS;Alış;10;88,5;0;885'],
    [''],
    ['15.03.2025;ASELS;Alış İptal Edildi;10;88,5;0;885', 'cancelled'],
    ['16.03.2025;ASELS;Alış Bekliyor;10;88,5;0;885', 'pending'],
    ['17.03.2025;;Para Yatırma;;;;5000', 'cash'],
    ['18.03.2025;ASELS;Virman;10;;;', 'unsupported'],
    ['31.04.2025;ASELS;Alış;10;88,5;0;885', 'unreadable'],
    ['dün;ASELS;Alış;10;88,5;0;', 'unreadable'],
    ['19.03.2025;ASELS;Hibe;10;88,5;0;885', 'unreadable'],
    ['20.03.2025;ASELS;Temettü;;;0;12,5'],
    ['Toplam;;;;;;5885', 'not_a_transaction'],
  ];
  expect(await readCsv(csv(...lines.map(([text]) => text)))).toMatchObject({
    rows: [{ line: 2 }],
    events: [{ line: 11 }],
    leftOut: lines.flatMap(([text, reason], index) =>
      reason ? { line: index + 1, text: text.replace(/;+/g, ' ').trim(), reason } : []
    ),
    warnings: [{ code: 'rows_skipped', count: 4 }],
  });
});

describe('what can be read two ways', () => {
  const bought = (...dates) => csv(HEADER, ...dates.map((date) => `${date};AFT;Alış;2;1,5;0;3`));
  const datesOf = async (...request) => {
    const { rows, questions } = await readCsv(...request);
    return [rows[0].date, questions];
  };

  test('dates that fit both orders are asked about, and follow the answer', async () => {
    expect(await datesOf(bought('03/04/2025'))).toEqual([
      '2025-04-03',
      [{ about: 'dateOrder', example: '03/04/2025', assumed: 'dayFirst' }],
    ]);
    expect(await datesOf(bought('03/04/2025'), { dateOrder: 'monthFirst' })).toEqual([
      '2025-03-04',
      undefined,
    ]);
  });

  test.each([
    [['03/04/2025', '03/25/2025'], '2025-03-04'],
    [['03/04/2025', '25/04/2025'], '2025-04-03'],
    [['03.04.2025'], '2025-04-03'],
  ])('%j needs no question', async (dates, first) => {
    expect(await datesOf(bought(...dates))).toEqual([first, undefined]);
  });

  test('a separator that nothing settles is asked about, and follows the answer', async () => {
    const list = csv('Kod;Adet;Ortalama Maliyet', 'THYAO;4;1.250');
    expect(await described(list)).toEqual(['4 THYAO at 1250 TRY', 'question decimalMark 1.250']);
    expect(await described(list, { decimalMark: '.' })).toEqual(['4 THYAO at 1.25 TRY']);
    expect(await described(`${list},5`)).toEqual(['4 THYAO at 1250.5 TRY']);
  });

  test('a fund is held in whole units, which settles its separator', async () => {
    expect(await described(csv('Kod;Adet;Ortalama Maliyet', 'AFT;1.250;4'))).toEqual([
      '1250 AFT at 4 TRY',
    ]);
  });
});

test.each([
  ['Temettü;100;2;30;200', ['2025-03-14 dividend TUPRS 170 TRY']],
  ['Temettü;100;2;30;170', ['2025-03-14 dividend TUPRS 170 TRY']],
  ['Temettü;100;2;;', ['2025-03-14 dividend TUPRS 200 TRY']],
  ['Temettü;;;30;200', ['2025-03-14 dividend TUPRS 170 TRY', 'warning doubtful event 0']],
  ['%50 Bedelsiz;;;;', ['2025-03-14 split TUPRS 150:100']],
  ['Bedelsiz Alış;40;0;0;0', ['2025-03-14 bonus TUPRS 40']],
])('the row %s is %j', async (cells, expected) => {
  expect(await described(csv(HEADER, `14.03.2025;TUPRS;${cells}`))).toEqual(expected);
});

test.each([
  [
    ['Ne zaman;Nerede;Ne kadar', '14.12.2026;ÇINAR MARKET;90,5'],
    ['date', 'description', 'amount'],
    'midPeriod',
  ],
  [['THYAO;10;281,4', 'AAL;500;3,1'], ['symbol', 'quantity', 'unitPrice'], 'holdingList'],
  [
    ['Gün;Kod;Kaç;Kaça', '14.12.2026;AAL;500;3,1'],
    ['date', 'symbol', 'quantity', 'unitPrice'],
    'fundTx',
  ],
])('%j is not guessed at, and with the columns %j is a %s', async (lines, columns, docType) => {
  const asked = await readCsv(csv(...lines));
  expect(asked.docType).toBe('unplacedSheet');
  const reading = await readCsv(csv(...lines), { sheets: [{ id: asked.id, columns }] });
  expect([reading.docType, reading.rows.at(-1).line]).toEqual([docType, 2]);
});

test('what is booked under a share’s code and is no trade of it is left out', async () => {
  const wordings = [
    'Rüçhan Satış',
    'VİOP Alış',
    'Alış İadesi',
    'Halka Arz İade',
    'Halka Arz Talep',
  ];
  const { rows, leftOut } = await readCsv(
    [HEADER, ...['Alış', ...wordings].map((it) => `03.02.2025;THYAO;${it};50;12;0;600`)].join('\n')
  );
  expect(rows).toHaveLength(1);
  expect(leftOut.map(({ reason }) => reason)).toEqual([...Array(4).fill('unsupported'), 'pending']);
});

test('a fee in lira on a trade in dollars is doubted', async () => {
  const { warnings } = await readCsv(
    'Tarih;Sembol;İşlem;Adet;Fiyat ($);Komisyon (TL)\n03.02.2025;AAPL;Alış;2;228,00;54,00'
  );
  expect(warnings).toEqual([{ code: 'doubtful', row: 0 }]);
});

test.each([
  ['Altın', '2 ons', '', 'gram-gold', 62.2069536, 'sure'],
  ['Gümüş', '1', 'kg', 'gram-silver', 1000, 'sure'],
  ['Altın', '3 çeyrek', '', 'quarter-gold', 3, 'sure'],
  ['Altın', '3', 'çeyrek', 'quarter-gold', 3, 'sure'],
  ['Gram altın', '5 adet', '', 'gram-gold', 5, 'sure'],
  ['10 gr külçe altın', '20 gr', '', 'gram-gold', 20, 'sure'],
  ['995 gram altın', '2', '', 'gram-gold', 2, 'sure'],
  ['Bilezik', '2 adet', '', 'bracelet-22k', 2, 'doubtful'],
  ['5 gr külçe altın', '5', '', 'gram-gold', 5, 'doubtful'],
  ['Çeyrek altın', '3,5 gr', '', 'quarter-gold', 3.5, 'doubtful'],
  ['Yarım Ata altın', '1', '', 'ata-gold', 1, 'doubtful'],
])('%s, %s %s is %s × %d, %s', async (name, count, unit, instrumentId, quantity, verdict) => {
  const { rows, warnings } = await readCsv(
    `Tarih;Varlık;İşlem;Miktar;Birim;Tutar\n03.02.2025;${name};Alış;${count};${unit};42.000,00`
  );
  const [row] = rows;
  expect([row.instrumentId, row.quantity, row.amount]).toEqual([instrumentId, quantity, 42_000]);
  expect(warnings[0]?.code ?? 'sure').toBe(verdict);
});
