import { expect, test } from 'vitest';
import { cutCalendar, firstSeenAtPart, printedStatementId } from '..';
import { aCard, aSpend, aStatement, ledgerOn } from './support';

test('a bank that cuts on the 30th keeps the period open until then', () => {
  const records = {
    card: { cutDay: 28 },
    printed: [aStatement('2026-09-28', 0, { nextCutDate: '2026-10-30' })],
    spends: [aSpend('2026-10-29', 100)],
  };
  expect(ledgerOn('2026-10-29', records)).toMatchObject({ closed: 0, open: 100_00 });
  expect(ledgerOn('2026-10-30', records)).toMatchObject({
    closed: 100_00,
    closedStatement: { dueDate: '2026-11-09' },
    openStatement: { cutDate: '2026-11-28' },
  });
});

test('a printed date wins over the one announced for it', () => {
  const calendar = cutCalendar(aCard(), [
    aStatement('2026-12-14', 0, { dueDate: '2026-12-24' }),
    aStatement('2026-11-15', 0, { nextCutDate: '2026-12-16', nextDueDate: '2026-12-28' }),
  ]);
  const december = calendar.periodOf('2026-12-01');
  expect([calendar.cutDate(december), calendar.dueDate(december)]).toEqual([
    '2026-12-14',
    '2026-12-24',
  ]);
});

test.each([
  [15, '2026-12-15', '2026-12-18'],
  [1, '2027-01-01', '2026-12-30'],
  [28, '2027-02-28', '2027-03-02'],
])('with cut day %i, %s and %s are one statement', (cutDay, usual, drifted) => {
  const account = { card: aCard({ cutDay }), printed: [] };
  expect(printedStatementId(account, drifted)).toBe(printedStatementId(account, usual));
  expect(printedStatementId(account, '2026-11-15')).not.toBe(printedStatementId(account, usual));
});

test('after a change of cut day, a new statement does not overwrite an older one', () => {
  const id = printedStatementId({ card: aCard({ cutDay: 1 }), printed: [] }, '2027-01-01');
  const account = { card: aCard({ cutDay: 28 }), printed: [aStatement('2027-01-01', 1, { id })] };
  expect(printedStatementId(account, '2027-01-01')).toBe(id);
  expect(printedStatementId(account, '2027-01-28')).not.toBe(id);
});

test('a plan first seen at a part goes on from there, whatever its date', () => {
  const calendar = cutCalendar(aCard());
  const seen = firstSeenAtPart(2, calendar.periodOfCut('2026-12-15'), calendar);
  const spends = [aSpend('2026-12-10', 3000, 6, seen)];
  expect(ledgerOn('2026-12-20', { spends })).toMatchObject({
    closed: 500_00,
    open: 500_00,
    accumulated: 1500_00,
  });
});
