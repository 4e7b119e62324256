// Every reply here is constructed.
import { expect, test } from 'vitest';
import { providerOf } from '../../outbound';
import { isoTime, istanbulTime } from '../time';
import { failing, HOSTS, startRig, times } from './rig';

const only = (wanted, change) => (quote, id) => (id === wanted ? change(quote) : quote);
const shareOfTruth = async (rig, id) => (await rig.quote(id)).ask / rig.truth.quote(id).ask;

test('one bad instrument falls back by itself, and its source is degraded', async () => {
  const rig = await startRig(['truncgil/v4', 'altinkaynak/currencies']);
  rig.misquote(HOSTS.truncgil, only('eur', times(0)));
  await rig.tick();
  expect((await rig.quote('eur')).source).toBe('altinkaynak');
  expect((await rig.quote('usd')).source).toBe('truncgil');
  expect(await rig.health('truncgil/v4')).toMatchObject({
    state: 'degraded',
    problem: 'Missing: eur',
  });
});

test('a Truncgil body cut short keeps its whole entries and no part of the cut one', async () => {
  const rig = await startRig(['truncgil/v4']);
  rig.rewrite(HOSTS.truncgil, (text) => text.slice(0, text.indexOf('"GUMUS"') + 55));
  await rig.tick();
  expect(await shareOfTruth(rig, 'gram-gold')).toBe(1);
  expect(await rig.quote('gram-silver')).toBeUndefined();
});

test.each([
  ['jpy', 100],
  ['gram-gold', 31.1],
  ['ounce-gold', 50],
  ['quarter-gold', 0.001],
  ['quarter-gold', 2],
])('%s times %d is refused even as the very first reading', async (id, factor) => {
  const rig = await startRig(['truncgil']);
  rig.misquote(HOSTS.truncgil, only(id, times(factor)));
  await rig.tick();
  await rig.after(1);
  expect(await rig.quote(id)).toBeUndefined();
});

test('two sources that agree outvote a primary that was wrong from the start', async () => {
  const rig = await startRig(['altinkaynak/gold', 'truncgil/v4', 'canlidoviz/page']);
  rig.misquote(HOSTS.altinkaynak, times(1.3));
  await (await rig.anotherInstance(['altinkaynak/gold'])).tick();
  await rig.after(1);
  await rig.after(2);
  expect(await shareOfTruth(rig, 'quarter-gold')).toBe(1);
});

test('a real crash gets through at once when a second source sees it', async () => {
  const rig = await startRig(['truncgil', 'canlidoviz/page']);
  await rig.tick();
  for (const host of [HOSTS.truncgil, HOSTS.canlidoviz]) rig.misquote(host, times(0.8));
  await rig.after(2);
  expect(await shareOfTruth(rig, 'gram-gold')).toBeCloseTo(0.8);
});

test('with no second source a jump waits for the next reading, and a blip never shows', async () => {
  const rig = await startRig(['truncgil']);
  const shares = [];
  for (const factor of [1, 1.4, 1, 1.4, 0.7, 0.7]) {
    rig.misquote(HOSTS.truncgil, only('gram-gold', times(factor)));
    await rig.after(1);
    shares.push((await shareOfTruth(rig, 'gram-gold')).toFixed(1));
  }
  expect(shares).toEqual(['1.0', '1.0', '1.0', '1.0', '1.0', '0.7']);
});

test('the same cached reply twice is not a later reading', async () => {
  const rig = await startRig(['truncgil/v4']);
  await rig.tick();
  let cached;
  rig.rewrite(HOSTS.truncgil, (text) => {
    cached ??= { ...JSON.parse(text), USD: { Buying: 70, Selling: 70.1, Change: 0 } };
    return cached;
  });
  await rig.after(1);
  await rig.after(1);
  expect(await shareOfTruth(rig, 'usd')).toBeCloseTo(1);
});

test('a 900% bonus issue gets through, and is not shown as a fall', async () => {
  const rig = await startRig(['isyatirim/quotes']);
  await rig.tick();
  rig.misquote(HOSTS.isyatirim, only('stock:THYAO', times(0.1)));
  await rig.after(1);
  await rig.after(1);
  expect(await shareOfTruth(rig, 'stock:THYAO')).toBeCloseTo(0.1);
  const { last, prevClose } = await rig.quote('stock:THYAO');
  expect(prevClose).toBe(last);
});

test('a server that was off for months takes the new prices at its first poll', async () => {
  const rig = await startRig(['truncgil/v4', 'tefas/funds'], '2026-02-05 11:01');
  await rig.tick();
  rig.moveTo('2027-01-07 11:01');
  await rig.tick();
  expect(await shareOfTruth(rig, 'usd')).toBe(1);
  expect(await shareOfTruth(rig, 'fund:AAL')).toBe(1);
});

test('a frozen source with no fallback is served with its true age, through the weekend too', async () => {
  const rig = await startRig(['truncgil/v4'], '2027-01-08 12:00');
  rig.freeze(HOSTS.truncgil);
  for (const time of ['2027-01-08 12:00', '2027-01-08 12:16', '2027-01-10 12:00']) {
    rig.moveTo(time);
    await rig.tick();
    expect((await rig.quote('gram-gold')).at).toBe(isoTime(istanbulTime('2027-01-08 12:00')));
  }
});

test.each([
  ['a weekend', 'isyatirim/quotes', 'stock:THYAO', '2027-01-08 18:00', '2027-01-10 15:00'],
  ['a half day', 'isyatirim/quotes', 'stock:THYAO', '2027-03-08 12:30', '2027-03-11 15:00'],
  ['a weekend', 'truncgil', 'gram-gold', '2027-01-08 23:59', '2027-01-10 15:00'],
  ['a feast', 'tefas', 'fund:AAL', '2027-03-08 09:00', '2027-03-11 15:00'],
])('over %s the last price from %s is current and keeps its own time', async (...given) => {
  const [, source, id, closedAt, later] = given;
  const rig = await startRig([source], closedAt);
  rig.freeze(HOSTS[providerOf(source)]);
  rig.moveTo(later);
  await rig.tick();
  expect(await rig.quote(id)).toMatchObject({
    at: isoTime(rig.now()),
    asOf: isoTime(istanbulTime(closedAt)),
  });
});

test('the central bank is the last resort, and never passes for a live price', async () => {
  const rig = await startRig(['truncgil/v4', 'tcmb/today']);
  await rig.tick();
  rig.rewrite(HOSTS.truncgil, failing(500));
  await rig.after(120);
  expect((await rig.quote('usd')).source).toBe('truncgil');
  await rig.after(240);
  expect(await rig.quote('usd')).toMatchObject({ source: 'tcmb', at: '2027-01-07T12:30:00.000Z' });
});

test("a source without closes gets its own last ask of the day before, and never another's", async () => {
  const rig = await startRig(['altinkaynak/gold', 'truncgil/v4'], '2027-01-06 17:28');
  await rig.tick();
  const first = await rig.quote('quarter-gold');
  expect(first.prevClose).toBe(first.last);

  rig.moveTo('2027-01-07 10:00');
  const restarted = await rig.anotherInstance();
  await restarted.tick();
  await rig.after(1);
  expect((await rig.quote('quarter-gold')).prevClose).toBe(first.ask);

  rig.moveTo('2027-01-12 10:00');
  await rig.tick();
  const afterDaysOff = await rig.quote('quarter-gold');
  expect(afterDaysOff.prevClose).toBe(afterDaysOff.last);
});
