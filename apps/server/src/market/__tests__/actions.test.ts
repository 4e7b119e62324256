// Every reply here is constructed.
import { stockActionsSchema } from '@kesedar/core/api';
import { addDays } from '@kesedar/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withExDates } from '../actions/ex-dates';
import { closingTime, istanbulTime } from '../time';
import { failing, HOSTS, startPolled } from './rig';

const SOURCES = ['isyatirim', 'yahoo'];
const UNDATED = -62135596800000;

const ask = async (rig, ids) =>
  stockActionsSchema.array().parse(await rig.get(`/actions?ids=${ids}`));
const split = (date, factor, isExDate = true) => ({
  kind: 'split',
  date,
  isExDate,
  factor,
  divisor: 1,
});
const announce = (rig, rows) =>
  rig.rewrite(HOSTS.isyatirim, (text, { body }) => (body ? { d: JSON.stringify(rows) } : text));

test('increases are dated by the step in the price, and dividends are as paid', async () => {
  const rig = await startPolled(SOURCES);
  const replies = await ask(rig, 'stock:FROTO,stock:HALKB,us:NVDA,stock:THYAO,fund:AAL');
  expect(replies.map(({ state, actions }) => [state, ...actions])).toEqual([
    [
      'ready',
      { kind: 'dividend', date: '2025-04-03', gross: 17.1, net: 14.535 },
      split('2025-05-07', 10),
      { kind: 'dividend', date: '2026-11-26', gross: 3.07, net: 2.6095 },
    ],
    ['ready', { kind: 'rights', date: '2026-03-10', isExDate: true, ratio: 0.5 }],
    ['ready', split('2024-06-10', 10)],
    ['none'],
    ['none'],
  ]);
  const asked = rig.requestsTo(HOSTS.isyatirim).length;
  expect(await ask(await rig.anotherInstance(), 'stock:FROTO')).toEqual([replies[0]]);
  expect(rig.requestsTo(HOSTS.isyatirim)).toHaveLength(asked);
});

test("Yahoo stands in, with a dividend's division by later splits undone", async () => {
  const rig = await startPolled(SOURCES);
  rig.rewrite(HOSTS.isyatirim, failing(500));
  expect((await ask(rig, 'stock:FROTO'))[0].actions).toEqual([
    { kind: 'dividend', date: '2025-04-03', gross: 17.1 },
    split('2025-05-07', 10),
    { kind: 'dividend', date: '2026-11-26', gross: 3.07 },
  ]);
});

test('an outage is a failure that keeps what was known', async () => {
  const rig = await startPolled(SOURCES);
  const [known] = await ask(rig, 'stock:CCOLA');
  for (const host of [HOSTS.isyatirim, HOSTS.yahoo]) rig.rewrite(host, failing(500));
  rig.skip(24 * 60);
  expect(await ask(rig, 'stock:CCOLA,stock:THYAO')).toEqual([
    { ...known, state: 'failed' },
    { instrumentId: 'stock:THYAO', state: 'failed', actions: [] },
  ]);
});

test("one day's rows add up, and meetings and unscheduled increases are left out", async () => {
  const rig = await startPolled(SOURCES);
  const SHHE_TARIH = istanbulTime('2026-06-01');
  announce(rig, [
    {
      SHT_KODU: '03',
      SHHE_TARIH,
      SHHE_BDSZ_IK_ORAN: 3.3,
      SHHE_BDLI_ORAN: 2,
      SHHE_BDSZ_TM_ORAN: null,
    },
    { SHT_KODU: '09', SHHE_TARIH, SHHE_BDSZ_TM_ORAN: 1.1 },
    { SHT_KODU: '99', SHHE_TARIH, SHHE_BDSZ_IK_ORAN: 50, SHHE_NAKIT_TM_ORAN: 50 },
    { SHT_KODU: '02', SHHE_TARIH: UNDATED, SHHE_BDSZ_IK_ORAN: 100 },
  ]);
  expect((await ask(rig, 'stock:THYAO'))[0].actions).toEqual([
    { kind: 'rights', date: '2026-06-01', isExDate: false, ratio: 0.02 },
    split('2026-06-01', 1.044, false),
  ]);
});

test('a bonus issue that is still undated is found on the morning that the price steps', async () => {
  const rig = await startPolled(SOURCES, '2026-12-15 10:30');
  announce(rig, [{ SHT_KODU: '02', SHHE_TARIH: UNDATED, SHHE_BDSZ_IK_ORAN: 200 }]);
  expect((await ask(rig, 'stock:CCOLA'))[0].actions).toEqual([split('2026-12-15', 3)]);
});

test('amid any trading within the daily limit, a bonus issue of 25% or more gets its own day', () => {
  const moves = fc.array(fc.double({ min: 0.9, max: 1.1, noNaN: true }), {
    minLength: 40,
    maxLength: 40,
  });
  const factors = fc.double({ min: 1.25, max: 30, noNaN: true });
  const dayAt = (nth) => addDays('2026-03-01', nth);
  fc.assert(
    fc.property(moves, factors, fc.nat(15), (daily, factor, daysLate) => {
      let price = 100;
      const closes = daily.map((move, nth) => ({
        at: closingTime(dayAt(nth)),
        price: (price *= nth === 20 ? move / factor : move),
      }));
      const registered = split(dayAt(20 + daysLate), factor, false);
      expect(withExDates([registered], closes, '2027-01-07')).toEqual([split(dayAt(20), factor)]);
    })
  );
});
