import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { recordKey } from '@kesedar/core/record';
import { supersedes } from '@kesedar/core/sync';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDevice } from '../../../../../packages/core/src/sync/__tests__/device';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { syncCheckpoints, syncRecords } from '../tables';

const world = setUpAccountServer();
const DROPPED = new Error('The connection dropped');
const tolerateDrop = (error) => expect(error).toBe(DROPPED);

async function openAccount() {
  world.time += MINUTE_MS;
  const tokens = await world.signIn();
  const { db } = world.server.context;
  const tables = [syncCheckpoints, syncRecords];
  const owned = (table) => eq(table.userId, tokens.userId);
  return {
    send: ({ changes, cursor }, on?) => world.sync(tokens, changes, cursor, on),
    /** Gives the function that puts the account's rows back as they are now. */
    async backUp() {
      const saved = await Promise.all(tables.map((t) => db.select().from(t).where(owned(t))));
      return async () => {
        for (const [index, table] of tables.entries()) {
          await db.delete(table).where(owned(table));
          if (saved[index].length > 0) await db.insert(table).values(saved[index]);
        }
      };
    },
  };
}

describe('three devices on a bad network', () => {
  const NETWORKS = ['clear', 'lost request', 'lost reply', 'repeat', 'edit in flight'];
  const step = fc.record({
    action: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'late repeat', 'backup', ...NETWORKS),
    who: fc.nat(2),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    amount: fc.integer({ min: 1, max: 999 }),
    waitMs: fc.nat(2),
  });
  const story = fc.array(step, { minLength: 20, maxLength: 50 });

  async function play(steps, clockOffsets) {
    const { send, backUp } = await openAccount();
    const devices = clockOffsets.map((offset) => createDevice(() => world.time + offset));
    const written = [];
    const requests = [{ cursor: null, changes: [] }];
    let restore;

    for (const { action, who, id, amount, waitMs } of steps) {
      world.time += waitMs;
      const device = devices[who];
      let calls = 0;
      const unreliable = async (request) => {
        requests.push(request);
        if (action === 'lost request') throw DROPPED;
        if (action === 'edit in flight' && calls++ === 0) written.push(device.pay(id, amount));
        const reply = await send(request);
        if (action === 'lost reply') throw DROPPED;
        return action === 'repeat' ? send(request) : reply;
      };
      if (NETWORKS.includes(action)) await device.sync(unreliable).catch(tolerateDrop);
      else if (action === 'edit') written.push(device.pay(id, amount));
      else if (action === 'delete') written.push(device.remove(id));
      else if (action === 'late repeat') await send(requests[amount % requests.length]);
      else restore = restore ? await restore() : await backUp();
    }

    const everyone = [...devices, createDevice()];
    for (const device of [...devices, ...everyone]) await device.sync(send);
    for (const { records, queue } of everyone) {
      expect(records).toEqual(everyone[3].records);
      expect(queue.size).toBe(0);
    }
    return { agreed: everyone[3].records, written: written.filter(Boolean) };
  }

  const clocks = (...offsets) => fc.tuple(...range(3).map(() => fc.constantFrom(...offsets)));
  const numRuns = Number(process.env.SYNC_STORIES ?? 25);

  test('with clocks that disagree converge on the last write of every record', async () => {
    const property = fc.asyncProperty(
      story,
      clocks(-DAY_MS, 0, MINUTE_MS / 2),
      async (steps, offsets) => {
        const { agreed, written } = await play(steps, offsets);
        expect(written).toEqual(expect.arrayContaining([...agreed.values()]));
        expect(written.filter((one) => supersedes(one, agreed.get(recordKey(one))))).toEqual([]);
      }
    );
    await fc.assert(property, { numRuns });
  });

  test('with a clock years ahead converge, and keep no stamp from the future', async () => {
    const property = fc.asyncProperty(story, async (steps) => {
      const { agreed, written } = await play(steps, [0, -DAY_MS, 3000 * DAY_MS]);
      expect(new Set(agreed.keys())).toEqual(new Set(written.map(recordKey)));
      expect([...agreed.values()].filter(({ updatedAt }) => updatedAt > '2028')).toEqual([]);
    });
    await fc.assert(property, { numRuns });
  });
});

describe('a server restored from an older backup', () => {
  test('gets newer records back, though another device has since written past them', async () => {
    const { send, backUp } = await openAccount();
    const [phone, tablet] = [createDevice(), createDevice()];
    phone.pay('edited', 1);
    phone.pay('deleted', 1);
    await phone.sync(send);
    await tablet.sync(send);
    const restore = await backUp();

    phone.pay('edited', 2);
    phone.pay('added', 3);
    phone.remove('deleted');
    await phone.sync(send);
    await restore();
    for (const amount of [4, 5]) {
      for (const id of ['x', 'y', 'z']) tablet.pay(id, amount);
      await tablet.sync(send);
    }

    await phone.sync(send);
    await tablet.sync(send);
    expect(tablet.amounts()).toEqual({ edited: 2, added: 3, x: 5, y: 5, z: 5 });
    expect(phone.records).toEqual(tablet.records);
  });

  test('gets back what a device pushed while it was still reading older pages', async () => {
    const { send, backUp } = await openAccount();
    const [phone, tablet] = [createDevice(), createDevice()];
    for (const n of range(600)) phone.pay(`p${n}`, 1);
    await phone.sync(send);
    const restore = await backUp();

    tablet.pay('added', 7);
    const firstPageOnly = (request) => (request.cursor ? Promise.reject(DROPPED) : send(request));
    await tablet.sync(firstPageOnly).catch(tolerateDrop);
    await restore();
    await tablet.sync(send);
    await phone.sync(send);
    expect(phone.amounts().added).toBe(7);
  });
});

test('readers miss nothing while devices write at once through two instances', async () => {
  const { send } = await openAccount();
  const instances = [world.server, await world.startInstance()];
  let calls = 0;
  const balanced = (request) => send(request, instances[calls++ % 2]);
  const [reader, ...writers] = range(5).map(() => createDevice());

  await Promise.all(
    writers.map(async (writer, who) => {
      for (const n of range(40)) {
        writer.pay(`${who}-${n}`, 1);
        writer.pay('contested', 100 * who + n + 1);
        await Promise.all([writer.sync(balanced), who === 0 && reader.sync(balanced)]);
      }
    })
  );
  for (const device of [reader, ...writers]) await device.sync(balanced);
  expect(reader.records.size).toBe(161);
  for (const writer of writers) expect(writer.records).toEqual(reader.records);
});
