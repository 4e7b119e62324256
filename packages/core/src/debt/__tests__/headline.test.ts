import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { planLoan } from '../../loan';
import { planMovement, planOverdraft } from '../../overdraft';
import { put } from '../../record';
import { planReminders } from '../../reminder';
import {
  comingMonths,
  debtOverview,
  dueGroups,
  dueHeadline,
  dueKey,
  lastDayFor,
  nextPayments,
  waysToPay,
} from '..';
import {
  bookOf,
  borrowedCoins,
  cardWithPlan,
  personalLoan,
  quotes,
  salaryAccount,
  written,
} from './books';

const today = '2027-01-07';
const headlineOn = (day, ...writes) => dueHeadline(debtOverview(bookOf(...writes), day, quotes));
const loanOn = (id, reminderDay, paid = 1) => planLoan(id, { ...personalLoan, reminderDay }, paid);
const overdraft = (terms) =>
  planOverdraft({ ...salaryAccount, ...terms }, [], { id: 'opening', date: '2027-01-05' });

describe('the headline', () => {
  it('sums the week, with the least that must be paid', () => {
    expect(
      headlineOn(
        today,
        cardWithPlan,
        loanOn('a', 14),
        loanOn('b', 15),
        overdraft({ statementDay: 8 })
      )
    ).toMatchObject({
      span: 'soon',
      dues: { length: 3 },
      total: 130_00 + 400_00 + 10_593_48,
      least: 130_00 + 80_00 + 10_593_48,
    });
  });

  it('sums all that is overdue, and keeps the week in sight', () => {
    expect(headlineOn(today, cardWithPlan, loanOn('a', 4), loanOn('b', 5))).toMatchObject({
      span: 'overdue',
      total: 2 * 10_593_48,
      alsoSoon: 400_00,
    });
  });

  it('lets no unrecorded overdraft interest pass for overdue and hide a statement', () => {
    expect(headlineOn('2027-01-10', cardWithPlan, overdraft({ statementDay: 8 }))).toMatchObject({
      span: 'soon',
      total: 400_00,
    });
  });

  it('lets no interest that the bank has taken hide a later instalment', () => {
    const writes = [loanOn('a', 25), overdraft({ statementDay: 8 })];
    expect(headlineOn('2027-01-12', ...writes)).toMatchObject({ span: 'next', total: 10_593_48 });
    expect(headlineOn('2027-01-26', ...writes)).toMatchObject({ span: 'overdue', alsoSoon: 0 });
  });

  it('keeps that interest when nothing else is to come', () => {
    const repaid = { id: 'all', kind: 'payment', amount: 20_000_00, date: '2027-01-06' };
    expect(
      headlineOn(
        '2027-01-12',
        overdraft({ statementDay: 8 }),
        planMovement(salaryAccount.id, repaid)
      )
    ).toMatchObject({ total: 43_33 });
  });

  it('sums the next date when the week is free', () => {
    expect(headlineOn(today, loanOn('a', 20), loanOn('b', 20), loanOn('c', 21))).toMatchObject({
      span: 'next',
      total: 2 * 10_593_48,
    });
  });

  it('has nothing for an overdraft without interest, or for what the user is owed', () => {
    const lent = put('PersonDebt', { ...borrowedCoins, direction: 'lent', dueDate: today });
    expect(headlineOn(today, overdraft({ monthlyRate: '0' }), lent)).toBeUndefined();
  });
});

it('does not owe a loan before it is drawn, and lists its instalments', () => {
  const book = bookOf(planLoan('loan', { ...personalLoan, startDate: '2027-01-20' }));
  expect(debtOverview(book, today)).toMatchObject({ totalOwed: 0, dues: { length: 12 } });
  expect(debtOverview(book, '2027-01-20').totalOwed).toBe(100_000_00);
});

const day = fc.nat(90).map((days) => addDays('2027-01-06', days));
const households = fc
  .record({
    card: fc.boolean(),
    loans: fc.array(fc.tuple(fc.integer({ min: 1, max: 31 }), fc.nat(6)), { maxLength: 2 }),
    overdraft: fc.record({
      used: fc.nat(30_000_00),
      statementDay: fc.integer({ min: 1, max: 31 }),
    }),
    people: fc.array(
      fc.record({
        direction: fc.constantFrom('borrowed', 'lent'),
        unit: fc.constantFrom('try', 'usd', 'quarter-gold'),
        dueDate: day,
      }),
      { maxLength: 2 }
    ),
  })
  .map((given) =>
    bookOf(
      given.card ? cardWithPlan : [],
      given.loans.flatMap(([date, paid], index) => loanOn(`loan-${index}`, date, paid)),
      overdraft(given.overdraft),
      given.people.map((debt, index) =>
        put('PersonDebt', { ...borrowedCoins, ...debt, id: `person-${index}` })
      )
    )
  );

describe('in any household', () => {
  it('the headline, the calendar, the month bars and the reminders agree', () => {
    fc.assert(
      fc.property(households, day, (book, today) => {
        const overview = debtOverview(book, today, quotes);
        const groups = dueGroups(overview);
        const late = groups.find(({ month }) => !month);
        const coming = groups
          .filter(({ month }) => month)
          .flatMap(({ dues }) => dues.filter(({ incoming }) => !incoming));
        const ahead = coming.filter((due) => lastDayFor(due) >= today);
        const until = [addDays(today, 7), ahead[0]?.date ?? ''].sort()[1];
        const headline = dueHeadline(overview);
        expect(headline?.dues ?? []).toEqual(
          late?.dues ?? (ahead.length > 0 ? ahead : coming).filter(({ date }) => date <= until)
        );
        expect(headline?.least ?? 0).toBeLessThanOrEqual(late?.total ?? headline?.total ?? 0);
        expect(sumBy(comingMonths(overview, 24), ({ amount }) => amount)).toBe(
          sumBy(groups, ({ total }) => total)
        );

        const reminded = planReminders(overview, 2, new Date(`${today}T08:00`).getTime()).map(
          ({ due }) => due
        );
        // A missed statement is reminded on the date it falls due again, which has no row of its own.
        const comparable = (due) =>
          !due.incoming && !late?.dues.some(({ kind }) => kind === 'card' && due.kind === kind);
        const listed = (dues) =>
          uniq(dues.filter(comparable).map((due) => `${dueKey(due)} ${due.amount}`)).sort();
        expect(listed(reminded)).toEqual(listed(ahead));
      })
    );
  });

  it('the first way to pay a due takes it off the list, and counts once from two devices', () => {
    fc.assert(
      fc.property(households, day, (book, today) => {
        const [due] = debtOverview(book, today).dues;
        fc.pre(due !== undefined);
        const tap = () => waysToPay(due, book, today)[0].writes;
        const paid = written(book, tap());
        const figuresOf = (book) => {
          const { totalOwed, dues } = debtOverview(book, today, quotes);
          return [totalOwed, dues.map(dueKey), Object.values(book).flat().length];
        };
        expect(figuresOf(paid)[1]).not.toContain(dueKey(due));
        expect(figuresOf(written(paid, tap()))).toEqual(figuresOf(paid));
      })
    );
  });
});

it('offers each debt once to pay, at its earliest date, and nothing that is owed to the user', () => {
  const lent = put('PersonDebt', { ...borrowedCoins, direction: 'lent', dueDate: '2027-01-09' });
  const debts = debtOverview(bookOf(loanOn('loan', 20), cardWithPlan, lent), today);
  expect(debts.dues[0].kind).toBe('person');
  expect(nextPayments(debts).map(({ kind, date }) => [kind, date])).toEqual([
    ['card', '2027-01-11'],
    ['loan', '2027-01-20'],
  ]);
});
