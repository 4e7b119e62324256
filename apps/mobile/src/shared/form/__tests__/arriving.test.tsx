import { holdingIdOf, planTransactions } from '@kesedar/core/portfolio';
import { put } from '@kesedar/core/record';
import { act, waitFor } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { commit, loadDevice } from '~/shared/db';

const book = async () => (await loadDevice()).book;
async function arrive(plan) {
  await act(() => commit(plan));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

test('a quantity that arrives while its form is open outlasts a change of price', async () => {
  const holding = { type: 'gold-physical', instrumentId: 'quarter-gold' };
  const terms = { side: 'buy', date: '2027-01-05', quantity: '6', unitPrice: '5', currency: 'TRY' };
  await openApp({
    url: `/holding/${holdingIdOf(holding)}/transaction?transactionId=coins`,
    writes: (empty) => planTransactions(empty, [{ id: 'coins', holding, terms }], 0),
  });
  await enter(/^(Unit )?price/i, '7');
  await arrive(({ Transaction: [coins] }) => [put('Transaction', { ...coins, quantity: '9' })]);
  await tap('Save');
  await waitFor(async () =>
    expect((await book()).Transaction).toMatchObject([{ quantity: '9', unitPrice: '7' }])
  );
});

test('a draw that arrives while an overdraft is being edited is not paid back by saving', async () => {
  const fields = { bank: 'Akbank', limit: 50_000_00, monthlyRate: '4.25', statementDay: 15 };
  await openApp({
    url: '/overdraft/one/edit',
    writes: [put('Overdraft', { id: 'one', ...fields })],
  });
  await enter('Limit', '60000');
  await arrive([
    put('OverdraftDraw', { id: 'draw', overdraftId: 'one', amount: 900_00, date: '2027-01-06' }),
  ]);
  await tap('Save');
  await waitFor(async () => expect((await book()).Overdraft).toMatchObject([{ limit: 60_000_00 }]));
  expect((await book()).Payment).toEqual([]);
});
