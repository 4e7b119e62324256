// Every reply here is constructed.
import { historyRangeSchema, pricePointSchema } from '@kesedar/core/api';
import { DAY_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { range as upTo, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RANGE_MS, thin, thinByAge } from '../history/ranges';
import { isOpenAt } from '../quotes/markets';
import { closingTime } from '../time';
import { HOSTS, losePatienceOnce, startPolled, startRig, times } from './rig';

const SOURCES = ['truncgil/v4', 'canlidoviz', 'isyatirim/quotes', 'yahoo/history', 'tefas'];
const spanOf = (points) => Date.parse(points.at(-1).at) - Date.parse(points[0].at);

test.each([
  'gram-gold',
  'jpy',
  'full-gold-old',
  'gremse-gold',
  'bank:akbank:silver',
  'stock:THYAO',
  'fund:TI2',
])("on a server's first day %s has every range, ending at its live price", async (id) => {
  const rig = await startPolled([...SOURCES, 'altinkaynak/gold', 'dovizcom/silver']);
  const { last } = await rig.quote(id);
  for (const range of historyRangeSchema.options) {
    const points = pricePointSchema
      .array()
      .max(400)
      .parse(await rig.history(id, range));
    const times = points.map(({ at }) => at);
    expect(times).toEqual(uniq(times).sort());
    expect(spanOf(points) / RANGE_MS[range]).toBeGreaterThan(0.85);
    expect(points.at(-1).price).toBe(last);
    expect(points[0].price / rig.truth.askAt(id, Date.parse(times[0]))).toBeCloseTo(1, 2);
  }
});

test('a thousand users on two instances cause one request, and made-up ids cause none', async () => {
  const rig = await startPolled(SOURCES);
  const instances = [rig, await rig.anotherInstance()];
  const replies = await Promise.all(
    upTo(1000).map((n) => instances[n % 2].history('stock:THYAO', ['1M', '1Y', '5Y'][n % 3]))
  );
  expect(replies.every((points) => points.length > 20)).toBe(true);
  for (const id of ['stock:MADEUP', 'bank:nobank:gold', 'stock:../THYAO']) {
    expect((await rig.history(id, '1Y')).error.code).toBe('not_found');
  }
  expect(rig.requestsTo(HOSTS.yahoo)).toHaveLength(1);
});

test('stored history is topped up with the last days only, and outlives its sources', async () => {
  const rig = await startPolled(SOURCES);
  await rig.history('gram-gold', '1Y');
  await rig.after(24 * 60);
  const toppedUp = await rig.history('gram-gold', '1Y');
  expect(rig.requestsTo(HOSTS.charts)[1].url.searchParams.get('startDate')).toMatch(/^2027-01-03/);
  expect(toppedUp.at(-2).price).toBe(rig.truth.askAt('gram-gold', closingTime('2027-01-07')));

  rig.skip(7 * 60);
  rig.rewrite(HOSTS.charts, () => ({ data: null, message: 'Error' }));
  expect(await (await rig.anotherInstance()).history('gram-gold', '1Y')).toEqual(toppedUp);
});

test('currency history falls back on Yahoo, also from a source in the wrong unit', async () => {
  const rig = await startPolled(SOURCES);
  rig.rewrite(HOSTS.charts, (text) => text.replaceAll('.', '00.'));
  const [first] = await rig.history('usd', '1Y');
  expect(first.price).toBe(rig.truth.askAt('usd', Date.parse(first.at)));
  expect((await rig.health('canlidoviz/history')).problem).toBe('History is in another unit');
});

test('zeros and lone spikes are left out of a chart', async () => {
  const rig = await startRig(['canlidoviz/history']);
  const bars = [7000, 0, 7010, 70_200, 7030].map((close, day) => [
    Date.UTC(2026, 11, 21 + day) / 1000,
    `1|1|1|${close}`,
  ]);
  rig.rewrite(HOSTS.charts, () => Object.fromEntries(bars));
  expect((await rig.history('gram-gold', '1M')).map(({ price }) => price)).toEqual([
    7000, 7010, 7030,
  ]);
});

test("a bank's chart is what the server recorded, and a marked estimate before that", async () => {
  const rig = await startPolled(['truncgil/v4', 'dovizcom/gold', 'canlidoviz/history']);
  const served = [];
  for (let step = 0; step < 4; step += 1) {
    served.push((await rig.quote('bank:halkbank:gold')).ask);
    await rig.after(5);
  }
  const points = await rig.history('bank:halkbank:gold', '1D');
  expect(points.slice(-5, -1).map(({ price }) => price)).toEqual(served);
  expect(points.findIndex(({ estimated }) => !estimated)).toBe(points.length - 5);
});

test("a bank's published dealing hours join its chart, unless they end at another price", async () => {
  const rig = await startRig(['truncgil/v4', 'dovizcom/gold', 'canlidoviz/history']);
  rig.misquote(HOSTS.dovizcom, (quote, id) => (id.includes('akbank') ? quote : times(1.01)(quote)));
  await rig.tick();
  const week = await rig.history('bank:akbank:gold', '1W');
  expect(week.filter(({ estimated }) => !estimated)).toEqual(
    week.filter(({ instrumentId, at }) => isOpenAt(instrumentId, Date.parse(at)))
  );

  const mistaken = await rig.history('bank:garanti-bbva:gold', '1W');
  expect(mistaken.filter(({ estimated }) => !estimated)).toHaveLength(1);
  expect((await rig.health('canlidoviz/history/banks')).problem).toContain('garanti-bbva');
});

test("on a Sunday a stock's day is Friday's session", async () => {
  const rig = await startPolled(SOURCES, '2027-01-10 14:00');
  const days = (await rig.history('stock:THYAO', '1D')).map(({ at }) => istanbulDay(at));
  expect(days.filter((day) => day === '2027-01-08').length).toBeGreaterThan(90);
});

test("`until` gives a past day's own close, or the one before a closed day", async () => {
  const rig = await startPolled(SOURCES);
  const closeOn = async (day) => (await rig.history('usd', `1W&until=${day}`)).at(-1)?.price;
  expect(await closeOn('2023-03-15')).toBe(rig.truth.askAt('usd', closingTime('2023-03-15')));
  expect(await closeOn('2023-03-19')).toBe(rig.truth.askAt('usd', closingTime('2023-03-17')));
  expect(await closeOn('2015-03-19')).toBeUndefined();
});

test('a slow fill answers busy rather than hang, and is there for the retry', async () => {
  const rig = await startPolled(SOURCES);
  losePatienceOnce();
  expect((await rig.history('fund:AAL', '1Y')).error.code).toBe('busy');
  expect((await rig.history('fund:AAL', '1Y')).length).toBeGreaterThan(200);
  expect(rig.requestsTo(HOSTS.tefas).filter(({ body }) => body.periyod)).toHaveLength(1);
});

test('thinning keeps order, both ends, the low and the high within 400 points', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 1 })), {
    minLength: 1,
    maxLength: 1500,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (moves) => {
      let at = 1.8e12;
      const points = moves.map(([gap, price]) => ({ at: (at += gap), price }));
      const landmarks = (line) => {
        const prices = line.map(({ price }) => price);
        return [line[0], line.at(-1), Math.min(...prices), Math.max(...prices)];
      };
      const kept = thin(points);
      expect(kept.length).toBeLessThanOrEqual(400);
      expect(landmarks(kept)).toEqual(landmarks(points));
    })
  );
});

test('six years of five-minute prices are stored as fewer than 3,000 points', () => {
  const points = upTo(0, 6 * 365 * DAY_MS, 5 * MINUTE_MS).map((at) => ({ at, price: 1 }));
  const stored = thinByAge(points, RANGE_MS['5Y']);
  expect(stored.length).toBeLessThan(3000);
  expect(uniq(stored.map(({ at }) => istanbulDay(at))).length).toBeGreaterThan(5 * 365);
});
