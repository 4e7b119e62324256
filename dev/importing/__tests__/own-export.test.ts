// The transactions sheet goes through the real server and into an empty app.
import { EMPTY_BOOK } from '@kesedar/core/book';
import { documentReplySchema } from '@kesedar/core/document';
import { reportHeadings, toCsv, transactionSheet } from '@kesedar/core/export';
import { IMPORT_KINDS } from '@kesedar/core/import';
import {
  HOLDING_TYPES,
  holdingIdOf,
  kindOf,
  planTransactions,
  positionsOf,
  TRANSACTION_KINDS,
} from '@kesedar/core/portfolio';
import { pick, sortBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { postDocument } from '../../documents/post';
import { renderSheet } from '../../documents/render';
import { startStandIn } from '../../stand-in';
import { confirm, linesOf, written } from '../confirm';

const TODAY = '2027-01-07';
const server = await startStandIn({ environment: { REQUESTS_PER_MINUTE: '1000000' } });
afterAll(server.close);

const key = (type, instrumentId, bank, serial) => ({ type, instrumentId, bank, serial });
const coins = key('gold-physical', 'quarter-gold', '=Ev; kasa');
const [stock, moved] = ['Midas', 'isbankasi'].map((bank) => key('stock', 'stock:EREGL', bank));
const deposit = key('deposit', 'try', 'enpara', 'first');
const term = { yearlyRate: '42.5', days: 32, withholding: '17.5' };
const bought = (quantity, unitPrice, more) => ({ side: 'buy', quantity, unitPrice, ...more });

const ENTRIES = [
  [
    coins,
    {
      side: 'owned',
      quantity: '34',
      unitPrice: '1.25',
      date: '1986-05-01',
      valuedOn: '2005-01-03',
    },
  ],
  [coins, { side: 'gift', quantity: '2', note: '-"Düğün"; teyzem' }],
  [coins, bought('1', '0')],
  [coins, { side: 'giveaway', quantity: '3', unitPrice: '9100' }],
  [key('gold-digital', 'gram-gold', 'kuveyt-turk'), bought('1.125', '4120.125', { fee: '9.27' })],
  [key('silver-physical', 'gram-silver'), { side: 'buy', quantity: '3', total: '100' }],
  [key('silver-digital', 'gram-silver', 'akbank'), bought('100', '61')],
  [stock, bought('300', '42.1')],
  [stock, { side: 'split', factor: '2.3456789' }],
  [stock, { side: 'split', factor: '1', divisor: '3', appliesTo: '600' }],
  [stock, { side: 'dividend', total: '450.75' }],
  [
    stock,
    { side: 'transfer', quantity: '120', toHoldingId: holdingIdOf(moved) },
    { destination: moved },
  ],
  [moved, { side: 'sell', quantity: '120', unitPrice: '55', fee: '3', date: '2026-12-01' }],
  [moved, bought('10', '54', { date: '2026-12-01' })],
  [key('us-stock', 'us:BRK.B', 'Midas'), bought('0.123456789', '480.5', { currency: 'USD' })],
  [key('fund', 'fund:ZZZ'), bought('22146', '0.225779'), { currentPrice: '0.31' }],
  [key('cash', 'eur'), bought('500', '51.2')],
  [deposit, { side: 'open', quantity: '100000', unitPrice: '1', term }],
  [
    { ...deposit, serial: 'second' },
    { side: 'open', quantity: '5000', unitPrice: '1', term },
  ],
  [deposit, { side: 'renew', interest: '3073.97', interestUse: 'added', term }],
  [deposit, { side: 'close', interest: '0' }],
].map(([holding, terms, more], index) => {
  const day = { date: `2026-03-${String(index + 1).padStart(2, '0')}`, currency: 'TRY' };
  const rates = terms.note ? {} : { usdTry: `4${index % 10}.1234`, eurTry: '50.005' };
  return { id: `entry ${index}`, holding, terms: { ...day, ...rates, ...terms }, ...more };
});
const { book } = written(EMPTY_BOOK, planTransactions(EMPTY_BOOK, ENTRIES, 0), 0);

const figuresOf = (records) =>
  sortBy(positionsOf(records), [({ holding }) => holding.id]).map(({ holding, steps }) => ({
    ...pick(holding, ['id', 'type', 'bank']),
    handPrice: holding.manualPrice?.price,
    steps: steps.map(({ transaction, ...step }) => ({
      ...step,
      ...pick(transaction, ['date', 'note', 'term']),
    })),
  }));

async function importInto(records, bytes) {
  const reading = documentReplySchema.parse((await postDocument(server.url, [bytes])).body);
  const lines = linesOf(reading, TODAY);
  const planOf = (context) => IMPORT_KINDS[reading.docType].plan(records, { lines }, context);
  return { ...confirm(records, reading, TODAY, planOf), reading };
}

const sheetIn = (language) => transactionSheet(book, language, ({ instrumentId }) => instrumentId);
const asExcelHas = (cell) =>
  cell?.day ? new Date(cell.day) : cell?.decimal ? Number(cell.decimal) : cell;

test('the constructed portfolio has every kind of holding and transaction', () => {
  expect(new Set(book.Holding.map(({ type }) => type))).toEqual(new Set(HOLDING_TYPES));
  expect(new Set(book.Transaction.map(kindOf))).toEqual(new Set(TRANSACTION_KINDS));
});

test.each([
  ['in English', Buffer.from(toCsv(sheetIn('en')))],
  ['in Turkish', Buffer.from(toCsv(sheetIn('tr')))],
  ['with grouped thousands', Buffer.from(toCsv(sheetIn('tr')).replace(';22146;', ';22.146;'))],
  ['as UTF-16', Buffer.from(toCsv(sheetIn('tr')), 'utf16le')],
  ['as a workbook', renderSheet(sheetIn('tr').map((cells) => cells.map(asExcelHas)))],
])('saved %s, it gives an empty app the same figures and adds nothing twice', async (_, bytes) => {
  const imported = await importInto(EMPTY_BOOK, bytes);
  expect(figuresOf(imported.book)).toEqual(figuresOf(book));
  for (const records of [book, imported.book])
    expect((await importInto(records, bytes)).changes).toEqual([]);
});

test('a row that was spoilt is left out with its text', async () => {
  const spoilt = toCsv(sheetIn('en')).replace(';22146;', ';22 bin;');
  const { reading } = await importInto(EMPTY_BOOK, Buffer.from(spoilt));
  expect(reading.leftOut).toMatchObject([{ text: expect.stringContaining('22 bin') }]);
});

test('a sheet of card spending is refused, since its amounts are not a bank’s rows', async () => {
  const rows = [
    reportHeadings('spending', 'tr'),
    ['01.12.2026', 'Kart', 'Koltuk', 'Harcama', '9000,00', 9],
  ];
  const { body } = await postDocument(server.url, [Buffer.from(toCsv(rows))]);
  expect(body.error.code).toBe('own_report');
});
