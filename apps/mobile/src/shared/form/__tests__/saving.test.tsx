import { put } from '@kesedar/core/record';
import { act, screen, waitFor } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { loadDevice, transact } from '~/shared/db';

const OVERDRAFT = { bank: 'Akbank', limit: 50_000_00, monthlyRate: '4.25', statementDay: 15 };

test('a save that has to wait shows that it is under way, and then leaves without asking', async () => {
  const app = await openApp({
    url: '/overdraft/one/edit',
    writes: [put('Overdraft', { id: 'one', ...OVERDRAFT })],
  });
  await enter('Limit', '60000');
  let freeDisk;
  const held = new Promise((resolve) => (freeDisk = resolve));
  void transact(() => held);

  await tap('Save');
  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

  await act(async () => freeDisk());
  await waitFor(() => expect(app.getPathname()).not.toBe('/overdraft/one/edit'));
  expect((await loadDevice()).book.Overdraft).toMatchObject([{ limit: 60_000_00 }]);
});
