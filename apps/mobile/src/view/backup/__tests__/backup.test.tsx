import { remove } from '@kesedar/core/record';
import { act, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { aSpend, cardWrites, stored } from '#test/records';
import { see } from '#test/see';
import { commit } from '~/shared/db';

// The phone holds one file: the last that was shared is the next to be picked.
let mockFile;
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(() => ({
    create: jest.fn(),
    write: (text) => (mockFile = text),
    text: async () => mockFile,
  })),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///picked', size: mockFile.length }] }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const writes = cardWrites({ spends: [aSpend('2027-01-05', 1200.5, 3, { description: '=Sofa' })] });

async function save(row, settings = {}) {
  mockFile = undefined;
  await openApp({ url: '/backup', writes, settings });
  await tap(row);
  await waitFor(() => expect(mockFile).toBeDefined());
}

test('a backup brings back a deleted spend, and Undo deletes it again', async () => {
  await save(/Save a backup/);
  const [spend] = await stored('CardSpend');
  await act(() => commit([remove('CardSpend', spend.id)]));

  await tap(/Restore from a backup/);
  await see('1 record will go back to how it was.');
  await tap('Restore');
  await see('Backup restored');
  expect(await stored('CardSpend')).toEqual([spend]);

  await tap('Undo');
  await waitFor(async () => expect(await stored('CardSpend')).toEqual([]));
});

test('a backup with one digit changed is refused', async () => {
  await save(/Save a backup/);
  mockFile = mockFile.replace('120050', '920050');
  await tap(/Restore from a backup/);
  await see('This backup is damaged. Nothing was changed.');
  expect(await stored('CardSpend')).toMatchObject([{ amount: 1200_50 }]);
});

test('a sheet has its amounts while the screen hides them, and no text that runs as a formula', async () => {
  await save(/Card spending/, { amountsHidden: true });
  expect(mockFile).toMatch(/05\.01\.2027;Everyday card;"?'=Sofa"?;Purchase;1200,50?;3;TRY/);
});
