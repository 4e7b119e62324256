import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { aSpend, aStatement, cardWrites, GOLD, quoting, stored, tradeWrites } from '#test/records';
import { see } from '#test/see';

const everyday = cardWrites({
  spends: [aSpend('2027-01-03', 900, 1, { description: 'Çiçekçi' })],
  printed: [aStatement('2026-12-15', 500)],
});
const travel = cardWrites({
  card: { id: 'travel', name: 'Travel card' },
  spends: [aSpend('2027-01-05', 1500, 1, { description: 'Fuel' })],
});
const coins = tradeWrites(
  { ...GOLD, instrumentId: 'quarter-gold' },
  { quantity: '2', unitPrice: '11000' }
);
const replies = quoting({ 'quarter-gold': [11450, 11590] });

const spendOf = async (kurus) => (await stored('CardSpend')).find(({ amount }) => amount === kurus);

/** What a sheet leads to starts a moment after the tap. */
async function choose(name) {
  const choice = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(choice));
}

async function add(entry, options) {
  await openApp({ url: '/debts', writes: [...everyday, ...travel], replies, ...options });
  await tap('Add');
  if (entry) await choose(entry);
}

test('a spend goes on the card used last, and can be undone', async () => {
  await add('Spending');
  expect(await screen.findByRole('radio', { name: 'Travel card' })).toBeChecked();
  await enter('Amount', '75');
  await tap('Save');
  await see('Added to Travel card');
  expect(await spendOf(75_00)).toMatchObject({ cardId: 'travel', date: '2027-01-07' });
  await tap('Undo');
  await waitFor(async () => expect(await spendOf(75_00)).toBeUndefined());
});

test('another card keeps what was typed, and a description is found without its Turkish letters', async () => {
  await add('Spending');
  await enter('Amount', '75');
  await enter('Description', 'CICEK');
  expect(screen.queryByRole('radio', { name: 'Fuel' })).toBeNull();
  await tap('Çiçekçi', 'radio');
  await tap('Everyday card', 'radio');
  await tap('Save');
  await see('Added to Everyday card');
  expect(await spendOf(75_00)).toMatchObject({ cardId: 'card', description: 'Çiçekçi' });
});

test('a spend is repeated on its own card', async () => {
  await add(/^Çiçekçi/);
  await enter('Amount', '75');
  await tap('Save');
  await see('Added to Everyday card');
  expect(await spendOf(75_00)).toMatchObject({ cardId: 'card', description: 'Çiçekçi' });
});

test("a purchase is repeated at today's price", async () => {
  await add(/Buy 2\spieces at ₺11,590/, { url: '/', writes: coins });
  await waitFor(() => expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('11,590'));
  await tap('Save');
  await waitFor(async () =>
    expect(await stored('Transaction')).toContainEqual(
      expect.objectContaining({ quantity: '2', unitPrice: '11590', date: '2027-01-07' })
    )
  );
});

test('the eye button hides the quantity to repeat', async () => {
  await add(undefined, { url: '/', writes: coins, settings: { amountsHidden: true } });
  await see(/^Buy •+\spieces/);
  await choose('Close');
});

test('spending without a card leads to adding one', async () => {
  await add('Spending', { url: '/', writes: coins });
  await see('Add your card first');
  await choose('Add a card');
  expect(await screen.findByLabelText('Card name')).toBeOnTheScreen();
});

describe('a payment', () => {
  async function payStatement() {
    await choose(/^Paid in full/);
    await waitFor(async () =>
      expect(await stored('Payment')).toMatchObject([{ targetId: 'card', amount: 500_00 }])
    );
  }

  test('goes straight to the only debt that is due', async () => {
    await add('Payment', { writes: everyday });
    await payStatement();
  });

  test('asks which of several', async () => {
    await add('Payment');
    await see('Which did you pay?');
    expect(screen.getAllByRole('button', { name: /^(Everyday|Travel) card/ })).toHaveLength(2);
    await choose(/^Everyday card/);
    await payStatement();
  });

  test('says when nothing is due', async () => {
    await add('Payment', { url: '/', writes: coins });
    await see('Nothing to pay');
  });
});
