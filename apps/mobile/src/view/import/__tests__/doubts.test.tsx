import { put } from '@kesedar/core/record';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { loadDevice } from '~/shared/db';
import { imports as turkish } from '~/shared/i18n/locales/tr/imports';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: 'belge.pdf', size: 9, uri: 'file:///belge.pdf' }],
  }),
}));

const CARD = put('Card', {
  id: 'card',
  name: 'Everyday',
  bank: '',
  last4: '4821',
  otherLast4: [],
  limit: 50_000_00,
  cutDay: 1,
  dueOffsetDays: 10,
  addedOn: '2027-01-02',
});

async function preview(reading) {
  await openApp({
    url: '/import',
    writes: [CARD],
    settings: { importConsented: true },
    replies: { '/documents': () => ({ otherLast4: [], fields: {}, ...reading }) },
  });
  await tap('Choose a file');
}

async function confirmCorrection() {
  await tap('Done');
  await screen.findByText('1 new');
  expect(screen.queryByText(/Check whether/)).toBeNull();
  await tap('Confirm');
  await screen.findByText('Document imported');
  return (await loadDevice()).book;
}

test('a row that may be the bank’s charge says so, and its form settles it', async () => {
  await preview({
    docType: 'cardStatement',
    last4: '4821',
    fields: { periodDebt: 45, minPayment: 9, cutDate: '2027-01-01', dueDate: '2027-01-11' },
    rows: [{ date: '2026-12-04', description: 'SİGORTA PRİMİ', amount: 45, kind: 'purchase' }],
    warnings: [{ code: 'kind_unsure', row: 0 }],
  });
  await screen.findByText(/Check whether this is a purchase or a bank charge/);
  expect(screen.queryByText(/May be misread/)).toBeNull();
  await tap(/SİGORTA PRİMİ/);
  await screen.findByText('Check whether this is a purchase or a bank charge');
  await tap('Fee or interest', 'radio');
  expect((await confirmCorrection()).CardSpend).toMatchObject([{ kind: 'fee' }]);
});

test('a US row that may be in lira says so beside its other doubt, and its form settles it', async () => {
  const figures = { quantity: 2, unitPrice: 8400, amount: 16_800, currency: 'USD' };
  await preview({
    docType: 'fundTx',
    rows: [{ date: '2026-12-01', side: 'buy', symbol: 'AAPL', ...figures }],
    warnings: ['side_unsure', 'currency_unsure'].map((code) => ({ code, row: 0 })),
  });
  await screen.findByText(/Check whether this is in dollars or lira/);
  await screen.findByText(/Check whether you bought or sold/);
  await tap(/AAPL/);
  await tap(/TRY|TL|₺/, 'radio');
  expect((await confirmCorrection()).Transaction).toMatchObject([
    { currency: 'TRY', unitPrice: '8400' },
  ]);
});

test('a row that may be misread says what to compare, in its form too', async () => {
  const figures = { quantity: 2, unitPrice: 50, amount: 100, currency: 'TRY' };
  await preview({
    docType: 'fundTx',
    rows: [{ date: '2026-12-01', side: 'buy', symbol: 'AAL', ...figures }],
    warnings: [{ code: 'doubtful', row: 0 }],
  });
  fireEvent.press(await screen.findByText(/May be misread/));
  await screen.findByText('Correct this row');
  await screen.findByText('May be misread. Compare this row’s figures with the document');
});

describe('a list’s payment of a statement that is not recorded', () => {
  const list = {
    docType: 'midPeriod',
    last4: '4821',
    fields: { currentDebt: 45, asOf: '2027-01-04' },
    rows: [
      { date: '2027-01-03', description: 'MARKET', amount: 45, kind: 'purchase' },
      { date: '2027-01-04', description: 'ÖDEME', amount: 900, kind: 'payment' },
    ],
  };

  test('says to leave it unticked, and Confirm does not warn of it', async () => {
    await preview({ ...list, warnings: [] });
    await screen.findByText(/Leave it unticked/);
    await tap('Confirm');
    await screen.findByText('Document imported');
    expect((await loadDevice()).book).toMatchObject({
      Payment: [],
      CardSpend: [{ amount: 45_00 }],
    });
  });

  test('is still warned of when it may be misread', async () => {
    await preview({ ...list, warnings: [{ code: 'doubtful', row: 1 }] });
    await screen.findByText(/Leave it unticked/);
    await tap('Confirm');
    await screen.findByText('1 line still needs a look');
    await tap('Import the rest');
    await screen.findByText('Document imported');
  });
});

test('a list asks for its day, and names a figure that may be misread', async () => {
  await preview({
    docType: 'midPeriod',
    fields: { currentDebt: 45 },
    rows: [],
    warnings: [{ code: 'doubtful', field: 'currentDebt' }],
  });
  await screen.findByText('On which day did you get this list?');
  await screen.findByText('Current debt: May be misread');
});

test('Turkish names the two choices of each doubt', () => {
  expect(turkish.warnings).toMatchObject({
    kind_unsure: 'Harcama mı, bankanın ücreti veya faizi mi, kontrol edin',
    currency_unsure: 'Tutar dolar mı TL mi, kontrol edin',
  });
});
