import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alertFormSchema, alertsToRing, inTodaysShares } from '..';
import { addDays } from '../../calendar';

const [STOCK, EX_DATE] = ['stock:CCOLA', '2026-12-15'];
const split = (factor, more) => ({
  kind: 'split',
  date: EX_DATE,
  isExDate: true,
  factor,
  divisor: 1,
  ...more,
});
const rights = (ratio) => ({ kind: 'rights', date: EX_DATE, isExDate: true, ratio });
const noonOf = (daysAfter) => `${addDays(EX_DATE, daysAfter)}T09:00:00Z`;

const marketOn = (daysAfter, last, actions, more) => ({
  quotes: new Map([[STOCK, { last, prevClose: 300, at: noonOf(daysAfter), ...more }]]),
  offers: [],
  stocks: [{ instrumentId: STOCK, state: 'ready', actions }],
  now: Date.parse(noonOf(daysAfter)),
});
const set = (kind, level, market = marketOn(-3, 300, [])) => ({
  id: 'a',
  ...alertFormSchema(STOCK, market).parse({ kind, level, side: 'ask', method: 'card' }),
});
const rings = (alert, market) => alertsToRing([alert], market).length > 0;

test.each([
  ['a bonus issue', [split(3)], '90'],
  ['a rights issue at the nominal lira', [rights(0.5)], '180.33'],
  ['both on one day', [rights(1), split(2)], '90.33'],
  ['two splits', [split(3), split(2, { date: '2026-12-16' })], '45'],
  ['a reverse split', [split(1, { divisor: 10 })], '2700'],
  ['a split before it was set', [split(3, { date: '2026-12-12' })], '270'],
  ['an announced split', [split(3, { date: '2026-12-20' })], '270'],
  ['a dividend', [{ kind: 'dividend', date: EX_DATE, gross: 5 }], '270'],
])('a level of 270 after %s', (_, actions, level) => {
  expect(inTodaysShares(set('below', '270'), marketOn(1, 100, actions)).level).toBe(level);
});

test('an alert rings on the same day with a split as without it', () => {
  const paths = fc.array(fc.integer({ min: 4, max: 6 }).map((steps) => steps * 60));
  const sameDay = (path, factor, [kind, level]) => {
    const rung = path.findIndex((worth, day) =>
      rings(set(kind, level), marketOn(day - 2, day < 2 ? worth : worth / factor, [split(factor)]))
    );
    expect(rung).toBe(path.indexOf(Number(level)));
  };
  const terms = fc.constantFrom(['above', '360'], ['below', '240']);
  fc.assert(fc.property(paths, fc.integer({ min: 2, max: 6 }), terms, sameDay));
});

test('a rung alert keeps the level that it rang at', () => {
  const [{ write }] = alertsToRing([set('below', '270')], marketOn(0, 90, [split(3)]));
  const later = marketOn(9, 45, [split(3), split(2, { date: '2026-12-20' })]);
  expect(inTodaysShares(write.data, later)).toMatchObject({ level: '90', rang: { price: '90' } });
});

test('before the opening of the ex-date, neither the old price nor the new one rings', () => {
  for (const last of [300, 100]) {
    const market = marketOn(0, last, [split(3)], { asOf: noonOf(-1) });
    expect(alertsToRing([set('above', '330'), set('below', '270')], market)).toEqual([]);
  }
});

test('a split with an unsure date rings nothing until it must have happened', () => {
  const unsure = [split(1.2, { isExDate: false })];
  expect(rings(set('below', '270'), marketOn(-2, 250, unsure))).toBe(false);
  expect(rings(set('above', '330'), marketOn(1, 300, unsure))).toBe(false);
  expect(rings(set('above', '330'), marketOn(15, 300, unsure))).toBe(true);
});

test("a bonus issue's step is no move of the day", () => {
  expect(rings(set('move', '5'), marketOn(0, 200, [split(1.5)]))).toBe(false);
  expect(rings(set('move', '5'), marketOn(1, 210, [split(1.5)], { prevClose: 200 }))).toBe(true);
});

test.each(['failed', 'pending'])(
  'while the list of splits is %s, only a level set today rings',
  (state) => {
    const without = (market) => ({
      ...market,
      stocks: [{ instrumentId: STOCK, state, actions: [] }],
    });
    for (const alert of [set('below', '270'), set('move', '5')]) {
      expect(rings(alert, without(marketOn(0, 200, [])))).toBe(false);
      expect(rings(alert, marketOn(0, 200, []))).toBe(true);
    }
    expect(rings(set('below', '270'), without(marketOn(-3, 269, [])))).toBe(true);
  }
);
