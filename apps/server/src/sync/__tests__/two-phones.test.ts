import { DAY_MS, localDay, MINUTE_MS } from '@kesedar/core/calendar';
import { PARENT_FIELDS, planFamilyRemoval } from '@kesedar/core/book';
import { debtOverview, waysToPay } from '@kesedar/core/debt';
import {
  holdingIdOf,
  planHoldingChange,
  planHoldingRemoval,
  planManualPrice,
  planRateFill,
} from '@kesedar/core/portfolio';
import { put, remove } from '@kesedar/core/record';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { COINS, GRAMS, newPair, newPhone, syncAll } from './phones';

const world = setUpAccountServer();
const ORDERS = ['ab', 'ba'];
const inOrder = (order, pair) => syncAll(...[...order].map((name) => pair[name]));
const SAVED = [
  ...JSON.parse(readFileSync('dev/released/1.0/backup.json', 'utf8')).records,
  put('Asset', { id: 'home', kind: 'home' }),
  put('AssetEstimate', { id: 'estimate', assetId: 'home', date: '2027-01-05', value: 1 }),
  put('PersonDebt', {
    id: 'owed',
    person: 'A',
    direction: 'lent',
    unit: 'try',
    amount: 9,
    date: '2027-01-04',
  }),
  put('PersonRepayment', { id: 'repaid', debtId: 'owed', amount: 1, date: '2027-01-05' }),
];
const RATES = new Map([['2027-01-05', { usdTry: '40', eurTry: '45' }]]);

async function pairHolding(quantity, holding = COINS, options = {}) {
  const pair = await newPair(world, options);
  await pair.b.buy('trade', quantity, holding);
  await syncAll(pair.b, pair.a);
  return pair;
}

describe.each(ORDERS)('syncing in the order %s', (order) => {
  test('a correction follows its holding to the bank that the other phone gave it', async () => {
    const { a, b } = await pairHolding('5', GRAMS);
    const atBank = { ...GRAMS, bank: 'akbank' };
    await b.edit('Transaction', 'trade', { quantity: '50' });
    await a.act((book) => planHoldingChange(book, book.Holding[0], atBank));
    await inOrder(order, { a, b });
    for (const phone of [a, b]) {
      expect([await phone.held(atBank), await phone.held(GRAMS)]).toEqual([['50'], undefined]);
      expect(await phone.reports()).toEqual([]);
    }
  });

  test('a price set by hand on a holding that the other phone moved is offered at its new place', async () => {
    const { a, b } = await pairHolding('5', GRAMS);
    const atBank = { ...GRAMS, bank: 'akbank' };
    await a.act((book) => planHoldingChange(book, book.Holding[0], atBank));
    await b.act((book) => [planManualPrice(book.Holding[0], '9000', world.time)]);
    await inOrder(order, { a, b });
    const told = order === 'ab' ? b : a;
    await told.app.putBack((await told.reports())[0]);
    const moved = (await told.book()).Holding.find(({ id }) => id === holdingIdOf(atBank));
    expect(moved).toMatchObject({ ...atBank, manualPrice: { price: '9000' } });
  });

  test('filling in rates never beats a correction', async () => {
    const { a, b } = await pairHolding('20');
    await a.edit('Transaction', 'trade', { quantity: '2' });
    expect(await b.act((book) => planRateFill(book.Transaction, RATES))).toHaveLength(1);
    await inOrder(order, { a, b });
    for (const phone of [a, b])
      expect([await phone.held(), await phone.reports()]).toEqual([['2'], []]);
  });

  const kindOf = (id) => SAVED.find((record) => record.id === id).entity;
  const families = new Map(
    SAVED.flatMap((child) =>
      PARENT_FIELDS[child.entity]
        .flatMap((field) => child.data[field] ?? [])
        .map((parentId) => [`${kindOf(parentId)} with a new ${child.entity}`, { child, parentId }])
    )
  );
  test.each([...families])(
    'a deleted %s comes back, and says so',
    async (_, { child, parentId }) => {
      const { a, b } = await newPair(world);
      const parent = SAVED.find(({ id }) => id === parentId);
      await a.act([parent]);
      await syncAll(a, b);
      await a.act((book) => planFamilyRemoval(book, parent.entity, parentId));
      world.time += 1000;
      await b.app.transact((device) => device.writeAllowingOversell([child]));
      await inOrder(order, { a, b });
      for (const phone of [a, b]) {
        const book = await phone.book();
        expect([book[parent.entity], book[child.entity]]).toMatchObject([
          [parent.data],
          [child.data],
        ]);
      }
      const reports = [...(await a.reports()), ...(await b.reports())];
      expect(reports).toMatchObject([{ change: { id: parentId, after: null } }]);
    }
  );

  test('an edit that loses is reported, and putting it back keeps the winner too', async () => {
    const { a, b } = await pairHolding('6');
    await a.edit('Transaction', 'trade', { quantity: '9' });
    await b.edit('Transaction', 'trade', { unitPrice: '7' });
    await inOrder(order, { a, b });
    expect(await a.held()).toEqual(['6']);

    const told = order === 'ab' ? b : a;
    const reports = await told.reports();
    expect(reports).toMatchObject([{ change: { after: { quantity: '9' } } }]);
    world.time += 1000;
    await told.app.putBack(reports[0]);
    await syncAll(a, b);
    for (const phone of [a, b]) {
      expect((await phone.book()).Transaction).toMatchObject([{ quantity: '9', unitPrice: '7' }]);
      expect(await phone.reports()).toEqual([]);
    }
  });

  test('a clock that runs ten minutes fast does not beat a later edit', async () => {
    const { a, b } = await pairHolding('1');
    a.skew = 10 * MINUTE_MS;
    await a.edit('Transaction', 'trade', { quantity: '2' });
    await b.edit('Transaction', 'trade', { quantity: '3' });
    world.time += 11 * MINUTE_MS;
    await inOrder(order, { a, b });
    expect([await a.held(), await b.held()]).toEqual([['3'], ['3']]);
  });

  test("a clock a year slow wins with a later edit, and learns today's date", async () => {
    const { a, b } = await pairHolding('1');
    a.skew = -365 * DAY_MS;
    await b.edit('Transaction', 'trade', { quantity: '2' });
    await a.edit('Transaction', 'trade', { quantity: '3' });
    await inOrder(order, { a, b });
    expect([await b.held(), a.app.currentDay()]).toEqual([['3'], localDay(world.time)]);
    a.skew = 0;
    expect(a.app.currentDay()).toBe(localDay(world.time));
  });
});

test('a holding deleted offline is back after one sync when the other phone has bought more', async () => {
  const { a, b } = await pairHolding('3');
  await a.act((book) => planHoldingRemoval(book, holdingIdOf(COINS)));
  await b.buy('more', '7');
  await b.sync();
  await a.sync();
  expect(await a.held()).toEqual(['7']);
});

test('an edit that lost to a deletion comes back with its parent', async () => {
  const { a, b } = await pairHolding('3');
  await b.edit('Transaction', 'trade', { quantity: '4' });
  await a.act((book) => planHoldingRemoval(book, holdingIdOf(COINS)));
  await syncAll(a, b);
  await b.app.putBack((await b.reports())[0]);
  await syncAll(b, a);
  expect(await a.held()).toEqual(['4']);
});

test('a deletion that takes several pages brings nothing back, and leaves no fields behind', async () => {
  const { a, b } = await pairHolding('3');
  await a.act(({ Transaction: [one] }) =>
    Array.from({ length: 600 }, (_, id) => put('Transaction', { ...one, id: `${id}` }))
  );
  await syncAll(a, b);
  await a.act((book) => planHoldingRemoval(book, holdingIdOf(COINS)));
  let calls = 0;
  a.drops = (part) => part === 'request' && calls++ === 1;
  await expect(a.sync()).rejects.toThrow();
  await syncAll(b, a);
  for (const { app, held } of [a, b]) {
    expect(await held()).toBeUndefined();
    expect(await app.transact(({ db }) => db.select().from(app.remains))).toEqual([]);
  }
});

test("a guest's purchase leaves the account's hand-set price", async () => {
  const { a, email } = await pairHolding('3');
  await a.act((book) => [planManualPrice(book.Holding[0], '9000', world.time)]);
  await a.sync();
  const guest = await newPhone(world);
  await guest.buy('own', '1');
  await guest.signIn(email);
  await syncAll(guest, a);
  expect((await a.book()).Holding).toMatchObject([{ manualPrice: { price: '9000' } }]);
  expect([await a.held(), await guest.reports()]).toEqual([['1', '3'], []]);
});

test('"Paid in full" on both phones pays once', async () => {
  const { a, b } = await newPair(world);
  const card = SAVED.find(({ entity }) => entity === 'Card');
  const spend = {
    cardId: card.id,
    amount: 5000,
    date: '2026-11-30',
    description: '',
    instalments: 1,
  };
  await a.act([card, put('CardSpend', { ...spend, id: 'spend' })]);
  await syncAll(a, b);
  const today = localDay(world.time);
  const payInFull = (book) => waysToPay(debtOverview(book, today).dues[0], book, today)[0].writes;
  for (const phone of [a, b]) await phone.act(payInFull);
  await syncAll(a, b);
  expect((await a.book()).Payment).toMatchObject([{ amount: 5000 }]);
  expect(await b.reports()).toEqual([]);
});

test('a lost reply makes no phone take its own edit for a rival', async () => {
  const { a, b } = await pairHolding('1');
  await a.edit('Transaction', 'trade', { quantity: '2' });
  a.drops = (part) => part === 'reply';
  await expect(a.sync()).rejects.toThrow();
  a.drops = undefined;
  await a.act([remove('Transaction', 'trade')]);
  await syncAll(a, b);
  expect([await b.held(), await a.reports()]).toEqual([[], []]);
});
