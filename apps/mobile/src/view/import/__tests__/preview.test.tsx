import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { enter, openApp, tap } from '#test/app';
import { loadDevice } from '~/shared/db';

const mockPicked = { name: 'belge.pdf', size: 9, uri: '' };
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ ...mockPicked }] }),
}));

const BOUGHT = {
  date: '2026-12-01',
  side: 'buy',
  symbol: 'AAL',
  quantity: 15,
  unitPrice: 6781,
  amount: 101_715,
  currency: 'TRY',
};
const tradesOf = (rows, more) => ({
  docType: 'fundTx',
  otherLast4: [],
  fields: {},
  rows,
  warnings: [],
  ...more,
});
const refusing = (status, code) => (config) => {
  const data = code ? { error: { code, message: code } } : '<html>';
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, { status, data });
};

const see = (text) => screen.findByText(text);
const bookNow = async () => (await loadDevice()).book;
const sent = (read, name) =>
  read.mock.lastCall[0].data.getParts().find(({ fieldName }) => fieldName === name)?.string;

function leaveCopy() {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true, intermediates: true });
  const copy = new File(folder, 'belge.pdf');
  copy.create({ overwrite: true });
  mockPicked.uri = copy.uri;
  return copy;
}

async function upload(...replies) {
  const read = jest.fn(() => replies.at(-1));
  for (const reply of replies)
    read.mockImplementationOnce(typeof reply === 'function' ? reply : () => reply);
  await openApp({
    url: '/import',
    settings: { importConsented: true },
    replies: { '/documents': read },
  });
  const copy = leaveCopy();
  await tap('Choose a file');
  return { read, copy };
}

describe('a picked document’s copy is removed', () => {
  test('with its preview, when a reminder leads elsewhere', async () => {
    const { copy } = await upload(tradesOf([BOUGHT]));
    await see('1 new');
    expect(copy.exists).toBe(true);
    act(() => router.dismissTo('/debts'));
    await waitFor(() => expect(copy.exists).toBe(false));
    act(() => router.navigate('/import/preview'));
    await see('Choose a file');
  });

  test('on leaving after a refusal, which a proxy gives by its status alone', async () => {
    const { copy } = await upload(refusing(413));
    await see(/^This is too large/);
    await tap('Back');
    await waitFor(() => expect(copy.exists).toBe(false));
  });

  test('at launch, when the app was closed over it', async () => {
    const copy = leaveCopy();
    await openApp();
    await waitFor(() => expect(copy.exists).toBe(false));
  });
});

test('Retry after a fault of the server keeps the password', async () => {
  const { read } = await upload(
    refusing(422, 'password_needed'),
    refusing(500),
    tradesOf([BOUGHT])
  );
  await enter('Document password', '1234');
  await tap('Read document');
  await see(/^The server ran into a problem/);
  await tap('Retry');
  await see('1 new');
  expect(sent(read, 'password')).toBe('1234');
});

test('a row that does not add up is imported only once it is corrected', async () => {
  await upload(tradesOf([{ ...BOUGHT, amount: 1250 }]));
  await see('Does not add up');
  await tap('Confirm');
  await see(/^Nothing new is ticked/);
  await tap(/^Import AAL/, 'checkbox');
  await see('Correct this row');
  await see('Does not add up');
  await enter('Amount before fees', '101715');
  await tap('Done');
  await see('1 new');
  await tap('Confirm');
  await see('Document imported');
  expect((await bookNow()).Transaction).toMatchObject([{ quantity: '15', unitPrice: '6781' }]);
});

test('a date that reads both ways is asked about before Confirm', async () => {
  const questions = [{ about: 'dateOrder', example: '01/12/2026', assumed: 'dayFirst' }];
  const { read } = await upload(
    tradesOf([BOUGHT], { questions }),
    tradesOf([{ ...BOUGHT, date: '2026-01-12' }])
  );
  await see('1 new');
  await tap('Confirm');
  await tap('Month first');
  await see(/^12 Jan 2026/);
  expect(JSON.parse(sent(read, 'answers')).dateOrder).toBe('monthFirst');
  await tap('Confirm');
  await see('Document imported');
});

test('lines that were left out are listed, and Confirm says that they are missing', async () => {
  const leftOut = [{ line: 7, text: 'THYAO virman 40', reason: 'unsupported' }];
  await upload(tradesOf([BOUGHT], { leftOut }));
  await tap('Left out 1', 'radio');
  await see('THYAO virman 40');
  await tap('Confirm');
  await see('1 line still needs a look');
  await tap('Import the rest');
  await see('Document imported');
});

test('offline, the history undoes two imports together and lets an entry go', async () => {
  await upload(tradesOf([BOUGHT]), tradesOf([{ ...BOUGHT, date: '2026-12-09', side: 'sell' }]));
  for (const next of ['Import document', undefined]) {
    await see('1 new');
    await tap('Confirm');
    await waitFor(() => expect(screen).toHavePathname('/'));
    if (next) for (const button of [next, 'Choose a file']) await tap(button);
  }

  act(() => onlineManager.setOnline(false));
  await tap('Import history');
  await see(/A later import builds on this one/);
  expect(screen.queryByText(/\d records?/)).toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[1]);
  await tap('Undo both');
  await see('Import undone');
  expect(await bookNow()).toMatchObject({
    Transaction: [],
    ImportBatch: [{ changes: [] }, { changes: [] }],
  });

  fireEvent.press(screen.getAllByRole('button', { name: /^More for/ })[0]);
  await tap('Remove from history');
  await see('Removed from history');
  expect((await bookNow()).ImportBatch).toHaveLength(1);
  act(() => onlineManager.setOnline(true));
});
