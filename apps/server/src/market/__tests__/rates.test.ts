// Every reply here is constructed.
import { MAX_RATE_DATES } from '@kesedar/core/api';
import { addDays } from '@kesedar/core/calendar';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { istanbulTime } from '../time';
import { failing, HOSTS, startRig } from './rig';

const SOURCES = ['tcmb/archive', 'frankfurter'];
const rateDateOf = async (rig, date) => (await rig.get(`/rates?dates=${date}`))[0]?.rateDate;

test('a hundred dates, asked by many at once, cost one request a bulletin and then none', async () => {
  const rig = await startRig(SOURCES);
  const dates = range(MAX_RATE_DATES).map((n) => addDays('2025-01-02', n * 3));
  const replies = await Promise.all(range(5).map(() => rig.get(`/rates?dates=${dates}`)));
  expect(replies[4].map(({ date }) => date)).toEqual(dates);
  const paths = rig.requestsTo(HOSTS.tcmb).map(({ url }) => url.pathname);
  expect(new Set(paths).size).toBe(paths.length);

  expect(await (await rig.anotherInstance()).get(`/rates?dates=${dates}`)).toEqual(replies[0]);
  expect(rig.requestsTo(HOSTS.tcmb)).toHaveLength(paths.length);
  expect((await rig.app.inject(`/rates?dates=${dates},2020-01-02`)).statusCode).toBe(400);
});

test("today has yesterday's bulletin until its own is out, and the future has none", async () => {
  const rig = await startRig(SOURCES);
  expect(await rateDateOf(rig, '2027-01-07')).toBe('2027-01-06');
  rig.moveTo('2027-01-07 15:40');
  expect(await rateDateOf(rig, '2027-01-07')).toBe('2027-01-07');
  expect(await rig.get('/rates?dates=2027-01-08,1980-01-01')).toEqual([]);
});

test('an outage is not a holiday: the date is left out, and found later', async () => {
  const rig = await startRig(['tcmb/archive']);
  rig.rewrite(HOSTS.tcmb, (text, { url }, reply) =>
    url.pathname.includes('09102026') ? reply.status(504).send('') : text
  );
  expect(await rateDateOf(rig, '2026-10-09')).toBeUndefined();
  expect(await rateDateOf(rig, '2026-10-08')).toBe('2026-10-08');
  rig.mend(HOSTS.tcmb);
  rig.skip(6);
  expect(await rateDateOf(rig, '2026-10-09')).toBe('2026-10-09');
});

test.each([500, 404])(
  'an archive that answers %d to everything is soon left alone',
  async (status) => {
    const rig = await startRig(SOURCES);
    rig.rewrite(HOSTS.tcmb, failing(status));
    const dates = range(50).map((n) => addDays('2024-12-01', n * 14));
    expect(await rig.get(`/rates?dates=${dates}`)).toHaveLength(50);
    expect(rig.requestsTo(HOSTS.tcmb).length).toBeLessThan(40);
    expect(rig.requestsTo(HOSTS.frankfurter)).toHaveLength(6);
  }
);

test('rates from before 2005 are in new lira', async () => {
  const rig = await startRig(SOURCES);
  const [{ usdTry }] = await rig.get('/rates?dates=2004-06-15');
  expect(usdTry).toBe(rig.truth.quote('usd', istanbulTime('2004-06-15 15:30')).bid);
});

test.each([
  ['a missing month', (page) => page.replace(/<tr><td>03-2026.*\n/, '')],
  ['a wrong figure', (page) => page.replace(/(03-2026<\/td><td>[\d.]+<\/td><td>)/, '$11')],
  ['its end cut off', (page) => page.slice(0, 2000)],
])('an inflation table with %s leaves the stored index alone', async (_, change) => {
  const rig = await startRig(['tcmb/inflation']);
  await rig.tick();
  const before = await rig.get('/inflation');
  expect(before.at(-1).month).toBe('2026-12');
  rig.rewrite(HOSTS.tcmb, change);
  await rig.after(6 * 60);
  expect((await rig.health('tcmb/inflation')).state).toBe('down');
  expect(await rig.get('/inflation')).toEqual(before);
});
