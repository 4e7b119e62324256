import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  closeOn,
  coversDay,
  joinSplits,
  mergeCloses,
  splitsIn,
  topUpFor,
  withoutSplitSteps,
} from '..';
import { addDays, daysBetween } from '../../calendar';

const day = (index) => addDays('2026-11-02', index);
const reply = (state, start, prices) => ({ state, start: day(start), prices });
const asked = (from, through) => ({ from: day(from), through: day(through) });

describe('kept closes', () => {
  const week = mergeCloses(
    undefined,
    reply('ready', 0, [1, 2, 3, 4, 5, null, null]),
    asked(-3, 30)
  );

  test("a weekend takes Friday's close, and a day far from any close has none", () => {
    const closes = [-1, 0, 6, 20].map((index) => closeOn(week, day(index)));
    expect(closes).toEqual([undefined, '1', '5', undefined]);
  });

  test('a top-up asks for a week, unless the need reaches further back', () => {
    const fromFor = (index) => topUpFor({ instrumentId: 'usd', from: day(index) }, week).from;
    expect([0, 90, -4].map(fromFor)).toEqual([day(23), day(23), day(-4)]);
  });

  test('a later reply mends a close, and a delisted stock keeps its past', () => {
    expect(closeOn(mergeCloses(week, reply('ready', 4, [9]), asked(4, 31)), day(4))).toBe('9');
    expect(closeOn(mergeCloses(week, reply('none', 0, []), asked(0, 31)), day(4))).toBe('5');
  });

  test('an instrument that no source knew is asked for whole, and is unknown while it arrives', () => {
    const unlisted = mergeCloses(undefined, reply('none', 0, []), asked(0, 30));
    const arriving = mergeCloses(unlisted, reply('pending', 0, []), asked(0, 31));
    expect([unlisted, arriving].map((kept) => coversDay(kept, day(5)))).toEqual([true, false]);
    expect(topUpFor({ from: day(0) }, unlisted).from).toBe(day(0));
  });

  test('whatever replies fail or end early, a covered day has its true close', () => {
    const truth = (index) => (index < 10 || index % 7 > 4 ? null : index);
    const lastTrade = (index) => (index < 10 ? undefined : (truth(index) ?? lastTrade(index - 1)));
    const visit = fc.record({
      wait: fc.nat(20),
      from: fc.nat(60),
      state: fc.constantFrom('ready', 'pending', 'failed'),
      lateBy: fc.nat(30),
      shortBy: fc.nat(30),
    });
    const staysTrue = (visits) => {
      let [kept, yesterday] = [undefined, 60];
      for (const { wait, from, state, lateBy, shortBy } of visits) {
        yesterday += wait;
        const first = daysBetween(day(0), topUpFor({ from: day(from) }, kept).from);
        const whole = state === 'ready';
        const start = lastTrade(first + (whole ? 0 : lateBy)) ?? 10;
        const length = yesterday - (whole ? 0 : shortBy) - start + 1;
        const prices = Array.from({ length }, (_, index) => truth(start + index));
        kept = mergeCloses(kept, reply(state, start, prices), asked(first, yesterday));
        for (let index = 0; index <= yesterday; index += 1) {
          const covered = coversDay(kept, day(index));
          expect(covered || !whole || index < from).toBe(true);
          expect(closeOn(kept, day(index))).toBe(
            covered ? lastTrade(index)?.toString() : undefined
          );
        }
      }
    };
    fc.assert(fc.property(fc.array(visit, { maxLength: 6 }), staysTrue), { numRuns: 60 });
  });
});

describe("a chart in today's shares", () => {
  const into = (factor, divisor = 1) => [{ kind: 'split', factor, divisor }];
  const restated = (prices, ...splits) =>
    withoutSplitSteps(
      prices.map((price, index) => ({ at: `${day(index)}T15:00:00Z`, price })),
      splits
    ).map(({ price }) => price);

  test.each([
    ['on its day', [100, 110, 11, 12], { date: day(2), isExDate: true }, [10, 11, 11, 12]],
    ['registered days later', [100, 110, 11, 12], { date: day(12) }, [10, 11, 11, 12]],
    ['only announced', [100, 110], { date: day(5), isExDate: true }, [100, 110]],
    ['before the chart begins', [11, 10], { date: day(-1) }, [11, 10]],
  ])('a tenfold split %s', (_, prices, split, expected) => {
    expect(restated(prices, { terms: into(10), ...split })).toEqual(expected);
  });

  test('a rights issue and a bonus issue of one day are one step, and a dividend is none', () => {
    const actions = [
      { kind: 'dividend', date: day(1), gross: 2 },
      { kind: 'rights', date: day(4), ratio: 1 },
      { kind: 'split', date: day(4), factor: 2, divisor: 1 },
    ];
    expect(restated([10, 5, 2, 3], ...splitsIn(actions))).toEqual([4, 2, 2, 3]);
  });

  test('splits multiply, and one that the user also recorded counts once', () => {
    const listed = [{ date: day(1), terms: into(2), isExDate: true }];
    const own = [
      { date: day(3), terms: into(2) },
      { date: day(17), terms: into(1, 4) },
    ];
    expect(restated([80, 40, 20, 80], ...joinSplits(listed, own))).toEqual([160, 160, 80, 80]);
  });
});
