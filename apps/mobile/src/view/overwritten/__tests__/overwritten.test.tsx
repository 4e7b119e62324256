import { put } from '@kesedar/core/record';
import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { stored } from '#test/records';
import { see, seeFact } from '#test/see';

const account = { userId: 'deniz', email: 'deniz@example.test' };
const LENT = {
  person: 'Neighbour',
  direction: 'lent',
  unit: 'usd',
  amount: 500_00,
  date: '2026-11-03',
};

/** Syncs a debt made here with another device's later version of it. */
async function openAfter(theirs, settings = {}) {
  const change = { entity: 'PersonDebt', id: 'lent', updatedAt: '2027-01-08T10:00:00.000Z' };
  const changes = [{ ...change, deleted: false, ...theirs }];
  await openApp({
    writes: [put('PersonDebt', { id: 'lent', ...LENT })],
    settings: {
      session: { ...account, accessToken: 'access', refreshToken: 'refresh' },
      sync: { ...account, cursor: '1' },
      ...settings,
    },
    replies: { '/sync': { cursor: '2', changes, more: false, refused: [], reset: false } },
  });
  await tap('1 change was overwritten');
}

test("amounts are compared in the debt's own currency, and leaving keeps the later one", async () => {
  await openAfter({ data: { ...LENT, amount: 650_00 } });
  await seeFact('Amount (now $650.00)', '$500.00');
  await tap('Leave as is');
  await see('Nothing to decide');
  expect(await stored('PersonDebt')).toMatchObject([{ amount: 650_00 }]);
});

test('a record that the other device deleted can be put back whole', async () => {
  await openAfter({ deleted: true, data: {} });
  await see('Changed on one device, deleted on another');
  expect(await stored('PersonDebt')).toEqual([]);
  await tap('Put it back');
  await see('Nothing to decide');
  expect(await stored('PersonDebt')).toMatchObject([LENT]);
});

test('hidden amounts stay hidden on both sides', async () => {
  await openAfter({ data: { ...LENT, amount: 650_00 } }, { amountsHidden: true });
  await seeFact('Amount (now $••••)', '$••••');
  expect(screen.queryByText(/500|650/)).toBeNull();
});
