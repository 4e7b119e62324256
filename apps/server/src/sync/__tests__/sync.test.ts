import { MINUTE_MS } from '@kesedar/core/calendar';
import { ENTITIES, lineageFrom } from '@kesedar/core/record';
import { SYNC_LIMITS } from '@kesedar/core/sync';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { payment } from '../../../../../packages/core/src/sync/__tests__/device';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { syncCheckpoints } from '../tables';

const world = setUpAccountServer();
let tokens;
const sync = (changes?, cursor?) => world.sync(tokens, changes, cursor);
const stored = async () => (await sync()).changes;
const at = (offsetMs) => new Date(world.time + offsetMs).toISOString();
const padded = (id, size) => ({ ...payment(id), data: { padding: 'ğ'.repeat(size) } });
const fillAccount = () =>
  world.server.context.db
    .update(syncCheckpoints)
    .set({ size: SYNC_LIMITS.accountSize })
    .where(eq(syncCheckpoints.userId, tokens.userId));

beforeEach(async () => {
  tokens = await world.signIn();
});

test('every kind of record comes back exactly as it was sent, unknown fields included', async () => {
  const data = { z: 1, later: { list: [null, 0.1, 'Çeyrek\n\0\ud800 "\\\'); --'] }, a: '' };
  const changes = ENTITIES.map((entity) => ({ ...payment('{"one", id}\\'), entity, data }));
  expect(await sync(changes)).toMatchObject({ changes: [], more: false, refused: [] });
  expect(JSON.stringify(await stored())).toBe(JSON.stringify(changes));
});

test('the last write wins, and the loser is sent the winner', async () => {
  const { cursor } = await sync([payment('a', 2, at(0))]);
  expect((await sync([payment('a', 1, at(-1))], cursor)).changes).toEqual([payment('a', 2, at(0))]);

  const deletion = { ...payment('a', 0, at(1)), deleted: true, data: {} };
  await sync([deletion, payment('a', 3, at(0))]);
  expect((await sync([], cursor)).changes).toEqual([deletion]);
});

test('a repeated push changes nothing', async () => {
  const { cursor } = await sync([payment('a')]);
  await sync([payment('a')]);
  expect(await sync([], cursor)).toMatchObject({ cursor, changes: [] });
});

test('a reply holds 500 changes at most, and fewer when they are large', async () => {
  const small = range(700).map((n) => payment(`p${n}`));
  const large = range(2).map((n) => padded(`large${n}`, 1_500_000));
  for (const changes of [small.slice(0, 500), small.slice(500), large]) await sync(changes);

  const pages = [await sync()];
  while (pages.at(-1).more) pages.push(await sync([], pages.at(-1).cursor));
  expect(pages.map(({ changes }) => changes.length)).toEqual([500, 201, 1]);
  expect(pages.flatMap(({ changes }) => changes)).toEqual([...small, ...large]);
});

test('pages stay full across the revisions that edits have emptied', async () => {
  const pageAt = (round) => range(500).map((n) => payment(`p${n}`, 1, at(round)));
  await sync([payment('first')]);
  for (const round of range(4)) await sync(pageAt(round));

  const first = await sync();
  const second = await sync([], first.cursor);
  expect([first.changes.length, first.more, second.more]).toEqual([500, true, false]);
  expect([...first.changes, ...second.changes]).toEqual([payment('first'), ...pageAt(3)]);
});

describe('a full page of records that their writer takes for new', () => {
  const page = () => range(500).map((n) => payment(`p${n}`, 1, at(0)));
  const upload = () => sync(page().map((change) => ({ ...change, lineage: lineageFrom() })));

  test('buries no edit that the account holds', async () => {
    const held = payment('p7', 2, at(-1000));
    await sync([held]);
    expect(await upload()).toMatchObject({ deferred: [7], changes: [held] });
    expect(await stored()).toEqual([held, ...page().filter(({ id }) => id !== held.id)]);
  });

  test('can be repeated, even into an account that it filled', async () => {
    const { cursor } = await upload();
    expect(await upload()).toMatchObject({ cursor, refused: [], deferred: [] });
    await fillAccount();
    expect(await upload()).toMatchObject({ cursor, refused: [], deferred: [] });
    expect(await stored()).toEqual(page());
  });
});

test("one user never gets another's records, even with the same ids or their cursor", async () => {
  const other = await world.signIn();
  const { cursor } = await sync([payment('same', 1, at(0)), payment('mine')]);
  expect((await world.sync(other, [payment('same', 2, at(-1))])).changes).toEqual([]);
  expect(await world.sync(other, [], cursor)).toMatchObject({
    reset: true,
    changes: [payment('same', 2, at(-1))],
  });
  await world.sync(other, [{ ...payment('mine', 0, at(1)), deleted: true }]);
  expect(await stored()).toEqual([payment('same', 1, at(0)), payment('mine')]);
});

test('a clock years ahead cannot freeze a record, even when its push is repeated', async () => {
  const ahead = payment('a', 1, '9999-12-31T23:59:59.999Z');
  expect((await sync([ahead])).changes).toEqual([payment('a', 1, at(0))]);
  await sync([payment('a', 2, at(1))]);
  expect((await sync([ahead])).changes).toEqual([payment('a', 2, at(1))]);

  await sync([payment('b', 3, at(10 * MINUTE_MS))]);
  expect(await stored()).toContainEqual(payment('b', 3, at(0)));
});

describe('refusals', () => {
  const nested = (depth) => (depth === 0 ? 1 : { inner: nested(depth - 1) });

  test.each([
    ['no object', 7, 'invalid_record'],
    ['an unknown kind', { ...payment('x'), entity: 'Yacht' }, 'invalid_record'],
    ['no instant', payment('x', 1, 'yesterday'), 'invalid_record'],
    ['a NUL in its id', payment('x\0'), 'invalid_record'],
    ['a line break in its id', payment('x\ny'), 'invalid_record'],
    ['half a character in its id', payment('x\ud800'), 'invalid_record'],
    ['17 levels', { ...payment('x'), data: nested(17) }, 'record_too_large'],
    ['too many characters', padded('x', SYNC_LIMITS.recordSize), 'record_too_large'],
  ])('a change with %s does not block the rest', async (_, bad, code) => {
    const good = [payment('🪙'), { ...payment('deep'), data: nested(16) }];
    expect((await sync([good[0], bad, good[1]])).refused).toEqual([{ index: 1, code }]);
    expect(await stored()).toEqual(good);
  });

  test('a full account takes deletes and no additions, and a delete makes room', async () => {
    await sync([padded('big', 1000)]);
    await fillAccount();
    const deletion = { ...payment('big', 0, at(0)), deleted: true, data: {} };
    expect((await sync([payment('first'), deletion, payment('second')])).refused).toEqual([
      { index: 0, code: 'quota_exceeded' },
    ]);
    expect(await stored()).toEqual([deletion, payment('second')]);
  });

  test('a call with too many changes or bytes is refused whole', async () => {
    expect((await sync(range(501).map((n) => payment(`p${n}`)))).status).toBe(400);
    expect((await sync([padded('huge', 4_000_000)])).error.code).toBe('too_large');
    expect(await stored()).toEqual([]);
  });

  test('no cursor or change makes the route fail', async () => {
    const text = fc.string({ unit: 'binary' });
    const cursor = fc.oneof(text, fc.stringMatching(/^\d{1,20}\.\d{1,20}\.\w{1,9}$/));
    const damage = fc.dictionary(
      fc.constantFrom(...Object.keys(payment('x'))),
      fc.oneof(text, fc.jsonValue())
    );
    await fc.assert(
      fc.asyncProperty(cursor, fc.array(damage), async (sent, damages) => {
        const changes = damages.map((fields) => ({ ...payment('x'), ...fields }));
        expect([200, 400]).toContain((await sync(changes, sent)).status);
      })
    );
  });
});
