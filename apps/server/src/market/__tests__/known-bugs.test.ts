// Faults that other readers of these sources have had. Every reply here is constructed.
import { istanbulDay } from '@kesedar/core/calendar';
import { round } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CONNECTION_FAILED, SourceError } from '../../outbound';
import { tefasList } from '../sources/tefas';
import { istanbulTime } from '../time';
import { failing, HOSTS, startPolled, startRig } from './rig';

describe('TEFAS', () => {
  test('a route that turns 404 leaves the last price and flags the source', async () => {
    const rig = await startRig(['tefas/funds']);
    await rig.tick();
    const before = await rig.quote('fund:AAL');
    rig.rewrite(HOSTS.tefas, failing(404));
    await rig.after(10);
    expect(await rig.quote('fund:AAL')).toEqual(before);
    expect(await rig.health('tefas/funds')).toMatchObject({
      state: 'down',
      lastSuccess: before.at,
    });
  });

  test.each([
    [2, [HOSTS.tefas, HOSTS.tefas, HOSTS.tefas]],
    [3, [HOSTS.tefas, HOSTS.tefas, HOSTS.tefas, HOSTS.fonturkey]],
  ])('the list is read in spite of %d dropped connections', async (drops, hosts) => {
    const asked = [];
    async function request(url) {
      if (asked.push(new URL(url).host) <= drops) throw new SourceError(CONNECTION_FAILED);
      return JSON.stringify({ resultList: [{ fonKodu: 'AAL', tarih: '2027-01-07', fiyat: 2.5 }] });
    }
    const readings = await tefasList('funds', 'YAT').read(
      request,
      istanbulTime('2027-01-07 11:00'),
      []
    );
    expect(readings).toMatchObject([{ id: 'fund:AAL', bid: 2.5 }]);
    expect(asked).toEqual(hosts);
  });

  test('the second host gives prices and history, and the funds keep their names', async () => {
    const rig = await startPolled(['tefas/funds', 'tefas/history']);
    const catalogue = await rig.get('/instruments');
    rig.rewrite(HOSTS.tefas, failing(503));
    await rig.after(24 * 60);
    const { ask, close } = rig.truth.quote('fund:AAL');
    expect(await rig.quote('fund:AAL')).toMatchObject({ last: ask, prevClose: close });
    expect((await rig.history('fund:AAL', '1Y')).length).toBeGreaterThan(200);
    expect(await rig.get('/instruments')).toEqual(catalogue);
  });

  test.each([403, 429])('a %d is not got round through the second host', async (status) => {
    const rig = await startRig(['tefas/funds']);
    rig.rewrite(HOSTS.tefas, failing(status));
    await rig.tick();
    expect([HOSTS.tefas, HOSTS.fonturkey].map((host) => rig.requestsTo(host).length)).toEqual([
      1, 0,
    ]);
  });

  test('the catalogue comes from the daily list, whole', async () => {
    const rig = await startRig(['tefas/funds']);
    rig.rewrite(HOSTS.tefas, (text) => {
      const { resultList } = JSON.parse(text);
      const more = Array.from({ length: 2000 }, (_, n) => ({ ...resultList[0], fonKodu: `X${n}` }));
      return { resultList: [...more, ...resultList] };
    });
    await rig.tick();
    const funds = (await rig.get('/instruments')).filter(({ kind }) => kind === 'fund');
    expect(funds).toHaveLength(2015);
    expect(funds.map(({ symbol }) => symbol)).toContain('TZL');
    expect(rig.requestsTo(HOSTS.tefas)[0].url.pathname).toBe('/api/funds/fonGnlBlgSiraliGetir');
  });

  test('a period is rounded up to one that TEFAS allows, and the reply trimmed', async () => {
    const rig = await startRig(['tefas/funds', 'tefas/history']);
    await rig.tick();
    await rig.history('fund:TI2', '1M');
    rig.moveTo('2027-02-24 11:00');
    const days = (await rig.history('fund:TI2', '1M')).map(({ at }) => istanbulDay(at));
    expect(rig.requestsTo(HOSTS.tefas).flatMap(({ body }) => body.periyod ?? [])).toEqual([60, 3]);
    expect([days[0], days.at(-1)]).toEqual(['2027-01-25', '2027-02-24']);
  });
});

describe('the central bank', () => {
  test('the yen, listed by the hundred, is served by the one', async () => {
    const rig = await startRig(['tcmb/today']);
    await rig.tick();
    expect((await rig.quote('jpy')).bid).toBeCloseTo(0.32, 2);
  });

  test('a holiday has the latest earlier bulletin, and says which', async () => {
    const rig = await startRig(['tcmb/archive']);
    expect(await rig.get('/rates?dates=2026-05-31')).toMatchObject([{ rateDate: '2026-05-26' }]);
  });

  test('a redirect page is not read as rates', async () => {
    const rig = await startRig(['tcmb/today', 'tcmb/archive']);
    rig.rewrite(HOSTS.tcmb, () => '<html><head><title>302 Found</title></head></html>');
    await rig.tick();
    expect([await rig.get('/quotes'), await rig.get('/rates?dates=2026-10-09')]).toEqual([[], []]);
    expect((await rig.health('tcmb/today')).problem).toBe('Not a whole bulletin');
  });
});

describe('Yahoo', () => {
  const SPLIT_AT = istanbulTime('2026-06-01 09:30') / 1000;
  const split = { splits: { 1: { date: SPLIT_AT, numerator: 300, denominator: 100 } } };

  function divideBeforeSplit(chart) {
    const [bars] = chart.indicators.quote;
    bars.close = bars.close.map((close, at) =>
      chart.timestamp[at] < SPLIT_AT ? close / 3 : close
    );
  }

  async function closesOverTruth(change) {
    const rig = await startRig(['borsaistanbul', 'yahoo/history']);
    await rig.tick();
    rig.rewrite(HOSTS.yahoo, (text) => {
      const reply = JSON.parse(text);
      change(reply.chart.result[0]);
      return reply;
    });
    const ratios = (await rig.history('stock:THYAO', '1Y')).map(({ at, price }) => [
      istanbulDay(at),
      round(price / rig.truth.askAt('stock:THYAO', Date.parse(at)), 4),
    ]);
    return Object.fromEntries(ratios);
  }

  test('its adjustment for a bonus issue is undone', async () => {
    expect(await closesOverTruth((chart) => (chart.events = split))).toMatchObject({
      '2026-02-02': 3,
      '2026-05-26': 3,
      '2026-06-01': 1,
      '2027-01-06': 1,
    });
  });

  test.each([
    ['has a jump that no split explains', divideBeforeSplit],
    ['offers only 1d and 5d', (chart) => (chart.meta.validRanges = ['1d', '5d'])],
    ['is in dollars', (chart) => (chart.meta.currency = 'USD')],
  ])('nothing is taken of a stock that %s', async (_, change) => {
    expect(await closesOverTruth(change)).toEqual({});
  });
});
