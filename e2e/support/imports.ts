import { addDays, istanbulDay } from '@kesedar/core/calendar';
import { closedStatementDates } from '@kesedar/core/card';
import { put } from '@kesedar/core/record';
import { cardStatementPdf, fundTransactionsXlsx } from '../../dev/documents';
import { fixture } from '../../dev/documents/fixtures';
import { toGrid } from '../../dev/documents/markup';
import { renderPdf } from '../../dev/documents/render';
import { chooseFile, tap } from './actions';

export const TODAY = istanbulDay(Date.now());

// Cut a day or more ago, so that on any date the statement is closed and not yet due.
const cycle = { cutDay: Math.min(28, Number(addDays(TODAY, -2).slice(8))), dueOffsetDays: 10 };
const { cutDate, dueDate } = closedStatementDates(cycle, TODAY);

export const CARD = put('Card', {
  ...cycle,
  id: 'card',
  name: 'Everyday card',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 100_000_00,
  addedOn: TODAY,
});

const row = (daysBeforeCut, description, amount, more) => ({
  date: addDays(cutDate, -daysBeforeCut),
  description,
  amount,
  kind: 'purchase',
  ...more,
});

export const STATEMENT = {
  last4: '4821',
  cutDate,
  dueDate,
  minPayment: 1000,
  rows: [
    row(70, 'YUVA MOBİLYA', 2100, { part: 3, parts: 9 }),
    row(20, 'GÜNEŞ ECZANESİ', 484.5),
    row(12, 'LİMAN AKARYAKIT', 2350),
    row(6, 'KÖŞE KİTABEVİ', 189, { kind: 'refund' }),
  ],
};

export const fileOf = async (name, bytes) => ({
  name,
  mimeType: '',
  buffer: Buffer.from(await bytes),
});

export const statementFile = (change) =>
  fileOf('ekstre.pdf', cardStatementPdf({ ...STATEMENT, ...change }));

export const fundsFile = (bought) =>
  fileOf(
    'fonlar.xlsx',
    fundTransactionsXlsx([
      { date: addDays(TODAY, -30), side: 'buy', symbol: 'AAL', quantity: bought, unitPrice: 2 },
      { date: addDays(TODAY, -10), side: 'sell', symbol: 'AAL', quantity: 1000, unitPrice: 2.25 },
    ])
  );

export const fixtureFile = (name) =>
  fileOf(`${name}.pdf`, renderPdf(fixture(name).markup, { fontSize: 7 }));

const csvFile = (rows) => fileOf('tablo.csv', rows.map((cells) => cells.join(';')).join('\r\n'));

/** Seven rows in four accounts, then any more. */
export const historyFile = (...rows) =>
  csvFile([...toGrid(fixture('trades-own-history').markup), ...rows]);

/** A sheet whose headings say nothing to the reader. */
export const oddSheet = (code) =>
  csvFile([
    ['Neyi', 'Kaç tane', 'Kaça', 'Ne zaman'],
    [code, '120', '291,50', '14.10.2026'],
    [code, '30', '305,25', '18.11.2026'],
  ]);

export async function upload(page, file, { first = true } = {}) {
  await tap(page, 'Import document');
  await chooseFile(page, 'Choose a file', await file);
  if (first) await tap(page, 'Send');
}
