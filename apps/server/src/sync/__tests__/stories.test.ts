// Random days in the life of three phones, each running the app's own actions. Every quantity and
// price that a user types is a number never used before, so it can be followed to the end.
import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import {
  planHoldingChange,
  planHoldingRemoval,
  planRateFill,
  planTransactionEdit,
  positionsOf,
} from '@kesedar/core/portfolio';
import { remove } from '@kesedar/core/record';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  importTrades,
  trade as tradeRow,
} from '../../../../../packages/core/src/import/__tests__/importing';
import { setUpAccountServer } from '../../accounts/__tests__/harness';
import { COINS, DROPPED, GRAMS, newPhone, syncAll } from './phones';

const world = setUpAccountServer();
const RATES = new Map([['2027-01-05', { usdTry: '40', eurTry: '45' }]]);
const PLACES = [GRAMS, { ...GRAMS, bank: 'akbank' }, { ...GRAMS, bank: 'ziraat' }, COINS];

function newStory(email) {
  /** What users did, in the order of true time. No `field` is a deletion. */
  const acts = [];
  let figures = 100;
  const fresh = () => String((figures += 1));

  async function sync(phone, lost) {
    phone.drops = (part, { url }) => part === lost && url === '/sync';
    await phone.sync().catch((error) => expect(error).toBe(DROPPED));
    phone.drops = undefined;
  }
  const edit =
    (field) =>
    async (phone, { trade }) => {
      if (!trade) return;
      const value = fresh();
      await phone.act([planTransactionEdit(trade, { ...trade, [field]: value })]);
      acts.push({ id: trade.id, field, value, saw: trade });
    };
  async function erase(phone, book, writes) {
    await phone.act(writes);
    for (const saw of book.Transaction)
      if (writes.some(({ id }) => id === saw.id)) acts.push({ id: saw.id, saw });
  }

  const actions = {
    sync: (phone) => sync(phone),
    'lost request': (phone) => sync(phone, 'request'),
    'lost reply': (phone) => sync(phone, 'reply'),
    async buy(phone, { place }) {
      const value = fresh();
      await phone.buy(`trade ${value}`, value, place);
      acts.push({ id: `trade ${value}`, field: 'quantity', value });
    },
    'edit quantity': edit('quantity'),
    'edit price': edit('unitPrice'),
    'delete trade': (phone, { book, trade }) =>
      trade && erase(phone, book, [remove('Transaction', trade.id)]),
    'delete holding': (phone, { book, holding }) =>
      holding && erase(phone, book, planHoldingRemoval(book, holding.id)),
    move: (phone, { book, holding, place }) =>
      holding && phone.act(planHoldingChange(book, holding, place)),
    'fill rates': (phone, { book }) => phone.act(planRateFill(book.Transaction, RATES)),
    async import(phone, { book }) {
      const { writes } = importTrades(book, [tradeRow('2027-01-05', 'buy', 0.5, 3)]);
      for (const { entity, id, after } of await phone.act(writes))
        if (entity === 'Transaction')
          acts.push({ id, field: 'fingerprint', value: after.fingerprint });
    },
    'back up': (phone) => phone.app.saveBackup(),
    restore: (phone) => phone.device.file && phone.restore(),
    async 'wipe and restore'(phone) {
      if (!phone.device.file || (await phone.sync().then(phone.reports)).length > 0) return;
      await phone.app.signOut({ erase: true });
      await phone.restore('here');
      world.time += DAY_MS;
      await phone.signIn(email);
    },
    async 'lend the phone'(phone, { book, place }) {
      if (book.Holding.length === 0) return;
      await phone.app.signOut();
      await phone.signIn(world.newEmail());
      await phone.buy(`visitor ${fresh()}`, '1', place);
      await phone.app.signOut();
      world.time += DAY_MS;
      if (!(await phone.signIn(email))) await phone.app.discardKeptRecords();
    },
  };
  return { acts, actions };
}

const OFTEN = ['sync', 'sync', 'sync', 'buy', 'edit quantity', 'edit price'];
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...OFTEN, ...OFTEN, ...Object.keys(newStory().actions)),
    who: fc.nat(2),
    which: fc.nat(11),
  }),
  { minLength: 40, maxLength: 70 }
);
const skews = fc.array(fc.constantFrom(0, 0, 10 * MINUTE_MS, -365 * DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

async function play(story, clocks) {
  const email = world.newEmail();
  const { acts, actions } = newStory(email);
  const phones = await Promise.all(clocks.map((skew) => newPhone(world, { skew })));
  for (const phone of phones) await phone.signIn(email);
  await actions.buy(phones[0], { place: GRAMS });
  await syncAll(...phones);

  for (const { action, who, which } of story) {
    const book = await phones[who].book();
    const oneOf = (list) => sortBy(list, ['id'])[which % list.length];
    const chosen = { trade: oneOf(book.Transaction), holding: oneOf(book.Holding) };
    await actions[action](phones[who], { book, place: PLACES[which % 4], ...chosen });
  }

  await syncAll(...phones, ...phones);
  const books = await Promise.all(phones.map((phone) => phone.book()));
  const reports = (await Promise.all(phones.map((phone) => phone.reports()))).flat();
  for (const phone of phones) expect((await phone.app.readQueue()).waiting).toBe(0);
  return { acts, books, reported: reports.map(({ change }) => change) };
}

test('whatever a user did is still there, was changed by someone who saw it, or was reported', async () => {
  const property = fc.asyncProperty(steps, skews, async (story, clocks) => {
    const { acts, books, reported } = await play(story, clocks);
    const [book] = books;
    for (const other of books)
      for (const entity of ['Holding', 'Transaction'])
        expect(sortBy(other[entity], ['id'])).toEqual(sortBy(book[entity], ['id']));

    const shown = positionsOf(book).flatMap((position) => position.steps);
    expect(shown).toHaveLength(book.Transaction.length);
    expect(book.Transaction.filter(({ id }) => id.startsWith('visitor'))).toEqual([]);
    expect(book.Transaction.filter(({ fingerprint }) => fingerprint).length).toBeLessThan(2);

    const vanished = acts.filter(({ id, field, value }, index) => {
      const holds = (data) => (field ? data?.[field] === value : !data);
      const later = acts.slice(index + 1).filter((act) => act.id === id);
      return (
        !holds(book.Transaction.find((one) => one.id === id)) &&
        !later.some(({ saw }) => holds(saw)) &&
        !reported.some((change) => change.id === id && holds(change.after))
      );
    });
    expect(vanished).toEqual([]);
  });
  await fc.assert(property, {
    numRuns: Number(process.env.SYNC_STORIES ?? 25),
    endOnFailure: true,
  });
});
