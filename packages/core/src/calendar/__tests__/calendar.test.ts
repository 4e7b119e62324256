import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workingDayFrom } from '../../regulation';
import { addDays, addMonths, dayInMonth, daysBetween, istanbulDay } from '..';

test('days added are the days between', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      expect(daysBetween('2027-01-07', addDays('2027-01-07', days))).toBe(days);
    })
  );
});

test('a day of the month is clamped to short months', () => {
  expect([-1, 1, 2, 13].map((months) => dayInMonth(addMonths('2027-01', months), 31))).toEqual([
    '2026-12-31',
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});

test('the market day turns at midnight in Istanbul', () => {
  expect(['2027-01-07T20:59:59Z', '2027-01-07T21:00:00Z'].map(istanbulDay)).toEqual([
    '2027-01-07',
    '2027-01-08',
  ]);
});

test.each([
  ['2027-01-01', '2027-01-04'],
  ['2027-05-15', '2027-05-20'],
  ['2027-03-12', '2027-03-12'],
  ['2026-10-28', '2026-10-28'],
])('a payment due on %s is accepted on %s', (due, accepted) => {
  expect(workingDayFrom(due)).toBe(accepted);
});
