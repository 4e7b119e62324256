import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import {
  bankComparison,
  cardLedgers,
  estimateCardInterest,
  instalmentOutlook,
  planProgress,
  spendsInListOrder,
  splitForm,
} from '..';
import { aPayment, aSpend, aStatement, ledgerOn } from './support';

describe('the closed statement', () => {
  const spends = [aSpend('2027-01-10', 1000)];

  test.each([
    [100_000_00, 200_00],
    [100_000_01, 400_00],
  ])('with a limit of %i kuruş the minimum is estimated at %i', (limit, minimum) => {
    const { closedStatement } = ledgerOn('2027-01-15', { card: { limit }, spends });
    expect(closedStatement).toMatchObject({ minimum, minimumIsEstimate: true });
  });

  test('a payment on the cut date counts towards the minimum', () => {
    const ledger = ledgerOn('2027-01-15', { spends, payments: [aPayment('2027-01-15', 200)] });
    expect(ledger).toMatchObject({ closed: 800_00, minimumLeft: 0 });
  });

  test('a printed debt already holds a payment that it lists on its cut date', () => {
    const records = {
      printed: [aStatement('2027-01-15', 800)],
      payments: [{ ...aPayment('2027-01-15', 200), fingerprint: 'f' }, aPayment('2027-01-17', 50)],
    };
    expect(ledgerOn('2027-01-16', records).closed).toBe(800_00);
    expect(ledgerOn('2027-01-17', records).closed).toBe(750_00);
  });

  test('due in a feast, it is not overdue until the next working day has passed', () => {
    const records = { card: { cutDay: 27 }, spends: [aSpend('2027-02-10', 1000)] };
    expect(ledgerOn('2027-03-12', records)).toMatchObject({
      status: 'due',
      closedStatement: { dueDate: '2027-03-09', payBy: '2027-03-12' },
    });
    expect(ledgerOn('2027-03-13', records).status).toBe('overdue');
  });

  test('splitting a spend that a printed debt holds does not count it twice', () => {
    const records = { printed: [aStatement('2027-01-15', 1500)], spends };
    const terms = { instalments: '4', pricing: 'cost', cost: '80' };
    const split = splitForm(spends[0], ledgerOn('2027-01-18', records)).parse(terms);
    expect(ledgerOn('2027-01-18', { ...records, spends: [split] })).toMatchObject({
      closed: 500_00,
      openStatement: { amount: 270_00 },
      totalOwed: 1500_00,
    });
  });
});

test('dues are net of credit and reach the last part', () => {
  const { dues, available } = ledgerOn('2027-01-20', {
    spends: [aSpend('2027-01-10', 80_000, 4)],
    payments: [aPayment('2027-01-18', 25_000)],
  });
  expect(dues.map(({ dueDate, amount }) => [dueDate, amount])).toEqual([
    ['2027-02-25', 15_000_00],
    ['2027-03-25', 20_000_00],
    ['2027-04-25', 20_000_00],
  ]);
  expect(available).toBe(-5000_00);
});

test.each([
  ['periodSpending', 300_00],
  ['currentDebt', 1300_00],
])("the bank's %s stands beside the same figure of the same day", (bankDebtKind, computed) => {
  const ledger = ledgerOn('2027-02-20', {
    card: { bankCurrentDebt: 1350_00, bankDebtAt: '2027-01-20', bankDebtKind },
    spends: [aSpend('2027-01-10', 1000), aSpend('2027-01-18', 900, 3), aSpend('2027-01-21', 77)],
    payments: [aPayment('2027-01-25', 1000)],
  });
  expect(bankComparison(ledger)).toMatchObject({ computed, difference: 1350_00 - computed });
});

test("on the bank's own day, a spend dated later is left out of the comparison", () => {
  const card = { bankCurrentDebt: 1000_00, bankDebtAt: '2027-01-20' };
  const computedWith = (...later) =>
    bankComparison(ledgerOn('2027-01-20', { card, spends: [aSpend('2027-01-18', 900), ...later] }))
      .computed;
  expect([computedWith(), computedWith(aSpend('2027-01-21', 77))]).toEqual([900_00, 900_00]);
});

describe('the interest estimate', () => {
  const ledger = ledgerOn('2027-01-20', { spends: [aSpend('2027-01-10', 10_000)] });

  test('paying the minimum: 8,000 × 3.08% × 31 / 30, and 15% of that twice', () => {
    expect(estimateCardInterest(ledger, 2000_00)).toMatchObject({
      interest: 254_61,
      taxes: 76_38,
      total: 330_99,
    });
  });

  test('paying 500: 9,500 for 31 days, and 0.30% more on 1,500 for 21', () => {
    expect(estimateCardInterest(ledger, 500_00)).toMatchObject({
      belowMinimum: 1500_00,
      interest: 305_50,
    });
  });

  test('paying in full costs nothing', () => {
    expect(estimateCardInterest(ledger, 10_000_00)).toBeUndefined();
  });

  test("the rate follows the statement's debt", () => {
    const large = ledgerOn('2027-01-20', { spends: [aSpend('2027-01-10', 40_000)] });
    expect(estimateCardInterest(large, 29_000_00).monthlyRate).toBe('3.58');
  });
});

describe('plans', () => {
  const washer = aSpend('2026-10-14', 18_900, 9, { settledParts: 3 });
  const finished = aSpend('2026-10-20', 300, 3);
  const groceries = aSpend('2027-01-05', 1284);
  const everyday = ledgerOn('2027-01-07', {
    card: { cutDay: 1 },
    spends: [finished, groceries, washer],
  });

  test('progress counts the part on the open statement', () => {
    expect(planProgress(washer, everyday)).toMatchObject({
      part: 4,
      partAmount: 2100_00,
      toCome: 10_500_00,
    });
  });

  test('running plans lead the list', () => {
    expect(spendsInListOrder(everyday)).toEqual([washer, groceries, finished]);
  });

  test('the outlook spans cards', () => {
    const coat = aSpend('2027-01-07', 1000, 3);
    const outlook = instalmentOutlook([everyday, ledgerOn('2027-01-07', { spends: [coat] })]);
    expect(outlook.plans.map((plan) => [plan.spend, plan.lastMonth])).toEqual([
      [coat, '2027-03'],
      [washer, '2027-07'],
    ]);
    expect(outlook.months.slice(0, 4)).toEqual([
      { month: '2027-01', amount: 333_34 },
      { month: '2027-02', amount: 2433_33 },
      { month: '2027-03', amount: 2433_33 },
      { month: '2027-04', amount: 2100_00 },
    ]);
    expect(outlook).toMatchObject({ left: 13_600_00, freeOn: '2027-07-11' });
  });
});

test('cards stored by release 1.0 give the figures that it gave', () => {
  const { records } = JSON.parse(readFileSync('dev/released/1.0/backup.json', 'utf8'));
  const figures = ['closed', 'open', 'accumulated', 'totalOwed', 'available', 'status'];
  const ledgers = cardLedgers(bookAfter(EMPTY_BOOK, records), '2027-01-07');
  expect(ledgers.map((ledger) => figures.map((name) => ledger[name]))).toEqual([
    [0, 2399_99, 16_100_00, 18_499_99, 11_500_01, 'clear'],
    [16_485_39, 11_635_33, 26_266_63, 54_387_35, 65_612_65, 'due'],
    [2150_00, 11_899_99, 30_113_31, 44_163_30, 35_836_70, 'carried'],
  ]);
});
