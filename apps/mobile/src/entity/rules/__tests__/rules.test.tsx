import { adoptRules, MINIMUM_PAYMENT, ruleOn, ruleTable } from '@kesedar/core/regulation';
import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { queryClient } from '~/shared/lib';
import { aSpend, cardWrites } from '../../../../../../dev/card-records';
import { recallRules } from '..';
import { rulesQuery } from '../api/rules';

const SHIPPED = ruleTable();
const RAISED = { from: '2027-01-10', lowUpToLimit: 100_000_00, low: '35', high: '40' };

test("a figure on screen follows the server's newer rule, which is kept for the next launch", async () => {
  const app = await openApp({
    url: '/card/card',
    now: '2027-01-16T12:00',
    writes: cardWrites({ spends: [aSpend('2027-01-10', 1000)] }),
    replies: { '/rules': { ...SHIPPED, minimumPayment: [...SHIPPED.minimumPayment, RAISED] } },
  });
  expect(await screen.findAllByText(/₺350\.00/)).not.toHaveLength(0);
  await tap('Closed statement');
  expect(await screen.findByText(/by the rule of 10 Jan 2027/)).toBeOnTheScreen();

  app.unmount();
  queryClient.clear();
  adoptRules(SHIPPED);
  await recallRules();
  expect(ruleOn(MINIMUM_PAYMENT, '2027-01-15')).toEqual(RAISED);
});

test.each([
  ['taken when they fit this one', RAISED, '35'],
  ['passed over when they do not', { from: RAISED.from, low: 35 }, '20'],
])('rules that another release kept are %s', async (_, entry, low) => {
  adoptRules(SHIPPED);
  const minimumPayment = [...SHIPPED.minimumPayment, entry];
  queryClient.setQueryData(rulesQuery.queryKey, { ...SHIPPED, minimumPayment });
  await recallRules();
  expect(ruleOn(MINIMUM_PAYMENT, '2027-01-15').low).toBe(low);
});
