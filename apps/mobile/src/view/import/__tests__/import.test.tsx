import { put } from '@kesedar/core/record';
import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { redirectSystemPath } from '~/app/+native-intent';
import { loadDevice } from '~/shared/db';

const mockDeleted = [];
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: false })),
  File: jest.fn((uri) => ({ exists: true, size: 2 ** 20, delete: () => mockDeleted.push(uri) })),
}));
jest.mock('expo-image-picker', () => {
  let page = 0;
  return {
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchImageLibraryAsync: async () => ({
      assets: [1, 2, 3].map((no) => ({ uri: `file:///photo-${no}.jpeg`, fileSize: 5 * 2 ** 20 })),
    }),
    launchCameraAsync: async () => ({
      assets: [
        {
          uri: `file:///page-${(page += 1)}.jpg`,
          fileName: null,
          mimeType: 'image/jpeg',
          fileSize: 9,
        },
      ],
    }),
  };
});

jest.mock('expo-sharing', () => ({
  getResolvedSharedPayloadsAsync: async () => [
    {
      contentUri: 'file:///shared/ekstre.pdf',
      originalName: 'ekstre.pdf',
      contentMimeType: 'application/pdf',
      contentSize: 900,
    },
  ],
  clearSharedPayloads: jest.fn(),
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
const READING = {
  docType: 'cardStatement',
  last4: '4821',
  otherLast4: [],
  fields: { periodDebt: 484.5, minPayment: 97, dueDate: '2027-01-11' },
  rows: [{ date: '2026-12-04', description: 'Pharmacy', amount: 484.5, kind: 'purchase' }],
  warnings: [],
};

test('photographed pages are all that is uploaded, and their reading is applied on Confirm', async () => {
  const read = jest.fn(() => READING);
  const session = {
    userId: 'user',
    email: 'a@kesedar.test',
    accessToken: 'secret',
    refreshToken: 'secret',
  };
  await openApp({
    url: '/import',
    writes: [CARD],
    settings: { session },
    replies: { '/documents': read },
  });
  for (const button of ['Camera', 'Add a page']) await tap(button);
  await screen.findByText('2 pages');
  for (const button of ['Read document', 'Send']) await tap(button);
  await screen.findByText('1 new');

  const [{ data, headers, params }] = read.mock.lastCall;
  expect(data.getParts().map(({ fieldName, uri, type }) => [fieldName, uri, type])).toEqual([
    ['version', undefined, undefined],
    ['answers', undefined, undefined],
    ['file', 'file:///page-1.jpg', 'image/jpeg'],
    ['file', 'file:///page-2.jpg', 'image/jpeg'],
  ]);
  expect([params, headers.get('authorization')]).toEqual([undefined, undefined]);

  await tap('Confirm');
  await screen.findByText('Document imported');
  expect((await loadDevice()).book).toMatchObject({
    CardStatement: [{ debt: 484_50, minPayment: 97_00, cutDate: '2027-01-01' }],
    CardSpend: [{ fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/) }],
    ImportBatch: [{ status: 'applied' }],
  });
  await waitFor(() => expect(mockDeleted).toHaveLength(2));
});

test('photos count towards the size limit as compressed, not as they lie in the gallery', async () => {
  await openApp({ url: '/import', writes: [CARD], replies: { '/documents': READING } });
  for (const button of ['Photos', 'Send']) await tap(button);
  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('a statement shared from another app opens its preview', async () => {
  await openApp({
    url: redirectSystemPath({ path: 'kesedar://expo-sharing' }),
    writes: [CARD],
    settings: { importConsented: true },
    replies: { '/documents': READING },
  });
  expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
});
