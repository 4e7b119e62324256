import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays, localDay } from '../../calendar';
import { debtOverview, lastDayFor } from '../../debt';
import { loanPayoff, loanRepayments, planLoan } from '../../loan';
import { overdraftEstimate, planOverdraft } from '../../overdraft';
import { planReminders } from '..';
import {
  bookOf,
  cardPayment,
  cardWithPlan,
  personalLoan,
  salaryAccount,
} from '../../debt/__tests__/books';

/** `clock` is the time on the device, in whichever zone the test runs. */
function plan(book, clock, leadDays = 2) {
  const now = new Date(clock).getTime();
  return planReminders(debtOverview(book, localDay(now)), leadDays, now);
}

const daysOf = (...given) => plan(...given).map(({ day }) => day);
const loanWith = (paid, terms) => bookOf(planLoan('loan', { ...personalLoan, ...terms }, paid));

// In 2027 clocks go forward on 14 March in Los Angeles and on 28 March in Berlin, and back on
// 31 October in Berlin and on 7 November in Los Angeles. The hours are 10:00 local in UTC.
const CLOCK_CHANGES = ['03-13', '03-14', '03-27', '03-28', '10-30', '10-31', '11-06', '11-07'];

describe.each([
  ['Europe/Istanbul', [7, 7, 7, 7, 7, 7, 7, 7]],
  ['Europe/Berlin', [9, 9, 9, 8, 8, 9, 9, 9]],
  ['America/Los_Angeles', [18, 17, 17, 17, 17, 17, 17, 18]],
])('with the time zone set to %s', (zone, utcHours) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  it('rings at 10:00 local on both sides of every clock change', () => {
    const rung = CLOCK_CHANGES.map((date) => {
      const dueDate = addDays(`2027-${date}`, 2);
      const book = loanWith(0, { reminderDay: Number(dueDate.slice(8)) });
      return plan(book, '2027-01-07T12:00').find(({ due }) => due.date === dueDate).at;
    });
    expect(rung).toEqual(
      CLOCK_CHANGES.map((date, index) => Date.parse(`2027-${date}`) + utcHours[index] * 3_600_000)
    );
  });

  it('keeps due dates and day counts whole across a clock change', () => {
    const [repayment] = loanRepayments(loanWith(4, { reminderDay: 1 }));
    expect(repayment.unpaid.slice(0, 2).map((row) => row.dueDate)).toEqual([
      '2027-04-01',
      '2027-05-01',
    ]);
    const [{ amount, principal }] = repayment.unpaid;
    expect(loanPayoff(repayment, '2027-03-31').interest).toBe(amount - principal);
    expect(overdraftEstimate(salaryAccount, 1, '2027-03-28').periodDays).toBe(31);
  });

  it.each([
    ['2027-01-18T09:59', '2027-01-18'],
    ['2027-01-18T10:00', '2027-01-19'],
    ['2027-01-19T23:59', '2027-01-20'],
    ['2027-01-20T00:01', '2027-01-20'],
    ['2027-01-20T10:01', '2027-02-18'],
  ])('at %s, next rings for an instalment on the 20th on %s', (clock, day) => {
    expect(daysOf(loanWith(1), clock)[0]).toBe(day);
  });

  it('rings only in the future, within the lead days and never after the last day', () => {
    const book = bookOf(planLoan('loan', personalLoan), cardWithPlan);
    const moments = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2027-11-15') });
    fc.assert(
      fc.property(moments, fc.nat(7), (now, leadDays) => {
        const reminders = plan(book, now, leadDays);
        expect(reminders.length).toBeGreaterThan(0);
        for (const { at, due } of reminders) {
          expect(at).toBeGreaterThan(now);
          expect(new Date(at).toTimeString()).toMatch(/^10:00:00/);
          expect(
            localDay(at) <= lastDayFor(due) && localDay(at) >= addDays(due.date, -leadDays)
          ).toBe(true);
        }
      })
    );
  });
});

describe('what is reminded', () => {
  const clock = '2027-01-07T08:00';

  it('drops an instalment once it is paid', () => {
    expect(daysOf(loanWith(2), clock)[0]).toBe('2027-02-18');
    expect(daysOf(loanWith(12), clock)).toEqual([]);
  });

  it('covers card statements that have yet to close, and drops a paid one', () => {
    // 11 March is in Ramazan Bayramı, so the bank accepts that one on the 12th.
    const all = ['2027-01-09', '2027-02-09', '2027-03-09', '2027-03-12'];
    expect(daysOf(bookOf(cardWithPlan), clock)).toEqual(all);
    expect(daysOf(bookOf(cardWithPlan, cardPayment(400_00)), clock)).toEqual(all.slice(1));
  });

  it('reminds of a missed statement, with its interest, before it falls due again', () => {
    expect(plan(bookOf(cardWithPlan), '2027-03-20T08:00')).toMatchObject([
      { day: '2027-04-09', due: { amount: 1_299_96 } },
      { day: '2027-04-12', due: { amount: 1_299_96 } },
    ]);
  });

  it('covers the statement days of an overdraft only while it is used', () => {
    const using = (used) =>
      bookOf(planOverdraft({ ...salaryAccount, used }, [], { id: 'line', date: '2027-01-01' }));
    expect(daysOf(using(1_000_00), clock, 0).slice(0, 3)).toEqual([
      '2027-01-31',
      '2027-02-01',
      '2027-02-28',
    ]);
    expect(daysOf(using(0), clock)).toEqual([]);
  });

  it('rings on Monday for a date that rolls to it, also when planned on Sunday', () => {
    const saturday = loanWith(1, { reminderDay: 9 });
    expect(daysOf(saturday, clock).slice(0, 2)).toEqual(['2027-01-07', '2027-01-11']);
    expect(daysOf(saturday, '2027-01-10T12:00').slice(0, 2)).toEqual(['2027-01-11', '2027-02-07']);
  });

  it('keeps the nearest sixty', () => {
    const loans = range(5).flatMap((index) =>
      planLoan(`loan-${index}`, { ...personalLoan, termMonths: 120, reminderDay: 20 + index })
    );
    const days = daysOf(bookOf(loans), clock);
    expect(days).toHaveLength(60);
    expect(days).toEqual([...days].sort());
    expect(days[0]).toBe('2027-01-18');
    expect(new Set(days.map((day) => day.slice(0, 7))).size).toBe(Number(days[59].slice(5, 7)));
  });
});
