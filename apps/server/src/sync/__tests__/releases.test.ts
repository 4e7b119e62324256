import { readFileSync } from 'node:fs';
import { holdingIdOf, planHoldingRemoval } from '@kesedar/core/portfolio';
import { put } from '@kesedar/core/record';
import { SYNC_PROTOCOL } from '@kesedar/core/sync';
import { describe, expect, test } from 'vitest';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { COINS, newPair, newPhone, syncAll } from './phones';
// What the app of 1.0 sends from its kept device database.
import RECORDED from './requests-of-1.0.json';

const world = setUpAccountServer();
const stamp = () => new Date((world.time += 1000)).toISOString();
const asVersion = (record) => ({ ...record, updatedAt: stamp(), deleted: false });
const pushAsNewer = (tokens, changes) =>
  world.call('/sync', { protocol: SYNC_PROTOCOL, cursor: null, changes }, { tokens });

describe('a 1.0 client', () => {
  const { records } = JSON.parse(readFileSync('dev/released/1.0/backup.json', 'utf8'));
  const changed = (entity, fields) => {
    const record = records.find((one) => one.entity === entity);
    return asVersion({ ...record, data: { ...record.data, ...fields } });
  };

  test('syncs beside a newer one that writes nothing it would misread', async () => {
    const { a, email } = await newPair(world);
    await a.app.transact((device) => device.writeAllowingOversell(records));
    await a.buy('more', '1');
    await a.edit('Transaction', 'more', { note: 'Wedding' });
    await a.sync();
    const { status, changes } = await world.sync(await world.signIn(email));
    expect(status).toBe(200);
    expect(changes.length).toBeGreaterThan(records.length);
  });

  test('that was refused sends its queue once it is updated, and gets the newer records', async () => {
    world.time = Date.parse('2027-01-08T09:00:00Z');
    const { a, email } = await newPair(world);
    await a.act([put('Asset', { id: 'home', kind: 'home' })]);
    await a.sync();
    const tokens = await world.signIn(email);
    for (const request of RECORDED)
      expect((await world.call('/sync', request, { tokens })).status).toBe(409);

    const updated = await newPhone(world, {
      database: readFileSync('dev/released/1.0/device.sqlite'),
    });
    const sync = { userId: tokens.userId, email, cursor: null };
    await updated.app.changeSettings({ session: { ...tokens, email }, sync });
    await updated.sync();
    expect((await updated.book()).Asset).toHaveLength(1);
    expect((await pushAsNewer(tokens, [])).changes.slice(1)).toEqual(RECORDED[0].changes);
  });

  test.each([
    ['a new field', 'CardSpend', { currency: 'USD' }],
    ['a new choice', 'Transaction', { side: 'transfer' }],
    ['a new kind of instrument', 'Holding', { instrumentId: 'us:VOO' }],
    ['a wider range', 'Loan', { termMonths: 240 }],
  ])(
    'is refused, and nothing of its queue taken, while a record has %s',
    async (_, entity, fields) => {
      const [tokens, stranger] = [await world.signIn(), await world.signIn()];
      const newer = changed(entity, fields);
      const queued = changed('Overdraft', {});
      await pushAsNewer(tokens, [newer]);
      for (const changes of [[], [queued]]) {
        const refusal = { status: 409, error: { code: 'update_required' } };
        expect(await world.sync(tokens, changes)).toMatchObject(refusal);
      }
      expect((await pushAsNewer(tokens, [])).changes).toEqual([newer]);
      expect((await world.sync(stranger)).status).toBe(200);

      await pushAsNewer(tokens, [{ ...newer, updatedAt: stamp(), deleted: true, data: {} }]);
      expect(await world.sync(tokens, [queued])).toMatchObject({ status: 200, refused: [] });
    }
  );
});

describe("a later release's records", () => {
  async function withLater(fields) {
    const { a, b, email } = await newPair(world);
    await a.buy('known', '1');
    await a.buy('later', '2');
    await syncAll(a, b);
    const {
      id,
      updatedAt: _,
      ...data
    } = (await a.book()).Transaction.find((one) => one.id === 'later');
    const later = asVersion({ entity: 'Transaction', id, data: { ...data, ...fields } });
    const tokens = await world.signIn(email);
    await pushAsNewer(tokens, [later]);
    await a.sync();
    const stored = async () => (await pushAsNewer(tokens, [])).changes.find((one) => one.id === id);
    return { a, b, later, stored };
  }

  test('are kept out of the figures, counted, and carried through a backup', async () => {
    const { a, later } = await withLater({ side: 'swap' });
    await a.app.saveBackup();
    const other = await newPhone(world);
    other.device.file = a.device.file;
    await other.restore();
    for (const phone of [a, other]) {
      expect(await phone.held()).toEqual(['1']);
      expect((await phone.app.loadDevice()).unread).toMatchObject([later]);
    }
  });

  test('cannot be written over or left without their parent', async () => {
    const { a } = await withLater({ side: 'swap' });
    await expect(a.buy('later', '5')).rejects.toThrow('newer_record');
    const removal = a.act((book) => planHoldingRemoval(book, holdingIdOf(COINS)));
    await expect(removal).rejects.toThrow('newer_record');
  });

  test('outlast an edit of a stale copy, which is reported and can be put back', async () => {
    const { b, later, stored } = await withLater({ broker: 'x' });
    await b.edit('Transaction', 'later', { quantity: '3' });
    await b.sync();
    expect(await stored()).toEqual(later);
    await b.app.putBack((await b.reports())[0]);
    await b.sync();
    expect((await stored()).data).toMatchObject({ quantity: '3', broker: 'x' });
  });

  test('go with everything else', async () => {
    const { a, stored } = await withLater({ side: 'swap' });
    await a.app.deleteEverywhere((await a.app.loadDevice()).settings.session.userId);
    expect(await stored()).toMatchObject({ deleted: true });
  });
});
