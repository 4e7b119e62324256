import { screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { aStatement, cardWrites } from '#test/records';

test('a tap fills the amount, typing an offered sum picks it, and sums of nothing are left out', async () => {
  const writes = cardWrites({ printed: [aStatement('2027-01-15', 10_000)] });
  await openApp({ url: '/card/card/payment', now: '2027-01-20T14:00', writes });
  await tap('Minimum (estimate)', 'radio');
  await screen.findByDisplayValue('2,000');

  await enter('Amount', '10,000');
  await screen.findByRole('radio', { name: 'Full statement', checked: true });
  expect(screen.queryByRole('radio', { name: 'Open statement' })).toBeNull();
});
