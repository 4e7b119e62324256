// Every reply here is constructed.
import { dailyClosesSchema, dayLineSchema, MAX_BATCH_IDS } from '@kesedar/core/api';
import { addDays } from '@kesedar/core/calendar';
import { isWorkingDay } from '@kesedar/core/regulation';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { closingTime, dayEnd } from '../time';
import { failing, HOSTS, losePatienceOnce, startPolled, startRig } from './rig';

const SOURCES = [
  'truncgil/v4',
  'canlidoviz/history',
  'isyatirim',
  'yahoo',
  'tefas',
  'nasdaqtrader',
];
const statesOf = (replies) => replies.map(({ state }) => state);
const lastDayOf = ({ start, prices }) => addDays(start, prices.length - 1);

test('one request gives every close as traded, up to yesterday', async () => {
  const rig = await startPolled(SOURCES, '2027-01-07 20:00');
  const ids = ['usd', 'gram-gold', 'stock:FROTO', 'fund:TI2', 'us:NVDA'];
  const replies = dailyClosesSchema.array().parse(await rig.closes(ids, '2022-03-06'));
  expect(replies.map(({ instrumentId }) => instrumentId)).toEqual(ids);
  for (const reply of replies) {
    const { instrumentId: id, state, start, prices } = reply;
    expect([state, start, lastDayOf(reply)]).toEqual(['ready', '2022-03-04', '2027-01-06']);
    const closeOn = (day) => rig.truth.askAt(id, (id === 'us:NVDA' ? dayEnd : closingTime)(day));
    const days = prices.map((_, nth) => addDays(start, nth));
    expect(prices).toEqual(days.map((day) => (isWorkingDay(day) ? closeOn(day) : null)));
  }
});

test('a failure is told from no price, costs the others nothing, and is tried again', async () => {
  const rig = await startPolled(SOURCES);
  rig.rewrite(HOSTS.isyatirim, failing(500));
  rig.rewrite(HOSTS.yahoo, failing(404));
  const ask = () => rig.closes(['stock:THYAO', 'stock:MADEUP', 'try', 'usd'], '2026-01-01');
  expect(statesOf(await ask())).toEqual(['failed', 'none', 'none', 'ready']);
  rig.mend(HOSTS.isyatirim);
  expect(statesOf(await ask())[0]).toBe('failed');
  rig.skip(1);
  expect(statesOf(await ask())[0]).toBe('ready');
});

test('a failed top-up gives the stored closes, and no later one beyond the gap', async () => {
  const rig = await startPolled(['truncgil/v4', 'canlidoviz/history']);
  await rig.closes(['gram-gold'], '2027-01-01');
  rig.rewrite(HOSTS.charts, failing(500));
  for (const minutes of [6 * 24 * 60, 10, 24 * 60]) await rig.after(minutes);
  const [reply] = await rig.closes(['gram-gold'], '2027-01-01');
  expect([reply.state, lastDayOf(reply)]).toEqual(['failed', '2027-01-06']);
});

test('on a new server, funds that are not yet listed or fetched are pending, then fetched once', async () => {
  const rig = await startRig(SOURCES);
  const ids = ['AAL', 'AFA', 'AFT', 'DBH', 'GTA', 'IPB', 'KZL', 'AEA'].map(
    (code) => `fund:${code}`
  );
  losePatienceOnce();
  expect(statesOf(await rig.closes(ids, '2026-01-01'))).toEqual(ids.map(() => 'pending'));
  expect(statesOf(await rig.closes(ids, '2026-01-01'))).toEqual(ids.map(() => 'ready'));
  expect(rig.requestsTo(HOSTS.tefas)).toHaveLength(ids.length);
});

test('200 stocks are all fetched, however short the line at their source', async () => {
  const rig = await startRig(['isyatirim/history']);
  rig.rewrite(HOSTS.isyatirim, (_, { url }) => ({
    ok: true,
    value: [
      { HGDG_HS_KODU: url.searchParams.get('hisse'), HGDG_TARIH: '06-01-2027', HG_KAPANIS: 12.5 },
    ],
  }));
  const ids = range(200).map((nth) => `stock:S${nth}`);
  expect(await rig.closes(ids, '2026-01-01')).toEqual(
    ids.map((instrumentId) => ({
      instrumentId,
      state: 'ready',
      start: '2027-01-06',
      prices: [12.5],
    }))
  );
  const tooMany = range(MAX_BATCH_IDS + 1).map(String);
  expect((await rig.closes(tooMany, '2026-01-01')).error.code).toBe('invalid_request');
});

test('the close that Yahoo leaves empty overnight is the price that still stands', async () => {
  const rig = await startPolled(['yahoo'], '2027-01-08 08:00');
  const { last } = await rig.quote('stock:THYAO');
  rig.rewrite(HOSTS.yahoo, (text) => text.replace(/[\d.]+\]\}\]/, 'null]}]'));
  expect(await rig.closes(['stock:THYAO'], '2027-01-07')).toMatchObject([
    { start: '2027-01-07', prices: [last] },
  ]);
});

test('closes in use are topped up overnight, so the morning asks no source', async () => {
  const rig = await startPolled(['tefas/funds', 'tefas/history']);
  await rig.quote('fund:AAL');
  await rig.closes(['fund:AAL', 'fund:TI2'], '2027-01-01');
  await rig.after(18 * 60);
  const fetched = () => rig.requestsTo(HOSTS.tefas).flatMap(({ body }) => body.fonKodu ?? []);
  expect(fetched()).toEqual(['AAL', 'TI2', 'AAL']);
  rig.skip(4 * 60);
  expect((await rig.closes(['fund:AAL'], '2027-01-01')).map(lastDayOf)).toEqual(['2027-01-07']);
  expect(fetched()).toHaveLength(3);
});

test('day lines end at the live price, and leave out what has no day', async () => {
  const rig = await startPolled(SOURCES);
  const lines = dayLineSchema
    .array()
    .parse(await rig.get('/day-lines?ids=usd,stock:THYAO,fund:AAL,none'));
  expect(lines.map(({ instrumentId }) => instrumentId)).toEqual(['usd', 'stock:THYAO']);
  for (const { instrumentId, prices } of lines) {
    expect(prices.at(-1)).toBe((await rig.quote(instrumentId)).last);
    expect(prices.length).toBeLessThanOrEqual(49);
  }
});

test("a user's retry asks a failed source again at once", async () => {
  const rig = await startPolled(SOURCES);
  const series = [{ instrumentId: 'stock:THYAO', from: '2026-01-01' }];
  for (const host of [HOSTS.isyatirim, HOSTS.yahoo]) rig.rewrite(host, failing(500));
  await rig.closes(['stock:THYAO', 'stock:ASELS'], '2026-01-01');
  rig.mend(HOSTS.isyatirim);
  const again = await rig.app.inject({
    method: 'POST',
    url: '/closes?retry=true',
    body: { series },
  });
  expect(statesOf(again.json())).toEqual(['ready']);
  expect(await rig.history('stock:ASELS', '1Y')).toHaveLength(1);
  expect((await rig.history('stock:ASELS', '1Y&retry=true')).length).toBeGreaterThan(200);
});
