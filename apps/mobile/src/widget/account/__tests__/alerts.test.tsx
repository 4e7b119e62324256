import { put } from '@kesedar/core/record';
import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { loadDevice } from '~/shared/db';

const email = 'deniz@example.test';
const session = { userId: 'deniz', email, accessToken: 'access', refreshToken: 'refresh' };
const FIELDS = { bank: 'Akbank', limit: 50_000_00, monthlyRate: '4.25', statementDay: 15 };
const LATER = { id: 'mine', updatedAt: '2027-01-08T10:00:00.000Z', deleted: false };

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const openWithServerHolding = (
  changes,
  { owner = { userId: 'deniz', email }, mine = put('Overdraft', { id: 'mine', ...FIELDS }) } = {}
) =>
  openApp({
    writes: [mine],
    settings: { session, sync: { ...owner, cursor: '1' } },
    replies: { '/sync': { cursor: '2', changes, more: false, refused: [], reset: false } },
  });

test('paused sync shows on the Portfolio tab, and leads to the question', async () => {
  await openWithServerHolding([], { owner: { userId: 'other', email: 'other@example.test' } });
  await tap('Sync is paused');
  await see('other@example.test');
});

test('the totals say that they leave out a record from a later release', async () => {
  await openWithServerHolding([{ ...LATER, entity: 'Yacht', data: { feet: 40 } }]);
  await see('Totals may be incomplete: 1 record needs a newer Kesedar');
});

test('an edit that lost is shown beside what stands, and can be put back', async () => {
  await openWithServerHolding([
    { ...LATER, entity: 'Overdraft', data: { ...FIELDS, limit: 1_000_00 } },
  ]);
  await tap('1 change was overwritten');
  await see('Limit (now ₺1,000.00)');
  await see('₺50,000.00');
  await tap('Put it back');
  await see('Nothing to decide');
  await waitFor(async () => expect((await loadDevice()).book.Overdraft).toMatchObject([FIELDS]));
});

test.each([
  [
    'PriceAlert',
    { kind: 'above', subject: 'gram-gold', level: '9100' },
    { level: '9200' },
    [/^Gram gold/, /^Alert level \(now 9,200/],
  ],
  ['Asset', { kind: 'pension', countsStateShare: true }, { countsStateShare: false }, [/^Pension/]],
])(
  'an overwritten %s goes by the name that its own screen gives it',
  async (entity, fields, theirs, texts) => {
    await openWithServerHolding([{ ...LATER, entity, data: { ...fields, ...theirs } }], {
      mine: put(entity, { id: 'mine', ...fields }),
    });
    await tap('1 change was overwritten');
    for (const text of texts) await see(text);
  }
);
