import { planOverdraft } from '@kesedar/core/overdraft';
import { put } from '@kesedar/core/record';
import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';

test('interest already charged and money awaited are not worded as payments to make', async () => {
  await openApp({
    url: '/debts',
    writes: [
      ...planOverdraft(
        {
          id: 'kmh',
          bank: 'Salary',
          limit: 50_000_00,
          used: 20_000_00,
          monthlyRate: '5',
          statementDay: 4,
        },
        [],
        { id: 'opening', date: '2027-01-01' }
      ),
      put('PersonDebt', {
        id: 'lent',
        person: 'Neighbour',
        direction: 'lent',
        unit: 'try',
        amount: 25_000_00,
        date: '2026-11-03',
        dueDate: '2027-01-05',
      }),
    ],
  });
  await screen.findByText('About ₺1,343 due in 28 days');
  const sections = screen.getAllByText(/^(Cards|Overdrafts|People)$/);
  expect(sections.map(({ props }) => props.children)).toEqual(['Overdrafts', 'People']);

  await tap(/Record the interest of 4 Jan/);
  await screen.findByText('About ₺130 was charged 3 days ago');
  await tap('Back');
  await tap(/Neighbour/);
  expect(await screen.findByText('₺25,000 was due to you 2 days ago')).toBeOnTheScreen();
});
