// Real replies captured by others, read in place from RECORDINGS_DIR at the time they were made.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { istanbulDay } from '@kesedar/core/calendar';
import { describe, expect, test } from 'vitest';
import { HOSTS, startRig } from './rig';

const DIR = process.env.RECORDINGS_DIR;
const recording = (file) => readFileSync(join(DIR, file));

async function replay(source, host, file, at) {
  const rig = await startRig([source], at);
  rig.rewrite(host, () => recording(file));
  await rig.tick();
  return rig;
}

/** Source, host, file, time, and the bid, ask and previous close of some instruments. */
// prettier-ignore
const QUOTES = [
  ['truncgil/v4', HOSTS.truncgil, 'truncgil/v4-2026-11-10.json', '2026-11-10 21:42', {
    usd: [50.2275, 50.2374, 50.1822], jpy: [0.316, 0.3168], 'gram-gold': [6507.36, 6508.32, 6682.05],
    'gold-14k': [3552.62, 4744.46, 4852.67], 'ounce-gold': null }],
  ['truncgil/v4', HOSTS.truncgil, 'truncgil/v4-2025-10-19-sunday.json', '2025-10-19 02:35', {
    jpy: [0.2772, 0.2803], 'gram-gold': [5724.11, 5725.27, 5823.1] }],
  ['truncgil/v3', HOSTS.truncgil, 'truncgil/v3-2026-07-07.json', '2026-07-07 18:16', {
    jpy: [0.2892, 0.2898, 0.289308], 'ounce-gold': [4148.36, 4149.01, 4165.25] }],
  ['altinkaynak/gold', HOSTS.altinkaynak, 'altinkaynak/gold-plus-4-currencies-2026-10-29.json', '2026-10-29 16:55', {
    'quarter-gold': [10301, 10674], 'quarter-gold-old': [10301, 10508], 'gremse-gold': [102861, 105645],
    'bracelet-22k': [5870, 6305], 'ounce-gold': [4021.89, 4021.89] }],
  ['altinkaynak/currencies', HOSTS.altinkaynak, 'altinkaynak/gold-plus-4-currencies-2026-10-29.json', '2026-10-29 16:55', {
    usd: [49.728, 49.968] }],
  ['canlidoviz/page', HOSTS.canlidoviz, 'canlidoviz/altin-fiyatlari-2026-11-12-excerpt.html', '2026-11-12 17:47', {
    'gram-gold': [6304.06, 6305.03, 6439.68], 'gram-silver': [81.3545, 81.4353, 83.59],
    'resat-gold': [41747.59, 42391.36, 43452.07], usd: null, 'ounce-gold': null }],
  ['gold-api/xau', 'api.gold-api.com', 'gold-api/XAU-2026-11-20.json', '2026-11-20 13:43', {
    'ounce-gold': [3590.92, 3590.92] }],
  ['tcmb/today', HOSTS.tcmb, 'tcmb/bulletin-2026-10-09.xml', '2026-10-09 16:00', {
    usd: [49.1274, 49.216] }],
  ['kuveyt-turk', 'www.kuveytturk.com.tr', 'banks/kuveytturk-2026-08.json', '2026-08-15 16:06', {
    'bank:kuveyt-turk:gold': [6212.11978, 6820.3351], 'bank:kuveyt-turk:silver': [91.38033, 100.31765] }],
  ['turkiye-finans', 'www.turkiyefinans.com.tr', 'banks/turkiyefinans-2026-08-15.json', '2026-08-15 16:06', {
    'bank:turkiye-finans:gold': [6614.2472, 6823.0344], 'bank:turkiye-finans:silver': [98.3195, 110.3126] }],
  ['hayat-finans', 'hayatfinans.com.tr', 'banks/hayatfinans-2026-08-08.json', '2026-08-08 12:00', {
    'bank:hayat-finans:gold': [6486.45998, 6699.90778] }],
  ['dunya-katilim', 'dunyakatilim.com.tr', 'banks/dunyakatilim-2026-08-excerpt.html', '2026-08-15 12:00', {
    'bank:dunya-katilim:gold': [6662.6542, 6704.7303], 'bank:dunya-katilim:silver': [98.9099, 99.8558] }],
  ['tefas/funds', HOSTS.tefas, 'tefas/daily-all-funds-2026-10-20-first5.json', '2026-10-20 12:00', {
    'fund:AAL': [3.702471, 3.702471], 'fund:ABJ': [0.392184, 0.392184] }],
  ['tefas/funds', HOSTS.tefas, 'tefas/daily-range-TI2-2026-09.json', '2026-09-28 12:00', {
    'fund:TI2': [0.122407, 0.122407, 0.122219] }],
  ['tefas/funds', HOSTS.tefas, 'tefas/daily-no-data.json', '2026-10-18 12:00', { 'fund:AAL': null }],
];

/** Source, host, file, time, instrument, range, and the last prices of the chart. */
// prettier-ignore
const CHARTS = [
  ['yahoo/history', HOSTS.yahoo, 'yahoo/chart-ASELS-intraday-1h-2026-11-06.json', '2026-11-06 15:45',
    'stock:ASELS', '1D', [332, 332.5, 328.25, 326.5, 329.75, 330.75, 331]],
  ['yahoo/history', HOSTS.yahoo, 'yahoo/chart-USDTRY-daily-2026-10-11.json', '2026-10-11 17:30',
    'usd', '1W&until=2026-10-08', [49.1404, 49.1956, 49.2121]],
  ['isyatirim/history', HOSTS.isyatirim, 'isyatirim/daily-THYAO-2026-10-07_09.json', '2026-10-09 20:00',
    'stock:THYAO', '1M', [286.25, 284.25, 287.5]],
  ['tefas/history', HOSTS.tefas, 'tefas/fund-history-TI2-week.json', '2026-10-22 12:00',
    'fund:TI2', '1W', [0.119235, 0.119134, 0.115967, 0.114357, 0.117352, 0.114488]],
];

describe.skipIf(!DIR)('real recordings', () => {
  test.each(QUOTES)('%s at %s reads %s', async (source, host, file, at, expected) => {
    const rig = await replay(source, host, file, at);
    expect(await rig.health(source)).toMatchObject({ state: 'ok' });
    for (const [id, prices] of Object.entries(expected)) {
      const [bid, ask, prevClose = ask] = prices ?? [];
      const quote = prices
        ? expect.objectContaining({ bid, ask, last: ask, prevClose })
        : undefined;
      expect(await rig.quote(id)).toEqual(quote);
    }
  });

  test.each(CHARTS)('%s at %s charts %s', async (source, host, file, at, id, range, prices) => {
    const rig = await startRig([source, 'borsaistanbul', 'tefas/funds'], '2026-09-01 12:00');
    await rig.tick();
    rig.moveTo(at);
    rig.rewrite(host, () => recording(file));
    const points = await rig.history(id, range);
    expect(points.slice(-prices.length).map(({ price }) => price)).toEqual(prices);
  });

  test("Truncgil's Sunday stamp is given as Friday's price", async () => {
    const rig = await replay(...QUOTES[1]);
    const { at, asOf } = await rig.quote('gram-gold');
    expect([at, asOf].map(istanbulDay)).toEqual(['2025-10-19', '2025-10-17']);
  });

  test("Borsa İstanbul's list names a stock, and Yahoo prices it", async () => {
    const rig = await startRig(['borsaistanbul', 'yahoo/quotes'], '2026-10-09 19:00');
    rig.rewrite('www.borsaistanbul.com', () =>
      recording('borsaistanbul/index-members-2026-11-11-excerpt.csv')
    );
    rig.rewrite(HOSTS.yahoo, () => recording('yahoo/chart-THYAO-1d-2026-10-09.json'));
    await rig.tick();
    expect(await rig.get('/instruments')).toContainEqual(
      expect.objectContaining({ id: 'stock:AEFES', name: 'ANADOLU EFES' })
    );
    await rig.quote('stock:THYAO');
    await rig.tick();
    expect(await rig.quote('stock:THYAO')).toMatchObject({ last: 287.5, prevClose: 284.25 });
  });

  test("Yahoo gives Apple's price at New York's close, and its split and dividend", async () => {
    const rig = await replay(
      'yahoo',
      HOSTS.yahoo,
      'yahoo/chart-AAPL-split-and-dividend.json',
      '2025-02-20 12:00'
    );
    expect(await rig.quote('us:AAPL')).toMatchObject({
      last: 244.87,
      asOf: '2025-02-19T20:59:59.000Z',
    });
    expect((await rig.get('/actions?ids=us:AAPL'))[0].actions).toEqual([
      { kind: 'split', date: '2020-08-31', isExDate: true, factor: 4, divisor: 1 },
      { kind: 'dividend', date: '2020-11-06', gross: 0.205 },
    ]);
    const [{ start, prices }] = await rig.closes(['us:AAPL'], '2020-08-31');
    expect([start, ...prices.slice(0, 2)]).toEqual(['2020-08-31', 129.04, 134.18]);
  });

  test.each([
    ['2026-10-09', 49.1274],
    ['2016-03-15', 2.8852],
    ['2013-04-22', 1.8016],
  ])('the bulletin of %s gives its buying rate', async (date, usdTry) => {
    const rig = await replay('tcmb/archive', HOSTS.tcmb, `tcmb/bulletin-${date}.xml`);
    expect(await rig.get(`/rates?dates=${date}`)).toMatchObject([{ rateDate: date, usdTry }]);
  });

  test("Frankfurter's midpoints become buying rates, dated a business day earlier", async () => {
    const rig = await startRig(['frankfurter']);
    const dollars = String(recording('frankfurter/v2-tcmb-usdtry-2026-05-20_06-05.json'));
    // Only dollars were recorded, so they stand in for euros too.
    rig.rewrite(HOSTS.frankfurter, (_, { url }) =>
      dollars.replaceAll('USD', url.searchParams.get('base'))
    );
    expect(await rig.get('/rates?dates=2026-05-20,2026-05-30,2026-06-05')).toMatchObject([
      { rateDate: '2026-05-20', usdTry: 45.509 },
      { rateDate: '2026-05-25', usdTry: 45.6312 },
    ]);
  });

  test('the chained inflation table meets the official index', async () => {
    const rig = await replay('tcmb/inflation', HOSTS.tcmb, 'tcmb/cpi-table-2020-01_2026-09.html');
    const months = await rig.get('/inflation');
    expect([months.length, months[0].month]).toEqual([81, '2020-01']);
    expect(months).toContainEqual({ month: '2025-12', index: expect.closeTo(110.39, 1) });
    expect(months).toContainEqual({ month: '2026-07', index: expect.closeTo(132.31, 1) });
  });
});
