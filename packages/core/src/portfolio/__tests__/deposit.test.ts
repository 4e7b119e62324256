import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { debtOverview } from '../../debt';
import { planReminders } from '../../reminder';
import { currentTermOf, depositWithholdingOf, planBalance, positionsOf, saleProceedsOf } from '..';
import {
  bookOf,
  buy,
  entered,
  kurus,
  merged,
  NOON,
  saved,
  submitted,
  TODAY,
  valued,
  writesOf,
} from './story';

const DEPOSIT = { type: 'deposit', instrumentId: 'try', bank: 'akbank', serial: 'one' };
const TERM = { holding: DEPOSIT, yearlyRate: '45', days: '32' };

const opened = (daysAgo, rest = {}, book = bookOf()) =>
  entered(book, {
    ...TERM,
    kind: 'open',
    quantity: '100000',
    date: addDays(TODAY, -daysAgo),
    ...rest,
  });
const lira = (book) => valued(book, {}).figures.TRY;

it('accrues net interest by the day, and none after maturity', () => {
  expect(lira(opened(0))).toMatchObject({ value: '100000', today: '0' });
  expect(lira(opened(12))).toMatchObject({ value: '101220.55', today: '101.72' });
  expect(lira(opened(40))).toMatchObject({ value: '103254.8', today: '0' });
  expect(currentTermOf(positionsOf(opened(12))[0])).toMatchObject({
    maturity: '2027-01-27',
    gross: '3945.21',
    withheld: '690.41',
    net: '3254.8',
  });
});

it('would bring only its principal if cashed in before it matures', () => {
  const proceeds = (book) => saleProceedsOf(valued(book, {}).open, () => undefined, TODAY);
  expect(proceeds(opened(12))).toMatchObject({ forfeited: '1220.55', net: '100000' });
  const inDollars = { holding: { ...DEPOSIT, instrumentId: 'usd' }, yearlyRate: '3.65' };
  expect(proceeds(opened(10, inDollars))).toMatchObject({ forfeited: '3000', net: '4000000' });
  expect(proceeds(opened(32))).toBeUndefined();
});

it.each([
  ['TRY', 181, '17.5'],
  ['TRY', 182, '15'],
  ['TRY', 365, '15'],
  ['TRY', 366, '10'],
  ['USD', 32, '25'],
])('proposes the withholding of %s for %d days: %s%%', (currency, days, rate) => {
  expect(depositWithholdingOf(currency, TODAY, days).rate).toBe(rate);
});

it('keeps two deposits at one bank apart, each in its own currency', () => {
  const dollars = { ...DEPOSIT, instrumentId: 'usd', serial: 'two' };
  const book = opened(
    365,
    { holding: dollars, quantity: '1000', yearlyRate: '4', days: '365' },
    opened(0)
  );
  expect(valued(book, { usd: 50 }).open[1].figures).toMatchObject({
    USD: { value: '1030', unrealised: '30' },
    TRY: { value: '51500', unrealised: '11500' },
  });
  expect(opened(0, { holding: { ...DEPOSIT, serial: 'three' } }, book).Holding).toHaveLength(3);
});

describe('at maturity', () => {
  const matured = opened(32);

  it.each([
    [{ kind: 'renew' }, '103254.8'],
    [{ kind: 'renew', interestUse: 'paidOut' }, '100000'],
    [{ kind: 'close' }, '0'],
  ])('%o realises the interest and changes no profit', (answer, value) => {
    const book = entered(matured, { ...TERM, ...answer });
    expect(lira(book)).toMatchObject({ value, realised: '3254.8', total: '3254.8' });
    expect(kurus(lira(book).today)).toBe(kurus(lira(matured).today));
  });

  it('is answered once, when two devices both do', () => {
    const [one, other] = [1, 2].map(() => writesOf(matured, { ...TERM, kind: 'renew' }));
    expect(lira(merged(merged(matured, one), other)).value).toBe('103254.8');
  });

  it('refuses a date before the running term, and deleting the opening from under it', () => {
    const renewed = entered(matured, { ...TERM, kind: 'renew' });
    const early = submitted(renewed, { ...TERM, kind: 'close', date: addDays(TODAY, -1) });
    expect(early.error.issues).toMatchObject([{ path: ['date'] }]);
    const [{ id }] = matured.Transaction;
    expect(() => saved(renewed, [{ entity: 'Transaction', id, data: null }])).toThrow('oversell');
  });
});

it('puts its maturity in the calendar and the reminders, and nothing in what is owed', () => {
  const overview = debtOverview(opened(12), TODAY);
  expect(overview).toMatchObject({
    totalOwed: 0,
    dues: [{ date: '2027-01-27', amount: 103_254_80, incoming: true }],
  });
  expect(planReminders(overview, 2, NOON)).toMatchObject([{ day: '2027-01-25' }]);
});

it('forfeits the interest when broken early, unless the bank paid some', () => {
  const broken = (typed) => lira(entered(opened(12), { ...TERM, kind: 'close', ...typed })).total;
  expect([broken({}), broken({ interest: '12.5' })]).toEqual(['0', '12.5']);
});

describe('lira cash', () => {
  const book = bookOf(
    buy('5000', '1', { holding: { type: 'cash', instrumentId: 'try' } }),
    buy('10', '100')
  );

  it.each(['7250.5', '5000', '0'])('takes a balance of %s with no profit', (balance) => {
    const writes = planBalance(book, book.Holding[0], { id: 'set', balance, date: TODAY }, NOON);
    expect(valued(saved(book, writes), {}).holdings[0]).toMatchObject({
      quantity: balance,
      figures: { TRY: { total: '0', today: '0' } },
    });
  });

  it('is in no percentage', () => {
    expect(valued(book, { 'gram-gold': 110 }).figures.TRY).toMatchObject({
      value: '6100',
      percent: '10',
    });
  });
});

it.each([
  ['2024-04-30', '5'],
  ['2024-10-31', '7.5'],
  ['2025-01-31', '10'],
  ['2025-07-08', '15'],
])('proposes for a term begun on %s the withholding of that day', (start, rate) => {
  expect(depositWithholdingOf('TRY', start, 32).rate).toBe(rate);
});
