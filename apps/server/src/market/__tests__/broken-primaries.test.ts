// Every reply here is constructed.
import { MINUTE_MS } from '@kesedar/core/calendar';
import { memoize } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { factorBetween } from '../price';
import { failing, HOSTS, startRig, times } from './rig';

const CHAINS = [
  ['usd', 'truncgil/v4', 'altinkaynak/currencies'],
  ['jpy', 'truncgil/v3', 'altinkaynak/currencies'],
  ['gram-gold', 'truncgil/v4', 'canlidoviz/page'],
  ['ounce-gold', 'truncgil/v3', 'altinkaynak/gold'],
  ['ounce-silver', 'canlidoviz/page', 'gold-api/xag'],
  ['quarter-gold', 'altinkaynak/gold', 'truncgil/v4'],
  ['bank:kuveyt-turk:gold', 'dovizcom/gold', 'kuveyt-turk'],
  ['stock:THYAO', 'isyatirim/quotes', 'yahoo/quotes'],
];

const OUTAGES = {
  'an error status': (rig, host) => rig.rewrite(host, failing(500)),
  'an empty body': (rig, host) => rig.rewrite(host, () => ''),
  'a cut-off body': (rig, host) => rig.rewrite(host, (text) => text.slice(0, 70)),
  'an HTML page with status 200': (rig, host) =>
    rig.rewrite(host, () => '<html><table><tr><td>Bakımdayız</td></tr></table></html>'),
  zeros: (rig, host) => rig.misquote(host, times(0)),
  'prices a hundred times too small': (rig, host) => rig.misquote(host, times(0.01)),
  'prices a hundred times too large': (rig, host) => rig.misquote(host, times(100)),
};

const LIES = {
  'a jump of its own': (rig, host) => rig.misquote(host, times(1.3)),
  'bid above ask': (rig, host) => rig.misquote(host, (q) => ({ ...q, ask: q.bid * 0.8 })),
};

const provider = (name) => name.split('/')[0];
const ageInMinutes = (rig, quote) => (rig.now() - Date.parse(quote.at)) / MINUTE_MS;

function expectTrue(rig, quote) {
  const { bid, ask } = rig.truth.quote(quote.instrumentId);
  expect(factorBetween(quote.bid, bid)).toBeLessThan(1.01);
  expect(factorBetween(quote.ask, ask)).toBeLessThan(1.01);
}

describe.each(CHAINS)('%s from %s', (id, primary, fallback) => {
  const host = HOSTS[provider(primary)];

  async function startHealthy() {
    const rig = await startRig([provider(primary), fallback], undefined, [
      'isyatirim/quotes/single',
    ]);
    await rig.tick();
    expect((await rig.quote(id)).source).toBe(provider(primary));
    return rig;
  }

  async function expectTakenOver(rig) {
    const quote = await rig.quote(id);
    expect(quote.source).toBe(provider(fallback));
    expect(ageInMinutes(rig, quote)).toBeLessThanOrEqual(3);
    expectTrue(rig, quote);
  }

  test.each(Object.entries({ ...OUTAGES, ...LIES }))('survives %s', async (_, breakIt) => {
    const rig = await startHealthy();
    breakIt(rig, host);
    for (const minutes of [1, 1, 1, 4]) {
      await rig.after(minutes);
      await rig.tick();
      expectTrue(rig, await rig.quote(id));
    }
    await expectTakenOver(rig);
    expect((await rig.health(primary)).state).toMatch(/down|degraded/);

    rig.mend(host);
    await rig.after(8);
    expect((await rig.quote(id)).source).toBe(provider(primary));
  });

  test('survives a frozen feed', async () => {
    const rig = await startHealthy();
    rig.freeze(host);
    await rig.after(31);
    await rig.after(1);
    await expectTakenOver(rig);
  });

  test('survives frozen prices under a clock that runs on', async () => {
    const rig = await startHealthy();
    const frozenAt = rig.now();
    const frozen = memoize((other) => rig.truth.quote(other, frozenAt));
    rig.misquote(host, ({ tradedAt }, other) => ({ ...frozen(other), tradedAt }));
    await rig.after(121);
    await rig.after(1);
    await expectTakenOver(rig);
    expect((await rig.health(primary)).problem).toContain('Frozen');
  });

  test('is not held up by a source that never answers', async () => {
    const rig = await startHealthy();
    rig.rewrite(host, () => new Promise(() => {}));
    const polling = rig.after(7);
    await vi.waitFor(() => expectTakenOver(rig), { timeout: 60_000 });
    rig.abort();
    await polling;
  });
});

test.each(Object.entries(OUTAGES))(
  'a fund, which has no fallback, keeps its last price and true age through %s',
  async (_, breakIt) => {
    const rig = await startRig(['tefas/funds']);
    await rig.tick();
    const before = await rig.quote('fund:AAL');
    for (const host of [HOSTS.tefas, HOSTS.fonturkey]) breakIt(rig, host);
    for (let hour = 1; hour <= 3; hour += 1) await rig.after(60);
    expect(await rig.quote('fund:AAL')).toEqual(before);
    expect(ageInMinutes(rig, before)).toBe(180);
    expect((await rig.health('tefas/funds')).state).toMatch(/down|degraded/);
  }
);

test.each(
  Object.entries({
    ...OUTAGES,
    ...LIES,
    'bid above ask': (rig, host) =>
      rig.rewrite(host, (text) => text.replaceAll('<ForexBuying>4', '<ForexBuying>5')),
  })
)('past rates survive %s at the central bank', async (_, breakIt) => {
  const rig = await startRig(['truncgil/v4', 'tcmb/archive', 'frankfurter']);
  await rig.tick();
  const [honest] = await rig.get('/rates?dates=2026-10-10');
  rig.skip(6);
  breakIt(rig, HOSTS.tcmb);
  expect(await rig.get('/rates?dates=2026-10-11')).toEqual([
    {
      date: '2026-10-11',
      rateDate: '2026-10-09',
      usdTry: expect.closeTo(honest.usdTry, 3),
      eurTry: expect.closeTo(honest.eurTry, 3),
    },
  ]);
  expect(rig.requestsTo(HOSTS.frankfurter)).toHaveLength(2);
});
