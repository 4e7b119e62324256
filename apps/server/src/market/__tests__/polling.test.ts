import { expect, onTestFinished, test, vi } from 'vitest';
import { startStandIn } from '../../../../../dev/stand-in';
import { failing, HOSTS, startRig } from './rig';

test('a failing source is asked less and less often, then as before once it answers', async () => {
  const rig = await startRig(['truncgil/v4']);
  rig.rewrite(HOSTS.truncgil, failing(502));
  const askedAt = [];
  for (let minute = 0; minute <= 17; minute += 1) {
    if (minute === 10) rig.mend(HOSTS.truncgil);
    await rig.tick();
    if (rig.requestsTo(HOSTS.truncgil).length > askedAt.length) askedAt.push(minute);
    rig.skip(1);
  }
  expect(askedAt).toEqual([0, 1, 3, 7, 15, 16, 17]);
});

test('overlapping ticks ask a source once', async () => {
  const rig = await startRig(['truncgil/v4']);
  await Promise.all([rig.tick(), rig.tick(), rig.tick()]);
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(1);
});

test('a restart serves the last good prices with their true age, and asks nobody early', async () => {
  const rig = await startRig(['truncgil/v4', 'isyatirim/quotes']);
  await rig.tick();
  const before = await rig.get('/quotes?ids=stock:THYAO');
  await rig.resign();
  await (await rig.anotherInstance()).tick();
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(1);

  rig.skip(600);
  const cutOff = await rig.anotherInstance([]);
  expect(await cutOff.get('/quotes?ids=stock:THYAO')).toEqual(before);
});

test('of several instances one polls, another takes over, and all serve the same', async () => {
  const rig = await startRig(['truncgil/v4']);
  const others = [await rig.anotherInstance(), await rig.anotherInstance()];
  const tickAll = (instances) => Promise.all(instances.map((instance) => instance.tick()));
  async function expectAllCurrent(instances) {
    await tickAll(instances);
    await tickAll(instances);
    const replies = await Promise.all(instances.map(({ app }) => app.inject('/quotes')));
    expect(new Set(replies.map(({ headers }) => headers.etag)).size).toBe(1);
    expect(Date.parse(replies[0].json()[0].at)).toBe(rig.now());
    expect((await instances.at(-1).health('truncgil/v4')).state).toBe('ok');
  }

  await rig.tick();
  await expectAllCurrent([rig, ...others]);
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(1);

  await rig.after(0.9);
  rig.skip(0.2);
  await tickAll(others);
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(1);

  rig.skip(0.5);
  await expectAllCurrent(others);
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(2);
});

test('while the database is away, prices go on at their usual pace, and are stored after', async () => {
  const rig = await startRig(['truncgil/v4', 'yahoo/quotes']);
  await rig.tick();
  const refused = Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });
  const outage = vi.spyOn(rig.db.$client, 'query').mockRejectedValue(refused);
  onTestFinished(() => outage.mockRestore());
  expect(await rig.quote('us:NVDA')).toMatchObject({ source: 'yahoo' });
  for (const minutes of [0.5, 0.5, 0.5, 0.5]) await expect(rig.after(minutes)).rejects.toThrow();
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(3);
  for (const id of ['usd', 'us:NVDA']) expect(Date.parse((await rig.quote(id)).at)).toBe(rig.now());

  outage.mockRestore();
  await rig.after(0.5);
  expect(rig.requestsTo(HOSTS.truncgil)).toHaveLength(3);
  await rig.after(0.5);
  expect(Date.parse((await (await rig.anotherInstance([])).quote('usd')).at)).toBe(rig.now());
});

test('funds are confirmed with a one-row request, and read in full when a new day appears', async () => {
  const rig = await startRig(['tefas/funds'], '2027-01-07 08:41');
  await rig.tick();
  await rig.after(10);
  const yesterdays = await rig.quote('fund:AAL');
  expect(Date.parse(yesterdays.at)).toBe(rig.now());
  await rig.after(10);
  expect((await rig.quote('fund:AAL')).prevClose).toBe(yesterdays.last);
  expect(rig.requestsTo(HOSTS.tefas).map(({ body }) => body.bitSira)).toEqual([1e5, 1, 1, 1e5]);
});

test('a source that is switched off is never asked, and a misspelt name stops the server', async () => {
  const rig = await startRig(['truncgil/v4']);
  await rig.tick();
  await rig.history('usd', '1M');
  expect(await rig.health('canlidoviz/history')).toMatchObject({ state: 'off' });
  expect(rig.requestsTo(HOSTS.charts)).toEqual([]);
  await expect(
    startStandIn({ db: rig.db, environment: { SOURCES_OFF: 'all,trungcil' } })
  ).rejects.toThrow('SOURCES_OFF: No source is named trungcil');
});
