import { holdingIdOf, planTransactions } from '@kesedar/core/portfolio';
import { put } from '@kesedar/core/record';
import { startHeadlessApp } from '../../../../../dev/headless-app';

export const COINS = { type: 'gold-physical', instrumentId: 'quarter-gold' };
export const GRAMS = { type: 'gold-digital', instrumentId: 'gram-gold' };
export const DROPPED = new Error('The connection dropped');

/** The app's own code on a phone of its own, talking to the world's server. */
export async function newPhone(world, { skew = 0, database = undefined } = {}) {
  const device = { now: () => world.time + phone.skew, file: '', database };
  const app = await startHeadlessApp(world.server.url, device);
  app.api.interceptors.request.use((request) =>
    phone.drops?.('request', request) ? Promise.reject(DROPPED) : request
  );
  app.api.interceptors.response.use((reply) =>
    phone.drops?.('reply', reply.config) ? Promise.reject(DROPPED) : reply
  );

  const phone = {
    app,
    device,
    skew,
    drops: undefined,
    book: async () => (await app.loadDevice()).book,
    async signIn(email) {
      // Keeps a long run of tests within the limit on sign-in codes.
      world.time += 15_000;
      await app.requestCode(email);
      return app.signIn(email, await world.inbox.latestCode(email));
    },
    sync: async () => app.syncNow((await app.loadDevice()).settings.session.userId),
    /** No user does two things in one second. */
    act(plan) {
      world.time += 1000;
      return app.commit(plan);
    },
    buy: (id, quantity, holding = COINS) =>
      phone.act((book) => {
        const terms = {
          side: 'buy',
          date: '2027-01-05',
          quantity,
          unitPrice: '5',
          currency: 'TRY',
        };
        return planTransactions(book, [{ id, holding, terms }], device.now());
      }),
    edit: (entity, id, fields) =>
      phone.act((book) => [
        put(entity, { ...book[entity].find((one) => one.id === id), ...fields }),
      ]),
    /** The quantities of a holding's transactions, or nothing when it is not there. */
    async held(holding = COINS) {
      const { Holding, Transaction } = await phone.book();
      const id = holdingIdOf(holding);
      if (!Holding.some((one) => one.id === id)) return undefined;
      return Transaction.flatMap((one) => (one.holdingId === id ? one.quantity : [])).sort();
    },
    reports: () => app.transact(({ db }) => db.select().from(app.overruled)),
    async restore(putBack = 'no') {
      world.time += 1000;
      return app.restoreBackup(await app.pickBackup(), { putBack, removeOthers: false });
    },
  };
  return phone;
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** Two phones of one new account. */
export async function newPair(world, options = {}) {
  const email = world.newEmail();
  const [a, b] = [await newPhone(world, options), await newPhone(world)];
  for (const phone of [a, b]) await phone.signIn(email);
  return { a, b, email };
}
