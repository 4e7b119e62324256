import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enter, openApp, pickDay, tap } from '#test/app';
import { aSpend, aStatement, cardWrites } from '../../../../../../dev/card-records';

async function expectBalances(closed, open, accumulated) {
  const balances = { 'Closed statement': closed, 'Open statement': open, Accumulated: accumulated };
  for (const [name, amount] of Object.entries(balances)) {
    await waitFor(() =>
      expect(screen.getByRole('button', { name })).toHaveTextContent(`${name}₺${amount}`, {
        exact: false,
      })
    );
  }
}

test('a new card takes a spend in 3 instalments', async () => {
  await openApp({ url: '/card/new' });
  await enter('Card name', 'Everyday');
  await enter('Last 4 digits', '4821');
  await enter('Limit', '20000');
  await enter('Cut day', '15');
  await tap('Save');

  await tap('Add spending');
  await tap('Save');
  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  await enter('Amount', '1200');
  await pickDay('Date', '2027-01-10');
  await tap('3', 'radio');
  expect(await screen.findByText('15 Mar statement')).toBeOnTheScreen();
  await tap('Save');
  await expectBalances('0.00', '400.00', '800.00');
});

test('the statement closes at midnight, opens to its lines, and is paid', async () => {
  const writes = cardWrites({
    spends: [aSpend('2027-01-10', 1200, 3)],
    printed: [aStatement('2026-12-15', 50)],
  });
  await openApp({ url: '/card/card', now: '2027-01-14T23:58', writes });
  await expectBalances('50.00', '400.00', '800.00');
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  await expectBalances('450.00', '400.00', '400.00');

  await tap('Closed statement');
  expect(await screen.findByText('Brought forward')).toBeOnTheScreen();
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  await tap('Back');

  await tap('Add payment');
  await tap('Full statement (estimate)', 'radio');
  expect(await screen.findByText('Recorded as interest')).toBeOnTheScreen();
  await tap('Save');
  await expectBalances('0.00', '400.00', '400.00');
});

test('hidden amounts stay hidden on the card and its plans', async () => {
  const writes = cardWrites({ spends: [aSpend('2026-12-10', 1200, 3)] });
  await openApp({ url: '/card/card', writes, settings: { amountsHidden: true } });
  await expectBalances('••••', '••••', '••••');
  expect(screen.queryByText(/₺\d|400/)).toBeNull();
  await tap('Accumulated');
  expect(await screen.findByText('Free of instalments in February 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/₺\d|400/)).toBeNull();
});

test('a card is copied from its statement with a running plan', async () => {
  await openApp({ url: '/card/new', now: '2027-01-20T14:00' });
  await enter('Card name', 'Everyday');
  await enter('Last 4 digits', '4821');
  await enter('Limit', '20,000');
  await pickDay('Cut date', '2027-01-15');
  await enter('Statement debt', '5,000');
  await tap('Add a plan');
  await enter('Monthly amount', '1,000');
  await enter('Part', '4');
  await enter('of', '9');
  await tap('Save');
  await expectBalances('5,000.00', '1,000.00', '4,000.00');
  expect(screen.getByText('ends Jun 2027')).toBeOnTheScreen();
});

test("a card that joins another's limit takes it, whatever was typed before", async () => {
  await openApp({ url: '/card/new', writes: cardWrites({ spends: [aSpend('2027-01-05', 8000)] }) });
  await enter('Card name', 'Travel');
  await enter('Last 4 digits', '9034');
  await enter('Limit', '20,000');
  await enter('Cut day', '15');
  await tap('Shared with another card?');
  const other = await screen.findByRole('button', { name: 'Everyday card' });
  await act(async () => fireEvent.press(other));
  await screen.findByDisplayValue('50,000');
  await tap('Save');
  expect(await screen.findByText('₺42,000 available')).toBeOnTheScreen();
});

test("a plan closed from next year's statement leads to the open one", async () => {
  const writes = cardWrites({ spends: [aSpend('2027-01-05', 1300, 13, { description: 'Sofa' })] });
  await openApp({ url: '/card/card', writes });
  const bar = await screen.findByRole('button', { name: /^January 2028/ });
  expect(bar).toHaveTextContent(/Jan\s’28/);
  await tap(/^January 2028/);
  await tap('13/13');
  await tap('Close the plan early');
  expect(await screen.findByText('Open statement so far')).toBeOnTheScreen();
});
