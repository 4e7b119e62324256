import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { aPayment, aSpend, aStatement, cardWrites } from '../../../../../../dev/card-records';

const writes = cardWrites({
  card: { cutDay: 1, limit: 100_000_00 },
  printed: [aStatement('2027-01-01', 10_000)],
  payments: [aPayment('2027-01-05', 2000)],
});

test('the rest of a statement is asked for with word that its minimum is paid', async () => {
  await openApp({ url: '/debts', writes });
  expect(await screen.findByText(/Everyday card.·.Minimum paid/)).toBeOnTheScreen();
});

test('interest that a payment records is listed as an estimate', async () => {
  await openApp({ url: '/card/card', now: '2027-02-03T12:00', writes });
  await tap('Add payment');
  await tap('Full statement (estimate)', 'radio');
  await tap('Save');
  expect(await screen.findByText('Interest (estimate)')).toBeOnTheScreen();
});

test('an overdue sum above the total says that the difference is estimated interest', async () => {
  await openApp({ url: '/debts', writes: cardWrites({ spends: [aSpend('2026-10-01', 9000)] }) });
  const lira = (text) => Number(/₺([\d,]+)/.exec(text.props.children)[1].replace(',', ''));
  const overdue = await screen.findByText(/^₺[\d,]+ is overdue/);
  const [, interest] = /Includes about ₺(\d+) of interest, not yet in your total/.exec(
    screen.getByText(/Includes about/).props.children
  );
  expect(lira(overdue)).toBe(9000 + Number(interest));
  expect(screen.getByText(/^About ₺[\d,]+ overdue since/)).toBeOnTheScreen();
});

test('a payment missed on a Sunday has that date on the tab and on the card', async () => {
  await openApp({ url: '/debts', writes: cardWrites({ spends: [aSpend('2026-10-01', 9000)] }) });
  await screen.findByText(/^About ₺[\d,]+ overdue since 25.Oct$/);
  await tap(/overdue since/);
  expect(await screen.findByText('Overdue since Sun 25 Oct')).toBeOnTheScreen();
});
