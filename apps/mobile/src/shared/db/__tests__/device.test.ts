import { readdirSync, readFileSync } from 'node:fs';
import { recordsOf } from '@kesedar/core/backup';
import { put, remove, reversalOf } from '@kesedar/core/record';
import { range } from 'es-toolkit';

const NOW = Date.parse('2027-01-07T11:00:00.000Z');
const draw = (id, amount = 100) =>
  put('OverdraftDraw', { id, overdraftId: 'a', amount, date: '2027-01-07' });
const trade = (id, side, quantity) =>
  put('Transaction', {
    id,
    holdingId: 'gold',
    side,
    quantity,
    unitPrice: '1',
    currency: 'TRY',
    date: '2027-01-07',
    entryOrder: id.length,
  });

/** The app's modules as after a restart, on the given database or else a new one. */
function launch(disk) {
  jest.resetModules();
  const sqlite = disk ?? jest.requireActual('../../../../__mocks__/expo-sqlite');
  jest.doMock('expo-sqlite', () => sqlite);
  return {
    ...jest.requireActual('..'),
    ...jest.requireActual('../migrations'),
    ...jest.requireActual('../../i18n/failure'),
    disk: sqlite,
    sql: async (statement) => (await sqlite.sqliteUnderTest).exec(statement)[0]?.values ?? [],
  };
}

const drawsAfterRestart = async ({ disk }) => (await launch(disk).loadDevice()).book.OverdraftDraw;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('what was saved is read back the same after a restart, and waits for sync', async () => {
  const app = launch();
  const bank = `İş'; drop table records; -- "\\ 🪙`;
  await app.commit([
    put('Overdraft', { id: '007', bank, limit: 1, monthlyRate: '5', statementDay: 1 }),
  ]);

  const { book } = await launch(app.disk).loadDevice();
  expect(book).toEqual((await app.loadDevice()).book);
  expect(book.Overdraft).toMatchObject([{ id: '007', bank }]);
  expect(await app.sql('select id from outbox')).toEqual([['007']]);
});

test.each([4999, 5000, 10_001])('%i transactions are read back whole, in pages', async (count) => {
  const app = launch();
  const writes = range(count).flatMap((index) => [
    trade(`t${index}`, 'buy', String(index + 1)),
    ...(index % 1000 === 7 ? [draw(`d${index}`, index)] : []),
  ]);
  await app.commit([trade('gone', 'buy', '1'), ...writes]);
  await app.commit([remove('Transaction', 'gone')]);

  const { book } = await launch(app.disk).loadDevice();
  expect(book.Transaction.map(({ quantity }) => Number(quantity))).toEqual(range(1, count + 1));
  expect(book.OverdraftDraw).toEqual((await app.loadDevice()).book.OverdraftDraw);
  expect(book.OverdraftDraw).toBe(book.OverdraftDraw);
});

test("a record's own id and time win over copies among its fields", async () => {
  const app = launch();
  const { data, ...name } = draw('real');
  const updatedAt = '2027-01-06T10:00:00.000Z';
  const copies = { id: 'other', updatedAt: 'never' };
  await app.transact((device) =>
    device.store([{ ...name, updatedAt, deleted: false, data: { ...data, ...copies } }])
  );
  expect(await drawsAfterRestart(app)).toMatchObject([{ id: 'real', updatedAt }]);
});

test('a delete is soft, can be undone, and is later than what it replaces on a slow clock', async () => {
  const app = launch();
  await app.commit([draw('one')]);
  jest.setSystemTime(NOW - 60_000);
  const changes = await app.commit([remove('OverdraftDraw', 'one')]);
  expect(await app.sql('select deleted, updated_at from records')).toEqual([
    [1, '2027-01-07T11:00:00.050Z'],
  ]);

  await app.commit(reversalOf(changes));
  expect(await drawsAfterRestart(app)).toMatchObject([{ id: 'one', amount: 100 }]);
});

test("nothing is left of a guest's deleted record", async () => {
  const app = launch();
  const restored = { ...draw('one', 7654), updatedAt: '2027-01-06T10:00:00.000Z', deleted: false };
  await app.transact((device) => device.store([restored]));
  await app.commit([remove('OverdraftDraw', 'one')]);
  expect(String(await app.sql('select * from records, outbox'))).not.toContain('7654');
});

test('a refused write saves none of its records and leaves overlapping writes whole', async () => {
  const app = launch();
  const holding = put('Holding', {
    id: 'gold',
    type: 'gold-physical',
    instrumentId: 'gram-gold',
    createdAt: new Date().toISOString(),
  });
  const outcomes = await Promise.allSettled([
    app.commit([draw('kept')]),
    app.commit([draw('lost'), holding, trade('buy', 'buy', '5'), trade('sell', 'sell', '6')]),
    app.commit([draw('lost too'), draw('fraction', 0.5)]),
    app.commit([draw('kept too')]),
  ]);

  expect(outcomes[1].reason.code).toBe('oversell');
  expect(await app.sql('select id from records')).toEqual([['kept'], ['kept too']]);
  expect(await app.sql('select id from outbox')).toEqual([['kept'], ['kept too']]);
});

test('a full disk changes nothing, says so, and the next write works', async () => {
  const app = launch();
  await app.commit([draw('before')]);
  await app.sql('pragma max_page_count = 12');
  const failure = await app
    .commit(Array.from({ length: 2000 }, (_, id) => draw(`${id}`)))
    .catch((error) => error);

  expect(app.describeFailure(failure)).toMatch(/out of space, so nothing was saved/);
  expect((await app.loadDevice()).book.OverdraftDraw).toHaveLength(1);
  await app.commit([draw('after')]);
  expect(await drawsAfterRestart(app)).toHaveLength(2);
});

test('an import cut off midway saves nothing, and the next launch is told once', async () => {
  const app = launch();
  await app.transactLong('import', (device) => device.write([draw('whole')]));
  expect(await app.takeInterruption()).toBeUndefined();

  const never = new Promise(() => {});
  await new Promise((written) =>
    app.transactLong('import', (device) =>
      device
        .write([draw('half')])
        .then(written)
        .then(() => never)
    )
  );
  // What SQLite does with a killed app's open transaction.
  await app.sql('rollback');

  const next = launch(app.disk);
  expect([await next.takeInterruption(), await next.takeInterruption()]).toEqual([
    'import',
    undefined,
  ]);
  expect((await next.loadDevice()).book.OverdraftDraw).toMatchObject([{ id: 'whole' }]);
});

test('a migration cut short leaves the earlier version whole', async () => {
  const app = launch();
  await app.commit([draw('one')]);
  const upgraded = launch(app.disk);
  upgraded.MIGRATIONS.push('delete from records; select cut_short;');

  await expect(upgraded.loadDevice()).rejects.toThrow('cut_short');
  expect(await drawsAfterRestart(app)).toHaveLength(1);
});

test("a later release's database is left alone", async () => {
  const app = launch();
  await app.sql('pragma user_version = 99');
  await expect(app.loadDevice()).rejects.toBeInstanceOf(app.NewerDatabaseError);
});

test('a record that cannot be read stays out of the Book until a release can read it', async () => {
  const app = launch();
  const version = { updatedAt: '2027-01-06T10:00:00.000Z', deleted: false };
  const yacht = { ...version, entity: 'Yacht"', id: 'yacht', data: { feet: 40 } };
  const data = { overdraftId: 'a', amount: 1, date: '2027-01-07' };
  await app.transact((device) => device.store([yacht, { ...draw('one'), ...version, data }]));
  // As an earlier release that knew neither would have left them.
  await app.sql('update records set unread = 1');

  const { book, unread } = await launch(app.disk).loadDevice();
  expect([book.OverdraftDraw, unread]).toMatchObject([[{ id: 'one' }], [yacht]]);
});

const RELEASED = '../../dev/released';

test.each(readdirSync(RELEASED))('the device database of %s opens whole', async (release) => {
  const app = launch();
  app.disk.fileOnDisk = readFileSync(`${RELEASED}/${release}/device.sqlite`);
  const { records, preferences } = JSON.parse(
    readFileSync(`${RELEASED}/${release}/backup.json`, 'utf8')
  );

  const { book, settings } = await app.loadDevice();
  expect(new Set(recordsOf(book))).toEqual(
    new Set(records.map(({ entity, id, data }) => ({ entity, id, data })))
  );
  expect(settings).toMatchObject(preferences);
  expect(await app.sql('select count(*) from outbox')).toEqual([[3]]);
  // Only 1.0 passed over records, so only its sync starts again.
  expect(settings.sync.cursor).toEqual(release === '1.0' ? null : expect.any(String));
  for (const { updatedAt, unsent } of await app.transact(({ db }) => app.selectQueued(db)))
    expect(unsent.edit.at).toBe(Date.parse(updatedAt));
});
