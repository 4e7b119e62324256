import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fallingDebt, PAYOFF_ORDERS, payoffPlan, presentCourse, rankDebts, saleForDebt } from '..';
import { CardBank } from '../../../../../dev/bank';
import { interestWithTaxes } from '../../../../../dev/bank/plans';
import { aPayment, aSpend, aStatement, cardWrites } from '../../../../../dev/card-records';
import { bookOfTrades } from '../../../../../dev/portfolio/trades';
import { debtOverview } from '../../debt';
import {
  bookOf,
  cardWithPlan,
  personalLoan,
  quotes,
  salaryAccount,
} from '../../debt/__tests__/books';
import { forecastOf } from '../../forecast';
import { planLoan, previewPrepayment } from '../../loan';
import { planOverdraft } from '../../overdraft';
import { positionsOf, valuePortfolio } from '../../portfolio';
import { put } from '../../record';

const TODAY = '2027-01-07';
const overdraft = (used = 20_000_00) =>
  planOverdraft({ ...salaryAccount, used }, [], { id: 'draw', date: TODAY });
const loan = planLoan('loan', personalLoan, 1);
const ranked = (book, habit = 'full') => rankDebts(book, debtOverview(book, TODAY), habit);
const courseOf = (book, habit) => presentCourse(ranked(book, habit).all, TODAY);
const monthly = (amount) => ({ amount, times: 'monthly' });

test('debts rank by their rate with taxes, and a card paid in full costs nothing', () => {
  const book = bookOf(cardWithPlan, loan, overdraft());
  const rates = (habit) => ranked(book, habit).costly.map(({ id, rate }) => `${id} ${rate}`);
  expect(rates('full')).toEqual(['overdraft 6.5', 'loan 3.9']);
  expect(rates('minimum')).toEqual(['overdraft 6.5', 'card 4.004', 'loan 3.9']);
});

test('an overdraft never ends on its interest alone', () => {
  const present = courseOf(bookOf(overdraft()));
  expect(present).toMatchObject({ freeOn: undefined, endless: [{ id: 'overdraft' }] });
  const plan = payoffPlan(present, monthly(10_000_00), 'dearest');
  expect(plan).toMatchObject({ freeOn: '2027-02-28', savedOver: 12 });
  // 1,300 for 30 days, on half of it for February and on all of it for the 306 days after.
  expect(plan.saved / 100).toBeCloseTo((1300 / 30) * (14 + 306), 0);
});

test('beside a debt that never ends, paying more saves more', () => {
  const present = courseOf(bookOf(loan, overdraft()));
  const saved = [{ amount: 5_000_00, times: 'once' }, monthly(5_000_00), monthly(50_000_00)].map(
    (extra) => payoffPlan(present, extra, 'dearest').saved
  );
  expect(saved).toEqual([...saved].sort((a, b) => a - b));
});

test('a carried debt costs the same before its next statement is cut, after it and once paid', () => {
  const costOn = (today, ...later) => {
    const book = bookOf(
      cardWrites({
        card: { cutDay: 1, limit: 100_000_00 },
        printed: [aStatement('2027-01-01', 24_670)],
        payments: [aPayment('2027-01-05', 4934), ...later],
      })
    );
    return presentCourse(rankDebts(book, debtOverview(book, today), 'full').all, today).cost;
  };
  expect(costOn('2027-02-03')).toBe(costOn('2027-01-20'));
  expect(costOn('2027-02-20', aPayment('2027-02-11', '4110.51'))).toBe(costOn('2027-01-20'));
});

test('with a bill on the card, the closed and open minimums are those of the forecast', () => {
  const book = bookOf(
    cardWrites({ card: { cutDay: 1, limit: 100_000_00 }, spends: [aSpend('2026-12-20', 10_000)] }),
    put('Regular', { id: 'pay', kind: 'income', name: 'Pay', amount: 50_000_00, day: 15 }),
    put('Regular', {
      id: 'gym',
      kind: 'bill',
      name: 'Gym',
      amount: 650_00,
      day: 9,
      cardId: 'card',
    }),
    put('MoneyInHand', { id: 'hand', amount: 0, date: TODAY, counted: [], instalmentsPaid: {} })
  );
  const { lines } = forecastOf(book, debtOverview(book, TODAY), 'minimum');
  const forecast = lines.flatMap(({ flow }) => (flow.due ? -flow.amount : []));
  const course = courseOf(book, 'minimum');
  // A fifth of 10,650, then of 8,520 with 352.50 of interest and the next 650.
  expect(forecast.slice(0, 2)).toEqual([2_130_00, 1_904_50]);
  expect(course.payments.slice(0, 2).map(({ amount }) => amount)).toEqual(forecast.slice(0, 2));
  expect([fallingDebt(course)[0], fallingDebt(course).at(-1)]).toEqual([10_000_00, 0]);
});

test('nothing free of interest is paid early, and the chart falls from total owed to nothing', () => {
  const book = bookOf(
    cardWithPlan,
    planLoan('free', { ...personalLoan, monthlyRate: '0' }, 1),
    overdraft()
  );
  const plan = payoffPlan(courseOf(book), monthly(500_000_00), 'smallest');
  expect(plan.payments.filter(({ extra }) => extra > 0).map(({ debt }) => debt.id)).toEqual([
    'overdraft',
  ]);
  expect(plan.freeOn).toBe('2027-11-20');
  expect([fallingDebt(plan)[0], fallingDebt(plan).at(-1)]).toEqual([
    debtOverview(book, TODAY).totalOwed,
    0,
  ]);
});

test.each(['personal', 'housing'])(
  'a sum paid once saves what the %s loan’s own screen says',
  (kind) => {
    const book = bookOf(planLoan('loan', { ...personalLoan, kind }, 1));
    const plan = payoffPlan(courseOf(book), { amount: 30_300_00, times: 'once' }, 'dearest');
    const entry = {
      id: 'part',
      date: '2027-01-20',
      amount: kind === 'housing' ? 30_000_00 : 30_300_00,
      lowers: 'term',
    };
    const { saved, highestFee, result } = previewPrepayment(
      debtOverview(book, TODAY).accounts.loan[0],
      entry,
      TODAY
    );
    expect([plan.saved, plan.freeOn]).toEqual([saved - highestFee, result.rows.at(-1).dueDate]);
  }
);

const aCard = fc.record({
  cutDay: fc.integer({ min: 1, max: 28 }),
  limit: fc.constantFrom(100_000_00, 400_000_00),
  sales: fc.array(
    fc
      .record({
        lira: fc.integer({ min: 100, max: 90_000 }),
        parts: fc.constantFrom(1, 1, 3, 9),
        monthlyRate: fc.constantFrom(undefined, undefined, '4.08'),
      })
      .map((sale) => (sale.parts > 1 ? sale : { ...sale, monthlyRate: undefined })),
    { minLength: 1, maxLength: 3 }
  ),
});
const someCards = fc.array(aCard, { minLength: 1, maxLength: 3 });
const anExtra = fc.record({
  amount: fc.integer({ min: 0, max: 30_000_00 }),
  times: fc.constantFrom('monthly', 'once'),
});
const anOrder = fc.constantFrom(...PAYOFF_ORDERS);
const BOUGHT_ON = '2026-12-29';

const recordsOf = (cards) =>
  cards.flatMap(({ sales, ...terms }, index) =>
    cardWrites({
      card: { ...terms, id: String(index) },
      spends: sales.map(({ lira, parts, monthlyRate }) =>
        aSpend(BOUGHT_ON, lira, parts, { monthlyRate })
      ),
    })
  );

function bankOf({ sales, ...terms }) {
  const ceiling = ({ debt }) => (debt < 40_000_00 ? '3.08' : debt <= 200_000_00 ? '3.58' : '4.08');
  const bank = new CardBank({
    ...terms,
    openedOn: BOUGHT_ON,
    daysToPay: 10,
    interestOn: ({ statement, unpaid, days }) =>
      interestWithTaxes(unpaid, ceiling(statement), days),
  });
  for (const { lira, ...sale } of sales)
    bank.sell({ ...sale, kind: 'purchase', description: '', amount: lira * 100 });
  return bank;
}

test('following a plan at the simulated bank ends on the day it promised, at the cost it gave', () => {
  fc.assert(
    fc.property(someCards, anExtra, anOrder, (cards, extra, order) => {
      const book = bookOf(recordsOf(cards));
      const plan = payoffPlan(courseOf(book, 'minimum'), extra, order);
      const banks = cards.map(bankOf);
      for (const bank of banks) bank.runUntil(TODAY);
      const owedToday = sumBy(banks, (bank) => bank.figures().totalOwed);
      for (const { debt, date, amount, extra } of plan.payments) {
        const bank = banks[debt.accountId];
        const isNewDay = bank.today < date;
        bank.runUntil(date);
        if (isNewDay) expect(bank.figures().closed).toBeGreaterThan(0);
        expect(bank.figures().status).not.toBe('overdue');
        const sale = book.CardSpend.filter(({ cardId }) => cardId === debt.accountId).findIndex(
          ({ id }) => id === debt.id
        );
        if (debt.wholeOnly && extra > 0) bank.closeEarly(bank.sales[sale]);
        bank.pay(amount);
      }
      expect(plan.freeOn).toBe(plan.payments.at(-1).date);
      for (const bank of banks) bank.runUntil(bank.nextCut);
      expect(banks.map((bank) => bank.figures().available)).toEqual(
        cards.map(({ limit }) => limit)
      );
      expect(sumBy(plan.payments, ({ amount }) => amount) - owedToday).toBe(plan.cost);
    }),
    { numRuns: 60 }
  );
});

test('paying more never ends later', () => {
  const more = fc.integer({ min: 1, max: 20_000_00 });
  fc.assert(
    fc.property(
      someCards,
      fc.subarray([loan, overdraft()]),
      anExtra,
      more,
      anOrder,
      (cards, others, extra, more, order) => {
        const present = courseOf(bookOf(recordsOf(cards), ...others), 'minimum');
        const end = (amount) => payoffPlan(present, { ...extra, amount }, order).freeOn ?? 'never';
        const ends = [end(extra.amount + more), end(extra.amount), present.freeOn ?? 'never'];
        expect(ends).toEqual([...ends].sort());
      }
    ),
    { numRuns: 60 }
  );
});

function holdingOf(holding, ...buys) {
  const trades = buys.map(([date, quantity, unitPrice]) => ({
    holding,
    terms: { side: 'buy', currency: 'TRY', date, quantity, unitPrice },
  }));
  const fund = { ...quotes.get('usd'), instrumentId: 'fund:AAA', bid: 20, ask: 20, last: 20 };
  return valuePortfolio(positionsOf(bookOfTrades(trades)), {
    today: TODAY,
    quotes: new Map([...quotes, ['fund:AAA', fund]]),
  }).open[0];
}
const sell = (valued) => saleForDebt(valued, ranked(bookOf(overdraft())).costly[0], () => '');

test('coins are sold whole, at the bid', () => {
  const coins = (count) =>
    holdingOf({ type: 'gold-physical', instrumentId: 'quarter-gold' }, [
      '2026-06-01',
      count,
      '9000',
    ]);
  expect(sell(coins('5'))).toMatchObject({
    units: '2',
    net: 22_900_00,
    closes: true,
    savedMonthly: 1_300_00,
    breakEven: '6.5',
  });
  expect(sell(coins('1'))).toMatchObject({ units: '1', closes: false, stillOwed: 8_550_00 });
});

test('withholding takes more units of a fund, and it must rise faster than the debt', () => {
  // Each unit brings 20 less 17.5% of its gain of 10. 6.5% × 18.25 ÷ (20 × 0.825) = 7.19%.
  const fund = holdingOf(
    { type: 'fund', instrumentId: 'fund:AAA' },
    ['2026-06-01', '2000', '10'],
    ['2026-12-01', '2000', '19']
  );
  expect(sell(fund)).toMatchObject({
    units: '1096',
    withheld: 1_918_00,
    net: 20_002_00,
    breakEven: '7.19',
  });
});
