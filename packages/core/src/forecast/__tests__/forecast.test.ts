import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastOf, lowestWith, planMoneyInHand } from '..';
import { aPayment, aSpend, aStatement, cardWrites } from '../../../../../dev/card-records';
import { bookOfTrades } from '../../../../../dev/portfolio/trades';
import { debtOverview, waysToPay } from '../../debt';
import {
  bookOf,
  borrowedCoins,
  personalLoan,
  salaryAccount,
  written,
} from '../../debt/__tests__/books';
import { planLoan } from '../../loan';
import { planMovement, planOverdraft } from '../../overdraft';
import { put } from '../../record';
import { planMonthChange } from '../../regular';

const TODAY = '2027-01-07';
const salary = { id: 'salary', kind: 'income', name: 'Salary', amount: 72_000_00, day: 15 };
const card = { cutDay: 1, limit: 100_000_00 };
const owing = cardWrites({ card, printed: [aStatement('2027-01-01', 24_670)] });
const internet = {
  id: 'net',
  kind: 'bill',
  name: 'İnternet',
  amount: 650_00,
  day: 5,
  cardId: 'card',
};

const counted = (book, date = TODAY) =>
  written(book, put('Regular', salary), planMoneyInHand(book, 19_500_00, date, TODAY));
const forecast = (book, today = TODAY, habit = 'full') =>
  forecastOf(book, debtOverview(book, today), habit);
const outOn = ({ lines }, date) =>
  sumBy(lines, ({ flow }) => (flow.date === date ? -flow.amount : 0));

test('there is no forecast until both answers are given', () => {
  const book = bookOf(owing);
  expect(forecast(written(book, put('Regular', salary)))).toBeUndefined();
  expect(forecast(written(book, planMoneyInHand(book, 0, TODAY, TODAY)))).toBeUndefined();
});

test('the lowest point before the salary, paying in full and paying minimums', () => {
  const book = counted(bookOf(owing));
  expect(forecast(book)).toMatchObject({
    horizon: '2027-01-15',
    lowest: { date: '2027-01-11', balance: -5_170_00 },
  });
  // 19,736 for 31 days at 3.08% is 628.13, and each tax is 94.22.
  expect(forecast(book, TODAY, 'minimum')).toMatchObject({
    lowest: { balance: 14_566_00 },
    interest: { first: 816_57 },
  });
  expect(lowestWith(forecast(book), [{ date: '2027-01-12', amount: 100 }])).toEqual({
    date: '2027-01-12',
    balance: -5_171_00,
  });
});

test('recording any payment moves it out of hand, and no month ends differently', () => {
  const overdraft = planOverdraft({ ...salaryAccount, statementDay: 7 }, [], {
    id: 'draw',
    date: '2026-12-20',
  });
  const person = put('PersonDebt', { ...borrowedCoins, unit: 'try', dueDate: '2027-01-09' });
  const book = counted(bookOf(owing, planLoan('loan', personalLoan), overdraft, person));
  const ends = (book) => forecast(book).months.map(({ end }) => end);
  for (const kind of ['card', 'loan', 'overdraft', 'person']) {
    const due = debtOverview(book, TODAY).dues.find((due) => due.kind === kind);
    const [{ amount, writes }] = waysToPay(due, book, TODAY);
    const paid = written(book, writes);
    expect(forecast(paid).start, kind).toBe(19_500_00 - amount);
    expect(ends(paid), kind).toEqual(ends(book));
    expect(forecast(counted(paid)).start, kind).toBe(19_500_00);
  }
});

test('the paid instalments of a loan entered later do not come off money in hand', () => {
  expect(forecast(written(counted(bookOf()), planLoan('loan', personalLoan, 1))).start).toBe(
    19_500_00
  );
});

test('a deposit comes in once, whether it is awaited or closed', () => {
  const holding = { type: 'deposit', instrumentId: 'try', serial: 'one' };
  const terms = { currency: 'TRY', quantity: '36500', unitPrice: '1' };
  const open = {
    holding,
    terms: {
      ...terms,
      side: 'open',
      date: '2026-12-09',
      term: { yearlyRate: '40', days: 32, withholding: '0' },
    },
  };
  const close = {
    holding,
    terms: { ...terms, side: 'close', date: '2027-01-10', interest: '1280' },
  };
  for (const trades of [[open], [open, close]]) {
    expect(forecast(counted(bookOfTrades(trades)), '2027-01-10').months[0].end).toBe(
      19_500_00 + 72_000_00 + 37_780_00
    );
    const countedAfter = counted(bookOfTrades(trades), '2027-01-12');
    expect(forecast(countedAfter, '2027-01-12').months[0].end).toBe(19_500_00 + 72_000_00);
  }
});

test('income since the count is in hand, and an old count is asked again', () => {
  const book = counted(bookOf());
  expect(forecast(book, '2027-01-21')).toMatchObject({ start: 91_500_00, isStale: false });
  expect(forecast(book, '2027-01-22').isStale).toBe(true);
});

test('a count is asked again once the records leave it in doubt', () => {
  const overdraft = planOverdraft(salaryAccount, [], { id: 'draw', date: TODAY });
  const book = counted(bookOf(owing, planLoan('loan', personalLoan), overdraft));
  const paying = (date) =>
    waysToPay(
      debtOverview(book, TODAY).dues.find((due) => due.date === date),
      book,
      TODAY
    )[0].writes;
  const isAsked = (...writes) => forecast(written(book, ...writes), '2027-01-08').isStale;
  const draw = { id: 'more', kind: 'draw', amount: 5_000_00, date: '2027-01-08' };
  expect({
    untouched: isAsked(),
    comingInstalment: isAsked(paying('2027-01-20')),
    pastInstalment: isAsked(paying('2026-12-20')),
    moreThanInHand: isAsked(paying('2027-01-11')),
    drawn: isAsked(planMovement('overdraft', draw)),
  }).toEqual({
    untouched: false,
    comingInstalment: false,
    pastInstalment: true,
    moreThanInHand: true,
    drawn: true,
  });
});

test.each(['full', 'minimum'])(
  'a carried debt keeps its interest when the statement is cut (%s)',
  (habit) => {
    const carried = {
      card,
      printed: [aStatement('2027-01-01', 24_670)],
      payments: [aPayment('2027-01-05', 4934)],
    };
    const february = (records, today) =>
      outOn(forecast(counted(bookOf(cardWrites(records))), today, habit), '2027-02-11');
    // 19,736 is carried, and bears 816.57.
    const [estimated, printed] = habit === 'full' ? [20_552_57, 20_500_00] : [4_110_51, 4_100_00];
    expect(february(carried, '2027-01-20')).toBe(estimated);
    expect(february(carried, '2027-02-03')).toBe(estimated);
    const typedIn = { ...carried, printed: [...carried.printed, aStatement('2027-02-01', 20_500)] };
    expect(february(typedIn, '2027-02-03')).toBe(printed);
    const minimumPaid = {
      ...carried,
      payments: [...carried.payments, aPayment('2027-02-02', 4000)],
    };
    expect(february(minimumPaid, '2027-02-03')).toBe(habit === 'full' ? 16_552_57 : 0);
  }
);

test('on payday, what is free to spend includes the pay', () => {
  expect(forecast(counted(bookOf()), '2027-01-15')).toMatchObject({
    horizon: '2027-02-15',
    lowest: { balance: 91_500_00 },
  });
});

test('a skipped salary is not the next income', () => {
  expect(forecast(written(counted(bookOf()), planMonthChange(salary, '2027-01', 0))).horizon).toBe(
    '2027-02-15'
  );
});

test.each([
  ['no spend', [], 650_00],
  ['its name', [aSpend('2027-01-06', 702, 1, { description: 'TTNET INTERNET*0142' })], 702_00],
  ['its amount', [aSpend('2027-01-04', 650)], 650_00],
  ['two of its amount', [aSpend('2027-01-04', 650), aSpend('2027-01-05', 650)], 1_300_00],
  ['another purchase', [aSpend('2027-01-05', 100)], 750_00],
])('a bill on a card counts once beside %s', (_, spends, february) => {
  const records = bookOf(cardWrites({ card, spends, printed: [aStatement('2027-01-01', 0)] }));
  const book = counted(written(records, put('Regular', internet)));
  expect(['01', '02', '03'].map((month) => outOn(forecast(book), `2027-${month}-11`))).toEqual([
    0,
    february,
    650_00,
  ]);
  expect(debtOverview(book, TODAY).totalOwed).toBe(debtOverview(records, TODAY).totalOwed);
});

test('a bill stays on a cut statement until the bank’s figure or a payment shows it', () => {
  const spends = [aSpend('2026-12-20', 1000)];
  const january = (records) =>
    outOn(
      forecast(counted(bookOf(cardWrites({ card, spends, ...records }), put('Regular', internet)))),
      '2027-01-11'
    );
  expect(january({})).toBe(1_650_00);
  expect(january({ printed: [aStatement('2027-01-01', 1_700)] })).toBe(1_700_00);
  expect(january({ payments: [aPayment('2027-01-03', 1000)] })).toBe(0);
});

test('the end is the start plus income less outgoings', () => {
  const regular = fc.record({
    kind: fc.constantFrom('income', 'bill'),
    amount: fc.integer({ min: 1, max: 90_000_00 }),
    day: fc.integer({ min: 1, max: 31 }),
    monthOfYear: fc.option(fc.integer({ min: 1, max: 12 }), { nil: undefined, freq: 2 }),
    until: fc.constantFrom(undefined, '2027-06-30'),
  });
  const spend = fc.tuple(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 1, max: 9 }));
  const timesIn2027 = ({ day, monthOfYear, until }) =>
    range(day > 7 ? 1 : 2, until ? 7 : 13).filter((month) => month === (monthOfYear ?? month))
      .length;
  fc.assert(
    fc.property(fc.array(regular), fc.array(spend), (regulars, spends) => {
      const book = bookOf(
        regulars.map((each, index) => put('Regular', { ...each, id: `r${index}`, name: 'Any' })),
        cardWrites({
          card,
          spends: spends.map(([lira, parts]) => aSpend('2026-12-28', lira, parts)),
        }),
        planLoan('loan', personalLoan, 1)
      );
      const net = sumBy(
        [salary, ...regulars],
        (each) => each.amount * timesIn2027(each) * (each.kind === 'income' ? 1 : -1)
      );
      const debts = sumBy(spends, ([lira]) => lira * 100) + 11 * 10_593_48;
      expect(forecast(counted(book)).months.at(-1).end).toBe(19_500_00 + net - debts);
    })
  );
});
