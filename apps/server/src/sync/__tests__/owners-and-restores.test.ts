import { holdingIdOf, planHoldingRemoval } from '@kesedar/core/portfolio';
import { omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { GRAMS, newPair, newPhone, syncAll } from './phones';

const world = setUpAccountServer();

describe("a second user who adds coins over the first one's records", () => {
  async function visited() {
    const { a, b, email } = await newPair(world);
    const visitor = world.newEmail();
    await a.buy('sent', '1', GRAMS);
    await syncAll(a, b);
    await a.buy('unsent', '2', GRAMS);
    await a.app.signOut();
    expect(await a.signIn(visitor)).toBe(false);
    await a.buy('coins', '30');
    await a.app.signOut();
    await a.edit('Transaction', 'unsent', { quantity: '99' });
    return { a, b, email, visitor };
  }

  test.each([
    ['discardKeptRecords', undefined, ['1', '2']],
    ['uploadKeptRecords', ['30'], ['1', '99']],
  ])('reaches the first account only if asked: %s', async (answer, coins, grams) => {
    const { a, b, email, visitor } = await visited();
    expect(await a.signIn(email)).toBe(false);
    await expect(a.sync()).rejects.toThrow('The account changed');
    expect(await a.app.readKeptRecords()).toEqual({
      from: visitor,
      onlyCopy: true,
      counts: { Holding: 1, Transaction: 2 },
    });
    await a.app[answer]();
    await syncAll(a, b);
    for (const phone of [a, b])
      expect([await phone.held(), await phone.held(GRAMS)]).toEqual([coins, grams]);
  });

  test("keeps the coins on removing the first user's records", async () => {
    const { a, visitor } = await visited();
    await a.signIn(visitor);
    await a.app.discardKeptRecords();
    const own = await newPhone(world);
    await own.signIn(visitor);
    await syncAll(a, own);
    expect([await own.held(), await own.held(GRAMS)]).toEqual([['30'], undefined]);
  });
});

describe('leaving', () => {
  test('deleting everywhere is done only when the server has taken it', async () => {
    const { a, b } = await newPair(world);
    const { userId } = (await a.app.loadDevice()).settings.session;
    await a.buy('coins', '6');
    await syncAll(a, b);
    a.drops = (part, { data }) => part === 'request' && data.changes.length > 0;
    expect(await a.app.deleteEverywhere(userId)).toBe(false);
    a.drops = undefined;
    expect(await a.app.deleteEverywhere(userId)).toBe(true);
    await b.sync();
    expect(await b.held()).toBeUndefined();
  });

  test("a deleted account's records are the only copy, and join the same address unasked", async () => {
    const { a, email } = await newPair(world);
    await a.buy('coins', '6');
    await a.sync();
    await a.app.deleteAccount((await a.app.loadDevice()).settings.session.userId);
    expect(await a.signIn(world.newEmail())).toBe(false);
    expect(await a.app.readKeptRecords()).toMatchObject({ from: email, onlyCopy: true });
    await a.app.signOut();

    expect(await a.signIn(email)).toBe(true);
    const fresh = await newPhone(world);
    await fresh.signIn(email);
    await syncAll(a, fresh);
    expect(await fresh.held()).toEqual(['6']);
  });
});

describe('a backup from before a change and a deletion', () => {
  const asFirstVersion = (file) => {
    const { records, ...rest } = omit(JSON.parse(file), ['checksum']);
    return JSON.stringify({
      ...rest,
      version: 1,
      records: records.map((one) => omit(one, ['updatedAt'])),
    });
  };

  async function outdated() {
    const { a, b, email } = await newPair(world);
    await a.buy('coins', '6');
    await a.buy('grams', '10', GRAMS);
    await syncAll(a, b);
    world.time += 1000;
    await b.app.saveBackup();
    await a.edit('Transaction', 'coins', { quantity: '9' });
    await a.act((book) => planHoldingRemoval(book, holdingIdOf(GRAMS)));
    await syncAll(a, b);
    const agreed = async () => {
      await syncAll(b, a);
      expect(new Set((await a.book()).Transaction)).toEqual(new Set((await b.book()).Transaction));
      return [await a.held(), await a.held(GRAMS)];
    };
    return { b, email, agreed };
  }

  test.each([
    ['this release', (file) => file],
    ['1.0', asFirstVersion],
  ])('saved by %s does not roll the account back from a wiped phone', async (_, convert) => {
    const { b, email, agreed } = await outdated();
    await b.app.signOut({ erase: true });
    b.device.file = convert(b.device.file);
    await b.restore('here');
    expect(await b.held()).toEqual(['6']);
    await b.signIn(email);
    expect([await agreed(), await b.reports()]).toEqual([[['9'], undefined], []]);
  });

  test('rolls it back only by choice, which can be undone', async () => {
    const { b, agreed } = await outdated();
    await b.restore('no');
    expect(await agreed()).toEqual([['9'], undefined]);
    const undo = await b.restore('everywhere');
    expect(await agreed()).toEqual([['6'], ['10']]);
    await undo();
    expect(await agreed()).toEqual([['9'], undefined]);
  });
});
