import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { openApp, tap } from '#test/app';
import { cardWrites, GOLD, tradeWrites } from '#test/records';
import { commit } from '~/shared/db';
import { useIsNewcomer } from '~/widget/welcome';

// Only Portfolio asks this, so a call means that it was drawn.
jest.mock('~/widget/welcome', () => ({ useIsNewcomer: jest.fn() }));
beforeEach(() => useIsNewcomer.mockClear());

const gold = tradeWrites(GOLD, { quantity: '1', unitPrice: '7000' });

const expectTab = async (name) => expect(await screen.findByRole('tab', { name })).toBeSelected();

test('with only debts the app opens on Debts, and Portfolio is drawn only when asked for', async () => {
  await openApp({ writes: cardWrites() });
  await expectTab('Debts');
  await screen.findByText('Total owed');
  expect(useIsNewcomer).not.toHaveBeenCalled();

  await tap('Portfolio', 'tab');
  await screen.findByText('Add your first holding');
  await expectTab('Portfolio');
  expect(useIsNewcomer).toHaveBeenCalled();
});

test('with a holding too it opens on Portfolio', async () => {
  await openApp({ writes: [...cardWrites(), ...gold] });
  await expectTab('Portfolio');
});

test('a first debt that arrives later moves nobody', async () => {
  await openApp();
  await act(() => commit(cardWrites()));
  await screen.findByText('Net worth');
  await expectTab('Portfolio');
});

test('a link to another tab wins, and Portfolio stays within reach', async () => {
  await openApp({ url: '/settings', writes: cardWrites() });
  await expectTab('Settings');
  await tap('Portfolio', 'tab');
  await screen.findByText('Add your first holding');
});

test.each([
  ['a link', '/card/card', () => {}],
  ['a reminder', '/', () => Notifications.phone.tap({ content: { data: { path: '/card/card' } } })],
])('%s opens its screen, with Debts behind it', async (_, url, beforeLaunch) => {
  beforeLaunch();
  await openApp({ url, writes: cardWrites() });
  await screen.findByRole('button', { name: 'Add spending' });
  await tap('Back');
  await expectTab('Debts');
});

test('amounts can be hidden without leaving Debts', async () => {
  await openApp({ writes: cardWrites() });
  await tap('Hide amounts');
  await screen.findByRole('button', { name: 'Show amounts' });
  await expectTab('Debts');
});
